import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getReferenceLabel } from '../../helpers/format/scanLabels';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { useIsNarrowWindow } from '../../styles/useIsNarrowWindow';
import type { ScanSetup } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { ReferenceImage } from '../scale/ReferenceImage';

type Props = { setup: ScanSetup; isDisabled: boolean; onPress: () => void };

export function ReferenceChip({ setup, isDisabled, onPress }: Props): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const label = getReferenceLabel(setup);
  return (
    <Touchable
      label={`Change reference, ${label}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isNarrow && styles.imageOnly]}>
        <ReferenceImage scaleRef={setup.scaleRef} coinType={setup.coinType} size={24} />
        {!isNarrow && (
          <AppText variant="label" maxFontScale={1} style={styles.label}>
            {setup.scaleRef === 'mm_card' ? 'Card' : label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  imageOnly: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  label: { marginRight: 2 },
}));
