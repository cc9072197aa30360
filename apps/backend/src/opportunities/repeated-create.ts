import type { Caller } from "../access/caller.ts";
import type { StageDto } from "../stages/dto/stage.dto.ts";
import type { OpportunityDto } from "./dto/opportunity.dto.ts";
import type { CreateOpportunityDto } from "./dto/save-opportunity.dto.ts";

/** The answer to a repeated create after the opportunity was deleted or hidden. It reveals nothing stored. */
export function describeRequestedOpportunity(
  caller: Caller,
  request: CreateOpportunityDto & { id: string },
  firstStage: StageDto,
): OpportunityDto {
  return {
    ...request,
    companyId: caller.companyId,
    currency: request.currency ?? caller.currency,
    customerName: "",
    ownerId: caller.userId,
    ownerName: caller.displayName,
    stageId: firstStage.id,
    stageName: firstStage.name,
    stagePercent: firstStage.percent,
    stageKind: firstStage.kind,
    closedAt: null,
    lostReason: null,
    quietDays: null,
    ticks: [],
    canEdit: false,
    canOpenCustomer: false,
    createdAt: caller.now.toISOString(),
    updatedAt: caller.now.toISOString(),
  };
}
