import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { buildOpportunityVisibility } from "../access/visibility.ts";
import { EMPTY_SQL, preparedSql, sql } from "../database/sql.ts";

const LOCK_CLAUSES = { none: EMPTY_SQL, update: sql`FOR NO KEY UPDATE OF o` };

export type OpportunityLock = keyof typeof LOCK_CLAUSES;

export type OpportunityAccess = {
  id: string;
  title: string;
  customerId: string;
  customerOwnerId: string | null;
  ownerId: string;
  stageId: string;
  currency: string;
  createdBy: string;
  updatedAt: string;
  closedAt: string | null;
  deletedAt: string | null;
  isVisible: boolean;
};

@Injectable()
export class OpportunityAccessRepository {
  findAccess(
    caller: Caller,
    id: string,
    lock: OpportunityLock,
  ): Promise<OpportunityAccess | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      SELECT o.id, o.title, o.customer_id, o.owner_id, o.stage_id, o.currency, o.created_by,
        o.updated_at, o.closed_at, o.deleted_at,
        (SELECT c.owner_id FROM customer c WHERE c.id = o.customer_id) AS customer_owner_id,
        ${buildOpportunityVisibility(caller, "o")} AS is_visible
      FROM opportunity o WHERE o.id = ${id} ${LOCK_CLAUSES[lock]}`);
  }
}
