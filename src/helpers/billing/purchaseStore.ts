import { createStore, type StoreApi } from 'zustand';
import type { StorePurchase } from '../../types/billing';
import type { PlanId } from '../../types/entitlement';
import type { AppServices } from '../../types/services';
import type { EntitlementStore } from '../entitlement/entitlementStore';
import { createSerialQueue } from '../storage/serialQueue';

/** `unverified` means that the server gave no answer, and `rejected` that it refused the receipt. */
type SubmissionResult = 'confirmed' | 'unverified' | 'rejected';

export type PurchaseResult =
  SubmissionResult | 'pending' | 'cancelled' | 'refused' | 'store_unreachable';

export type RestoreResult = SubmissionResult | 'nothing_to_restore' | 'store_unreachable';

export type PurchaseActivity = 'purchasing' | 'verifying' | 'restoring';

type PurchaseState = {
  /** The action that the user is waiting for. */
  activity: PurchaseActivity | null;
  /** Paid, but not yet confirmed by the server. After a relaunch the store reports it again. */
  unverifiedPurchase: StorePurchase | null;
};

/** No method rejects. */
export type PurchaseStore = StoreApi<PurchaseState> & {
  purchasePlan(planId: PlanId): Promise<PurchaseResult>;
  restorePurchases(): Promise<RestoreResult>;
  /** Sends the store's current purchase to the server. Resolves to null when there is none. */
  resubmit(): Promise<SubmissionResult | null>;
};

export function createPurchaseStore(
  { api, billing }: AppServices,
  installId: string,
  entitlement: EntitlementStore,
): PurchaseStore {
  const store = createStore<PurchaseState>(() => ({ activity: null, unverifiedPurchase: null }));
  // Closing the store's payment sheet also foregrounds the app, which submits the same purchase.
  const enqueue = createSerialQueue();

  async function submitPurchase(purchase: StorePurchase): Promise<SubmissionResult> {
    const result = await enqueue(() => api.submitReceipt(installId, purchase));
    if (!result.ok && result.failure !== 'invalid_receipt') {
      if (!entitlement.getState().isPremium) store.setState({ unverifiedPurchase: purchase });
      return 'unverified';
    }
    if (result.ok) entitlement.update(result.value);
    else await entitlement.refresh();
    store.setState({ unverifiedPurchase: null });
    // Also after a rejection: StoreKit returns an unfinished transaction instead of selling a new
    // one. An active subscription stays readable once finished, and a failure is retried with it.
    billing.finishPurchase(purchase).catch(() => undefined);
    return result.ok ? 'confirmed' : 'rejected';
  }

  async function runActivity<Result>(
    activity: PurchaseActivity,
    action: () => Promise<Result>,
  ): Promise<Result | 'store_unreachable'> {
    store.setState({ activity });
    try {
      return await action();
    } catch {
      return 'store_unreachable';
    } finally {
      store.setState({ activity: null });
    }
  }

  return {
    ...store,

    purchasePlan: (planId) =>
      runActivity('purchasing', async () => {
        const outcome = await billing.purchasePlan(planId);
        if (outcome.status !== 'purchased') return outcome.status;
        store.setState({ activity: 'verifying' });
        return submitPurchase(outcome.purchase);
      }),

    restorePurchases: () =>
      runActivity('restoring', async () => {
        const purchase = await billing.restorePurchases();
        return purchase ? submitPurchase(purchase) : 'nothing_to_restore';
      }),

    async resubmit() {
      const currentPurchase = await billing.getCurrentEntitlement().catch(() => null);
      const purchase = currentPurchase ?? store.getState().unverifiedPurchase;
      return purchase && submitPurchase(purchase);
    },
  };
}
