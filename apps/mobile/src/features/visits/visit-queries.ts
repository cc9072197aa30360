import type { VisitDto } from "@roundbook/backend/visits/dto/visit.dto";
import { BOOK_LIMITS } from "@roundbook/domain/book";
import { visitsApi } from "@/lib/api/resources/visits";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { type PagedQuery, usePagedQuery } from "@/lib/api/use-api-query";
import { mergeRows } from "@/lib/offline/book/merge-rows";
import { VISIT_ORDER } from "@/lib/offline/book/ordering";
import type { WithSyncStatus } from "@/lib/offline/pending-records";
import { usePendingList } from "@/lib/offline/use-outbox";
import { useIsCustomerUnsent } from "../customers/customer-queries";

export type Visit = WithSyncStatus<VisitDto>;

/** Newest first, with this device's queued visits and logs. */
export function useVisitsQuery(customerId: string): {
  query: PagedQuery<VisitDto>;
  visits: Visit[] | undefined;
} {
  const isCustomerUnsent = useIsCustomerUnsent(customerId);
  const query = usePagedQuery({
    queryKey: ["visits", customerId],
    fetchPage: (cursor) => visitsApi.listVisits(customerId, cursor),
    enabled: !isCustomerUnsent,
    readFromBook: (book) => {
      const visits = book.listLatestVisits(customerId);
      return visits && visits.length < BOOK_LIMITS.visitsPerCustomer ? visits : undefined;
    },
    mergeWithBook: (book, cached) => {
      const latestVisits = book.listLatestVisits(customerId) ?? [];
      const oldestVisit = latestVisits.at(-1);
      if (!oldestVisit) return undefined;
      const isCovered = (visit: VisitDto): boolean => VISIT_ORDER(visit, oldestVisit) <= 0;
      return mergeRows(latestVisits, cached, { isCovered, order: VISIT_ORDER });
    },
  });
  const visits = usePendingList("visit", query, (visit) => visit.customerId === customerId);
  visits?.sort((a, b) => Date.parse(b.visitedAt) - Date.parse(a.visitedAt));
  return { query, visits: visits ?? (isCustomerUnsent ? [] : undefined) };
}

export function useDeleteVisitMutation(): ApiMutation<void, string> {
  return useApiMutation(visitsApi.deleteVisit);
}
