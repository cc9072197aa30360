import { Injectable } from "@nestjs/common";
import { parseSearchTerms } from "@roundbook/domain/search";
import type { Caller } from "../access/caller.ts";
import {
  buildCustomerVisibility,
  buildOpportunityVisibility,
  buildTeamCondition,
} from "../access/visibility.ts";
import type { PageRequest } from "../common/paging.ts";
import { buildAssignments, joinConditions, preparedSql, type Sql, sql } from "../database/sql.ts";
import type { ListOpportunitiesDto } from "./dto/list-opportunities.dto.ts";
import type { OpportunityDto } from "./dto/opportunity.dto.ts";
import type { CreateOpportunityDto, UpdateOpportunityDto } from "./dto/save-opportunity.dto.ts";
import { buildOpportunityColumns, OPPORTUNITY_JOINS } from "./opportunity-columns.ts";

type NewOpportunity = Required<CreateOpportunityDto> & { ownerId: string; stageId: string };

// A hidden customer never matches: a match would reveal its contacts and numbers.
function buildCustomerSearchCondition(caller: Caller, terms: string[]): Sql {
  return sql`o.customer_id IN (
    SELECT c.id FROM search_customers(${terms}) found JOIN customer c ON c.id = found.id
    WHERE ${buildCustomerVisibility(caller, "c")})`;
}

@Injectable()
export class OpportunitiesRepository {
  listOpportunities(
    caller: Caller,
    { customerId, status, q = "" }: ListOpportunitiesDto,
    { after, fetchCount }: PageRequest,
  ): Promise<OpportunityDto[]> {
    const terms = parseSearchTerms(q);
    const condition = joinConditions([
      customerId
        ? sql`o.customer_id = ${customerId} AND ${buildOpportunityVisibility(caller, "o")}`
        : buildTeamCondition(caller, "o.owner_id"),
      status === "open" && sql`o.closed_at IS NULL`,
      status === "closed" && sql`o.closed_at IS NOT NULL`,
      terms.length > 0 && buildCustomerSearchCondition(caller, terms),
      after && sql`(o.created_at, o.id) < (${after[0]}, ${after[1]})`,
    ]);
    return caller.db.queryRows(sql`
      SELECT ${buildOpportunityColumns(caller)} FROM opportunity o ${OPPORTUNITY_JOINS}
      WHERE o.id = ANY(ARRAY(
        SELECT o.id FROM opportunity o WHERE o.deleted_at IS NULL AND ${condition}
        ORDER BY o.created_at DESC, o.id DESC LIMIT ${fetchCount}))
      ORDER BY o.created_at DESC, o.id DESC`);
  }

  findOpportunity(caller: Caller, id: string): Promise<OpportunityDto | undefined> {
    return caller.db.queryOptionalRow(preparedSql`
      SELECT ${buildOpportunityColumns(caller)} FROM opportunity o ${OPPORTUNITY_JOINS}
      WHERE o.id = ${id} AND o.deleted_at IS NULL
        AND ${buildOpportunityVisibility(caller, "o")}`);
  }

  /** Also writes the first history entry. Returns false when the id is taken. */
  async insertOpportunity(caller: Caller, values: NewOpportunity): Promise<boolean> {
    const rowCount = await caller.db.execute(preparedSql`
      WITH created AS (
        INSERT INTO opportunity (id, customer_id, owner_id, stage_id, title, amount, currency,
          expected_close, created_by, created_at, stage_entered_at)
        VALUES (${values.id}, ${values.customerId}, ${values.ownerId}, ${values.stageId},
          ${values.title}, ${values.amount}, ${values.currency}, ${values.expectedClose},
          ${caller.userId}, ${caller.now}, ${caller.now})
        ON CONFLICT DO NOTHING RETURNING id, stage_id, created_by, created_at)
      INSERT INTO stage_move (opportunity_id, to_stage_id, by_user_id, created_at, kind)
      SELECT id, stage_id, created_by, created_at, 'create' FROM created`);
    return rowCount === 1;
  }

  async updateOpportunity(
    caller: Caller,
    id: string,
    changes: UpdateOpportunityDto & { closedRate?: string },
  ): Promise<void> {
    const assignments = buildAssignments({
      customer_id: changes.customerId,
      title: changes.title,
      amount: changes.amount,
      currency: changes.currency,
      closed_rate: changes.closedRate,
      expected_close: changes.expectedClose,
    });
    await caller.db.execute(sql`UPDATE opportunity SET ${assignments} WHERE id = ${id}`);
  }

  async deleteOpportunity(caller: Caller, id: string): Promise<void> {
    await caller.db.execute(
      preparedSql`UPDATE opportunity SET deleted_at = ${caller.now} WHERE id = ${id}`,
    );
  }
}
