import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { planIdSchema } from '../../src/types/entitlement';
import type { ReceiptVerifier, VerificationResult } from '../entitlements/receiptVerifier';
import type { GooglePlayConfig } from './storeConfig';
import { settleVerification, type StoreRequestOptions } from './storeRequest';

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** A canceled subscription is paid for until its `expiryTime`. */
const ENTITLED_STATES = new Set([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
]);

const httpErrorSchema = z.object({ status: z.number() });

function getStatusCode(error: unknown): number | null {
  return httpErrorSchema.safeParse(error).data?.status ?? null;
}

function evaluatePurchase(
  purchase: PlayPurchase,
  productId: string,
  storeReference: string,
): VerificationResult {
  const items = (purchase.lineItems ?? []).flatMap((item) => {
    const plan = planIdSchema.safeParse(item.offerDetails?.basePlanId).data;
    const expiresAt = new Date(item.expiryTime ?? 0);
    return plan && item.productId === productId ? [{ plan, expiresAt }] : [];
  });
  if (items.length === 0) return { status: 'invalid' };

  // A deferred plan change lists both the current and the next plan.
  const currentItem = items.find(({ expiresAt }) => expiresAt.getTime() > Date.now());
  if (!currentItem || !ENTITLED_STATES.has(purchase.subscriptionState ?? '')) {
    return { status: 'inactive', storeReference };
  }
  return {
    status: 'active',
    subscription: {
      ...currentItem,
      storeReference,
      environment: purchase.testPurchase ? 'Sandbox' : 'Production',
      replacedStoreReference: purchase.linkedPurchaseToken ?? null,
    },
  };
}

export function createGooglePlayVerifier(
  { packageName, clientEmail, privateKey, productId }: GooglePlayConfig,
  { fetch, timeoutMs }: StoreRequestOptions,
): ReceiptVerifier {
  // Unlike GoogleAuth, the JWT client never looks for application default credentials.
  const authClient = new auth.JWT({
    email: clientEmail,
    key: privateKey,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { fetchImplementation: fetch, timeout: timeoutMs },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth: authClient, retry: false });

  async function querySubscription(token: string): Promise<VerificationResult> {
    // Outside the try block: a rejected service account is also HTTP 400, but not a bad token.
    await authClient.getAccessToken();
    let purchase: PlayPurchase;
    try {
      purchase = (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      const statusCode = getStatusCode(error);
      if (statusCode === 400 || statusCode === 404) return { status: 'invalid' };
      if (statusCode === 410) return { status: 'inactive', storeReference: token };
      throw error;
    }

    const result = evaluatePurchase(purchase, productId, token);
    const isUnacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    if (result.status === 'active' && isUnacknowledged) {
      // Google refunds an unacknowledged purchase, so a failure here makes the app resubmit.
      await purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId: productId,
        token,
        requestBody: {},
      });
    }
    return result;
  }

  function verifyReceipt(token: string): Promise<VerificationResult> {
    return settleVerification(querySubscription(token), timeoutMs, getStatusCode);
  }

  return {
    verifyReceipt,
    refreshSubscription: ({ storeReference }) => verifyReceipt(storeReference),
  };
}
