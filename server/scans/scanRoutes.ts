import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { IdentifyResponse } from '../../src/types/scan';
import type { ServerLimits } from '../config/serverConfig';
import { ApiError } from '../http/ApiError';
import { readScanUpload } from './readScanUpload';
import type { ScanContext, ScanService } from './ScanService';

type ScanRouteOptions = { scans: ScanService; limits: ServerLimits };

/** The abort reasons appear in the log of a failed model. */
function createScanContext(reply: FastifyReply, deadlineMs: number): ScanContext {
  const controller = new AbortController();
  const deadlineTimer = setTimeout(() => controller.abort('deadline_exceeded'), deadlineMs);
  let isConnectionClosed = false;
  // The request's own close event fires once its body is read, so it cannot signal a cancel.
  reply.raw.once('close', () => {
    isConnectionClosed = true;
    clearTimeout(deadlineTimer);
    controller.abort('cancelled');
  });
  return { signal: controller.signal, isCancelled: () => isConnectionClosed, log: reply.log };
}

export async function scanRoutes(
  server: FastifyInstance,
  { scans, limits }: ScanRouteOptions,
): Promise<void> {
  await server.register(multipart);
  let activeScanCount = 0;

  server.post(
    '/identify',
    { config: { rateLimit: {} } },
    async (request, reply): Promise<IdentifyResponse> => {
      // Checked before the body is read, so that this limit also bounds the buffered uploads.
      if (activeScanCount >= limits.maxConcurrentScans) {
        throw new ApiError('capacity_exceeded', `${activeScanCount} scans are already in flight`);
      }
      activeScanCount += 1;
      try {
        const startTime = performance.now();
        const context = createScanContext(reply, limits.scanDeadlineMs);
        const upload = await readScanUpload(request);
        const response = await scans.identifyPhoto(upload, context);
        const { verdict, reasonCodes, featuresA, featuresB } = response;
        const durationMs = Math.round(performance.now() - startTime);
        request.log.info(
          { mode: upload.setup.mode, verdict, reasonCodes, featuresA, featuresB, durationMs },
          'scan completed',
        );
        return response;
      } finally {
        activeScanCount -= 1;
      }
    },
  );
}
