import { Book } from "./book";
import type { BookCustomer, Bucket } from "./bucket";
import { orderAscending } from "./ordering";
import { runInSlices } from "./scheduling";

/** Evicting to below the limit spares the next few syncs from recompressing the book. */
const TARGET_SHARE = 0.9;

/** When each customer was last opened on this device, by id. */
export type OpenTimes = ReadonlyMap<string, number>;

/** Least recently used first. A star or a coming event counts as a use at `now`. */
function listIdsByLastUse(book: Book, openTimes: OpenTimes, now: number): string[] {
  const comingEvents = book.listEvents().filter(({ endAt }) => Date.parse(endAt) > now);
  const scheduledIds = new Set(comingEvents.map(({ customerId }) => customerId));
  const getLastUseTime = ({ id, watched, updatedAt, lastVisitAt }: BookCustomer): number =>
    watched || scheduledIds.has(id)
      ? now
      : Math.max(
          openTimes.get(id) ?? 0,
          Date.parse(updatedAt),
          Date.parse(lastVisitAt ?? updatedAt),
        );
  return book
    .listCustomers()
    .map((customer) => ({ id: customer.id, lastUseTime: getLastUseTime(customer) }))
    .sort(orderAscending((row) => row.lastUseTime))
    .map(({ id }) => id);
}

/** Evicts customers until the book is within `maxSize` or has none left. */
export async function evictCustomers(
  book: Book,
  maxSize: number,
  openTimes: OpenTimes,
): Promise<Book> {
  if (book.size <= maxSize || book.listCustomers().length === 0) return book;
  const ids = listIdsByLastUse(book, openTimes, Date.now());
  const evictedCount = Math.ceil(ids.length * (1 - (TARGET_SHARE * maxSize) / book.size));
  const evictedIds = new Set(ids.slice(0, evictedCount));
  const buckets: Bucket[] = [];
  await runInSlices(book.buckets, (bucket) => buckets.push(bucket.omitCustomers(evictedIds)));
  return evictCustomers(new Book(buckets, book.coverage), maxSize, openTimes);
}
