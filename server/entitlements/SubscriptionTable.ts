import type { Database, Statement } from 'better-sqlite3';
import type { PlanId, StoreName } from '../../src/types/entitlement';
import type { SubscriptionLocator } from './receiptVerifier';

export type StoredSubscription = SubscriptionLocator & {
  store: StoreName;
  plan: PlanId;
  expiresAtMs: number;
  verifiedAtMs: number;
};

/** One row per install. Installs that restored the same purchase share a `storeReference`. */
export class SubscriptionTable {
  private readonly selectByInstall: Statement<[string], StoredSubscription>;
  private readonly replaceByInstall: Statement<[string, StoredSubscription]>;
  private readonly updateByReference: Statement<[StoredSubscription]>;
  private readonly deleteByReference: Statement<[StoreName, string]>;

  constructor(database: Database) {
    this.selectByInstall = database.prepare(
      `SELECT store, environment, store_reference AS storeReference, plan,
              expires_at AS expiresAtMs, verified_at AS verifiedAtMs
       FROM subscriptions WHERE install_id = ?`,
    );
    this.replaceByInstall = database.prepare(
      `REPLACE INTO subscriptions
         (install_id, store, environment, store_reference, plan, expires_at, verified_at)
       VALUES (?, @store, @environment, @storeReference, @plan, @expiresAtMs, @verifiedAtMs)`,
    );
    this.updateByReference = database.prepare(
      `UPDATE subscriptions SET plan = @plan, expires_at = @expiresAtMs, verified_at = @verifiedAtMs
       WHERE store = @store AND store_reference = @storeReference`,
    );
    this.deleteByReference = database.prepare(
      'DELETE FROM subscriptions WHERE store = ? AND store_reference = ?',
    );
  }

  findByInstall(installId: string): StoredSubscription | null {
    return this.selectByInstall.get(installId) ?? null;
  }

  assignToInstall(installId: string, subscription: StoredSubscription): void {
    this.replaceByInstall.run(installId, subscription);
  }

  updateForAllInstalls(subscription: StoredSubscription): void {
    this.updateByReference.run(subscription);
  }

  deleteForAllInstalls(store: StoreName, storeReference: string): void {
    this.deleteByReference.run(store, storeReference);
  }
}
