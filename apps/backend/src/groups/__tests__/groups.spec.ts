import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer, createGroup } from "../../../testing/customer-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";
import { waitUntil } from "../../../testing/wait-until.ts";
import { CustomerAccessService } from "../../customers/customer-access.service.ts";
import { CustomersService } from "../../customers/customers.service.ts";
import { DatabaseService } from "../../database/database.service.ts";
import { sql } from "../../database/sql.ts";

const server = await startTestServer();

test("everyone reads the groups in the order that a manager chose", async () => {
  const { manager, owner } = await server.createCompany();
  const trade = await createGroup(manager, { name: "Trade" });
  const retail = await createGroup(manager, { name: "Retail" });
  await manager.put("/groups/order", { groupIds: [retail.id, trade.id] });
  assert.deepEqual(
    (await owner.getAllItems("/groups?limit=1")).map(({ name }) => name),
    ["Retail", "Trade"],
  );
});

test("an order that misses a group is a conflict", async () => {
  const { manager } = await server.createCompany();
  const { id } = await createGroup(manager);
  await createGroup(manager, { name: "Retail" });
  assert.equal((await manager.send("PUT", "/groups/order", { groupIds: [id, id] })).status, 409);
});

test("a salesperson cannot add a group", async () => {
  await assert.rejects(createGroup((await server.createCompany()).owner), /403/);
});

test("a name that differs only in letter case is refused", async () => {
  const { manager } = await server.createCompany();
  await createGroup(manager, { name: "Trade" });
  await assert.rejects(createGroup(manager, { name: "TRADE" }), /already has this name/);
});

test("a repeat with the same client id returns the stored group", async () => {
  const { manager } = await server.createCompany();
  const group = await createGroup(manager);
  assert.deepEqual(await createGroup(manager, { id: group.id }), group);
});

test("an edit of an outdated version is a conflict", async () => {
  const { manager, admin } = await server.createCompany();
  const { id, updatedAt } = await createGroup(manager);
  await admin.patch(`/groups/${id}`, { updatedAt, visitIntervalDays: 30 });
  assert.equal(
    (await manager.send("PATCH", `/groups/${id}`, { updatedAt, name: "B" })).status,
    409,
  );
});

test("removing a group ungroups its customers, also those of other teams", async () => {
  const { manager, guest } = await server.createCompany();
  const { id: groupId } = await createGroup(manager);
  const { id } = await createCustomer(guest, { groupId });
  await manager.delete(`/groups/${groupId}`);
  assert.equal((await guest.get(`/customers/${id}`)).groupId, null);
});

test("a visit interval ends at midnight in the company's time zone", async (t) => {
  t.after(() => server.clock.resetTime());
  server.clock.setTime("2027-08-23T16:50:00Z");
  const { manager } = await server.createCompany({ timeZone: "Asia/Bangkok" });
  const group = await createGroup(manager, { visitIntervalDays: 10 });
  const customer = await createCustomer(manager, { groupId: group.id });
  await createVisit(manager, customer, { visitedAt: "2027-08-12T18:00:00Z" });
  assert.deepEqual(await manager.getAllItems("/customers?visitOverdue=true"), []);
  server.clock.setTime("2027-08-23T17:10:00Z");
  const [overdueCustomer] = await manager.getAllItems("/customers?visitOverdue=true");
  assert.equal(overdueCustomer.visitDueOn, "2027-08-23");
});

test("removing a group during an edit of one of its customers does not deadlock", async () => {
  const { owner, manager } = await server.createCompany();
  const { id: groupId } = await createGroup(manager);
  const { id, updatedAt } = await createCustomer(owner, { groupId });
  let removal;
  await server.app.get(DatabaseService).runAsSession(owner.token, async (caller) => {
    await server.app.get(CustomerAccessService).requireEditable(caller, id, "update");
    removal = manager.send("DELETE", `/groups/${groupId}`);
    await waitUntil(() =>
      caller.db.execute(sql`
      SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`),
    );
    await server.app
      .get(CustomersService)
      .updateCustomer(caller, id, { updatedAt, groupId, name: "Birch" });
  });
  assert.equal((await removal).status, 204);
});
