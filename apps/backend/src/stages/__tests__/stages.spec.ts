import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { getStage } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

async function describeStages(user) {
  const { items } = await user.get("/stages");
  return items.map(({ name, percent }) => `${name} ${percent}`).join(", ");
}

async function patchStage(user, name, changes) {
  const { id, updatedAt } = await getStage(user, name);
  return user.send("PATCH", `/stages/${id}`, { updatedAt, ...changes });
}

test("a new stage is placed by its percentage among the default ones", async () => {
  const { manager } = await server.createCompany();
  await manager.post("/stages", { name: "Site survey", percent: 35 });
  assert.equal(
    await describeStages(manager),
    "Lead 10, Qualified 20, Site survey 35, Proposal 50, Negotiation 80, Won 100, Lost 0",
  );
});

test("a repeated create with the same id adds one stage", async () => {
  const { manager } = await server.createCompany();
  const stage = { id: randomUUID(), name: "Site survey", percent: 35 };
  assert.deepEqual(await manager.post("/stages", stage), await manager.post("/stages", stage));
});

test("a salesperson cannot change a stage", async () => {
  const { owner } = await server.createCompany();
  assert.equal((await patchStage(owner, "Lead", { name: "Prospect" })).status, 403);
});

for (const [name, changes] of [
  ["Qualified", { percent: 60 }],
  ["Qualified", { percent: 5 }],
  ["Qualified", { name: "LEAD" }],
  ["Won", { percent: 90 }],
  ["Lost", { quietDays: 5 }],
]) {
  test(`changing ${name} to ${JSON.stringify(changes)} is refused at that field`, async () => {
    const { manager } = await server.createCompany();
    const { body } = await patchStage(manager, name, changes);
    assert.deepEqual(Object.keys(body.fields), Object.keys(changes));
  });
}

test("two simultaneous edits cannot together make percentages decrease", async () => {
  const { manager, admin } = await server.createCompany();
  const responses = await Promise.all([
    patchStage(manager, "Qualified", { percent: 45 }),
    patchStage(admin, "Proposal", { percent: 25 }),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test("an outdated stage edit is a conflict", async () => {
  const { manager } = await server.createCompany();
  const { updatedAt } = await getStage(manager, "Lead");
  await patchStage(manager, "Lead", { quietDays: 30 });
  assert.equal((await patchStage(manager, "Lead", { updatedAt, percent: 5 })).status, 409);
});

test("a new order must not make percentages decrease", async () => {
  const { manager } = await server.createCompany();
  const [lead, qualified, proposal, negotiation] = (await manager.get("/stages")).items;
  const refusal = await manager.send("PUT", "/stages/order", {
    stages: [lead, proposal, qualified, negotiation],
  });
  assert.equal(refusal.status, 400);
  await manager.put("/stages/order", {
    stages: [lead, proposal, { ...qualified, percent: 60 }, negotiation],
  });
  assert.equal(
    await describeStages(manager),
    "Lead 10, Proposal 50, Qualified 60, Negotiation 80, Won 100, Lost 0",
  );
});

test("a stage change is audited", async () => {
  const company = await server.createCompany();
  await patchStage(company.manager, "Lead", { name: "Prospect" });
  const entries = await server.query(
    company,
    "SELECT description FROM audit_entry WHERE category = 'settings'",
  );
  assert.deepEqual(entries, [{ description: "Changed stage Lead" }]);
});

test("the stages can be read a page at a time", async () => {
  const { owner } = await server.createCompany();
  const { nextCursor } = await owner.get("/stages?limit=4");
  const { items } = await owner.get(`/stages?cursor=${nextCursor}`);
  assert.deepEqual(
    items.map(({ name }) => name),
    ["Won", "Lost"],
  );
});
