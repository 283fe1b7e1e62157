import { randomUUID } from 'node:crypto';
import { fetchJson } from '../dev/server/testing/apiClient';
import { DAY_MS, startPremiumServer } from '../dev/server/testing/ControlledReceiptVerifier';
import { startPendingScan, startStalledUpload } from '../dev/server/testing/scanScenarios';
import { startTestServer } from '../dev/server/testing/startTestServer';

describe('buildServer', () => {
  it('answers GET /health with 200 when the database answers', async () => {
    const app = await startTestServer();

    expect(await fetchJson(`${app.url}/health`)).toEqual({ status: 200, body: { status: 'ok' } });
  });

  it('answers GET /health with 500 and no detail when the database does not', async () => {
    const app = await startTestServer();
    app.database.close();

    expect(await fetchJson(`${app.url}/health`)).toEqual({
      status: 500,
      body: { error: { code: 'internal_error', message: 'unexpected server error' } },
    });
  });

  it.each([
    ['/zone/70112', 200, undefined],
    ['/zone/7011', 400, 'invalid_request'],
    ['/zone/00000', 404, 'zip_not_found'],
    ['/dev/status', 404, 'not_found'],
  ])('answers GET %s with %i', async (path, expectedStatus, expectedCode) => {
    const app = await startTestServer();

    const { status, body } = await fetchJson(app.url + path);

    expect([status, body.error?.code]).toEqual([expectedStatus, expectedCode]);
  });
});

describe('the log', () => {
  it('holds the verdict, reason codes, features and duration of a scan', async () => {
    const app = await startTestServer();
    const { body } = await app.scan();

    const lastEntry = JSON.parse(app.getLog().trim().split('\n').at(-1)!);

    expect(lastEntry).toMatchObject({
      verdict: 'TERMITE',
      reasonCodes: [],
      featuresA: body.featuresA,
      durationMs: expect.any(Number),
    });
  });

  it('holds no install ID, requestId or image after completed and failed scans', async () => {
    const app = await startTestServer({ uploadTimeoutMs: 1000 });
    const requestId = randomUUID();

    await app.scan({ requestId });
    await app.scan({ requestId, mode: app.installId });
    await app.scan({ requestId, image: app.image.subarray(0, 40) });
    await (await startPendingScan(app)).cancel();
    await (
      await startStalledUpload(app)
    ).response;

    const imageBase64 = app.image.toString('base64').slice(0, 8);
    for (const value of [app.installId, requestId, imageBase64, '"Buffer"']) {
      expect(app.getLog()).not.toContain(value);
    }
  });

  it.each([
    '/zone/70112',
    '/zone/70112-1234',
    '/zone/70112/unknown',
    '/zone/70112%zz',
    `/zone/70112${'0'.repeat(200)}`,
    '/health?zip=70112',
    '/entitlement/70112',
  ])('holds no URL parameter after GET %s', async (path) => {
    const app = await startTestServer();

    await fetchJson(app.url + path);

    const logWithoutNumbers = app.getLog().replace(/"(time|pid)":\d+/g, '');
    expect(logWithoutNumbers).not.toContain('70112');
  });

  it('holds no client address after a rate-limited request', async () => {
    const app = await startTestServer({ rateLimitPerMinute: 1, trustedProxyHops: 1 });
    const init = { headers: { 'X-Forwarded-For': '203.0.113.7' } };

    await app.scan({}, init);
    await app.scan({}, init);

    expect(app.getLog()).toContain('rate_limited');
    expect(app.getLog()).not.toContain('203.0.113.7');
  });

  it('holds no receipt or store reference after a store outage', async () => {
    const { app, store } = await startPremiumServer();
    store.result = { status: 'unavailable', statusCode: 502 };
    app.advanceClock(DAY_MS);

    await app.submitReceipt({ store: 'app_store', receipt: 'signed-transaction' });
    await app.getEntitlement();

    expect(app.getLog()).toContain('"statusCode":502');
    expect(app.getLog()).not.toMatch(/signed-transaction|reference-1/);
  });

  it('holds the call sites of an unexpected error and not its message', async () => {
    const { app, store } = await startPremiumServer();
    store.verifyReceipt = () => Promise.reject(new TypeError(`cannot read ${app.installId}`));

    await app.submitReceipt();

    expect(app.getLog()).toMatch(/TypeError.*buildServer\.test\.ts/);
    expect(app.getLog()).not.toContain(app.installId);
  });
});
