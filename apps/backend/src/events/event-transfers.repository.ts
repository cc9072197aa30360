import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { sql } from "../database/sql.ts";
import { buildRecipientId, type WorkTransfer } from "../users/work-transfer.ts";
import { buildFutureEventCondition } from "./future-events.ts";

export type OwnedCustomer = { id: string; ownerId: string | null };

export type ChangedEvent = {
  id: string;
  title: string;
  startAt: string;
  organizerId: string;
  organizerName: string;
  /** The attendees who have not declined, with the organizer. */
  participantIds: string[];
};

@Injectable()
export class EventTransfersRepository {
  /** Returns the ids of the moved events. */
  updateCustomer(tenant: Tenant, fromCustomerId: string, toCustomerId: string): Promise<string[]> {
    return tenant.db.queryColumn(sql`
      UPDATE event SET customer_id = ${toCustomerId} WHERE customer_id = ${fromCustomerId} RETURNING id`);
  }

  /** Keeps only the grants of events whose organizer is `ownerId` or leads that user. */
  async revokeUnauthorizedGrants(
    tenant: Tenant,
    eventIds: string[],
    ownerId: string | null,
  ): Promise<void> {
    await tenant.db.execute(sql`
      UPDATE attendee a SET has_customer_grant = false
      FROM event e JOIN app_user organizer ON organizer.id = e.organizer_id
      WHERE e.id = ANY(${eventIds}::uuid[]) AND a.event_id = e.id AND a.has_customer_grant
        AND CASE organizer.role
          WHEN 'admin' THEN true
          WHEN 'manager' THEN ${ownerId}::uuid = ANY(get_team_ids(organizer.id))
          ELSE organizer.id = ${ownerId} END IS NOT TRUE`);
  }

  /** Moves the events that have not started, and returns their ids. */
  async updateOrganizer(tenant: Tenant, transfer: WorkTransfer): Promise<string[]> {
    const eventIds = await tenant.db.queryColumn<string>(sql`
      UPDATE event e
      SET organizer_id = ${buildRecipientId(transfer, "e.customer_id")}, revision = revision + 1
      WHERE ${buildFutureEventCondition(tenant, transfer.fromUserId, "e")}
        AND e.organizer_id = ${transfer.fromUserId}
      RETURNING e.id`);
    await tenant.db.execute(sql`
      WITH removed AS (
        DELETE FROM attendee WHERE event_id = ANY(${eventIds}::uuid[]) AND user_id = ${transfer.fromUserId})
      INSERT INTO attendee (event_id, user_id, status, responded_at)
      SELECT id, organizer_id, 'accepted', ${tenant.now} FROM event WHERE id = ANY(${eventIds}::uuid[])
      ON CONFLICT (company_id, event_id, user_id) DO UPDATE
      SET status = 'accepted', responded_at = excluded.responded_at, has_customer_grant = false`);
    return eventIds;
  }

  /** Returns the ids of the declined events. */
  declineFutureInvitations(tenant: Tenant, userId: string): Promise<string[]> {
    return tenant.db.queryColumn(sql`
      UPDATE attendee SET status = 'declined', responded_at = ${tenant.now}
      WHERE user_id = ${userId} AND status <> 'declined' AND event_id = ANY(ARRAY(
        SELECT e.id FROM event e
        WHERE ${buildFutureEventCondition(tenant, userId, "e")} AND e.organizer_id <> ${userId}
        ORDER BY e.id FOR NO KEY UPDATE))
      RETURNING event_id`);
  }

  listChangedEvents(tenant: Tenant, eventIds: string[]): Promise<ChangedEvent[]> {
    return tenant.db.queryRows(sql`
      SELECT e.id, e.title, e.start_at, e.organizer_id,
        (SELECT display_name FROM app_user WHERE id = e.organizer_id) AS organizer_name,
        ARRAY(SELECT user_id FROM attendee WHERE event_id = e.id AND status <> 'declined') AS participant_ids
      FROM event e WHERE e.id = ANY(${eventIds}::uuid[])`);
  }
}
