import { z } from 'zod';
import type { Entitlement, StoreReceipt } from './entitlement';
import type { IdentifyResponse, ScanSetup } from './scan';
import type { ZoneResponse } from './zone';

const apiErrorCodeSchema = z.enum([
  'invalid_request',
  'quota_exhausted',
  'not_found',
  'zip_not_found',
  'request_timeout',
  'payload_too_large',
  'unsupported_image_format',
  'invalid_image',
  'invalid_receipt',
  'rate_limited',
  'internal_error',
  'models_unavailable',
  'capacity_exceeded',
  'daily_limit_exceeded',
  'store_unavailable',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

export const apiErrorResponseSchema = z.object({
  error: z.object({ code: apiErrorCodeSchema, message: z.string() }),
});

/** An error code from the server, or a request that ended without a response. */
export type ApiFailure = ApiErrorCode | 'network_error' | 'timeout' | 'cancelled';

export type ApiResult<Value> = { ok: true; value: Value } | { ok: false; failure: ApiFailure };

export type IdentifyRequest = ScanSetup & {
  imageUri: string;
  installId: string;
  requestId: string;
};

/** The server's routes. No method rejects: expected failures are values. */
export interface Api {
  identifyPhoto(
    request: IdentifyRequest,
    signal: AbortSignal,
  ): Promise<ApiResult<IdentifyResponse>>;
  getEntitlement(installId: string): Promise<ApiResult<Entitlement>>;
  submitReceipt(installId: string, receipt: StoreReceipt): Promise<ApiResult<Entitlement>>;
  getZone(zip: string): Promise<ApiResult<ZoneResponse>>;
}
