import type { PlanId, StoreName } from '../../src/types/entitlement';

/** Identifies a subscription in a later query to its store. */
export type SubscriptionLocator = {
  /** The App Store `originalTransactionId` or the Play purchase token. */
  storeReference: string;
  environment: string;
};

export type ActiveSubscription = SubscriptionLocator & {
  plan: PlanId;
  /** The end of access, including any grace period. */
  expiresAt: Date;
  /** The `storeReference` of a subscription that this one replaced. */
  replacedStoreReference: string | null;
};

export type VerificationResult =
  | { status: 'active'; subscription: ActiveSubscription }
  /** Authentic, but expired, revoked, paused or unpaid. */
  | { status: 'inactive'; storeReference: string }
  /** Forged, malformed, or for another app or product. */
  | { status: 'invalid' }
  /** The store gave no answer, so the stored entitlement must not change. */
  | { status: 'unavailable'; statusCode: number | null };

/** Checks subscriptions with one store. No method rejects. */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<VerificationResult>;
  refreshSubscription(locator: SubscriptionLocator): Promise<VerificationResult>;
}

/** A store without credentials has no verifier. */
export type ReceiptVerifiers = Partial<Record<StoreName, ReceiptVerifier>>;
