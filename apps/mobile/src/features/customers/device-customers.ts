import type { CustomerListQueryDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import type { CustomerDto, CustomerPageDto } from "@roundbook/backend/customers/dto/customer.dto";
import { type InfiniteData, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { mergeRows } from "@/lib/offline/book/merge-rows";
import { CUSTOMER_ORDERS } from "@/lib/offline/book/ordering";
import type { BookOptions } from "@/lib/offline/book/use-book-copy";
import { useCompanyToday, useSession } from "@/lib/session/account-context";
import { matchesFilters } from "./customer-filters";
import { searchBook } from "./search-book";

/** The newest copy of each customer in a cached list or detail, by id. */
export function getCachedCustomers(queryClient: QueryClient): Map<string, CustomerDto> {
  const customers = ["list", "detail"]
    .flatMap((kind) => queryClient.getQueryCache().findAll({ queryKey: ["customers", kind] }))
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => {
      const data = state.data as CustomerDto | InfiniteData<CustomerPageDto> | undefined;
      return data && "pages" in data ? data.pages.flatMap((page) => page.items) : (data ?? []);
    });
  return new Map(customers.map((customer) => [customer.id, customer]));
}

/** Lists the book's customers together with the pool's and the team's that the user has seen. */
export function useCustomerListMerge(
  listQuery: CustomerListQueryDto,
): BookOptions<CustomerDto[]>["mergeWithBook"] {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const today = useCompanyToday();
  return (book, cached) => {
    const seenCustomers = [...getCachedCustomers(queryClient).values()];
    if (book.listCustomers().length + seenCustomers.length === 0) return undefined;
    const rules = {
      order: CUSTOMER_ORDERS[listQuery.sort ?? "name"],
      isCovered: ({ id, ownerId, watched }: CustomerDto): boolean =>
        book.findCustomer(id) !== undefined ||
        (!book.isPartial && (watched || ownerId === user.id)),
    };
    const seenMatches = seenCustomers.filter(
      (customer) => !rules.isCovered(customer) && matchesFilters(customer, listQuery, today),
    );
    const bookMatches = searchBook(book, listQuery, today);
    const matches = mergeRows(bookMatches, { data: seenMatches, isNewerThanBook: false }, rules);
    return mergeRows(matches, cached, rules);
  };
}
