import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError } from "../common/api-error.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { CustomersService } from "../customers/customers.service.ts";
import type { CustomerDto } from "../customers/dto/customer.dto.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import { ClaimsRepository } from "./claims.repository.ts";

@Injectable()
export class ClaimsService {
  constructor(
    private readonly repository: ClaimsRepository,
    private readonly access: CustomerAccessService,
    private readonly customers: CustomersService,
    private readonly audit: AuditService,
    private readonly realtime: RealtimeService,
  ) {}

  async claimCustomer(caller: Caller, id: string): Promise<CustomerDto> {
    const claim = await this.repository.claimUnowned(caller, id);
    if (!claim) return this.answerFailedClaim(caller, id);

    const { claimLimit, ...customer } = claim;
    if (claimLimit !== null) await this.assertWithinLimit(caller, claimLimit);
    await this.audit.recordEntry(caller, {
      category: "owner_change",
      description: `Claimed customer ${customer.name}`,
      recordId: id,
    });
    this.realtime.emitAfterCommit(
      caller,
      "customer:claimed",
      { customerId: id },
      { wholeCompany: true },
    );
    return customer;
  }

  /** The count includes the new claim, which the error rolls back. */
  private async assertWithinLimit(caller: Caller, claimLimit: number): Promise<void> {
    await this.repository.lockClaims(caller);
    if ((await this.repository.countHeldClaims(caller)) > claimLimit) {
      throw new ApiError(
        "forbidden",
        `You have reached the claim limit of ${claimLimit}. A manager can assign this customer to you.`,
      );
    }
  }

  private async answerFailedClaim(caller: Caller, id: string): Promise<CustomerDto> {
    const customer = await this.access.findSurvivor(caller, id, "none");
    if (customer?.id !== id || customer.deletedAt) throw new ApiError("not_found");
    if (customer.ownerId === caller.userId) return this.customers.getCustomer(caller, id);
    const isKnownToCaller = customer.isVisible || (await this.repository.hasLeftPool(caller, id));
    throw new ApiError(isKnownToCaller ? "already_claimed" : "not_found");
  }
}
