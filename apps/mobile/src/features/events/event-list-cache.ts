import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { QueryClient } from "@tanstack/react-query";

/** The prefix of every query whose data is a list of events. */
export const EVENT_LISTS_KEY = ["events"];

/** The newest copy of an event in any cached list. Lists and the detail share one DTO. */
export function findListedEvent(
  queryClient: QueryClient,
  id: string,
): { event: EventDto; fetchedAt: number } | undefined {
  const copies = queryClient
    .getQueryCache()
    .findAll({ queryKey: EVENT_LISTS_KEY })
    .flatMap(({ state }) => {
      const event = (state.data as EventDto[] | undefined)?.find((item) => item.id === id);
      return event ? [{ event, fetchedAt: state.dataUpdatedAt }] : [];
    });
  return copies.sort((a, b) => b.fetchedAt - a.fetchedAt)[0];
}

export function removeListedEvent(queryClient: QueryClient, id: string): void {
  // An updater that returns undefined leaves its query untouched.
  queryClient.setQueriesData<EventDto[]>({ queryKey: EVENT_LISTS_KEY }, (events) =>
    events?.some((event) => event.id === id)
      ? events.filter((event) => event.id !== id)
      : undefined,
  );
}
