import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../styles/theme';
import { ScreenHeader } from '../common/ScreenHeader';

type Props = { title: string; isOpaque: boolean };

/** Floats over the illustration, and becomes an ordinary header once that has scrolled away. */
export function SignDetailHeader({ title, isOpaque }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, isOpaque && styles.opaque]}>
      {!isOpaque && <View style={[styles.statusBar, { height: insets.top }]} />}
      <ScreenHeader title={isOpaque ? title : undefined} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', zIndex: 1, width: '100%', pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background, pointerEvents: 'auto' },
  statusBar: { position: 'absolute', width: '100%', backgroundColor: colors.headerControl },
}));
