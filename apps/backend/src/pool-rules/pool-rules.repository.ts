import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { buildAssignments, preparedSql, sql } from "../database/sql.ts";
import type { PoolRulesDto, UpdatePoolRulesDto } from "./dto/pool-rules.dto.ts";

/** Until the row exists, the company's creation time serves as the rules' version. */
@Injectable()
export class PoolRulesRepository {
  getRules(tenant: Tenant): Promise<PoolRulesDto> {
    return tenant.db.queryRow(preparedSql`
      SELECT r.claim_limit, r.idle_days, coalesce(r.updated_at, company.created_at) AS updated_at
      FROM company LEFT JOIN pool_rules r ON r.company_id = company.id`);
  }

  async getTimeZone(tenant: Tenant): Promise<string> {
    const { timeZone } = await tenant.db.queryRow<{ timeZone: string }>(
      preparedSql`SELECT time_zone FROM company`,
    );
    return timeZone;
  }

  async lockRules(tenant: Tenant): Promise<PoolRulesDto> {
    await tenant.db.execute(preparedSql`
      INSERT INTO pool_rules (updated_at) SELECT created_at FROM company ON CONFLICT DO NOTHING`);
    return tenant.db.queryRow(
      preparedSql`SELECT claim_limit, idle_days, updated_at FROM pool_rules FOR UPDATE`,
    );
  }

  updateRules(tenant: Tenant, { claimLimit, idleDays }: UpdatePoolRulesDto): Promise<PoolRulesDto> {
    return tenant.db.queryRow(sql`
      UPDATE pool_rules SET ${buildAssignments({ claim_limit: claimLimit, idle_days: idleDays })}
      RETURNING claim_limit, idle_days, updated_at`);
  }
}
