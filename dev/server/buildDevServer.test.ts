import { randomUUID } from 'node:crypto';
import { encodeFakeReceipt } from '../fakes/fakeReceipt';
import { buildDevServer } from './buildDevServer';
import { buildObservation } from './observationBuilder';
import {
  DEFAULT_SCAN_SCRIPT,
  EMPTY_MODEL_SCRIPT,
  type ModelScript,
  type ScanScript,
} from './scanScript';
import { buildJsonRequest, fetchJson, postScan } from './testing/apiClient';
import { createImage } from './testing/testImages';
import { addCleanup } from './testing/testResources';

async function startDevServer() {
  const server = await buildDevServer({ databasePath: ':memory:' });
  addCleanup(() => server.close());
  return server.listen({ host: '127.0.0.1', port: 0 });
}

async function runScriptedScan(
  mode: string,
  model: Partial<ModelScript>,
  script: Partial<ScanScript> = {},
) {
  const url = await startDevServer();
  const modelScript = { ...EMPTY_MODEL_SCRIPT, ...model };
  const payload = { ...DEFAULT_SCAN_SCRIPT, modelA: modelScript, modelB: modelScript, ...script };
  await fetch(`${url}/dev/script`, buildJsonRequest('PUT', payload));
  const image = await createImage(400, 300).jpeg().toBuffer();
  return (await postScan(url, { image, mode })).body;
}

describe.each(['insect', 'wings'])('the dev server in %s mode', (mode) => {
  it('is unsure without a script', async () => {
    expect((await runScriptedScan(mode, {})).reasonCodes).toContain('model_unsure');
  });

  it.each([
    ['termite', 'ant', 'TERMITE'],
    ['ant', 'termite', 'FLYING_ANT'],
    ['ant', null, 'FLYING_ANT'],
  ] as const)(
    'supports a scripted %s call over the observation %s',
    async (call, recordedCall, verdict) => {
      const observation = recordedCall && buildObservation(recordedCall);

      expect((await runScriptedScan(mode, { call, observation })).verdict).toBe(verdict);
    },
  );

  it('measures the scripted length', async () => {
    expect((await runScriptedScan(mode, { call: 'ant', lengthMm: 7 })).estLengthMm).toBe(7);
  });
});

describe('the dev server', () => {
  it('fails a model that is scripted to fail', async () => {
    const modelB = { ...EMPTY_MODEL_SCRIPT, call: 'fail' } as const;

    expect((await runScriptedScan('insect', {}, { modelB })).reasonCodes).toEqual(['model_failed']);
  });

  it('maps the observation through sourceRect', async () => {
    const boxes = [{ label: 'wings', xMin: 300, yMin: 350, xMax: 500, yMax: 500 } as const];
    const observation = buildObservation('termite', { boxes });
    const sourceRect = { x: 100, y: 200, width: 800, height: 600 };

    const { featuresA } = await runScriptedScan('insect', { observation }, { sourceRect });

    expect(featuresA).toMatchObject({
      boxes: [{ x: 0.25, y: 0.25, w: 0.25, h: 0.25 }],
      lengthMm: 10,
    });
  });

  it('reports that its models are scripted', async () => {
    const url = await startDevServer();

    expect((await fetchJson(`${url}/dev/status`)).body).toEqual({ isScripted: true });
  });

  it.each([
    [200, '2099-01-01T00:00:00.000Z'],
    [422, '2020-01-01T00:00:00.000Z'],
  ])('answers %i to a fake receipt that expires at %s', async (expectedStatus, expiresAt) => {
    const url = await startDevServer();
    const receipt = encodeFakeReceipt({ storeReference: 'fake', plan: 'annual', expiresAt });
    const request = buildJsonRequest('POST', { store: 'google_play', receipt });

    const response = await fetchJson(`${url}/entitlement/${randomUUID()}/receipt`, request);

    expect(response.status).toBe(expectedStatus);
  });
});
