import type { Page } from "@roundbook/backend/common/dto/page.dto";
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { type BookFlags, type BookOptions, useBookCopy } from "../offline/book/use-book-copy";

const SEARCH_RESULT = { gcTime: 5 * 60_000, meta: { isMemoryOnly: true } };

/** A screen's read. It is cached on the device, and refetches only while the screen has focus. */
export function useApiQuery<Data>(
  options: UseQueryOptions<Data> & BookOptions<NoInfer<Data>>,
): UseQueryResult<Data> {
  return useBookCopy(useQuery({ subscribed: useIsFocused(), ...options }), options);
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

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** useApiQuery for a cursor-paged list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: ({ pageParam }) => options.fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
    ...(options.isSearch && SEARCH_RESULT),
  });
  return useBookCopy(query, options);
}
