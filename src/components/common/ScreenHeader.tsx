import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** As in the platforms' own navigation bars, header text grows less than content. */
export const HEADER_MAX_FONT_SCALE = 1.2;

type Props = {
  title?: string;
  leadingAction?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
};

export function ScreenHeader({
  title,
  leadingAction = 'back',
  onLeadingPress,
  trailing,
}: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isBack = leadingAction === 'back';
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.side}>
        {leadingAction !== 'none' && (
          <IconButton
            icon={isBack ? ChevronLeft : X}
            label={isBack ? 'Back' : 'Close'}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
      </View>
      {title !== undefined && (
        <AppText variant="headline" role="heading" maxFontScale={HEADER_MAX_FONT_SCALE}>
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  side: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  trailing: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
