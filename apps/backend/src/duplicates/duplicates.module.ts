import { Module } from "@nestjs/common";
import { CustomerAccessModule } from "../customers/customer-access.module.ts";
import { CustomersModule } from "../customers/customers.module.ts";
import { EventsModule } from "../events/events.module.ts";
import { FollowUpsModule } from "../follow-ups/follow-ups.module.ts";
import { MaintenanceModule } from "../maintenance/maintenance.module.ts";
import { OwnershipModule } from "../ownership/ownership.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { LastVisitsModule } from "../visits/last-visits.module.ts";
import { DuplicatesController } from "./duplicates.controller.ts";
import { DuplicatesRepository } from "./duplicates.repository.ts";
import { DuplicatesService } from "./duplicates.service.ts";
import { MergeRepository } from "./merge.repository.ts";
import { MergeService } from "./merge.service.ts";

@Module({
  imports: [
    CustomerAccessModule,
    CustomersModule,
    EventsModule,
    FollowUpsModule,
    LastVisitsModule,
    MaintenanceModule,
    OwnershipModule,
    UsersModule,
  ],
  controllers: [DuplicatesController],
  providers: [DuplicatesService, DuplicatesRepository, MergeService, MergeRepository],
})
export class DuplicatesModule {}
