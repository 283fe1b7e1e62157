import { randomUUID } from 'node:crypto';
import { spendFreeScans, startPendingScan } from '../../dev/server/testing/scanScenarios';
import { startTestServer } from '../../dev/server/testing/startTestServer';
import { waitUntil } from '../../dev/server/testing/testResources';

describe('the free scan quota', () => {
  it('answers 402 to the fourth scan without calling a model', async () => {
    const app = await startTestServer();
    await spendFreeScans(app, 3);

    const response = await app.scan();

    expect(response).toMatchObject({ status: 402, body: { error: { code: 'quota_exhausted' } } });
    expect(app.modelA.calls).toHaveLength(3);
  });

  it('is separate for each install', async () => {
    const app = await startTestServer();
    await spendFreeScans(app, 3);

    expect((await app.scan({ installId: randomUUID() })).body.freeUsed).toBe(1);
  });

  it('is shared by the upper-case and lower-case forms of an install ID', async () => {
    const app = await startTestServer();
    await app.scan();

    expect((await app.scan({ installId: app.installId.toUpperCase() })).body.freeUsed).toBe(2);
  });

  it('gives exactly three verdicts to twenty concurrent scans', async () => {
    const app = await startTestServer();
    app.modelA.pause();
    const statuses: number[] = [];

    const scans = Array.from({ length: 20 }, async () => statuses.push((await app.scan()).status));
    await waitUntil(() => statuses.length + app.modelA.calls.length === 20);
    app.modelA.resume();
    await Promise.all(scans);

    expect(statuses).toEqual([...Array(17).fill(402), 200, 200, 200]);
    expect((await app.getEntitlement()).freeUsed).toBe(3);
  });

  it('is unchanged by a cancel after one model has answered', async () => {
    const app = await startTestServer();
    const pendingScan = await startPendingScan(app);

    await pendingScan.cancel();

    expect((await app.getEntitlement()).freeUsed).toBe(0);
  });

  it('releases the last free scan on a cancel', async () => {
    const app = await startTestServer();
    await spendFreeScans(app, 2);
    await (await startPendingScan(app)).cancel();
    app.modelB.resume();

    expect((await app.scan()).status).toBe(200);
  });

  it('is unchanged by the 502 of a total model failure', async () => {
    const app = await startTestServer();
    app.modelA.observation = app.modelB.observation = null;

    const response = await app.scan();

    expect(response).toMatchObject({
      status: 502,
      body: { error: { code: 'models_unavailable' } },
    });
    expect((await app.getEntitlement()).freeUsed).toBe(0);
  });
});
