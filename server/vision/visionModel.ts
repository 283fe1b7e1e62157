import type { Size } from '../../src/types/geometry';
import type { FeatureSet, ScanSetup } from '../../src/types/scan';

/** Thinking tokens count toward this limit; the observation itself needs under 1,000. */
export const MAX_OUTPUT_TOKENS = 4096;

/** An upright JPEG without metadata. */
export type VisionImage = Size & { jpegBase64: string };

export type VisionRequest = { image: VisionImage; setup: ScanSetup };

export type ProviderConfig = { apiKey: string; baseUrl: string; model: string };

export interface VisionModel {
  readonly name: string;
  /** Makes one attempt. Rejects when it gives no valid observation, or when `signal` aborts. */
  extractFeatures(request: VisionRequest, signal: AbortSignal): Promise<FeatureSet>;
}

export type VisionModelPair = { modelA: VisionModel; modelB: VisionModel };

/** An HTTP 200 reply without a usable observation. `reason` holds no model output. */
export class ModelReplyError extends Error {
  override readonly name = 'ModelReplyError';
  readonly reason: string;

  constructor(reason: string) {
    super(`model reply has no observation: ${reason}`);
    this.reason = reason;
  }
}
