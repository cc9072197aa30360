import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type {
  CustomerMatchesDto,
  DuplicatePairDto,
  MatchQueryDto,
} from "@roundbook/backend/duplicates/dto/duplicate.dto";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { duplicatesApi } from "@/lib/api/resources/duplicates";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { type PagedQuery, useApiQuery, usePagedQuery } from "@/lib/api/use-api-query";

export function useMatchesQuery(
  query: MatchQueryDto,
  enabled: boolean,
): UseQueryResult<CustomerMatchesDto> {
  return useApiQuery({
    queryKey: ["duplicates", "matches", query],
    queryFn: () => duplicatesApi.listMatches(query),
    enabled,
    placeholderData: keepPreviousData,
    meta: { isMemoryOnly: true },
  });
}

export function useDuplicatePairsQuery(): PagedQuery<DuplicatePairDto> {
  return usePagedQuery({ queryKey: ["duplicates", "pairs"], fetchPage: duplicatesApi.listPairs });
}

export function useMarkDistinctMutation(): ApiMutation<void, DuplicatePairDto> {
  return useApiMutation(({ older, newer }) => duplicatesApi.markDistinct(older.id, newer.id));
}

export function useUnmarkDistinctMutation(): ApiMutation<void, DuplicatePairDto> {
  return useApiMutation(({ older, newer }) => duplicatesApi.unmarkDistinct(older.id, newer.id));
}

export function useMergeMutation(): ApiMutation<
  CustomerDto,
  { survivor: CustomerDto; duplicate: CustomerDto }
> {
  return useApiMutation(({ survivor, duplicate }) =>
    duplicatesApi.mergeCustomer(survivor.id, {
      updatedAt: survivor.updatedAt,
      duplicateId: duplicate.id,
      duplicateUpdatedAt: duplicate.updatedAt,
    }),
  );
}
