import type { FigureName } from "@roundbook/domain/figures";
import type { Caller } from "../access/caller.ts";
import { buildCustomerVisibility } from "../access/visibility.ts";
import { type Sql, sql } from "../database/sql.ts";

/** Builds the query that describes the figure's row `page` in the words of its record. */
type DescriptionBuilder = (caller: Caller) => Sql;

// A figure covers only the opportunities of the caller's team, who may see their customers' names.
function describeOpportunity(id: Sql): Sql {
  return sql`
    SELECT o.id AS opportunity_id, o.title AS text, o.amount, o.currency, o.lost_reason,
      c.name AS customer_name, stage.name AS stage_name
    FROM opportunity o JOIN customer c ON c.id = o.customer_id JOIN stage ON stage.id = o.stage_id
    WHERE o.id = ${id}`;
}

function buildReadableCustomerCondition(caller: Caller): Sql {
  return sql`c.deleted_at IS NULL AND ${buildCustomerVisibility(caller, "c")}`;
}

// A visit still counts for its author after the customer was handed over or deleted.
const describeVisit: DescriptionBuilder = (caller) => sql`
  SELECT left(visit.summary, 200) AS text, c.id AS customer_id, c.name AS customer_name
  FROM visit JOIN customer c ON c.id = visit.customer_id
  WHERE visit.id = page.id AND ${buildReadableCustomerCondition(caller)}`;

const describeFollowUp: DescriptionBuilder = (caller) => sql`
  SELECT left(work_log.next_step, 200) AS text, c.id AS customer_id, c.name AS customer_name
  FROM follow_up JOIN work_log ON work_log.id = follow_up.id
  LEFT JOIN customer c ON c.id = follow_up.customer_id AND ${buildReadableCustomerCondition(caller)}
  WHERE follow_up.id = page.id`;

export type RowKind = {
  describe: DescriptionBuilder;
  /** Rows dated by an instant are listed newest first; those dated by a day, earliest first. */
  datedBy: "instant" | "day";
  hasStage?: boolean;
};

const OPEN_OPPORTUNITY: RowKind = {
  describe: () => describeOpportunity(sql`page.id`),
  datedBy: "day",
  hasStage: true,
};
const CLOSED_OPPORTUNITY: RowKind = { ...OPEN_OPPORTUNITY, datedBy: "instant" };
const STAGE_STAY: RowKind = {
  ...CLOSED_OPPORTUNITY,
  describe: () =>
    describeOpportunity(sql`(SELECT opportunity_id FROM stage_stay WHERE id = page.id)`),
};
const TARGET: RowKind = { describe: () => sql`SELECT NULL AS text`, datedBy: "day" };

export const ROW_KINDS: Record<FigureName, RowKind> = {
  openOpportunities: OPEN_OPPORTUNITY,
  pipeline: OPEN_OPPORTUNITY,
  weightedPipeline: OPEN_OPPORTUNITY,
  closingPipeline: OPEN_OPPORTUNITY,
  wonValue: CLOSED_OPPORTUNITY,
  winRate: CLOSED_OPPORTUNITY,
  lostOpportunities: CLOSED_OPPORTUNITY,
  visits: { describe: describeVisit, datedBy: "instant" },
  overdueFollowUps: { describe: describeFollowUp, datedBy: "day" },
  stageConversion: STAGE_STAY,
  stageDays: STAGE_STAY,
  wonTarget: TARGET,
  visitTarget: TARGET,
};
