import type {
  ReceiptVerifier,
  SubscriptionLocator,
  VerificationResult,
} from '../../server/entitlements/receiptVerifier';
import { decodeFakeReceipt, type FakeSubscription } from '../fakes/fakeReceipt';

/** Accepts the receipts of `encodeFakeReceipt`. The latest receipt is the store's state. */
export class FakeReceiptVerifier implements ReceiptVerifier {
  private readonly subscriptions = new Map<string, FakeSubscription>();

  async verifyReceipt(receipt: string): Promise<VerificationResult> {
    const subscription = decodeFakeReceipt(receipt);
    if (!subscription) return { status: 'invalid' };
    this.subscriptions.set(subscription.storeReference, subscription);
    return getVerificationResult(subscription);
  }

  /** A subscription from before a restart is unknown, and keeps its stored state. */
  async refreshSubscription({ storeReference }: SubscriptionLocator): Promise<VerificationResult> {
    const subscription = this.subscriptions.get(storeReference);
    return subscription
      ? getVerificationResult(subscription)
      : { status: 'unavailable', statusCode: null };
  }
}

function getVerificationResult(subscription: FakeSubscription): VerificationResult {
  const { storeReference, plan } = subscription;
  const expiresAt = new Date(subscription.expiresAt);
  if (expiresAt <= new Date()) return { status: 'inactive', storeReference };
  return {
    status: 'active',
    subscription: {
      storeReference,
      environment: 'fake',
      plan,
      expiresAt,
      replacedStoreReference: null,
    },
  };
}
