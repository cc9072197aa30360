import { Module } from "@nestjs/common";
import { GroupsModule } from "../groups/groups.module.ts";
import { OwnershipModule } from "../ownership/ownership.module.ts";
import { BulkChangesController } from "./bulk-changes.controller.ts";
import { BulkChangesRepository } from "./bulk-changes.repository.ts";
import { BulkChangesService } from "./bulk-changes.service.ts";

@Module({
  imports: [GroupsModule, OwnershipModule],
  controllers: [BulkChangesController],
  providers: [BulkChangesService, BulkChangesRepository],
})
export class BulkChangesModule {}
