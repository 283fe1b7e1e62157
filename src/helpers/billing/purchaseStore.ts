import type { AppServices } from '../../types/services';
import type { EntitlementStore } from '../entitlement/entitlementStore';

export type PurchaseStore = {
  /** Sends the store's current purchase to the server. Never rejects. */
  resubmit(): Promise<void>;
};

export function createPurchaseStore(
  { api, billing }: AppServices,
  installId: string,
  entitlement: EntitlementStore,
): PurchaseStore {
  return {
    async resubmit() {
      const purchase = await billing.getCurrentEntitlement().catch(() => null);
      if (!purchase) return;
      const result = await api.submitReceipt(installId, purchase);
      if (result.ok) entitlement.update(result.value);
    },
  };
}
