import {
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { planIdSchema, type PlanId } from '../../src/types/entitlement';
import type { ReceiptVerifier, VerificationResult } from '../entitlements/receiptVerifier';
import { AppStoreApiClient, type SignedEnvironment } from './appStoreApiClient';
import type { AppStoreConfig } from './storeConfig';
import { settleVerification, type StoreRequestOptions } from './storeRequest';

type AppStoreOptions = StoreRequestOptions & { checksCertificateRevocation: boolean };
type Endpoint = { environment: string; verifier: SignedDataVerifier; client: AppStoreApiClient };

function getStatusCode(error: unknown): number | null {
  return error instanceof APIException ? error.httpStatusCode : null;
}

/** Returns null when `jws` is forged, or belongs to another app or environment. */
async function decodeTransaction(
  verifier: SignedDataVerifier,
  jws: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(jws);
  } catch (error) {
    const isRejected =
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    if (isRejected) return null;
    throw error;
  }
}

export function createAppStoreVerifier(
  config: AppStoreConfig,
  options: AppStoreOptions,
): ReceiptVerifier {
  // App Review makes Sandbox purchases against the production server.
  const endpoints = [createEndpoint(Environment.PRODUCTION), createEndpoint(Environment.SANDBOX)];

  function createEndpoint(environment: SignedEnvironment): Endpoint {
    const verifier = new SignedDataVerifier(
      [config.rootCertificate],
      options.checksCertificateRevocation,
      environment,
      config.bundleId,
      config.appAppleId,
    );
    return { environment, verifier, client: new AppStoreApiClient(config, environment, options) };
  }

  function findPlan(productId: string | undefined): PlanId | undefined {
    return planIdSchema.options.find((plan) => config.productIds[plan] === productId);
  }

  async function querySubscription(
    { environment, verifier, client }: Endpoint,
    storeReference: string,
  ): Promise<VerificationResult> {
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(storeReference);
    const latest = groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === storeReference);
    const isInGracePeriod = latest?.status === Status.BILLING_GRACE_PERIOD;
    if (latest?.status !== Status.ACTIVE && !isInGracePeriod) {
      return { status: 'inactive', storeReference };
    }

    const { signedTransactionInfo = '', signedRenewalInfo = '' } = latest;
    const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
    const expiresAtMs = isInGracePeriod
      ? (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate
      : transaction.expiresDate;
    const plan = findPlan(transaction.productId);
    if (!plan || transaction.revocationDate || !expiresAtMs || expiresAtMs <= Date.now()) {
      return { status: 'inactive', storeReference };
    }
    const expiresAt = new Date(expiresAtMs);
    return {
      status: 'active',
      subscription: { storeReference, environment, plan, expiresAt, replacedStoreReference: null },
    };
  }

  // A JWS stays valid after a renewal or a refund, so it only identifies the subscription.
  async function verifyTransaction(jws: string): Promise<VerificationResult> {
    for (const endpoint of endpoints) {
      const transaction = await decodeTransaction(endpoint.verifier, jws);
      if (transaction?.originalTransactionId && findPlan(transaction.productId)) {
        return querySubscription(endpoint, transaction.originalTransactionId);
      }
    }
    return { status: 'invalid' };
  }

  return {
    verifyReceipt: (jws) =>
      settleVerification(verifyTransaction(jws), options.timeoutMs, getStatusCode),

    async refreshSubscription({ storeReference, environment }) {
      const endpoint = endpoints.find((candidate) => candidate.environment === environment);
      if (!endpoint) return { status: 'invalid' };
      const verification = querySubscription(endpoint, storeReference);
      return settleVerification(verification, options.timeoutMs, getStatusCode);
    },
  };
}
