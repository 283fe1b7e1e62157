/**
 * `PRAGMA user_version` is the number of migrations applied. Append new ones; never edit one that
 * has been released. Times are milliseconds since the Unix epoch.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE installs (
    install_id TEXT PRIMARY KEY,
    free_used INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE subscriptions (
    install_id TEXT PRIMARY KEY,
    store TEXT NOT NULL,
    environment TEXT NOT NULL,
    store_reference TEXT NOT NULL,
    plan TEXT NOT NULL,
    expires_at INTEGER NOT NULL,
    verified_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX subscriptions_by_reference ON subscriptions (store, store_reference);

  CREATE TABLE daily_free_scans (
    utc_date TEXT PRIMARY KEY,
    scan_count INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;
  `,
];
