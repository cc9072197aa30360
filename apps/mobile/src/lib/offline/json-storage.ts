/** Every key starts with the format version. A change of any stored shape needs a migration. */
const KEY_PREFIX = "roundbook:v1";

/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

/** JSON values under one key prefix. One entry per value, so tabs never overwrite each other's. */
export class JsonStorage<Value> {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    namespace: string,
  ) {
    this.prefix = `${KEY_PREFIX}:${namespace}:`;
  }

  async readValue(key: string): Promise<Value | undefined> {
    const [value] = await this.readEntries([this.prefix + key]);
    return value;
  }

  async readAllValues(): Promise<Value[]> {
    return this.readEntries(await this.listStorageKeys());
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

  private async readEntries(storageKeys: string[]): Promise<Value[]> {
    const entries = await this.storage.multiGet(storageKeys);
    return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
  }

  private async removeEntries(storageKeys: string[]): Promise<void> {
    // AsyncStorage on Android rejects an empty key list.
    if (storageKeys.length > 0) await this.storage.multiRemove(storageKeys);
  }
}
