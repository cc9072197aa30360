import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { listFields, runImport, undoImport } from "../../../testing/import-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

test("undo removes what was created and restores what was updated", async () => {
  const { manager, owner } = await server.createCompany();
  await createCustomer(owner, { name: "Acme", phone: "111" });
  const job = await runImport(
    manager,
    "customers",
    "Name,Phone,Group,Owner\nAcme,222,Trade,Mia Manager\nBirch,333,Trade,",
  );
  const { undone, kept } = await undoImport(manager, job);
  assert.deepEqual([undone, kept], [2, 0]);
  assert.deepEqual(await listFields(manager, "/customers", "name", "phone", "ownerId"), [
    ["Acme", "111", owner.id],
  ]);
  assert.deepEqual(await manager.getAllItems("/groups"), []);
});

test("undo keeps customers that were edited or used since", async () => {
  const { manager } = await server.createCompany();
  const job = await runImport(manager, "customers", "Name\nAcme\nBirch\nCedar");
  const [acme, birch] = await manager.getAllItems("/customers");
  await manager.patch(`/customers/${acme.id}`, { updatedAt: acme.updatedAt, phone: "1" });
  await manager.post(`/customers/${birch.id}/contacts`, { name: "Jo" });
  assert.equal((await undoImport(manager, job)).kept, 2);
  assert.deepEqual(await listFields(manager, "/customers", "name"), [["Acme"], ["Birch"]]);
});

test("imports can be undone one after another, latest first", async () => {
  const { manager } = await server.createCompany();
  const jobs = [
    await runImport(manager, "customers", "Name\nAcme"),
    await runImport(manager, "customers", "Name,Phone\nAcme,1"),
    await runImport(manager, "contacts", "Name,Customer\nJo,Acme\nLi,Birch"),
    await runImport(
      manager,
      "opportunities",
      "Title,Customer,Amount,Stage,Close date\nA,Acme,5.50,Lead,2024-01-02",
    ),
    await runImport(
      manager,
      "opportunities",
      "Title,Customer,Amount,Stage,Close date\nA,Acme,10,Won,2024-01-02",
    ),
  ];
  for (const job of jobs.reverse()) assert.equal((await undoImport(manager, job)).kept, 0);
  assert.deepEqual(await manager.getAllItems("/customers"), []);
});

test("undoing visits recomputes the last visit", async () => {
  const { manager, owner } = await server.createCompany();
  await createCustomer(owner, { name: "Acme" });
  await undoImport(
    manager,
    await runImport(
      manager,
      "visits",
      "Customer,Date,Summary,Author\nAcme,2024-01-02,Demo,Olivia Owner",
    ),
  );
  assert.deepEqual(await listFields(owner, "/customers", "lastVisitAt"), [[null]]);
});

test("undoing users keeps one who was given work", async () => {
  const { admin } = await server.createCompany();
  const job = await runImport(admin, "users", "Account,Name,Manager\njo,Jo,li\nli,Li,\nbo,Bo,");
  await runImport(admin, "customers", "Name,Owner\nAcme,bo");
  const { undone, kept } = await undoImport(admin, job);
  assert.deepEqual([undone, kept], [2, 1]);
});

test("an undone file imports again as new", async () => {
  const { manager } = await server.createCompany();
  await undoImport(manager, await runImport(manager, "customers", "ID,Name\n1,Acme"));
  assert.equal((await runImport(manager, "customers", "ID,Name\n1,Acme")).created, 1);
});

test("an import is undone once", async () => {
  const { manager } = await server.createCompany();
  const job = await undoImport(manager, await runImport(manager, "customers", "Name\nAcme"));
  assert.equal(
    (await manager.send("POST", `/imports/${job.id}/undo`)).body.message,
    "This import is already undone",
  );
});
