import { parseJson } from "./json-storage";
import type { OutboxItem } from "./outbox-item";

/** What the Outbox screen needs to reopen a draft whose form is a sheet. */
export type DraftSheet =
  | { name: "visit"; customer: { id: string; name: string }; visitId?: string }
  | { name: "stageReport"; opportunityId: string; stageId: string }
  | { name: "handover"; customerId: string };

/** A half-written form. */
export type Draft = {
  /** The form's `draftKey`. */
  id: string;
  title: string;
  subtitle?: string;
  /** The form's text fields, for reading and copying. */
  text: string;
  savedAt: string;
  /** The route of the form, or of the screen under its sheet. */
  pathname: string;
  sheet?: DraftSheet;
  changedValues: Record<string, unknown>;
  /** The changed fields and the record's updatedAt as they were when the editing started. */
  originalValues: Record<string, unknown>;
};

/** Newest first. */
export function compareDrafts(a: Draft, b: Draft): number {
  return b.savedAt.localeCompare(a.savedAt);
}

export function parseDraft(json: string, id: string): Draft | undefined {
  const draft = parseJson<Draft>(json);
  return draft?.id === id ? draft : undefined;
}

/** The drafts that remain when the app is killed while a saved form waits for the server. */
export function findQueuedDraftIds(
  drafts: readonly Draft[],
  items: readonly OutboxItem[],
): string[] {
  return drafts
    .filter(({ id, savedAt }) =>
      items.some(({ draft }) => draft?.id === id && draft.savedAt === savedAt),
    )
    .map(({ id }) => id);
}
