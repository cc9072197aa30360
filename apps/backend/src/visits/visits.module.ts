import { Module } from "@nestjs/common";
import { CustomerAccessModule } from "../customers/customer-access.module.ts";
import { FollowUpsModule } from "../follow-ups/follow-ups.module.ts";
import { WorkLogsModule } from "../work-logs/work-logs.module.ts";
import { LastVisitsModule } from "./last-visits.module.ts";
import { VisitsController } from "./visits.controller.ts";
import { VisitsRepository } from "./visits.repository.ts";
import { VisitsService } from "./visits.service.ts";

@Module({
  imports: [CustomerAccessModule, FollowUpsModule, LastVisitsModule, WorkLogsModule],
  controllers: [VisitsController],
  providers: [VisitsService, VisitsRepository],
  exports: [VisitsService],
})
export class VisitsModule {}
