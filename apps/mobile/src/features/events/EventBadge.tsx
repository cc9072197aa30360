import type { ReactNode } from "react";
import { Badge } from "@/components/display/Badge";
import { SyncBadge } from "@/components/display/SyncBadge";
import { useSession } from "@/lib/session/account-context";
import type { PendingEvent } from "./event-queries";
import { getAttendeeStatus, STATUS_BADGES } from "./event-status";

type EventBadgeProps = {
  event: PendingEvent;
  /** Whose schedule the event is shown on. Default: the signed-in user. */
  personId?: string;
  fallback?: ReactNode;
};

/** The one status that matters most on a schedule. */
export function EventBadge({ event, personId, fallback }: EventBadgeProps): ReactNode {
  const { user } = useSession();
  const userId = personId || user.id;
  const status = getAttendeeStatus(event, userId);
  if (event.syncStatus) return <SyncBadge status={event.syncStatus} />;
  if (event.workLogId && userId === user.id) return <Badge label="Logged" tone="success" />;
  if (status === "invited" || status === "declined") return <Badge {...STATUS_BADGES[status]} />;
  return fallback;
}
