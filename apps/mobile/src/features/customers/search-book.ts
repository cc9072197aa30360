import type { CustomerListQueryDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { IsoDate } from "@roundbook/domain/dates";
import { matchesSearchTerms, parseSearchTerms } from "@roundbook/domain/search";
import type { Book } from "../../lib/offline/book/book.ts";
import { CUSTOMER_ORDERS } from "../../lib/offline/book/ordering.ts";
import { matchesFilters } from "./customer-filters.ts";

/** The book's customers that the server lists for this query, in the server's order. */
export function searchBook(
  book: Book,
  { q = "", sort = "name", ...filters }: CustomerListQueryDto,
  today: IsoDate,
): CustomerDto[] {
  const terms = parseSearchTerms(q);
  const matches = book
    .listCustomers()
    .filter((customer) => matchesSearchTerms(customer.searchText, terms))
    .filter((customer) => matchesFilters(customer, filters, today));
  return sort === "name" ? matches : matches.sort(CUSTOMER_ORDERS[sort]);
}
