import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import { getEarlierTimestamp } from "@roundbook/domain/work-logs";
import { type QueuedWrite, UNSENT_VERSION } from "../../lib/offline/outbox-item";
import type { LoggingContext } from "../visits/visit-previews";
import { buildEditedLogPreviews, buildNewLogPreviews } from "./work-log-previews";
import {
  formatWorkLogText,
  mergeWorkLogValues,
  toWorkLogFields,
  type WorkLogFields,
  type WorkLogValues,
} from "./work-log-values";

type LoggedEvent = Pick<EventDto, "id" | "title" | "startAt" | "customerId" | "customerName">;

type NewLogInput = { id: string; event: LoggedEvent; values: WorkLogValues; writtenAt: string };

type EditedLogInput = {
  log: WorkLogDto;
  values: WorkLogValues;
  changedValues: Partial<WorkLogValues>;
};

export function buildCreateWorkLogWrite(
  { id, event, values, writtenAt }: NewLogInput,
  context: LoggingContext,
): QueuedWrite {
  const fields = toWorkLogFields(values) as WorkLogFields;
  const log: WorkLogDto = {
    ...fields,
    id,
    eventId: event.id,
    eventTitle: event.title,
    customerId: event.customerId,
    customerName: event.customerName,
    authorId: context.author.id,
    authorName: context.author.displayName,
    writtenAt,
    occurredAt: getEarlierTimestamp(event.startAt, writtenAt),
    createdAt: writtenAt,
    updatedAt: UNSENT_VERSION,
  };
  return {
    method: "POST",
    path: `/events/${event.id}/work-logs`,
    body: { ...fields, id, writtenAt },
    resource: "workLog",
    recordId: id,
    dependsOn: [event.id],
    title: `Work log: ${event.title}`,
    text: formatWorkLogText(values),
    record: { resource: "workLog", fields: log },
    previews: buildNewLogPreviews(log, context),
  };
}

export function buildUpdateWorkLogWrite(
  { log, values, changedValues }: EditedLogInput,
  context: LoggingContext,
): QueuedWrite {
  const changes = toWorkLogFields(changedValues);
  return {
    method: "PATCH",
    path: `/work-logs/${log.id}`,
    body: { ...changes, updatedAt: values.updatedAt },
    resource: "workLog",
    recordId: log.id,
    title: log.eventTitle ? `Edit work log: ${log.eventTitle}` : "Edit work log",
    text: formatWorkLogText(values),
    record: { resource: "workLog", fields: { ...log, ...changes } },
    previews: buildEditedLogPreviews(log, changes, context),
  };
}

/** Adds a log that was refused as `already_logged` to the author's stored one. */
export function buildMergeWorkLogWrite(
  storedLog: WorkLogDto,
  addedValues: WorkLogValues,
  context: LoggingContext,
): QueuedWrite {
  const values = mergeWorkLogValues(storedLog, addedValues);
  return buildUpdateWorkLogWrite({ log: storedLog, values, changedValues: values }, context);
}
