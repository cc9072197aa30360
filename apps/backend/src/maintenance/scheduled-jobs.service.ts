import { Injectable, Logger } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { Clock } from "../common/clock.ts";
import { CompaniesService } from "../companies/companies.service.ts";
import { DatabaseService } from "../database/database.service.ts";
import { ScheduledJobsRepository } from "./scheduled-jobs.repository.ts";

@Injectable()
export class ScheduledJobsService {
  private readonly logger = new Logger(ScheduledJobsService.name);

  constructor(
    private readonly repository: ScheduledJobsRepository,
    private readonly companies: CompaniesService,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /**
   * Runs `work` in one transaction for each active company. Every server calls this from the same
   * @Cron() schedule, and exactly one of them gets each company. A company's failure is logged and
   * does not stop the others.
   */
  async runForEachCompany(
    jobName: string,
    work: (tenant: Tenant) => Promise<unknown>,
  ): Promise<void> {
    const startedAt = this.clock.getTime();
    for (const companyId of await this.companies.listCompanyIds()) {
      await this.database
        .runAsTenant(companyId, async (tenant) => {
          if (await this.repository.claimRun(tenant, jobName, startedAt)) await work(tenant);
        })
        .catch((error: Error) =>
          this.logger.error({ msg: "Job failed", jobName, companyId, stack: error.stack }),
        );
    }
  }
}
