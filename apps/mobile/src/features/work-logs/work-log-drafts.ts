import { useAccount } from "@/lib/session/account-context";

/** `recordId` is the log's id for an edit, and the event's id for a new log. */
export function getDraftKey(recordId: string): string {
  return `work-log:${recordId}`;
}

/** Whether a new log for the event was left half-written. */
export function useHasNewLogDraft(eventId: string): boolean {
  return useAccount().drafts.findEntry(getDraftKey(eventId)) !== undefined;
}
