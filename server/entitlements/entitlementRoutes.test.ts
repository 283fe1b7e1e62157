import { randomUUID } from 'node:crypto';
import {
  buildActiveResult,
  ControlledReceiptVerifier,
  startPremiumServer,
} from '../../dev/server/testing/ControlledReceiptVerifier';
import { spendFreeScans } from '../../dev/server/testing/scanScenarios';
import { startTestServer } from '../../dev/server/testing/startTestServer';
import { DEFAULT_ENTITLEMENT } from '../../src/types/entitlement';

describe('GET /entitlement/:installId', () => {
  it('returns the defaults for an unknown install and writes no row', async () => {
    const app = await startTestServer();
    const initialContent = app.database.serialize();

    expect(await app.getEntitlement()).toEqual(DEFAULT_ENTITLEMENT);
    expect(app.database.serialize().equals(initialContent)).toBe(true);
  });

  it.each(['not-a-uuid', '%zz', 'x'.repeat(200)])(
    'rejects the install ID %s',
    async (installId) => {
      const app = await startTestServer();

      expect((await app.getEntitlement(installId)).error?.code).toBe('invalid_request');
    },
  );
});

describe('POST /entitlement/:installId/receipt', () => {
  it('grants Premium for an active subscription and keeps freeUsed', async () => {
    const app = await startTestServer({
      verifiers: { app_store: new ControlledReceiptVerifier() },
    });
    await app.scan();

    expect((await app.submitReceipt()).body).toEqual({
      isPremium: true,
      plan: 'monthly',
      expiresAt: '2027-02-09T12:00:00.000Z',
      freeUsed: 1,
    });
  });

  it('restores on a new install ID and keeps Premium on the first', async () => {
    const { app } = await startPremiumServer();

    const { body } = await app.submitReceipt(undefined, randomUUID());

    expect([body.isPremium, (await app.getEntitlement()).isPremium]).toEqual([true, true]);
  });

  it('applies a renewal to every install that holds the subscription', async () => {
    const { app, store } = await startPremiumServer();
    store.result = buildActiveResult(365, { plan: 'annual' });

    await app.submitReceipt(undefined, randomUUID());

    expect((await app.getEntitlement()).plan).toBe('annual');
  });

  it('ends a replaced subscription', async () => {
    const { app, store } = await startPremiumServer();
    const replacement = { storeReference: 'reference-2', replacedStoreReference: 'reference-1' };
    store.result = buildActiveResult(365, replacement);

    const { body } = await app.submitReceipt(undefined, randomUUID());

    expect([body.isPremium, (await app.getEntitlement()).isPremium]).toEqual([true, false]);
  });

  it('answers 422 to an inactive subscription and ends it for its holders', async () => {
    const { app, store } = await startPremiumServer();
    store.result = { status: 'inactive', storeReference: 'reference-1' };

    const response = await app.submitReceipt(undefined, randomUUID());

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'invalid_receipt' } } });
    expect(await app.getEntitlement()).toEqual(DEFAULT_ENTITLEMENT);
  });

  it.each([
    [422, { status: 'inactive', storeReference: 'another-reference' }],
    [422, { status: 'invalid' }],
    [503, { status: 'unavailable', statusCode: 500 }],
  ] as const)(
    'answers %i to %j and keeps the stored subscription',
    async (expectedStatus, result) => {
      const { app, store } = await startPremiumServer();
      store.result = result;

      expect((await app.submitReceipt()).status).toBe(expectedStatus);
      expect((await app.getEntitlement()).isPremium).toBe(true);
    },
  );

  it('answers 503 for a store without a verifier', async () => {
    const { app } = await startPremiumServer();

    const response = await app.submitReceipt({ store: 'google_play', receipt: 'token' });

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'store_unavailable' } } });
  });

  it.each([null, { store: 'amazon', receipt: 'token' }, { store: 'app_store', receipt: '' }])(
    'answers 400 to the body %j',
    async (body) => {
      const app = await startTestServer();

      expect((await app.submitReceipt(body)).status).toBe(400);
    },
  );

  it('answers 413 to a body over 64 KiB', async () => {
    const app = await startTestServer();

    const { body } = await app.submitReceipt({ store: 'app_store', receipt: 'x'.repeat(66_000) });

    expect(body.error?.code).toBe('payload_too_large');
  });

  it('is rate limited', async () => {
    const { app } = await startPremiumServer({ rateLimitPerMinute: 1 });

    expect((await app.submitReceipt()).status).toBe(429);
  });
});

describe('a Premium scan', () => {
  it('succeeds after the free scans are spent', async () => {
    const app = await startTestServer({
      verifiers: { app_store: new ControlledReceiptVerifier() },
    });
    await spendFreeScans(app, 3);
    await app.submitReceipt();

    expect((await app.scan()).body).toMatchObject({ verdict: 'TERMITE', freeUsed: 3 });
  });

  it('leaves freeUsed unchanged', async () => {
    const { app } = await startPremiumServer();

    expect((await app.scan()).body.freeUsed).toBe(0);
  });

  it('is rate limited', async () => {
    const { app } = await startPremiumServer({ rateLimitPerMinute: 1 });

    expect([(await app.scan()).status, (await app.scan()).status]).toEqual([200, 429]);
  });
});
