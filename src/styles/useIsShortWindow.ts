import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on small phones, where a screen built around a photo drops its secondary content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
