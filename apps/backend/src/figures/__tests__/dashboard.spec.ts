import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  createOpportunity,
  getStage,
  moveOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
server.clock.setTime("2027-04-01T03:00:00Z");

async function createMovedOpportunity(user, stageNames: string[], overrides = {}) {
  let opportunity = await createOpportunity(user, (await createCustomer(user)).id, overrides);
  for (const name of stageNames) {
    opportunity = await moveOpportunity(user, opportunity, name, {
      reason: "Plans changed",
      lostReason: "Price",
    });
  }
  return opportunity;
}

async function getConversion(user) {
  const { stageConversion } = await user.get("/dashboard");
  return Object.fromEntries(
    stageConversion.map(({ name, converted, entered }) => [name, `${converted} of ${entered}`]),
  );
}

test("three won and one lost make a win rate of 0.75", async () => {
  const { manager } = await server.createCompany();
  for (const name of ["Won", "Won", "Won", "Lost"]) await createMovedOpportunity(manager, [name]);
  assert.equal((await manager.get("/dashboard?period=month")).winRate, 0.75);
});

test("the win rate is null once the only win is reopened", async () => {
  const { owner } = await server.createCompany();
  await createMovedOpportunity(owner, ["Won", "Proposal"]);
  assert.equal((await owner.get("/dashboard")).winRate, null);
});

test("a Chicago company's win at 03:00 UTC on 1 April counts in March", async () => {
  const { owner } = await server.createCompany({ timeZone: "America/Chicago" });
  await createMovedOpportunity(owner, ["Won"]);
  assert.equal((await owner.get("/dashboard?from=2027-03-01&to=2027-03-31")).wonValue, "10000.00");
  assert.equal((await owner.get("/dashboard?from=2027-04-01&to=2027-04-30")).wonValue, "0.00");
});

test("wins of USD 200 and EUR 500 at 1.10 are worth 750.00, also after the rate changes", async () => {
  const { owner, admin } = await server.createCompany();
  await admin.put("/company/rates/EUR", { rate: "1.10" });
  await createMovedOpportunity(owner, ["Won"], { amount: "200" });
  await createMovedOpportunity(owner, ["Won"], { amount: "500", currency: "EUR" });
  assert.equal((await owner.get("/dashboard")).wonValue, "750.00");
  await admin.put("/company/rates/EUR", { rate: "2" });
  assert.equal((await owner.get("/dashboard")).wonValue, "750.00");
});

test("a deleted customer's win still counts", async () => {
  const { owner } = await server.createCompany();
  const { customerId } = await createMovedOpportunity(owner, ["Won"]);
  await owner.delete(`/customers/${customerId}`);
  assert.equal((await owner.get("/dashboard")).wonValue, "10000.00");
});

test("a deleted opportunity counts nowhere", async () => {
  const { owner } = await server.createCompany();
  const emptyDashboard = await owner.get("/dashboard");
  const { id } = await createMovedOpportunity(owner, ["Proposal", "Lost"]);
  await owner.delete(`/opportunities/${id}`);
  assert.deepEqual(await owner.get("/dashboard"), emptyDashboard);
});

test("conversion counts an opportunity once per stage, and not in the stages that it skipped", async () => {
  const { owner } = await server.createCompany();
  await createMovedOpportunity(owner, ["Proposal", "Lead", "Proposal", "Lost"]);
  assert.deepEqual(await getConversion(owner), {
    Lead: "1 of 1",
    Qualified: "0 of 0",
    Proposal: "0 of 1",
    Negotiation: "0 of 0",
  });
});

test("the move out of a removed stage is no conversion", async () => {
  const { manager } = await server.createCompany();
  await createMovedOpportunity(manager, ["Qualified", "Lead"]);
  const [lead, proposal] = [await getStage(manager, "Lead"), await getStage(manager, "Proposal")];
  await manager.delete(`/stages/${lead.id}?targetStageId=${proposal.id}`);
  assert.deepEqual(await getConversion(manager), {
    Qualified: "0 of 1",
    Proposal: "0 of 0",
    Negotiation: "0 of 0",
  });
});

test("visits list the active team with zeros, and leavers only when they have visits", async () => {
  const company = await server.createCompany();
  const { manager, owner, colleague } = company;
  await createVisit(owner, await createCustomer(owner));
  await server.query(company, "UPDATE app_user SET active = false WHERE id = ANY($1)", [
    [owner.id, colleague.id],
  ]);
  const { visitsBySalesperson } = await manager.get("/dashboard?scope=team");
  assert.deepEqual(
    visitsBySalesperson.map(({ displayName, visits }) => [displayName, visits]),
    [
      ["Olivia Owner", 1],
      ["Mia Manager", 0],
    ],
  );
});

test("the widest period is answered in twelve points that hold every win", async () => {
  const { owner } = await server.createCompany({ timeZone: "Asia/Tokyo" });
  await createMovedOpportunity(owner, ["Won"]);
  const { wonTrend } = await owner.get("/dashboard?from=1900-01-01&to=2199-12-31");
  assert.equal(wonTrend.length, 12);
  assert.deepEqual(wonTrend[5], { from: "2025-01-01", to: "2049-12-31", value: "10000.00" });
});

test("a salesperson who asks for the team's figures gets 403", async () => {
  const { owner } = await server.createCompany();
  for (const path of ["/dashboard", "/dashboard/team", "/figures/summary", "/figures/rows"]) {
    assert.equal((await owner.send("GET", `${path}?scope=team&figure=visits`)).status, 403, path);
  }
});

test("an incomplete, reversed or doubled period is refused by field", async () => {
  const { owner } = await server.createCompany();
  const fieldsByQuery = {
    "from=2027-01-01": "to",
    "to=2027-01-01": "from",
    "from=2027-01-02&to=2027-01-01": "to",
    "from=2027-02-30&to=2027-03-01": "from",
    "period=month&from=2027-01-01&to=2027-01-02": "period",
  };
  for (const [query, field] of Object.entries(fieldsByQuery)) {
    const { body } = await owner.send("GET", `/dashboard?${query}`);
    assert.deepEqual(Object.keys(body.fields), [field], query);
  }
});
