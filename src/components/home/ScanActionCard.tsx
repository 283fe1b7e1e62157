import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ImageSourcePropType } from 'react-native';
import actionInsect from '../../../assets/illustrations/action-insect.png';
import actionWings from '../../../assets/illustrations/action-wings.png';
import { useStartScan } from '../../helpers/entitlement/useStartScan';
import { SCAN_TITLES } from '../../helpers/format/scanLabels';
import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { useIsNarrowWindow } from '../../styles/useIsNarrowWindow';
import type { ScanMode } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Illustration } from '../common/Illustration';
import { Touchable } from '../common/Touchable';

type Action = { caption: string; image: ImageSourcePropType; fill: ColorName; content: ColorName };

const ACTIONS: Record<ScanMode, Action> = {
  insect: {
    caption: 'I have the whole bug',
    image: actionInsect,
    fill: 'accent',
    content: 'onAccent',
  },
  wings: {
    caption: 'I only found wings',
    image: actionWings,
    fill: 'headerCard',
    content: 'onHeader',
  },
};

type Props = { mode: ScanMode };

export function ScanActionCard({ mode }: Props): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const startScan = useStartScan();
  const { caption, image, fill, content } = ACTIONS[mode];
  return (
    <Touchable
      label={SCAN_TITLES[mode]}
      accessibilityHint={caption}
      onPress={() => startScan(mode)}
      style={[styles.card, isNarrow && styles.narrowCard, { backgroundColor: colors[fill] }]}
    >
      <Illustration source={image} style={styles.illustration} />
      <View style={[styles.cameraDisc, { backgroundColor: colors[content] }]}>
        <Icon icon={Camera} color={fill} />
      </View>
      <AppText variant={isNarrow ? 'titleSmall' : 'title'} color={content}>
        {SCAN_TITLES[mode]}
      </AppText>
      <AppText variant={isNarrow ? 'footnote' : 'caption'} color={content}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 14,
    borderRadius: radii.photo,
  },
  narrowCard: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  illustration: { position: 'absolute', top: 2, right: spacing.sm, width: 76, height: 76 },
  cameraDisc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 22,
    borderRadius: radii.full,
  },
});
