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

/** A screen's read. It is cached on the device, and refetches only while the screen has focus. */
export function useApiQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ subscribed: useIsFocused(), ...options });
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PagedQueryOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Keeps the last result on screen while a new search loads. */
  keepsPreviousData?: boolean;
};

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** useApiQuery for a cursor-paged list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: ({ pageParam }) => options.fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });
}
