import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

function buildTarget(user, overrides = {}) {
  return {
    userId: user.id,
    month: "2027-04",
    wonValue: "3000",
    visits: 30,
    updatedAt: null,
    ...overrides,
  };
}

async function getWonTargets(manager, month) {
  const targets = await manager.getAllItems(`/targets?month=${month}&limit=2`);
  return Object.fromEntries(targets.map(({ displayName, wonValue }) => [displayName, wonValue]));
}

test("a manager lists the targets of the whole team, set or not", async () => {
  const { manager, owner } = await server.createCompany();
  await manager.put("/targets", buildTarget(owner));
  assert.deepEqual(await getWonTargets(manager, "2027-04"), {
    "Colin Colleague": null,
    "Mia Manager": null,
    "Olivia Owner": "3000.00",
  });
});

test("a period takes the share of each month's target that it covers", async () => {
  const { manager, owner } = await server.createCompany();
  await manager.put("/targets", buildTarget(owner));
  await manager.put(
    "/targets",
    buildTarget(owner, { month: "2027-05", wonValue: "500", visits: null }),
  );
  const { wonTarget, visitTarget } = await owner.get("/dashboard?from=2027-04-21&to=2027-06-15");
  assert.deepEqual({ wonTarget, visitTarget }, { wonTarget: "1500.00", visitTarget: 10 });
});

test("neither the person nor another team's manager can set a target", async () => {
  const { otherManager, owner } = await server.createCompany();
  for (const user of [owner, otherManager]) {
    assert.equal((await user.send("PUT", "/targets", buildTarget(owner))).status, 403);
  }
});

test("a target that someone else set meanwhile is a conflict", async () => {
  const { admin, manager, owner } = await server.createCompany();
  const first = await admin.put("/targets", buildTarget(owner));
  await admin.put("/targets", { ...first, wonValue: "4000" });
  for (const updatedAt of [null, first.updatedAt]) {
    assert.equal(
      (await manager.send("PUT", "/targets", buildTarget(owner, { updatedAt }))).body.code,
      "conflict",
    );
  }
});

test("a leaver's target can be cleared but not set", async () => {
  const company = await server.createCompany();
  const { manager, owner } = company;
  const target = await manager.put("/targets", buildTarget(owner));
  await server.query(company, "UPDATE app_user SET active = false WHERE id = $1", [owner.id]);
  assert.equal((await manager.send("PUT", "/targets", { ...target, visits: 1 })).status, 400);
  await manager.put("/targets", { ...target, wonValue: null, visits: null });
  assert.equal("Olivia Owner" in (await getWonTargets(manager, "2027-04")), false);
});

test("copying the previous month fills only the team's unset targets", async () => {
  const { admin, manager, owner, colleague, guest } = await server.createCompany();
  for (const user of [owner, colleague, guest]) await admin.put("/targets", buildTarget(user));
  await manager.put("/targets", buildTarget(colleague, { month: "2027-05", wonValue: "7" }));
  assert.deepEqual(await manager.post("/targets/copy", { month: "2027-05" }), { copiedCount: 1 });
  const targets = await getWonTargets(admin, "2027-05");
  assert.deepEqual(
    [targets["Olivia Owner"], targets["Colin Colleague"], targets["Gina Guest"]],
    ["3000.00", "7.00", null],
  );
});

test("a negative value, a fraction of a visit and a bad month are refused by field", async () => {
  const { manager, owner } = await server.createCompany();
  const { body } = await manager.send(
    "PUT",
    "/targets",
    buildTarget(owner, { month: "2027-13", wonValue: "-1", visits: 1.5 }),
  );
  assert.deepEqual(Object.keys(body.fields).sort(), ["month", "visits", "wonValue"]);
});
