import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  downloadFile,
  listFields,
  runImport,
  undoImport,
} from "../../../testing/import-fixtures.ts";
import { createOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";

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

test("undone records are not listed as deleted records", async () => {
  const { manager } = await server.createCompany();
  const file = "Title,Customer,Amount,Close date\nA,Acme,5,2024-01-02";
  await undoImport(manager, await runImport(manager, "opportunities", file));
  assert.deepEqual(await manager.getAllItems("/deleted/customers"), []);
  assert.deepEqual(await manager.getAllItems("/deleted/opportunities"), []);
});

test("an undone customer is restorable once a queued visit arrives", async () => {
  const { manager } = await server.createCompany();
  const job = await runImport(manager, "customers", "Name\nAcme");
  const [customer] = await manager.getAllItems("/customers");
  await undoImport(manager, job);
  await createVisit(manager, customer, { visitedAt: customer.createdAt });
  assert.deepEqual(await listFields(manager, "/deleted/customers", "name"), [["Acme"]]);
});

test("undo keeps the customer of a restorable opportunity", async () => {
  const { manager } = await server.createCompany();
  const job = await runImport(manager, "customers", "Name\nAcme");
  const [customer] = await manager.getAllItems("/customers");
  await manager.delete(`/opportunities/${(await createOpportunity(manager, customer.id)).id}`);
  assert.equal((await undoImport(manager, job)).kept, 1);
});

test("an undone customer is no duplicate of its second import", async () => {
  const { manager } = await server.createCompany();
  await undoImport(manager, await runImport(manager, "customers", "Name\nAcme"));
  await runImport(manager, "customers", "Name\nAcme");
  assert.deepEqual(await manager.getAllItems("/duplicates"), []);
});

test("an export of customers that were undone since imports as new", async () => {
  const { manager } = await server.createCompany();
  const job = await runImport(manager, "customers", "Name\nAcme");
  const file = await downloadFile(manager, "/exports/customers");
  await undoImport(manager, job);
  assert.equal((await runImport(manager, "customers", file)).created, 1);
});
