import AsyncStorage from "@react-native-async-storage/async-storage";
import { BOOK_LIMITS } from "@roundbook/domain/book";
import type { Credentials } from "../../api/client";
import { createSyncApi, type SyncApi } from "../../api/resources/sync";
import type { QueryPersister } from "../query-persister";
import type { Book } from "./book";
import { BookStorage } from "./book-storage";
import { BookStore } from "./book-store";

/** What a freshly synced `book` holds is visible, so the server is asked only about the rest. */
async function findHiddenIds(api: SyncApi, book: Book, ids: string[]): Promise<Set<string>> {
  const bookRecords = [...book.listCustomers(), ...book.listOpportunities(), ...book.listEvents()];
  const hiddenIds = new Set(ids);
  for (const { id } of bookRecords) hiddenIds.delete(id);
  const uncheckedIds = [...hiddenIds];
  while (uncheckedIds.length > 0) {
    const batch = uncheckedIds.splice(0, BOOK_LIMITS.idsPerVisibilityCheck);
    for (const id of await api.listVisibleIds(batch)) hiddenIds.delete(id);
  }
  return hiddenIds;
}

/** Returns at once: the first screen does not wait for the stored book. */
export function openBook(
  scope: string,
  credentials: Credentials,
  persister: QueryPersister,
): BookStore {
  const api = createSyncApi(credentials);
  const storage = new BookStorage(AsyncStorage, scope);
  const store = new BookStore({
    api,
    storage,
    removeHiddenRecords: (book) =>
      persister.removeHiddenRecords((ids) => findHiddenIds(api, book, ids)),
  });
  // An unreadable book is downloaded again.
  store.loadBook().catch(() => storage.clearStorage());
  return store;
}
