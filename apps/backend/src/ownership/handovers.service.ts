import { Injectable } from "@nestjs/common";
import { MAX_PAGE_SIZE } from "@roundbook/domain/request-limits";
import type { Caller } from "../access/caller.ts";
import { requireFound } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { FollowUpsService } from "../follow-ups/follow-ups.service.ts";
import { OpportunitiesService } from "../opportunities/opportunities.service.ts";
import { VisitsService } from "../visits/visits.service.ts";
import type { BriefingDto } from "./dto/briefing.dto.ts";
import type { HandoverDto, HandoverPageDto } from "./dto/handover.dto.ts";
import { HandoversRepository } from "./handovers.repository.ts";

const BRIEFING_VISIT_COUNT = 3;

@Injectable()
export class HandoversService {
  constructor(
    private readonly repository: HandoversRepository,
    private readonly access: CustomerAccessService,
    private readonly visits: VisitsService,
    private readonly followUps: FollowUpsService,
    private readonly opportunities: OpportunitiesService,
  ) {}

  async listHandovers(
    caller: Caller,
    customerId: string,
    query: PageQueryDto,
  ): Promise<HandoverPageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    await this.access.requireVisible(caller, customerId, "none");
    const handovers = await this.repository.listHandovers(caller, customerId, page);
    return buildPage(handovers, page, ({ createdAt, id }) => [createdAt, id]);
  }

  async getBriefing(caller: Caller, customerId: string): Promise<BriefingDto> {
    await this.access.requireVisible(caller, customerId, "none");
    const handovers = await this.repository.listUnreadHandovers(caller, customerId);
    if (handovers.length === 0) {
      return {
        handovers,
        lastVisits: [],
        openFollowUps: [],
        openOpportunities: [],
        comingEvents: [],
      };
    }
    const query = { customerId, limit: MAX_PAGE_SIZE };
    const visits = await this.visits.listVisits(caller, customerId, {
      limit: BRIEFING_VISIT_COUNT,
    });
    const followUps = await this.followUps.listOpen(caller, query);
    const opportunities = await this.opportunities.listOpportunities(caller, {
      ...query,
      status: "open",
    });
    const previousOwnerIds = handovers.flatMap(({ fromUserId }) => fromUserId ?? []);
    return {
      handovers,
      lastVisits: visits.items,
      openFollowUps: followUps.items,
      openOpportunities: opportunities.items,
      comingEvents: await this.repository.listComingEvents(caller, customerId, previousOwnerIds),
    };
  }

  async markRead(caller: Caller, handoverId: string): Promise<HandoverDto> {
    const handover = requireFound(await this.repository.findReceivedHandover(caller, handoverId));
    await this.repository.markRead(caller, handover);
    return { ...handover, readAt: handover.readAt ?? caller.now.toISOString() };
  }
}
