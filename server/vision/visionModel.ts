import type { Size } from '../../src/types/geometry';
import type { FeatureSet, ScanSetup } from '../../src/types/scan';

/** Thinking tokens count toward this limit; the observation itself needs under 1,000. */
export const MAX_OUTPUT_TOKENS = 4096;

/** A photo never follows a redirect. With both options, fetch also skips a copy of the body. */
export const PROVIDER_FETCH_OPTIONS = { redirect: 'error', window: null } as const;

/** An upright JPEG without metadata, as the ASCII bytes of its base64 text. */
export type VisionImage = Size & { jpegBase64: Buffer };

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
