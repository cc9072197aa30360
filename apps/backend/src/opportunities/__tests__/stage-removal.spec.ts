import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCompanyWithOpportunity,
  createOpportunity,
  createStageField,
  getStage,
  moveOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

test("removing a stage that holds 2 opportunities asks where to, and keeps them and their reports", async () => {
  const { manager, owner, customer, opportunity, path } =
    await createCompanyWithOpportunity(server);
  const field = await createStageField(manager, "Qualified");
  const answers = { [field.id]: "Two sites" };
  await moveOpportunity(owner, opportunity, "Qualified", { answers });
  await moveOpportunity(owner, await createOpportunity(owner, customer.id), "Qualified");
  await assert.rejects(manager.delete(`/stages/${field.stageId}`), /targetStageId/);

  await manager.delete(
    `/stages/${field.stageId}?targetStageId=${(await getStage(owner, "Proposal")).id}`,
  );
  const { name, count } = (await owner.get("/board")).columns[1];
  assert.deepEqual([name, count], ["Proposal", 2]);
  const [removal, entry] = await owner.getAllItems(`${path}/history`);
  assert.deepEqual(
    [removal.kind, entry.toStageName, entry.report.answers],
    ["stage_removed", "Qualified", answers],
  );
});

test("a removed stage's opportunities cannot go to Won", async () => {
  const { manager, opportunity } = await createCompanyWithOpportunity(server);
  const won = await getStage(manager, "Won");
  await assert.rejects(
    manager.delete(`/stages/${opportunity.stageId}?targetStageId=${won.id}`),
    /Choose an open stage/,
  );
});

test("Won, Lost and the last open stage cannot be removed", async () => {
  const { manager } = await server.createCompany();
  const statuses = [];
  for (const { id } of (await manager.get("/stages")).items) {
    statuses.push((await manager.send("DELETE", `/stages/${id}`)).status);
  }
  assert.deepEqual(statuses, [204, 204, 204, 400, 400, 400]);
});

test("a removal racing new opportunities leaves none in the removed stage", async () => {
  const { manager, owner, customer, opportunity } = await createCompanyWithOpportunity(server);
  const target = await getStage(owner, "Qualified");
  const createBatch = () => Array.from({ length: 10 }, () => createOpportunity(owner, customer.id));
  await Promise.all([
    ...createBatch(),
    manager.delete(`/stages/${opportunity.stageId}?targetStageId=${target.id}`),
    ...createBatch(),
  ]);
  assert.equal((await owner.get("/board")).columns[0].count, 21);
});
