import Sqlite, { type Database } from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { MIGRATIONS } from './migrations';

/** Applies all pending migrations in one transaction, so a failure leaves the file unchanged. */
export function migrateDatabase(database: Database, migrations: string[]): void {
  const applyPendingMigrations = database.transaction(() => {
    const version = database.pragma('user_version', { simple: true }) as number;
    if (version > migrations.length) {
      throw new Error(
        `database schema version ${version} is newer than the supported version ${migrations.length}`,
      );
    }
    for (const migration of migrations.slice(version)) database.exec(migration);
    database.pragma(`user_version = ${migrations.length}`);
  });
  applyPendingMigrations.immediate();
}

/** `path` may be `:memory:`. Creates the file and its directory when they do not exist. */
export function openDatabase(path: string): Database {
  try {
    mkdirSync(dirname(path), { recursive: true });
    const database = new Sqlite(path);
    // A commit survives a process kill without an fsync on the request path.
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = NORMAL');
    migrateDatabase(database, MIGRATIONS);
    return database;
  } catch (error) {
    throw new Error(`cannot open the database at ${path}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}
