import type { FastifyBaseLogger } from 'fastify';
import type { IdentifyResponse, ScanResult } from '../../src/types/scan';
import type { DailyScanLimit } from '../entitlements/DailyScanLimit';
import type { FreeScanQuota } from '../entitlements/FreeScanQuota';
import type { SubscriptionService } from '../entitlements/SubscriptionService';
import { ApiError } from '../http/ApiError';
import { computeVerdict } from '../verdict/computeVerdict';
import { queryModel } from '../vision/queryModel';
import type { VisionModelPair } from '../vision/visionModel';
import { normalizeImage } from './normalizeImage';
import type { ScanUpload } from './readScanUpload';
import type { ScanReplayCache } from './ScanReplayCache';

export type ScanContext = {
  /** Aborts at the deadline, and when the client closes the connection. */
  signal: AbortSignal;
  isCancelled: () => boolean;
  log: FastifyBaseLogger;
};

type ScanServiceDependencies = {
  models: VisionModelPair;
  subscriptions: SubscriptionService;
  quota: FreeScanQuota;
  dailyLimit: DailyScanLimit;
  replayCache: ScanReplayCache;
};

/** Turns an upload into a verdict, and decides what it costs. */
export class ScanService {
  constructor(private readonly dependencies: ScanServiceDependencies) {}

  async identifyPhoto(upload: ScanUpload, context: ScanContext): Promise<IdentifyResponse> {
    const { subscriptions, quota, replayCache } = this.dependencies;
    const result = await replayCache.runOrReplay(upload, async (isPaid) => {
      const isPremium = await subscriptions.isPremium(upload.installId);
      const runScan = (): Promise<ScanResult> => this.runScan(upload, isPremium, context);
      return isPremium || isPaid ? runScan() : quota.spendOnSuccess(upload.installId, runScan);
    });
    return { ...result, freeUsed: quota.getFreeUsed(upload.installId) };
  }

  private async runScan(
    { image, setup }: ScanUpload,
    isPremium: boolean,
    { signal, isCancelled, log }: ScanContext,
  ): Promise<ScanResult> {
    const { models, dailyLimit } = this.dependencies;
    const request = { image: await normalizeImage(image), setup };
    if (signal.aborted) throw new ApiError('request_timeout', 'request ended before the scan');
    if (!isPremium) dailyLimit.countScan();

    const [featuresA, featuresB] = await Promise.all([
      queryModel(models.modelA, request, signal, log),
      queryModel(models.modelB, request, signal, log),
    ]);
    // One model may have answered already, but nobody is left to receive a verdict.
    if (isCancelled()) throw new ApiError('request_timeout', 'client closed the connection');
    if (!featuresA && !featuresB) throw new ApiError('models_unavailable', 'both models failed');
    return computeVerdict(setup.mode, featuresA, featuresB);
  }
}
