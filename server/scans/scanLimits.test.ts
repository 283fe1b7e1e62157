import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { startPendingScan, startStalledUpload } from '../../dev/server/testing/scanScenarios';
import { startTestServer } from '../../dev/server/testing/startTestServer';
import { createJpegOfSize } from '../../dev/server/testing/testImages';
import { waitUntil } from '../../dev/server/testing/testResources';

const forwardedFor = (addresses: string) => ({ headers: { 'X-Forwarded-For': addresses } });

describe('the rate limit', () => {
  it('answers 429 to an address over the limit, whatever its install ID', async () => {
    const app = await startTestServer({ rateLimitPerMinute: 1 });
    await app.scan({ installId: randomUUID() });

    const response = await app.scan();

    expect(response).toMatchObject({ status: 429, body: { error: { code: 'rate_limited' } } });
  });

  it('leaves the entitlement readable', async () => {
    const app = await startTestServer({ rateLimitPerMinute: 1 });
    await app.scan();
    await app.scan();

    expect((await app.getEntitlement()).freeUsed).toBe(1);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const app = await startTestServer({ rateLimitPerMinute: 1 });
    await app.scan({}, forwardedFor('203.0.113.1'));

    expect((await app.scan({}, forwardedFor('203.0.113.2'))).status).toBe(429);
  });

  it('separates the clients of a trusted proxy', async () => {
    const app = await startTestServer({ rateLimitPerMinute: 1, trustedProxyHops: 1 });
    await app.scan({}, forwardedFor('203.0.113.1'));

    expect((await app.scan({}, forwardedFor('203.0.113.2'))).status).toBe(200);
  });

  it('ignores addresses that a client sent to the trusted proxy', async () => {
    const app = await startTestServer({ rateLimitPerMinute: 1, trustedProxyHops: 1 });
    await app.scan({}, forwardedFor('203.0.113.1'));

    expect((await app.scan({}, forwardedFor('203.0.113.2, 203.0.113.1'))).status).toBe(429);
  });
});

describe('the limit on scans in flight', () => {
  it('answers 503 to a client that is still sending a large image', async () => {
    const app = await startTestServer({ maxConcurrentScans: 1 });
    await startPendingScan(app);

    const response = await app.scan({ image: await createJpegOfSize(4_000_000) });

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'capacity_exceeded' } } });
  });

  it('answers 503 before the body has arrived', async () => {
    const app = await startTestServer({ maxConcurrentScans: 1 });
    await startPendingScan(app);

    const upload = await startStalledUpload(app);

    expect((await upload.response)?.statusCode).toBe(503);
  });

  it('counts an upload that is still arriving', async () => {
    const app = await startTestServer({ maxConcurrentScans: 1 });
    await startStalledUpload(app);

    expect((await app.scan()).status).toBe(503);
  });

  it('admits a scan after an invalid one', async () => {
    const app = await startTestServer({ maxConcurrentScans: 1 });
    await app.scan({ mode: 'beetle' });

    expect((await app.scan()).status).toBe(200);
  });

  it('admits a scan after a dropped upload, which cost nothing', async () => {
    const app = await startTestServer({ maxConcurrentScans: 1 });
    (await startStalledUpload(app)).request.destroy();
    await waitUntil(() => app.getLog().includes('request refused'));

    expect((await app.scan()).body.freeUsed).toBe(1);
  });
});

describe('a slow upload', () => {
  it('gets 408 request_timeout', async () => {
    const app = await startTestServer({ uploadTimeoutMs: 500 });

    const response = await (await startStalledUpload(app)).response;

    expect(response?.statusCode).toBe(408);
    expect(await json(response!)).toMatchObject({ error: { code: 'request_timeout' } });
  });

  it('releases its capacity at the timeout', async () => {
    const app = await startTestServer({ uploadTimeoutMs: 1000, maxConcurrentScans: 1 });
    await startStalledUpload(app);
    await waitUntil(() => app.getLog().includes('request refused'));

    expect((await app.scan()).status).toBe(200);
  });

  it('does not keep the server from closing', async () => {
    const app = await startTestServer({ scanDeadlineMs: 100 });
    const upload = await startStalledUpload(app);

    await app.server.close();

    expect(await upload.response).toBeNull();
  });
});
