import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { buildEventVisibility } from "../access/visibility.ts";
import { preparedSql, sql } from "../database/sql.ts";
import type { NextEventDto } from "./dto/watched-customer.dto.ts";

@Injectable()
export class WatchRepository {
  async insertWatch(caller: Caller, customerId: string): Promise<void> {
    await caller.db.execute(preparedSql`
      INSERT INTO watch (user_id, customer_id, created_at)
      VALUES (${caller.userId}, ${customerId}, ${caller.now}) ON CONFLICT DO NOTHING`);
  }

  async deleteWatch(caller: Caller, customerId: string): Promise<void> {
    await caller.db.execute(preparedSql`
      DELETE FROM watch WHERE user_id = ${caller.userId} AND customer_id = ${customerId}`);
  }

  /** Each customer's first visible event that has not ended. */
  listNextEvents(caller: Caller, customerIds: string[]): Promise<NextEventDto[]> {
    return caller.db.queryRows(sql`
      SELECT DISTINCT ON (e.customer_id) e.id, e.customer_id, e.title, e.start_at FROM event e
      WHERE e.customer_id = ANY(${customerIds}::uuid[])
        AND (e.end_at > ${caller.now} AND e.cancelled_at IS NULL AND ${buildEventVisibility(caller, "e")}) IS TRUE
      ORDER BY e.customer_id, e.start_at, e.id`);
  }
}
