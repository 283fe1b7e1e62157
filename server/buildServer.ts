import rateLimit from '@fastify/rate-limit';
import type { Database } from 'better-sqlite3';
import type { FastifyInstance } from 'fastify';
import type { ServerLimits } from './config/serverConfig';
import { DailyScanLimit } from './entitlements/DailyScanLimit';
import { entitlementRoutes } from './entitlements/entitlementRoutes';
import { FreeScanQuota } from './entitlements/FreeScanQuota';
import type { ReceiptVerifiers } from './entitlements/receiptVerifier';
import { SubscriptionService } from './entitlements/SubscriptionService';
import { SubscriptionTable } from './entitlements/SubscriptionTable';
import { ApiError } from './http/ApiError';
import { createHttpServer, type LogStream } from './http/createHttpServer';
import { ScanReplayCache } from './scans/ScanReplayCache';
import { scanRoutes } from './scans/scanRoutes';
import { ScanService } from './scans/ScanService';
import type { VisionModelPair } from './vision/visionModel';
import { zoneRoutes } from './zones/zoneRoutes';

export type ServerDependencies = {
  /** Closed with the server. */
  database: Database;
  models: VisionModelPair;
  verifiers: ReceiptVerifiers;
  limits: ServerLimits;
  /** Receives JSON lines. Null disables logging. */
  logStream: LogStream | null;
  now: () => Date;
};

/** Assembles the routes. The caller may add more before it calls `listen`. */
export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { database, models, verifiers, limits, logStream, now } = dependencies;
  const server = createHttpServer(limits, logStream);
  server.addHook('onClose', async () => void database.close());

  const quota = new FreeScanQuota(database);
  const subscriptions = new SubscriptionService({
    table: new SubscriptionTable(database),
    verifiers,
    refreshTimeoutMs: limits.refreshTimeoutMs,
    now,
    log: server.log,
  });
  const scans = new ScanService({
    models,
    subscriptions,
    quota,
    dailyLimit: new DailyScanLimit(database, limits.dailyFreeScanLimit, now),
    replayCache: new ScanReplayCache(now),
  });

  await server.register(rateLimit, {
    global: false,
    max: limits.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `more than ${max} requests a minute from this address`),
  });
  await server.register(scanRoutes, { scans, limits });
  await server.register(entitlementRoutes, { subscriptions, quota });
  await server.register(zoneRoutes);
  server.get('/health', async () => {
    database.prepare('SELECT 1 FROM installs LIMIT 1').get();
    return { status: 'ok' };
  });
  return server;
}
