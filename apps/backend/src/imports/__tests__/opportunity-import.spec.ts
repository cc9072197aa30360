import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildImportForm,
  getCounts,
  listFields,
  runImport,
  sendImport,
} from "../../../testing/import-fixtures.ts";
import { getStage } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();
const HEADER = "Title;Customer;Amount;Stage;Close date\n";

test("Salesforce opportunities link by account ID and keep their closing dates", async () => {
  const { manager } = await server.createCompany({ timeZone: "America/Chicago" });
  await runImport(manager, "customers", "Id,Name\n001A0000006Vm9r,Acme");
  await runImport(
    manager,
    "opportunities",
    `Id,AccountId,Name,StageName,Amount,CloseDate
006A00000000001,001A0000006Vm9rIAC,A,Closed Won,100.5,2021-03-31
006A00000000002,001A0000006Vm9rIAC,B,Closed Lost,7,2021-01-05
006A00000000003,001A0000006Vm9rIAC,C,Needs Analysis,9,2021-01-05`,
  );
  assert.deepEqual(
    await listFields(
      manager,
      "/opportunities",
      "title",
      "customerName",
      "stageName",
      "amount",
      "closedAt",
      "lostReason",
    ),
    [
      ["A", "Acme", "Won", "100.50", "2021-03-31T17:00:00.000Z", null],
      ["B", "Acme", "Lost", "7.00", "2021-01-05T18:00:00.000Z", "Not recorded"],
      ["C", "Acme", "Lead", "9.00", null, null],
    ],
  );
});

test("Pipedrive's status decides won and lost", async () => {
  const { manager } = await server.createCompany();
  await runImport(
    manager,
    "opportunities",
    `Deal - Title,Deal - Organization,Deal - Value,Deal - Stage,Deal - Status,Deal - Expected close date,Deal - Won time
A,Acme,5,Proposal,Won,2024-09-01,2024-02-03 10:30:00
B,Acme,5,Proposal,Open,2024-09-01,`,
  );
  assert.deepEqual(await listFields(manager, "/opportunities", "title", "stageName", "closedAt"), [
    ["A", "Won", "2024-02-03T10:30:00.000Z"],
    ["B", "Proposal", null],
  ]);
});

test("an unknown stage is listed, and can be mapped", async () => {
  const { manager } = await server.createCompany();
  const file = `${HEADER}A;Acme;5;Quote sent;2024-09-01\nB;Acme;5;lead;2024-09-01`;
  const inspection = await manager.post(
    "/imports/inspection",
    buildImportForm("opportunities", file),
  );
  assert.deepEqual(inspection.unknownStages, [{ value: "Quote sent", rowCount: 1 }]);
  const { id } = await getStage(manager, "Proposal");
  await runImport(manager, "opportunities", file, {
    mapping: { stages: [{ value: "Quote sent", id }] },
  });
  assert.deepEqual(await listFields(manager, "/opportunities", "title", "stageName"), [
    ["A", "Proposal"],
    ["B", "Lead"],
  ]);
});

test("a column's own values settle day-first dates and decimal commas", async () => {
  const { manager } = await server.createCompany({ currency: "EUR" });
  await runImport(
    manager,
    "opportunities",
    `${HEADER}A;Acme;1.250 €;Lead;01/02/2024\nB;Acme;2.750,25 €;Lead;25/02/2024`,
  );
  assert.deepEqual(await listFields(manager, "/opportunities", "amount", "expectedClose"), [
    ["1250.00", "2024-02-01"],
    ["2750.25", "2024-02-25"],
  ]);
});

test("an ambiguous date column is asked about, then read as answered", async () => {
  const { manager } = await server.createCompany();
  const file = `${HEADER}A;Acme;5;Lead;01/02/2024`;
  const { status, body } = await sendImport(manager, "opportunities", file);
  assert.equal(status, 400);
  assert.match(body.message, /“01\/02\/2024” in row 2 is ambiguous/);
  await runImport(manager, "opportunities", file, {
    mapping: { formats: [{ field: "expectedClose", format: "monthFirst" }] },
  });
  assert.deepEqual(await listFields(manager, "/opportunities", "expectedClose"), [["2024-01-02"]]);
});

test("an ambiguous amount column is asked about", async () => {
  const { manager } = await server.createCompany();
  const { body } = await sendImport(
    manager,
    "opportunities",
    `${HEADER}A;Acme;1.250;Lead;2024-01-02`,
  );
  assert.match(body.message, /can mean 1.25 \(decimalPoint\) or 1250 \(decimalComma\)/);
});

test("amounts obey the rules of typed ones", async () => {
  const { manager } = await server.createCompany();
  const rows = ["-5.5", "1000000000000", "about 5", "€5", "5k"].map(
    (amount) => `A;Acme;${amount};Lead;2024-01-02`,
  );
  const { problems } = await runImport(manager, "opportunities", HEADER + rows.join("\n"));
  assert.deepEqual(
    problems.map(({ message }) => message),
    [
      "Amount must be between 0 and 999,999,999,999.99",
      "Amount must be between 0 and 999,999,999,999.99",
      "Amount “about 5” is not a number",
      "There is no rate for EUR. An administrator can add one in Settings.",
      "Amount “5k” is not a number",
    ],
  );
});

test("without IDs, opportunities with one title stay apart and are not added twice", async () => {
  const { manager } = await server.createCompany();
  const file = `${HEADER}Renewal;Acme;5;Won;2023-01-02\nRenewal;Acme;6;Won;2023-01-02`;
  await runImport(manager, "opportunities", file);
  assert.equal((await runImport(manager, "opportunities", file)).unchanged, 2);
  const nextYear = await runImport(
    manager,
    "opportunities",
    `${HEADER}Renewal;Acme;7;Won;2024-01-02`,
  );
  assert.deepEqual(getCounts(nextYear), { created: 1, updated: 0, skipped: 0 });
});

test("a changed stage becomes a move in the history", async () => {
  const { manager } = await server.createCompany();
  await runImport(manager, "opportunities", `${HEADER}A;Acme;5;Proposal;2024-01-02`);
  await runImport(manager, "opportunities", `${HEADER}A;Acme;5;Won;2024-02-03`);
  const [{ id, closedAt }] = await manager.getAllItems("/opportunities");
  assert.equal(closedAt, "2024-02-03T12:00:00.000Z");
  assert.deepEqual(
    await listFields(manager, `/opportunities/${id}/history`, "kind", "toStageName"),
    [
      ["create", "Proposal"],
      ["forward", "Won"],
    ],
  );
});
