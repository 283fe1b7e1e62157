import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 800;
const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const STATUS_BAR_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** A browser reports no insets, so this provides those of a phone of the viewport's height. */
export function SimulatedSafeArea({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCH_INSETS : STATUS_BAR_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
