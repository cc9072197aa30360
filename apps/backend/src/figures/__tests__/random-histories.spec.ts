import assert from "node:assert/strict";
import { test } from "node:test";
import { addIsoDays } from "@roundbook/domain/dates";
import { getPeriodRange } from "@roundbook/domain/figure-periods";
import { FIGURE_NAMES } from "@roundbook/domain/figures";
import fc from "fast-check";
import {
  assertDashboard,
  assertFigureRows,
  assertHome,
  assertTeamTable,
} from "../../../testing/figure-model/assertions.ts";
import { commandInput, COMMANDS } from "../../../testing/figure-model/commands.ts";
import {
  calculateExpectedRows,
  getModelDate,
} from "../../../testing/figure-model/expected-rows.ts";
import type { Model } from "../../../testing/figure-model/model.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const SEED = 20270108;
const HISTORY_COUNT = 4;
const STEP_COUNT = 150;
const START_DATE = "2026-12-01";
const LATEST_TIME = "2028-01-01T00:00:00Z";
const HOUR_MS = 3_600_000;

const COMMAND_WEIGHTS = {
  moveOpportunity: 22,
  addOpportunity: 8,
  addVisit: 8,
  addCustomer: 2,
  addFollowUp: 2,
  handOverCustomer: 3,
  setRate: 3,
  setTarget: 3,
};

const step = fc.record({
  name: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: COMMAND_WEIGHTS[name] ?? 1,
    })),
  ),
  input: commandInput,
  elapsedHours: fc.integer({ min: 0, max: 60 }),
});

const history = fc.record({
  steps: fc.array(step, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  periods: fc.array(fc.record({ dayOffset: fc.nat(120), dayCount: fc.nat(100) }), {
    minLength: 4,
    maxLength: 4,
  }),
});

const server = await startTestServer();

// Time zones disagree about the month near its ends, so the history slows down there.
function advanceTime(now: Date, elapsedHours: number) {
  const isNearMonthEnd = now.getUTCDate() === 1 || now.getUTCDate() >= 31;
  return new Date(now.getTime() + (isNearMonthEnd ? elapsedHours % 8 : elapsedHours) * HOUR_MS);
}

async function runHistory(steps): Promise<Model> {
  server.clock.setTime(LATEST_TIME);
  const company = await server.createCompany();
  const model: Model = {
    company,
    now: new Date(START_DATE),
    timeZone: "UTC",
    weekStart: 1,
    ratesByCurrency: { USD: "1" },
    stages: await company.admin.getAllItems("/stages"),
    customers: [],
    opportunities: [],
    visits: [],
    followUps: [],
    targets: [],
  };
  const firstSteps = ["addCustomer", "setRate", "setCalendar"].map((name) => ({
    ...steps[0],
    name,
  }));
  for (const { name, input, elapsedHours } of [...firstSteps, ...steps]) {
    model.now = advanceTime(model.now, elapsedHours);
    server.clock.setTime(model.now);
    await COMMANDS[name](model, input);
  }
  return model;
}

function listViews(model: Model, customPeriods) {
  const { admin, manager, otherManager, owner, colleague, guest } = model.company;
  const today = getModelDate(model, model.now);
  const periods = [
    { query: "period=quarter", range: getPeriodRange("quarter", today) },
    { query: "period=month", range: getPeriodRange("month", today) },
    ...customPeriods.map(({ dayOffset, dayCount }) => {
      const from = addIsoDays(START_DATE, dayOffset);
      const to = addIsoDays(from, dayCount);
      return { query: `from=${from}&to=${to}`, range: { from, to } };
    }),
  ];
  const scopes = [
    { user: admin, scope: "team", people: [guest, admin, manager, otherManager, owner, colleague] },
    { user: manager, scope: "team", people: [colleague, manager, owner] },
    { user: owner, scope: "mine", people: [owner] },
  ];
  return periods.flatMap(({ query, range }) =>
    scopes.map(({ user, scope, people }) => ({
      user,
      range,
      query: `${query}&scope=${scope}`,
      personIds: people.map(({ id }) => id),
    })),
  );
}

// A history takes seconds to run, so the three properties share the same ones and are not shrunk.
const cases = [];
for (const { steps, periods } of fc.sample(history, {
  seed: SEED,
  numRuns: HISTORY_COUNT,
  unbiased: true,
})) {
  const model = await runHistory(steps);
  cases.push({ model, views: listViews(model, periods) });
}

test("the random histories give every figure some rows", () => {
  const expectations = cases.flatMap(({ model, views }) =>
    views.map(({ range }) => calculateExpectedRows(model, range)),
  );
  const emptyFigures = FIGURE_NAMES.filter((name) =>
    expectations.every((rows) => rows[name].length === 0),
  );
  assert.deepEqual(emptyFigures, []);
});

test("the random histories remove a stage that holds opportunities", () => {
  const opportunities = cases.flatMap(({ model }) => model.opportunities);
  assert.ok(opportunities.some(({ moves }) => moves.some((move) => move.isStageRemoval)));
});

test("Home equals a plain recomputation of random histories", async () => {
  for (const { model } of cases) {
    server.clock.setTime(model.now);
    const { owner, colleague, guest, manager } = model.company;
    for (const user of [owner, colleague, guest, manager]) await assertHome(model, user);
  }
});

test("the Dashboard and its team table equal a plain recomputation of random histories", async () => {
  for (const { model, views } of cases) {
    server.clock.setTime(model.now);
    for (const view of views) {
      await assertDashboard(model, view);
      if (view.query.includes("scope=team")) await assertTeamTable(model, view);
    }
  }
});

test("every figure opens exactly its rows, and they add up to it", async () => {
  for (const { model, views } of cases) {
    server.clock.setTime(model.now);
    for (const view of [views[0], ...views.slice(-3)]) await assertFigureRows(model, view);
  }
});
