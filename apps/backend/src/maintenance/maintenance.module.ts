import { Module } from "@nestjs/common";
import { CompaniesModule } from "../companies/companies.module.ts";
import { CleanupRepository } from "./cleanup.repository.ts";
import { CleanupService } from "./cleanup.service.ts";
import { ScheduledJobsRepository } from "./scheduled-jobs.repository.ts";
import { ScheduledJobsService } from "./scheduled-jobs.service.ts";

@Module({
  imports: [CompaniesModule],
  providers: [CleanupService, CleanupRepository, ScheduledJobsService, ScheduledJobsRepository],
  exports: [ScheduledJobsService],
})
export class MaintenanceModule {}
