import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { assertRepeatedByAuthor, assertUnchanged, requireFound } from "../common/api-error.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { CurrencyRatesService } from "../companies/currency-rates.service.ts";
import type { CustomerAccess } from "../customers/customer-access.repository.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import { StagesService } from "../stages/stages.service.ts";
import type { ListOpportunitiesDto } from "./dto/list-opportunities.dto.ts";
import type { OpportunityDto, OpportunityPageDto } from "./dto/opportunity.dto.ts";
import type { CreateOpportunityDto, UpdateOpportunityDto } from "./dto/save-opportunity.dto.ts";
import { OpportunitiesRepository } from "./opportunities.repository.ts";
import { OpportunityAccessService } from "./opportunity-access.service.ts";
import { OpportunityOwnershipService } from "./opportunity-ownership.service.ts";
import { describeRequestedOpportunity } from "./repeated-create.ts";

@Injectable()
export class OpportunitiesService {
  constructor(
    private readonly repository: OpportunitiesRepository,
    private readonly access: OpportunityAccessService,
    private readonly ownership: OpportunityOwnershipService,
    private readonly customers: CustomerAccessService,
    private readonly stages: StagesService,
    private readonly rates: CurrencyRatesService,
    private readonly audit: AuditService,
    private readonly realtime: RealtimeService,
  ) {}

  async listOpportunities(
    caller: Caller,
    query: ListOpportunitiesDto,
  ): Promise<OpportunityPageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    const rows = await this.repository.listOpportunities(caller, query, page);
    return buildPage(rows, page, ({ createdAt, id }) => [createdAt, id]);
  }

  async getOpportunity(caller: Caller, id: string): Promise<OpportunityDto> {
    return requireFound(await this.repository.findOpportunity(caller, id));
  }

  async createOpportunity(caller: Caller, request: CreateOpportunityDto): Promise<OpportunityDto> {
    const id = request.id ?? randomUUID();
    const isRepeat = request.id && (await this.access.findAuthorId(caller, id));
    const isCreated = !isRepeat && (await this.insertOpportunity(caller, id, request));
    return isCreated
      ? this.getOpportunity(caller, id)
      : this.answerRepeatedCreate(caller, id, request);
  }

  /** Moving an opportunity to another customer keeps its owner. */
  async updateOpportunity(
    caller: Caller,
    id: string,
    changes: UpdateOpportunityDto,
  ): Promise<OpportunityDto> {
    const newCustomer = await this.lockNewCustomer(caller, id, changes.customerId);
    const stored = await this.access.requireEditable(caller, id, "update");
    assertUnchanged(stored, changes);

    let closedRate: string | undefined;
    if (changes.currency && changes.currency !== stored.currency) {
      const rate = await this.rates.requireRate(caller, changes.currency);
      if (stored.closedAt) closedRate = rate;
    }
    await this.repository.updateOpportunity(caller, id, { ...changes, closedRate });
    this.announceChange(caller, id, [stored.ownerId, stored.customerOwnerId, newCustomer?.ownerId]);
    return this.getOpportunity(caller, id);
  }

  async deleteOpportunity(caller: Caller, id: string): Promise<void> {
    const { title, ownerId, customerOwnerId } = await this.access.requireEditable(
      caller,
      id,
      "update",
    );
    await this.repository.deleteOpportunity(caller, id);
    await this.audit.recordEntry(caller, {
      category: "deletion",
      description: `Deleted opportunity ${title}`,
      recordId: id,
    });
    this.announceChange(caller, id, [ownerId, customerOwnerId]);
  }

  /** `readerIds` are the owners of the opportunity and of its customer, where there is one. */
  announceChange(caller: Caller, id: string, readerIds: (string | null | undefined)[]): void {
    const ownerIds = readerIds.filter((readerId) => typeof readerId === "string");
    this.realtime.emitAfterCommit(
      caller,
      "opportunity:changed",
      { opportunityId: id },
      { ownerIds },
    );
  }

  /** Returns false when a concurrent request took the id. */
  private async insertOpportunity(
    caller: Caller,
    id: string,
    request: CreateOpportunityDto,
  ): Promise<boolean> {
    const customer = await this.customers.requireEditable(caller, request.customerId, "share");
    const [firstStage] = await this.stages.lockStages(caller, "share");
    const currency = request.currency ?? caller.currency;
    await this.rates.requireRate(caller, currency);
    const ownerId = await this.ownership.chooseOwnerId(caller, [customer.ownerId]);
    const isInserted = await this.repository.insertOpportunity(caller, {
      ...request,
      id,
      currency,
      ownerId,
      stageId: requireFound(firstStage).id,
    });
    if (isInserted) this.announceChange(caller, id, [ownerId, customer.ownerId]);
    return isInserted;
  }

  private async answerRepeatedCreate(
    caller: Caller,
    id: string,
    request: CreateOpportunityDto,
  ): Promise<OpportunityDto> {
    assertRepeatedByAuthor(caller, await this.access.findAuthorId(caller, id));
    const stored = await this.repository.findOpportunity(caller, id);
    if (stored) return stored;
    const [firstStage] = await this.stages.listStages(caller);
    return describeRequestedOpportunity(caller, { ...request, id }, requireFound(firstStage));
  }

  /** Returns undefined when the opportunity keeps its customer. */
  private async lockNewCustomer(
    caller: Caller,
    id: string,
    customerId?: string,
  ): Promise<CustomerAccess | undefined> {
    if (!customerId) return undefined;
    const stored = await this.access.requireEditable(caller, id, "none");
    if (customerId === stored.customerId) return undefined;
    return this.customers.requireEditable(caller, customerId, "share");
  }
}
