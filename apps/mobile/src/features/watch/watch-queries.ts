import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { WatchedCustomerDto } from "@roundbook/backend/customers/dto/watched-customer.dto";
import { customersApi } from "@/lib/api/resources/customers";
import { type PagedQuery, usePagedQuery } from "@/lib/api/use-api-query";
import type { WithSyncStatus } from "@/lib/offline/pending-records";
import { usePendingList } from "@/lib/offline/use-outbox";
import { mergeWatchList } from "./merge-watch-list";
import { useQueuedStars } from "./use-queued-stars";

/** While its star is queued, a customer has neither activity nor a next event. */
export type WatchedCustomer = WithSyncStatus<CustomerDto & Partial<WatchedCustomerDto>>;

export function useWatchListQuery(): {
  query: PagedQuery<WatchedCustomerDto>;
  customers: WatchedCustomer[] | undefined;
} {
  const query = usePagedQuery({
    queryKey: ["watch-list"],
    fetchPage: customersApi.listWatchedCustomers,
    mergeWithBook: mergeWatchList,
  });
  const starredCustomers = useQueuedStars(query.data);
  const customers = usePendingList<WatchedCustomer>("customer", {
    data: starredCustomers.length > 0 ? [...starredCustomers, ...(query.data ?? [])] : query.data,
    dataUpdatedAt: query.dataUpdatedAt,
  });
  return { query, customers: customers?.filter(({ watched }) => watched) };
}
