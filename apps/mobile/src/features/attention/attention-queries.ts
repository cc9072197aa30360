import type { AttentionItemDto } from "@roundbook/backend/attention/dto/attention.dto";
import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import { isFuture } from "date-fns/isFuture";
import { figuresApi } from "@/lib/api/resources/figures";
import { type PagedQuery, usePagedQuery } from "@/lib/api/use-api-query";
import { usePendingList } from "@/lib/offline/use-outbox";

type AttentionResult = {
  query: PagedQuery<AttentionItemDto>;
  items: AttentionItemDto[] | undefined;
};

function isCoveredBy(item: AttentionItemDto, { customerId, opportunityId }: EventDto): boolean {
  const isAboutOtherOpportunity =
    item.opportunityId && opportunityId && item.opportunityId !== opportunityId;
  return item.customerId === customerId && !isAboutOtherOpportunity;
}

/** Leaves out what an event queued on this device covers, as the server will once it has the event. */
export function useAttentionQuery(): AttentionResult {
  const query = usePagedQuery({
    queryKey: ["attention"],
    fetchPage: figuresApi.listAttentionItems,
  });
  const queuedEvents = usePendingList<EventDto>(
    "event",
    { data: [], dataUpdatedAt: query.dataUpdatedAt },
    (event) => isFuture(event.endAt),
  );
  const items = query.data?.filter(
    (item) => !queuedEvents?.some((event) => isCoveredBy(item, event)),
  );
  return { query, items };
}
