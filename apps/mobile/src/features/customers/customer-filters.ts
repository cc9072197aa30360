import type { CustomerFiltersDto } from "@roundbook/backend/customers/dto/customer-filters.dto";
import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { IsoDate } from "@roundbook/domain/dates";
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from "@roundbook/domain/search";

export function isVisitOverdue({ visitDueOn }: CustomerDto, today: IsoDate): boolean {
  return visitDueOn !== null && visitDueOn < today;
}

/** Whether a customer held on this device belongs in a list with `filters`. */
export function matchesFilters(
  customer: CustomerDto,
  filters: CustomerFiltersDto,
  today: IsoDate,
): boolean {
  return (
    (!filters.groupId || customer.groupId === filters.groupId) &&
    (!filters.ownerId || customer.ownerId === filters.ownerId) &&
    (!filters.unowned || customer.ownerId === null) &&
    (!filters.watched || customer.watched) &&
    (!filters.tag || customer.tags.includes(filters.tag)) &&
    (!filters.visitOverdue || isVisitOverdue(customer, today)) &&
    (!filters.q || matchesSearchTerms(buildSearchText(customer), parseSearchTerms(filters.q)))
  );
}
