import { useEffect, type ReactElement } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useReducedMotion } from '../../helpers/animation/reducedMotion';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { durationsMs, sizes } from '../../styles/tokens';

type Props = { size?: number; color?: ColorName; label?: string };

export function Spinner({
  size = sizes.icon,
  color = 'primary',
  label = 'Loading',
}: Props): ReactElement {
  const arcColor = useTheme().colors[color];
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedValue(0);

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: durationsMs.spinnerRotation,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1] });
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
  const strokeWidth = Math.max(2.5, size / 10);
  const radius = (size - strokeWidth) / 2;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * radius;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[
        { width: size, height: size },
        isMotionReduced ? { opacity } : { transform: [{ rotate }] },
      ]}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={arcColor} strokeOpacity={0.18} />
        <Circle
          {...circle}
          stroke={arcColor}
          strokeLinecap="round"
          strokeDasharray={[circumference * 0.3, circumference]}
        />
      </Svg>
    </Animated.View>
  );
}
