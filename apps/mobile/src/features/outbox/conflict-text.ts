import type { EventDto } from "@roundbook/backend/events/dto/event.dto";
import type { VisitDto } from "@roundbook/backend/visits/dto/visit.dto";
import { EVENT_TYPE_LABELS } from "@roundbook/domain/events";
import { formatDateTime, formatFullDate } from "@/lib/format/dates";

/** A visit has every editable field of a work log too. */
type EditedRecord = EventDto & VisitDto;

type FieldFormat = [label: string, formatValue: (record: EditedRecord) => string | null];

function formatInvitees({ attendees, organizerId }: EditedRecord): string {
  return attendees
    .filter(({ userId }) => userId !== organizerId)
    .map(({ displayName }) => displayName)
    .join(", ");
}

/** Keyed by the field's name in a request body. */
const FIELD_FORMATS: Record<string, FieldFormat> = {
  title: ["Title", ({ title }) => title],
  type: ["Type", ({ type }) => EVENT_TYPE_LABELS[type]],
  startAt: ["Start", ({ startAt }) => formatDateTime(startAt)],
  endAt: ["End", ({ endAt }) => formatDateTime(endAt)],
  customerId: ["Customer", ({ customerName }) => customerName],
  opportunityId: ["Opportunity", ({ opportunityTitle }) => opportunityTitle],
  location: ["Location", ({ location }) => location],
  inviteeIds: ["Invitees", formatInvitees],
  summary: ["Summary", ({ summary }) => summary],
  outcome: ["Outcome", ({ outcome }) => outcome],
  nextStep: ["Next step", ({ nextStep }) => nextStep],
  nextStepAt: ["Next-step date", ({ nextStepAt }) => nextStepAt && formatFullDate(nextStepAt)],
  visitedAt: ["Visited", ({ visitedAt }) => formatDateTime(visitedAt)],
};

/** One line for each field of `record` that the edit's `body` sets. */
export function formatEditedFields(record: object, body: object = {}): string {
  return Object.entries(FIELD_FORMATS)
    .filter(([name]) => name in body)
    .map(([, [label, formatValue]]) => `${label}: ${formatValue(record as EditedRecord) || "—"}`)
    .join("\n");
}
