import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PLAN_LABELS } from '../../helpers/billing/planText';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import type { Plan } from '../../types/billing';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { useCardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const PLAN_CARD_MIN_HEIGHT = 66;

type Props = {
  plan: Plan;
  description: string;
  savingsPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function PlanCard({
  plan,
  description,
  savingsPercent,
  isSelected,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { surface } = useCardStyles();
  const { name, unit } = PLAN_LABELS[plan.id];
  const savings = savingsPercent === null ? null : `Save ${savingsPercent}%`;
  const labelParts = [name, `${plan.displayPrice} per ${unit}`, description, savings];
  return (
    <Touchable
      role="radio"
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[surface, styles.card, isSelected && styles.selectedCard]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && <Icon icon={Check} color="onPrimary" size={14} strokeWidth={3} />}
      </View>
      <View style={styles.body}>
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText variant="headline">{name}</AppText>
            {savings && <Badge label={savings} tone="solidAccent" style={styles.savings} />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
        <View style={styles.price}>
          <AppText variant="titleSmall">{plan.displayPrice}</AppText>
          <AppText variant="footnote" color="textSecondary">
            per {unit}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: {
    minHeight: PLAN_CARD_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The padding gives way to the thicker border, so that the content does not move.
  selectedCard: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md - 1,
  },
  radio: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedRadio: { borderColor: colors.primary, backgroundColor: colors.primary },
  body: isLargeText
    ? { flex: 1, gap: spacing.xs }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: isLargeText ? {} : { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  savings: { paddingHorizontal: spacing.sm, paddingVertical: 1 },
  price: isLargeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm }
    : { alignItems: 'flex-end' },
}));
