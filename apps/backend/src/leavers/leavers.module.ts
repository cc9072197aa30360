import { Module } from "@nestjs/common";
import { EventsModule } from "../events/events.module.ts";
import { FollowUpsModule } from "../follow-ups/follow-ups.module.ts";
import { OpportunitiesModule } from "../opportunities/opportunities.module.ts";
import { OwnershipModule } from "../ownership/ownership.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { LeaversController } from "./leavers.controller.ts";
import { LeaversRepository } from "./leavers.repository.ts";
import { LeaversService } from "./leavers.service.ts";

@Module({
  imports: [EventsModule, FollowUpsModule, OpportunitiesModule, OwnershipModule, UsersModule],
  controllers: [LeaversController],
  providers: [LeaversService, LeaversRepository],
})
export class LeaversModule {}
