import type { LucideIcon } from 'lucide-react-native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { useIsShortWindow } from '../../styles/useIsShortWindow';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';

type SideControlProps = { icon: LucideIcon; label: string; isOn?: boolean; onPress: () => void };

/** A switch when `isOn` is given, otherwise a button. */
function SideControl({ icon, label, isOn, onPress }: SideControlProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.sideControl}
    >
      <View style={[styles.disc, isOn && styles.discOn]}>
        <Icon icon={icon} color={isOn ? 'onAccent' : 'textPrimary'} size={22} />
      </View>
      <AppText variant="footnote" maxFontScale={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

type Props = {
  isReady: boolean;
  isBusy: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onShutter: () => void;
  onPickPhoto: () => void;
};

export function CameraControls(props: Props): ReactElement {
  const { isReady, isBusy, hasTorch, isTorchOn, onToggleTorch, onShutter, onPickPhoto } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useIsShortWindow() ? spacing.md : spacing.xxl;
  return (
    <View style={[styles.row, { paddingTop: padding, paddingBottom: padding + insets.bottom }]}>
      <View style={styles.side}>
        <SideControl icon={Images} label="Gallery" onPress={onPickPhoto} />
      </View>
      <Touchable
        label="Take photo"
        disabled={!isReady || isBusy}
        aria-busy={isBusy}
        onPress={onShutter}
        style={styles.shutterRing}
      >
        <View style={[styles.shutter, !isReady && styles.shutterDisabled]}>
          {isBusy && <Spinner color="photoLabel" size={28} />}
        </View>
      </Touchable>
      <View style={styles.side}>
        {hasTorch && (
          <SideControl
            icon={Flashlight}
            label="Flashlight"
            isOn={isTorchOn}
            onPress={onToggleTorch}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  side: { flex: 1, alignItems: 'center' },
  sideControl: { alignItems: 'center', gap: spacing.xs },
  disc: { padding: 15, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  discOn: { backgroundColor: colors.accent },
  shutterRing: {
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.accent,
  },
  shutter: {
    width: 66,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onPhotoLabel,
  },
  shutterDisabled: { backgroundColor: colors.surfaceMuted },
}));
