import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { subDays } from "date-fns/subDays";
import { ScheduledJobsService } from "../maintenance/scheduled-jobs.service.ts";
import { JobsRepository } from "./jobs/jobs.repository.ts";
import { UploadsRepository } from "./uploads/uploads.repository.ts";

@Injectable()
export class ImportCleanupService {
  constructor(
    private readonly uploads: UploadsRepository,
    private readonly jobs: JobsRepository,
    private readonly scheduledJobs: ScheduledJobsService,
  ) {}

  /** Uploaded files and previews are kept for a day. */
  @Cron(CronExpression.EVERY_HOUR)
  deleteExpiredData(): Promise<void> {
    return this.scheduledJobs.runForEachCompany("import-cleanup", async (tenant) => {
      const cutoff = subDays(tenant.now, 1);
      await this.uploads.deleteUploads(tenant, cutoff);
      await this.jobs.deleteDryRuns(tenant, cutoff);
    });
  }
}
