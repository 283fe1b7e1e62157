import CloudOff from 'lucide-react-native/icons/cloud-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import type { PurchaseResult } from '../../helpers/billing/purchaseStore';
import { usePlans } from '../../helpers/billing/usePlans';
import { useRestore } from '../../helpers/billing/useRestore';
import { FREE_SCAN_LIMIT, type PlanId } from '../../types/entitlement';
import type { PaywallOrigin } from '../../types/navigation';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { RestoreButton } from './PaywallHeader';
import { PaywallLayout } from './PaywallLayout';
import { PlanList, PlanListSkeleton } from './PlanList';
import { PurchaseAction } from './PurchaseAction';
import { PurchaseNotice } from './PurchaseNotice';
import { RestoreSheet } from './RestoreSheet';

const QUOTA_SUBTITLE = `You’ve used your ${FREE_SCAN_LIMIT} free checks.`;

/** Each subtitle fits one line at a width of 320, so that both plans stay in view. */
const HEADINGS: Record<PaywallOrigin, { title: string; subtitle: string }> = {
  quota: { title: 'Swarmlens Premium', subtitle: QUOTA_SUBTITLE },
  retake: { title: 'Retake with Premium', subtitle: QUOTA_SUBTITLE },
  upload: { title: 'Check with Premium', subtitle: QUOTA_SUBTITLE },
  history: { title: 'History with Premium', subtitle: 'Keep every check, with its photo.' },
  save: { title: 'Keep it with Premium', subtitle: 'Save this result, and every one after it.' },
  settings: { title: 'Swarmlens Premium', subtitle: 'Check as often as you need to.' },
};

type Props = { origin: PaywallOrigin; onPending: () => void; onClose: () => void };

export function OfferView({ origin, onPending, onClose }: Props): ReactElement {
  const { purchase } = useStores();
  const activity = useStore(purchase, (state) => state.activity);
  const { status, plans, retry } = usePlans();
  const restore = useRestore();
  const [selectedId, setSelectedId] = useState<PlanId | null>(null);
  const [purchaseResult, setPurchaseResult] = useState<PurchaseResult | null>(null);
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  async function purchasePlan(planId: PlanId): Promise<void> {
    setPurchaseResult(null);
    const result = await purchase.purchasePlan(planId);
    if (result === 'pending') onPending();
    else setPurchaseResult(result);
  }

  return (
    <PaywallLayout
      {...HEADINGS[origin]}
      onClose={onClose}
      headerAction={
        <RestoreButton
          isBusy={activity === 'restoring'}
          isDisabled={activity !== null}
          onPress={restore.start}
        />
      }
      footer={
        <>
          {purchaseResult && <PurchaseNotice result={purchaseResult} />}
          {status === 'failed' ? (
            <Button label="Retry" onPress={retry} />
          ) : (
            <PurchaseAction
              plan={selectedPlan}
              activity={activity}
              onPurchase={(planId) => void purchasePlan(planId)}
            />
          )}
          <LegalLinks />
        </>
      }
    >
      <BenefitList />
      {status === 'loading' && <PlanListSkeleton />}
      {status === 'failed' && (
        <Notice
          tone="danger"
          icon={CloudOff}
          title="Can’t reach the store"
          message="Plans and prices come from your app store. Check your connection, then try again."
        />
      )}
      {selectedPlan && (
        <PlanList
          plans={plans}
          selectedId={selectedPlan.id}
          isDisabled={activity !== null}
          onSelect={setSelectedId}
        />
      )}
      <Notice
        icon={LockOpen}
        title="Always free"
        message="The checklist, calendar and safety guidance."
      />
      <RestoreSheet restore={restore} />
    </PaywallLayout>
  );
}
