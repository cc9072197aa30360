import { ApiError } from "../api/api-error";
import type { JsonStorage } from "./json-storage";
import { replaceRecordId } from "./outbox-edits";
import { compareItems, isUnsent, type OutboxItem, type QueuedWrite } from "./outbox-item";
import { findNextItem, resolveVersion } from "./outbox-order";
import { findPrunableIds, findRecentRecordIds, toSentItem } from "./sent-items";
import { StoredList } from "./stored-list";

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** Longer than a request's timeout, so the tab that queued an item makes the first attempt. */
const OTHER_TAB_DELAY_MS = 20_000;
/** After this many failures of one item, the items that do not depend on it overtake it. */
export const MAX_BLOCKING_FAILURE_COUNT = 5;
/** These apply to every request alike, so they never let an item be overtaken. */
const GLOBAL_FAILURE_STATUSES = [401, 403, 429, 503];

export type OutboxRequest = Pick<OutboxItem, "id" | "method" | "path" | "body">;

export type OutboxDependencies = {
  storage: JsonStorage<OutboxItem>;
  sendRequest: (request: OutboxRequest) => Promise<unknown>;
  /** Empties the caches when the device's storage is full. */
  freeStorage: () => Promise<unknown>;
  generateId: () => string;
  isOnline: () => boolean;
  /** Runs after a flush that sent anything, and when another tab has sent an item. */
  onSent: () => void;
};

/**
 * Stores writes on the device, then sends them one at a time, in order, until each is answered.
 * Browser tabs share the storage without a lock: the Idempotency-Key makes a second send harmless.
 */
