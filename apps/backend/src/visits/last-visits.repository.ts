import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { preparedSql, sql } from "../database/sql.ts";

// IS TRUE rules out the partial indexes, on which max() would walk the whole company's visits.
const LATEST_VISIT_TIME = sql`(SELECT max(v.visited_at) FROM visit v
  WHERE v.customer_id = c.id AND (v.deleted_at IS NULL) IS TRUE)`;

@Injectable()
export class LastVisitsRepository {
  updateLastVisits(tenant: Tenant, customerIds: readonly string[]): void {
    tenant.db.enqueue(preparedSql`
      UPDATE customer c SET last_visit_at = ${LATEST_VISIT_TIME}
      WHERE c.id = ANY(${customerIds}::uuid[])
        AND c.last_visit_at IS DISTINCT FROM ${LATEST_VISIT_TIME}`);
  }
}
