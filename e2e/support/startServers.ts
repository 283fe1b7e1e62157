import { preview } from 'vite';
import { createApiProxy } from '../../dev/preview/apiProxy';
import { buildDevServer } from '../../dev/server/buildDevServer';
import { PREVIEW_BUILD_DIRECTORY } from './buildPreview';

export type Servers = { serverUrl: string; previewUrl: string; close(): Promise<void> };

/** Starts a dev server with an empty database, and the built preview, each on a free port. */
export async function startServers(): Promise<Servers> {
  const devServer = await buildDevServer({ databasePath: ':memory:' });
  const serverUrl = await devServer.listen({ host: '127.0.0.1', port: 0 });
  const previewServer = await preview({
    configFile: false,
    appType: 'mpa',
    logLevel: 'silent',
    build: { outDir: PREVIEW_BUILD_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0, proxy: createApiProxy(serverUrl) },
  });
  const previewUrl = previewServer.resolvedUrls?.local[0];
  if (!previewUrl) throw new Error('vite preview has no local URL');

  return {
    serverUrl,
    previewUrl,
    async close() {
      await previewServer.close();
      devServer.server.closeAllConnections();
      await devServer.close();
    },
  };
}
