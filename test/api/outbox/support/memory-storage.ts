import type { KeyValueStorage } from "../../../../apps/mobile/src/lib/offline/json-storage.ts";

/** AsyncStorage in memory, with its two faults: no space, and an entry that cannot be read. */
export class MemoryStorage implements KeyValueStorage {
  readonly valuesByKey = new Map<string, string>();
  readonly unreadableKeys = new Set<string>();
  isFull = false;

  getAllKeys = async () => [...this.valuesByKey.keys()];

  getItem = async (key: string) => {
    if (this.unreadableKeys.has(key)) throw new Error(`Row too big: ${key}`);
    return this.valuesByKey.get(key) ?? null;
  };

  multiGet = (keys: readonly string[]) =>
    Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));

  setItem = async (key: string, value: string) => {
    if (this.isFull) throw new Error("Database or disk is full");
    this.valuesByKey.set(key, value);
  };

  multiRemove = async (keys: readonly string[]) => {
    for (const key of keys) this.valuesByKey.delete(key);
  };
}
