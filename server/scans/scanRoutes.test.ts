import { buildObservation } from '../../dev/server/observationBuilder';
import { encodeScanForm, fetchJson } from '../../dev/server/testing/apiClient';
import { startTestServer } from '../../dev/server/testing/startTestServer';
import { createImage, createJpegOfSize } from '../../dev/server/testing/testImages';
import { waitUntil } from '../../dev/server/testing/testResources';
import { identifyResponseSchema, MAX_UPLOAD_BYTES } from '../../src/types/scan';

describe('POST /identify', () => {
  it('returns the verdict, both feature sets and freeUsed', async () => {
    const app = await startTestServer();

    const { body } = await app.scan();

    expect(identifyResponseSchema.parse(body)).toMatchObject({
      verdict: 'TERMITE',
      reasonCodes: [],
      nextTip: null,
      estLengthMm: 10,
      featuresA: { model: 'a' },
      featuresB: { model: 'b' },
      freeUsed: 1,
    });
  });

  it('calls model B while model A is still running', async () => {
    const app = await startTestServer();
    app.modelA.pause();

    const response = app.scan();
    await waitUntil(() => app.modelB.calls.length === 1);
    app.modelA.resume();

    expect((await response).body.verdict).toBe('TERMITE');
  });

  it('returns NOT_SURE with null features when one model fails', async () => {
    const app = await startTestServer();
    app.modelB.observation = null;

    const { body } = await app.scan();

    expect(body).toMatchObject({ reasonCodes: ['model_failed'], featuresB: null, freeUsed: 1 });
  });

  it('treats a model that misses the deadline as failed', async () => {
    const app = await startTestServer({ scanDeadlineMs: 1500 });
    app.modelA.pause();

    const { body } = await app.scan();

    expect(body).toMatchObject({ reasonCodes: ['model_failed'], featuresA: null });
  });

  it('counts a disagreement as a returned verdict', async () => {
    const app = await startTestServer();
    app.modelB.observation = buildObservation('ant');

    const { body } = await app.scan();

    expect(body).toMatchObject({ verdict: 'NOT_SURE', freeUsed: 1 });
  });

  it('accepts the image before the text fields', async () => {
    const app = await startTestServer();
    const form = new FormData();
    form.append('image', new Blob([new Uint8Array(app.image)]));
    form.append('installId', app.installId);
    form.append('scaleRef', 'ruler');
    form.append('mode', 'wings');

    const { status } = await fetchJson(`${app.url}/identify`, { method: 'POST', body: form });

    expect(status).toBe(200);
  });

  it.each(['coinType', 'requestId'])('treats an empty %s as absent', async (fieldName) => {
    const app = await startTestServer();

    const { status } = await app.scan({ [fieldName]: '' });

    expect(status).toBe(200);
  });

  it('counts the scan for an installId that ends with a newline', async () => {
    const app = await startTestServer();

    await app.scan({ installId: `${app.installId}\n` });

    expect((await app.getEntitlement()).freeUsed).toBe(1);
  });

  it('ignores coinType when the reference is not a coin', async () => {
    const app = await startTestServer();

    await app.scan({ scaleRef: 'ruler', coinType: 'dime' });

    expect(app.modelA.calls[0]?.request.setup.coinType).toBeNull();
  });

  it('accepts an image of exactly MAX_UPLOAD_BYTES', async () => {
    const app = await startTestServer();

    const { status } = await app.scan({ image: await createJpegOfSize(MAX_UPLOAD_BYTES) });

    expect(status).toBe(200);
  });
});

describe('POST /identify with invalid input', () => {
  it.each([
    ['image', undefined],
    ['image', 'text'],
    ['mode', 'beetle'],
    ['scaleRef', undefined],
    ['coinType', 'euro'],
    ['installId', 'not-a-uuid'],
    ['requestId', '42'],
  ])('answers 400 and names %s when it is %s', async (fieldName, value) => {
    const app = await startTestServer();

    const { status, body } = await app.scan({ [fieldName]: value });

    expect(status).toBe(400);
    expect(body.error).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(`${fieldName}:`),
    });
  });

  it.each([
    ['application/json', '{}'],
    ['application/xml', '<scan/>'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="mode"\r\n\r\nins',
    ],
  ])('answers 400 to a body of type %s that is not a whole form', async (contentType, body) => {
    const app = await startTestServer();

    const response = await app.scan({}, { headers: { 'Content-Type': contentType }, body });

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
  });

  it('answers 400 to a complete request whose form ends inside the image', async () => {
    const app = await startTestServer();
    const { headers, body } = await encodeScanForm({ image: app.image });

    const { status } = await app.scan({}, { headers, body: body.subarray(0, -100) });

    expect(status).toBe(400);
  });

  it('answers 400 to a second file', async () => {
    const app = await startTestServer();

    const { status } = await app.scan({ secondImage: await createJpegOfSize(500_000) });

    expect(status).toBe(400);
  });

  it.each([MAX_UPLOAD_BYTES + 1, MAX_UPLOAD_BYTES * 3])(
    'answers 413 to an image of %i bytes',
    async (byteCount) => {
      const app = await startTestServer();

      const response = await app.scan({ image: await createJpegOfSize(byteCount) });

      expect(response).toMatchObject({
        status: 413,
        body: { error: { code: 'payload_too_large' } },
      });
    },
  );

  it('answers 413 to an oversized image without Content-Length', async () => {
    const app = await startTestServer();
    const form = await encodeScanForm({ image: await createJpegOfSize(MAX_UPLOAD_BYTES * 2) });
    const body = new Blob([form.body]).stream();

    const { status } = await app.scan({}, { ...form, body, duplex: 'half' } as RequestInit);

    expect(status).toBe(413);
  });

  it('answers 415 to a PNG', async () => {
    const app = await startTestServer();

    const { status } = await app.scan({ image: await createImage().png().toBuffer() });

    expect(status).toBe(415);
  });

  it('answers 422 to a corrupt JPEG without calling a model or spending a scan', async () => {
    const app = await startTestServer();

    const { status } = await app.scan({ image: app.image.subarray(0, 40) });

    expect(status).toBe(422);
    expect(app.modelA.calls).toHaveLength(0);
    expect((await app.getEntitlement()).freeUsed).toBe(0);
  });
});
