import assert from "node:assert/strict";
import { type DateRange, getMonthRange, getWeekRange } from "@roundbook/domain/dates";
import { getRecentMonths } from "@roundbook/domain/figure-periods";
import { FIGURE_NAMES, type FigureName } from "@roundbook/domain/figures";
import Big from "big.js";
import type { TestUser } from "../test-company.ts";
import { calculateExpectedRows, type ExpectedRow, getModelDate } from "./expected-rows.ts";
import type { Model } from "./model.ts";

/** A request for figures, and the people and days that it must cover. */
export type View = { user: TestUser; query: string; personIds: string[]; range: DateRange };

type ValueRow = { value: Big | string };

const sumRows = (rows: ValueRow[]) =>
  rows.reduce((sum, row) => sum.plus(row.value), new Big(0)).toFixed(2);
const sumOptionalRows = (rows: ValueRow[]) => (rows.length === 0 ? null : sumRows(rows));
const averageRows = (rows: ValueRow[]) =>
  rows.length === 0 ? null : rows.reduce((sum, row) => sum + Number(row.value), 0) / rows.length;
const listOpenStageIds = (model: Model) =>
  model.stages.filter(({ kind }) => kind === "open").map(({ id }) => id);

// The server's clock keeps running during a request, so a stay can differ by some seconds.
function assertSameDays(actual: number | null, expected: number | null) {
  assert.equal(actual === null, expected === null);
  assert.ok(
    Math.abs((actual ?? 0) - (expected ?? 0)) < 0.001,
    `${actual} days, expected ${expected}`,
  );
}

function createRowSelector(model: Model, personIds: string[], range: DateRange) {
  const rowsByFigure = calculateExpectedRows(model, range);
  return (figure: FigureName, stageId?: string): ExpectedRow[] =>
    rowsByFigure[figure].filter(
      (row) => personIds.includes(row.personId) && (!stageId || row.stageId === stageId),
    );
}

type RowSelector = ReturnType<typeof createRowSelector>;

function calculateProgress(selectRows: RowSelector) {
  const visitTarget = sumOptionalRows(selectRows("visitTarget"));
  return {
    wonValue: sumRows(selectRows("wonValue")),
    wonTarget: sumOptionalRows(selectRows("wonTarget")),
    visits: selectRows("visits").length,
    visitTarget: visitTarget === null ? null : Number(visitTarget),
  };
}

function assertIncludes(actual: object, expected: object) {
  assert.deepEqual(actual, { ...actual, ...expected });
}

function assertPipelineByStage(model: Model, stages: object[], selectRows: RowSelector) {
  assert.equal(stages.length, listOpenStageIds(model).length);
  listOpenStageIds(model).forEach((stageId, index) => {
    const rows = selectRows("pipeline", stageId);
    assertIncludes(stages[index], { stageId, count: rows.length, value: sumRows(rows) });
  });
}

export async function assertHome(model: Model, user: TestUser) {
  const today = getModelDate(model, model.now);
  const selectRowsIn = (range: DateRange) => createRowSelector(model, [user.id], range);
  const selectRows = selectRowsIn(getMonthRange(today));
  const home = await user.get("/home");
  assertIncludes(home, {
    openOpportunities: selectRows("openOpportunities").length,
    weightedPipeline: sumRows(selectRows("weightedPipeline")),
    visitsThisWeek: selectRowsIn(getWeekRange(today, model.weekStart))("visits").length,
    overdueFollowUps: selectRows("overdueFollowUps").length,
    wonByMonth: getRecentMonths(today).map((range) => ({
      ...range,
      value: sumRows(selectRowsIn(range)("wonValue")),
    })),
    thisMonth: calculateProgress(selectRows),
  });
  assertPipelineByStage(model, home.pipelineByStage, selectRows);
}

