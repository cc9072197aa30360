import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_IMPORT_BYTES } from "@roundbook/domain/imports";
import { SPREADSHEET_FORMATS, TRANSFER_KINDS } from "@roundbook/domain/transfer";
import { Client } from "pg";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  buildImportForm,
  downloadFile,
  getCounts,
  listFields,
  runImport,
  sendImport,
  undoImport,
  waitForImport,
} from "../../../testing/import-fixtures.ts";
import type { TestCompany } from "../../../testing/test-company.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { waitUntil } from "../../../testing/wait-until.ts";
import { DatabaseService } from "../../database/database.service.ts";
import { sql } from "../../database/sql.ts";

const server = await startTestServer();

/** Runs `work` while an import, with its first batch written, waits for a locked customer. */
async function holdImport(
  company: TestCompany,
  work: (id: string, endConnection: () => Promise<unknown>) => Promise<void>,
) {
  await createCustomer(company.manager, { name: "Locked" });
  const names = Array.from({ length: 1000 }, (_value, index) => `Customer ${index}`);
  const client = new Client(server.databaseUrl);
  await client.connect();
  return server.app
    .get(DatabaseService)
    .runAsTenant(company.id, async ({ db }) => {
      const [holderPid] = await db.queryColumn(
        sql`SELECT pg_backend_pid() FROM customer FOR UPDATE`,
      );
      const { body } = await sendImport(
        company.manager,
        "customers",
        ["Name", ...names, "Locked"].join("\n"),
      );
      const { pid } = await waitUntil(async () => {
        const { rows } = await client.query(
          "SELECT pid FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))",
          [holderPid],
        );
        return rows[0];
      });
      await work(body.id, () => client.query("SELECT pg_terminate_backend($1)", [pid]));
      return body.id;
    })
    .finally(() => client.end());
}

test("an import whose connection dies is absent, says so, and blocks nothing", async () => {
  const company = await server.createCompany();
  const id = await holdImport(company, async (_id, endConnection) => void (await endConnection()));
  const { status, failure, created } = await waitForImport(company.manager, id);
  assert.deepEqual([status, failure, created], ["failed", "It was interrupted. Try again.", 0]);
  await runImport(company.manager, "customers", "Name\nAcme");
  assert.deepEqual(await listFields(company.manager, "/customers", "name"), [["Acme"], ["Locked"]]);
});

test("a company runs one import at a time, and sees none of it before the end", async () => {
  const company = await server.createCompany();
  const id = await holdImport(company, async (runningId) => {
    assert.equal((await company.manager.get(`/imports/${runningId}`)).status, "running");
    assert.deepEqual(await listFields(company.manager, "/customers", "name"), [["Locked"]]);
    assert.match(
      (await sendImport(company.admin, "customers", "Name\nAcme")).body.message,
      /Another import is running/,
    );
  });
  assert.equal((await waitForImport(company.manager, id)).created, 1000);
});

test("a repeat with the same Idempotency-Key starts no second import", async () => {
  const { manager } = await server.createCompany();
  const sendRequest = () =>
    manager.send("POST", "/imports", buildImportForm("customers", "Name\nAcme"), {
      "Idempotency-Key": "first",
    });
  const [first, repeat] = await Promise.all([sendRequest(), sendRequest()]);
  await waitForImport(manager, first.body.id);
  assert.deepEqual(await listFields(manager, "/imports", "id", "created"), [[repeat.body.id, 1]]);
});

test("a dry run predicts the result and writes nothing", async () => {
  const { manager } = await server.createCompany();
  await runImport(manager, "contacts", "Name,Customer\nJo,Acme\nLi,Acme");
  const file = "Name,Customer,Phone\nJo,Acme,1\nLi,Acme,\nBo,Birch,\n,Birch,2";
  const preview = await runImport(manager, "contacts", file, { dryRun: true });
  assert.deepEqual(preview.samples, [
    { row: 2, label: "Jo", changedFields: ["Phone"] },
    { row: 4, label: "Bo", changedFields: [] },
  ]);
  assert.deepEqual(await listFields(manager, "/customers", "name"), [["Acme"]]);
  assert.deepEqual(getCounts(await runImport(manager, "contacts", file)), getCounts(preview));
});

