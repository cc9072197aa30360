import { JsonStorage, type KeyValueStorage } from "../json-storage";
import { Book, type BookCoverage } from "./book";
import { Bucket, type StoredBucket } from "./bucket";
import type { OpenTimes } from "./evict-customers";
import { TaskQueue } from "./scheduling";

const SINGLE_ENTRY_KEY = "current";

export type BookSnapshot = {
  book: Book;
  /** The device's time when the sync started. The book has every write committed before it. */
  syncedAt: number;
  /** The cached query results were checked against this version. */
  accessVersion: string;
};

type StoredState = Omit<BookSnapshot, "book"> & { coverage: BookCoverage; bucketIndexes: number[] };

/**
 * One entry for each bucket, and one for the state, which is written last and removed first. A
 * bucket carries its own digest, so any mix left by a killed app or by two tabs is a valid book.
 */
export class BookStorage {
  private readonly buckets: JsonStorage<StoredBucket>;
  private readonly state: JsonStorage<StoredState>;
  private readonly openTimes: JsonStorage<[string, number][]>;
  private readonly writes = new TaskQueue();

  constructor(storage: KeyValueStorage, scope: string) {
    this.buckets = new JsonStorage(storage, `${scope}:book`);
    this.state = new JsonStorage(storage, `${scope}:book-state`);
    this.openTimes = new JsonStorage(storage, `${scope}:book-opened`);
  }

  async readSnapshot(): Promise<BookSnapshot | undefined> {
    const state = await this.state.readValue(SINGLE_ENTRY_KEY);
    if (!state) return undefined;
    const { coverage, bucketIndexes, ...versions } = state;
    const buckets = (await this.buckets.readAllValues())
      .filter(({ index }) => bucketIndexes.includes(index))
      .map((stored) => new Bucket(stored));
    // A missing bucket would read as an empty one.
    if (buckets.length < bucketIndexes.length) return undefined;
    return { ...versions, book: new Book(buckets, coverage) };
  }

  /** Compares with the stored entries, not with the last save: another tab may have written since. */
  saveSnapshot({ book, ...versions }: BookSnapshot): Promise<void> {
    return this.writes.runTask(async () => {
      const previousBuckets = await this.buckets.readAllValues();
      for (const { stored } of book.buckets) {
        const previous = previousBuckets.find(({ index }) => index === stored.index);
        if (previous?.digest === stored.digest && previous.customers === stored.customers) continue;
        await this.buckets.saveValue(String(stored.index), stored);
      }
      const bucketIndexes = book.buckets.map(({ stored }) => stored.index);
      const state = { ...versions, coverage: book.coverage, bucketIndexes };
      await this.state.saveValue(SINGLE_ENTRY_KEY, state);
      const emptiedBuckets = previousBuckets.filter(({ index }) => !bucketIndexes.includes(index));
      await this.buckets.removeValues(emptiedBuckets.map(({ index }) => String(index)));
    });
  }

  async readOpenTimes(): Promise<OpenTimes> {
    return new Map(await this.openTimes.readValue(SINGLE_ENTRY_KEY));
  }

  saveOpenTimes(openTimes: OpenTimes): Promise<void> {
    return this.writes.runTask(() => this.openTimes.saveValue(SINGLE_ENTRY_KEY, [...openTimes]));
  }

  clearStorage(): Promise<void> {
    return this.writes.runTask(async () => {
      await this.state.removeAllValues();
      await Promise.all([this.buckets.removeAllValues(), this.openTimes.removeAllValues()]);
    });
  }
}
