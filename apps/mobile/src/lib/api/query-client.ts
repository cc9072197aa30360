import { QueryClient, type QueryKey } from "@tanstack/react-query";

/** Query options for data that rarely changes: colleagues, groups, stages. */
export const REFERENCE_DATA = { staleTime: 60_000, meta: { isReferenceData: true } };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // axios-retry has already retried within the request's timeout.
      // Results never expire, however long the device is offline: QueryPersister evicts by size.
      queries: { retry: false, staleTime: 2000, gcTime: Infinity },
      // A write that is not queueable must fail at once offline, not wait unseen.
      mutations: { networkMode: "always" },
    },
  });
}

/**
 * Marks every record stale after a change; only the focused screen's queries refetch.
 * Reference data is included only when `referenceKeys` names it.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  referenceKeys: readonly QueryKey[] = [],
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isReferenceData }),
    ...referenceKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  ]);
}
