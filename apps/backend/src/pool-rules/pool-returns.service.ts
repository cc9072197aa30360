import { TZDate } from "@date-fns/tz";
import { Injectable } from "@nestjs/common";
import { Cron, CronExpression } from "@nestjs/schedule";
import { POOL_WARNING_DAYS } from "@roundbook/domain/ownership";
import { addHours } from "date-fns/addHours";
import { format } from "date-fns/format";
import type { Caller, Tenant } from "../access/caller.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { ScheduledJobsService } from "../maintenance/scheduled-jobs.service.ts";
import { NoticesService } from "../notices/notices.service.ts";
import { OwnerChangesService } from "../ownership/owner-changes.service.ts";
import type { PoolReturnDto } from "./dto/pool-rules.dto.ts";
import { type IdleCustomer, PoolReturnsRepository } from "./pool-returns.repository.ts";
import { PoolRulesRepository } from "./pool-rules.repository.ts";

@Injectable()
export class PoolReturnsService {
  constructor(
    private readonly repository: PoolReturnsRepository,
    private readonly rules: PoolRulesRepository,
    private readonly access: CustomerAccessService,
    private readonly ownerChanges: OwnerChangesService,
    private readonly notices: NoticesService,
    private readonly jobs: ScheduledJobsService,
  ) {}

  @Cron(CronExpression.EVERY_HOUR)
  runScheduledJob(): Promise<void> {
    return this.jobs.runForEachCompany("pool-returns", async (tenant) => {
      const { idleDays } = await this.rules.lockRules(tenant);
      if (idleDays === null) return;
      await this.returnDueCustomers(tenant, idleDays);
      await this.refreshWarnings(tenant);
    });
  }

  async getPoolReturn(caller: Caller, customerId: string): Promise<PoolReturnDto> {
    await this.access.requireVisible(caller, customerId, "none");
    return { returnAt: (await this.repository.findReturnTime(caller, customerId)) ?? null };
  }

  /** Withdraws the warnings that no longer apply and sends the new ones. The rules must be locked. */
  async refreshWarnings(tenant: Tenant): Promise<void> {
    await this.repository.deleteObsoleteWarnings(tenant);
    const returnAt = addHours(tenant.now, POOL_WARNING_DAYS * 24);
    const customers = await this.repository.insertWarnings(tenant, returnAt);
    const returnDate = format(new TZDate(returnAt, await this.rules.getTimeZone(tenant)), "d MMM");
    const message = `Returns to the pool on ${returnDate} unless you log a visit, plan an event or open an opportunity.`;
    await this.notifyOwners(tenant, customers, "pool_warning", message);
  }

  private async returnDueCustomers(tenant: Tenant, idleDays: number): Promise<void> {
    const customers = await this.repository.lockDueCustomers(tenant);
    await this.ownerChanges.returnToPool(tenant, customers);
    const message = `Returned to the pool after ${idleDays} days with no visit, event or open opportunity.`;
    await this.notifyOwners(tenant, customers, "pool_return", message);
  }

  private notifyOwners(
    tenant: Tenant,
    customers: IdleCustomer[],
    kind: "pool_warning" | "pool_return",
    message: string,
  ): Promise<void> {
    return this.notices.createNotices(
      tenant,
      customers.map(({ id, name, ownerId }) => ({
        userId: ownerId,
        kind,
        title: name,
        message,
        customerId: id,
      })),
    );
  }
}
