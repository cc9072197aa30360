import { Injectable } from "@nestjs/common";
import { MAX_BULK_CUSTOMER_COUNT } from "@roundbook/domain/bulk-changes";
import type { Caller } from "../access/caller.ts";
import { buildCustomerEditability } from "../access/visibility.ts";
import { buildCustomerFilterCondition } from "../customers/customer-sql.ts";
import type { CustomerFields } from "../customers/customers.repository.ts";
import type { CustomerDto } from "../customers/dto/customer.dto.ts";
import { buildFieldChangesInsert } from "../customers/field-change-sql.ts";
import type { FieldChange } from "../customers/field-changes.ts";
import { joinConditions, sql, Sql } from "../database/sql.ts";
import { buildBulkUpdate } from "../imports/records/bulk-sql.ts";
import type { CustomerSelectionDto } from "./dto/bulk-change.dto.ts";

export type SelectedCustomer = CustomerFields & Pick<CustomerDto, "id" | "groupName">;

function buildSelectionCondition(
  caller: Caller,
  { customerIds, filters = {}, excludedIds }: CustomerSelectionDto,
): Sql {
  return joinConditions([
    buildCustomerFilterCondition(caller, filters, "c"),
    buildCustomerEditability(caller, "c"),
    customerIds && sql`c.id = ANY(${customerIds}::uuid[])`,
    excludedIds && sql`c.id <> ALL(${excludedIds}::uuid[])`,
  ]);
}

@Injectable()
export class BulkChangesRepository {
  /** Stops one past the limit, so that a larger selection is refused quickly. */
  listSelectedIds(caller: Caller, selection: CustomerSelectionDto): Promise<string[]> {
    return caller.db.queryColumn(sql`
      SELECT c.id FROM customer c WHERE ${buildSelectionCondition(caller, selection)}
      LIMIT ${MAX_BULK_CUSTOMER_COUNT + 1}`);
  }

  /** Locks in id order, so that two overlapping selections cannot deadlock. */
  lockCustomers(caller: Caller, selection: CustomerSelectionDto): Promise<SelectedCustomer[]> {
    return caller.db.queryRows(sql`
      SELECT c.id, c.name, c.group_id, c.address, c.phone, c.tax_id, c.tags, c.key_notes,
        (SELECT name FROM customer_group WHERE id = c.group_id) AS group_name
      FROM customer c WHERE ${buildSelectionCondition(caller, selection)}
      ORDER BY c.id FOR NO KEY UPDATE OF c`);
  }

  async findGroupName(caller: Caller, groupId: string | null): Promise<string | null> {
    const [name] = await caller.db.queryColumn<string>(
      sql`SELECT name FROM customer_group WHERE id = ${groupId}`,
    );
    return name ?? null;
  }

  async updateCustomers(
    caller: Caller,
    customers: SelectedCustomer[],
    changes: (FieldChange & { customerId: string })[],
  ): Promise<void> {
    const rows = customers.map(({ id, groupId, tags }) => ({ id, groupId, tags }));
    await caller.db.execute(
      buildBulkUpdate("customer", { id: "uuid", groupId: "uuid", tags: "text[]" }, rows),
    );
    await caller.db.execute(buildFieldChangesInsert(caller, changes));
  }
}
