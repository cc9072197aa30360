import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";

// Runs that start this close together are one scheduled run, seen by different servers.
const MAX_CLOCK_SKEW_SECONDS = 30;

@Injectable()
export class ScheduledJobsRepository {
  /** Returns false when another server has this run, or the subscription is not active. */
  async claimRun(tenant: Tenant, jobName: string, startedAt: Date): Promise<boolean> {
    const rowCount = await tenant.db.execute(preparedSql`
      INSERT INTO job_run (job_name, started_at)
      SELECT ${jobName}, ${startedAt} FROM company
      WHERE subscription_status = 'active'
        AND pg_try_advisory_xact_lock(hashtextextended(${`job:${jobName}:${tenant.companyId}`}, 0))
      ON CONFLICT (company_id, job_name) DO UPDATE SET started_at = excluded.started_at
      WHERE abs(extract(epoch FROM excluded.started_at - job_run.started_at)) > ${MAX_CLOCK_SKEW_SECONDS}`);
    return rowCount === 1;
  }
}
