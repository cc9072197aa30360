import { Injectable } from "@nestjs/common";
import type { AttendeeStatus, EventType } from "@roundbook/domain/events";
import type { Caller } from "../access/caller.ts";
import { buildEventVisibility } from "../access/visibility.ts";
import { preparedSql } from "../database/sql.ts";

/** The stored event. `customerId` and `opportunityId` may name records hidden from the caller. */
export type EventAccess = {
  id: string;
  organizerId: string;
  customerId: string | null;
  opportunityId: string | null;
  title: string;
  type: EventType;
  location: string | null;
  startAt: string;
  endAt: string;
  cancelledAt: string | null;
  updatedAt: string;
  isVisible: boolean;
  /** Null when the caller is not an attendee. */
  callerStatus: AttendeeStatus | null;
};

@Injectable()
export class EventAccessRepository {
  async lockEvent(caller: Caller, eventId: string): Promise<void> {
    await caller.db.execute(preparedSql`SELECT FROM event WHERE id = ${eventId} FOR NO KEY UPDATE`);
  }

  findAccess(caller: Caller, eventId: string): Promise<EventAccess | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      SELECT e.id, e.organizer_id, e.customer_id, e.opportunity_id, e.title, e.type, e.location,
        e.start_at, e.end_at, e.cancelled_at, e.updated_at,
        ${buildEventVisibility(caller, "e")} AS is_visible,
        a.status AS caller_status
      FROM event e LEFT JOIN attendee a ON a.event_id = e.id AND a.user_id = ${caller.userId}
      WHERE e.id = ${eventId}`);
  }
}
