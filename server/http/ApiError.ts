import type { ApiErrorCode } from '../../src/types/api';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  quota_exhausted: 402,
  not_found: 404,
  zip_not_found: 404,
  request_timeout: 408,
  payload_too_large: 413,
  unsupported_image_format: 415,
  invalid_image: 422,
  invalid_receipt: 422,
  rate_limited: 429,
  internal_error: 500,
  models_unavailable: 502,
  capacity_exceeded: 503,
  daily_limit_exceeded: 503,
  store_unavailable: 503,
};

/** An expected failure. The error handler sends `code` and `message` to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly statusCode: number;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_CODES[code];
  }
}
