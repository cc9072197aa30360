import { Injectable } from "@nestjs/common";
import type { AuditCategory } from "@roundbook/domain/audit";
import { addIsoDays } from "@roundbook/domain/dates";
import type { Actor, Caller } from "../access/caller.ts";
import type { PageRequest } from "../common/paging.ts";
import { getDayStart } from "../common/periods.ts";
import { joinConditions, preparedSql, sql } from "../database/sql.ts";
import type { AuditEntryDto, AuditQueryDto } from "./dto/audit-entry.dto.ts";

export type NewAuditEntry = {
  category: AuditCategory;
  /** A sentence for administrators, without the actor: "Deleted customer Acme Tiles". */
  description: string;
  recordId?: string;
};

@Injectable()
export class AuditRepository {
  async insertEntry(actor: Actor, entry: NewAuditEntry): Promise<void> {
    await actor.db.execute(preparedSql`
      INSERT INTO audit_entry (actor_id, category, description, record_id, created_at)
      VALUES (${actor.userId}, ${entry.category}, ${entry.description}, ${entry.recordId}, ${actor.now})`);
  }

  listEntries(
    caller: Caller,
    { category, actorId, from, to }: AuditQueryDto,
    { after, fetchCount }: PageRequest,
  ): Promise<AuditEntryDto[]> {
    const condition = joinConditions([
      category && sql`category = ${category}`,
      actorId && sql`actor_id = ${actorId}`,
      from && sql`created_at >= ${getDayStart(from, caller.timeZone)}`,
      to && sql`created_at < ${getDayStart(addIsoDays(to, 1), caller.timeZone)}`,
      after && sql`(created_at, id) < (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`
      SELECT id, category, description, actor_id, record_id, created_at,
        (SELECT display_name FROM app_user WHERE app_user.id = actor_id) AS actor_name
      FROM audit_entry WHERE ${condition} ORDER BY created_at DESC, id DESC LIMIT ${fetchCount}`);
  }
}
