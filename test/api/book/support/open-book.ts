import type { TestContext } from "node:test";
import type { ApiClient } from "../../../../apps/backend/testing/api-client.ts";
import { BookStorage } from "../../../../apps/mobile/src/lib/offline/book/book-storage.ts";
import { BookStore } from "../../../../apps/mobile/src/lib/offline/book/book-store.ts";
import { MemoryStorage } from "../../outbox/support/memory-storage.ts";

/** Refuses a write past `maxSize` characters, as localStorage does. */
export class LimitedStorage extends MemoryStorage {
  maxSize = Infinity;

  get size(): number {
    return [...this.valuesByKey].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  }

  override setItem = async (key: string, value: string) => {
    const growth = value.length - (this.valuesByKey.get(key)?.length ?? -key.length);
    if (growth > 0 && this.size + growth > this.maxSize) throw new Error("Quota exceeded");
    this.valuesByKey.set(key, value);
  };
}

/** Starts the real BookStore over `storage`. `beforeRequest` can delay or fail each request. */
export async function openBook(
  test: TestContext,
  user: ApiClient,
  {
    storage = new LimitedStorage(),
    beforeRequest = (_requestCount: number): unknown => undefined,
  } = {},
) {
  const requestPaths: string[] = [];
  const fetchJson = async (path: string) => {
    await beforeRequest(requestPaths.push(path));
    return user.get(path);
  };
  const store = new BookStore({
    storage: new BookStorage(storage, "scope"),
    api: {
      getManifest: (digest) => fetchJson(`/sync?digest=${digest}`),
      listBuckets: async (indexes) => (await fetchJson(`/sync/buckets?indexes=${indexes}`)).items,
    },
    removeHiddenRecords: async () => undefined,
  });
  test.after(() => store.close());
  await store.loadBook();
  const getBook = () => store.snapshot.getValue()?.book;
  const listNames = () =>
    getBook()
      ?.listCustomers()
      .map(({ name }) => name);
  return { store, storage, requestPaths, getBook, listNames };
}

export async function openSyncedBook(...parameters: Parameters<typeof openBook>) {
  const device = await openBook(...parameters);
  await device.store.syncBook();
  return device;
}
