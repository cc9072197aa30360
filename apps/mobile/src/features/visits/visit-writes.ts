import type { VisitDto } from "@roundbook/backend/visits/dto/visit.dto";
import { type QueuedWrite, UNSENT_VERSION } from "../../lib/offline/outbox-item";
import { formatWorkLogText, toWorkLogValues } from "../work-logs/work-log-values";
import { buildVisitEffectPreviews, type LoggingContext } from "./visit-previews";

export type VisitValues = Pick<VisitDto, "visitedAt" | "summary">;

export type VisitedCustomer = { id: string; name: string };

export function buildCreateVisitWrite(
  id: string,
  customer: VisitedCustomer,
  { visitedAt, summary }: VisitValues,
  context: LoggingContext,
): QueuedWrite {
  const visit: VisitDto = {
    id,
    customerId: customer.id,
    workLogId: null,
    eventId: null,
    eventTitle: null,
    authorId: context.author.id,
    authorName: context.author.displayName,
    visitedAt,
    summary,
    outcome: null,
    nextStep: null,
    nextStepAt: null,
    updatedAt: UNSENT_VERSION,
  };
  return {
    method: "POST",
    path: `/customers/${customer.id}/visits`,
    body: { id, visitedAt, summary },
    resource: "visit",
    recordId: id,
    dependsOn: [customer.id],
    title: `Visit: ${customer.name}`,
    text: summary,
    record: { resource: "visit", fields: { ...visit, customerName: customer.name } },
    previews: [
      { resource: "visit", recordId: id, fields: visit, isNew: true },
      ...buildVisitEffectPreviews(visit, context),
    ],
  };
}

/** `visit.updatedAt` is the version that the edit started from. */
export function buildUpdateVisitWrite(
  visit: VisitDto,
  customer: VisitedCustomer,
  changes: Partial<VisitValues>,
  context: LoggingContext,
): QueuedWrite {
  const { id, workLogId, updatedAt } = visit;
  const editedVisit = { ...visit, ...changes };
  return {
    method: "PATCH",
    // A log's visit is edited through the log, so that both kinds of edit share one version chain.
    path: workLogId ? `/work-logs/${workLogId}` : `/visits/${id}`,
    resource: workLogId ? "workLog" : "visit",
    body: { ...changes, updatedAt },
    recordId: id,
    title: `Edit visit: ${customer.name}`,
    text: formatWorkLogText(toWorkLogValues(editedVisit)),
    record: { resource: "visit", fields: { ...editedVisit, customerName: customer.name } },
    previews: [
      { resource: "visit", recordId: id, fields: changes },
      { resource: "workLog", recordId: id, fields: changes },
      ...(changes.visitedAt ? buildVisitEffectPreviews(editedVisit, context) : []),
    ],
  };
}
