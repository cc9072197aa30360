import { Store } from "../store";
import type { JsonStorage } from "./json-storage";

/** A sorted, observable copy of the entries in one storage namespace. */
export class StoredList<Entry extends { id: string }> extends Store<readonly Entry[]> {
  constructor(
    private readonly storage: JsonStorage<Entry>,
    private readonly compareEntries: (a: Entry, b: Entry) => number,
    /** Runs when `entry` does not fit, before the second and last attempt to store it. */
    private readonly freeStorage: (entry: Entry) => Promise<unknown>,
  ) {
    super([]);
  }

  async loadEntries(): Promise<void> {
    this.setValue((await this.storage.readAllValues()).sort(this.compareEntries));
  }

  findEntry(id: string): Entry | undefined {
    return this.getValue().find((entry) => entry.id === id);
  }

  async reloadEntry(id: string): Promise<Entry | undefined> {
    const entry = await this.storage.readValue(id);
    if (entry) this.setEntryInMemory(entry);
    else this.removeEntriesFromMemory([id]);
    return entry;
  }

  /** Call when another browser tab has changed `storageKey`. */
  async handleStorageChange(storageKey: string): Promise<Entry | undefined> {
    const id = this.storage.parseStorageKey(storageKey);
    return id ? this.reloadEntry(id) : undefined;
  }

  async saveEntry(entry: Entry): Promise<void> {
    await this.storage.saveValue(entry.id, entry).catch(async () => {
      await this.freeStorage(entry);
      await this.storage.saveValue(entry.id, entry);
    });
    this.setEntryInMemory(entry);
  }

  setEntryInMemory(entry: Entry): void {
    const otherEntries = this.getValue().filter(({ id }) => id !== entry.id);
    this.setValue([...otherEntries, entry].sort(this.compareEntries));
  }

  async removeEntries(ids: readonly string[]): Promise<void> {
    await this.storage.removeValues(ids);
    this.removeEntriesFromMemory(ids);
  }

  private removeEntriesFromMemory(ids: readonly string[]): void {
    const removedIds = new Set(ids);
    const keptEntries = this.getValue().filter(({ id }) => !removedIds.has(id));
    if (keptEntries.length < this.getValue().length) this.setValue(keptEntries);
  }
}
