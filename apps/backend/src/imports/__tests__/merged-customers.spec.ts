import assert from "node:assert/strict";
import { test } from "node:test";
import { mergeCustomers } from "../../../testing/duplicate-fixtures.ts";
import { listFields, runImport, undoImport } from "../../../testing/import-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();
const FILE_WITH_IDS = "ID,Name\n1,Acme\n2,Acme Ltd";
const FILE_WITHOUT_IDS = "Name\nAcme\nAcme Ltd";

async function importAndMerge(file: string) {
  const company = await server.createCompany();
  const job = await runImport(company.manager, "customers", file);
  const [survivor, duplicate] = await company.manager.getAllItems("/customers");
  await mergeCustomers(company.manager, survivor, duplicate);
  return { ...company, job, survivor };
}

for (const [name, file] of Object.entries({
  "with IDs": FILE_WITH_IDS,
  "without IDs": FILE_WITHOUT_IDS,
})) {
  test(`a second import does not recreate a merged customer, ${name}`, async () => {
    const { manager } = await importAndMerge(file);
    const { problems } = await runImport(manager, "customers", file);
    assert.deepEqual(problems, [{ row: 3, message: "This customer was merged into another one" }]);
  });
}

test("an import after an undo does not recreate a merged customer", async () => {
  const { manager, job } = await importAndMerge(FILE_WITH_IDS);
  await undoImport(manager, job);
  assert.equal((await runImport(manager, "customers", FILE_WITH_IDS)).created, 0);
});

test("a merged customer's ID or name links a row to the survivor, once", async () => {
  const { manager, survivor } = await importAndMerge(FILE_WITH_IDS);
  await runImport(manager, "contacts", "Customer ID,Customer,Name\n2,,Jo\n,Acme Ltd,Li");
  await runImport(manager, "contacts", "Customer,Name\nAcme Ltd,Li");
  assert.deepEqual(await listFields(manager, `/customers/${survivor.id}/contacts`, "name"), [
    ["Jo"],
    ["Li"],
  ]);
});

test("another team's merged customer is not matched by name", async () => {
  const { otherManager } = await importAndMerge(FILE_WITHOUT_IDS);
  assert.equal((await runImport(otherManager, "customers", FILE_WITHOUT_IDS)).created, 2);
});
