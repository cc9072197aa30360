import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { buildCustomerEditability, buildTeamCondition } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { buildCustomerMatch } from "../customers/customer-sql.ts";
import { joinConditions, sql, Sql } from "../database/sql.ts";
import type { DeletedCustomerDto, DeletedOpportunityDto } from "./dto/deleted-record.dto.ts";

export type RestorableOpportunity = {
  title: string;
  ownerId: string;
  currency: string;
  closedAt: string | null;
};

/** A customer whose import was undone is restorable only when a queued visit has arrived since. */
function buildRestorableCustomerCondition(caller: Caller): Sql {
  return sql`c.deleted_at IS NOT NULL AND c.merged_into_id IS NULL
    AND (NOT c.is_undone OR c.last_visit_at IS NOT NULL) AND ${buildCustomerEditability(caller, "c")}`;
}

function buildRestorableOpportunityCondition(caller: Caller): Sql {
  return sql`o.deleted_at IS NOT NULL AND NOT o.is_undone AND ${buildTeamCondition(caller, "o.owner_id")}`;
}

@Injectable()
export class DeletedRecordsRepository {
  listCustomers(
    caller: Caller,
    q: string | undefined,
    { after, fetchCount }: PageRequest,
  ): Promise<DeletedCustomerDto[]> {
    const condition = joinConditions([
      buildRestorableCustomerCondition(caller),
      buildCustomerMatch(caller, { q }, "c"),
      after && sql`(c.deleted_at, c.id) < (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`
      SELECT c.id, c.name, c.address, c.deleted_at,
        (SELECT display_name FROM app_user WHERE id = c.owner_id) AS owner_name
      FROM customer c WHERE ${condition} ORDER BY c.deleted_at DESC, c.id DESC LIMIT ${fetchCount}`);
  }

  /** `q` matches the title or the customer's name. The rest of the customer may be hidden. */
  listOpportunities(
    caller: Caller,
    q: string | undefined,
    { after, fetchCount }: PageRequest,
  ): Promise<DeletedOpportunityDto[]> {
    const condition = joinConditions([
      buildRestorableOpportunityCondition(caller),
      q && sql`strpos(lower(o.title || ' ' || c.name), lower(${q}::text COLLATE "und-x-icu")) > 0`,
      after && sql`(o.deleted_at, o.id) < (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`
      SELECT o.id, o.title, o.amount, o.currency, o.deleted_at, c.name AS customer_name,
        (SELECT display_name FROM app_user WHERE id = o.owner_id) AS owner_name
      FROM opportunity o JOIN customer c ON c.id = o.customer_id
      WHERE ${condition} ORDER BY o.deleted_at DESC, o.id DESC LIMIT ${fetchCount}`);
  }

  restoreCustomer(
    caller: Caller,
    id: string,
  ): Promise<{ name: string; ownerId: string | null } | undefined> {
    return caller.db.queryOptionalRow(sql`
      UPDATE customer c SET deleted_at = NULL, is_undone = false
      WHERE c.id = ${id} AND ${buildRestorableCustomerCondition(caller)} RETURNING c.name, c.owner_id`);
  }

  async findOpportunityCustomerId(caller: Caller, id: string): Promise<string | undefined> {
    const [customerId] = await caller.db.queryColumn<string>(sql`
      SELECT o.customer_id FROM opportunity o
      WHERE o.id = ${id} AND ${buildRestorableOpportunityCondition(caller)}`);
    return customerId;
  }

  lockOpportunity(caller: Caller, id: string): Promise<RestorableOpportunity | undefined> {
    return caller.db.queryOptionalRow(sql`
      SELECT o.title, o.owner_id, o.currency, o.closed_at FROM opportunity o
      WHERE o.id = ${id} AND ${buildRestorableOpportunityCondition(caller)} FOR NO KEY UPDATE`);
  }

  async restoreOpportunity(caller: Caller, id: string, ownerId: string): Promise<void> {
    await caller.db.execute(
      sql`UPDATE opportunity SET deleted_at = NULL, owner_id = ${ownerId} WHERE id = ${id}`,
    );
  }
}
