import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SessionDto } from "@roundbook/backend/auth/dto/session.dto";
import { onlineManager, type QueryClient } from "@tanstack/react-query";
import { type Credentials, sendRequest } from "../api/client";
import { createQueryClient, refreshQueries } from "../api/query-client";
import { generateId } from "../ids";
import type { BookStore } from "../offline/book/book-store";
import { openBook } from "../offline/book/open-book";
import { JsonStorage } from "../offline/json-storage";
import { Outbox } from "../offline/outbox";
import { QueryPersister } from "../offline/query-persister";

const SENT_ITEM_RETENTION_MS = 24 * 60 * 60_000;

/** One user's data on this device. Nothing in it is shared with another user or company. */
export type Account = {
  session: SessionDto;
  credentials: Credentials;
  queryClient: QueryClient;
  book: BookStore;
  outbox: Outbox;
  drafts: JsonStorage<object>;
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
  const outbox = new Outbox({
    storage: new JsonStorage(AsyncStorage, `${scope}:outbox`),
    // The credentials are bound here, so a queue is never sent with a later user's token.
    sendRequest: ({ id, method, path, body }) =>
      sendRequest(
        { method, url: path, data: body, headers: { "Idempotency-Key": id } },
        credentials,
      ),
    freeStorage: async () => {
      await Promise.all([persister.clearStorage(), book.freeStorage()]);
    },
    generateId,
    isOnline: () => onlineManager.isOnline(),
    onSent: () => void refreshQueries(queryClient),
  });

  await Promise.all([persister.start(), outbox.loadItems()]);
  await outbox.pruneSentItems(Date.now() - SENT_ITEM_RETENTION_MS);
  const unsubscribe = onlineManager.subscribe(() => void outbox.flushItems());

  return {
    session,
    credentials,
    queryClient,
    book,
    outbox,
    drafts: new JsonStorage(AsyncStorage, `${scope}:draft`),
    close: async () => {
      unsubscribe();
      outbox.stop();
      persister.stop();
      queryClient.clear();
      await Promise.all([persister.clearStorage(), book.close(), outbox.pruneSentItems(Infinity)]);
    },
  };
}
