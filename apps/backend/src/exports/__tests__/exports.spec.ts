import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_WORKBOOK_ROWS } from "@roundbook/domain/transfer";
import { parse } from "csv-parse/sync";
import { readSheet } from "read-excel-file/node";
import type { ApiClient } from "../../../testing/api-client.ts";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { downloadFile, runImport } from "../../../testing/import-fixtures.ts";
import { createOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { ExportsRepository } from "../exports.repository.ts";

const server = await startTestServer();

async function listFirstColumn(user: ApiClient, path: string) {
  const [, ...rows] = parse(await downloadFile(user, `/exports/${path}`), { bom: true });
  return rows.map(([cell]) => cell);
}

test("an export holds only what the caller may see", async () => {
  const { manager, owner, guest } = await server.createCompany();
  for (const [user, name] of [
    [owner, "Ours"],
    [guest, "Theirs"],
  ] as const) {
    const { id } = await createCustomer(user, { name });
    await user.post(`/customers/${id}/contacts`, { name });
    await user.post(`/customers/${id}/visits`, {
      visitedAt: "2024-01-02T10:00:00Z",
      summary: name,
    });
    await createOpportunity(user, id, { title: name });
  }
  await owner.delete(`/customers/${(await createCustomer(owner, { name: "Deleted" })).id}`);
  for (const kind of ["customers", "contacts", "opportunities", "visits"]) {
    assert.deepEqual(await listFirstColumn(manager, kind), ["Ours"], kind);
  }
});

test("an export takes its list's filters", async () => {
  const { manager, owner, colleague } = await server.createCompany();
  const { id } = await createCustomer(owner, { name: "Acme Tiles" });
  await createCustomer(owner, { name: "Birch" });
  await createCustomer(colleague, { name: "Cedar Tiles" });
  await createOpportunity(owner, id, { title: "March", expectedClose: "2030-03-31" });
  await createOpportunity(owner, id, { title: "April", expectedClose: "2030-04-01" });
  assert.deepEqual(await listFirstColumn(manager, `customers?q=tiles&ownerId=${owner.id}`), [
    "Acme Tiles",
  ]);
  assert.deepEqual(await listFirstColumn(manager, "opportunities?closeMonth=2030-03"), ["March"]);
});

test("a formula stays text in both formats", async () => {
  const { manager } = await server.createCompany();
  await createCustomer(manager, { name: "=1+1", phone: "00123" });
  assert.deepEqual(await listFirstColumn(manager, "customers"), ["'=1+1"]);
  const [, row] = await readSheet(await downloadFile(manager, "/exports/customers?format=xlsx"));
  assert.deepEqual(row?.slice(0, 3), ["=1+1", null, "00123"]);
});

test("a CSV file starts with the byte-order mark that Excel needs", async () => {
  const { manager } = await server.createCompany();
  assert.equal((await downloadFile(manager, "/exports/visits")).toString("hex", 0, 3), "efbbbf");
});

test("a workbook has real numbers and dates", async () => {
  const { manager } = await server.createCompany();
  const { id } = await createCustomer(manager);
  await createOpportunity(manager, id, { amount: "2750.25", expectedClose: "2030-03-01" });
  const [, row] = await readSheet(
    await downloadFile(manager, "/exports/opportunities?format=xlsx"),
  );
  assert.deepEqual([row?.[2], row?.[6]], [2750.25, new Date("2030-03-01")]);
});

test("an export of several batches is complete", async () => {
  const { manager } = await server.createCompany();
  const names = Array.from({ length: 2000 }, (_value, index) => `C${1000 + index}`);
  await runImport(manager, "customers", ["Name", ...names].join("\n"));
  const [, ...rows] = await readSheet(
    await downloadFile(manager, "/exports/customers?format=xlsx"),
  );
  assert.deepEqual(
    rows.map(([name]) => name),
    names,
  );
});

test("an export is in the audit trail", async () => {
  const company = await server.createCompany();
  await downloadFile(company.manager, "/exports/users?format=xlsx");
  assert.deepEqual(
    await server.query(company, "SELECT description FROM audit_entry WHERE category = 'export'"),
    [{ description: "Exported users as xlsx: 6 rows" }],
  );
});

test("a salesperson cannot export", async () => {
  const { owner } = await server.createCompany();
  assert.equal((await owner.send("GET", "/exports/customers")).status, 403);
});

for (const [format, rowCount, expectedStatus] of [
  ["xlsx", MAX_WORKBOOK_ROWS - 1, 200],
  ["xlsx", MAX_WORKBOOK_ROWS, 400],
  ["csv", MAX_WORKBOOK_ROWS, 200],
] as const) {
  test(`an export of ${rowCount} rows as ${format} answers ${expectedStatus}`, async (context) => {
    const { manager } = await server.createCompany();
    context.mock.method(server.app.get(ExportsRepository), "countRows", async () => rowCount);
    const { status } = await manager.send("GET", `/exports/customers?format=${format}`);
    assert.equal(status, expectedStatus);
  });
}
