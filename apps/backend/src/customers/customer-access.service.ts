import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { canEditCustomer } from "../access/visibility.ts";
import { ApiError } from "../common/api-error.ts";
import {
  type CustomerAccess,
  CustomerAccessRepository,
  type CustomerLock,
} from "./customer-access.repository.ts";

/** The access checks of every area that names a customer. Lock the customer before its dependents. */
@Injectable()
export class CustomerAccessService {
  constructor(private readonly repository: CustomerAccessRepository) {}

  /** Follows a merge to the surviving customer. Returns hidden and deleted customers too. */
  async findSurvivor(
    caller: Caller,
    customerId: string,
    lock: CustomerLock,
  ): Promise<CustomerAccess | undefined> {
    const customer = await this.repository.findAccess(caller, customerId, lock);
    return customer?.mergedIntoId
      ? this.findSurvivor(caller, customer.mergedIntoId, lock)
      : customer;
  }

  async requireVisible(
    caller: Caller,
    customerId: string,
    lock: CustomerLock,
  ): Promise<CustomerAccess> {
    const customer = await this.repository.findAccess(caller, customerId, lock);
    if (!customer?.isVisible || customer.deletedAt) throw new ApiError("not_found");
    return customer;
  }

  async requireEditable(
    caller: Caller,
    customerId: string,
    lock: CustomerLock,
  ): Promise<CustomerAccess> {
    const customer = await this.requireVisible(caller, customerId, lock);
    if (canEditCustomer(caller, customer)) return customer;
    throw new ApiError(
      "forbidden",
      customer.ownerId
        ? "Only the customer's owner or a manager can do this"
        : "Claim this customer first",
    );
  }
}
