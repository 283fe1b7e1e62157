import { once } from 'node:events';
import { request as sendRequest, type ClientRequest, type IncomingMessage } from 'node:http';
import { encodeScanForm, type ScanFields } from './apiClient';
import type { TestServer } from './startTestServer';
import { waitUntil } from './testResources';

export async function spendFreeScans(app: TestServer, scanCount: number): Promise<void> {
  for (let index = 0; index < scanCount; index += 1) await app.scan();
}

/** Starts a scan that model B keeps in flight until `app.modelB.resume()`. */
export async function startPendingScan(
  app: TestServer,
  fields?: ScanFields,
): Promise<{ response: ReturnType<TestServer['scan']>; cancel: () => Promise<void> }> {
  const callIndex = app.modelB.calls.length;
  const controller = new AbortController();
  app.modelB.pause();
  const response = app.scan(fields, { signal: controller.signal });
  // A cancelled or unfinished request rejects, which only a test that awaits it should see.
  response.catch(() => undefined);
  await waitUntil(() => app.modelB.calls[callIndex]);
  return {
    response,
    async cancel() {
      controller.abort();
      await waitUntil(() => app.modelB.calls[callIndex]?.signal.aborted);
    },
  };
}

/** Sends a scan request without the end of its image, and resolves once the server has it. */
export async function startStalledUpload(
  app: TestServer,
): Promise<{ request: ClientRequest; response: Promise<IncomingMessage | null> }> {
  const { headers, body } = await encodeScanForm({ installId: app.installId, image: app.image });
  const request = sendRequest(`${app.url}/identify`, { method: 'POST', headers });
  const response = new Promise<IncomingMessage | null>((resolve) => {
    request.on('response', resolve).on('error', () => resolve(null));
  });
  request.write(body.subarray(0, -100));
  await once(app.server.server, 'request');
  return { request, response };
}
