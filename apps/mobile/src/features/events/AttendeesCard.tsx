import type { AttendeeDto } from "@roundbook/backend/events/dto/event.dto";
import { ATTENDEE_STATUSES } from "@roundbook/domain/events";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { Avatar } from "@/components/display/Avatar";
import { Badge } from "@/components/display/Badge";
import { Card } from "@/components/display/Card";
import { ListRow } from "@/components/display/ListRow";
import { useNow } from "@/lib/clock";
import { joinDetails } from "@/lib/format/text";
import { useSession } from "@/lib/session/account-context";
import { AttendanceSheet } from "./AttendanceSheet";
import type { PendingEvent } from "./event-queries";
import { STATUS_BADGES } from "./event-status";

const COLLAPSED_ROW_COUNT = 8;

/** "3 invited · 12 accepted" */
function summarizeStatuses(attendees: readonly AttendeeDto[]): string {
  return joinDetails(
    ATTENDEE_STATUSES.map((status) => {
      const count = attendees.filter((attendee) => attendee.status === status).length;
      return count > 0 && `${count} ${status}`;
    }),
  );
}

export function AttendeesCard({ event }: { event: PendingEvent }): ReactNode {
  const { attendees, organizerId } = event;
  const { user } = useSession();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isMarking, setIsMarking] = useState(false);
  const canMark = organizerId === user.id && !event.cancelledAt && new Date(event.startAt) <= now;
  const shownAttendees = isExpanded ? attendees : attendees.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card
      hasRows
      title={`Attendees (${attendees.length})`}
      action={
        canMark && (
          <Button
            variant="link"
            label="Mark attendance"
            needsConnection
            onPress={() => setIsMarking(true)}
          />
        )
      }
    >
      {shownAttendees.map(({ userId, displayName, status }) => (
        <ListRow
          key={userId}
          title={displayName}
          subtitle={joinDetails([
            userId === organizerId && "Organiser",
            userId === user.id && "You",
          ])}
          leading={<Avatar name={displayName} isRound />}
          trailing={<Badge {...STATUS_BADGES[status]} />}
        />
      ))}
      {shownAttendees.length < attendees.length && (
        <ListRow
          title={`Show all ${attendees.length}`}
          subtitle={summarizeStatuses(attendees)}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isMarking && <AttendanceSheet event={event} onClose={() => setIsMarking(false)} />}
    </Card>
  );
}
