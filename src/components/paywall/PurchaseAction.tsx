import type { ReactElement } from 'react';
import { useServices } from '../../helpers/app/appContext';
import { formatPurchaseLabel, formatRenewalTerms } from '../../helpers/billing/planText';
import type { PurchaseActivity } from '../../helpers/billing/purchaseStore';
import type { Plan } from '../../types/billing';
import type { PlanId } from '../../types/entitlement';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const BUSY_LABELS: Partial<Record<PurchaseActivity, string>> = {
  purchasing: 'Waiting for the store…',
  verifying: 'Confirming your purchase…',
};
const LOADING_TERMS =
  'Plans and prices come from your app store. You’ll see the full terms here before you pay anything.';

type Props = {
  /** Undefined while the plans load. */
  plan: Plan | undefined;
  activity: PurchaseActivity | null;
  onPurchase: (planId: PlanId) => void;
};

/** The purchase button, which never appears without the terms that it accepts. */
export function PurchaseAction({ plan, activity, onPurchase }: Props): ReactElement {
  const { clock } = useServices();
  const busyLabel = activity ? BUSY_LABELS[activity] : undefined;
  return (
    <>
      <Button
        label={busyLabel ?? (plan ? formatPurchaseLabel(plan) : 'Loading plans…')}
        isBusy={!plan || busyLabel !== undefined}
        isDisabled={!plan || activity === 'restoring'}
        onPress={() => plan && onPurchase(plan.id)}
      />
      <AppText variant="footnote" color="textSecondary" isCentered>
        {plan ? formatRenewalTerms(plan, clock.now()) : LOADING_TERMS}
      </AppText>
    </>
  );
}
