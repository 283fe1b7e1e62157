import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buildObservation } from '../../dev/server/observationBuilder';
import { spendFreeScans, startPendingScan } from '../../dev/server/testing/scanScenarios';
import { startTestServer, type TestServer } from '../../dev/server/testing/startTestServer';
import { createImage } from '../../dev/server/testing/testImages';
import { waitUntil } from '../../dev/server/testing/testResources';
import { REPLAY_TTL_MS } from './ScanReplayCache';

const requestId = randomUUID();

/** Resolves once the server has read the whole body of the repeat. */
async function startRepeat(app: TestServer) {
  const response = app.scan({ requestId });
  const [request] = await once(app.server.server, 'request');
  await waitUntil(() => request.readableEnded);
  return { response };
}

describe('a repeated requestId', () => {
  it('returns the first result without a model call or a charge', async () => {
    const app = await startTestServer();
    const firstResponse = await app.scan({ requestId });

    const repeatResponse = await app.scan({ requestId: requestId.toUpperCase() });

    expect(repeatResponse).toEqual(firstResponse);
    expect(app.modelA.calls).toHaveLength(1);
  });

  it('returns the result of the last free scan', async () => {
    const app = await startTestServer();
    await spendFreeScans(app, 2);
    await app.scan({ requestId });

    const { body } = await app.scan({ requestId });

    expect(body).toMatchObject({ verdict: 'TERMITE', freeUsed: 3 });
  });

  it('reports the current freeUsed', async () => {
    const app = await startTestServer();
    await app.scan({ requestId });
    await app.scan();

    expect((await app.scan({ requestId })).body.freeUsed).toBe(2);
  });

  it('shares the result of a first attempt that is in flight', async () => {
    const app = await startTestServer();
    await startPendingScan(app, { requestId });

    const repeat = await startRepeat(app);
    app.modelB.resume();

    expect((await repeat.response).body).toMatchObject({ verdict: 'TERMITE', freeUsed: 1 });
    expect(app.modelB.calls).toHaveLength(1);
  });

  it('takes over the last free scan when the attempt that it waits for is cancelled', async () => {
    const app = await startTestServer();
    await spendFreeScans(app, 2);
    const firstAttempt = await startPendingScan(app, { requestId });
    const repeat = await startRepeat(app);

    await firstAttempt.cancel();
    app.modelB.resume();

    expect((await repeat.response).body).toMatchObject({ verdict: 'TERMITE', freeUsed: 3 });
  });

  it('runs the models again after a cancel', async () => {
    const app = await startTestServer();
    await (await startPendingScan(app, { requestId })).cancel();
    app.modelB.resume();

    const { body } = await app.scan({ requestId });

    expect(body).toMatchObject({ verdict: 'TERMITE', freeUsed: 1 });
  });

  it('runs the models again after an error', async () => {
    const app = await startTestServer();
    app.modelA.observation = app.modelB.observation = null;
    await app.scan({ requestId });
    app.modelA.observation = app.modelB.observation = buildObservation();

    const { body } = await app.scan({ requestId });

    expect(body).toMatchObject({ verdict: 'TERMITE', freeUsed: 1 });
  });

  it('runs the models again, uncharged, after model_failed on the last free scan', async () => {
    const app = await startTestServer();
    await spendFreeScans(app, 2);
    app.modelB.observation = null;
    await app.scan({ requestId });
    app.modelB.observation = buildObservation();

    const { body } = await app.scan({ requestId });

    expect(body).toMatchObject({ verdict: 'TERMITE', freeUsed: 3 });
  });

  it('stays uncharged after model_failed when an attempt in between fails', async () => {
    const app = await startTestServer();
    app.modelB.observation = null;
    await app.scan({ requestId });
    app.modelA.observation = null;
    await app.scan({ requestId });
    app.modelA.observation = app.modelB.observation = buildObservation();

    expect((await app.scan({ requestId })).body.freeUsed).toBe(1);
  });

  it('is a new scan with another image', async () => {
    const app = await startTestServer();
    await app.scan({ requestId });

    const { body } = await app.scan({ requestId, image: await createImage(9).jpeg().toBuffer() });

    expect(body.freeUsed).toBe(2);
  });

  it.each([{ mode: 'wings' }, { coinType: 'dime' }, { installId: randomUUID() }])(
    'is a new scan with %j',
    async (fields) => {
      const app = await startTestServer();
      await app.scan({ requestId });

      await app.scan({ requestId, ...fields });

      expect(app.modelA.calls).toHaveLength(2);
    },
  );

  it('is a new scan after 15 minutes', async () => {
    const app = await startTestServer();
    await app.scan({ requestId });
    app.advanceClock(REPLAY_TTL_MS + 1);

    expect((await app.scan({ requestId })).body.freeUsed).toBe(2);
  });
});
