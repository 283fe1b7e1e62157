import type { ReactElement } from 'react';
import { View } from 'react-native';
import { computeSavingsPercent, describePlan } from '../../helpers/billing/planText';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import type { Plan } from '../../types/billing';
import { planIdSchema, type PlanId } from '../../types/entitlement';
import { Card } from '../common/Card';
import { PLAN_CARD_MIN_HEIGHT, PlanCard } from './PlanCard';

type Props = {
  plans: Plan[];
  selectedId: PlanId;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
};

export function PlanList({ plans, selectedId, isDisabled, onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          description={describePlan(plan, plans)}
          savingsPercent={plan.id === 'annual' ? computeSavingsPercent(plans) : null}
          isSelected={plan.id === selectedId}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

/** Has the size of the loaded list, so that nothing moves when the prices arrive. */
export function PlanListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.list}>
      {planIdSchema.options.map((planId) => (
        <Card key={planId} style={styles.card}>
          <View style={[styles.placeholder, styles.radio]} />
          <View style={styles.lines}>
            <View style={[styles.placeholder, styles.name]} />
            <View style={[styles.placeholder, styles.description]} />
          </View>
          <View style={[styles.placeholder, styles.price]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  card: {
    minHeight: PLAN_CARD_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  placeholder: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  radio: { width: 24, height: 24 },
  lines: { flex: 1, gap: spacing.sm },
  name: { width: '35%', height: 14 },
  description: { width: '70%', height: 10 },
  price: { width: 56, height: 18 },
}));
