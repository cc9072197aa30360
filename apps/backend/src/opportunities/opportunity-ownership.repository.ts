import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { sql } from "../database/sql.ts";
import { buildRecipientId, type WorkTransfer } from "../users/work-transfer.ts";

@Injectable()
export class OpportunityOwnershipRepository {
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
}
