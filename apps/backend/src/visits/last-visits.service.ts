import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { LastVisitsRepository } from "./last-visits.repository.ts";

@Injectable()
export class LastVisitsService {
  constructor(private readonly repository: LastVisitsRepository) {}

  /**
   * Recomputes lastVisitAt. The customers must have been locked for update in an earlier statement,
   * or this one could miss a concurrent visit.
   */
  refreshLastVisits(tenant: Tenant, customerIds: readonly string[]): void {
    this.repository.updateLastVisits(tenant, customerIds);
  }
}
