import type { FollowUpDto } from "@roundbook/backend/follow-ups/dto/follow-up.dto";
import type { VisitDto } from "@roundbook/backend/visits/dto/visit.dto";
import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import { type RecordPreview, UNSENT_VERSION } from "../../lib/offline/outbox-item";
import {
  buildFollowUpDonePreview,
  buildVisitEffectPreviews,
  type LoggingContext,
} from "../visits/visit-previews";
import type { WorkLogFields } from "./work-log-values";

function buildVisitPreviews(log: WorkLogDto, context: LoggingContext): RecordPreview[] {
  const { customerId, customerName, occurredAt, writtenAt, createdAt, ...sharedFields } = log;
  if (!customerId) return [];
  const visit: VisitDto = { ...sharedFields, customerId, workLogId: log.id, visitedAt: occurredAt };
  return [
    { resource: "visit", recordId: log.id, fields: visit, isNew: true },
    ...buildVisitEffectPreviews(visit, context),
  ];
}

function buildOpenFollowUpPreview(
  log: WorkLogDto,
  dueOn: string,
  { followUps }: LoggingContext,
): RecordPreview {
  const followUp: FollowUpDto = {
    id: log.id,
    ownerId: log.authorId,
    ownerName: log.authorName,
    customerId: log.customerId,
    customerName: log.customerName,
    eventId: log.eventId,
    eventTitle: log.eventTitle,
    scheduledEventId: null,
    scheduledStartAt: null,
    updatedAt: UNSENT_VERSION,
    ...followUps.find(({ id }) => id === log.id),
    nextStep: log.nextStep,
    dueOn,
    doneAt: null,
  };
  return { resource: "followUp", recordId: log.id, fields: followUp, isNew: true };
}

/** A new log shows on its event, as a visit and as a follow-up, and can fulfil other follow-ups. */
export function buildNewLogPreviews(log: WorkLogDto, context: LoggingContext): RecordPreview[] {
  return [
    { resource: "workLog", recordId: log.id, fields: log, isNew: true },
    { resource: "event", recordId: log.eventId, fields: { workLogId: log.id } },
    ...buildVisitPreviews(log, context),
    ...(log.nextStepAt ? [buildOpenFollowUpPreview(log, log.nextStepAt, context)] : []),
    ...context.followUps
      .filter(({ scheduledEventId }) => scheduledEventId === log.eventId)
      .map(({ id }) => buildFollowUpDonePreview(id, log.occurredAt)),
  ];
}

function buildEditedFollowUpPreview(
  log: WorkLogDto,
  changes: Partial<WorkLogFields>,
  context: LoggingContext,
): RecordPreview {
  const editedLog = { ...log, ...changes };
  if (editedLog.nextStepAt === log.nextStepAt) {
    return { resource: "followUp", recordId: log.id, fields: { nextStep: editedLog.nextStep } };
  }
  // A preview cannot remove a record, so a follow-up that lost its date is hidden as done.
  return editedLog.nextStepAt
    ? buildOpenFollowUpPreview(editedLog, editedLog.nextStepAt, context)
    : buildFollowUpDonePreview(log.id, log.occurredAt);
}

export function buildEditedLogPreviews(
  log: WorkLogDto,
  changes: Partial<WorkLogFields>,
  context: LoggingContext,
): RecordPreview[] {
  return [
    { resource: "workLog", recordId: log.id, fields: changes },
    { resource: "visit", recordId: log.id, fields: changes },
    buildEditedFollowUpPreview(log, changes, context),
  ];
}
