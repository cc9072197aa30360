import {
  hashKey,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { ApiError } from "../api/api-error";
import type { JsonStorage } from "./json-storage";

const MAX_TOTAL_CHARACTERS = 700_000;
const MAX_ENTRY_CHARACTERS = 250_000;

export type StoredQuery = { queryKey: QueryKey; data: unknown; updatedAt: number };

/** A paged list is stored as its first page. */
function trimData(data: unknown): unknown {
  if (typeof data !== "object" || data === null || !("pageParams" in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Keeps the most recently fetched query results on the device, one storage entry each. */
export class QueryPersister {
  /** In order of last use, oldest first. */
  private readonly sizesByHash = new Map<string, number>();
  private unsubscribe?: () => void;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: JsonStorage<StoredQuery>,
  ) {}

  async start(): Promise<void> {
    const storedQueries = await this.storage.readAllValues();
    for (const stored of storedQueries.sort((a, b) => a.updatedAt - b.updatedAt)) {
      this.queryClient.setQueryData(stored.queryKey, stored.data, { updatedAt: stored.updatedAt });
      this.sizesByHash.set(hashKey(stored.queryKey), JSON.stringify(stored).length);
    }
    await this.queryClient.invalidateQueries();
    this.unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== "updated") return;
      const query = event.query as Query;
      // The cache is optional: when storage is full, the result stays in memory only.
      if (event.action.type === "success") this.saveQuery(query).catch(() => undefined);
      if (event.action.type === "error") void this.removeRefusedQuery(query);
    });
  }

  stop(): void {
    this.unsubscribe?.();
  }

  async clearStorage(): Promise<void> {
    this.sizesByHash.clear();
    await this.storage.removeAllValues();
  }

  private async saveQuery({ queryKey, queryHash, state, meta }: Query): Promise<void> {
    const stored = { queryKey, data: trimData(state.data), updatedAt: state.dataUpdatedAt };
    const size = JSON.stringify(stored).length;
    if (meta?.isMemoryOnly || size > MAX_ENTRY_CHARACTERS) return;
    this.sizesByHash.delete(queryHash);
    this.sizesByHash.set(queryHash, size);
    await Promise.all([this.evictOldestQueries(), this.storage.saveValue(queryHash, stored)]);
  }

  private evictOldestQueries(): Promise<void> {
    let totalSize = [...this.sizesByHash.values()].reduce((sum, size) => sum + size, 0);
    const evictedHashes: string[] = [];
    for (const [queryHash, size] of this.sizesByHash) {
      if (totalSize <= MAX_TOTAL_CHARACTERS) break;
      totalSize -= size;
      this.sizesByHash.delete(queryHash);
      evictedHashes.push(queryHash);
    }
    return this.storage.removeValues(evictedHashes);
  }

  /** A record that the server now refuses must not stay readable from the cache. */
  private async removeRefusedQuery(query: Query): Promise<void> {
    if (!(query.state.error instanceof ApiError && query.state.error.isRefusal)) return;
    query.setState({ data: undefined });
    this.sizesByHash.delete(query.queryHash);
    await this.storage.removeValues([query.queryHash]);
  }
}
