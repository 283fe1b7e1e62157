import type { FastifyInstance } from 'fastify';
import { buildServer } from '../../server/buildServer';
import { DEFAULT_LIMITS } from '../../server/config/serverConfig';
import { openDatabase } from '../../server/database/openDatabase';
import type { LogStream } from '../../server/http/createHttpServer';
import { parseInput } from '../../server/http/parseInput';
import type { VisionModelPair } from '../../server/vision/visionModel';
import { FakeReceiptVerifier } from './FakeReceiptVerifier';
import { FakeVisionModel } from './FakeVisionModel';
import { DEFAULT_SCAN_SCRIPT, scanScriptSchema } from './scanScript';

type DevServerOptions = {
  databasePath: string;
  /** Replaces the scripted fakes. */
  liveModels?: VisionModelPair;
  logStream?: LogStream;
};

/** The release routes on fake models and a fake store, plus the routes that script the models. */
export async function buildDevServer(options: DevServerOptions): Promise<FastifyInstance> {
  const { databasePath, liveModels, logStream = null } = options;
  let script = DEFAULT_SCAN_SCRIPT;
  const verifier = new FakeReceiptVerifier();
  const server = await buildServer({
    database: openDatabase(databasePath),
    models: liveModels ?? {
      modelA: new FakeVisionModel('modelA', () => script),
      modelB: new FakeVisionModel('modelB', () => script),
    },
    verifiers: { app_store: verifier, google_play: verifier },
    // Every browser test comes from one address.
    limits: { ...DEFAULT_LIMITS, rateLimitPerMinute: 1000 },
    logStream,
    now: () => new Date(),
  });

  server.put('/dev/script', async (request, reply) => {
    script = parseInput(scanScriptSchema, request.body);
    return reply.status(204).send();
  });
  server.get('/dev/status', async () => ({ isScripted: !liveModels }));
  return server;
}
