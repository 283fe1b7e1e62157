import Sqlite from 'better-sqlite3';
import { join } from 'node:path';
import { createTestDirectory } from '../../dev/server/testing/testResources';
import { MIGRATIONS } from './migrations';
import { migrateDatabase, openDatabase } from './openDatabase';

const CREATE_TABLE = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept')";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1';

function createVersionOneDatabase() {
  const database = new Sqlite(':memory:');
  migrateDatabase(database, [CREATE_TABLE]);
  return database;
}

describe('openDatabase', () => {
  it('creates the directory and migrates a new file to the latest version', () => {
    const database = openDatabase(join(createTestDirectory(), 'data/swarmlens.sqlite'));

    const version = database.pragma('user_version', { simple: true });
    database.close();

    expect(version).toBe(MIGRATIONS.length);
  });

  it('names the path when it cannot be opened', () => {
    const directory = createTestDirectory();

    expect(() => openDatabase(directory)).toThrow(directory);
  });
});

describe('migrateDatabase', () => {
  it('applies only the pending migrations and keeps the rows', () => {
    const database = createVersionOneDatabase();

    migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

    expect(database.prepare('SELECT * FROM notes').all()).toEqual([{ body: 'kept', rank: 1 }]);
  });

  it('changes nothing when a migration fails', () => {
    const database = createVersionOneDatabase();

    expect(() => migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN, 'NOT SQL'])).toThrow();
    expect(database.prepare('SELECT * FROM notes').all()).toEqual([{ body: 'kept' }]);
  });

  it('refuses a database from a newer release', () => {
    expect(() => migrateDatabase(createVersionOneDatabase(), [])).toThrow('version 1 is newer');
  });
});
