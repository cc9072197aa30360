/** Every key starts with the format version. A change of any stored shape needs a migration. */
const KEY_PREFIX = "roundbook:v1";

/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

/** Undefined when `json` is malformed. */
export function parseJson<Value>(json: string): Value | undefined {
  try {
    return (JSON.parse(json) as Value | null) ?? undefined;
  } catch {
    return undefined;
  }
}

/** JSON values under one key prefix. One entry per value, so tabs never overwrite each other's. */
export class JsonStorage<Value> {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    namespace: string,
    private readonly parseValue: (json: string, key: string) => Value | undefined = parseJson,
  ) {
    this.prefix = `${KEY_PREFIX}:${namespace}:`;
  }

  readValue(key: string): Promise<Value | undefined> {
    return this.readEntry(this.prefix + key);
  }

  /** Skips the entries that cannot be read. */
  async readAllValues(): Promise<Value[]> {
    const storageKeys = await this.listStorageKeys();
    // One unreadable entry, such as one past Android's size limit, fails every concurrent multiGet.
    return this.readEntries(storageKeys).catch(async () => {
      const reads = storageKeys.map((key) => this.readEntry(key).catch(() => undefined));
      return (await Promise.all(reads)).filter((value) => value !== undefined);
    });
  }

  /** The key within this namespace, or undefined when `storageKey` belongs to another. */
  parseStorageKey(storageKey: string): string | undefined {
    return storageKey.startsWith(this.prefix) ? storageKey.slice(this.prefix.length) : undefined;
  }

  saveValue(key: string, value: Value): Promise<void> {
    return this.storage.setItem(this.prefix + key, JSON.stringify(value));
  }

  removeValues(keys: readonly string[]): Promise<void> {
    return this.removeEntries(keys.map((key) => this.prefix + key));
  }

  async removeAllValues(): Promise<void> {
    await this.removeEntries(await this.listStorageKeys());
  }

  private async listStorageKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }

  private async readEntry(storageKey: string): Promise<Value | undefined> {
    return this.parseEntry(storageKey, await this.storage.getItem(storageKey));
  }

  private async readEntries(storageKeys: string[]): Promise<Value[]> {
    const entries = await this.storage.multiGet(storageKeys);
    return entries
      .map(([storageKey, json]) => this.parseEntry(storageKey, json))
      .filter((value) => value !== undefined);
  }

  private parseEntry(storageKey: string, json: string | null): Value | undefined {
    return json === null ? undefined : this.parseValue(json, storageKey.slice(this.prefix.length));
  }

  private async removeEntries(storageKeys: string[]): Promise<void> {
    // AsyncStorage on Android rejects an empty key list.
    if (storageKeys.length > 0) await this.storage.multiRemove(storageKeys);
  }
}
