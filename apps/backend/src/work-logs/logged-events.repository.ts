import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility, buildEventVisibility } from "../access/visibility.ts";
import { preparedSql } from "../database/sql.ts";
import { buildFormerEventAccess } from "../visits/former-access.ts";

export type LoggedEvent = {
  id: string;
  title: string;
  startAt: string;
  customerId: string | null;
  isVisible: boolean;
  isCustomerVisible: boolean;
  isAttending: boolean;
};

@Injectable()
export class LoggedEventsRepository {
  /** Locks the event's customer, then the event, in one statement. Finds cancelled events too. */
  async lockEvent(caller: Caller, eventId: string): Promise<LoggedEvent | undefined> {
    // IS TRUE keeps the attendee lookup off the index of the user's whole schedule.
    const event = await caller.db.queryOptionalRow<
      LoggedEvent & { lockedCustomerId: string | null }
    >(preparedSql`
      WITH locked AS MATERIALIZED (
        SELECT c.id, ${buildCustomerVisibility(caller, "c")} AS is_visible FROM customer c
        WHERE c.id = (SELECT customer_id FROM event WHERE id = ${eventId}) FOR NO KEY UPDATE OF c)
      SELECT e.id, e.title, e.start_at, e.customer_id, locked.id AS locked_customer_id,
        ${buildEventVisibility(caller, "e")} AS is_visible,
        locked.is_visible IS TRUE AS is_customer_visible,
        EXISTS (SELECT FROM attendee a WHERE a.event_id = e.id
          AND (a.user_id = ${caller.userId} AND a.status <> 'declined') IS TRUE) AS is_attending
      FROM event e LEFT JOIN locked ON true WHERE e.id = ${eventId} FOR SHARE OF e`);
    // An edit or a merge can move the event to another customer while the statement waits.
    const hasMoved = event && event.lockedCustomerId !== event.customerId;
    return hasMoved ? this.lockEvent(caller, eventId) : event;
  }

  /** The caller was removed from the event, or declined it only after `writtenAt`. */
  async wasAttending(caller: Caller, eventId: string, writtenAt: string): Promise<boolean> {
    const { wasAttending } = await caller.db.queryRow<{ wasAttending: boolean }>(preparedSql`
      SELECT coalesce(
        (SELECT (responded_at > ${writtenAt}) IS TRUE FROM attendee
          WHERE event_id = ${eventId} AND user_id = ${caller.userId}),
        ${buildFormerEventAccess(caller, eventId, writtenAt)}) AS was_attending`);
    return wasAttending;
  }
}
