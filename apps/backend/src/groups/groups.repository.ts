import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { acquireAdvisoryLock } from "../database/advisory-lock.ts";
import { buildAssignments, preparedSql, sql } from "../database/sql.ts";
import type { CreateGroupDto, GroupDto, UpdateGroupDto } from "./dto/group.dto.ts";

export const GROUP_COLUMNS = sql`id, company_id, name, sort_order, visit_interval_days, updated_at`;

@Injectable()
export class GroupsRepository {
  /** Serializes changes to the company's groups, whose names and order depend on each other. */
  async lockGroupList(caller: Caller): Promise<void> {
    await acquireAdvisoryLock(caller.db, `groups:${caller.companyId}`);
  }

  listGroups(caller: Caller, after?: string[]): Promise<GroupDto[]> {
    const condition = after ? sql`(sort_order, id) > (${after[0]}, ${after[1]})` : sql`true`;
    return caller.db.queryRows(preparedSql`
      SELECT ${GROUP_COLUMNS} FROM customer_group WHERE ${condition} ORDER BY sort_order, id`);
  }

  /** Keeps the group from being removed until the transaction ends. Returns false when it is missing. */
  async lockGroup(caller: Caller, id: string): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      SELECT FROM customer_group WHERE id = ${id} FOR KEY SHARE`);
    return rowCount === 1;
  }

  /** Finds a removed group too. */
  findGroup(
    caller: Caller,
    id: string,
  ): Promise<(GroupDto & { createdBy: string | null }) | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      SELECT ${GROUP_COLUMNS}, created_by
      FROM (TABLE customer_group UNION ALL TABLE removed_group) g WHERE id = ${id}`);
  }

  insertGroup(caller: Caller, group: CreateGroupDto): Promise<GroupDto> {
    return caller.db.queryRow(sql`
      INSERT INTO customer_group (id, name, visit_interval_days, created_by, sort_order)
      VALUES (coalesce(${group.id}, gen_random_uuid()), ${group.name}, ${group.visitIntervalDays},
        ${caller.userId}, (SELECT coalesce(max(sort_order), 0) + 1 FROM customer_group))
      RETURNING ${GROUP_COLUMNS}`);
  }

  updateGroup(
    caller: Caller,
    id: string,
    { name, visitIntervalDays }: UpdateGroupDto,
  ): Promise<GroupDto> {
    return caller.db.queryRow(sql`
      UPDATE customer_group SET ${buildAssignments({ name, visit_interval_days: visitIntervalDays })}
      WHERE id = ${id} RETURNING ${GROUP_COLUMNS}`);
  }

  async updateOrder(caller: Caller, groupIds: string[]): Promise<void> {
    await caller.db.execute(sql`
      UPDATE customer_group SET sort_order = array_position(${groupIds}::uuid[], id) WHERE id = ANY(${groupIds})`);
  }

  /** Ungroups the group's customers, deleted ones included, and records that in their history. */
  async deleteGroup(caller: Caller, { id, name }: GroupDto): Promise<void> {
    await caller.db.extendStatementTimeout();
    // An edit locks its customer and then the group, so the opposite order here would deadlock.
    await caller.db.execute(sql`
      SELECT count(*) FROM (SELECT FROM customer WHERE group_id = ${id} ORDER BY id FOR NO KEY UPDATE) c`);
    await caller.db.execute(sql`SELECT FROM customer_group WHERE id = ${id} FOR UPDATE`);
    await caller.db.execute(sql`
      WITH ungrouped AS (UPDATE customer SET group_id = NULL WHERE group_id = ${id} RETURNING id)
      INSERT INTO customer_field_change (customer_id, by_user_id, created_at, field, old_value)
      SELECT id, ${caller.userId}, ${caller.now}, 'group', ${name} FROM ungrouped`);
    await caller.db.execute(sql`
      WITH removed AS (DELETE FROM customer_group WHERE id = ${id} RETURNING *)
      INSERT INTO removed_group TABLE removed`);
  }
}
