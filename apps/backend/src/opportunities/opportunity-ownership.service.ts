import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import { isInTeam } from "../access/visibility.ts";
import { UsersService } from "../users/users.service.ts";
import type { WorkTransfer } from "../users/work-transfer.ts";
import { OpportunityOwnershipRepository } from "./opportunity-ownership.repository.ts";

@Injectable()
export class OpportunityOwnershipService {
  constructor(
    private readonly repository: OpportunityOwnershipRepository,
    private readonly users: UsersService,
  ) {}

  /** Returns how many changed owner. The caller has locked the customers. */
  transferOpen(tenant: Tenant, customerIds: readonly string[], toUserId: string): Promise<number> {
    return this.repository.transferOpen(tenant, customerIds, toUserId);
  }

  /** Moves a leaver's open opportunities, and returns their number. */
  transferOwned(tenant: Tenant, transfer: WorkTransfer): Promise<number> {
    return this.repository.transferOwned(tenant, transfer);
  }

  /** The first of `candidateIds` who is active and in the caller's team, or else the caller. */
  async chooseOwnerId(caller: Caller, candidateIds: readonly (string | null)[]): Promise<string> {
    for (const id of candidateIds) {
      if (id === null || !isInTeam(caller, id)) continue;
      if (id === caller.userId || (await this.users.lockActiveUser(caller, id))) return id;
    }
    return caller.userId;
  }
}
