import type { VerificationResult } from '../entitlements/receiptVerifier';

export type StoreRequestOptions = {
  fetch: typeof fetch;
  /** The limit for a whole verification, which can take several requests. */
  timeoutMs: number;
};

/** Resolves to `unavailable` when `verification` rejects or exceeds `timeoutMs`. */
export async function settleVerification(
  verification: Promise<VerificationResult>,
  timeoutMs: number,
  getStatusCode: (error: unknown) => number | null,
): Promise<VerificationResult> {
  // Neither library accepts an abort signal for all of its requests.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<VerificationResult>((resolve) => {
    timer = setTimeout(() => resolve({ status: 'unavailable', statusCode: null }), timeoutMs);
  });
  try {
    return await Promise.race([verification, timeout]);
  } catch (error) {
    return { status: 'unavailable', statusCode: getStatusCode(error) };
  } finally {
    clearTimeout(timer);
  }
}
