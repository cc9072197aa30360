import { Module } from "@nestjs/common";
import { FollowUpsModule } from "../follow-ups/follow-ups.module.ts";
import { LastVisitsModule } from "../visits/last-visits.module.ts";
import { LoggedEventsRepository } from "./logged-events.repository.ts";
import { WorkLogReadingRepository } from "./work-log-reading.repository.ts";
import { WorkLogReadingService } from "./work-log-reading.service.ts";
import { WorkLogsController } from "./work-logs.controller.ts";
import { WorkLogsRepository } from "./work-logs.repository.ts";
import { WorkLogsService } from "./work-logs.service.ts";

@Module({
  imports: [FollowUpsModule, LastVisitsModule],
  controllers: [WorkLogsController],
  providers: [
    WorkLogsService,
    WorkLogsRepository,
    WorkLogReadingService,
    WorkLogReadingRepository,
    LoggedEventsRepository,
  ],
  exports: [WorkLogsService],
})
export class WorkLogsModule {}
