import { useWindowDimensions } from 'react-native';
import { useServices } from '../app/appContext';

export const MIN_REGULAR_WIDTH = 375;

/** Whether the window, relative to the text size, is too narrow for the widest rows. */
export function useIsNarrow(): boolean {
  const { useFontScale } = useServices();
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
