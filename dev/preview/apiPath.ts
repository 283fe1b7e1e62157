/** vite.config.mts proxies this path to the dev server, so the server needs no CORS. */
export const API_PATH = '/api';
