import type { FollowUpDto } from "@roundbook/backend/follow-ups/dto/follow-up.dto";
import type { VisitDto } from "@roundbook/backend/visits/dto/visit.dto";
import { getZonedDate } from "@roundbook/domain/dates";
import type { RecordPreview } from "../../lib/offline/outbox-item";

/** What the device knows when a log or visit is written. */
export type LoggingContext = {
  author: { id: string; displayName: string };
  timeZone: string;
  /** The author's open follow-ups. */
  followUps: readonly FollowUpDto[];
  /** The customer's lastVisitAt. Undefined when the customer is not on this device. */
  lastVisitAt?: string | null;
};

/** A visit's effects on other records: the customer's last visit, and the follow-ups it fulfils. */
export function buildVisitEffectPreviews(
  { id, customerId, visitedAt }: Pick<VisitDto, "id" | "customerId" | "visitedAt">,
  { timeZone, followUps, lastVisitAt }: LoggingContext,
): RecordPreview[] {
  const visitedOn = getZonedDate(new Date(visitedAt), timeZone);
  const previews = followUps
    .filter(
      (followUp) =>
        followUp.id !== id && followUp.customerId === customerId && followUp.dueOn <= visitedOn,
    )
    .map((followUp) => buildFollowUpDonePreview(followUp.id, visitedAt));
  if (!lastVisitAt || lastVisitAt < visitedAt) {
    // The next due date depends on the group's interval, and arrives from the server.
    const fields = { lastVisitAt: visitedAt, visitDueOn: null };
    previews.push({ resource: "customer", recordId: customerId, fields, isDerived: true });
  }
  return previews;
}

export function buildFollowUpDonePreview(id: string, doneAt: string): RecordPreview {
  return { resource: "followUp", recordId: id, fields: { doneAt } };
}
