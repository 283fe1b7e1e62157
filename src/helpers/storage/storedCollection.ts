import type { z } from 'zod';
import type { KeyValueStore } from '../../types/services';
import { decodeRecord, encodeRecord } from './recordCodec';

export type StoredCollection<Data> = {
  /** An unreadable record is counted and left in storage. */
  readAll(): Promise<{ records: Data[]; unreadableCount: number }>;
  write(record: Data): Promise<void>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
};

/** One key per record, `<name>:<id>`, so that a corrupt record cannot hide the others. */
export function createStoredCollection<Data extends { id: string }>(
  storage: KeyValueStore,
  name: string,
  schema: z.ZodType<Data>,
): StoredCollection<Data> {
  const keyPrefix = `${name}:`;

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  return {
    async readAll() {
      const texts = Object.values(await storage.getMany(await listKeys()));
      const records = texts
        .map((text) => decodeRecord(text ?? '', schema))
        .filter((record) => record !== null);
      return { records, unreadableCount: texts.length - records.length };
    },
    write: (record) => storage.setItem(keyPrefix + record.id, encodeRecord(record)),
    remove: (id) => storage.removeMany([keyPrefix + id]),
    removeAll: async () => storage.removeMany(await listKeys()),
  };
}
