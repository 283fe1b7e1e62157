import { preview } from 'vite';
import { buildDevServer } from '../../dev/server/buildDevServer';
import { VITE_CONFIG_PATH } from './buildPreview';

export type Servers = { serverUrl: string; previewUrl: string; close(): Promise<void> };

/** Starts a dev server with an empty database, and the built preview, each on a free port. */
export async function startServers(): Promise<Servers> {
  const devServer = await buildDevServer({ databasePath: ':memory:' });
  const serverUrl = await devServer.listen({ host: '127.0.0.1', port: 0 });
  const previewServer = await preview({
    configFile: VITE_CONFIG_PATH,
    logLevel: 'silent',
    // Merged into the configured proxy, which the preview server inherits.
    server: { proxy: { '/api/': { target: serverUrl } } },
    preview: { port: 0 },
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
