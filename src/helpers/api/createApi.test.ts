import { buildIdentifyResponse } from '../../../dev/testing/builders';
import { createApi, IDENTIFY_TIMEOUT_MS } from './createApi';

type Fetch = Parameters<typeof createApi>[0]['fetch'];

const REQUEST = {
  mode: 'insect',
  scaleRef: 'ruler',
  coinType: null,
  imageUri: 'file:///photo.jpg',
  installId: 'install-id',
  requestId: 'request-id',
} as const;

const fetchUntilAborted: Fetch = (_url, { signal }) =>
  new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('aborted')));
  });

function respondWith(body: string, status = 200): Fetch {
  return async () => new Response(body, { status });
}

function identifyPhoto(fetch: Fetch, signal = new AbortController().signal) {
  const api = createApi({ serverUrl: 'https://api.test', fetch, appendJpeg: () => undefined });
  return api.identifyPhoto(REQUEST, signal);
}

afterEach(() => jest.useRealTimers());

test('identifyPhoto returns the parsed response', async () => {
  const response = buildIdentifyResponse();

  expect(await identifyPhoto(respondWith(JSON.stringify(response)))).toEqual({
    ok: true,
    value: response,
  });
});

test('an error response returns its code', async () => {
  const body = JSON.stringify({ error: { code: 'rate_limited', message: '' } });

  expect(await identifyPhoto(respondWith(body, 429))).toEqual({
    ok: false,
    failure: 'rate_limited',
  });
});

test('a body outside the contract returns internal_error', async () => {
  const result = await identifyPhoto(respondWith('<html>Bad Gateway</html>', 502));

  expect(result).toEqual({ ok: false, failure: 'internal_error' });
});

test('a rejected fetch returns network_error', async () => {
  const result = await identifyPhoto(() => Promise.reject(new TypeError('Network request failed')));

  expect(result).toEqual({ ok: false, failure: 'network_error' });
});

test('identifyPhoto returns timeout after IDENTIFY_TIMEOUT_MS', async () => {
  jest.useFakeTimers();
  const result = identifyPhoto(fetchUntilAborted);

  await jest.advanceTimersByTimeAsync(IDENTIFY_TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, failure: 'timeout' });
});

test('an abort during the request returns cancelled', async () => {
  const controller = new AbortController();

  const result = identifyPhoto((url, init) => {
    const response = fetchUntilAborted(url, init);
    controller.abort();
    return response;
  }, controller.signal);

  expect(await result).toEqual({ ok: false, failure: 'cancelled' });
});
