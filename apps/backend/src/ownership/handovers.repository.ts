import { Injectable } from "@nestjs/common";
import { MAX_PAGE_SIZE } from "@roundbook/domain/request-limits";
import type { Caller } from "../access/caller.ts";
import { buildEventVisibility } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { buildChangeLogVisibility } from "../customers/customer-sql.ts";
import { joinConditions, preparedSql, sql } from "../database/sql.ts";
import type { BriefingEventDto } from "./dto/briefing.dto.ts";
import type { HandoverDto } from "./dto/handover.dto.ts";

const HANDOVER_SELECT = sql`
  SELECT h.id, h.customer_id, h.from_user_id, h.to_user_id, h.by_user_id, h.note, h.created_at, h.read_at,
    (SELECT display_name FROM app_user WHERE id = h.from_user_id) AS from_user_name,
    (SELECT display_name FROM app_user WHERE id = h.to_user_id) AS to_user_name,
    (SELECT display_name FROM app_user WHERE id = h.by_user_id) AS by_user_name
  FROM owner_change h JOIN customer c ON c.id = h.customer_id AND h.kind = 'handover'`;

@Injectable()
export class HandoversRepository {
  listHandovers(
    caller: Caller,
    customerId: string,
    { after, fetchCount }: PageRequest,
  ): Promise<HandoverDto[]> {
    const condition = joinConditions([
      sql`h.customer_id = ${customerId}`,
      buildChangeLogVisibility(caller, "c"),
      after && sql`(h.created_at, h.id) < (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`${HANDOVER_SELECT} WHERE ${condition}
      ORDER BY h.created_at DESC, h.id DESC LIMIT ${fetchCount}`);
  }

  /** Empty unless the caller still owns the customer. */
  listUnreadHandovers(caller: Caller, customerId: string): Promise<HandoverDto[]> {
    return caller.db.queryRows(preparedSql`${HANDOVER_SELECT}
      WHERE h.customer_id = ${customerId} AND h.to_user_id = ${caller.userId}
        AND (h.read_at IS NULL AND c.owner_id = h.to_user_id) IS TRUE
      ORDER BY h.sequence_number DESC`);
  }

  /** A handover also discloses the title and time of what the previous owner had planned. */
  listComingEvents(
    caller: Caller,
    customerId: string,
    previousOwnerIds: string[],
  ): Promise<BriefingEventDto[]> {
    const isVisible = buildEventVisibility(caller, "e");
    return caller.db.queryRows(sql`
      SELECT e.id, e.title, e.start_at, u.display_name AS organizer_name, ${isVisible} AS can_open
      FROM event e JOIN app_user u ON u.id = e.organizer_id
      WHERE e.customer_id = ${customerId} AND e.end_at > ${caller.now} AND e.cancelled_at IS NULL
        AND (e.organizer_id = ANY(${previousOwnerIds}::uuid[]) OR ${isVisible})
      ORDER BY e.start_at, e.id LIMIT ${MAX_PAGE_SIZE}`);
  }

  /** Finds only a handover to the caller, of a customer that the caller still owns. */
  findReceivedHandover(caller: Caller, id: string): Promise<HandoverDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`${HANDOVER_SELECT}
      WHERE h.id = ${id} AND h.to_user_id = ${caller.userId}
        AND (c.owner_id = h.to_user_id AND c.deleted_at IS NULL) IS TRUE`);
  }

  /** Also marks the customer's earlier handovers, which the same briefing showed. */
  async markRead(caller: Caller, { id, customerId }: HandoverDto): Promise<void> {
    await caller.db.execute(preparedSql`
      UPDATE owner_change SET read_at = ${caller.now}
      WHERE customer_id = ${customerId} AND to_user_id = ${caller.userId}
        AND kind = 'handover' AND read_at IS NULL
        AND sequence_number <= (SELECT sequence_number FROM owner_change WHERE id = ${id})`);
  }
}
