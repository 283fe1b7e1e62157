import { Status } from '@apple/app-store-server-library';
import { encodeFakeReceipt } from '../../dev/fakes/fakeReceipt';
import {
  createSigningChain,
  encodeJwsSegment,
  generatePemKeyPair,
} from '../../dev/testing/stores/createSigningChain';
import {
  startStoreServer,
  type StoreReply,
  type StoreServer,
} from '../../dev/testing/stores/startStoreServer';
import { createAppStoreVerifier } from './createAppStoreVerifier';

const DAY_MS = 86_400_000;
const PAST_MS = Date.now() - DAY_MS;
const FUTURE_MS = Date.now() + 30 * DAY_MS;
const INVALID = { status: 'invalid' };
const INACTIVE = { status: 'inactive', storeReference: '1001' };

const chain = createSigningChain();
const config = {
  bundleId: 'com.example.app',
  appAppleId: 42,
  issuerId: 'issuer',
  keyId: 'key',
  privateKey: generatePemKeyPair('ec').privateKey,
  rootCertificate: chain.rootCertificate,
  productIds: { monthly: 'premium_monthly', annual: 'premium_annual' },
};

function buildTransaction(overrides = {}) {
  return {
    originalTransactionId: '1001',
    bundleId: 'com.example.app',
    productId: 'premium_annual',
    environment: 'Production',
    expiresDate: FUTURE_MS,
    ...overrides,
  };
}

function signTransaction(overrides = {}) {
  return chain.signJws(buildTransaction(overrides));
}

function buildReply(overrides = {}): StoreReply {
  const latest = {
    status: Status.ACTIVE,
    originalTransactionId: '1001',
    signedTransactionInfo: signTransaction(),
    ...overrides,
  };
  return { statusCode: 200, body: { data: [{ lastTransactions: [latest] }] } };
}

let server: StoreServer;
afterEach(() => server.close());

async function startVerifier(reply = buildReply(), timeoutMs = 20_000) {
  server = await startStoreServer(() => reply);
  const options = { fetch: server.fetch, timeoutMs, checksCertificateRevocation: false };
  return createAppStoreVerifier(config, options);
}

test('an active subscription grants its plan until expiresDate', async () => {
  const verifier = await startVerifier();

  expect(await verifier.verifyReceipt(signTransaction())).toEqual({
    status: 'active',
    subscription: {
      storeReference: '1001',
      environment: 'Production',
      plan: 'annual',
      expiresAt: new Date(FUTURE_MS),
      replacedStoreReference: null,
    },
  });
});

test.each([
  ['Production', 'https://api.storekit.apple.com'],
  ['Sandbox', 'https://api.storekit-sandbox.apple.com'],
])('a %s transaction is confirmed at %s', async (environment, origin) => {
  const jws = signTransaction({ environment });
  const verifier = await startVerifier(buildReply({ signedTransactionInfo: jws }));

  expect(await verifier.verifyReceipt(jws)).toMatchObject({ subscription: { environment } });
  expect(server.requests).toMatchObject([{ url: `${origin}/inApps/v1/subscriptions/1001?` }]);
});

test('an old JWS of a renewed subscription grants the current plan and period', async () => {
  const verifier = await startVerifier();
  const oldJws = signTransaction({ productId: 'premium_monthly', expiresDate: PAST_MS });

  expect(await verifier.verifyReceipt(oldJws)).toMatchObject({
    subscription: { plan: 'annual', expiresAt: new Date(FUTURE_MS) },
  });
});

test('a grace period grants until gracePeriodExpiresDate', async () => {
  const renewalInfo = { environment: 'Production', gracePeriodExpiresDate: FUTURE_MS };
  const verifier = await startVerifier(
    buildReply({
      status: Status.BILLING_GRACE_PERIOD,
      signedTransactionInfo: signTransaction({ expiresDate: PAST_MS }),
      signedRenewalInfo: chain.signJws(renewalInfo),
    }),
  );

  expect(await verifier.verifyReceipt(signTransaction())).toMatchObject({
    subscription: { expiresAt: new Date(FUTURE_MS) },
  });
});

