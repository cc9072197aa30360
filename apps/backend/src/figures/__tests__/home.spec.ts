import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { createOpportunity, moveOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit, createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
server.clock.setTime("2027-08-23T22:00:00Z");

test("10,000 in a 50% stage adds 5,000 to the weighted pipeline", async () => {
  const { owner } = await server.createCompany();
  const opportunity = await createOpportunity(owner, (await createCustomer(owner)).id);
  await moveOpportunity(owner, opportunity, "Proposal");
  assert.equal((await owner.get("/home")).weightedPipeline, "5000.00");
});

test("the weighted pipeline is rounded once, not per opportunity", async () => {
  const { owner } = await server.createCompany();
  const customer = await createCustomer(owner);
  for (const amount of ["0.04", "0.04", "0.04", "0.04"])
    await createOpportunity(owner, customer.id, { amount });
  assert.equal((await owner.get("/home")).weightedPipeline, "0.02");
});

test("a manager's Home leaves out the team's opportunities", async () => {
  const { owner, manager } = await server.createCompany();
  await createOpportunity(owner, (await createCustomer(owner)).id);
  assert.equal((await manager.get("/home")).openOpportunities, 0);
});

test("the six months are this one and the five before, zeros included", async () => {
  const { owner } = await server.createCompany();
  assert.deepEqual(
    (await owner.get("/home")).wonByMonth.map(({ from, value }) => [from, value]),
    ["03", "04", "05", "06", "07", "08"].map((month) => [`2027-${month}-01`, "0.00"]),
  );
});

test("the company's first day of the week decides which visits are this week's", async () => {
  const { owner, admin } = await server.createCompany();
  await createVisit(owner, await createCustomer(owner), { visitedAt: "2027-08-22T10:00:00Z" });
  assert.equal((await owner.get("/home")).visitsThisWeek, 0);
  await admin.patch("/company", {
    weekStart: 0,
    updatedAt: (await admin.get("/company")).updatedAt,
  });
  assert.equal((await owner.get("/home")).visitsThisWeek, 1);
});

for (const [timeZone, expectedCount] of [
  ["Asia/Bangkok", 1],
  ["UTC", 0],
] as const) {
  test(`at 22:00 UTC in ${timeZone}, a next step of that UTC day makes ${expectedCount} overdue`, async () => {
    const { owner } = await server.createCompany({ timeZone });
    const event = await createEvent(owner, { startAt: "2027-08-20T03:00:00Z" });
    await createWorkLog(owner, event, { nextStep: "Send samples", nextStepAt: "2027-08-23" });
    assert.equal((await owner.get("/home")).overdueFollowUps, expectedCount);
    assert.equal((await owner.getAllItems("/follow-ups?view=overdue")).length, expectedCount);
  });
}
