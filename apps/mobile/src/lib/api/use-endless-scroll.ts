import { useEffect, useState } from "react";
import type { PagedQuery } from "./use-api-query";

type ScrolledQuery = Partial<
  Pick<PagedQuery<unknown>, "error" | "fetchNextPage" | "hasNextPage" | "isFetching">
>;

/**
 * Returns a list's onEndReached. The next page waits for a running refetch, which it would otherwise
 * cancel, and is requested again if a refetch cancels it.
 */
export function useEndlessScroll(
  { error, fetchNextPage, hasNextPage, isFetching }: ScrolledQuery,
  itemCount: number,
): () => void {
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number>();
  const needsNextPage = itemCountAtEnd === itemCount && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage?.();
  }, [needsNextPage, itemCount, fetchNextPage]);
  return () => setItemCountAtEnd(itemCount);
}
