import type { WatchedCustomerDto } from "@roundbook/backend/customers/dto/watched-customer.dto";
import { isFuture } from "date-fns/isFuture";
import type { Book } from "@/lib/offline/book/book";
import { type CachedCopy, mergeRows } from "@/lib/offline/book/merge-rows";
import { CUSTOMER_ORDERS } from "@/lib/offline/book/ordering";

/** The book holds no history and only the user's own events, so cached rows supply the rest. */
export function mergeWatchList(
  book: Book,
  cached: CachedCopy<WatchedCustomerDto[]>,
): WatchedCustomerDto[] {
  const cachedRows = new Map(cached.data?.map((row) => [row.id, row]));
  const comingEvents = book
    .listEvents()
    .filter((event) => !event.cancelledAt && isFuture(event.endAt));
  const bookRows = book
    .listCustomers()
    .filter(({ watched }) => watched)
    .map((customer): WatchedCustomerDto => {
      const { recentActivity = [], nextEvent } = cachedRows.get(customer.id) ?? {};
      const ownEvent = comingEvents.find(({ customerId }) => customerId === customer.id);
      const teamEvent = nextEvent && !book.findEvent(nextEvent.id) ? nextEvent : null;
      return {
        ...customer,
        recentActivity,
        nextEvent: ownEvent ? { ...ownEvent, customerId: customer.id } : teamEvent,
      };
    });
  return mergeRows(bookRows, cached, {
    isCovered: () => !book.isPartial,
    order: CUSTOMER_ORDERS.name,
  });
}
