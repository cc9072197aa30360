import { Module } from "@nestjs/common";
import { CustomerAccessModule } from "../customers/customer-access.module.ts";
import { FollowUpsController } from "./follow-ups.controller.ts";
import { FollowUpsRepository } from "./follow-ups.repository.ts";
import { FollowUpsService } from "./follow-ups.service.ts";
import { FulfilmentRepository } from "./fulfilment.repository.ts";

@Module({
  imports: [CustomerAccessModule],
  controllers: [FollowUpsController],
  providers: [FollowUpsService, FollowUpsRepository, FulfilmentRepository],
  exports: [FollowUpsService],
})
export class FollowUpsModule {}
