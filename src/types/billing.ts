import type { PlanId, StoreReceipt } from './entitlement';

export type TrialPeriod = { count: number; unit: 'day' | 'week' | 'month' | 'year' };

export type Plan = {
  id: PlanId;
  /** Localized by the store, for example "$19.99". */
  displayPrice: string;
  /** The same price in major currency units, used to compare the plans. */
  price: number;
  /** Null unless this store account is eligible for a free trial. */
  trial: TrialPeriod | null;
};

/** A paid subscription as the store reports it. Only the server turns it into Premium. */
export type StorePurchase = StoreReceipt & { transactionId: string };

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** Every method that returns a promise rejects when the store is unreachable. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchasePlan(planId: PlanId): Promise<PurchaseOutcome>;
  /** Synchronizes with the store account, which can show a sign-in prompt. */
  restorePurchases(): Promise<StorePurchase | null>;
  /** Reads the active subscription without a prompt. */
  getCurrentEntitlement(): Promise<StorePurchase | null>;
  /** Marks the transaction as delivered, once the server has confirmed it. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports renewals and approvals of pending purchases. Returns the unsubscribe function. */
  subscribeToPurchases(listener: () => void): () => void;
  getManageSubscriptionUrl(): string;
}
