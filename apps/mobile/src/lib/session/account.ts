import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SessionDto } from "@roundbook/backend/auth/dto/session.dto";
import { onlineManager, type QueryClient } from "@tanstack/react-query";
import { type Credentials, sendRequest } from "../api/client";
import { createQueryClient, refreshQueries } from "../api/query-client";
import { generateId } from "../ids";
import type { BookStore } from "../offline/book/book-store";
import { openBook } from "../offline/book/open-book";
import { compareDrafts, type Draft, findQueuedDraftIds, parseDraft } from "../offline/draft";
import { JsonStorage } from "../offline/json-storage";
import { Outbox } from "../offline/outbox";
import { parseOutboxItem } from "../offline/outbox-item";
import { QueryPersister } from "../offline/query-persister";
import { StoredList } from "../offline/stored-list";
import { subscribeToOtherTabs } from "../platform/browser-tabs";

/** One user's data on this device. Nothing in it is shared with another user or company. */
export type Account = {
  session: SessionDto;
  credentials: Credentials;
  queryClient: QueryClient;
  book: BookStore;
  outbox: Outbox;
  drafts: StoredList<Draft>;
  /** Stops sending and wipes the cache and the book. Unsent writes and drafts stay. */
  close: () => Promise<void>;
};

export async function openAccount(session: SessionDto, credentials: Credentials): Promise<Account> {
  const scope = `${session.user.companyId}:${session.user.id}`;
  const queryClient = createQueryClient();
  const persister = new QueryPersister(
    queryClient,
    new JsonStorage(AsyncStorage, `${scope}:query`),
  );
  const book = openBook(scope, credentials, persister);
  const freeStorage = (): Promise<unknown> =>
    Promise.all([persister.clearStorage(), book.freeStorage()]);
  const drafts = new StoredList(
    new JsonStorage(AsyncStorage, `${scope}:draft`, parseDraft),
    compareDrafts,
    freeStorage,
  );
  const outbox = new Outbox({
    storage: new JsonStorage(AsyncStorage, `${scope}:outbox`, parseOutboxItem),
    // The credentials are bound here, so a queue is never sent with a later user's token.
    sendRequest: ({ id, method, path, body }) =>
      sendRequest(
        { method, url: path, data: body, headers: { "Idempotency-Key": id } },
        credentials,
      ),
    freeStorage,
    generateId,
    isOnline: () => onlineManager.isOnline(),
    onSent: () => void refreshQueries(queryClient),
  });

  await Promise.all([persister.start(), outbox.loadItems(), drafts.loadEntries()]);
  // A draft that cannot be removed must not stop the app from starting.
  await drafts
    .removeEntries(findQueuedDraftIds(drafts.getValue(), outbox.items.getValue()))
    .catch(() => undefined);
  const unsubscribeFromTabs = subscribeToOtherTabs((storageKey) => {
    void outbox.handleStorageChange(storageKey);
    void drafts.handleStorageChange(storageKey);
  });
  const unsubscribe = onlineManager.subscribe(() => void outbox.flushItems());

  return {
    session,
    credentials,
    queryClient,
    book,
    outbox,
    drafts,
    close: async () => {
      unsubscribe();
      unsubscribeFromTabs();
      outbox.stop();
      persister.stop();
      queryClient.clear();
      await Promise.all([persister.clearStorage(), book.close(), outbox.pruneSentItems([])]);
    },
  };
}
