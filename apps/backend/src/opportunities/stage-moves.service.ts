import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import {
  ApiError,
  assertUnchanged,
  InvalidFieldsError,
  requireFound,
} from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { CurrencyRatesService } from "../companies/currency-rates.service.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import { requireById } from "../stages/stage-checks.ts";
import { StagesService } from "../stages/stages.service.ts";
import type { MoveOpportunityDto } from "./dto/move-opportunity.dto.ts";
import type { OpportunityDto } from "./dto/opportunity.dto.ts";
import type { StageMovePageDto } from "./dto/stage-move.dto.ts";
import { parseMoveContent } from "./move-content.ts";
import { OpportunitiesService } from "./opportunities.service.ts";
import type { OpportunityAccess } from "./opportunity-access.repository.ts";
import { OpportunityAccessService } from "./opportunity-access.service.ts";
import { OpportunityOwnershipService } from "./opportunity-ownership.service.ts";
import { StageMovesRepository } from "./stage-moves.repository.ts";

@Injectable()
export class StageMovesService {
  constructor(
    private readonly repository: StageMovesRepository,
    private readonly opportunities: OpportunitiesService,
    private readonly access: OpportunityAccessService,
    private readonly ownership: OpportunityOwnershipService,
    private readonly customers: CustomerAccessService,
    private readonly stages: StagesService,
    private readonly rates: CurrencyRatesService,
    private readonly realtime: RealtimeService,
  ) {}

  async moveOpportunity(
    caller: Caller,
    id: string,
    request: MoveOpportunityDto,
  ): Promise<OpportunityDto> {
    const stages = await this.stages.lockStages(caller, "share");
    // Not locked yet, because reopening must lock the customer first. insertMove rechecks the version.
    const stored = await this.access.requireEditable(caller, id, "none");
    assertUnchanged(stored, request);
    const from = requireById(stages, stored.stageId);
    const to = stages.find((stage) => stage.id === request.stageId);
    if (!to) throw new InvalidFieldsError({ stageId: "This stage no longer exists" });
    if (to === from) throw new InvalidFieldsError({ stageId: `It is already in ${to.name}` });

    const isReopening = from.kind !== "open" && to.kind === "open";
    const move = {
      ...parseMoveContent(from, to, request),
      opportunityId: id,
      updatedAt: stored.updatedAt,
      fromStageId: from.id,
      toStageId: to.id,
      ownerId: isReopening ? await this.resolveReopenedOwnerId(caller, stored) : stored.ownerId,
      closedRate: to.kind === "open" ? null : await this.rates.requireRate(caller, stored.currency),
    };
    if (isReopening) await this.rates.requireRate(caller, stored.currency);
    if (!(await this.repository.insertMove(caller, move))) throw new ApiError("conflict");

    const ownerIds = [move.ownerId, stored.customerOwnerId].filter((ownerId) => ownerId !== null);
    this.realtime.emitAfterCommit(caller, "opportunity:moved", { opportunityId: id }, { ownerIds });
    return this.opportunities.getOpportunity(caller, id);
  }

  /** Newest first. */
  async listMoves(caller: Caller, id: string, query: PageQueryDto): Promise<StageMovePageDto> {
    const page = parsePageRequest(query, [IdType]);
    await this.access.requireVisible(caller, id, "none");
    return buildPage(await this.repository.listMoves(caller, id, page), page, (move) => [move.id]);
  }

  /** An open opportunity needs a customer that exists and an owner who is active. */
  private async resolveReopenedOwnerId(caller: Caller, stored: OpportunityAccess): Promise<string> {
    const customer = requireFound(
      await this.customers.findSurvivor(caller, stored.customerId, "share"),
    );
    if (customer.deletedAt) {
      throw new ApiError("invalid", "Its customer was deleted. Move it to another customer first.");
    }
    return this.ownership.chooseOwnerId(caller, [stored.ownerId, customer.ownerId]);
  }
}