export class Outbox {
  readonly items: StoredList<OutboxItem>;
  private latestFlush: Promise<void> = Promise.resolve();
  private lastSequence = 0;
  private retryCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private otherTabTimer?: ReturnType<typeof setTimeout>;
  private sentCount = 0;
  private readonly unsavedItems = new Set<OutboxItem>();
  private isStopped = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.items = new StoredList(dependencies.storage, compareItems, ({ recordId }) =>
      Promise.all([dependencies.freeStorage(), this.pruneSentItems([recordId])]),
    );
  }

  async loadItems(): Promise<void> {
    await this.items.loadEntries();
    await this.pruneSentItems();
  }

  /** Call when another browser tab has changed `storageKey`. That tab may close before it sends. */
  async handleStorageChange(storageKey: string): Promise<void> {
    const item = await this.items.handleStorageChange(storageKey);
    if (item?.status === "sent") this.dependencies.onSent();
    if (item?.status !== "waiting" || this.isStopped) return;
    clearTimeout(this.otherTabTimer);
    this.otherTabTimer = setTimeout(() => void this.flushItems(), OTHER_TAB_DELAY_MS);
  }

  /** Resolves with the item's id once the write is stored on the device. */
  async enqueueWrite(write: QueuedWrite): Promise<string> {
    const id = this.dependencies.generateId();
    const lastStoredSequence = this.items.getValue().at(-1)?.sequence ?? 0;
    const sequence = Math.max(Date.now(), this.lastSequence + 1, lastStoredSequence + 1);
    this.lastSequence = sequence;
    const queuedAt = new Date().toISOString();
    await this.items.saveEntry({ ...write, id, sequence, queuedAt, status: "waiting" });
    return id;
  }

  /** Makes a refused item wait again, unchanged. */
  async requeueItem(id: string): Promise<void> {
    const item = this.items.findEntry(id);
    if (item?.status !== "refused") return;
    await this.items.saveEntry({ ...item, status: "waiting", error: undefined });
  }

  /**
   * Puts `write` at `item`'s position and removes `includedEdits`, whose changes it contains.
   * When `write` is for another record, the items that depend on `item` follow it there.
   */
  async replaceItem(
    { id, sequence, queuedAt, recordId }: OutboxItem,
    write: QueuedWrite,
    includedEdits: readonly OutboxItem[] = [],
  ): Promise<void> {
    // Saving comes first, so a crash can leave the text twice but never lose it.
    await this.items.saveEntry({
      ...write,
      id,
      sequence,
      queuedAt,
      status: "waiting",
      error: undefined,
    });
    await this.items.removeEntries(includedEdits.map((edit) => edit.id));
    if (write.recordId === recordId) return;
    for (const item of this.items.getValue().filter(isUnsent)) {
      if (item.dependsOn?.includes(recordId)) {
        await this.items.saveEntry(replaceRecordId(item, recordId, write.recordId));
      }
    }
  }

  /** Keeps the sent items of `keptRecordIds` and of every record with an unsent item. */
  async pruneSentItems(keptRecordIds = findRecentRecordIds(this.items.getValue())): Promise<void> {
    const ids = findPrunableIds(this.items.getValue(), keptRecordIds);
    // Items that could not be removed go at the next pruning.
    await this.items.removeEntries(ids).catch(() => undefined);
  }

  /** Sends what can be sent. Resolves, and never rejects, at the end or at a blocking failure. */
  flushItems(): Promise<void> {
    this.latestFlush = this.latestFlush.then(async () => {
      const previousSentCount = this.sentCount;
      clearTimeout(this.retryTimer);
      await this.sendItems().catch(() => this.scheduleRetry());
      if (this.sentCount === previousSentCount) return;
      this.dependencies.onSent();
      await this.pruneSentItems();
    });
    return this.latestFlush;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    clearTimeout(this.otherTabTimer);
  }

  private async sendItems(): Promise<void> {
    const skippedIds = new Set<string>();
    while (!this.isStopped && this.dependencies.isOnline()) {
      const item = findNextItem(this.items.getValue(), skippedIds);
      if (!item) break;
      try {
        await this.sendItem(item);
      } catch (error) {
        if (this.recordFailure(item.id, error) < MAX_BLOCKING_FAILURE_COUNT) throw error;
        skippedIds.add(item.id);
      }
    }
    if (skippedIds.size > 0) this.scheduleRetry();
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    if (!(await this.confirmWaiting(item))) return;
    const answeredItem = await this.requestAnswer(item);
    // After sign-out the item stays waiting, and the next sign-in gets the same answer replayed.
    if (!(await this.confirmWaiting(item))) return;
    this.items.setEntryInMemory(answeredItem);
    this.unsavedItems.add(answeredItem);
    // A full device must not stop sending. A restart replays the items whose answer was not stored.
    await this.saveAnswers().catch(() => undefined);
    this.retryCount = 0;
    if (answeredItem.status === "sent") this.sentCount += 1;
  }

  /** Saves in order: after a restart, an older write must not wait, and show, over a newer one. */
  private async saveAnswers(): Promise<void> {
    for (const item of this.unsavedItems) {
      if (this.items.findEntry(item.id) === item)
        await this.dependencies.storage.saveValue(item.id, item);
      this.unsavedItems.delete(item);
    }
  }

  private async requestAnswer(item: OutboxItem): Promise<OutboxItem> {
    const version = resolveVersion(item, this.items.getValue());
    const body = item.body?.updatedAt ? { ...item.body, updatedAt: version } : item.body;
    try {
      return toSentItem(item, version, await this.dependencies.sendRequest({ ...item, body }));
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
      return { ...item, status: "refused", error: error.details, failureCount: undefined };
    }
  }

  /** False after `stop`, and when any tab has sent, replaced or discarded `item` meanwhile. */
  private async confirmWaiting(item: OutboxItem): Promise<boolean> {
    const storedItem = await this.dependencies.storage.readValue(item.id);
    const isUnchanged =
      storedItem?.status === "waiting" &&
      JSON.stringify([storedItem.path, storedItem.body]) === JSON.stringify([item.path, item.body]);
    if (!isUnchanged) await this.items.reloadEntry(item.id);
    return isUnchanged && !this.isStopped;
  }

  /** Returns the item's failure count, or 0 when the item cannot be the cause of `error`. */
  private recordFailure(id: string, error: unknown): number {
    const item = this.items.findEntry(id);
    if (item?.status !== "waiting" || !(error instanceof ApiError)) return 0;
    const isGlobal = GLOBAL_FAILURE_STATUSES.includes(error.details.status ?? 0);
    const failureCount = isGlobal ? 0 : (item.failureCount ?? 0) + 1;
    this.items.setEntryInMemory({ ...item, error: error.details, failureCount });
    return failureCount;
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.retryCount);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => void this.flushItems(), delayMs * (0.5 + Math.random() / 2));
  }
}
