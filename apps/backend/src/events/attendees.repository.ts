import { Injectable } from "@nestjs/common";
import type { AttendanceStatus, AttendeeStatus, ReplyStatus } from "@roundbook/domain/events";
import type { Caller, Tenant } from "../access/caller.ts";
import { preparedSql, sql } from "../database/sql.ts";

export type Attendee = { userId: string; status: AttendeeStatus };

/** The only definition of shared_customer_id, for `attendee a` of `event e`. */
const SHARED_CUSTOMER_ID = sql`CASE
  WHEN a.has_customer_grant AND a.status <> 'declined' AND a.user_id <> e.organizer_id
    AND e.cancelled_at IS NULL
  THEN e.customer_id END`;

/** Every write needs the event's update lock, or an event created in the same transaction. */
@Injectable()
export class AttendeesRepository {
  listAttendees(tenant: Tenant, eventId: string): Promise<Attendee[]> {
    return tenant.db.queryRows(preparedSql`
      SELECT user_id, status FROM attendee WHERE event_id = ${eventId}`);
  }

  async insertOrganizer(caller: Caller, eventId: string): Promise<void> {
    await caller.db.execute(preparedSql`
      INSERT INTO attendee (event_id, user_id, status, responded_at)
      VALUES (${eventId}, ${caller.userId}, 'accepted', ${caller.now})`);
  }

  async insertInvitees(
    tenant: Tenant,
    eventId: string,
    userIds: readonly string[],
    hasCustomerGrant: boolean,
  ): Promise<void> {
    await tenant.db.execute(preparedSql`
      INSERT INTO attendee (event_id, user_id, status, has_customer_grant)
      SELECT ${eventId}, unnest(${userIds}::uuid[]), 'invited', ${hasCustomerGrant}`);
  }

  async deleteInvitees(tenant: Tenant, eventId: string, userIds: readonly string[]): Promise<void> {
    await tenant.db.execute(preparedSql`
      DELETE FROM attendee WHERE event_id = ${eventId} AND user_id = ANY(${userIds}::uuid[])`);
  }

  /** Marked attendance stays while the start is in the past: that edit corrects the record. */
  async resetReplies(tenant: Tenant, eventId: string): Promise<void> {
    await tenant.db.execute(preparedSql`
      UPDATE attendee a
      SET status = CASE WHEN a.user_id = e.organizer_id THEN 'accepted' ELSE 'invited' END,
        responded_at = CASE WHEN a.user_id = e.organizer_id THEN a.responded_at END
      FROM event e
      WHERE e.id = ${eventId} AND a.event_id = e.id
        AND (e.start_at > ${tenant.now} OR a.status NOT IN ('attended', 'absent'))`);
  }

  async updateCustomerGrants(
    organizer: Caller,
    eventId: string,
    hasCustomerGrant: boolean,
  ): Promise<void> {
    await organizer.db.execute(preparedSql`
      UPDATE attendee SET has_customer_grant = ${hasCustomerGrant}
      WHERE event_id = ${eventId} AND user_id <> ${organizer.userId}`);
  }

  async updateReply(caller: Caller, eventId: string, status: ReplyStatus): Promise<void> {
    await caller.db.execute(preparedSql`
      UPDATE attendee SET status = ${status}, responded_at = ${caller.now}
      WHERE event_id = ${eventId} AND user_id = ${caller.userId}`);
  }

  async updateAttendance(
    tenant: Tenant,
    eventId: string,
    userId: string,
    status: AttendanceStatus,
  ): Promise<void> {
    await tenant.db.execute(preparedSql`
      UPDATE attendee SET status = ${status} WHERE event_id = ${eventId} AND user_id = ${userId}`);
  }

  /** Call after changing anything that SHARED_CUSTOMER_ID reads. */
  async refreshSharedCustomer(tenant: Tenant, eventId: string): Promise<void> {
    await tenant.db.execute(preparedSql`
      UPDATE attendee a SET shared_customer_id = ${SHARED_CUSTOMER_ID}
      FROM event e WHERE e.id = ${eventId} AND a.event_id = e.id`);
  }

  async refreshSharedCustomers(tenant: Tenant, eventIds: readonly string[]): Promise<void> {
    await tenant.db.execute(sql`
      UPDATE attendee a SET shared_customer_id = ${SHARED_CUSTOMER_ID}
      FROM event e WHERE e.id = ANY(${eventIds}::uuid[]) AND a.event_id = e.id`);
  }
}
