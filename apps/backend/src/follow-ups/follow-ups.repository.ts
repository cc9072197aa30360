import { Injectable } from "@nestjs/common";
import type { IsoDate } from "@roundbook/domain/dates";
import type { Caller, Tenant } from "../access/caller.ts";
import { buildTeamCondition } from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { buildAssignments, joinConditions, preparedSql, sql } from "../database/sql.ts";
import { buildRecipientId, type WorkTransfer } from "../users/work-transfer.ts";
import type { FollowUpDto } from "./dto/follow-up.dto.ts";
import type { ListFollowUpsDto } from "./dto/list-follow-ups.dto.ts";
import { buildFollowUpSelect, buildOpenFollowUpCondition } from "./follow-up-sql.ts";

const VIEW_OPERATORS = { overdue: sql`<`, today: sql`=`, upcoming: sql`>` };

export type NextStep = {
  workLogId: string;
  dueOn: IsoDate;
  customerId: string | null;
  isCustomerVisible: boolean;
  writtenAt: string;
};

export type FollowUpChanges = {
  dueOn?: IsoDate;
  scheduledEventId?: string;
  isTicked?: boolean;
  doneAt?: Date | null;
};

@Injectable()
export class FollowUpsRepository {
  listOpen(
    caller: Caller,
    { view, ownerId, customerId }: ListFollowUpsDto,
    { after, fetchCount }: PageRequest,
  ): Promise<FollowUpDto[]> {
    const condition = joinConditions([
      buildOpenFollowUpCondition("f"),
      ownerId && sql`f.owner_id = ${ownerId}`,
      customerId && sql`f.customer_id = ${customerId}`,
      view && sql`f.due_on ${VIEW_OPERATORS[view]} ${caller.today}`,
      after && sql`(f.due_on, f.id) > (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`
      ${buildFollowUpSelect(caller)} WHERE ${condition} ORDER BY f.due_on, f.id LIMIT ${fetchCount}`);
  }

  getFollowUp(caller: Caller, id: string): Promise<FollowUpDto> {
    return caller.db.queryRow(preparedSql`${buildFollowUpSelect(caller)} WHERE f.id = ${id}`);
  }

  /** Returns false when nobody in the caller's team owns the follow-up. */
  async updateTeamFollowUp(caller: Caller, id: string, changes: FollowUpChanges): Promise<boolean> {
    const assignments = buildAssignments({
      due_on: changes.dueOn,
      scheduled_event_id: changes.scheduledEventId,
      is_ticked: changes.isTicked,
      done_at: changes.doneAt,
    });
    const rowCount = await caller.db.execute(preparedSql`
      UPDATE follow_up SET ${assignments}
      WHERE id = ${id} AND ${buildTeamCondition(caller, "owner_id")}`);
    return rowCount > 0;
  }

  /**
   * A follow-up that missed a handover goes to the customer's new owner: it was written before the
   * handover, or on a former owner's device that had not learned of it.
   */
  upsertFollowUp(caller: Caller, step: NextStep): void {
    caller.db.enqueue(preparedSql`
      INSERT INTO follow_up (id, customer_id, due_on, assigned_at, owner_id)
      VALUES (${step.workLogId}, ${step.customerId}, ${step.dueOn}, ${caller.now}, coalesce(
        (SELECT c.owner_id FROM customer c JOIN app_user u ON u.id = c.owner_id AND u.active
          WHERE c.id = ${step.customerId} AND EXISTS (SELECT FROM owner_change h
            WHERE h.customer_id = c.id AND h.kind = 'handover'
              AND (h.created_at >= ${step.writtenAt}
                OR (h.from_user_id = ${caller.userId} AND NOT ${step.isCustomerVisible})))),
        ${caller.userId}))
      ON CONFLICT (company_id, id)
        DO UPDATE SET due_on = excluded.due_on, is_ticked = false, done_at = NULL`);
  }

  async deleteFollowUp(caller: Caller, id: string): Promise<void> {
    await caller.db.execute(preparedSql`DELETE FROM follow_up WHERE id = ${id}`);
  }

  async copyEventCustomer(caller: Caller, eventId: string): Promise<void> {
    await caller.db.execute(preparedSql`
      UPDATE follow_up f SET customer_id = e.customer_id
      FROM work_log l JOIN event e ON e.id = l.event_id
      WHERE l.event_id = ${eventId} AND l.deleted_at IS NULL AND f.id = l.id
        AND f.customer_id IS DISTINCT FROM e.customer_id`);
  }

  transferOpen(tenant: Tenant, customerIds: readonly string[], toUserId: string): Promise<number> {
    return tenant.db.execute(sql`
      UPDATE follow_up SET owner_id = ${toUserId}, assigned_at = ${tenant.now}
      WHERE customer_id = ANY(${customerIds}::uuid[]) AND done_at IS NULL
        AND owner_id <> ${toUserId}`);
  }

  transferOwned(tenant: Tenant, transfer: WorkTransfer): Promise<number> {
    return tenant.db.execute(sql`
      UPDATE follow_up f
      SET owner_id = ${buildRecipientId(transfer, "f.customer_id")}, assigned_at = ${tenant.now}
      WHERE f.owner_id = ${transfer.fromUserId} AND f.done_at IS NULL`);
  }
}
