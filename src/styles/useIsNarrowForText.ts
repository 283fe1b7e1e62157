import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme';

export const MIN_REGULAR_WIDTH = 375;

/** Whether the window, relative to the text size, is too narrow for the widest rows. */
export function useIsNarrowForText(): boolean {
  const { fontScale } = useTheme();
  return useWindowDimensions().width / fontScale < MIN_REGULAR_WIDTH;
}
