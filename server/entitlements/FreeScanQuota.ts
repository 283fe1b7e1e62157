import type { Database, Statement } from 'better-sqlite3';
import { FREE_SCAN_LIMIT } from '../../src/types/entitlement';
import { ApiError } from '../http/ApiError';

/** The free scans of each install. Reservations live in memory, so a crash costs none. */
export class FreeScanQuota {
  private readonly reservedCounts = new Map<string, number>();
  private readonly selectFreeUsed: Statement<[string], { freeUsed: number }>;
  private readonly incrementFreeUsed: Statement<[string]>;

  constructor(database: Database) {
    this.selectFreeUsed = database.prepare(
      'SELECT free_used AS freeUsed FROM installs WHERE install_id = ?',
    );
    this.incrementFreeUsed = database.prepare(
      `INSERT INTO installs (install_id, free_used) VALUES (?, 1)
       ON CONFLICT DO UPDATE SET free_used = free_used + 1`,
    );
  }

  getFreeUsed(installId: string): number {
    return this.selectFreeUsed.get(installId)?.freeUsed ?? 0;
  }

  /** Reserves a free scan while `runScan` runs, and spends it only if `runScan` resolves. */
  async spendOnSuccess<Result>(installId: string, runScan: () => Promise<Result>): Promise<Result> {
    const reservedCount = this.reservedCounts.get(installId) ?? 0;
    if (this.getFreeUsed(installId) + reservedCount >= FREE_SCAN_LIMIT) {
      throw new ApiError(
        'quota_exhausted',
        `all ${FREE_SCAN_LIMIT} free scans are used or running`,
      );
    }
    this.changeReservedCount(installId, 1);
    try {
      const result = await runScan();
      this.incrementFreeUsed.run(installId);
      return result;
    } finally {
      this.changeReservedCount(installId, -1);
    }
  }

  private changeReservedCount(installId: string, delta: number): void {
    const reservedCount = (this.reservedCounts.get(installId) ?? 0) + delta;
    if (reservedCount === 0) this.reservedCounts.delete(installId);
    else this.reservedCounts.set(installId, reservedCount);
  }
}
