import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { isInTeam } from "../access/visibility.ts";
import { ApiError } from "../common/api-error.ts";
import {
  type OpportunityAccess,
  OpportunityAccessRepository,
  type OpportunityLock,
} from "./opportunity-access.repository.ts";

@Injectable()
export class OpportunityAccessService {
  constructor(private readonly repository: OpportunityAccessRepository) {}

  /** Returns the author of a hidden or deleted opportunity too. */
  async findAuthorId(caller: Caller, id: string): Promise<string | null> {
    return (await this.repository.findAccess(caller, id, "none"))?.createdBy ?? null;
  }

  async requireVisible(
    caller: Caller,
    id: string,
    lock: OpportunityLock,
  ): Promise<OpportunityAccess> {
    const opportunity = await this.repository.findAccess(caller, id, lock);
    if (!opportunity?.isVisible || opportunity.deletedAt) throw new ApiError("not_found");
    return opportunity;
  }

  async requireEditable(
    caller: Caller,
    id: string,
    lock: OpportunityLock,
  ): Promise<OpportunityAccess> {
    const opportunity = await this.requireVisible(caller, id, lock);
    if (isInTeam(caller, opportunity.ownerId)) return opportunity;
    throw new ApiError("forbidden", "Only the opportunity's owner or their manager can do this");
  }
}
