import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

type Props = { children?: ReactNode };

/** Holds a screen's main actions clear of the home bar. Without children it is only that space. */
export function ScreenFooter({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        Boolean(children) && styles.actions,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
