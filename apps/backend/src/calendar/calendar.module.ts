import { Module } from "@nestjs/common";
import { EventsModule } from "../events/events.module.ts";
import { FollowUpsModule } from "../follow-ups/follow-ups.module.ts";
import { CalendarController } from "./calendar.controller.ts";
import { CalendarRepository } from "./calendar.repository.ts";
import { CalendarService } from "./calendar.service.ts";

@Module({
  imports: [EventsModule, FollowUpsModule],
  controllers: [CalendarController],
  providers: [CalendarService, CalendarRepository],
})
export class CalendarModule {}
