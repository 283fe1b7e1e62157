import type { Api, ApiResult, IdentifyRequest } from '../../src/types/api';
import {
  DEFAULT_ENTITLEMENT,
  type Entitlement,
  type StoreReceipt,
} from '../../src/types/entitlement';
import type { IdentifyResponse } from '../../src/types/scan';
import type { ZoneResponse } from '../../src/types/zone';
import { FakeRoute } from './FakeRoute';

const CANCELLED_RESULT = { ok: false, failure: 'cancelled' } as const;

function rejectUnscriptedRequest(routeName: string): (request: unknown) => never {
  return (request) => {
    const message = `FakeApi.${routeName} has no response for ${JSON.stringify(request)}`;
    FakeApi.unscriptedRequests.push(message);
    throw new Error(message);
  };
}

/** Like the server, it carries a successful scan or receipt over into `entitlement`. */
export class FakeApi implements Api {
  /** Across all instances. The Jest setup fails a test that adds an entry. */
  static readonly unscriptedRequests: string[] = [];

  /** The response of `getEntitlement` when `entitlementRoute` has none scripted. */
  entitlement: Entitlement = DEFAULT_ENTITLEMENT;

  readonly identifyRoute = new FakeRoute<IdentifyRequest, IdentifyResponse>(
    rejectUnscriptedRequest('identifyRoute'),
  );
  readonly receiptRoute = new FakeRoute<StoreReceipt & { installId: string }, Entitlement>(
    rejectUnscriptedRequest('receiptRoute'),
  );
  readonly zoneRoute = new FakeRoute<string, ZoneResponse>(rejectUnscriptedRequest('zoneRoute'));
  readonly entitlementRoute = new FakeRoute<string, Entitlement>(() => ({
    ok: true,
    value: this.entitlement,
  }));
  /** The signal of each `identifyPhoto` call. */
  readonly identifySignals: AbortSignal[] = [];

  async identifyPhoto(
    request: IdentifyRequest,
    signal: AbortSignal,
  ): Promise<ApiResult<IdentifyResponse>> {
    this.identifySignals.push(signal);
    if (signal.aborted) return CANCELLED_RESULT;
    const cancellation = new Promise<typeof CANCELLED_RESULT>((resolve) => {
      signal.addEventListener('abort', () => resolve(CANCELLED_RESULT));
    });
    const result = await Promise.race([this.identifyRoute.handleRequest(request), cancellation]);
    if (result.ok) this.entitlement = { ...this.entitlement, freeUsed: result.value.freeUsed };
    return result;
  }

  getEntitlement(installId: string): Promise<ApiResult<Entitlement>> {
    return this.entitlementRoute.handleRequest(installId);
  }

  async submitReceipt(
    installId: string,
    { store, receipt }: StoreReceipt,
  ): Promise<ApiResult<Entitlement>> {
    const result = await this.receiptRoute.handleRequest({ installId, store, receipt });
    if (result.ok) this.entitlement = result.value;
    return result;
  }

  getZone(zip: string): Promise<ApiResult<ZoneResponse>> {
    return this.zoneRoute.handleRequest(zip);
  }
}
