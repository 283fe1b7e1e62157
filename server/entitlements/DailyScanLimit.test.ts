import { randomUUID } from 'node:crypto';
import { DAY_MS, startPremiumServer } from '../../dev/server/testing/ControlledReceiptVerifier';
import { startTestServer } from '../../dev/server/testing/startTestServer';

describe('the daily free scan limit', () => {
  it('answers 503 across installs, and the refused install keeps its free scans', async () => {
    const app = await startTestServer({ dailyFreeScanLimit: 1 });
    await app.scan({ installId: randomUUID() });

    const { status, body } = await app.scan();

    expect([status, body.error?.code]).toEqual([503, 'daily_limit_exceeded']);
    expect((await app.getEntitlement()).freeUsed).toBe(0);
  });

  it('resets at midnight UTC', async () => {
    const app = await startTestServer({ dailyFreeScanLimit: 1 });
    await app.scan();
    app.advanceClock(DAY_MS / 2);

    expect((await app.scan()).status).toBe(200);
  });

  it('counts a scan whose models failed', async () => {
    const app = await startTestServer({ dailyFreeScanLimit: 1 });
    app.modelA.observation = app.modelB.observation = null;
    await app.scan();

    expect((await app.scan()).body.error?.code).toBe('daily_limit_exceeded');
  });

  it('counts the uncharged repeat after model_failed', async () => {
    const app = await startTestServer({ dailyFreeScanLimit: 1 });
    const requestId = randomUUID();
    app.modelB.observation = null;
    await app.scan({ requestId });

    expect((await app.scan({ requestId })).body.error?.code).toBe('daily_limit_exceeded');
  });

  it('does not count an invalid image', async () => {
    const app = await startTestServer({ dailyFreeScanLimit: 1 });
    await app.scan({ image: Buffer.from('text') });

    expect((await app.scan()).status).toBe(200);
  });

  it('does not apply to Premium', async () => {
    const { app } = await startPremiumServer({ dailyFreeScanLimit: 0 });

    expect((await app.scan()).status).toBe(200);
  });
});
