import type { z } from 'zod';
import { apiErrorResponseSchema, type Api, type ApiResult } from '../../types/api';
import { entitlementSchema } from '../../types/entitlement';
import { identifyResponseSchema } from '../../types/scan';
import { zoneResponseSchema } from '../../types/zone';

export const IDENTIFY_TIMEOUT_MS = 30_000;
const DEFAULT_TIMEOUT_MS = 15_000;

type ApiOptions = {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Adds the JPEG at `uri` to `form` in the way that the platform's FormData requires. */
  appendJpeg: (form: FormData, fieldName: string, uri: string) => void | Promise<void>;
};

type RequestOptions<Value> = {
  schema: z.ZodType<Value>;
  init?: RequestInit;
  timeoutMs?: number;
  cancelSignal?: AbortSignal;
};

/** A body that does not match the contract, such as a proxy's error page, is an internal_error. */
function parseResponse<Value>(body: string, schema: z.ZodType<Value>): ApiResult<Value> {
  try {
    const json: unknown = JSON.parse(body);
    const errorResponse = apiErrorResponseSchema.safeParse(json);
    return errorResponse.success
      ? { ok: false, failure: errorResponse.data.error.code }
      : { ok: true, value: schema.parse(json) };
  } catch {
    return { ok: false, failure: 'internal_error' };
  }
}

export function createApi({ serverUrl, fetch, appendJpeg }: ApiOptions): Api {
  async function sendRequest<Value>(
    path: string,
    { schema, init, timeoutMs = DEFAULT_TIMEOUT_MS, cancelSignal }: RequestOptions<Value>,
  ): Promise<ApiResult<Value>> {
    if (cancelSignal?.aborted) return { ok: false, failure: 'cancelled' };

    // React Native has neither AbortSignal.timeout nor AbortSignal.any.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    cancelSignal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(`${serverUrl}${path}`, { ...init, signal: controller.signal });
      return parseResponse(await response.text(), schema);
    } catch {
      if (cancelSignal?.aborted) return { ok: false, failure: 'cancelled' };
      return { ok: false, failure: controller.signal.aborted ? 'timeout' : 'network_error' };
    } finally {
      clearTimeout(timer);
      cancelSignal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async identifyPhoto({ imageUri, mode, scaleRef, coinType, installId, requestId }, signal) {
      const form = new FormData();
      form.append('mode', mode);
      form.append('scaleRef', scaleRef);
      if (coinType) form.append('coinType', coinType);
      form.append('installId', installId);
      form.append('requestId', requestId);
      await appendJpeg(form, 'image', imageUri);
      return sendRequest('/identify', {
        schema: identifyResponseSchema,
        init: { method: 'POST', body: form },
        timeoutMs: IDENTIFY_TIMEOUT_MS,
        cancelSignal: signal,
      });
    },

    getEntitlement(installId) {
      return sendRequest(`/entitlement/${installId}`, { schema: entitlementSchema });
    },

    submitReceipt(installId, { store, receipt }) {
      return sendRequest(`/entitlement/${installId}/receipt`, {
        schema: entitlementSchema,
        init: {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ store, receipt }),
        },
      });
    },

    getZone(zip) {
      return sendRequest(`/zone/${encodeURIComponent(zip)}`, { schema: zoneResponseSchema });
    },
  };
}
