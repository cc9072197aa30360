import { Module } from "@nestjs/common";
import { ScheduledJobsRepository } from "./scheduled-jobs.repository.ts";
import { ScheduledJobsService } from "./scheduled-jobs.service.ts";

@Module({
  providers: [ScheduledJobsService, ScheduledJobsRepository],
  exports: [ScheduledJobsService],
})
export class MaintenanceModule {}
