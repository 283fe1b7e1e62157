import type {
  ActiveSubscription,
  ReceiptVerifier,
  SubscriptionLocator,
  VerificationResult,
} from '../../../server/entitlements/receiptVerifier';
import { START_TIME_MS, startTestServer, type TestServer } from './startTestServer';

export const DAY_MS = 24 * 60 * 60_000;

/** A monthly subscription that ends `dayCount` days after the test server's start time. */
export function buildActiveResult(
  dayCount = 30,
  overrides: Partial<ActiveSubscription> = {},
): VerificationResult {
  return {
    status: 'active',
    subscription: {
      storeReference: 'reference-1',
      environment: 'Sandbox',
      plan: 'monthly',
      expiresAt: new Date(START_TIME_MS + dayCount * DAY_MS),
      replacedStoreReference: null,
      ...overrides,
    },
  };
}

/** Answers every query with `result`. A pending promise models a slow store. */
export class ControlledReceiptVerifier implements ReceiptVerifier {
  result: VerificationResult | Promise<VerificationResult> = buildActiveResult();
  readonly refreshedLocators: SubscriptionLocator[] = [];

  async verifyReceipt(): Promise<VerificationResult> {
    return this.result;
  }

  async refreshSubscription(locator: SubscriptionLocator): Promise<VerificationResult> {
    this.refreshedLocators.push(locator);
    return this.result;
  }
}

/** A test server whose install holds a 30-day App Store subscription. */
export async function startPremiumServer(
  options: Parameters<typeof startTestServer>[0] = {},
): Promise<{ app: TestServer; store: ControlledReceiptVerifier }> {
  const store = new ControlledReceiptVerifier();
  const app = await startTestServer({ verifiers: { app_store: store }, ...options });
  await app.submitReceipt();
  return { app, store };
}