export async function assertDashboard(model: Model, { user, query, personIds, range }: View) {
  const selectRows = createRowSelector(model, personIds, range);
  const dashboard = await user.get(`/dashboard?${query}`);
  const lostRows = selectRows("lostOpportunities");
  assertIncludes(dashboard, {
    ...range,
    ...calculateProgress(selectRows),
    winRate: averageRows(selectRows("winRate")),
    wonCount: selectRows("wonValue").length,
    lostCount: lostRows.length,
    pipeline: sumRows(selectRows("pipeline")),
    weightedPipeline: sumRows(selectRows("weightedPipeline")),
  });
  assertPipelineByStage(model, dashboard.pipelineByStage, selectRows);
  for (const point of dashboard.wonTrend) {
    assert.equal(point.value, sumRows(createRowSelector(model, personIds, point)("wonValue")));
  }
  listOpenStageIds(model).forEach((stageId, index) => {
    const entries = selectRows("stageConversion", stageId);
    assertIncludes(dashboard.stageConversion[index], {
      entered: entries.length,
      converted: Number(sumRows(entries)),
      rate: averageRows(entries),
    });
    assertSameDays(
      dashboard.stageDays[index].averageDays,
      averageRows(selectRows("stageDays", stageId)),
    );
  });
  assert.deepEqual(
    new Map(dashboard.visitsBySalesperson.map(({ userId, visits }) => [userId, visits])),
    new Map(
      personIds.map((id) => [id, selectRows("visits").filter((row) => row.personId === id).length]),
    ),
  );
  assert.deepEqual(
    new Map(dashboard.lostReasons.map(({ reason, count }) => [reason.toLowerCase(), count])),
    new Map(
      lostRows.map(({ reason }) => [
        reason,
        lostRows.filter((row) => row.reason === reason).length,
      ]),
    ),
  );
}

export async function assertTeamTable(model: Model, { user, query, personIds, range }: View) {
  const { members } = await user.get(`/dashboard/team?${query}`);
  assert.deepEqual(new Set(members.map(({ userId }) => userId)), new Set(personIds));
  for (const member of members) {
    const selectRows = createRowSelector(model, [member.userId], range);
    assertIncludes(member, {
      ...calculateProgress(selectRows),
      closingPipeline: sumRows(selectRows("closingPipeline")),
      overdueFollowUps: selectRows("overdueFollowUps").length,
    });
  }
}

async function assertRowList(user: TestUser, query: string, expectedRows: ExpectedRow[]) {
  const rows = await user.getAllItems(`/figures/rows?${query}&limit=4`);
  const summary = await user.get(`/figures/summary?${query}`);
  const listOpportunityIds = (list) => list.map((row) => row.opportunityId ?? "").sort();
  assert.deepEqual(listOpportunityIds(rows), listOpportunityIds(expectedRows), query);
  assert.equal(summary.count, rows.length, query);
  if (query.includes("stageDays")) {
    assertSameDays(averageRows(rows), averageRows(expectedRows));
    assertSameDays(summary.mean, averageRows(rows));
  } else {
    assert.equal(sumRows(rows), sumRows(expectedRows), query);
    assert.equal(summary.total, sumRows(rows), query);
  }
}

export async function assertFigureRows(model: Model, { user, query, personIds, range }: View) {
  const selectRows = createRowSelector(model, personIds, range);
  const assertRows = (figure: FigureName, filter: string, expectedRows: ExpectedRow[]) =>
    assertRowList(user, `${query}&figure=${figure}&${filter}`, expectedRows);

  for (const figure of FIGURE_NAMES.filter((name) => !name.startsWith("stage"))) {
    await assertRows(figure, "", selectRows(figure));
    const personRows = selectRows(figure).filter((row) => row.personId === personIds[0]);
    await assertRows(figure, `userId=${personIds[0]}`, personRows);
  }
  for (const figure of ["pipeline", "stageConversion", "stageDays"] as const) {
    for (const stageId of listOpenStageIds(model)) {
      await assertRows(figure, `stageId=${stageId}`, selectRows(figure, stageId));
    }
  }
  for (const reason of ["Price", "Цена"]) {
    const reasonRows = selectRows("lostOpportunities").filter(
      (row) => row.reason === reason.toLowerCase(),
    );
    await assertRows("lostOpportunities", `reason=${reason}`, reasonRows);
  }
}
