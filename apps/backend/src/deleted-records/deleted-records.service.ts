import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, requireFound } from "../common/api-error.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { CurrencyRatesService } from "../companies/currency-rates.service.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { CustomersService } from "../customers/customers.service.ts";
import type { CustomerDto } from "../customers/dto/customer.dto.ts";
import type { OpportunityDto } from "../opportunities/dto/opportunity.dto.ts";
import { OpportunitiesService } from "../opportunities/opportunities.service.ts";
import { OpportunityOwnershipService } from "../opportunities/opportunity-ownership.service.ts";
import { OwnerChangesService } from "../ownership/owner-changes.service.ts";
import { StagesService } from "../stages/stages.service.ts";
import { DeletedRecordsRepository } from "./deleted-records.repository.ts";
import type {
  DeletedCustomerPageDto,
  DeletedOpportunityPageDto,
  DeletedRecordsQueryDto,
} from "./dto/deleted-record.dto.ts";

function getSortKey({ deletedAt, id }: { deletedAt: string; id: string }): string[] {
  return [deletedAt, id];
}

@Injectable()
export class DeletedRecordsService {
  constructor(
    private readonly repository: DeletedRecordsRepository,
    private readonly customerAccess: CustomerAccessService,
    private readonly customers: CustomersService,
    private readonly ownerChanges: OwnerChangesService,
    private readonly opportunities: OpportunitiesService,
    private readonly ownership: OpportunityOwnershipService,
    private readonly stages: StagesService,
    private readonly rates: CurrencyRatesService,
    private readonly audit: AuditService,
  ) {}

  async listCustomers(
    caller: Caller,
    query: DeletedRecordsQueryDto,
  ): Promise<DeletedCustomerPageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    return buildPage(await this.repository.listCustomers(caller, query.q, page), page, getSortKey);
  }

  async listOpportunities(
    caller: Caller,
    query: DeletedRecordsQueryDto,
  ): Promise<DeletedOpportunityPageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    return buildPage(
      await this.repository.listOpportunities(caller, query.q, page),
      page,
      getSortKey,
    );
  }

  /** A leaver's customer goes to the caller: in the pool, everyone could read it. */
  async restoreCustomer(caller: Caller, id: string): Promise<CustomerDto> {
    const customer = requireFound(await this.repository.restoreCustomer(caller, id));
    await this.recordRestoration(caller, id, `customer ${customer.name}`);
    if (customer.ownerId) {
      const ownerId = await this.ownership.chooseOwnerId(caller, [customer.ownerId]);
      await this.ownerChanges.assignCustomers(caller, [id], { ownerId });
    }
    return this.customers.getStoredCustomer(caller, id);
  }

  /** A leaver's open opportunity goes to the customer's owner, or else to the caller. */
  async restoreOpportunity(caller: Caller, id: string): Promise<OpportunityDto> {
    const customerId = requireFound(await this.repository.findOpportunityCustomerId(caller, id));
    const customer = requireFound(
      await this.customerAccess.findSurvivor(caller, customerId, "share"),
    );
    if (customer.deletedAt) {
      throw new ApiError("invalid", `${customer.name} is deleted. Restore the customer first.`);
    }
    // Removing a stage moves its deleted opportunities too. The lock waits for a removal in progress.
    await this.stages.lockStages(caller, "share");
    const opportunity = requireFound(await this.repository.lockOpportunity(caller, id));
    let { ownerId } = opportunity;
    if (!opportunity.closedAt) {
      await this.rates.requireRate(caller, opportunity.currency);
      ownerId = await this.ownership.chooseOwnerId(caller, [ownerId, customer.ownerId]);
    }
    await this.repository.restoreOpportunity(caller, id, ownerId);
    await this.recordRestoration(caller, id, `opportunity ${opportunity.title}`);
    this.opportunities.announceChange(caller, id, [ownerId, customer.ownerId]);
    return this.opportunities.getOpportunity(caller, id);
  }

  private recordRestoration(caller: Caller, recordId: string, subject: string): Promise<void> {
    return this.audit.recordEntry(caller, {
      category: "deletion",
      description: `Restored ${subject}`,
      recordId,
    });
  }
}
