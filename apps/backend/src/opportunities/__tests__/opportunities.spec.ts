import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  createCompanyWithOpportunity,
  createOpportunity,
  createStageTool,
  moveOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

test("a new opportunity starts in the first stage and belongs to the customer's owner", async () => {
  const { manager, owner, customer } = await createCompanyWithOpportunity(server);
  const { stageName, ownerId, currency } = await createOpportunity(manager, customer.id);
  assert.deepEqual([stageName, ownerId, currency], ["Lead", owner.id, "USD"]);
});

test("an opportunity on a deactivated owner's customer belongs to its creator", async () => {
  const { company, manager, owner, customer } = await createCompanyWithOpportunity(server);
  await server.query(company, "UPDATE app_user SET active = false WHERE id = $1", [owner.id]);
  assert.equal((await createOpportunity(manager, customer.id)).ownerId, manager.id);
});

test("a salesperson must claim an unowned customer first", async () => {
  const { manager, owner } = await server.createCompany();
  const customer = await createCustomer(manager, { ownerId: null });
  await assert.rejects(createOpportunity(owner, customer.id), /Claim this customer first/);
});

test("only its author can repeat a create", async () => {
  const { owner, manager, customer, opportunity } = await createCompanyWithOpportunity(server);
  const { id } = opportunity;
  assert.deepEqual(await createOpportunity(owner, customer.id, { id }), opportunity);
  await assert.rejects(createOpportunity(manager, customer.id, { id }), /404/);
});

test("an amount must be in range and have at most two decimals", async () => {
  const { owner, customer } = await createCompanyWithOpportunity(server);
  for (const amount of ["-0.01", "1000000000000", "1.005", "NaN"]) {
    await assert.rejects(createOpportunity(owner, customer.id, { amount }), /400.*Amount/);
  }
  const amount = "999999999999.99";
  assert.equal((await createOpportunity(owner, customer.id, { amount })).amount, amount);
});

test("a currency without a rate is refused", async () => {
  const { owner, customer } = await createCompanyWithOpportunity(server);
  await assert.rejects(createOpportunity(owner, customer.id, { currency: "EUR" }), /no rate/);
});

test("an opportunity is hidden from a colleague and from another team's manager", async () => {
  const { colleague, otherManager, customer, path } = await createCompanyWithOpportunity(server);
  for (const user of [colleague, otherManager]) {
    assert.equal((await user.send("GET", path)).status, 404);
    assert.equal((await user.send("GET", `${path}/history`)).status, 404);
    assert.deepEqual(await user.getAllItems(`/opportunities?customerId=${customer.id}`), []);
    assert.deepEqual(await user.getAllItems("/opportunities"), []);
  }
});

test("the customer's new owner can read an opportunity but not change it", async () => {
  const { company, colleague, path } = await createCompanyWithOpportunity(server);
  await server.query(company, "UPDATE customer SET owner_id = $1", [colleague.id]);
  assert.equal((await colleague.get(path)).canEdit, false);
  assert.equal((await colleague.send("DELETE", path)).status, 403);
});

test("its owner can still edit an opportunity whose customer went to someone else", async () => {
  const { company, owner, colleague, opportunity, path } =
    await createCompanyWithOpportunity(server);
  await server.query(company, "UPDATE customer SET owner_id = $1", [colleague.id]);
  const stored = await owner.patch(path, { ...opportunity, title: "Lobby" });
  assert.deepEqual(
    [stored.title, stored.customerName, stored.canOpenCustomer],
    ["Lobby", "Acme Tiles", false],
  );
});

test("an opportunity moves only to a customer that the caller may edit", async () => {
  const { owner, colleague, opportunity, path } = await createCompanyWithOpportunity(server);
  const { updatedAt } = opportunity;
  const hidden = await createCustomer(colleague);
  const own = await createCustomer(owner, { name: "Fjord Interiors" });
  await assert.rejects(owner.patch(path, { updatedAt, customerId: hidden.id }), /404/);
  assert.equal((await owner.patch(path, { updatedAt, customerId: own.id })).customerName, own.name);
});

test("an outdated edit is a conflict", async () => {
  const { owner, manager, opportunity, path } = await createCompanyWithOpportunity(server);
  const { updatedAt } = opportunity;
  await manager.patch(path, { updatedAt, amount: "1" });
  await assert.rejects(owner.patch(path, { updatedAt, amount: "2" }), /Changed by someone else/);
});

test("the list filters by status", async () => {
  const { owner, customer, opportunity } = await createCompanyWithOpportunity(server);
  const won = await moveOpportunity(owner, await createOpportunity(owner, customer.id), "Won");
  assert.deepEqual(await owner.getAllItems("/opportunities?status=open"), [opportunity]);
  assert.deepEqual(await owner.getAllItems("/opportunities?status=closed"), [won]);
  assert.deepEqual(await owner.getAllItems("/opportunities?limit=1"), [won, opportunity]);
});

test("a deleted opportunity is hidden and audited", async () => {
  const { company, owner, path } = await createCompanyWithOpportunity(server);
  await owner.delete(path);
  assert.equal((await owner.send("GET", path)).status, 404);
  assert.equal((await owner.get("/board")).columns[0].count, 0);
  const entries = await server.query(
    company,
    "SELECT description FROM audit_entry WHERE category = 'deletion'",
  );
  assert.deepEqual(entries, [{ description: "Deleted opportunity Showroom floors" }]);
});

test("a tick keeps its first author and causes no conflict", async () => {
  const { manager, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const tool = await createStageTool(manager, "Lead");
  const tick = { toolId: tool.id, item: "Budget confirmed", ticked: true };
  await owner.put(`${path}/ticks`, tick);
  const { ticks, updatedAt } = await manager.put(`${path}/ticks`, tick);
  assert.deepEqual(
    ticks.map(({ item, userName }) => [item, userName]),
    [["Budget confirmed", "Olivia Owner"]],
  );
  assert.equal(updatedAt, opportunity.updatedAt);
});

test("an item that is not on the checklist cannot be ticked", async () => {
  const { manager, path } = await createCompanyWithOpportunity(server);
  const tick = { toolId: (await createStageTool(manager, "Lead")).id, item: "Other", ticked: true };
  await assert.rejects(manager.put(`${path}/ticks`, tick), /no longer on the checklist/);
});
