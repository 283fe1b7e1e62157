import * as idb from 'idb-keyval';
import type { KeyValueStore } from '../../../src/types/services';

export class IndexedDbKeyValueStore implements KeyValueStore {
  /** Applies to `setItem`. */
  shouldFailWrites = false;
  private readonly store: idb.UseStore;

  constructor(databaseName: string) {
    this.store = idb.createStore(databaseName, 'items');
  }

  getAllKeys(): Promise<string[]> {
    return idb.keys<string>(this.store);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const values = await idb.getMany<string | undefined>(keys, this.store);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.shouldFailWrites) throw new Error('IndexedDbKeyValueStore.shouldFailWrites is true');
    await idb.set(key, value, this.store);
  }

  removeMany(keys: string[]): Promise<void> {
    return idb.delMany(keys, this.store);
  }

  async getAllItems(): Promise<Record<string, string>> {
    return Object.fromEntries(await idb.entries<string, string>(this.store));
  }

  setItems(items: Record<string, string>): Promise<void> {
    return idb.setMany(Object.entries(items), this.store);
  }

  clearItems(): Promise<void> {
    return idb.clear(this.store);
  }
}
