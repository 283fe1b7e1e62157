import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The longest gap between the two taps of a double tap on Android. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double tap cannot press
 * a control that has just replaced the tapped one. Render it last; a new `key` restarts it.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  // React Native would remove a collapsable view that only affects layout.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
