import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { runImport, undoImport } from "../../../testing/import-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { CustomersService } from "../../customers/customers.service.ts";
import { DatabaseService } from "../../database/database.service.ts";
import { DuplicatesService } from "../duplicates.service.ts";

const server = await startTestServer();

async function listPairNames(user) {
  const pairs = await user.getAllItems("/duplicates?limit=2");
  return pairs.map(({ older, newer }) => [older.name, newer.name]);
}

test("a pair is listed only for those who lead both owners", async () => {
  const { owner, colleague, guest, manager, otherManager, admin } = await server.createCompany();
  await createCustomer(guest, { name: "Acme" });
  await createCustomer(owner, { name: "Acme Ltd" });
  await createCustomer(colleague, { name: "Acme Inc" });
  assert.deepEqual(await listPairNames(manager), [["Acme Ltd", "Acme Inc"]]);
  assert.deepEqual(await listPairNames(otherManager), []);
  assert.deepEqual(await listPairNames(admin), [
    ["Acme", "Acme Inc"],
    ["Acme", "Acme Ltd"],
  ]);
  assert.equal((await owner.send("GET", "/duplicates")).status, 403);
});

test("pages list each pair once, newest first, with all its matched fields", async () => {
  const { manager } = await server.createCompany();
  for (const number of [1, 1, 2, 2, 3, 3]) {
    await createCustomer(manager, { name: `Firm ${number}`, taxId: `7700${number}` });
  }
  const pairs = await manager.getAllItems("/duplicates?limit=2");
  assert.deepEqual(
    pairs.map(({ newer, matchedFields }) => [newer.name, matchedFields]),
    [3, 2, 1].map((number) => [`Firm ${number}`, ["taxId", "name"]]),
  );
});

test("the list follows an edit, a deletion and a restoration of the older customer", async () => {
  const { manager } = await server.createCompany();
  const { id, updatedAt } = await createCustomer(manager, { name: "Older" });
  await createCustomer(manager, { name: "Newer", phone: "202 555 0142" });
  await manager.patch(`/customers/${id}`, { updatedAt, phone: "+1 202 555 0142" });
  assert.deepEqual(await listPairNames(manager), [["Older", "Newer"]]);
  await manager.delete(`/customers/${id}`);
  assert.deepEqual(await listPairNames(manager), []);
  await manager.post(`/customers/${id}/restore`);
  assert.deepEqual(await listPairNames(manager), [["Older", "Newer"]]);
});

test("the list follows an import's inserts and updates, and their undo", async () => {
  const { manager } = await server.createCompany();
  await createCustomer(manager, { name: "Acme", phone: "202 555 0142" });
  await createCustomer(manager, { name: "Birch" });
  const job = await runImport(manager, "customers", "Name,Phone\nBirch,2025550142\nAcme Ltd,");
  assert.deepEqual(await listPairNames(manager), [
    ["Acme", "Acme Ltd"],
    ["Acme", "Birch"],
  ]);
  await undoImport(manager, job);
  assert.deepEqual(await listPairNames(manager), []);
});

test("a pair marked as distinct leaves the list until the mark is removed", async () => {
  const { manager } = await server.createCompany();
  const first = await createCustomer(manager);
  const second = await createCustomer(manager);
  await manager.put(`/customers/${first.id}/distinct-from/${second.id}`);
  assert.deepEqual(await listPairNames(manager), []);
  await manager.delete(`/customers/${second.id}/distinct-from/${first.id}`);
  assert.equal((await listPairNames(manager)).length, 1);
});

test("the scheduled job finds a pair that concurrent transactions created", async () => {
  const { id: companyId, manager } = await server.createCompany();
  await server.app
    .get(DatabaseService)
    .runAsUser({ companyId, userId: manager.id }, async (caller) => {
      await server.app.get(CustomersService).createCustomer(caller, { name: "Acme" });
      await createCustomer(manager, { name: "Acme Ltd" });
    });
  await server.app.get(DuplicatesService).correctRepeatFlags();
  assert.deepEqual(await listPairNames(manager), [["Acme", "Acme Ltd"]]);
});
