import { hashKey, type Query, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { ApiError } from "../api/api-error";
import { keepFirstPage } from "../api/paged-data";
import type { JsonStorage } from "./json-storage";
import { listReferencedIds, omitHiddenRows } from "./record-references";

const MAX_TOTAL_CHARACTERS = 700_000;
const MAX_ENTRY_CHARACTERS = 250_000;

export type StoredQuery = { queryKey: QueryKey; data: unknown; updatedAt: number };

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
    await this.restoreQueries();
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

  /** Removes the rows about hidden records from every result, stored or in memory. */
  async removeHiddenRecords(findHiddenIds: (ids: string[]) => Promise<Set<string>>): Promise<void> {
    // Another browser tab may have stored results that this one has not seen.
    await this.restoreQueries();
    const references = this.queryClient
      .getQueryCache()
      .findAll({ predicate: ({ state }) => state.data !== undefined })
      .map((query) => ({ query, ids: listReferencedIds([query.queryKey, query.state.data]) }));
    const hiddenIds = await findHiddenIds(references.flatMap(({ ids }) => ids));
    for (const { query, ids } of references) {
      if (ids.some((id) => hiddenIds.has(id))) await this.removeHiddenRows(query, hiddenIds);
    }
  }

  private async removeHiddenRows(query: Query, hiddenIds: Set<string>): Promise<void> {
    const { queryKey } = query;
    await this.removeStoredQuery(query);
    // A result on screen is replaced by the server's answer, so that it does not flicker.
    if (query.isActive()) return void this.queryClient.invalidateQueries({ queryKey, exact: true });
    const isAboutHiddenRecord = listReferencedIds(queryKey).some((id) => hiddenIds.has(id));
    const data = isAboutHiddenRecord ? undefined : omitHiddenRows(query.state.data, hiddenIds);
    if (data === undefined) this.queryClient.getQueryCache().remove(query);
    else this.queryClient.setQueryData(queryKey, data, { updatedAt: query.state.dataUpdatedAt });
  }

  private async restoreQueries(): Promise<void> {
    const storedQueries = await this.storage.readAllValues();
    for (const stored of storedQueries.sort((a, b) => a.updatedAt - b.updatedAt)) {
      const { queryKey, data, updatedAt } = stored;
      if (updatedAt <= (this.queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? -1)) continue;
      this.queryClient.setQueryData(queryKey, data, { updatedAt });
      this.sizesByHash.set(hashKey(queryKey), JSON.stringify(stored).length);
    }
  }

  private async saveQuery({ queryKey, queryHash, state, meta }: Query): Promise<void> {
    const stored = { queryKey, data: keepFirstPage(state.data), updatedAt: state.dataUpdatedAt };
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
    this.queryClient.removeQueries({
      predicate: (query) => evictedHashes.includes(query.queryHash) && !query.isActive(),
    });
    return this.storage.removeValues(evictedHashes);
  }

  /** A record that the server now refuses must not stay readable from the cache. */
  private async removeRefusedQuery(query: Query): Promise<void> {
    if (!(query.state.error instanceof ApiError && query.state.error.isRefusal)) return;
    query.setState({ data: undefined });
    await this.removeStoredQuery(query);
  }

  private removeStoredQuery({ queryHash }: Query): Promise<void> {
    this.sizesByHash.delete(queryHash);
    return this.storage.removeValues([queryHash]);
  }
}
