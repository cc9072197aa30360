import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_BULK_CUSTOMER_COUNT } from "@roundbook/domain/bulk-changes";
import { MAX_TAG_COUNT } from "@roundbook/domain/customers";
import { createCustomer, createGroup } from "../../../testing/customer-fixtures.ts";
import { listFields } from "../../../testing/import-fixtures.ts";
import { createOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { waitUntil } from "../../../testing/wait-until.ts";

const server = await startTestServer();

async function createBook() {
  const company = await server.createCompany();
  const customers = [
    await createCustomer(company.owner, { name: "Acme Tiles", tags: ["north"] }),
    await createCustomer(company.owner, { name: "Birch Tiles" }),
    await createCustomer(company.guest, { name: "Cedar Tiles" }),
    await createCustomer(company.admin, { name: "Dune Homes", ownerId: null }),
  ];
  const listValues = async (field) =>
    (await company.admin.getAllItems("/customers")).map((item) => item[field]);
  return { ...company, customerIds: customers.map(({ id }) => id), listValues };
}

test("assigning skips another team's customer, and tells the new owner", async (t) => {
  const { manager, colleague, guest, customerIds, listValues } = await createBook();
  const { received } = await connectTestSocket(t, colleague);
  const result = await manager.post("/bulk/customers/assign", {
    customerIds,
    ownerId: colleague.id,
  });
  assert.equal(result.changedCount, 3);
  assert.deepEqual(await listValues("ownerId"), [
    colleague.id,
    colleague.id,
    guest.id,
    colleague.id,
  ]);
  await waitUntil(() => received.some(({ event }) => event === "customer:owner-changed"));
});

test("a handover of a filter's matches moves their opportunities, and omits excluded customers", async () => {
  const { manager, owner, colleague, guest, customerIds, listValues } = await createBook();
  const opportunity = await createOpportunity(owner, customerIds[0]);
  const { count } = await manager.get("/bulk/customers/count?q=tiles");
  assert.equal(count, 2);
  await manager.post("/bulk/customers/handover", {
    filters: { q: "tiles" },
    expectedCount: count,
    excludedIds: [customerIds[1]],
    toUserId: colleague.id,
    note: "New territories",
  });
  assert.deepEqual(await listValues("ownerId"), [colleague.id, owner.id, guest.id, null]);
  assert.equal((await manager.get(`/opportunities/${opportunity.id}`)).ownerId, colleague.id);
});

test("a salesperson groups only their own customers, with history and an audit entry", async () => {
  const { admin, owner, customerIds, listValues } = await createBook();
  const group = await createGroup(admin);
  await owner.post("/bulk/customers/group", { customerIds, groupId: group.id });
  assert.deepEqual(await listValues("groupName"), ["Trade", "Trade", null, null]);
  const [entry] = await owner.getAllItems(`/customers/${customerIds[0]}/history`);
  assert.deepEqual([entry.subject, entry.oldValue, entry.newValue], ["group", null, "Trade"]);
  assert.deepEqual(await listFields(admin, "/audit-entries?category=bulk_change", "description"), [
    ["Set the group to Trade for 2 customers"],
  ]);
});

test("a tag is added and removed whatever its letter case", async () => {
  const { owner, customerIds, listValues } = await createBook();
  const result = await owner.post("/bulk/customers/tag", {
    customerIds,
    operation: "add",
    tag: "North",
  });
  assert.equal(result.changedCount, 1);
  assert.deepEqual(await listValues("tags"), [["north"], ["North"], [], []]);
  await owner.post("/bulk/customers/tag", { customerIds, operation: "remove", tag: "NORTH" });
  assert.deepEqual(await listValues("tags"), [[], [], [], []]);
});

test("a customer at the tag limit refuses the whole change by name", async () => {
  const { owner, customerIds } = await createBook();
  const tags = Array.from({ length: MAX_TAG_COUNT }, (_, index) => `tag ${index}`);
  const { id } = await createCustomer(owner, { name: "Elm Depot", tags });
  const request = { customerIds: [...customerIds, id], operation: "add", tag: "vip" };
  await assert.rejects(owner.post("/bulk/customers/tag", request), /Elm Depot already has/);
  assert.deepEqual(await owner.getAllItems("/customers?tag=vip"), []);
});

test("a salesperson cannot assign or hand over", async () => {
  const { owner } = await server.createCompany();
  for (const action of ["assign", "handover"]) {
    assert.equal((await owner.send("POST", `/bulk/customers/${action}`, {})).status, 403);
  }
});

test("a missing selection or a misspelled filter never means every customer", async () => {
  const { admin } = await createBook();
  for (const selection of [{}, { filters: {} }, { filters: { tagg: "north" }, expectedCount: 1 }]) {
    const { status } = await admin.send("POST", "/bulk/customers/assign", {
      ...selection,
      ownerId: null,
    });
    assert.equal(status, 400);
  }
});

test("a filter is accepted at the limit and refused past it", async () => {
  const company = await server.createCompany();
  const { admin, owner } = company;
  await server.query(
    company,
    "INSERT INTO customer (name, search_text, created_by) SELECT '-', '', $1 FROM generate_series(1, $2)",
    [admin.id, MAX_BULK_CUSTOMER_COUNT],
  );
  const request = { filters: {}, expectedCount: MAX_BULK_CUSTOMER_COUNT, ownerId: owner.id };
  assert.equal(
    (await admin.post("/bulk/customers/assign", request)).changedCount,
    MAX_BULK_CUSTOMER_COUNT,
  );
  await createCustomer(admin);
  await assert.rejects(admin.post("/bulk/customers/assign", request), /At most 10,000/);
});
