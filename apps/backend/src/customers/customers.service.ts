import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { deduplicateTags } from "@roundbook/domain/customers";
import { hasRole } from "@roundbook/domain/roles";
import { buildSearchText } from "@roundbook/domain/search";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import {
  ApiError,
  assertRepeatedByAuthor,
  assertUnchanged,
  requireFound,
} from "../common/api-error.ts";
import { GroupsService } from "../groups/groups.service.ts";
import { UsersService } from "../users/users.service.ts";
import { CustomerAccessService } from "./customer-access.service.ts";
import { CustomersRepository, type NewCustomer } from "./customers.repository.ts";
import type { CustomerDto } from "./dto/customer.dto.ts";
import type { CreateCustomerDto, UpdateCustomerDto } from "./dto/save-customer.dto.ts";
import { listFieldChanges } from "./field-changes.ts";
import { SearchTextService } from "./search-text.service.ts";

function applyDefaults(caller: Caller, request: CreateCustomerDto): NewCustomer {
  return {
    id: request.id ?? randomUUID(),
    ownerId: request.ownerId === undefined ? caller.userId : request.ownerId,
    name: request.name,
    groupId: request.groupId ?? null,
    address: request.address ?? null,
    phone: request.phone ?? null,
    taxId: request.taxId ?? null,
    tags: deduplicateTags(request.tags ?? []),
    keyNotes: request.keyNotes ?? "",
  };
}

@Injectable()
export class CustomersService {
  constructor(
    private readonly repository: CustomersRepository,
    private readonly access: CustomerAccessService,
    private readonly searchText: SearchTextService,
    private readonly groups: GroupsService,
    private readonly users: UsersService,
    private readonly audit: AuditService,
  ) {}

  async getCustomer(caller: Caller, id: string): Promise<CustomerDto> {
    return requireFound(await this.repository.findVisibleCustomer(caller, id));
  }

  /** The answer to a permitted write, which may have moved the customer out of the caller's view. */
  getStoredCustomer(caller: Caller, id: string): Promise<CustomerDto> {
    return this.repository.getStoredCustomer(caller, id);
  }

  async createCustomer(caller: Caller, request: CreateCustomerDto): Promise<CustomerDto> {
    const customer = applyDefaults(caller, request);
    try {
      await this.requireAllowedOwner(caller, customer.ownerId);
      if (customer.groupId) await this.groups.requireGroup(caller, customer.groupId);
    } catch (error) {
      // A repeat succeeds even after its group or owner has become unavailable.
      if (!(await this.repository.findCreation(caller, customer.id))) throw error;
      return this.answerRepeatedCreate(caller, customer);
    }
    const created = await this.repository.insertCustomer(
      caller,
      customer,
      buildSearchText(customer),
    );
    return created ?? this.answerRepeatedCreate(caller, customer);
  }

  async updateCustomer(
    caller: Caller,
    id: string,
    request: UpdateCustomerDto,
  ): Promise<CustomerDto> {
    assertUnchanged(await this.access.requireEditable(caller, id, "update"), request);
    if (request.groupId) await this.groups.requireGroup(caller, request.groupId);
    const before = await this.repository.getStoredCustomer(caller, id);
    const after = await this.repository.updateCustomer(caller, id, {
      ...request,
      tags: request.tags && deduplicateTags(request.tags),
      keyNotes: request.keyNotes === null ? "" : request.keyNotes,
    });
    await this.repository.insertFieldChanges(caller, id, listFieldChanges(before, after));
    await this.searchText.refreshSearchText(caller, id);
    return after;
  }

  async deleteCustomer(caller: Caller, id: string): Promise<void> {
    const { name } = await this.access.requireEditable(caller, id, "update");
    // A separate statement after the lock also sees an opportunity that committed during the wait.
    if (await this.repository.hasOpenOpportunity(caller, id)) {
      throw new ApiError(
        "invalid",
        "This customer has open opportunities. Close them, or move them to another customer, first.",
      );
    }
    await this.repository.markDeleted(caller, id);
    await this.audit.recordEntry(caller, {
      category: "deletion",
      description: `Deleted customer ${name}`,
      recordId: id,
    });
  }

  private async requireAllowedOwner(caller: Caller, ownerId: string | null): Promise<void> {
    if (ownerId === caller.userId) return;
    if (!hasRole(caller, "manager"))
      throw new ApiError("forbidden", "Only a manager can choose the owner");
    if (ownerId) await this.users.requireActiveUsers(caller, [ownerId], "ownerId");
  }

  /** A customer that has since been deleted or hidden is described by the request's own values. */
  private async answerRepeatedCreate(caller: Caller, customer: NewCustomer): Promise<CustomerDto> {
    const { createdBy, createdAt } = requireFound(
      await this.repository.findCreation(caller, customer.id),
    );
    assertRepeatedByAuthor(caller, createdBy);
    const stored = await this.repository.findVisibleCustomer(caller, customer.id);
    return (
      stored ?? {
        ...customer,
        companyId: caller.companyId,
        groupName: null,
        ownerName: null,
        lastVisitAt: null,
        visitDueOn: null,
        watched: false,
        canEdit: false,
        createdAt,
        updatedAt: createdAt,
      }
    );
  }
}
