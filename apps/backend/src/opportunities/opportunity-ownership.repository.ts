import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { preparedSql, sql } from "../database/sql.ts";
import { buildRecipientId, type WorkTransfer } from "../users/work-transfer.ts";

@Injectable()
export class OpportunityOwnershipRepository {
  async countOpen(tenant: Tenant, customerId: string): Promise<number> {
    const { count } = await tenant.db.queryRow<{ count: number }>(preparedSql`
      SELECT count(*) FILTER (WHERE closed_at IS NULL AND deleted_at IS NULL)
      FROM opportunity WHERE customer_id = ${customerId}`);
    return count;
  }

  transferOpen(tenant: Tenant, customerIds: readonly string[], toUserId: string): Promise<number> {
    return tenant.db.execute(sql`
      UPDATE opportunity SET owner_id = ${toUserId}
      WHERE customer_id = ANY(${customerIds}::uuid[]) AND owner_id <> ${toUserId}
        AND closed_at IS NULL AND deleted_at IS NULL`);
  }

  transferOwned(tenant: Tenant, transfer: WorkTransfer): Promise<number> {
    return tenant.db.execute(sql`
      UPDATE opportunity o SET owner_id = ${buildRecipientId(transfer, "o.customer_id")}
      WHERE o.owner_id = ${transfer.fromUserId} AND o.closed_at IS NULL AND o.deleted_at IS NULL`);
  }

  /** The share lock makes a concurrent deactivation wait for this transaction. */
  async lockActiveUser(tenant: Tenant, userId: string): Promise<boolean> {
    const rowCount = await tenant.db.execute(
      preparedSql`SELECT FROM app_user WHERE id = ${userId} AND active FOR SHARE`,
    );
    return rowCount === 1;
  }
}
