import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility } from "../access/visibility.ts";
import { buildAssignments, preparedSql, sql } from "../database/sql.ts";
import { buildCustomerColumns } from "./customer-sql.ts";
import type { CustomerDto } from "./dto/customer.dto.ts";
import type { CustomerFieldsDto } from "./dto/save-customer.dto.ts";
import type { FieldChange } from "./field-changes.ts";

export type CustomerFields = Pick<CustomerDto, keyof CustomerFieldsDto>;

export type NewCustomer = CustomerFields & Pick<CustomerDto, "id" | "ownerId">;

@Injectable()
export class CustomersRepository {
  findVisibleCustomer(caller: Caller, id: string): Promise<CustomerDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      SELECT ${buildCustomerColumns(caller, "c")} FROM customer c
      WHERE c.id = ${id} AND (c.deleted_at IS NULL AND ${buildCustomerVisibility(caller, "c")}) IS TRUE`);
  }

  /** Skips the visibility check, for the answer to a write that the caller was allowed to make. */
  getStoredCustomer(caller: Caller, id: string): Promise<CustomerDto> {
    return caller.db.queryRow(preparedSql`
      SELECT ${buildCustomerColumns(caller, "c")} FROM customer c WHERE c.id = ${id}`);
  }

  findCreation(
    caller: Caller,
    id: string,
  ): Promise<{ createdBy: string; createdAt: string } | undefined> {
    return caller.db.queryOptionalRow(
      preparedSql`SELECT created_by, created_at FROM customer WHERE id = ${id}`,
    );
  }

  /** Returns undefined when the id exists. */
  insertCustomer(
    caller: Caller,
    customer: NewCustomer,
    searchText: string,
  ): Promise<CustomerDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      INSERT INTO customer AS c (id, owner_id, group_id, name, address, phone, tax_id, tags, key_notes,
        search_text, created_by, created_at)
      VALUES (${customer.id}, ${customer.ownerId}, ${customer.groupId}, ${customer.name},
        ${customer.address}, ${customer.phone}, ${customer.taxId}, ${customer.tags}, ${customer.keyNotes},
        ${searchText}, ${caller.userId}, ${caller.now})
      ON CONFLICT (company_id, id) DO NOTHING
      RETURNING ${buildCustomerColumns(caller, "c")}`);
  }

  updateCustomer(
    caller: Caller,
    id: string,
    fields: Partial<CustomerFields>,
  ): Promise<CustomerDto> {
    const assignments = buildAssignments({
      name: fields.name,
      group_id: fields.groupId,
      address: fields.address,
      phone: fields.phone,
      tax_id: fields.taxId,
      tags: fields.tags,
      key_notes: fields.keyNotes,
    });
    return caller.db.queryRow(sql`
      UPDATE customer c SET ${assignments} WHERE c.id = ${id}
      RETURNING ${buildCustomerColumns(caller, "c")}`);
  }

  async insertFieldChanges(
    caller: Caller,
    customerId: string,
    changes: FieldChange[],
  ): Promise<void> {
    await caller.db.execute(preparedSql`
      INSERT INTO customer_field_change (customer_id, by_user_id, created_at, field, old_value, new_value)
      SELECT ${customerId}, ${caller.userId}, ${caller.now}, change.*
      FROM json_to_recordset(${JSON.stringify(changes)}) AS change(field text, "oldValue" text, "newValue" text)`);
  }

  /** Includes opportunities that are hidden from the caller. */
  async hasOpenOpportunity(caller: Caller, customerId: string): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      SELECT FROM opportunity
      WHERE customer_id = ${customerId} AND closed_at IS NULL AND deleted_at IS NULL LIMIT 1`);
    return rowCount > 0;
  }

  async markDeleted(caller: Caller, id: string): Promise<void> {
    await caller.db.execute(
      preparedSql`UPDATE customer SET deleted_at = ${caller.now} WHERE id = ${id}`,
    );
  }
}
