import type { ApiFailure, ApiResult } from '../../types/api';
import { FREE_SCAN_LIMIT } from '../../types/entitlement';
import type { RouteParams } from '../../types/navigation';
import type { Scan } from '../../types/scan';
import type { AppServices } from '../../types/services';
import type { AppStores } from '../app/appStores';

export type ScanRequest = RouteParams['Analyzing'];

/** `offline` is found before the request, so nothing was sent. */
export type ScanFailure = ApiFailure | 'offline';

/** `internal_error` includes an unreadable response, which may have replaced a verdict. */
const FAILURES_WITH_UNKNOWN_COST: ScanFailure[] = [
  'cancelled',
  'timeout',
  'network_error',
  'internal_error',
];

/** Whether the server may have counted a verdict that never reached the app. */
export function hasUnknownCost(failure: ScanFailure): boolean {
  return FAILURES_WITH_UNKNOWN_COST.includes(failure);
}

/** Uploads the photo, and brings the cached entitlement in line with the outcome. */
export async function submitScan(
  { api, clock }: AppServices,
  { entitlement, installId }: AppStores,
  { setup, photo, requestId }: ScanRequest,
  signal: AbortSignal,
): Promise<ApiResult<Scan>> {
  const request = { ...setup, imageUri: photo.uri, installId, requestId };
  const result = await api.identifyPhoto(request, signal);
  if (!result.ok) {
    if (result.failure === 'quota_exhausted') {
      entitlement.update({ isPremium: false, freeUsed: FREE_SCAN_LIMIT });
    }
    if (hasUnknownCost(result.failure)) void entitlement.refresh();
    return result;
  }

  const { freeUsed, ...scanResult } = result.value;
  entitlement.update({ freeUsed });
  const scan = {
    id: requestId,
    createdAt: clock.now().toISOString(),
    ...setup,
    ...scanResult,
    imageWidth: photo.width,
    imageHeight: photo.height,
  };
  return { ok: true, value: scan };
}
