import type { ProxyOptions } from 'vite';

/** The preview's server address. The proxy keeps it same-origin, so the server needs no CORS. */
export const API_PATH = '/api';

export function createApiProxy(serverUrl: string): Record<string, ProxyOptions> {
  return {
    [`${API_PATH}/`]: { target: serverUrl, rewrite: (path) => path.slice(API_PATH.length) },
  };
}
