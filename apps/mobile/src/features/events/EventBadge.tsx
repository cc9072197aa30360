import type { ReactNode } from "react";
import { Badge } from "@/components/display/Badge";
import { SYNC_BADGES } from "@/components/display/SyncBadge";
import { useSession } from "@/lib/session/account-context";
import type { PendingEvent } from "./event-queries";
import { getAttendeeStatus, STATUS_BADGES, type StatusBadge } from "./event-status";

/** The one status that matters most on the schedule of `personId`, by default the user's own. */
export function useEventBadge(event: PendingEvent, personId?: string): StatusBadge | undefined {
  const { user } = useSession();
  const userId = personId ?? user.id;
  const status = getAttendeeStatus(event, userId);
  if (event.syncStatus) return SYNC_BADGES[event.syncStatus];
  if (event.workLogId && userId === user.id) return { label: "Logged", tone: "success" };
  return status === "invited" || status === "declined" ? STATUS_BADGES[status] : undefined;
}

export function EventBadge({
  event,
  fallback,
}: {
  event: PendingEvent;
  fallback?: ReactNode;
}): ReactNode {
  const badge = useEventBadge(event);
  return badge ? <Badge {...badge} /> : fallback;
}
