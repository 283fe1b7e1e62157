import { z } from 'zod';
import { planIdSchema } from '../../src/types/entitlement';

const FAKE_RECEIPT_PREFIX = 'fake-receipt:';

const fakeSubscriptionSchema = z.object({
  storeReference: z.string(),
  plan: planIdSchema,
  expiresAt: z.iso.datetime(),
});
export type FakeSubscription = z.infer<typeof fakeSubscriptionSchema>;

export function encodeFakeReceipt(subscription: FakeSubscription): string {
  return FAKE_RECEIPT_PREFIX + JSON.stringify(subscription);
}

/** Returns null when `receipt` did not come from `encodeFakeReceipt`. */
export function decodeFakeReceipt(receipt: string): FakeSubscription | null {
  try {
    return fakeSubscriptionSchema.parse(JSON.parse(receipt.slice(FAKE_RECEIPT_PREFIX.length)));
  } catch {
    return null;
  }
}
