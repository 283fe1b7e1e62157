import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(false);

/** Observes the system setting once, at the root, for `ReducedMotionContext`. */
export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/** When true, animations only fade. */
export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
