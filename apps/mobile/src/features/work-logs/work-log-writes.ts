import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import { getEarlierTimestamp, WORK_LOG_RULES } from "@roundbook/domain/work-logs";
import { type QueuedWrite, UNSENT_VERSION } from "../../lib/offline/outbox-item";
import type { LoggingContext } from "../visits/visit-previews";
import { buildEditedLogPreviews, buildNewLogPreviews } from "./work-log-previews";
import {
  mergeWorkLogValues,
  toWorkLogFields,
  type WorkLogFields,
  type WorkLogValues,
} from "./work-log-values";

type NewLogInput = { id: string; event: EventDto; values: WorkLogValues; writtenAt: string };

type EditedLogInput = {
  log: WorkLogDto;
  values: WorkLogValues;
  changedValues: Partial<WorkLogValues>;
};

function formatTypedText({ summary, outcome, nextStep, nextStepAt }: WorkLogValues): string {
  const lines = [
    summary,
    outcome && `${WORK_LOG_RULES.outcome.label}: ${outcome}`,
    nextStep && `${WORK_LOG_RULES.nextStep.label}: ${nextStep}`,
    nextStepAt && `Next-step date: ${nextStepAt}`,
  ];
  return lines.filter(Boolean).join("\n");
}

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
    text: formatTypedText(values),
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
    text: formatTypedText(values),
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
