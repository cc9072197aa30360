import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { DateRange } from "@roundbook/domain/dates";
import { hasOverlap } from "@roundbook/domain/events";
import { useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { isFuture } from "date-fns/isFuture";
import { hasErrorCode } from "@/lib/api/api-error";
import { eventsApi } from "@/lib/api/resources/events";
import { useApiQuery } from "@/lib/api/use-api-query";
import type { Book } from "@/lib/offline/book/book";
import { mergeRows } from "@/lib/offline/book/merge-rows";
import { EVENT_ORDER } from "@/lib/offline/book/ordering";
import { useBook } from "@/lib/offline/book/use-book-copy";
import type { WithSyncStatus } from "@/lib/offline/pending-records";
import { usePendingList, usePendingRecord, useUnsentItems } from "@/lib/offline/use-outbox";
import { useSession } from "@/lib/session/account-context";
import { getFetchRange } from "../schedule/schedule-ranges";
import { EVENT_LISTS_KEY, findListedEvent, removeListedEvent } from "./event-list-cache";
import { getAttendeeStatus } from "./event-status";
import { toLocalSpan } from "./event-times";

export type PendingEvent = WithSyncStatus<EventDto>;

export type EventsResult = {
  query: UseQueryResult<EventDto[]>;
  events: PendingEvent[] | undefined;
};

function listScheduledEvents(book: Book, isListed: (event: EventDto) => boolean): EventDto[] {
  return book.listEvents().filter((event) => !event.cancelledAt && isListed(event));
}

/** The list with queued writes applied, which can move an event into it or out of it. */
function usePendingEvents(
  query: UseQueryResult<EventDto[]>,
  isListed: (event: EventDto) => boolean,
): EventsResult {
  const queryClient = useQueryClient();
  const book = useBook();
  const editedIds = useUnsentItems()
    .filter(({ resource, method }) => resource === "event" && method === "PATCH")
    .map(({ recordId }) => recordId);
  const editedElsewhere = [...new Set(editedIds)]
    .filter((id) => !query.data?.some((event) => event.id === id))
    .flatMap((id) => findListedEvent(queryClient, id)?.event ?? book?.findEvent(id) ?? []);
  const data = query.data && [...query.data, ...editedElsewhere];
  const events = usePendingList("event", { data, dataUpdatedAt: query.dataUpdatedAt }, () => true)
    ?.filter(isListed)
    .sort((a, b) => a.startAt.localeCompare(b.startAt) || a.id.localeCompare(b.id));
  return { query, events: data || events?.length ? events : undefined };
}

/** Shows a list's copy while that is newer, so a listed event opens at once, and offline. */
export function useEventQuery(id: string): {
  query: UseQueryResult<EventDto>;
  event: PendingEvent | undefined;
} {
  const queryClient = useQueryClient();
  const query = useApiQuery<EventDto>({
    queryKey: ["event", id],
    queryFn: () =>
      eventsApi.getEvent(id).catch((error: unknown) => {
        if (hasErrorCode(error, "not_found")) removeListedEvent(queryClient, id);
        throw error;
      }),
    readFromBook: (book) => book.findEvent(id),
  });
  const listed = findListedEvent(queryClient, id);
  const newest =
    listed && listed.fetchedAt > query.dataUpdatedAt
      ? { data: listed.event, dataUpdatedAt: listed.fetchedAt }
      : query;
  return { query, event: usePendingRecord("event", id, newest) };
}

/**
 * One person's events on these days of the device, declined ones included. The request covers the
 * surrounding month, so that Home and the day, week and month views share one cached result.
 */
export function useEventsQuery(range: DateRange, personId?: string): EventsResult {
  const { user, company } = useSession();
  const userId = personId || user.id;
  const { startAt: from, endAt: to } = toLocalSpan(getFetchRange(range, company.weekStart));
  const query = useApiQuery({
    queryKey: [...EVENT_LISTS_KEY, { userId, from, to }],
    queryFn: () => eventsApi.listEvents({ userId, from, to, includeDeclined: true }),
    readFromBook: (book) =>
      userId === user.id && book.hasEventsBetween(from, to)
        ? listScheduledEvents(book, (event) => hasOverlap(event, { startAt: from, endAt: to }))
        : undefined,
  });
  const span = toLocalSpan(range);
  return usePendingEvents(
    query,
    (event) => hasOverlap(event, span) && getAttendeeStatus(event, userId) !== undefined,
  );
}

export function useInvitationsQuery(): EventsResult {
  const { user } = useSession();
  const isListed = (event: EventDto): boolean =>
    getAttendeeStatus(event, user.id) === "invited" && isFuture(event.endAt);
  const query = useApiQuery({
    queryKey: [...EVENT_LISTS_KEY, "invitations"],
    queryFn: eventsApi.listInvitations,
    readFromBook: (book) =>
      book.hasWholeList("events") ? listScheduledEvents(book, isListed) : undefined,
  });
  return usePendingEvents(query, isListed);
}

/** The customer's events that have not ended. */
export function useCustomerEventsQuery(customerId: string): EventsResult {
  const isListed = (event: EventDto): boolean =>
    event.customerId === customerId && isFuture(event.endAt);
  const query = useApiQuery({
    queryKey: [...EVENT_LISTS_KEY, { customerId }],
    queryFn: () => eventsApi.listComingCustomerEvents(customerId),
    mergeWithBook: (book, cached) =>
      mergeRows(listScheduledEvents(book, isListed), cached, {
        isCovered: ({ id }) => book.findEvent(id) !== undefined,
        order: EVENT_ORDER,
      }),
  });
  return usePendingEvents(query, isListed);
}
