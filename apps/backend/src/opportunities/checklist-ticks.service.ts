import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { InvalidFieldsError } from "../common/api-error.ts";
import { StagesService } from "../stages/stages.service.ts";
import { ChecklistTicksRepository } from "./checklist-ticks.repository.ts";
import type { OpportunityDto } from "./dto/opportunity.dto.ts";
import type { SetTickDto } from "./dto/set-tick.dto.ts";
import { OpportunitiesService } from "./opportunities.service.ts";
import { OpportunityAccessService } from "./opportunity-access.service.ts";

@Injectable()
export class ChecklistTicksService {
  constructor(
    private readonly repository: ChecklistTicksRepository,
    private readonly opportunities: OpportunitiesService,
    private readonly access: OpportunityAccessService,
    private readonly stages: StagesService,
  ) {}

  /** A tick leaves the opportunity's updatedAt alone, so it never causes a conflict. */
  async setTick(caller: Caller, opportunityId: string, tick: SetTickDto): Promise<OpportunityDto> {
    await this.access.requireEditable(caller, opportunityId, "none");
    const tools = (await this.stages.listStages(caller)).flatMap((stage) => stage.tools);
    if (!tools.find(({ id }) => id === tick.toolId)?.checklistItems.includes(tick.item)) {
      throw new InvalidFieldsError({ item: "This item is no longer on the checklist" });
    }
    if (tick.ticked) await this.repository.insertTick(caller, opportunityId, tick);
    else await this.repository.deleteTick(caller, opportunityId, tick);
    return this.opportunities.getOpportunity(caller, opportunityId);
  }
}
