import { Module } from "@nestjs/common";
import { CustomerAccessModule } from "../customers/customer-access.module.ts";
import { FollowUpsModule } from "../follow-ups/follow-ups.module.ts";
import { NoticesModule } from "../notices/notices.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { WorkLogsModule } from "../work-logs/work-logs.module.ts";
import { AttendanceService } from "./attendance.service.ts";
import { AttendeesRepository } from "./attendees.repository.ts";
import { EventAccessRepository } from "./event-access.repository.ts";
import { EventAccessService } from "./event-access.service.ts";
import { EventAnnouncerService } from "./event-announcer.service.ts";
import { EventLinksService } from "./event-links.service.ts";
import { EventTransfersRepository } from "./event-transfers.repository.ts";
import { EventTransfersService } from "./event-transfers.service.ts";
import { EventsController } from "./events.controller.ts";
import { EventsRepository } from "./events.repository.ts";
import { EventsService } from "./events.service.ts";
import { ScheduleController } from "./schedule.controller.ts";
import { ScheduleRepository } from "./schedule.repository.ts";
import { ScheduleService } from "./schedule.service.ts";

@Module({
  imports: [CustomerAccessModule, FollowUpsModule, NoticesModule, UsersModule, WorkLogsModule],
  controllers: [EventsController, ScheduleController],
  providers: [
    AttendanceService,
    AttendeesRepository,
    EventAccessRepository,
    EventAccessService,
    EventAnnouncerService,
    EventLinksService,
    EventTransfersRepository,
    EventTransfersService,
    EventsRepository,
    EventsService,
    ScheduleRepository,
    ScheduleService,
  ],
  exports: [EventTransfersService, ScheduleService],
})
export class EventsModule {}
