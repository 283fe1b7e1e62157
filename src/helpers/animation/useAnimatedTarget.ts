import { useEffect } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

type AnimationOptions = { durationMs: number; delayMs?: number; initialValue?: number };

/** Returns a value that eases to `target` whenever `target` changes. */
export function useAnimatedTarget(
  target: number,
  { durationMs, delayMs = 0, initialValue = target }: AnimationOptions,
): Animated.Value {
  const value = useAnimatedValue(initialValue);
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: durationMs,
      delay: delayMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, durationMs, delayMs]);
  return value;
}
