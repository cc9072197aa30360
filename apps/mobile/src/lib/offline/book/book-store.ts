import { Store } from "../../store";
import type { Book } from "./book";
import type { BookSnapshot, BookStorage } from "./book-storage";
import type { Bucket } from "./bucket";
import { type BookApi, BucketDownloader, getBookDigest } from "./bucket-downloader";
import { evictCustomers } from "./evict-customers";
import { TaskQueue } from "./scheduling";

/** With the query cache's 700,000, this leaves the outbox over a million characters of a browser's five. */
export const MAX_BOOK_CHARACTERS = 3_000_000;
const SHRINK_FACTOR = 0.8;
const MAX_OPEN_TIME_COUNT = 500;
const BACKGROUND_WORK_DELAY_MS = 1500;

export type BookDependencies = {
  storage: BookStorage;
  api: BookApi;
  /** Removes from the other caches what the user may no longer see. */
  removeHiddenRecords: (book: Book) => Promise<void>;
};

/** Keeps one user's book: in memory for the screens, on the device, and level with the server. */
export class BookStore {
  readonly snapshot = new Store<BookSnapshot | undefined>(undefined);
  private readonly tasks = new TaskQueue();
  private readonly downloader: BucketDownloader;
  /** Trimmed buckets that the next sync fetches whole again. */
  private readonly bucketsToRefill = new WeakSet<Bucket>();
  private openTimes = new Map<string, number>();
  private maxSize = MAX_BOOK_CHARACTERS;
  private isClosed = false;

  constructor(private readonly dependencies: BookDependencies) {
    this.downloader = new BucketDownloader(dependencies.api);
  }

  loadBook(): Promise<void> {
    const { storage } = this.dependencies;
    return this.tasks.runTask(async () => {
      this.openTimes = new Map([...(await storage.readOpenTimes()), ...this.openTimes]);
      const snapshot = await storage.readSnapshot();
      if (!snapshot) return;
      const { book } = snapshot;
      await book.preloadLists();
      if (this.isClosed) return;
      this.snapshot.setValue(snapshot);
      setTimeout(() => void book.preloadCustomers(), BACKGROUND_WORK_DELAY_MS);
      // A book this small was trimmed because the device was full, which may have passed.
      if (book.size < MAX_BOOK_CHARACTERS * SHRINK_FACTOR) {
        for (const bucket of book.buckets) this.markForRefill(bucket);
      }
    });
  }

  /** Screens see the new book only once it is complete. */
  syncBook(): Promise<void> {
    return this.tasks.runTask(async () => {
      const syncedAt = Date.now();
      const previous = this.snapshot.getValue();
      const heldBuckets = (previous?.book.buckets ?? []).filter(
        (bucket) => !this.bucketsToRefill.has(bucket),
      );
      const { book, accessVersion } = await this.downloader.downloadBook(heldBuckets);
      await book.preloadLists();
      await book.preloadCustomers();
      const hasChanged = getBookDigest(book.buckets) !== getBookDigest(heldBuckets);
      if (!this.isClosed && (hasChanged || accessVersion !== previous?.accessVersion)) {
        await this.dependencies.removeHiddenRecords(book);
      }
      await this.commitSnapshot({ book, syncedAt, accessVersion });
    });
  }

  /** An opened customer is evicted last, and one that was evicted returns with the next sync. */
  markCustomerOpened(customerId: string): void {
    this.openTimes.delete(customerId);
    this.openTimes = new Map([...this.openTimes].slice(1 - MAX_OPEN_TIME_COUNT));
    this.openTimes.set(customerId, Date.now());
    const book = this.snapshot.getValue()?.book;
    if (!book) return;
    if (!book.findCustomer(customerId)) this.markForRefill(book.findBucket(customerId));
    // When storage is full, the times stay in memory only.
    this.dependencies.storage.saveOpenTimes(this.openTimes).catch(() => undefined);
  }

  /** Gives all of the book's storage to a waiting write, then stores as much as fits beside it. */
  async freeStorage(): Promise<void> {
    await this.dependencies.storage.clearStorage();
    const saveAgain = async (): Promise<void> => {
      const snapshot = this.snapshot.getValue();
      if (snapshot) await this.commitSnapshot(snapshot);
    };
    setTimeout(() => void this.tasks.runTask(saveAgain), BACKGROUND_WORK_DELAY_MS);
  }

  /** Wipes the book. A sync that is still running stores nothing. */
  close(): Promise<void> {
    this.isClosed = true;
    this.snapshot.setValue(undefined);
    return this.dependencies.storage.clearStorage();
  }

  private markForRefill(bucket: Bucket | undefined): void {
    if (bucket?.stored.isTrimmed) this.bucketsToRefill.add(bucket);
  }

  /** Stores and publishes `snapshot`, with fewer customers each time that the device refuses it. */
  private async commitSnapshot(snapshot: BookSnapshot): Promise<void> {
    const { storage } = this.dependencies;
    const book = await evictCustomers(snapshot.book, this.maxSize, this.openTimes);
    if (this.isClosed) return;
    try {
      await storage.saveSnapshot({ ...snapshot, book });
    } catch {
      this.maxSize = book.size * SHRINK_FACTOR;
      if (book.listCustomers().length > 0) return this.commitSnapshot({ ...snapshot, book });
      await storage.clearStorage();
    }
    if (!this.isClosed) this.snapshot.setValue({ ...snapshot, book });
  }
}
