import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { mergeCustomers } from "../../../testing/duplicate-fixtures.ts";
import {
  createCompanyWithOpportunity,
  createOpportunity,
  getStage,
  moveOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

async function createDeletedOpportunity() {
  const company = await createCompanyWithOpportunity(server);
  await company.owner.delete(company.path);
  return { ...company, customerPath: `/customers/${company.customer.id}` };
}

test("only the owner's managers can list and restore deleted records", async () => {
  const { owner, manager, otherManager, path, customerPath } = await createDeletedOpportunity();
  await owner.delete(customerPath);
  for (const [kind, recordPath] of [
    ["customers", customerPath],
    ["opportunities", path],
  ]) {
    assert.equal((await owner.send("GET", `/deleted/${kind}`)).status, 403);
    assert.deepEqual(await otherManager.getAllItems(`/deleted/${kind}`), []);
    assert.equal((await otherManager.send("POST", `${recordPath}/restore`)).status, 404);
    assert.equal((await manager.getAllItems(`/deleted/${kind}?q=ACME`)).length, 1);
    await manager.post(`${recordPath}/restore`);
    assert.equal((await owner.get(recordPath)).ownerId, owner.id);
  }
});

test("the list pages from the latest deletion, and a restoration is audited", async () => {
  const { admin } = await server.createCompany();
  for (const name of ["A", "B", "C"])
    await admin.delete(`/customers/${(await createCustomer(admin, { name })).id}`);
  const customers = await admin.getAllItems("/deleted/customers?limit=2");
  assert.deepEqual(
    customers.map(({ name }) => name),
    ["C", "B", "A"],
  );
  await admin.post(`/customers/${customers[0].id}/restore`);
  assert.equal((await admin.get("/audit-entries")).items[0].description, "Restored customer C");
});

test("a merged customer is neither listed nor restorable", async () => {
  const { manager } = await server.createCompany();
  const duplicate = await createCustomer(manager);
  await mergeCustomers(manager, await createCustomer(manager), duplicate);
  assert.deepEqual(await manager.getAllItems("/deleted/customers"), []);
  assert.equal((await manager.send("POST", `/customers/${duplicate.id}/restore`)).status, 404);
});

test("a leaver's customer comes back to the manager who restores it", async () => {
  const { admin, manager, owner, customerPath } = await createDeletedOpportunity();
  await owner.delete(customerPath);
  await admin.post(`/users/${owner.id}/deactivate`, {});
  assert.equal((await manager.post(`${customerPath}/restore`)).ownerId, manager.id);
});

test("a leaver's open opportunity comes back to the customer's owner, and counts again", async () => {
  const { admin, manager, owner, colleague, path } = await createDeletedOpportunity();
  await admin.post(`/users/${owner.id}/deactivate`, { customerOwnerIds: [colleague.id] });
  await manager.post(`${path}/restore`);
  assert.equal((await colleague.get("/home")).openOpportunities, 1);
});

test("an opportunity whose stage was removed comes back in an existing stage", async () => {
  const { manager, opportunity, path } = await createDeletedOpportunity();
  await manager.delete(`/stages/${opportunity.stageId}`);
  assert.equal(
    (await manager.post(`${path}/restore`)).stageId,
    (await getStage(manager, "Qualified")).id,
  );
});

test("an opportunity of a deleted customer is refused, naming the customer", async () => {
  const { manager, path, customerPath } = await createDeletedOpportunity();
  await manager.delete(customerPath);
  await assert.rejects(manager.post(`${path}/restore`), /Acme Tiles is deleted/);
});

test("without its currency's rate, an open opportunity is refused and a won one comes back", async () => {
  const { admin, customer } = await createCompanyWithOpportunity(server);
  await admin.put("/company/rates/EUR", { rate: "1.10" });
  const open = await createOpportunity(admin, customer.id, { currency: "EUR" });
  const won = await moveOpportunity(
    admin,
    await createOpportunity(admin, customer.id, { currency: "EUR" }),
    "Won",
  );
  for (const { id } of [open, won]) await admin.delete(`/opportunities/${id}`);
  await admin.delete("/company/rates/EUR");
  await assert.rejects(admin.post(`/opportunities/${open.id}/restore`), /no rate for EUR/);
  assert.equal((await admin.post(`/opportunities/${won.id}/restore`)).closedAt, won.closedAt);
});
