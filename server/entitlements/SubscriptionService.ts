import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import { setTimeout as sleep } from 'node:timers/promises';
import type { StoreName, StoreReceipt } from '../../src/types/entitlement';
import { ApiError } from '../http/ApiError';
import type { ActiveSubscription, ReceiptVerifiers } from './receiptVerifier';
import type { StoredSubscription, SubscriptionTable } from './SubscriptionTable';

const MAX_VERIFICATION_AGE_MS = 24 * 60 * 60_000;
const MIN_REFRESH_INTERVAL_MS = 60_000;
const MAX_TRACKED_REFRESH_COUNT = 10_000;

type SubscriptionServiceDependencies = {
  table: SubscriptionTable;
  verifiers: ReceiptVerifiers;
  /** How long a request waits for a refresh, which then continues in the background. */
  refreshTimeoutMs: number;
  now: () => Date;
  log: FastifyBaseLogger;
};

/** Grants Premium from verified receipts, and follows renewals and refunds. */
export class SubscriptionService {
  /** Shares one store query among concurrent requests, and spaces queries during an outage. */
  private readonly recentRefreshes: LRUCache<string, Promise<void>>;

  constructor(private readonly dependencies: SubscriptionServiceDependencies) {
    this.recentRefreshes = new LRUCache({
      max: MAX_TRACKED_REFRESH_COUNT,
      ttl: MIN_REFRESH_INTERVAL_MS,
      ttlResolution: 0,
      perf: { now: () => this.getNowMs() },
    });
  }

  async submitReceipt(installId: string, { store, receipt }: StoreReceipt): Promise<void> {
    const { table, verifiers } = this.dependencies;
    const verifier = verifiers[store];
    if (!verifier) throw new ApiError('store_unavailable', `store ${store} is not configured`);

    const result = await verifier.verifyReceipt(receipt);
    switch (result.status) {
      case 'active':
        return table.assignToInstall(installId, this.recordActive(store, result.subscription));
      case 'inactive':
        table.deleteForAllInstalls(store, result.storeReference);
        throw new ApiError('invalid_receipt', 'receipt is for a subscription that is not active');
      case 'invalid':
        throw new ApiError('invalid_receipt', 'receipt is not for a subscription of this app');
      case 'unavailable':
        this.logOutage(store, result.statusCode);
        throw new ApiError('store_unavailable', `store ${store} gave no answer`);
    }
  }

  /** The install's unexpired subscription, after any refresh that is due. */
  async getActiveSubscription(installId: string): Promise<StoredSubscription | null> {
    const refresh = this.startRefreshIfDue(installId);
    if (refresh) {
      await Promise.race([
        refresh,
        sleep(this.dependencies.refreshTimeoutMs, null, { ref: false }),
      ]);
    }
    return this.findUnexpired(installId);
  }

  /** Waits for the store only when the stored period is over, since it may have renewed. */
  async isPremium(installId: string): Promise<boolean> {
    if (!this.findUnexpired(installId))
      return (await this.getActiveSubscription(installId)) !== null;
    void this.startRefreshIfDue(installId);
    return true;
  }

  private findUnexpired(installId: string): StoredSubscription | null {
    const stored = this.dependencies.table.findByInstall(installId);
    return stored && stored.expiresAtMs > this.getNowMs() ? stored : null;
  }

  /** The returned promise never rejects. */
  private startRefreshIfDue(installId: string): Promise<void> | null {
    const { table, log } = this.dependencies;
    const stored = table.findByInstall(installId);
    if (!stored) return null;
    const dueAtMs = Math.min(stored.expiresAtMs, stored.verifiedAtMs + MAX_VERIFICATION_AGE_MS);
    if (this.getNowMs() < dueAtMs) return null;

    const key = [stored.store, stored.storeReference, dueAtMs].join(':');
    const recentRefresh = this.recentRefreshes.get(key);
    if (recentRefresh) return recentRefresh;
    const refresh = this.refreshSubscription(stored).catch((error: unknown) =>
      log.error({ err: error }, 'subscription refresh failed'),
    );
    this.recentRefreshes.set(key, refresh);
    return refresh;
  }

  /** An ended subscription is deleted, not polled: the app resubmits one that resumes. */
  private async refreshSubscription(stored: StoredSubscription): Promise<void> {
    const { table, verifiers } = this.dependencies;
    const { store, storeReference, environment } = stored;
    const result = await verifiers[store]?.refreshSubscription({ storeReference, environment });
    if (!result || result.status === 'unavailable')
      this.logOutage(store, result?.statusCode ?? null);
    else if (result.status === 'active') this.recordActive(store, result.subscription);
    else table.deleteForAllInstalls(store, storeReference);
  }

  private recordActive(store: StoreName, subscription: ActiveSubscription): StoredSubscription {
    const { table } = this.dependencies;
    const { storeReference, environment, plan, expiresAt, replacedStoreReference } = subscription;
    const times = { expiresAtMs: expiresAt.getTime(), verifiedAtMs: this.getNowMs() };
    const stored = { store, storeReference, environment, plan, ...times };
    if (replacedStoreReference) table.deleteForAllInstalls(store, replacedStoreReference);
    table.updateForAllInstalls(stored);
    return stored;
  }

  private logOutage(store: StoreName, statusCode: number | null): void {
    this.dependencies.log.warn({ store, statusCode }, 'store unavailable');
  }

  private getNowMs(): number {
    return this.dependencies.now().getTime();
  }
}
