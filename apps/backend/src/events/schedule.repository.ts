import { Injectable } from "@nestjs/common";
import { type AttendeeStatus, MAX_EVENT_DURATION_MS } from "@roundbook/domain/events";
import type { Caller } from "../access/caller.ts";
import {
  buildCustomerVisibility,
  buildEventVisibility,
  buildOpportunityVisibility,
} from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import {
  formatJsonTimestamp,
  genericSql,
  joinConditions,
  preparedSql,
  type Sql,
  sql,
} from "../database/sql.ts";
import type { EventDto } from "./dto/event.dto.ts";

export type ScheduleFilter = {
  userId: string;
  statuses: readonly AttendeeStatus[];
  start: Date;
  end?: Date;
};

/** No event that is still running at `instant` started before this. */
export function getEarliestStart(instant: Date): Date {
  return new Date(instant.getTime() - MAX_EVENT_DURATION_MS);
}

/** Selects an EventDto for each row of `source`. The LIMITs keep the joins as lookups by key. */
export function buildEventSelect(caller: Caller, source: Sql): Sql {
  return sql`
    SELECT e.id, e.company_id, e.organizer_id, e.title, e.type, e.start_at, e.end_at, e.location,
      e.cancelled_at, e.updated_at, c.id AS customer_id, c.name AS customer_name,
      o.id AS opportunity_id, o.title AS opportunity_title,
      (SELECT display_name FROM app_user WHERE id = e.organizer_id) AS organizer_name,
      (SELECT id FROM work_log
        WHERE event_id = e.id AND (author_id = ${caller.userId}) IS TRUE
          AND deleted_at IS NULL) AS work_log_id,
      (SELECT json_agg(json_build_object(
          'userId', a.user_id, 'displayName', u.display_name, 'status', a.status,
          'respondedAt', ${formatJsonTimestamp("a.responded_at")}
        ) ORDER BY a.user_id <> e.organizer_id, u.display_name, a.user_id)
        FROM attendee a, LATERAL (SELECT display_name FROM app_user WHERE id = a.user_id LIMIT 1) u
        WHERE a.event_id = e.id) AS attendees
    FROM ${source} e
    LEFT JOIN LATERAL (SELECT c.id, c.name FROM customer c
      WHERE c.id = e.customer_id AND c.deleted_at IS NULL
        AND ${buildCustomerVisibility(caller, "c")} LIMIT 1) c ON true
    LEFT JOIN LATERAL (SELECT o.id, o.title FROM opportunity o
      WHERE o.id = e.opportunity_id AND o.deleted_at IS NULL
        AND ${buildOpportunityVisibility(caller, "o")} LIMIT 1) o ON true`;
}

@Injectable()
export class ScheduleRepository {
  findEvent(caller: Caller, eventId: string): Promise<EventDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      ${buildEventSelect(caller, sql`event`)}
      WHERE e.id = ${eventId} AND ${buildEventVisibility(caller, "e")}`);
  }

  /** `filter.userId` must be in the caller's team, which makes each of the events visible. */
  listUserEvents(
    caller: Caller,
    filter: ScheduleFilter,
    { after, fetchCount }: PageRequest,
  ): Promise<EventDto[]> {
    const conditions = joinConditions([
      sql`a.user_id = ${filter.userId} AND a.status = ANY(${filter.statuses}::text[])`,
      sql`a.event_start_at > ${getEarliestStart(filter.start)} AND a.event_end_at > ${filter.start}`,
      filter.end && sql`a.event_start_at < ${filter.end}`,
      after && sql`(a.event_start_at, a.event_id) > (${after[0]}, ${after[1]})`,
    ]);
    const source = sql`(
      SELECT e.* FROM attendee a, LATERAL (SELECT * FROM event WHERE id = a.event_id LIMIT 1) e
      WHERE ${conditions} AND e.cancelled_at IS NULL
      ORDER BY a.event_start_at, a.event_id LIMIT ${fetchCount})`;
    return caller.db.queryRows(
      genericSql`${buildEventSelect(caller, source)} ORDER BY e.start_at, e.id`,
    );
  }

  listComingCustomerEvents(
    caller: Caller,
    customerId: string,
    { after, fetchCount }: PageRequest,
  ): Promise<EventDto[]> {
    const conditions = joinConditions([
      sql`e.customer_id = ${customerId} AND e.cancelled_at IS NULL`,
      sql`e.start_at > ${getEarliestStart(caller.now)} AND e.end_at > ${caller.now}`,
      buildEventVisibility(caller, "e"),
      after && sql`(e.start_at, e.id) > (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`
      ${buildEventSelect(caller, sql`event`)}
      WHERE ${conditions} ORDER BY e.start_at, e.id LIMIT ${fetchCount}`);
  }
}
