import { Injectable } from "@nestjs/common";
import { CUSTOMER_RULES, MAX_CONTACT_COUNT } from "@roundbook/domain/customers";
import { combineCustomers, type MergeableCustomer } from "@roundbook/domain/duplicates";
import { validateText } from "@roundbook/domain/text-rules";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, assertUnchanged, InvalidFieldsError } from "../common/api-error.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { CustomersService } from "../customers/customers.service.ts";
import type { CustomerDto } from "../customers/dto/customer.dto.ts";
import { EventTransfersService } from "../events/event-transfers.service.ts";
import { FollowUpsService } from "../follow-ups/follow-ups.service.ts";
import { OwnerChangesService } from "../ownership/owner-changes.service.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import { UsersService } from "../users/users.service.ts";
import { LastVisitsService } from "../visits/last-visits.service.ts";
import type { MergeCustomerDto } from "./dto/merge-customer.dto.ts";
import { type MergeIds, MergeRepository } from "./merge.repository.ts";

@Injectable()
export class MergeService {
  constructor(
    private readonly repository: MergeRepository,
    private readonly access: CustomerAccessService,
    private readonly customers: CustomersService,
    private readonly ownerChanges: OwnerChangesService,
    private readonly events: EventTransfersService,
    private readonly lastVisits: LastVisitsService,
    private readonly followUps: FollowUpsService,
    private readonly users: UsersService,
    private readonly audit: AuditService,
    private readonly realtime: RealtimeService,
  ) {}

  async mergeCustomer(
    caller: Caller,
    survivorId: string,
    request: MergeCustomerDto,
  ): Promise<CustomerDto> {
    const ids = { survivorId, duplicateId: request.duplicateId };
    await this.lockCustomers(caller, ids);
    const survivor = await this.customers.getStoredCustomer(caller, survivorId);
    const duplicate = await this.customers.getStoredCustomer(caller, ids.duplicateId);
    assertUnchanged(survivor, request);
    assertUnchanged(duplicate, { updatedAt: request.duplicateUpdatedAt });
    const combined = combineCustomers(survivor, duplicate);
    await this.assertWithinLimits(caller, ids, combined);

    await this.events.moveToCustomer(caller, duplicate, {
      id: survivorId,
      ownerId: combined.ownerId,
    });
    await this.repository.moveDependents(caller, ids);
    await this.repository.markMerged(caller, ids);
    // Also records the field history, and rebuilds the search text with the moved contacts.
    await this.customers.updateCustomer(caller, survivorId, {
      ...combined,
      updatedAt: survivor.updatedAt,
    });
    if (!survivor.ownerId && combined.ownerId)
      await this.assignOwner(caller, survivorId, combined.ownerId);
    this.lastVisits.refreshLastVisits(caller, [survivorId]);
    this.followUps.completeFulfilled(caller, { customerIds: [survivorId] });

    await this.audit.recordEntry(caller, {
      category: "merge",
      description: `Merged customer ${duplicate.name} into ${survivor.name}`,
      recordId: survivorId,
    });
    for (const { id, ownerId } of [survivor, duplicate]) {
      const audience = ownerId ? { ownerIds: [ownerId] } : { wholeCompany: true };
      this.realtime.emitAfterCommit(
        caller,
        "customer:owner-changed",
        { customerIds: [id] },
        audience,
      );
    }
    return this.customers.getStoredCustomer(caller, survivorId);
  }

  /** Whoever adds a dependent record locks its customer, and so waits for the merge or precedes it. */
  private async lockCustomers(
    caller: Caller,
    { survivorId, duplicateId }: MergeIds,
  ): Promise<void> {
    if (survivorId === duplicateId)
      throw new InvalidFieldsError({ duplicateId: "Choose two different customers" });
    for (const id of [survivorId, duplicateId].sort())
      await this.access.requireEditable(caller, id, "update");
  }

  private async assertWithinLimits(
    caller: Caller,
    ids: MergeIds,
    { keyNotes }: MergeableCustomer,
  ): Promise<void> {
    if (validateText(CUSTOMER_RULES.keyNotes, keyNotes)) {
      throw new ApiError(
        "invalid",
        `Together the key notes are longer than ${CUSTOMER_RULES.keyNotes.maxLength} characters. Shorten them on one customer first.`,
      );
    }
    if ((await this.repository.countContacts(caller, ids)) > MAX_CONTACT_COUNT) {
      throw new ApiError(
        "invalid",
        `Together they have more than ${MAX_CONTACT_COUNT} contacts. Delete some first.`,
      );
    }
  }

  private async assignOwner(caller: Caller, survivorId: string, ownerId: string): Promise<void> {
    const owner = await this.users.getUser(caller, ownerId);
    if (!owner.active) {
      throw new ApiError(
        "invalid",
        `${owner.displayName} is deactivated. Assign their customer to someone else first.`,
      );
    }
    await this.ownerChanges.assignCustomers(caller, [survivorId], { ownerId });
  }
}
