import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, useAnimatedValue, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from '../../helpers/animation/reducedMotion';
import { createThemedStyles } from '../../styles/theme';
import { durationsMs, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const BUTTON_WIDTH = 84;
const OPEN_OFFSET = -(BUTTON_WIDTH + spacing.sm);
const GESTURE_SLOP = 12;

type Props = {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  /** `isRevealed` is true from the start of a swipe until the row has closed. */
  children: (isRevealed: boolean) => ReactNode;
};

/** Reveals a Delete button when `children` is swiped to the left. */
export function SwipeToDelete({ isOpen, onOpenChange, onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isDragging, setIsDragging] = useState(false);
  const translateX = useAnimatedValue(0);
  const restingOffset = isOpen ? OPEN_OFFSET : 0;

  useEffect(() => {
    if (isDragging) return;
    Animated.timing(translateX, {
      toValue: restingOffset,
      duration: isMotionReduced ? 0 : durationsMs.modelSwitch,
      useNativeDriver: true,
    }).start();
  }, [isDragging, isMotionReduced, restingOffset, translateX]);

  const panGesture = usePanGesture({
    disableReanimated: true,
    // A closed row leaves the swipe to the right to the navigator's back gesture.
    activeOffsetX: isOpen ? [-GESTURE_SLOP, GESTURE_SLOP] : -GESTURE_SLOP,
    failOffsetY: [-GESTURE_SLOP, GESTURE_SLOP],
    onActivate: () => setIsDragging(true),
    onUpdate: ({ translationX }) => translateX.setValue(Math.min(0, restingOffset + translationX)),
    onDeactivate: ({ translationX }) => {
      onOpenChange(restingOffset + translationX < OPEN_OFFSET / 2);
      setIsDragging(false);
    },
  });

  const isRevealed = isOpen || isDragging;
  return (
    <View>
      {isRevealed && (
        <Touchable label="Delete" onPress={onDelete} style={styles.deleteButton}>
          <Icon icon={Trash} color="onTermite" />
          <AppText variant="label" color="onTermite" maxFontScale={1.6}>
            Delete
          </AppText>
        </Touchable>
      )}
      <GestureDetector gesture={panGesture}>
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children(isRevealed)}
          {isRevealed && (
            <Pressable
              aria-hidden
              style={StyleSheet.absoluteFill}
              onPress={() => onOpenChange(false)}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  deleteButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.termite,
  },
}));
