import { Module } from "@nestjs/common";
import { CurrencyRatesModule } from "../companies/currency-rates.module.ts";
import { CustomerAccessModule } from "../customers/customer-access.module.ts";
import { StagesModule } from "../stages/stages.module.ts";
import { UsersModule } from "../users/users.module.ts";
import { BoardController } from "./board.controller.ts";
import { BoardRepository } from "./board.repository.ts";
import { BoardService } from "./board.service.ts";
import { ChecklistTicksRepository } from "./checklist-ticks.repository.ts";
import { ChecklistTicksService } from "./checklist-ticks.service.ts";
import { OpportunitiesController } from "./opportunities.controller.ts";
import { OpportunitiesRepository } from "./opportunities.repository.ts";
import { OpportunitiesService } from "./opportunities.service.ts";
import { OpportunityAccessRepository } from "./opportunity-access.repository.ts";
import { OpportunityAccessService } from "./opportunity-access.service.ts";
import { OpportunityOwnershipRepository } from "./opportunity-ownership.repository.ts";
import { OpportunityOwnershipService } from "./opportunity-ownership.service.ts";
import { StageMovesRepository } from "./stage-moves.repository.ts";
import { StageMovesService } from "./stage-moves.service.ts";
import { StageRemovalController } from "./stage-removal.controller.ts";
import { StageRemovalService } from "./stage-removal.service.ts";

@Module({
  imports: [StagesModule, CustomerAccessModule, CurrencyRatesModule, UsersModule],
  controllers: [OpportunitiesController, BoardController, StageRemovalController],
  providers: [
    OpportunitiesService,
    OpportunitiesRepository,
    OpportunityAccessService,
    OpportunityAccessRepository,
    OpportunityOwnershipService,
    OpportunityOwnershipRepository,
    StageMovesService,
    StageMovesRepository,
    StageRemovalService,
    ChecklistTicksService,
    ChecklistTicksRepository,
    BoardService,
    BoardRepository,
  ],
  exports: [OpportunitiesService, OpportunityAccessService, OpportunityOwnershipService],
})
export class OpportunitiesModule {}
