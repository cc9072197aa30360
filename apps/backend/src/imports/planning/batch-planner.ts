import type { Group } from "../lookups/group-resolver.ts";
import type { Lookups } from "../lookups/lookups.service.ts";
import type { Match, RowMatch, SourceLink } from "../matching/match.ts";
import type { StoredRecord } from "../records/records.repository.ts";
import type { CustomerRecord, ImportRecord, RecordUpdate } from "../records/records.ts";
import { buildMissingCustomer } from "../rules/customer-rules.ts";
import type { KindRules } from "../rules/kind-rules.ts";
import { catchRefusal, refuseRow } from "../values/row-error.ts";
import type { Tally } from "./tally.ts";

/** The writes for one batch of rows. */
export type BatchPlan = {
  groups: Group[];
  missingCustomers: CustomerRecord[];
  customerLinks: SourceLink[];
  inserts: ImportRecord[];
  updates: RecordUpdate<ImportRecord>[];
  links: SourceLink[];
};

export type StoredBatch = {
  customers: Map<string, StoredRecord<CustomerRecord>>;
  records: Map<string, StoredRecord>;
};

const SOURCE_HINT = "If the file is from another system, enter a different Source.";

function requireLive<Item>(
  stored: StoredRecord<Item> | undefined,
  noun: string,
): StoredRecord<Item> {
  if (!stored) refuseRow(`You may not change the ${noun} that has this ID. ${SOURCE_HINT}`);
  if (stored.isDeleted)
    refuseRow(`The ${noun} that has this ID was deleted. Restore it, or clear the ID.`);
  return stored;
}

function listChangedProperties(before: Record<string, unknown>, after: object): string[] {
  return Object.entries(after)
    .filter(([property, value]) => JSON.stringify(value) !== JSON.stringify(before[property]))
    .map(([property]) => property);
}

function takeLink(match: Match | undefined): SourceLink[] {
  if (!match?.unsavedSourceId) return [];
  const link = { sourceId: match.unsavedSourceId, recordId: match.id };
  match.unsavedSourceId = undefined;
  return [link];
}

/** Turns matched rows into writes. It has no side effects in the database. */
export class BatchPlanner {
  private readonly ownerIdsByNewCustomerId = new Map<string, string | null>();

  constructor(
    private readonly rules: KindRules<ImportRecord>,
    private readonly lookups: Lookups,
    private readonly tally: Tally,
  ) {}

  planBatch(matches: readonly RowMatch[], stored: StoredBatch): BatchPlan {
    const plan: BatchPlan = {
      groups: [],
      missingCustomers: [],
      customerLinks: [],
      inserts: [],
      updates: [],
      links: [],
    };
    for (const match of matches) {
      catchRefusal(
        () => this.planRow(match, stored, plan),
        (message) => this.tally.countRefusal(match.row.source, message),
      );
    }
    return plan;
  }

  private planRow({ row, record, customer }: RowMatch, batch: StoredBatch, plan: BatchPlan): void {
    const { noun } = this.rules;
    const isCustomerMissing = customer?.isNew && !this.ownerIdsByNewCustomerId.has(customer.id);
    const missingCustomer = isCustomerMissing
      ? buildMissingCustomer(row, customer.id, this.lookups)
      : undefined;
    const customerOwnerId = missingCustomer
      ? missingCustomer.ownerId
      : this.getCustomerOwnerId(customer, batch);

    const stored = record.isNew ? undefined : requireLive(batch.records.get(record.id), noun);
    if (stored && stored.record.customerId !== customer?.id) {
      refuseRow(`The ${noun} that has this ID belongs to another customer. ${SOURCE_HINT}`);
    }
    const values = this.rules.buildValues(
      row,
      { id: record.id, stored: stored?.record, customerOwnerId },
      this.lookups,
    );
    const after = { id: record.id, customerId: customer?.id, ...values };
    const changedProperties = stored && listChangedProperties(stored.record, values);
    if (changedProperties?.length && !stored?.isEditable)
      refuseRow(`You may not change this ${noun}`);

    // The row is accepted: nothing below refuses it.
    if (missingCustomer) {
      plan.missingCustomers.push(missingCustomer);
      this.ownerIdsByNewCustomerId.set(missingCustomer.id, missingCustomer.ownerId);
      this.tally.countMissingCustomer();
    }
    plan.customerLinks.push(...takeLink(customer));
    plan.links.push(...takeLink(record));
    if (changedProperties?.length === 0) return this.tally.countUnchanged();

    const group = "groupId" in after && this.lookups.groups.takeUnsavedGroup(String(after.groupId));
    if (group) plan.groups.push(group);
    if (stored) plan.updates.push({ before: stored.record, after });
    else plan.inserts.push(after);
    this.tally.countChange(row, this.rules.getLabel(after), changedProperties);
  }

  private getCustomerOwnerId(
    customer: Match | undefined,
    { customers }: StoredBatch,
  ): string | null | undefined {
    if (!customer) return undefined;
    if (customer.isNew) return this.ownerIdsByNewCustomerId.get(customer.id);
    const { record, isEditable } = requireLive(customers.get(customer.id), "customer");
    return isEditable ? record.ownerId : refuseRow("You may not change this customer");
  }
}
