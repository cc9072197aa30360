import type { CustomerDto, CustomerPageDto } from "@roundbook/backend/customers/dto/customer.dto";
import { type InfiniteData, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useUnsentItems } from "@/lib/offline/use-outbox";

function findCachedCustomer(queryClient: QueryClient, id: string): CustomerDto | undefined {
  return (
    queryClient.getQueryData<CustomerDto>(["customers", "detail", id]) ??
    queryClient
      .getQueriesData<InfiniteData<CustomerPageDto>>({ queryKey: ["customers", "list"] })
      .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
      .find((customer) => customer.id === id)
  );
}

/** The customers whose star is still queued, and that `fetchedCustomers` therefore lacks. */
export function useQueuedStars(fetchedCustomers: readonly CustomerDto[] = []): CustomerDto[] {
  const queryClient = useQueryClient();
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
        : findCachedCustomer(queryClient, id);
      return customer ? [{ ...customer, watched: true }] : [];
    });
}
