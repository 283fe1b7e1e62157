import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { HEADER_MAX_FONT_SCALE } from '../common/ScreenHeader';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';

type HeaderProps = { action: ReactNode; children: ReactNode; onClose: () => void };

export function PaywallHeader({ action, children, onClose }: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.leading}>
        <Touchable label="Close" onPress={onClose} style={[styles.control, styles.close]}>
          <Icon icon={X} color="onHeader" />
          <AppText variant="headline" color="onHeader" maxFontScale={HEADER_MAX_FONT_SCALE}>
            Close
          </AppText>
        </Touchable>
      </View>
      {children}
      <View style={styles.trailing}>{action}</View>
    </View>
  );
}

type RestoreProps = { isBusy: boolean; isDisabled: boolean; onPress: () => void };

export function RestoreButton({ isBusy, isDisabled, onPress }: RestoreProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label="Restore"
      disabled={isDisabled}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.control, styles.restore]}
    >
      {isBusy ? (
        <Spinner color="onHeader" label="Restoring" />
      ) : (
        <AppText
          variant="headline"
          color={isDisabled ? 'onHeaderSecondary' : 'onHeader'}
          maxFontScale={HEADER_MAX_FONT_SCALE}
        >
          Restore
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    backgroundColor: colors.header,
  },
  leading: { flex: 1, flexDirection: 'row' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  control: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  close: {
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.headerControl,
  },
  restore: { minWidth: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 6 },
}));
