import { Injectable } from "@nestjs/common";
import type { AuditCategory } from "@roundbook/domain/audit";
import { addIsoDays } from "@roundbook/domain/dates";
import type { Caller } from "../access/caller.ts";
import {
  buildCustomerVisibility,
  buildEventVisibility,
  buildOpportunityVisibility,
  buildSharedCustomerIdsQuery,
  buildTeamCondition,
} from "../access/visibility.ts";
import { getDayStart } from "../common/periods.ts";
import { preparedSql } from "../database/sql.ts";

const ACCESS_CATEGORIES: AuditCategory[] = ["owner_change", "deletion", "merge", "import", "user"];

@Injectable()
export class RecordAccessRepository {
  /**
   * Counts of the recent changes that can hide a record. Unlike a latest time or sequence number,
   * a count also moves when a transaction commits late.
   */
  countAccessChanges(caller: Caller): Promise<number[]> {
    const startTime = getDayStart(addIsoDays(caller.today, -1), caller.timeZone);
    return caller.db.queryColumn(preparedSql`
      SELECT count(*) FROM audit_entry
        WHERE category = ANY(${ACCESS_CATEGORIES}::text[]) AND created_at >= ${startTime}
      UNION ALL SELECT count(*) FROM former_attendee WHERE ${buildTeamCondition(caller, "user_id")}
      UNION ALL SELECT count(*) FROM (${buildSharedCustomerIdsQuery(caller)}) shared`);
  }

  listVisibleIds(caller: Caller, ids: string[]): Promise<string[]> {
    return caller.db.queryColumn(preparedSql`
      SELECT candidate.id FROM unnest(${ids}::uuid[]) candidate(id)
      WHERE (SELECT c.deleted_at IS NULL AND ${buildCustomerVisibility(caller, "c")}
          FROM customer c WHERE c.id = candidate.id)
        OR (SELECT o.deleted_at IS NULL AND ${buildOpportunityVisibility(caller, "o")}
          FROM opportunity o WHERE o.id = candidate.id)
        OR (SELECT ${buildEventVisibility(caller, "e")} FROM event e WHERE e.id = candidate.id)`);
  }
}
