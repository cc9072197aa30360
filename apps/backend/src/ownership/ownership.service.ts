import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { CustomersService } from "../customers/customers.service.ts";
import type { CustomerDto } from "../customers/dto/customer.dto.ts";
import type {
  AssignCustomerDto,
  AssignedCustomerDto,
  HandOverCustomerDto,
} from "./dto/change-owner.dto.ts";
import { OwnerChangesRepository } from "./owner-changes.repository.ts";
import { OwnerChangesService } from "./owner-changes.service.ts";

/** A manager's change of one customer's owner, which is refused where a bulk change would skip. */
@Injectable()
export class OwnershipService {
  constructor(
    private readonly repository: OwnerChangesRepository,
    private readonly ownerChanges: OwnerChangesService,
    private readonly access: CustomerAccessService,
    private readonly customers: CustomersService,
  ) {}

  async assignCustomer(
    caller: Caller,
    id: string,
    request: AssignCustomerDto,
  ): Promise<AssignedCustomerDto> {
    await this.access.requireEditable(caller, id, "update");
    const remainingOpportunityCount = await this.repository.countOtherOwnersOpportunities(
      caller,
      id,
      request.ownerId,
    );
    await this.ownerChanges.assignCustomers(caller, [id], request);
    return { ...(await this.customers.getStoredCustomer(caller, id)), remainingOpportunityCount };
  }

  async handOverCustomer(
    caller: Caller,
    id: string,
    request: HandOverCustomerDto,
  ): Promise<CustomerDto> {
    await this.access.requireEditable(caller, id, "update");
    await this.ownerChanges.handOverCustomers(caller, [id], request);
    return this.customers.getStoredCustomer(caller, id);
  }
}
