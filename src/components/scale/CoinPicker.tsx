import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COIN_LABELS } from '../../helpers/format/scanLabels';
import { createThemedStyles } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { coinTypeSchema, type CoinType } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type Props = { value: CoinType; onChange: (coinType: CoinType) => void };

export function CoinPicker({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <AppText variant="label" color="textSecondary">
        Which coin?
      </AppText>
      <View role="radiogroup" aria-label="Which coin?" style={styles.options}>
        {coinTypeSchema.options.map((coinType) => {
          const isSelected = coinType === value;
          return (
            <Touchable
              key={coinType}
              role="radio"
              label={COIN_LABELS[coinType]}
              aria-checked={isSelected}
              onPress={() => onChange(coinType)}
              style={[styles.option, isSelected && styles.selected]}
            >
              {isSelected && <Icon icon={Check} color="onPrimary" size={14} strokeWidth={3} />}
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {COIN_LABELS[coinType]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  container: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: isLargeText ? '40%' : 'auto',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
