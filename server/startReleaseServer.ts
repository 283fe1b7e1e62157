import type { FastifyInstance } from 'fastify';
import { buildServer } from './buildServer';
import type { Environment } from './config/readEnvironment';
import { parseServerConfig } from './config/serverConfig';
import { openDatabase } from './database/openDatabase';
import type { LogStream } from './http/createHttpServer';
import { createReceiptVerifiers } from './stores/createReceiptVerifiers';
import { parseStoreConfig } from './stores/storeConfig';
import { createVisionModels } from './vision/createVisionModels';

/** Validates `environment`, connects the real models, stores and database, and listens. */
export async function startReleaseServer(
  environment: Environment,
  logStream: LogStream | null,
): Promise<FastifyInstance> {
  const config = parseServerConfig(environment);
  const server = await buildServer({
    verifiers: createReceiptVerifiers(parseStoreConfig(environment)),
    models: createVisionModels(config),
    database: openDatabase(config.databasePath),
    limits: config.limits,
    logStream,
    now: () => new Date(),
  });
  await server.listen(config.address);
  return server;
}
