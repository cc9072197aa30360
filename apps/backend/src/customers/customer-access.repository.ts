import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility } from "../access/visibility.ts";
import { EMPTY_SQL, preparedSql, sql } from "../database/sql.ts";

const LOCK_CLAUSES = {
  none: EMPTY_SQL,
  // For adding a dependent record: a concurrent handover, merge or delete waits, or is seen.
  share: sql`FOR SHARE OF c`,
  // For changing the customer row, including last_visit_at and search_text.
  update: sql`FOR NO KEY UPDATE OF c`,
};

export type CustomerLock = keyof typeof LOCK_CLAUSES;

export type CustomerAccess = {
  id: string;
  name: string;
  ownerId: string | null;
  createdBy: string;
  updatedAt: string;
  deletedAt: string | null;
  mergedIntoId: string | null;
  isVisible: boolean;
};

@Injectable()
export class CustomerAccessRepository {
  findAccess(
    caller: Caller,
    customerId: string,
    lock: CustomerLock,
  ): Promise<CustomerAccess | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      SELECT c.id, c.name, c.owner_id, c.created_by, c.updated_at, c.deleted_at, c.merged_into_id,
        ${buildCustomerVisibility(caller, "c")} AS is_visible
      FROM customer c WHERE c.id = ${customerId} ${LOCK_CLAUSES[lock]}`);
  }
}
