import type {
  HistoryCategory,
  HistoryEntryDto,
} from "@roundbook/backend/customers/dto/history-entry.dto";
import { customersApi } from "@/lib/api/resources/customers";
import { type PagedQuery, usePagedQuery } from "@/lib/api/use-api-query";
import { useIsCustomerUnsent } from "../customers/customer-queries";

const PAGE_SIZE = 10;

export function useHistoryQuery(
  customerId: string,
  category?: HistoryCategory,
): { query: PagedQuery<HistoryEntryDto>; entries: HistoryEntryDto[] | undefined } {
  const isCustomerUnsent = useIsCustomerUnsent(customerId);
  const query = usePagedQuery({
    queryKey: ["customer-history", { customerId, category }],
    fetchPage: (cursor) =>
      customersApi.listHistory(customerId, { category, cursor, limit: PAGE_SIZE }),
    enabled: !isCustomerUnsent,
  });
  return { query, entries: isCustomerUnsent ? [] : query.data };
}
