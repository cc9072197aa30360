import { hashKey, type QueryKey, type QueryObserverBaseResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { ApiError } from "../../api/api-error";
import { useAccount } from "../../session/account-context";
import { useStore } from "../../use-store";
import { useIsOnline } from "../connectivity";
import type { Book } from "./book";
import type { CachedCopy } from "./merge-rows";

/** Both functions may depend only on what the query key holds. Undefined means "not in the book". */
export type BookOptions<Data> = {
  /** The server's whole answer. It shows whenever the book is newer than the fetched result. */
  readFromBook?: (book: Book) => Data | undefined;
  /** For a list that the book holds in part. It shows offline, and until the server has answered. */
  mergeWithBook?: (book: Book, cached: CachedCopy<Data>) => Data | undefined;
};

export type BookFlags = {
  /** `data` came from mergeWithBook, so the server may have more rows. */
  isBookSubset?: boolean;
};

export function useBook(): Book | undefined {
  return useStore(useAccount().book.snapshot)?.book;
}

/** `query`, with the book's copy as its data where that is the better one. */
export function useBookCopy<Data, Query extends QueryObserverBaseResult<Data>>(
  query: Query,
  options: BookOptions<Data> & { queryKey: QueryKey; enabled?: unknown },
): Query & BookFlags {
  const { readFromBook, mergeWithBook } = options;
  const snapshot = useStore(useAccount().book.snapshot);
  const isOnline = useIsOnline();
  const queryHash = hashKey(options.queryKey);
  const fetchedData = query.isPlaceholderData ? undefined : query.data;
  const isNewerThanBook =
    fetchedData !== undefined && query.dataUpdatedAt >= (snapshot?.syncedAt ?? 0);
  const isRefused = query.error instanceof ApiError && query.error.isRefusal;
  const book = isRefused || options.enabled === false ? undefined : snapshot?.book;

  const copy = useMemo(() => {
    if (!book || (isOnline && isNewerThanBook)) return undefined;
    const wholeData = readFromBook?.(book);
    if (wholeData !== undefined) return isNewerThanBook ? undefined : { data: wholeData };
    if (isOnline && fetchedData !== undefined) return undefined;
    const data = mergeWithBook?.(book, { data: fetchedData, isNewerThanBook });
    // An empty subset would show an empty state just before the server's rows arrive.
    const isPrematurelyEmpty = isOnline && Array.isArray(data) && data.length === 0;
    return data === undefined || isPrematurelyEmpty ? undefined : { data, isBookSubset: true };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- queryHash stands for the two functions
  }, [book, queryHash, fetchedData, isNewerThanBook, isOnline]);

  if (!copy || !snapshot) return query;
  const dataUpdatedAt = snapshot.syncedAt;
  return { ...query, ...copy, dataUpdatedAt, isPlaceholderData: false, hasNextPage: false };
}
