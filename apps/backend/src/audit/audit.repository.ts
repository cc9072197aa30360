import { Injectable } from "@nestjs/common";
import type { AuditCategory } from "@roundbook/domain/audit";
import type { Tenant } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";

export type NewAuditEntry = {
  category: AuditCategory;
  /** A sentence for administrators, without the actor: "Deleted customer Acme Tiles". */
  description: string;
  recordId?: string;
};

@Injectable()
export class AuditRepository {
  async insertEntry(
    tenant: Tenant,
    actorId: string | undefined,
    entry: NewAuditEntry,
  ): Promise<void> {
    await tenant.db.execute(preparedSql`
      INSERT INTO audit_entry (actor_id, category, description, record_id, created_at)
      VALUES (${actorId}, ${entry.category}, ${entry.description}, ${entry.recordId}, ${tenant.now})`);
  }
}
