import { generatePemKeyPair } from '../../dev/testing/stores/createSigningChain';
import {
  startStoreServer,
  type StoreReply,
  type StoreServer,
} from '../../dev/testing/stores/startStoreServer';
import { createGooglePlayVerifier } from './createGooglePlayVerifier';

const PURCHASES_URL =
  'https://androidpublisher.googleapis.com/androidpublisher/v3/applications/com.example.app/purchases';
const EXPIRY_TIME = '2099-02-10T00:00:00Z';
const INACTIVE = { status: 'inactive', storeReference: 'token' };
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

const config = {
  packageName: 'com.example.app',
  clientEmail: 'server@example.com',
  privateKey: generatePemKeyPair('rsa').privateKey,
  productId: 'premium',
};

function buildLineItem(overrides = {}) {
  const offerDetails = { basePlanId: 'monthly' };
  return { productId: 'premium', expiryTime: EXPIRY_TIME, offerDetails, ...overrides };
}

function buildPurchaseReply(overrides = {}): StoreReply {
  const body = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [buildLineItem()],
    ...overrides,
  };
  return { statusCode: 200, body };
}

let server: StoreServer;
afterEach(() => server.close());

async function startVerifier({
  purchaseReply = buildPurchaseReply(),
  authReply = { statusCode: 200, body: { access_token: 'access', expires_in: 3600 } as object },
  acknowledgeReply = { statusCode: 200, body: {} },
  timeoutMs = 20_000,
} = {}) {
  server = await startStoreServer(({ url, method }) => {
    if (!url.startsWith(PURCHASES_URL)) return authReply;
    return method === 'GET' ? purchaseReply : acknowledgeReply;
  });
  return createGooglePlayVerifier(config, { fetch: server.fetch, timeoutMs });
}

function getAcknowledgeRequests() {
  return server.requests.filter(({ url }) => url.endsWith(':acknowledge'));
}

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'state %s grants the base plan until expiryTime',
  async (state) => {
    const purchaseReply = buildPurchaseReply({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    const verifier = await startVerifier({ purchaseReply });

    expect(await verifier.verifyReceipt('token')).toEqual({
      status: 'active',
      subscription: {
        storeReference: 'token',
        environment: 'Production',
        plan: 'monthly',
        expiresAt: new Date(EXPIRY_TIME),
        replacedStoreReference: null,
      },
    });
  },
);

test.each(['ON_HOLD', 'PENDING', 'PAUSED', 'EXPIRED', 'UNSPECIFIED'])(
  'state %s is inactive and is not acknowledged',
  async (state) => {
    const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    const purchaseReply = buildPurchaseReply({ subscriptionState, ...UNACKNOWLEDGED });
    const verifier = await startVerifier({ purchaseReply });

    expect(await verifier.verifyReceipt('token')).toEqual(INACTIVE);
    expect(getAcknowledgeRequests()).toEqual([]);
  },
);

test('a past expiryTime is inactive', async () => {
  const lineItems = [buildLineItem({ expiryTime: '2020-01-01T00:00:00Z' })];
  const verifier = await startVerifier({ purchaseReply: buildPurchaseReply({ lineItems }) });

  expect(await verifier.verifyReceipt('token')).toEqual(INACTIVE);
});

test.each([
  ['product', { productId: 'coins' }],
  ['base plan', { offerDetails: { basePlanId: 'weekly' } }],
])('another %s is invalid', async (_, overrides) => {
  const lineItems = [buildLineItem(overrides)];
  const verifier = await startVerifier({ purchaseReply: buildPurchaseReply({ lineItems }) });

  expect(await verifier.verifyReceipt('token')).toEqual({ status: 'invalid' });
});

test('the query names the configured package and encodes the token', async () => {
  const verifier = await startVerifier();

  await verifier.verifyReceipt('a/b?c');

  expect(server.requests.at(-1)).toEqual({
    method: 'GET',
    url: `${PURCHASES_URL}/subscriptionsv2/tokens/a%2Fb%3Fc`,
    authorization: 'Bearer access',
  });
});

test('a new purchase is acknowledged', async () => {
  const verifier = await startVerifier({ purchaseReply: buildPurchaseReply(UNACKNOWLEDGED) });

  expect(await verifier.verifyReceipt('token')).toMatchObject({ status: 'active' });
  expect(getAcknowledgeRequests()).toMatchObject([
    { method: 'POST', url: `${PURCHASES_URL}/subscriptions/premium/tokens/token:acknowledge` },
  ]);
});

test('an acknowledged purchase is not acknowledged again', async () => {
  const verifier = await startVerifier();

  await verifier.verifyReceipt('token');

  expect(getAcknowledgeRequests()).toEqual([]);
});

test('a failed acknowledgement is unavailable', async () => {
  const verifier = await startVerifier({
    purchaseReply: buildPurchaseReply(UNACKNOWLEDGED),
    acknowledgeReply: { statusCode: 400, body: {} },
  });

  expect(await verifier.verifyReceipt('token')).toEqual({ status: 'unavailable', statusCode: 400 });
});

test('linkedPurchaseToken is reported as the replaced subscription', async () => {
  const purchaseReply = buildPurchaseReply({ linkedPurchaseToken: 'old-token' });
  const verifier = await startVerifier({ purchaseReply });

  expect(await verifier.verifyReceipt('token')).toMatchObject({
    subscription: { replacedStoreReference: 'old-token' },
  });
});

test.each([
  [400, 'a forged token or one of another app', { status: 'invalid' }],
  [404, 'an unknown token', { status: 'invalid' }],
  [410, 'a token that expired long ago', INACTIVE],
  [403, 'a missing permission', { status: 'unavailable', statusCode: 403 }],
  [503, 'an outage', { status: 'unavailable', statusCode: 503 }],
])('HTTP %i, for %s, is %j', async (statusCode, _, expectedResult) => {
  const verifier = await startVerifier({ purchaseReply: { statusCode, body: {} } });

  expect(await verifier.verifyReceipt('token')).toEqual(expectedResult);
});

test('a rejected service account is unavailable, not invalid', async () => {
  const authReply = { statusCode: 400, body: { error: 'invalid_grant' } };
  const verifier = await startVerifier({ authReply });

  expect(await verifier.verifyReceipt('token')).toEqual({ status: 'unavailable', statusCode: 400 });
});

test('a stalled response is unavailable after timeoutMs', async () => {
  const verifier = await startVerifier({ purchaseReply: 'stall', timeoutMs: 200 });

  expect(await verifier.verifyReceipt('token')).toMatchObject({ status: 'unavailable' });
});

test('refreshSubscription reports a renewal', async () => {
  const verifier = await startVerifier();
  const locator = { storeReference: 'token', environment: 'Production' };

  expect(await verifier.refreshSubscription(locator)).toMatchObject({
    subscription: { expiresAt: new Date(EXPIRY_TIME) },
  });
});