test("an upload serves only the user who sent it", async () => {
  const { manager, admin } = await server.createCompany();
  const { id: uploadId } = await manager.post(
    "/imports/uploads",
    buildImportForm("customers", "Name\nAcme"),
  );
  assert.equal(
    (await manager.post("/imports/inspection", { kind: "customers", uploadId })).rowCount,
    1,
  );
  assert.equal(
    (await admin.send("POST", "/imports/inspection", { kind: "customers", uploadId })).status,
    400,
  );
});

test("the refused rows download with their reasons", async () => {
  const { manager } = await server.createCompany();
  const { id } = await runImport(manager, "customers", "Name,Phone\nAcme,1\n,=2");
  assert.equal(
    await manager.get(`/imports/${id}/refused-rows`),
    "Refused row,Why it was refused,Name,Phone\r\n3,Name is required,,'=2\r\n",
  );
});

test("another team's manager cannot read, download or undo an import", async () => {
  const { manager, otherManager } = await server.createCompany();
  const { id } = await runImport(manager, "customers", "Name\nAcme");
  for (const [method, path] of [
    ["GET", ""],
    ["GET", "/refused-rows"],
    ["POST", "/undo"],
  ] as const) {
    assert.equal((await otherManager.send(method, `/imports/${id}${path}`)).status, 404);
  }
});

test("a salesperson cannot import", async () => {
  const { owner } = await server.createCompany();
  assert.equal((await sendImport(owner, "customers", "Name\nAcme")).status, 403);
});

test("a file that cannot be imported is refused at once, with the cause", async () => {
  const { manager } = await server.createCompany();
  const cases = [
    ["", 400, /is empty/],
    ["Name,Phone\n", 400, /no rows below/],
    ["Security,Symbol\nAcme,ACM", 400, /Choose the column for Name/],
    [Buffer.alloc(MAX_IMPORT_BYTES + 1, "a"), 413, /at most 50 MB/],
  ] as const;
  for (const [content, expectedStatus, expectedMessage] of cases) {
    const { status, body } = await sendImport(manager, "customers", content);
    assert.equal(status, expectedStatus);
    assert.match(body.message, expectedMessage);
  }
});

for (const format of SPREADSHEET_FORMATS) {
  test(`every ${format} template imports as it is`, async () => {
    const { admin } = await server.createCompany();
    for (const kind of TRANSFER_KINDS) {
      const template = await downloadFile(admin, `/imports/templates/${kind}?format=${format}`);
      const { created, problems } = await runImport(admin, kind, template);
      assert.deepEqual([kind, created, problems], [kind, 1, []]);
    }
  });
}

test("an import and its undo are in the audit trail, and a preview is not", async () => {
  const company = await server.createCompany();
  await runImport(company.manager, "customers", "Name\nAcme", { dryRun: true });
  await undoImport(
    company.manager,
    await runImport(company.manager, "customers", "Name\nAcme", { fileName: "客户.csv" }),
  );
  const entries = await server.query(
    company,
    "SELECT description FROM audit_entry WHERE category = 'import' ORDER BY 1",
  );
  assert.deepEqual(
    entries.map(({ description }) => description),
    [
      "Imported customers from 客户.csv: 1 created, 0 updated, 0 refused",
      "Undid the import of 客户.csv: 1 undone, 0 kept",
    ],
  );
});

test("an import and its undo emit a socket event, and a preview does not", async (context) => {
  const { manager, owner } = await server.createCompany();
  const { received } = await connectTestSocket(context, owner);
  await runImport(manager, "customers", "Name\nAcme", { dryRun: true });
  await undoImport(manager, await runImport(manager, "customers", "Name\nAcme"));
  await waitUntil(async () => received.length >= 2);
  assert.deepEqual(
    received.map(({ event }) => event),
    ["import:finished", "import:finished"],
  );
});
