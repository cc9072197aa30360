import type { EventFields } from "./events.repository.ts";

/** What a PATCH really changes: a request may name fields with their stored values. */
export type EventEdit = { changes: Partial<EventFields>; addedIds: string[]; removedIds: string[] };

type EventState = EventFields & { inviteeIds: string[] };

const FIELD_NAMES = [
  "title",
  "type",
  "startAt",
  "endAt",
  "customerId",
  "opportunityId",
  "location",
] as const satisfies (keyof EventFields)[];

export function diffEvent(stored: EventState, requested: Partial<EventState>): EventEdit {
  const { inviteeIds = stored.inviteeIds } = requested;
  const changedNames = FIELD_NAMES.filter(
    (name) => requested[name] !== undefined && requested[name] !== stored[name],
  );
  return {
    changes: Object.fromEntries(changedNames.map((name) => [name, requested[name]])),
    addedIds: inviteeIds.filter((userId) => !stored.inviteeIds.includes(userId)),
    removedIds: stored.inviteeIds.filter((userId) => !inviteeIds.includes(userId)),
  };
}

export function isEmptyEdit({ changes, addedIds, removedIds }: EventEdit): boolean {
  return Object.keys(changes).length + addedIds.length + removedIds.length === 0;
}

export function hasNewTime({ changes }: EventEdit): boolean {
  return changes.startAt !== undefined || changes.endAt !== undefined;
}

/** Choosing an opportunity counts as choosing its customer, since guests get to read both. */
export function hasNewCustomerChoice({ changes }: EventEdit): boolean {
  return changes.customerId !== undefined || Boolean(changes.opportunityId);
}
