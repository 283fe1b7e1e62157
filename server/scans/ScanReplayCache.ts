import { LRUCache } from 'lru-cache';
import { createHash } from 'node:crypto';
import { FREE_RETRY_MINUTES, type ScanResult } from '../../src/types/scan';
import type { ScanUpload } from './readScanUpload';

export const REPLAY_TTL_MS = FREE_RETRY_MINUTES * 60_000;
const MAX_REPLAY_COUNT = 10_000;

/** `isPaid` is true when an earlier attempt of the same request returned a verdict. */
type ScanAttempt = (isPaid: boolean) => Promise<ScanResult>;

function computeReplayKey({ image, ...fields }: ScanUpload): string {
  return createHash('sha256').update(JSON.stringify(fields)).update(image).digest('base64');
}

/** Remembers results, never images, so that a repeated `requestId` is charged at most once. */
export class ScanReplayCache {
  /** Each promise resolves to the request's latest result, or null while it has none. */
  private readonly results: LRUCache<string, Promise<ScanResult | null>>;

  constructor(now: () => Date) {
    this.results = new LRUCache({
      max: MAX_REPLAY_COUNT,
      ttl: REPLAY_TTL_MS,
      ttlResolution: 0,
      perf: { now: () => now().getTime() },
    });
  }

  /**
   * Attempts of one request run in sequence. A repeat therefore takes over the result of an
   * attempt in flight, and starts only after an aborted attempt has released its free scan.
   */
  runOrReplay(upload: ScanUpload, runAttempt: ScanAttempt): Promise<ScanResult> {
    if (upload.requestId === null) return runAttempt(false);

    const key = computeReplayKey(upload);
    const previousResult = this.results.get(key) ?? Promise.resolve(null);
    const attempt = previousResult.then((result) =>
      result && !result.reasonCodes.includes('model_failed') ? result : runAttempt(result !== null),
    );
    this.results.set(
      key,
      attempt.catch(() => previousResult),
    );
    return attempt;
  }
}
