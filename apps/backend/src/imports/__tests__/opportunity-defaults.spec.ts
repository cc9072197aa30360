import assert from "node:assert/strict";
import { test } from "node:test";
import { getCounts, listFields, listNotes, runImport } from "../../../testing/import-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();
const HEADER = "Title,Customer,Owner,Amount,Stage,Close date\n";

function buildFile(...rows: string[]) {
  return HEADER + rows.map((cells) => `Renewal,Acme,Mia Manager,${cells}`).join("\n");
}

async function createManager() {
  server.clock.setTime("2025-03-10T09:00:00Z");
  return (await server.createCompany()).manager;
}

for (const [name, cells] of Object.entries({
  "empty cells": ",Lead,",
  placeholders: "n/a,Lead,TBD",
})) {
  test(`an open opportunity with ${name} gets an amount of 0 and 30 days`, async () => {
    const manager = await createManager();
    await runImport(manager, "opportunities", buildFile(cells));
    assert.deepEqual(await listFields(manager, "/opportunities", "amount", "expectedClose"), [
      ["0.00", "2025-04-09"],
    ]);
  });
}

test("a won opportunity without a date is closed on the day of the import", async () => {
  const manager = await createManager();
  await runImport(manager, "opportunities", buildFile("5,Won,"));
  const [{ closedAt }] = await manager.getAllItems("/opportunities");
  assert.match(closedAt, /^2025-03-10T/);
});

test("the preview states each default", async () => {
  const manager = await createManager();
  const preview = await runImport(manager, "opportunities", buildFile(",Lead,", "5,Won,"), {
    dryRun: true,
  });
  assert.deepEqual(listNotes(preview), [
    "No amount is given: set to 0",
    "No expected close is given: set to 30 days after the import",
    "No closing date is given: counted as won or lost on the day of the import",
  ]);
});

test("a default never replaces a stored value", async () => {
  const manager = await createManager();
  await runImport(manager, "opportunities", buildFile("5,Lead,2025-06-01"));
  assert.equal((await runImport(manager, "opportunities", buildFile(",Lead,"))).unchanged, 1);
});

test("a file with defaults adds nothing when it is imported again on a later day", async () => {
  const manager = await createManager();
  const file = buildFile(",Lead,", ",Lost,", "5,Won,", "6,Won,", "5,Won,2024-01-02");
  await runImport(manager, "opportunities", file);
  server.clock.setTime("2025-03-12T09:00:00Z");
  assert.equal((await runImport(manager, "opportunities", file)).unchanged, 5);
});

test("a row without a date does not overwrite a different closed opportunity", async () => {
  const manager = await createManager();
  await runImport(manager, "opportunities", buildFile("5,Won,2024-01-02"));
  const job = await runImport(manager, "opportunities", buildFile("5,Lead,", "7,Won,"));
  assert.deepEqual(getCounts(job), { created: 2, updated: 0, skipped: 0 });
});
