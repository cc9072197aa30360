import type { Caller } from "../access/caller.ts";
import { buildBulkInsert } from "../imports/records/bulk-sql.ts";
import type { Sql } from "../database/sql.ts";
import type { FieldChange } from "./field-changes.ts";

/** Records `changes` in the histories of many customers at once. */
export function buildFieldChangesInsert(
  caller: Caller,
  changes: (FieldChange & { customerId: string })[],
): Sql {
  return buildBulkInsert(
    "customer_field_change",
    { customerId: "uuid", field: "text", oldValue: "text", newValue: "text" },
    changes,
    { byUserId: caller.userId, createdAt: caller.now },
  );
}
