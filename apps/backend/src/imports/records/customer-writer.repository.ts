import { Injectable } from "@nestjs/common";
import {
  buildSearchText,
  type SearchableContact,
  type SearchableCustomer,
} from "@roundbook/domain/search";
import type { Caller } from "../../access/caller.ts";
import { buildFieldChangesInsert } from "../../customers/field-change-sql.ts";
import { listFieldChanges } from "../../customers/field-changes.ts";
import { sql } from "../../database/sql.ts";
import { buildBulkInsert, buildBulkUpdate } from "./bulk-sql.ts";
import { RECORD_TABLES } from "./record-tables.ts";
import { RecordsRepository } from "./records.repository.ts";
import {
  type CustomerRecord,
  listUpdatedRecords,
  type RecordUpdate,
  type RecordWriter,
} from "./records.ts";

type Update = RecordUpdate<CustomerRecord>;
type SearchSource = SearchableCustomer & { id: string; contacts: SearchableContact[] };

@Injectable()
export class CustomerWriterRepository implements RecordWriter<CustomerRecord> {
  constructor(private readonly records: RecordsRepository) {}

  async insertRecords(caller: Caller, customers: CustomerRecord[]): Promise<void> {
    await caller.db.execute(
      buildBulkInsert(
        "customer",
        { ...RECORD_TABLES.customers.columnTypes, searchText: "text" },
        customers.map((customer) => ({ ...customer, searchText: buildSearchText(customer) })),
        { createdBy: caller.userId, createdAt: caller.now },
      ),
    );
  }

  async updateRecords(caller: Caller, updates: Update[]): Promise<void> {
    const customers = listUpdatedRecords(updates);
    await this.records.updateRecords(caller, "customers", customers);
    await this.refreshSearchTexts(
      caller,
      customers.map(({ id }) => id),
    );
    await this.insertOwnerChanges(caller, updates);
    await this.insertFieldChanges(caller, updates);
  }

  deleteUnusedRecords(caller: Caller, customers: CustomerRecord[]): Promise<string[]> {
    return this.records.markUnusedDeleted(caller, "customers", customers);
  }

  /** The customers must be locked. */
  async refreshSearchTexts(caller: Caller, customerIds: readonly string[]): Promise<void> {
    const sources = await caller.db.queryRows<SearchSource>(sql`
      SELECT c.*, (
        SELECT coalesce(json_agg(json_build_object('name', name, 'phone', phone) ORDER BY id), '[]')
        FROM contact WHERE customer_id = c.id AND deleted_at IS NULL) AS contacts
      FROM unnest(${customerIds}::uuid[]) requested(id),
      LATERAL (SELECT id, name, phone, tax_id FROM customer WHERE id = requested.id LIMIT 1) c`);
    const rows = sources.map((source) => ({
      id: source.id,
      searchText: buildSearchText(source, source.contacts),
    }));
    await caller.db.execute(buildBulkUpdate("customer", { id: "uuid", searchText: "text" }, rows));
  }

  /** Those of `groupIds` that have no customers and were not given a visit interval. */
  listUnusedGroupIds(caller: Caller, groupIds: readonly string[]): Promise<string[]> {
    return caller.db.queryColumn(sql`
      SELECT g.id FROM customer_group g
      WHERE g.id = ANY(${groupIds}::uuid[]) AND g.visit_interval_days IS NULL
        AND NOT EXISTS (SELECT FROM customer WHERE group_id = g.id AND deleted_at IS NULL)`);
  }

  private async insertOwnerChanges(caller: Caller, updates: Update[]): Promise<void> {
    const changes = updates
      .filter(({ before, after }) => before.ownerId !== after.ownerId)
      .map(({ before, after }) => ({
        customerId: after.id,
        fromUserId: before.ownerId,
        toUserId: after.ownerId,
      }));
    await caller.db.execute(
      buildBulkInsert(
        "owner_change",
        { customerId: "uuid", fromUserId: "uuid", toUserId: "uuid" },
        changes,
        { byUserId: caller.userId, createdAt: caller.now, kind: "assign" },
      ),
    );
  }

  private async insertFieldChanges(caller: Caller, updates: Update[]): Promise<void> {
    const groups = await caller.db.queryRows<{ id: string; name: string }>(
      sql`SELECT id, name FROM customer_group`,
    );
    const addGroupName = (
      customer: CustomerRecord,
    ): CustomerRecord & { groupName: string | null } => ({
      ...customer,
      groupName: groups.find(({ id }) => id === customer.groupId)?.name ?? null,
    });
    const changes = updates.flatMap(({ before, after }) =>
      listFieldChanges(addGroupName(before), addGroupName(after)).map((change) => ({
        ...change,
        customerId: after.id,
      })),
    );
    await caller.db.execute(buildFieldChangesInsert(caller, changes));
  }
}
