import { useEffect, useState } from "react";
import { useAccount } from "@/lib/session/account-context";

/** `recordId` is the log's id for an edit, and the event's id for a new log. */
export function getDraftKey(recordId: string): string {
  return `work-log:${recordId}`;
}

/** Whether a new log for the event was left half-written. Undefined until storage has answered. */
export function useHasNewLogDraft(eventId: string): boolean | undefined {
  const { drafts } = useAccount();
  const [hasDraft, setHasDraft] = useState<boolean>();
  useEffect(() => {
    void drafts
      .readValue(getDraftKey(eventId))
      .then((draft = {}) => setHasDraft(Object.keys(draft).length > 0));
  }, [drafts, eventId]);
  return hasDraft;
}
