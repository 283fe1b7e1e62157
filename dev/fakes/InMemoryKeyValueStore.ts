import type { KeyValueStore } from '../../src/types/services';

export class InMemoryKeyValueStore implements KeyValueStore {
  shouldFailReads = false;
  /** Applies to `setItem` and `removeMany`. */
  shouldFailWrites = false;
  readonly items: Map<string, string>;

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  async getAllKeys(): Promise<string[]> {
    this.assertReadable();
    return [...this.items.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.assertReadable();
    return Object.fromEntries(keys.map((key) => [key, this.items.get(key) ?? null]));
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable();
    this.items.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertWritable();
    keys.forEach((key) => this.items.delete(key));
  }

  private assertReadable(): void {
    if (this.shouldFailReads) throw new Error('InMemoryKeyValueStore.shouldFailReads is true');
  }

  private assertWritable(): void {
    if (this.shouldFailWrites) throw new Error('InMemoryKeyValueStore.shouldFailWrites is true');
  }
}
