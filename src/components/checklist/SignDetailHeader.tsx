import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIGN_GUIDES } from '../../helpers/checklist/signGuides';
import { createThemedStyles } from '../../styles/theme';
import type { Sign } from '../../types/checklist';
import { ScreenHeader } from '../common/ScreenHeader';
import { SIGN_STATUS_BARS } from './signAppearance';

type Props = { sign: Sign; isOpaque: boolean };

/** Floats over the illustration, and becomes an ordinary header once that has scrolled away. */
export function SignDetailHeader({ sign, isOpaque }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backgroundColor = SIGN_STATUS_BARS[sign].color;
  return (
    <View style={[styles.header, isOpaque && styles.opaque]}>
      {!isOpaque && <View style={[styles.statusBar, { height: insets.top, backgroundColor }]} />}
      <ScreenHeader title={isOpaque ? SIGN_GUIDES[sign].name : undefined} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', zIndex: 1, width: '100%', pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background, pointerEvents: 'auto' },
  statusBar: { position: 'absolute', width: '100%' },
}));
