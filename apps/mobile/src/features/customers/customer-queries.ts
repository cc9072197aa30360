import type { CustomerListQueryDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { UpdateCustomerDto } from "@roundbook/backend/customers/dto/save-customer.dto";
import { MAX_PAGE_SIZE } from "@roundbook/domain/request-limits";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { hasErrorCode } from "@/lib/api/api-error";
import { customersApi } from "@/lib/api/resources/customers";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { type PagedQuery, useApiQuery, usePagedQuery } from "@/lib/api/use-api-query";
import { compareNames } from "@/lib/offline/book/ordering";
import type { WithSyncStatus } from "@/lib/offline/pending-records";
import { usePendingList, usePendingRecord, useUnsentItems } from "@/lib/offline/use-outbox";
import { useAccount, useCompanyToday } from "@/lib/session/account-context";
import { useQueuedStars } from "../watch/use-queued-stars";
import { matchesFilters } from "./customer-filters";
import { useCustomerListMerge } from "./device-customers";

export type Customer = WithSyncStatus<CustomerDto>;

/** The customer was created on this device, and the server does not have it yet. */
export function useIsCustomerUnsent(customerId: string): boolean {
  return useUnsentItems().some(({ previews }) =>
    previews.some(({ recordId, isNew }) => isNew && recordId === customerId),
  );
}

/** An empty `id` fetches nothing. */
export function useCustomerQuery(id: string): {
  query: UseQueryResult<CustomerDto>;
  customer: Customer | undefined;
} {
  const isUnsent = useIsCustomerUnsent(id);
  const query = useApiQuery({
    queryKey: ["customers", "detail", id],
    queryFn: () => customersApi.getCustomer(id),
    enabled: id !== "" && !isUnsent,
    readFromBook: (book) => book.findCustomer(id),
  });
  const { book: bookStore } = useAccount();
  useEffect(() => {
    if (id !== "") bookStore.markCustomerOpened(id);
  }, [bookStore, id]);
  const customer = usePendingRecord("customer", id, query);
  // The cache keeps the last copy of a customer that has since been deleted or hidden.
  return { query, customer: hasErrorCode(query.error, "not_found") ? undefined : customer };
}

export function useCustomersQuery(listQuery: CustomerListQueryDto): {
  query: PagedQuery<CustomerDto>;
  customers: Customer[] | undefined;
} {
  const today = useCompanyToday();
  const query = usePagedQuery<CustomerDto>({
    queryKey: ["customers", "list", listQuery],
    // Later pages are large, so that a far-scrolled list refetches in few requests.
    fetchPage: (cursor) =>
      customersApi.listCustomers({
        ...listQuery,
        cursor,
        limit: cursor ? MAX_PAGE_SIZE : undefined,
      }),
    keepsPreviousData: true,
    isSearch: Boolean(listQuery.q),
    mergeWithBook: useCustomerListMerge(listQuery),
  });
  const starredCustomers = useQueuedStars(query.data).filter(
    (customer) => listQuery.watched && matchesFilters(customer, listQuery, today),
  );
  // Offline, the previous filter's rows would stay on screen as if they were the result.
  const fetched = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const customers = usePendingList(
    "customer",
    // Without a fetch time, every write that was already sent would count as pending.
    {
      data: fetched && [...starredCustomers, ...fetched],
      dataUpdatedAt: query.dataUpdatedAt || Date.now(),
    },
    (customer) => matchesFilters(customer, listQuery, today),
  );
  return { query, customers };
}

/** The tags in use on the customers that the user can see. */
export function useTags(): string[] {
  const { data = [] } = useApiQuery({
    queryKey: ["tags"],
    queryFn: customersApi.listTags,
    staleTime: 60_000,
    mergeWithBook: (book, { data: cachedTags = [] }) => {
      const bookTags = book.listCustomers().flatMap(({ tags }) => tags);
      const names = new Set([...bookTags, ...cachedTags.map(({ name }) => name)]);
      return [...names].sort(compareNames).map((name) => ({ name }));
    },
  });
  return data.map(({ name }) => name);
}

export function useUpdateCustomerMutation(id: string): ApiMutation<CustomerDto, UpdateCustomerDto> {
  return useApiMutation((body) => customersApi.updateCustomer(id, body));
}

export function useDeleteCustomerMutation(): ApiMutation<void, string> {
  return useApiMutation(customersApi.deleteCustomer);
}
