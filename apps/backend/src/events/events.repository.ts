import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { buildOpportunityVisibility } from "../access/visibility.ts";
import { buildAssignments, preparedSql, sql } from "../database/sql.ts";
import type { EventAccess } from "./event-access.repository.ts";

export type EventFields = Pick<
  EventAccess,
  "title" | "type" | "startAt" | "endAt" | "customerId" | "opportunityId" | "location"
>;

@Injectable()
export class EventsRepository {
  /** Returns false when the id is taken. */
  async insertEvent(caller: Caller, eventId: string, event: EventFields): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      INSERT INTO event (id, organizer_id, title, type, start_at, end_at, customer_id,
        opportunity_id, location, created_at)
      VALUES (${eventId}, ${caller.userId}, ${event.title}, ${event.type}, ${event.startAt},
        ${event.endAt}, ${event.customerId}, ${event.opportunityId}, ${event.location}, ${caller.now})
      ON CONFLICT DO NOTHING`);
    return rowCount === 1;
  }

  async updateEvent(caller: Caller, eventId: string, changes: Partial<EventFields>): Promise<void> {
    const assignments = buildAssignments({
      title: changes.title,
      type: changes.type,
      start_at: changes.startAt,
      end_at: changes.endAt,
      customer_id: changes.customerId,
      opportunity_id: changes.opportunityId,
      location: changes.location,
      revision: sql`revision + 1`,
    });
    await caller.db.execute(sql`UPDATE event SET ${assignments} WHERE id = ${eventId}`);
  }

  async cancelEvent(caller: Caller, eventId: string): Promise<void> {
    await caller.db.execute(preparedSql`
      UPDATE event SET cancelled_at = ${caller.now} WHERE id = ${eventId}`);
  }

  /** Returns undefined when the opportunity is missing, deleted or hidden. */
  async findOpportunityCustomerId(
    caller: Caller,
    opportunityId: string,
  ): Promise<string | undefined> {
    const [customerId] = await caller.db.queryColumn<string>(preparedSql`
      SELECT o.customer_id FROM opportunity o
      WHERE o.id = ${opportunityId} AND o.deleted_at IS NULL
        AND ${buildOpportunityVisibility(caller, "o")}`);
    return customerId;
  }
}
