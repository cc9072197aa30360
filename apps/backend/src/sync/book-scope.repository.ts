import { Injectable } from "@nestjs/common";
import { BOOK_LIMITS, BOOK_LISTS, type BookList } from "@roundbook/domain/book";
import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility } from "../access/visibility.ts";
import { buildWatchedIdsQuery } from "../customers/customer-sql.ts";
import { preparedSql } from "../database/sql.ts";
import { getEarliestStart } from "../events/schedule.repository.ts";
import { buildOpenFollowUpCondition } from "../follow-ups/follow-up-sql.ts";
import { getEventWindow } from "./event-window.ts";

export type BookIds = Record<BookList, string[]>;

export type BookScope = { ids: BookIds; truncatedLists: BookList[] };

@Injectable()
export class BookScopeRepository {
  /** Each list is in order of priority, which decides what a list past its limit leaves out. */
  async getScope(caller: Caller): Promise<BookScope> {
    const { start, end } = getEventWindow(caller);
    const fetchCount = BOOK_LIMITS.recordsPerList + 1;
    const ids = await caller.db.queryRow<BookIds>(preparedSql`
      WITH book_event AS (
        SELECT a.event_id AS id, (SELECT customer_id FROM event WHERE id = a.event_id) AS customer_id
        FROM attendee a
        WHERE a.user_id = ${caller.userId} AND a.event_start_at > ${getEarliestStart(start)}
          AND a.event_end_at > ${start} AND (a.event_start_at < ${end} OR a.status = 'invited')
        ORDER BY abs(a.event_start_at::date - ${caller.today}::date), a.event_id LIMIT ${fetchCount}
      ), priority_customer AS (
        SELECT customer_id AS id FROM book_event WHERE customer_id IS NOT NULL
        UNION ${buildWatchedIdsQuery(caller)}
      )
      SELECT to_json(ARRAY(SELECT id FROM book_event)) AS events,
        to_json(ARRAY(
          SELECT id FROM (
            SELECT c.id, timestamptz 'infinity' AS active_at FROM priority_customer p,
              LATERAL (SELECT id FROM customer c WHERE c.id = p.id AND c.deleted_at IS NULL
                AND ${buildCustomerVisibility(caller, "c")} LIMIT 1) c
            UNION ALL
            SELECT id, greatest(updated_at, last_visit_at) FROM customer
            WHERE owner_id = ${caller.userId} AND deleted_at IS NULL
              AND id NOT IN (SELECT id FROM priority_customer)
          ) c ORDER BY active_at DESC, id LIMIT ${fetchCount})) AS customers,
        to_json(ARRAY(
          SELECT id FROM opportunity
          WHERE owner_id = ${caller.userId} AND deleted_at IS NULL AND closed_at IS NULL
          ORDER BY expected_close, id LIMIT ${fetchCount})) AS opportunities,
        to_json(ARRAY(
          SELECT id FROM follow_up f
          WHERE owner_id = ${caller.userId} AND ${buildOpenFollowUpCondition("f")}
          ORDER BY due_on, id LIMIT ${fetchCount})) AS follow_ups`);
    const truncatedLists = BOOK_LISTS.filter((list) => ids[list].length === fetchCount);
    for (const list of truncatedLists) ids[list].pop();
    return { ids, truncatedLists };
  }
}
