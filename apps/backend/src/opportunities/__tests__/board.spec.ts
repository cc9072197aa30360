import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  createCompanyWithOpportunity,
  createOpportunity,
  getStage,
  moveOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
afterEach(() => server.clock.resetTime());

async function getColumn(user, name, query = "") {
  return (await user.get(`/board?${query}`)).columns.find((column) => column.name === name);
}

test("260 opportunities of 10 total 2,600, and each card is reached once", async () => {
  const { owner } = await server.createCompany();
  const customer = await createCustomer(owner);
  const expectedIds = [];
  for (let index = 0; index < 260; index++) {
    expectedIds.push((await createOpportunity(owner, customer.id, { amount: "10" })).id);
  }
  const { stageId, count, total, items, nextCursor } = await getColumn(owner, "Lead");
  assert.deepEqual([count, total], [260, "2600.00"]);
  for (let cursor = nextCursor; cursor;) {
    const page = await owner.get(`/board/columns/${stageId}?cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.deepEqual(
    items.map(({ id }) => id),
    expectedIds.sort(),
  );
});

test("the Won column pages from the latest closing", async () => {
  const { owner, customer, opportunity } = await createCompanyWithOpportunity(server);
  const first = await moveOpportunity(owner, opportunity, "Won");
  const second = await moveOpportunity(owner, await createOpportunity(owner, customer.id), "Won");
  const cards = await owner.getAllItems(`/board/columns/${first.stageId}?limit=1`);
  assert.deepEqual(
    cards.map(({ id }) => id),
    [second.id, first.id],
  );
});

test("a board holds the caller's team, or the chosen owner", async () => {
  const { admin, manager, otherManager, owner, colleague } =
    await createCompanyWithOpportunity(server);
  await createOpportunity(colleague, (await createCustomer(colleague)).id);
  for (const [user, query, expectedCount] of [
    [owner, "", 1],
    [manager, "", 2],
    [admin, "", 2],
    [otherManager, "", 0],
    [manager, `ownerId=${owner.id}`, 1],
  ] as const) {
    const { count, items } = await getColumn(user, "Lead", query);
    assert.deepEqual([count, items.length], [expectedCount, expectedCount]);
  }
});

test("an owner outside the caller's team is refused", async () => {
  const { owner, colleague } = await server.createCompany();
  assert.equal((await colleague.send("GET", `/board?ownerId=${owner.id}`)).status, 403);
});

test("open columns filter by the month of expectedClose", async () => {
  const { owner, customer } = await createCompanyWithOpportunity(server);
  for (const expectedClose of ["2099-02-28", "2099-03-31", "2099-04-01"]) {
    await createOpportunity(owner, customer.id, { expectedClose });
  }
  const { items, total } = await getColumn(owner, "Lead", "closeMonth=2099-03");
  assert.deepEqual(
    [items.map((card) => card.expectedClose), total],
    [["2099-03-01", "2099-03-31"], "20000.00"],
  );
});

test("a Chicago company's win at 2027-04-01T03:00Z is in March's Won column only", async () => {
  server.clock.setTime("2027-04-01T03:00:00Z");
  const { owner, opportunity } = await createCompanyWithOpportunity(server, {
    timeZone: "America/Chicago",
  });
  await moveOpportunity(owner, opportunity, "Won");
  server.clock.setTime("2027-04-02T03:00:00Z");
  assert.equal((await getColumn(owner, "Won")).count, 0);
  assert.equal((await getColumn(owner, "Won", "closeMonth=2027-03")).count, 1);
});

test("open totals follow today's rate, and won totals keep the closing rate", async () => {
  const { admin, owner } = await server.createCompany();
  const customer = await createCustomer(owner);
  await admin.put("/company/rates/EUR", { rate: "1.10" });
  const euros = { amount: "500", currency: "EUR" };
  await createOpportunity(owner, customer.id, euros);
  for (const values of [euros, { amount: "200" }]) {
    await moveOpportunity(owner, await createOpportunity(owner, customer.id, values), "Won");
  }
  await admin.put("/company/rates/EUR", { rate: "2" });
  assert.equal((await getColumn(owner, "Lead")).total, "1000.00");
  assert.equal((await getColumn(owner, "Won")).total, "750.00");
});

async function createIdleOpportunity() {
  server.clock.setTime("2027-05-01T12:00:00Z");
  const context = await createCompanyWithOpportunity(server);
  const { id, updatedAt } = await getStage(context.manager, "Lead");
  await context.manager.patch(`/stages/${id}`, { updatedAt, quietDays: 10 });
  return context;
}

test("an opportunity is quiet from the day that its stage's quiet days have passed", async () => {
  const { owner } = await createIdleOpportunity();
  server.clock.setTime("2027-05-10T23:00:00Z");
  assert.equal((await getColumn(owner, "Lead", "flag=quiet")).count, 0);
  server.clock.setTime("2027-05-11T01:00:00Z");
  const { count, items } = await getColumn(owner, "Lead", "flag=quiet");
  assert.deepEqual([count, items[0].quietDays], [1, 10]);
});

test("a visit to the customer clears the quiet flag", async () => {
  const { owner, customer } = await createIdleOpportunity();
  server.clock.setTime("2027-05-20T12:00:00Z");
  await createVisit(owner, customer, { visitedAt: "2027-05-19T12:00:00Z" });
  assert.equal((await getColumn(owner, "Lead")).items[0].quietDays, null);
});

test("an opportunity is past its expected close from the next day in the company's time zone", async () => {
  server.clock.setTime("2027-08-23T22:00:00Z");
  const { owner, customer } = await createCompanyWithOpportunity(server, {
    timeZone: "Asia/Bangkok",
  });
  await createOpportunity(owner, customer.id, { expectedClose: "2027-08-23" });
  await createOpportunity(owner, customer.id, { expectedClose: "2027-08-24" });
  const { count, items } = await getColumn(owner, "Lead", "flag=pastClose");
  assert.deepEqual([count, items.map((card) => card.expectedClose)], [1, ["2027-08-23"]]);
});
