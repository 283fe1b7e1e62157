import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export type StoreRequest = { method: string; url: string; authorization: string | undefined };
export type StoreReply = { statusCode: number; body: object } | 'stall';

export type StoreServer = {
  origin: string;
  requests: StoreRequest[];
  /** Sends every request to this server, which records the URL that the caller intended. */
  fetch: typeof fetch;
  close(): void;
};

/** Starts a loopback HTTP server in place of a store's API. */
export async function startStoreServer(
  getReply: (request: StoreRequest) => StoreReply,
): Promise<StoreServer> {
  const requests: StoreRequest[] = [];
  const server = createServer(({ method = '', headers }, response) => {
    const url = String(headers['x-intended-url']);
    const request = { method, url, authorization: headers.authorization };
    requests.push(request);
    const reply = getReply(request);
    if (reply === 'stall') return;
    response.writeHead(reply.statusCode, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    origin,
    requests,
    fetch(input, init) {
      const headers = new Headers(init?.headers);
      headers.set('x-intended-url', new Request(input).url);
      return fetch(origin, { ...init, headers });
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
