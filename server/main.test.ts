import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeFakeReceipt } from '../dev/fakes/fakeReceipt';
import { buildObservation } from '../dev/server/observationBuilder';
import { buildJsonRequest, fetchJson, postScan } from '../dev/server/testing/apiClient';
import { spawnReleaseServer } from '../dev/server/testing/spawnReleaseServer';
import { startLoopbackProviders } from '../dev/server/testing/startLoopbackProviders';
import { createImage } from '../dev/server/testing/testImages';
import { addCleanup, createTestDirectory, waitUntil } from '../dev/server/testing/testResources';
import { createSigningChain, generatePemKeyPair } from '../dev/testing/stores/createSigningChain';

jest.setTimeout(90_000);

const EXIF_MARKER = 'photographer-name';
const installId = randomUUID();

function spawnServer(directory: string, environment: Record<string, string>) {
  const serverProcess = spawnReleaseServer(directory, environment);
  addCleanup(() => {
    serverProcess.child.kill('SIGKILL');
    return serverProcess.waitForExit();
  });
  return serverProcess;
}

async function startProcess(directory = createTestDirectory(), environment = {}) {
  const providers = await startLoopbackProviders();
  addCleanup(() => providers.close());
  const serverProcess = spawnServer(directory, { ...providers.environment, ...environment });
  const url = await serverProcess.waitForUrl();
  const image = await createImage()
    .withExif({ IFD0: { Artist: EXIF_MARKER } })
    .jpeg()
    .toBuffer();
  const scan = (fields = {}, init = {}) => postScan(url, { image, installId, ...fields }, init);
  return { ...serverProcess, directory, providers, url, image, scan };
}

/** Every file that the process wrote to its working or temp directory, as one string. */
function readAllFiles(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join('');
}

describe('the release server process', () => {
  it('acceptance check 11: no image is stored after the response', async () => {
    const server = await startProcess();

    const { body } = await server.scan({ requestId: randomUUID() });
    await waitUntil(() => server.getOutput().includes('scan completed'));

    const storedText = readAllFiles(server.directory) + server.getOutput();
    expect(body.verdict).toBe('TERMITE');
    expect(storedText).toContain(installId);
    // The JPEG signature with its first marker, raw and as base64.
    for (const trace of ['\xff\xd8\xff\xe1', '\xff\xd8\xff\xdb', '/9j/', EXIF_MARKER]) {
      expect(storedText.includes(trace)).toBe(false);
    }
  });

  it('writes no image, ZIP or client address to disk on error paths', async () => {
    const server = await startProcess(undefined, { SWARMLENS_TRUSTED_PROXY_HOPS: '1' });
    const init = { headers: { 'X-Forwarded-For': '203.0.113.7' } };
    server.providers.anthropic.replies = server.providers.openai.replies = [{ body: {} }];

    await server.scan({}, init);
    await server.scan({ image: server.image.subarray(0, -20) }, init);
    await fetchJson(`${server.url}/zone/70112`, init);
    await fetchJson(`${server.url}/zone/70112/unknown`, init);

    expect(readAllFiles(server.directory)).not.toMatch(/photographer|\/9j\/|70112|203\.0\.113/);
  });

  it('sends the providers neither EXIF nor the install ID', async () => {
    const server = await startProcess();

    await server.scan();

    for (const provider of [server.providers.anthropic, server.providers.openai]) {
      const requestText = JSON.stringify(provider.requests[0]?.headers) + provider.getBodyText(0);
      const sentImage = Buffer.from(/\/9j\/[^"]+/.exec(requestText)![0], 'base64');
      expect([sentImage.includes('Exif'), requestText.includes(installId)]).toEqual([false, false]);
    }
  });

  it('keeps the completed scans, and not the one in flight, across SIGKILL', async () => {
    const server = await startProcess();
    await server.scan();
    server.providers.openai.replies = [{ isStalled: true, body: null }];
    const interruptedScan = server.scan().catch(() => null);
    await waitUntil(() => server.providers.openai.requests.length === 2);

    server.child.kill('SIGKILL');
    await Promise.all([interruptedScan, server.waitForExit()]);
    const { url } = await startProcess(server.directory);

    expect((await fetchJson(`${url}/entitlement/${installId}`)).body).toMatchObject({
      freeUsed: 1,
    });
  });

  it('finishes a scan in flight on SIGTERM, then exits with status 0', async () => {
    const server = await startProcess();
    server.providers.openai.replyWith(buildObservation(), 1500);
    const response = server.scan();
    await waitUntil(() => server.providers.openai.requests.length === 1);

    server.child.kill('SIGTERM');

    expect((await response).body).toMatchObject({ verdict: 'TERMITE', freeUsed: 1 });
    expect(await server.waitForExit()).toBe(0);
  });

  it('exits with status 1 and names a missing variable', async () => {
    const server = spawnServer(createTestDirectory(), { SWARMLENS_ANTHROPIC_API_KEY: 'key' });

    expect(await server.waitForExit()).toBe(1);
    expect(server.getOutput()).toBe(
      'invalid configuration: SWARMLENS_OPENAI_API_KEY: is required\n',
    );
  });

  it('reads .env, skips its blank values and lets the environment win', async () => {
    const directory = createTestDirectory();
    const lines = ['SWARMLENS_OPENAI_MODEL=from-file', 'SWARMLENS_ANTHROPIC_MODEL=', 'PORT=none'];
    writeFileSync(join(directory, '.env'), `\uFEFF${lines.join('\r\n')}`);
    const server = await startProcess(directory);

    const { body } = await server.scan();

    expect([body.featuresA?.model, body.featuresB?.model]).toEqual([
      'claude-sonnet-5-6',
      'from-file',
    ]);
  });

  it('refuses the receipt of the fake billing module', async () => {
    const directory = createTestDirectory();
    writeFileSync(join(directory, 'key.p8'), generatePemKeyPair('ec').privateKey);
    writeFileSync(join(directory, 'root.cer'), createSigningChain().rootCertificate);
    const { url } = await startProcess(directory, {
      SWARMLENS_APP_STORE_BUNDLE_ID: 'com.example.swarmlens',
      SWARMLENS_APP_STORE_APP_ID: '1',
      SWARMLENS_APP_STORE_ISSUER_ID: 'issuer',
      SWARMLENS_APP_STORE_KEY_ID: 'key',
      SWARMLENS_APP_STORE_PRIVATE_KEY_PATH: 'key.p8',
      SWARMLENS_APP_STORE_ROOT_CERTIFICATE_PATH: 'root.cer',
    });
    const expiresAt = '2099-01-01T00:00:00.000Z';
    const receipt = encodeFakeReceipt({ storeReference: 'fake', plan: 'annual', expiresAt });

    const { body } = await fetchJson(
      `${url}/entitlement/${installId}/receipt`,
      buildJsonRequest('POST', { store: 'app_store', receipt }),
    );

    expect(body.error?.code).toBe('invalid_receipt');
  });
});
