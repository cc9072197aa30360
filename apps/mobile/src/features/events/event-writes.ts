import type { AttendeeDto, EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { ReplyStatus } from "@roundbook/domain/events";
import {
  type QueuedWrite,
  type RecordPreview,
  UNSENT_VERSION,
} from "../../lib/offline/outbox-item";
import type { EventValues } from "./event-values";

type Person = { id: string; displayName: string };

type EventWriteInput = {
  values: EventValues;
  /** Names the invitees until the server answers. */
  colleagues?: readonly Person[];
};

function replaceEmptyWithNull(values: Partial<EventValues>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, value === "" ? null : value]),
  );
}

function buildBody({ customerName, opportunityTitle, ...values }: Partial<EventValues>): object {
  return replaceEmptyWithNull(values);
}

function buildPreviewFields({ inviteeIds, updatedAt, ...values }: Partial<EventValues>): object {
  return replaceEmptyWithNull(
    values.opportunityId === "" ? { ...values, opportunityTitle: "" } : values,
  );
}

function buildInvitees(
  { values, colleagues = [] }: EventWriteInput,
  keptAttendees: readonly AttendeeDto[],
): AttendeeDto[] {
  return values.inviteeIds.map(
    (userId) =>
      keptAttendees.find((attendee) => attendee.userId === userId) ?? {
        userId,
        displayName: colleagues.find(({ id }) => id === userId)?.displayName ?? "",
        status: "invited",
        respondedAt: null,
      },
  );
}

function describeWrite(
  id: string,
  values: EventValues,
): Omit<QueuedWrite, "method" | "path" | "previews"> {
  return {
    resource: "event",
    recordId: id,
    title: `Event: ${values.title}`,
    text: [values.title, values.customerName, values.location].filter(Boolean).join("\n"),
  };
}

export function buildCreateEventWrite(
  input: EventWriteInput & { id: string; organizer: Person; followUpId?: string },
): QueuedWrite {
  const { id, values, organizer, followUpId = "" } = input;
  const fields: Partial<EventDto> = {
    ...buildPreviewFields(values),
    id,
    organizerId: organizer.id,
    organizerName: organizer.displayName,
    attendees: [
      {
        userId: organizer.id,
        displayName: organizer.displayName,
        status: "accepted",
        respondedAt: null,
      },
      ...buildInvitees(input, []),
    ],
    workLogId: null,
    cancelledAt: null,
    updatedAt: UNSENT_VERSION,
  };
  const previews: RecordPreview[] = [{ resource: "event", recordId: id, fields, isNew: true }];
  if (followUpId) {
    previews.push({
      resource: "followUp",
      recordId: followUpId,
      fields: { scheduledEventId: id, scheduledStartAt: values.startAt },
    });
  }
  return {
    ...describeWrite(id, values),
    method: "POST",
    path: "/events",
    body: { ...buildBody(values), id, followUpId: followUpId || null },
    dependsOn: [values.customerId, followUpId].filter(Boolean),
    record: { resource: "event", fields: fields as EventDto },
    previews,
  };
}

export function buildUpdateEventWrite(
  input: EventWriteInput & { event: EventDto; changedValues: Partial<EventValues> },
): QueuedWrite {
  const { event, values, changedValues } = input;
  const hasNewTime = "startAt" in changedValues || "endAt" in changedValues;
  const attendees = [
    ...event.attendees.filter(({ userId }) => userId === event.organizerId),
    ...buildInvitees(input, hasNewTime ? [] : event.attendees),
  ];
  const fields = { ...buildPreviewFields(changedValues), attendees };
  return {
    ...describeWrite(event.id, values),
    method: "PATCH",
    path: `/events/${event.id}`,
    body: { ...buildBody(changedValues), updatedAt: values.updatedAt },
    dependsOn: [values.customerId].filter(Boolean),
    record: { resource: "event", fields: { ...event, ...fields } },
    previews: [{ resource: "event", recordId: event.id, fields }],
  };
}

export function buildReplyWrite(event: EventDto, userId: string, status: ReplyStatus): QueuedWrite {
  const attendees = event.attendees.map((attendee) =>
    attendee.userId === userId ? { ...attendee, status } : attendee,
  );
  return {
    method: "POST",
    path: `/events/${event.id}/respond`,
    body: { status },
    resource: "event",
    recordId: event.id,
    title: `${status === "accepted" ? "Accept" : "Decline"}: ${event.title}`,
    previews: [{ resource: "event", recordId: event.id, fields: { attendees } }],
  };
}
