import { ApiError } from "../api/api-error";
import { Store } from "../store";
import type { JsonStorage } from "./json-storage";
import {
  compareItems,
  findSendableItems,
  type OutboxItem,
  type QueuedWrite,
  resolveVersion,
} from "./outbox-item";

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export type OutboxRequest = Pick<OutboxItem, "id" | "method" | "path" | "body">;

export type OutboxDependencies = {
  storage: JsonStorage<OutboxItem>;
  sendRequest: (request: OutboxRequest) => Promise<unknown>;
  /** Empties the caches when the device's storage is full. */
  freeStorage: () => Promise<void>;
  generateId: () => string;
  isOnline: () => boolean;
  onSent: () => void;
};

/** Stores writes on the device, then sends them one at a time, in order, until each is answered. */
export class Outbox {
  readonly items = new Store<readonly OutboxItem[]>([]);
  private latestFlush: Promise<void> = Promise.resolve();
  private lastSequence = 0;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly dependencies: OutboxDependencies) {}

  async loadItems(): Promise<void> {
    const items = (await this.dependencies.storage.readAllValues()).sort(compareItems);
    this.lastSequence = Math.max(this.lastSequence, items.at(-1)?.sequence ?? 0);
    this.items.setValue(items);
  }

  /** Resolves with the item's id once the write is stored on the device. */
  async enqueueWrite(write: QueuedWrite): Promise<string> {
    const id = this.dependencies.generateId();
    this.lastSequence = Math.max(Date.now(), this.lastSequence + 1);
    await this.saveItem({ ...write, id, sequence: this.lastSequence, status: "waiting" });
    return id;
  }

  findItem(id: string): OutboxItem | undefined {
    return this.items.getValue().find((item) => item.id === id);
  }

  async removeItems(ids: readonly string[]): Promise<void> {
    await this.dependencies.storage.removeValues(ids);
    this.items.setValue(this.items.getValue().filter((item) => !ids.includes(item.id)));
  }

  /** Removes the items sent before `time`, except those whose versions an unsent item needs. */
  pruneSentItems(time: number): Promise<void> {
    const items = this.items.getValue();
    const unsentRecordIds = new Set(
      items.filter(({ status }) => status !== "sent").map(({ recordId }) => recordId),
    );
    const prunedItems = items.filter(
      ({ sentAt = Infinity, recordId }) => sentAt < time && !unsentRecordIds.has(recordId),
    );
    return this.removeItems(prunedItems.map(({ id }) => id));
  }

  /** Sends what can be sent. Resolves, and never rejects, at the end or at the first failure. */
  flushItems(): Promise<void> {
    this.latestFlush = this.latestFlush
      .then(() => this.sendItems())
      .catch(() => this.scheduleRetry());
    return this.latestFlush;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async sendItems(): Promise<void> {
    clearTimeout(this.retryTimer);
    while (!this.isStopped && this.dependencies.isOnline()) {
      const [item] = findSendableItems(this.items.getValue());
      if (!item) return;
      await this.sendItem(item);
      this.failureCount = 0;
    }
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const before = resolveVersion(item, this.items.getValue());
    const body = item.body?.updatedAt ? { ...item.body, updatedAt: before } : item.body;
    // Only a create or a version-checked edit proves that nobody else changed the record.
    const extendsVersionChain = Boolean(item.body?.updatedAt) || item.body?.id === item.recordId;
    try {
      const response = await this.dependencies.sendRequest({ ...item, body });
      const after = (response as { updatedAt?: string } | undefined)?.updatedAt;
      const versions = extendsVersionChain && after ? { before, after } : undefined;
      await this.saveItem({ ...item, status: "sent", sentAt: Date.now(), versions });
      this.dependencies.onSent();
    } catch (error) {
      if (!(error instanceof ApiError && error.isRefusal)) throw error;
      await this.saveItem({ ...item, status: "refused", error: error.details });
    }
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** this.failureCount);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.flushItems(), delayMs * (0.5 + Math.random() / 2));
  }

  private async saveItem(item: OutboxItem): Promise<void> {
    const { storage, freeStorage } = this.dependencies;
    await storage.saveValue(item.id, item).catch(async () => {
      await freeStorage();
      await storage.saveValue(item.id, item);
    });
    const otherItems = this.items.getValue().filter(({ id }) => id !== item.id);
    this.items.setValue([...otherItems, item].sort(compareItems));
  }
}
