import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, requireFound } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { ScheduledJobsService } from "../maintenance/scheduled-jobs.service.ts";
import type {
  CustomerMatchesDto,
  DuplicatePairPageDto,
  MatchQueryDto,
} from "./dto/duplicate.dto.ts";
import { DuplicatesRepository } from "./duplicates.repository.ts";

@Injectable()
export class DuplicatesService {
  constructor(
    private readonly repository: DuplicatesRepository,
    private readonly access: CustomerAccessService,
    private readonly jobs: ScheduledJobsService,
    private readonly audit: AuditService,
  ) {}

  async listMatches(caller: Caller, query: MatchQueryDto): Promise<CustomerMatchesDto> {
    return { matches: await this.repository.listMatches(caller, query) };
  }

  async listPairs(caller: Caller, query: PageQueryDto): Promise<DuplicatePairPageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    const rows = await this.repository.listPairs(caller, page);
    const { items, nextCursor } = buildPage(rows, page, (row) => [row.createdAt, row.newerId]);
    const ids = items.flatMap(({ olderId, newerId }) => [olderId, newerId]);
    const customers = await this.repository.listCustomers(caller, ids);
    const customersById = new Map(customers.map((customer) => [customer.id, customer]));
    return {
      nextCursor,
      items: items.map(({ olderId, newerId, matchedFields }) => ({
        id: newerId,
        older: requireFound(customersById.get(olderId)),
        newer: requireFound(customersById.get(newerId)),
        matchedFields,
      })),
    };
  }

  async markDistinct(caller: Caller, id: string, otherId: string): Promise<void> {
    const names = await this.lockPair(caller, id, otherId);
    await this.repository.insertDistinctPair(caller, [id, otherId]);
    const description = `Marked ${names.join(" and ")} as different customers`;
    await this.audit.recordEntry(caller, { category: "merge", description, recordId: id });
  }

  async unmarkDistinct(caller: Caller, id: string, otherId: string): Promise<void> {
    const names = await this.lockPair(caller, id, otherId);
    await this.repository.deleteDistinctPair(caller, [id, otherId]);
    const description = `Returned ${names.join(" and ")} to the likely duplicates`;
    await this.audit.recordEntry(caller, { category: "merge", description, recordId: id });
  }

  /** Finds the matches that concurrent transactions created, and drops the flags of resolved ones. */
  @Cron(CronExpression.EVERY_HOUR)
  correctRepeatFlags(): Promise<void> {
    return this.jobs.runForEachCompany("duplicates", (tenant) =>
      this.repository.correctRepeatFlags(tenant),
    );
  }

  /** Returns the two customers' names. */
  private async lockPair(caller: Caller, id: string, otherId: string): Promise<string[]> {
    if (id === otherId) throw new ApiError("invalid", "Choose two different customers");
    const names: string[] = [];
    for (const customerId of [id, otherId].sort()) {
      names.push((await this.access.requireEditable(caller, customerId, "share")).name);
    }
    return names;
  }
}
