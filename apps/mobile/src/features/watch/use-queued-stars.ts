import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import { useQueryClient } from "@tanstack/react-query";
import { useBook } from "@/lib/offline/book/use-book-copy";
import { useUnsentItems } from "@/lib/offline/use-outbox";
import { getCachedCustomers } from "../customers/device-customers";

/** The customers whose star is still queued, and that `fetchedCustomers` therefore lacks. */
export function useQueuedStars(fetchedCustomers: readonly CustomerDto[] = []): CustomerDto[] {
  const queryClient = useQueryClient();
  const book = useBook();
  const previews = useUnsentItems()
    .flatMap((item) => item.previews)
    .filter(({ resource }) => resource === "customer");
  const starredIds = previews
    .filter(({ fields }) => (fields as Partial<CustomerDto>).watched)
    .map(({ recordId }) => recordId);

  return [...new Set(starredIds)]
    .filter((id) => !fetchedCustomers.some((customer) => customer.id === id))
    .flatMap((id) => {
      const creation = previews.find(({ recordId, isNew }) => isNew && recordId === id);
      const customer = creation
        ? (creation.fields as CustomerDto)
        : (book?.findCustomer(id) ?? getCachedCustomers(queryClient).get(id));
      return customer ? [{ ...customer, watched: true }] : [];
    });
}
