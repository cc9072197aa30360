import { Module } from "@nestjs/common";
import { CustomerAccessModule } from "../customers/customer-access.module.ts";
import { CustomersModule } from "../customers/customers.module.ts";
import { FollowUpsModule } from "../follow-ups/follow-ups.module.ts";
import { OpportunitiesModule } from "../opportunities/opportunities.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { VisitsModule } from "../visits/visits.module.ts";
import { ClaimsRepository } from "./claims.repository.ts";
import { ClaimsService } from "./claims.service.ts";
import { HandoversController } from "./handovers.controller.ts";
import { HandoversRepository } from "./handovers.repository.ts";
import { HandoversService } from "./handovers.service.ts";
import { OwnerChangesRepository } from "./owner-changes.repository.ts";
import { OwnerChangesService } from "./owner-changes.service.ts";
import { OwnershipController } from "./ownership.controller.ts";
import { OwnershipService } from "./ownership.service.ts";

@Module({
  imports: [
    CustomerAccessModule,
    CustomersModule,
    FollowUpsModule,
    OpportunitiesModule,
    UsersModule,
    VisitsModule,
  ],
  controllers: [OwnershipController, HandoversController],
  providers: [
    ClaimsService,
    ClaimsRepository,
    HandoversService,
    HandoversRepository,
    OwnerChangesService,
    OwnerChangesRepository,
    OwnershipService,
  ],
  exports: [OwnerChangesService],
})
export class OwnershipModule {}
