import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
  createCompanyWithOpportunity,
  createStageField,
  getStage,
  moveOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { waitUntil } from "../../../testing/wait-until.ts";

const server = await startTestServer();

test("a move without a required answer changes nothing", async () => {
  const { manager, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const { id, stageId } = await createStageField(manager, "Proposal", { required: true });
  const { body } = await owner.send("POST", `${path}/move`, {
    stageId,
    updatedAt: opportunity.updatedAt,
  });
  assert.deepEqual(body.fields, { [id]: "Notes is required" });
  assert.deepEqual(await owner.get(path), opportunity);
});

test("skipping a stage asks only for the target's form", async () => {
  const { manager, owner, opportunity } = await createCompanyWithOpportunity(server);
  await createStageField(manager, "Qualified", { required: true });
  assert.equal((await moveOpportunity(owner, opportunity, "Proposal")).stageName, "Proposal");
});

test("a report keeps its questions after the form changes", async () => {
  const { manager, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const field = await createStageField(manager, "Proposal", {
    label: "Discount",
    type: "number",
    required: true,
  });
  await moveOpportunity(owner, opportunity, "Proposal", { answers: { [field.id]: 0 } });
  await manager.delete(`/stages/${field.stageId}/fields/${field.id}`);
  const [{ report }] = await owner.getAllItems(`${path}/history`);
  assert.deepEqual([report.fields[0].label, report.answers], ["Discount", { [field.id]: 0 }]);
});

test("a backward move needs a reason and no form", async () => {
  const { manager, owner, opportunity } = await createCompanyWithOpportunity(server);
  await createStageField(manager, "Lead", { required: true });
  const moved = await moveOpportunity(owner, opportunity, "Proposal");
  await assert.rejects(
    moveOpportunity(owner, moved, "Lead", { reason: " " }),
    /Reason is required/,
  );
  assert.equal(
    (await moveOpportunity(owner, moved, "Lead", { reason: "New buyer" })).stageName,
    "Lead",
  );
});

test("the history lists every move, newest first", async () => {
  const { manager, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const lost = await moveOpportunity(owner, opportunity, "Lost", { lostReason: "Price" });
  await moveOpportunity(manager, lost, "Proposal", { reason: "New budget" });
  const moves = await owner.getAllItems(`${path}/history?limit=2`);
  assert.deepEqual(
    moves.map((move) => [
      move.kind,
      move.fromStageName,
      move.toStageName,
      move.byUserName,
      move.reason,
    ]),
    [
      ["backward", "Lost", "Proposal", "Mia Manager", "New budget"],
      ["forward", "Lead", "Lost", "Olivia Owner", "Price"],
      ["create", null, "Lead", "Olivia Owner", null],
    ],
  );
});

test("Lost needs a lost reason", async () => {
  const { owner, opportunity } = await createCompanyWithOpportunity(server);
  await assert.rejects(moveOpportunity(owner, opportunity, "Lost"), /Lost reason is required/);
});

test("reopening clears closedAt and lostReason", async () => {
  const { owner, opportunity } = await createCompanyWithOpportunity(server);
  const lost = await moveOpportunity(owner, opportunity, "Lost", { lostReason: "Price" });
  assert.ok(lost.closedAt);
  const reopened = await moveOpportunity(owner, lost, "Lead", { reason: "New budget" });
  assert.deepEqual([reopened.closedAt, reopened.lostReason], [null, null]);
});

test("an opportunity of a deleted customer cannot be reopened", async () => {
  const { owner, customer, opportunity } = await createCompanyWithOpportunity(server);
  const won = await moveOpportunity(owner, opportunity, "Won");
  await owner.delete(`/customers/${customer.id}`);
  await assert.rejects(
    moveOpportunity(owner, won, "Lead", { reason: "Mistake" }),
    /customer was deleted/,
  );
});

test("a reopened opportunity does not stay with a deactivated owner", async () => {
  const { company, manager, owner, opportunity } = await createCompanyWithOpportunity(server);
  const won = await moveOpportunity(owner, opportunity, "Won");
  await server.query(company, "UPDATE app_user SET active = false WHERE id = $1", [owner.id]);
  assert.equal(
    (await moveOpportunity(manager, won, "Lead", { reason: "Mistake" })).ownerId,
    manager.id,
  );
});

test("a move repeated with its Idempotency-Key stores one move and one report", async () => {
  const { company, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const move = {
    stageId: (await getStage(owner, "Proposal")).id,
    updatedAt: opportunity.updatedAt,
  };
  const headers = { "Idempotency-Key": randomUUID() };
  const first = await owner.send("POST", `${path}/move`, move, headers);
  const second = await owner.send("POST", `${path}/move`, move, headers);
  assert.deepEqual([second.status, second.body], [200, first.body]);
  assert.equal((await owner.getAllItems(`${path}/history`)).length, 2);
  assert.equal((await server.query(company, "SELECT id FROM stage_report")).length, 1);
});

test("of simultaneous moves from one version, one succeeds and the rest conflict", async () => {
  const { owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const move = { stageId: (await getStage(owner, "Won")).id, updatedAt: opportunity.updatedAt };
  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => owner.send("POST", `${path}/move`, move)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409, 409]);
});

test("a move is announced to the owner's manager and not to a colleague", async (t) => {
  const { manager, owner, colleague, opportunity } = await createCompanyWithOpportunity(server);
  const colleagueSocket = await connectTestSocket(t, colleague);
  const managerSocket = await connectTestSocket(t, manager);
  await moveOpportunity(owner, opportunity, "Qualified");
  await waitUntil(() => managerSocket.received.length > 0);
  assert.deepEqual(managerSocket.received, [
    { event: "opportunity:moved", payload: { opportunityId: opportunity.id } },
  ]);
  assert.deepEqual(colleagueSocket.received, []);
});
