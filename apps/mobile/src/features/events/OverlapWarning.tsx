import { hasOverlap, type TimeSpan } from "@roundbook/domain/events";
import type { ReactNode } from "react";
import { Notice } from "@/components/display/Notice";
import { toLocalDate } from "@/lib/format/dates";
import { formatCount } from "@/lib/format/numbers";
import { useSession } from "@/lib/session/account-context";
import { useEventsQuery } from "./event-queries";
import { isParticipant } from "./event-status";
import { formatEventHours } from "./event-times";

const MAX_LISTED_OVERLAPS = 3;

/** Names the user's other events during `span`. An overlap never blocks anything. */
export function OverlapWarning({ span, eventId }: { span: TimeSpan; eventId: string }): ReactNode {
  const { user } = useSession();
  const { events = [] } = useEventsQuery({
    from: toLocalDate(new Date(span.startAt)),
    to: toLocalDate(new Date(span.endAt)),
  });
  const overlaps = events.filter(
    (event) => event.id !== eventId && isParticipant(event, user.id) && hasOverlap(event, span),
  );
  if (overlaps.length === 0) return null;
  const lines = overlaps
    .slice(0, MAX_LISTED_OVERLAPS)
    .map((event) => `${event.title}, ${formatEventHours(event)}`);
  return (
    <Notice
      tone="warning"
      message={`Overlaps ${formatCount(overlaps.length, "other event")}`}
      detail={lines.join("\n")}
    />
  );
}
