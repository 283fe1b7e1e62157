import type { Database, Statement } from 'better-sqlite3';
import { ApiError } from '../http/ApiError';

/** Bounds the provider bill per UTC day, because anyone can generate an install ID. */
export class DailyScanLimit {
  private readonly selectScanCount: Statement<[string], { scanCount: number }>;
  private readonly incrementScanCount: Statement<[string]>;

  constructor(
    database: Database,
    private readonly limit: number,
    private readonly now: () => Date,
  ) {
    this.selectScanCount = database.prepare(
      'SELECT scan_count AS scanCount FROM daily_free_scans WHERE utc_date = ?',
    );
    this.incrementScanCount = database.prepare(
      `INSERT INTO daily_free_scans (utc_date, scan_count) VALUES (?, 1)
       ON CONFLICT DO UPDATE SET scan_count = scan_count + 1`,
    );
  }

  /** Counts one free scan that is about to call the models, or throws at the limit. */
  countScan(): void {
    const utcDate = this.now().toISOString().slice(0, 'YYYY-MM-DD'.length);
    if ((this.selectScanCount.get(utcDate)?.scanCount ?? 0) >= this.limit) {
      throw new ApiError('daily_limit_exceeded', 'the free scan limit of this UTC day is reached');
    }
    this.incrementScanCount.run(utcDate);
  }
}
