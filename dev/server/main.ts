import { readEnvironment } from '../../server/config/readEnvironment';
import { parseListenAddress, parseServerConfig } from '../../server/config/serverConfig';
import { runServer } from '../../server/http/runServer';
import { createVisionModels } from '../../server/vision/createVisionModels';
import { buildDevServer } from './buildDevServer';
import { hasProviderKeys } from './hasProviderKeys';

// Never the release file: this server grants Premium for fake receipts.
const DATABASE_PATH = 'data/dev.sqlite';

runServer(async () => {
  const environment = readEnvironment();
  const liveModels = hasProviderKeys(environment)
    ? createVisionModels(parseServerConfig(environment))
    : undefined;
  const server = await buildDevServer({
    databasePath: DATABASE_PATH,
    liveModels,
    // A scripted model has nothing to report, but a live provider's failures matter.
    logStream: liveModels && process.stdout,
  });
  // The address in .env belongs to the release server, which may be public.
  const url = await server.listen(parseListenAddress(process.env));
  console.log(`Dev server: ${url} (${liveModels ? 'live' : 'scripted'} models, fake store)`);
  return server;
});
