import type { z } from 'zod';
import type { KeyValueStore } from '../../types/services';
import { decodeRecord, encodeRecord } from './recordCodec';

export type StoredValue<Data> = {
  /** Resolves to null when the value is absent or unreadable. */
  read(): Promise<Data | null>;
  write(data: Data): Promise<void>;
  remove(): Promise<void>;
};

/** One record under a fixed key. */
export function createStoredValue<Data>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<Data>,
): StoredValue<Data> {
  const unreadableKey = `unreadable:${key}`;
  return {
    async read() {
      const text = (await storage.getMany([key]))[key];
      if (!text) return null;
      const data = decodeRecord(text, schema);
      // The next write replaces `key`, so an unreadable value is kept under its own key.
      if (data === null) await storage.setItem(unreadableKey, text);
      return data;
    },
    write: (data) => storage.setItem(key, encodeRecord(data)),
    remove: () => storage.removeMany([key, unreadableKey]),
  };
}
