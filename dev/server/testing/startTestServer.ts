import type { Database } from 'better-sqlite3';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { buildServer, type ServerDependencies } from '../../../server/buildServer';
import { DEFAULT_LIMITS, type ServerLimits } from '../../../server/config/serverConfig';
import { openDatabase } from '../../../server/database/openDatabase';
import type { Entitlement } from '../../../src/types/entitlement';
import type { IdentifyResponse } from '../../../src/types/scan';
import {
  buildJsonRequest,
  fetchJson,
  postScan,
  type HttpResult,
  type ScanFields,
} from './apiClient';
import { ControlledVisionModel } from './ControlledVisionModel';
import { createImage } from './testImages';
import { addCleanup } from './testResources';

export const START_TIME_MS = Date.parse('2027-01-10T12:00:00Z');

type TestServerOptions = Partial<Pick<ServerDependencies, 'verifiers'>> & Partial<ServerLimits>;

/** Its request methods act for `installId` unless given another. */
export type TestServer = {
  server: FastifyInstance;
  database: Database;
  url: string;
  installId: string;
  image: Buffer;
  modelA: ControlledVisionModel;
  modelB: ControlledVisionModel;
  getLog(): string;
  advanceClock(durationMs: number): void;
  scan(fields?: ScanFields, init?: RequestInit): Promise<HttpResult<IdentifyResponse>>;
  getEntitlement(installId?: string): Promise<HttpResult<Entitlement>['body']>;
  submitReceipt(body?: unknown, installId?: string): Promise<HttpResult<Entitlement>>;
};

/** Listens on a free loopback port until the current test ends. Both models call termite. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { verifiers = {}, ...limits } = options;
  const models = { modelA: new ControlledVisionModel('a'), modelB: new ControlledVisionModel('b') };
  const database = openDatabase(':memory:');
  let log = '';
  let nowMs = START_TIME_MS;
  const server = await buildServer({
    database,
    models,
    verifiers,
    limits: { ...DEFAULT_LIMITS, ...limits },
    logStream: { write: (line) => void (log += line) },
    now: () => new Date(nowMs),
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  addCleanup(() => {
    server.server.closeAllConnections();
    return server.close();
  });

  const installId = randomUUID();
  const image = await createImage().jpeg().toBuffer();
  return {
    server,
    database,
    url,
    installId,
    image,
    ...models,
    getLog: () => log,
    advanceClock: (durationMs) => void (nowMs += durationMs),
    scan: (fields, init) => postScan(url, { image, installId, ...fields }, init),
    getEntitlement: async (id = installId) =>
      (await fetchJson<Entitlement>(`${url}/entitlement/${id}`)).body,
    submitReceipt: (body = { store: 'app_store', receipt: 'receipt' }, id = installId) =>
      fetchJson(`${url}/entitlement/${id}/receipt`, buildJsonRequest('POST', body)),
  };
}
