import type { Spec, StoreOffer, StoreTransaction } from 'swarmlens-store-billing';
import type { Billing, PurchaseOutcome, StorePurchase } from '../../types/billing';
import { planIdSchema, type PlanId, type StoreName } from '../../types/entitlement';
import type { StoreProducts } from '../../types/storeProducts';
import { selectOffer, type PlanOffer } from './nativeBillingOffers';

type StoreBillingOptions = { nativeModule: Spec; store: StoreName; products: StoreProducts };

const MANAGE_SUBSCRIPTION_URLS: Record<StoreName, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

export function createStoreBilling({
  nativeModule,
  store,
  products,
}: StoreBillingOptions): Billing {
  const productIds =
    store === 'app_store'
      ? Object.values(products.appStoreProductIds)
      : [products.googlePlayProductId];

  function isOfferForPlan(offer: StoreOffer, planId: PlanId): boolean {
    return store === 'app_store'
      ? offer.productId === products.appStoreProductIds[planId]
      : offer.basePlanId === planId;
  }

  async function getPlanOffers(): Promise<PlanOffer[]> {
    const offers = await nativeModule.getOffers(productIds);
    return planIdSchema.options.flatMap((planId) => {
      const planOffers = offers.filter((offer) => isOfferForPlan(offer, planId));
      return selectOffer(planId, planOffers) ?? [];
    });
  }

  function findPaidPurchase(transactions: StoreTransaction[]): StorePurchase | null {
    const paid = transactions.find((item) => item.isPaid && productIds.includes(item.productId));
    return paid ? { store, receipt: paid.receipt, transactionId: paid.id } : null;
  }

  function getPurchaseOutcome(transactions: StoreTransaction[]): PurchaseOutcome {
    const purchase = findPaidPurchase(transactions);
    if (purchase) return { status: 'purchased', purchase };
    return { status: transactions.some(({ isPaid }) => !isPaid) ? 'pending' : 'refused' };
  }

  async function getCurrentEntitlement(): Promise<StorePurchase | null> {
    return findPaidPurchase(await nativeModule.getTransactions());
  }

  return {
    async getPlans() {
      const plans = (await getPlanOffers()).map(({ plan }) => plan);
      // Both stores answer with an empty list, not an error, when they cannot resolve a product.
      if (plans.length === 0) throw new Error(`${store} has no offer for ${productIds.join(', ')}`);
      return plans;
    },

    async purchasePlan(planId) {
      const offer = (await getPlanOffers()).find(({ plan }) => plan.id === planId)?.offer;
      if (!offer) throw new Error(`${store} has no offer for planId ${planId}`);

      const result = await nativeModule.purchaseProduct(offer.productId, offer.offerToken ?? '');
      switch (result.status) {
        case 'completed':
          return getPurchaseOutcome(result.transactions);
        case 'already_owned':
          return getPurchaseOutcome(await nativeModule.getTransactions());
        default:
          return { status: result.status };
      }
    },

    async restorePurchases() {
      await nativeModule.syncTransactions();
      return getCurrentEntitlement();
    },

    getCurrentEntitlement,

    finishPurchase: ({ transactionId }) => nativeModule.finishTransaction(transactionId),

    subscribeToPurchases(listener) {
      const subscription = nativeModule.onTransactionsChanged(listener);
      return () => subscription.remove();
    },

    getManageSubscriptionUrl: () => MANAGE_SUBSCRIPTION_URLS[store],
  };
}
