import type { Page } from "@roundbook/backend/common/dto/page.dto";
import {
  CancelledError,
  hashKey,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { type BookFlags, type BookOptions, useBookCopy } from "../offline/book/use-book-copy";
import { flattenPages, keepFirstPage } from "./paged-data";
import { useDeferredFocus } from "./use-deferred-focus";

const SEARCH_RESULT = { gcTime: 5 * 60_000, meta: { isMemoryOnly: true } };

/** A screen's read. It is cached on the device, and refetches only while the screen has focus. */
export function useApiQuery<Data>(
  options: UseQueryOptions<Data> & BookOptions<NoInfer<Data>>,
): UseQueryResult<Data> {
  return useBookCopy(useQuery({ subscribed: useDeferredFocus(), ...options }), options);
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]> & BookFlags;

type PagedQueryOptions<Item> = BookOptions<NoInfer<Item>[]> & {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Keeps the last result on screen while a new search loads. */
  keepsPreviousData?: boolean;
  /** The result is not stored, so that typing cannot push other results off the device. */
  isSearch?: boolean;
};

/** A refetch requests every cached page in turn, and a list that opens again starts at its top. */
function useTrimOnClose(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  useEffect(
    () => () => {
      const query = queryClient.getQueryCache().get(queryHash);
      query?.setState({ data: keepFirstPage(query.state.data) });
    },
    [queryClient, queryHash],
  );
}

/** useApiQuery for a cursor-paged list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: (context) => {
      // A cancelled refetch goes on through all its pages unless its signal is read.
      if (context.pageParam && context.signal.aborted) throw new CancelledError();
      return options.fetchPage(context.pageParam || undefined);
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useDeferredFocus(),
    ...(options.isSearch && SEARCH_RESULT),
  });
  useTrimOnClose(options.queryKey);
  return useBookCopy(query, options);
}
