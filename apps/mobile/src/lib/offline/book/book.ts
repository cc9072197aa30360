import type { ContactDto } from "@roundbook/backend/contacts/dto/contact.dto";
import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { ManifestDto } from "@roundbook/backend/sync/dto/manifest.dto";
import type { VisitDto } from "@roundbook/backend/visits/dto/visit.dto";
import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import { type BookList, getBucketIndex } from "@roundbook/domain/book";
import type { BookCustomer, Bucket, Lists } from "./bucket.ts";
import {
  type Comparator,
  CUSTOMER_ORDERS,
  EVENT_ORDER,
  OPPORTUNITY_ORDER,
  orderAscending,
  orderByName,
  orderDescending,
  VISIT_ORDER,
} from "./ordering.ts";
import { computeOnce, runInSlices } from "./scheduling.ts";

export type BookCoverage = Pick<ManifestDto, "eventsFrom" | "eventsTo" | "truncatedLists">;

/**
 * An immutable copy of the user's records, with every list in the server's order.
 * A method returns undefined when the book does not hold the answer.
 */
export class Book {
  readonly listCustomers = computeOnce(() =>
    this.buckets.flatMap((bucket) => bucket.getCustomers()).sort(CUSTOMER_ORDERS.name),
  );
  /** Cancelled and declined ones included. */
  readonly listEvents = this.defineList("events", EVENT_ORDER);
  /** The open ones of the user, and of the book's customers. */
  readonly listOpportunities = this.defineList("opportunities", OPPORTUNITY_ORDER);
  /** The open ones of the user, and of the book's customers. */
  readonly listFollowUps = this.defineList(
    "followUps",
    orderAscending((row) => row.dueOn),
  );
  readonly listStages = this.defineList(
    "stages",
    orderAscending((row) => row.sortOrder),
  );
  readonly listGroups = this.defineList(
    "groups",
    orderAscending((row) => row.sortOrder),
  );
  readonly listUsers = this.defineList(
    "users",
    orderByName((row) => row.displayName),
  );

  constructor(
    readonly buckets: readonly Bucket[],
    readonly coverage: BookCoverage,
  ) {}

  get isPartial(): boolean {
    const isTrimmed = this.buckets.some(({ stored }) => stored.isTrimmed);
    return isTrimmed || this.coverage.truncatedLists.length > 0;
  }

  get size(): number {
    return this.buckets.reduce((sum, bucket) => sum + bucket.size, 0);
  }

  hasWholeList(list: Exclude<BookList, "customers">): boolean {
    return !this.coverage.truncatedLists.includes(list);
  }

  /** `from` and `to` are timestamps in UTC. */
  hasEventsBetween(from: string, to: string): boolean {
    const { eventsFrom, eventsTo } = this.coverage;
    return this.hasWholeList("events") && eventsFrom <= from && to <= eventsTo;
  }

  findBucket(recordId: string): Bucket | undefined {
    const index = getBucketIndex(recordId);
    return this.buckets.find(({ stored }) => stored.index === index);
  }

  findCustomer(id: string): BookCustomer | undefined {
    const customers = this.findBucket(id)?.getCustomers();
    return customers?.find((customer) => customer.id === id);
  }

  findEvent(id: string): EventDto | undefined {
    const events = this.findBucket(id)?.getLists().events;
    return events?.find((event) => event.id === id);
  }

  /** The part of `rows` that belongs to a customer of the book. */
  filterByCustomer<Row extends { customerId: string | null }>(
    customerId: string,
    rows: readonly Row[] = [],
  ): Row[] | undefined {
    return this.findCustomer(customerId) && rows.filter((row) => row.customerId === customerId);
  }

  listContacts(customerId: string): ContactDto[] | undefined {
    const contacts = this.findBucket(customerId)?.getDetails().contacts;
    return this.filterByCustomer(customerId, contacts)?.sort(orderByName((row) => row.name));
  }

  listLatestVisits(customerId: string): VisitDto[] | undefined {
    const visits = this.findBucket(customerId)?.getDetails().visits;
    return this.filterByCustomer(customerId, visits)?.sort(VISIT_ORDER);
  }

  listWorkLogs(eventId: string): WorkLogDto[] | undefined {
    const logs = this.findEvent(eventId) && this.findBucket(eventId)?.getDetails().workLogs;
    const eventLogs = logs?.filter((log) => log.eventId === eventId);
    return eventLogs?.sort(orderDescending((row) => row.occurredAt));
  }

  /** Decodes ahead of use what Home and the schedule read. */
  preloadLists(): Promise<void> {
    return runInSlices(this.buckets, (bucket) => bucket.getLists());
  }

  /** Decodes and sorts ahead of use what a search reads. */
  async preloadCustomers(): Promise<void> {
    await runInSlices(this.buckets, (bucket) => bucket.getCustomers());
    this.listCustomers();
  }

  private defineList<Kind extends keyof Lists>(
    kind: Kind,
    order: Comparator<Lists[Kind][number]>,
  ): () => Lists[Kind][number][] {
    const getRows = (bucket: Bucket): Lists[Kind][number][] => bucket.getLists()[kind];
    return computeOnce(() => this.buckets.flatMap(getRows).sort(order));
  }
}
