import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { EventType } from "@roundbook/domain/events";

/** The event form's values. "" means none; the two names are only for display. */
export type EventValues = {
  title: string;
  type: EventType;
  startAt: string;
  endAt: string;
  customerId: string;
  customerName: string;
  opportunityId: string;
  opportunityTitle: string;
  location: string;
  inviteeIds: string[];
  /** Only when editing. */
  updatedAt?: string;
};

export function toEventValues(event: EventDto): EventValues {
  return {
    title: event.title,
    type: event.type,
    startAt: event.startAt,
    endAt: event.endAt,
    customerId: event.customerId ?? "",
    customerName: event.customerName ?? "",
    opportunityId: event.opportunityId ?? "",
    opportunityTitle: event.opportunityTitle ?? "",
    location: event.location ?? "",
    inviteeIds: event.attendees
      .map(({ userId }) => userId)
      .filter((id) => id !== event.organizerId),
    updatedAt: event.updatedAt,
  };
}
