import {
  buildActiveResult,
  DAY_MS,
  startPremiumServer,
} from '../../dev/server/testing/ControlledReceiptVerifier';
import { DEFAULT_ENTITLEMENT } from '../../src/types/entitlement';
import type { VerificationResult } from './receiptVerifier';

const INACTIVE: VerificationResult = { status: 'inactive', storeReference: 'reference-1' };
const OUTAGE: VerificationResult = { status: 'unavailable', statusCode: 500 };
const NO_ANSWER = new Promise<VerificationResult>(() => {});

describe('a subscription verified less than 24 hours ago', () => {
  it('is not queried', async () => {
    const { app, store } = await startPremiumServer();
    app.advanceClock(DAY_MS - 1);

    await app.getEntitlement();
    await app.scan();

    expect(store.refreshedLocators).toEqual([]);
  });
});

describe('a subscription verified 24 hours ago', () => {
  async function startStaleServer(options = {}) {
    const { app, store } = await startPremiumServer(options);
    app.advanceClock(DAY_MS);
    return { app, store };
  }

  it('is queried by its locator, once a day', async () => {
    const { app, store } = await startStaleServer();

    await app.getEntitlement();
    app.advanceClock(DAY_MS - 1);
    await app.getEntitlement();

    expect(store.refreshedLocators).toEqual([
      { storeReference: 'reference-1', environment: 'Sandbox' },
    ]);
  });

  it('ends when it was refunded', async () => {
    const { app, store } = await startStaleServer();
    store.result = INACTIVE;

    expect(await app.getEntitlement()).toEqual(DEFAULT_ENTITLEMENT);
  });

  it('stays Premium during a store outage', async () => {
    const { app, store } = await startStaleServer();
    store.result = OUTAGE;

    expect((await app.getEntitlement()).isPremium).toBe(true);
  });

  it('stays Premium when the store misses the refresh timeout', async () => {
    const { app, store } = await startStaleServer({ refreshTimeoutMs: 10 });
    store.result = NO_ANSWER;

    expect((await app.getEntitlement()).isPremium).toBe(true);
  });

  it('is queried at most once a minute during an outage', async () => {
    const { app, store } = await startStaleServer();
    store.result = OUTAGE;

    await Promise.all([app.getEntitlement(), app.getEntitlement(), app.scan()]);
    app.advanceClock(60_001);
    await app.getEntitlement();

    expect(store.refreshedLocators).toHaveLength(2);
  });

  it('is refreshed behind a scan, which does not wait for the store', async () => {
    const { app, store } = await startStaleServer({ refreshTimeoutMs: DAY_MS });
    store.result = NO_ANSWER;

    expect((await app.scan()).body).toMatchObject({ verdict: 'TERMITE', freeUsed: 0 });
    expect(store.refreshedLocators).toHaveLength(1);
  });
});

describe('a subscription past expiresAt', () => {
  async function startExpiredServer(result: VerificationResult) {
    const { app, store } = await startPremiumServer();
    app.advanceClock(30 * DAY_MS);
    store.result = result;
    return { app, store };
  }

  it('is queried even when it was verified recently', async () => {
    const { app, store } = await startPremiumServer();
    store.result = buildActiveResult(0.5);
    await app.submitReceipt();
    app.advanceClock(DAY_MS / 2);
    store.result = buildActiveResult(30);

    expect((await app.getEntitlement()).isPremium).toBe(true);
  });

  it('spends no free scan when it has renewed', async () => {
    const { app } = await startExpiredServer(buildActiveResult(60));

    expect((await app.scan()).body.freeUsed).toBe(0);
  });

  it('spends a free scan when it has lapsed', async () => {
    const { app } = await startExpiredServer(INACTIVE);

    expect((await app.scan()).body.freeUsed).toBe(1);
  });

  it.each([INACTIVE, { status: 'invalid' } as const])(
    'is never queried again once the store reports it as $status',
    async (result) => {
      const { app, store } = await startExpiredServer(result);
      await app.getEntitlement();
      app.advanceClock(10 * DAY_MS);

      await app.getEntitlement();

      expect(store.refreshedLocators).toHaveLength(1);
    },
  );

  it('is not extended by a store outage', async () => {
    const { app } = await startExpiredServer(OUTAGE);

    expect((await app.getEntitlement()).isPremium).toBe(false);
  });

  it('picks up its renewal after a store outage', async () => {
    const { app, store } = await startExpiredServer(OUTAGE);
    await app.getEntitlement();
    app.advanceClock(60_001);
    store.result = buildActiveResult(60);

    expect((await app.getEntitlement()).expiresAt).toBe('2027-03-11T12:00:00.000Z');
  });

  it('returns when the user resubscribes after a lapse', async () => {
    const { app, store } = await startExpiredServer(INACTIVE);
    await app.getEntitlement();
    store.result = buildActiveResult(60);

    expect((await app.submitReceipt()).body.isPremium).toBe(true);
  });
});
