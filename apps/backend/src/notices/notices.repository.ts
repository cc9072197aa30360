import { Injectable } from "@nestjs/common";
import type { NoticeKind } from "@roundbook/domain/notices";
import type { Caller, Tenant } from "../access/caller.ts";
import { buildCustomerVisibility } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { joinConditions, preparedSql, sql } from "../database/sql.ts";
import type { NoticeDto } from "./dto/notice.dto.ts";

export type NewNotice = {
  userId: string;
  kind: Exclude<NoticeKind, "handover">;
  /** The name of the record. */
  title: string;
  message: string;
  eventId?: string;
  eventStartAt?: string;
  /** The notice is listed only while its user may see this customer. */
  customerId?: string;
};

@Injectable()
export class NoticesRepository {
  /** Unread handovers come from the owner history, so reading the briefing clears the inbox too. */
  listNotices(caller: Caller, { after, fetchCount }: PageRequest): Promise<NoticeDto[]> {
    return caller.db.queryRows(sql`
      SELECT * FROM (
        SELECT n.id, n.kind, n.title, n.message, n.event_id, n.event_start_at, n.customer_id,
          n.created_at
        FROM notice n
        WHERE n.user_id = ${caller.userId} AND (n.customer_id IS NULL OR (
          SELECT c.deleted_at IS NULL AND ${buildCustomerVisibility(caller, "c")}
          FROM customer c WHERE c.id = n.customer_id))
        UNION ALL
        SELECT h.id, 'handover', c.name, h.note, NULL, NULL, c.id, h.created_at
        FROM owner_change h,
          LATERAL (SELECT id, name, owner_id, deleted_at FROM customer
            WHERE id = h.customer_id LIMIT 1) c
        WHERE h.to_user_id = ${caller.userId} AND h.kind = 'handover' AND h.read_at IS NULL
          AND c.owner_id = h.to_user_id AND c.deleted_at IS NULL
      ) inbox
      WHERE ${joinConditions([after && sql`(created_at, id) < (${after[0]}, ${after[1]})`])}
      ORDER BY created_at DESC, id DESC LIMIT ${fetchCount}`);
  }

  async upsertNotices(tenant: Tenant, notices: readonly NewNotice[]): Promise<void> {
    await tenant.db.execute(preparedSql`
      INSERT INTO notice (user_id, kind, title, message, event_id, event_start_at, customer_id,
        created_at)
      SELECT n.*, ${tenant.now} FROM json_to_recordset(${JSON.stringify(notices)}) AS n(
        "userId" uuid, kind text, title text, message text, "eventId" uuid,
        "eventStartAt" timestamptz, "customerId" uuid)
      ON CONFLICT (company_id, user_id, (coalesce(event_id, customer_id))) DO UPDATE
      SET id = excluded.id, kind = excluded.kind, title = excluded.title, message = excluded.message,
        event_start_at = excluded.event_start_at, created_at = excluded.created_at`);
  }

  /** Returns false when the caller has no such notice. */
  async deleteNotice(caller: Caller, noticeId: string): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      DELETE FROM notice WHERE id = ${noticeId} AND user_id = ${caller.userId}`);
    return rowCount === 1;
  }

  async deleteAllNotices(caller: Caller): Promise<void> {
    await caller.db.execute(preparedSql`DELETE FROM notice WHERE user_id = ${caller.userId}`);
  }

  async deleteEventNotices(
    tenant: Tenant,
    eventId: string,
    userIds: readonly string[],
  ): Promise<void> {
    await tenant.db.execute(preparedSql`
      DELETE FROM notice WHERE event_id = ${eventId} AND user_id = ANY(${userIds}::uuid[])`);
  }
}
