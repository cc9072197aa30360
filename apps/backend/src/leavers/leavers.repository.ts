import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { sql } from "../database/sql.ts";
import { buildFutureEventCondition } from "../events/future-events.ts";
import { buildOpenFollowUpCondition } from "../follow-ups/follow-up-sql.ts";
import type { HeldWorkDto } from "./dto/leaver.dto.ts";

@Injectable()
export class LeaversRepository {
  countHeldWork(tenant: Tenant, userId: string): Promise<HeldWorkDto> {
    return tenant.db.queryRow(sql`
      SELECT
        (SELECT count(*) FROM customer WHERE owner_id = ${userId} AND deleted_at IS NULL) AS customer_count,
        (SELECT count(*) FROM opportunity
          WHERE owner_id = ${userId} AND deleted_at IS NULL AND closed_at IS NULL) AS opportunity_count,
        (SELECT count(*) FROM follow_up f
          WHERE f.owner_id = ${userId} AND ${buildOpenFollowUpCondition("f")}) AS follow_up_count,
        (SELECT count(*) FROM event e
          WHERE e.organizer_id = ${userId} AND ${buildFutureEventCondition(tenant, userId, "e")}) AS event_count,
        (SELECT count(*) FROM app_user WHERE manager_id = ${userId} AND active) AS report_count`);
  }

  lockCustomerIds(tenant: Tenant, ownerId: string, maxCount: number): Promise<string[]> {
    return tenant.db.queryColumn(sql`
      SELECT id FROM customer WHERE id = ANY(ARRAY(
        SELECT id FROM customer WHERE owner_id = ${ownerId} AND deleted_at IS NULL LIMIT ${maxCount}))
        AND (owner_id = ${ownerId}) IS TRUE
      ORDER BY id FOR NO KEY UPDATE`);
  }

  listReportIds(tenant: Tenant, managerId: string): Promise<string[]> {
    return tenant.db.queryColumn(
      sql`SELECT id FROM app_user WHERE manager_id = ${managerId} AND active`,
    );
  }

  listTeamIds(tenant: Tenant, managerId: string): Promise<string[]> {
    return tenant.db.queryColumn(sql`SELECT unnest(get_team_ids(${managerId}))`);
  }
}
