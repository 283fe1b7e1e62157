import type { ReactElement } from 'react';
import {
  Animated,
  Pressable,
  useAnimatedValue,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../helpers/animation/reducedMotion';
import { durationsMs } from '../../styles/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  /** What a screen reader speaks. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a label and a role, and shows that it is pressed. */
export function Touchable({ label, role = 'button', style, ...props }: Props): ReactElement {
  const pressProgress = useAnimatedValue(0);
  const isMotionReduced = useReducedMotion();

  function animatePress(toValue: number): void {
    Animated.timing(pressProgress, {
      toValue,
      duration: durationsMs.press,
      useNativeDriver: true,
    }).start();
  }

  function interpolateTo(pressedValue: number): Animated.AnimatedInterpolation<number> {
    return pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[
        style,
        isMotionReduced
          ? { opacity: interpolateTo(0.7) }
          : { transform: [{ scale: interpolateTo(0.97) }] },
      ]}
      {...props}
    />
  );
}
