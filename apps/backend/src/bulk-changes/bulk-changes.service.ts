import { Injectable } from "@nestjs/common";
import { BULK_LIMIT_MESSAGE, MAX_BULK_CUSTOMER_COUNT } from "@roundbook/domain/bulk-changes";
import { deduplicateTags, MAX_TAG_COUNT } from "@roundbook/domain/customers";
import { foldText } from "@roundbook/domain/search";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, InvalidFieldsError } from "../common/api-error.ts";
import type { CustomerFiltersDto } from "../customers/dto/customer-filters.dto.ts";
import { listFieldChanges } from "../customers/field-changes.ts";
import { GroupsService } from "../groups/groups.service.ts";
import { OwnerChangesService } from "../ownership/owner-changes.service.ts";
import { BulkChangesRepository, type SelectedCustomer } from "./bulk-changes.repository.ts";
import type {
  BulkAssignDto,
  BulkGroupDto,
  BulkHandoverDto,
  BulkResultDto,
  BulkTagDto,
  CustomerSelectionDto,
  SelectionCountDto,
} from "./dto/bulk-change.dto.ts";

function applyTagOperation(
  { name, tags }: SelectedCustomer,
  { operation, tag }: BulkTagDto,
): string[] {
  if (operation === "remove") return tags.filter((other) => foldText(other) !== foldText(tag));
  const newTags = deduplicateTags([...tags, tag]);
  if (newTags.length > MAX_TAG_COUNT) {
    throw new InvalidFieldsError({
      tag: `${name} already has the most tags allowed (${MAX_TAG_COUNT})`,
    });
  }
  return newTags;
}

/** Each change skips the selected customers that the caller may not edit. */
@Injectable()
export class BulkChangesService {
  constructor(
    private readonly repository: BulkChangesRepository,
    private readonly ownerChanges: OwnerChangesService,
    private readonly groups: GroupsService,
    private readonly audit: AuditService,
  ) {}

  async countMatches(caller: Caller, filters: CustomerFiltersDto): Promise<SelectionCountDto> {
    return { count: (await this.repository.listSelectedIds(caller, { filters })).length };
  }

  async assignCustomers(caller: Caller, request: BulkAssignDto): Promise<BulkResultDto> {
    const ids = (await this.lockSelection(caller, request)).map(({ id }) => id);
    return { changedCount: await this.ownerChanges.assignCustomers(caller, ids, request) };
  }

  async handOverCustomers(caller: Caller, request: BulkHandoverDto): Promise<BulkResultDto> {
    const ids = (await this.lockSelection(caller, request)).map(({ id }) => id);
    return { changedCount: await this.ownerChanges.handOverCustomers(caller, ids, request) };
  }

  async groupCustomers(caller: Caller, request: BulkGroupDto): Promise<BulkResultDto> {
    const { groupId } = request;
    const customers = await this.lockSelection(caller, request);
    if (groupId) await this.groups.requireGroup(caller, groupId);
    const groupName = await this.repository.findGroupName(caller, groupId);
    const description = groupName ? `Set the group to ${groupName}` : "Removed the group";
    return this.editCustomers(caller, customers, description, () => ({ groupId, groupName }));
  }

  async tagCustomers(caller: Caller, request: BulkTagDto): Promise<BulkResultDto> {
    const description = `${request.operation === "add" ? "Added" : "Removed"} the tag ${request.tag}`;
    const customers = await this.lockSelection(caller, request);
    return this.editCustomers(caller, customers, description, (customer) => ({
      tags: applyTagOperation(customer, request),
    }));
  }

  private async lockSelection(
    caller: Caller,
    selection: CustomerSelectionDto,
  ): Promise<SelectedCustomer[]> {
    const { customerIds, filters, excludedIds, expectedCount } = selection;
    if (Boolean(customerIds) === Boolean(filters)) {
      throw new InvalidFieldsError({ customerIds: "Choose either customers or a filter" });
    }
    const ids = await this.repository.listSelectedIds(caller, { customerIds, filters });
    if (ids.length > MAX_BULK_CUSTOMER_COUNT) throw new ApiError("invalid", BULK_LIMIT_MESSAGE);
    // Guards against a misspelled filter, and against an import that ended after the count was read.
    if (filters && ids.length !== expectedCount) {
      throw new InvalidFieldsError({
        expectedCount: `The number of matching customers is now ${ids.length}. Check the selection and try again.`,
      });
    }
    return this.repository.lockCustomers(caller, { customerIds: ids, filters, excludedIds });
  }

  private async editCustomers(
    caller: Caller,
    customers: SelectedCustomer[],
    description: string,
    getNewValues: (customer: SelectedCustomer) => Partial<SelectedCustomer>,
  ): Promise<BulkResultDto> {
    const edits = customers
      .map((before) => {
        const after = { ...before, ...getNewValues(before) };
        return { after, changes: listFieldChanges(before, after) };
      })
      .filter(({ changes }) => changes.length > 0);
    if (edits.length === 0) return { changedCount: 0 };

    await this.repository.updateCustomers(
      caller,
      edits.map(({ after }) => after),
      edits.flatMap(({ after, changes }) =>
        changes.map((change) => ({ ...change, customerId: after.id })),
      ),
    );
    await this.audit.recordEntry(caller, {
      category: "bulk_change",
      description: `${description} for ${edits.length} ${edits.length === 1 ? "customer" : "customers"}`,
    });
    return { changedCount: edits.length };
  }
}
