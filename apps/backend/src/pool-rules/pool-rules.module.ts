import { Module } from "@nestjs/common";
import { CustomerAccessModule } from "../customers/customer-access.module.ts";
import { MaintenanceModule } from "../maintenance/maintenance.module.ts";
import { NoticesModule } from "../notices/notices.module.ts";
import { OwnershipModule } from "../ownership/ownership.module.ts";
import { PoolReturnsRepository } from "./pool-returns.repository.ts";
import { PoolReturnsService } from "./pool-returns.service.ts";
import { PoolRulesController } from "./pool-rules.controller.ts";
import { PoolRulesRepository } from "./pool-rules.repository.ts";
import { PoolRulesService } from "./pool-rules.service.ts";

@Module({
  imports: [CustomerAccessModule, MaintenanceModule, NoticesModule, OwnershipModule],
  controllers: [PoolRulesController],
  providers: [PoolRulesService, PoolRulesRepository, PoolReturnsService, PoolReturnsRepository],
})
export class PoolRulesModule {}