function buildUnsignedJws(environment: string) {
  const payload = encodeJwsSegment(buildTransaction({ environment }));
  return `${encodeJwsSegment({ alg: 'none' })}.${payload}.`;
}

function buildTamperedJws() {
  const [header, , signature] = signTransaction({ expiresDate: PAST_MS }).split('.');
  return [header, encodeJwsSegment(buildTransaction()), signature].join('.');
}

test.each([
  ['signed by an untrusted root', createSigningChain().signJws(buildTransaction())],
  ['with a modified payload', buildTamperedJws()],
  ['for another app', signTransaction({ bundleId: 'com.example.other' })],
  ['for another product', signTransaction({ productId: 'coins' })],
  ['from Xcode, unsigned', buildUnsignedJws('Xcode')],
  ['from local testing, unsigned', buildUnsignedJws('LocalTesting')],
  ['that is not a JWS', 'receipt'],
  [
    'from the fake billing service',
    encodeFakeReceipt({ storeReference: '1', plan: 'annual', expiresAt: '2099-01-01T00:00:00Z' }),
  ],
])('a receipt %s is invalid without a store request', async (_, receipt) => {
  const verifier = await startVerifier();

  expect(await verifier.verifyReceipt(receipt)).toEqual(INVALID);
  expect(server.requests).toEqual([]);
});

test.each([
  ['status EXPIRED', { status: Status.EXPIRED }],
  ['status BILLING_RETRY', { status: Status.BILLING_RETRY }],
  ['status REVOKED', { status: Status.REVOKED }],
  ['a past expiresDate', { signedTransactionInfo: signTransaction({ expiresDate: PAST_MS }) }],
  ['a revocationDate', { signedTransactionInfo: signTransaction({ revocationDate: PAST_MS }) }],
  ['another product', { signedTransactionInfo: signTransaction({ productId: 'coins' }) }],
  ['only another subscription', { originalTransactionId: '2002' }],
])('a valid JWS is inactive when the store reports %s', async (_, overrides) => {
  const verifier = await startVerifier(buildReply(overrides));

  expect(await verifier.verifyReceipt(signTransaction())).toEqual(INACTIVE);
});

test('a status response with an untrusted signature grants nothing', async () => {
  const signedTransactionInfo = createSigningChain().signJws(buildTransaction());
  const verifier = await startVerifier(buildReply({ signedTransactionInfo }));

  expect(await verifier.verifyReceipt(signTransaction())).toMatchObject({ status: 'unavailable' });
});

test.each([401, 429, 500])('HTTP %i is unavailable', async (statusCode) => {
  const verifier = await startVerifier({ statusCode, body: {} });

  expect(await verifier.verifyReceipt(signTransaction())).toEqual({
    status: 'unavailable',
    statusCode,
  });
});

test('a stalled response is unavailable after timeoutMs', async () => {
  const verifier = await startVerifier('stall', 100);

  expect(await verifier.verifyReceipt(signTransaction())).toMatchObject({ status: 'unavailable' });
});

test('an OCSP outage is unavailable, not invalid', async () => {
  server = await startStoreServer(() => ({ statusCode: 503, body: {} }));
  const ocspChain = createSigningChain(server.origin);
  const verifier = createAppStoreVerifier(
    { ...config, rootCertificate: ocspChain.rootCertificate },
    { fetch: server.fetch, timeoutMs: 20_000, checksCertificateRevocation: true },
  );

  expect(await verifier.verifyReceipt(ocspChain.signJws(buildTransaction()))).toEqual({
    status: 'unavailable',
    statusCode: null,
  });
});

test('refreshSubscription reports a refund', async () => {
  const verifier = await startVerifier(buildReply({ status: Status.REVOKED }));
  const locator = { storeReference: '1001', environment: 'Production' };

  expect(await verifier.refreshSubscription(locator)).toEqual(INACTIVE);
});

test('refreshSubscription rejects an environment without signatures', async () => {
  const verifier = await startVerifier();
  const locator = { storeReference: '1001', environment: 'Xcode' };

  expect(await verifier.refreshSubscription(locator)).toEqual(INVALID);
});
