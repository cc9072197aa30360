import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { isInTeam } from "../access/visibility.ts";
import { AuditService } from "../audit/audit.service.ts";
import {
  ApiError,
  assertRepeatedByAuthor,
  assertUnchanged,
  InvalidFieldsError,
  requireFound,
} from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import type { CustomerAccess } from "../customers/customer-access.repository.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { FollowUpsService } from "../follow-ups/follow-ups.service.ts";
import { WorkLogsService } from "../work-logs/work-logs.service.ts";
import { clampToNow } from "./device-time.ts";
import type { VisitDto, VisitPageDto } from "./dto/visit.dto.ts";
import type { CreateVisitDto, UpdateVisitDto } from "./dto/write-visit.dto.ts";
import { LastVisitsService } from "./last-visits.service.ts";
import { type StoredVisit, VisitsRepository } from "./visits.repository.ts";

@Injectable()
export class VisitsService {
  constructor(
    private readonly repository: VisitsRepository,
    private readonly customerAccess: CustomerAccessService,
    private readonly lastVisits: LastVisitsService,
    private readonly followUps: FollowUpsService,
    private readonly workLogs: WorkLogsService,
    private readonly audit: AuditService,
  ) {}

  async listVisits(caller: Caller, customerId: string, query: PageQueryDto): Promise<VisitPageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    await this.customerAccess.requireVisible(caller, customerId, "none");
    const visits = await this.repository.listVisits(caller, customerId, page);
    return buildPage(visits, page, (visit) => [visit.visitedAt, visit.id]);
  }

  async getVisit(caller: Caller, id: string): Promise<VisitDto> {
    await this.requireVisibleVisit(caller, id);
    return requireFound(await this.repository.findVisit(caller, id));
  }

  /** Accepts a customer that was deleted, merged or taken over while the visit was queued. */
  async createVisit(caller: Caller, customerId: string, body: CreateVisitDto): Promise<VisitDto> {
    const { id = randomUUID(), summary } = body;
    const visitedAt = clampToNow(caller, body.visitedAt);
    const customer = requireFound(
      await this.customerAccess.findSurvivor(caller, customerId, "update"),
    );
    const canWrite =
      customer.isVisible ||
      (await this.repository.hasFormerAccess(caller, [customerId, customer.id], visitedAt));

    const newVisit = { id, customerId: customer.id, visitedAt, summary };
    if (canWrite && (await this.repository.insertVisit(caller, newVisit))) {
      this.lastVisits.refreshLastVisits(caller, [customer.id]);
      this.followUps.completeFulfilled(caller, { customerIds: [customer.id] });
    }
    // Without an insert, only the author's repeat of a stored visit succeeds.
    const visit = requireFound(await this.repository.findVisit(caller, id));
    assertRepeatedByAuthor(caller, visit.authorId);
    return visit;
  }

  async updateVisit(caller: Caller, id: string, body: UpdateVisitDto): Promise<VisitDto> {
    const { summary, updatedAt } = body;
    const { visit, customer } = await this.lockOwnVisit(caller, id);
    if (visit.workLogId) {
      if (body.visitedAt && body.visitedAt !== visit.visitedAt) {
        throw new InvalidFieldsError({ visitedAt: "This visit takes its time from its event" });
      }
      await this.workLogs.updateWorkLog(caller, visit.workLogId, { summary, updatedAt });
    } else {
      assertUnchanged(visit, body);
      const visitedAt = body.visitedAt && clampToNow(caller, body.visitedAt);
      await this.repository.updateVisit(caller, id, { summary, visitedAt });
      if (visitedAt) this.refreshCustomer(caller, customer.id);
    }
    return requireFound(await this.repository.findVisit(caller, id));
  }

  /** Deleting a work log's visit deletes the log. */
  async deleteVisit(caller: Caller, id: string): Promise<void> {
    const { visit, customer } = await this.lockOwnVisit(caller, id);
    if (visit.workLogId) return this.workLogs.deleteWorkLog(caller, visit.workLogId);

    await this.repository.updateVisit(caller, id, { deletedAt: caller.now });
    this.refreshCustomer(caller, customer.id);
    await this.audit.recordEntry(caller, {
      category: "deletion",
      description: `Deleted a visit to ${customer.name}`,
      recordId: id,
    });
  }

  /** Readable by its author, the author's managers, and whoever sees its customer. */
  private async requireVisibleVisit(caller: Caller, id: string): Promise<StoredVisit> {
    const visit = requireFound(await this.repository.findStoredVisit(caller, id));
    if (!isInTeam(caller, visit.authorId)) {
      await this.customerAccess.requireVisible(caller, visit.customerId, "none");
    }
    return visit;
  }

  /** Every write to a visit holds its customer's lock, so the visit needs none of its own. */
  private async lockOwnVisit(
    caller: Caller,
    id: string,
  ): Promise<{ visit: StoredVisit; customer: CustomerAccess }> {
    const { customerId, authorId } = await this.requireVisibleVisit(caller, id);
    if (authorId !== caller.userId) {
      throw new ApiError("forbidden", "Only its author can change a visit");
    }
    const customer = requireFound(
      await this.customerAccess.findSurvivor(caller, customerId, "update"),
    );
    return { customer, visit: requireFound(await this.repository.findStoredVisit(caller, id)) };
  }

  private refreshCustomer(caller: Caller, customerId: string): void {
    this.lastVisits.refreshLastVisits(caller, [customerId]);
    this.followUps.refreshFulfilment(caller, { customerIds: [customerId] });
  }
}
