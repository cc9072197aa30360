import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { readSheet } from "read-excel-file/node";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { listFields, runImport } from "../../apps/backend/testing/import-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { findButton, pressButton, selectOption, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const OPPORTUNITIES_FILE = `Vorhaben;Company;Value;Stage;Closing Date;Owner
Showroom refit;东方瓷砖公司;12.500,50;Quote sent;01/02/2030;Александра Константиновна Воронцова-Дашкова
Frost-proof porcelain paving for the riverside terraces and all four courtyards;Grün Straßenbau;800;Closed Won;03/04/2024;Olivia Owner
Roof tiles;Acme;ask Jo;Lead;05/06/2030;`;

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose file"),
  ]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer });
}

async function downloadWithButton(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

test("a manager maps, previews and imports a file, then downloads its refused rows", async (context) => {
  const { manager } = await server.createCompany();
  const page = await openPage(context, manager, "/settings/imports");
  await pressButton(page, /^Opportunities/);
  await assertAccessible(page, "import-file");
  await chooseFile(page, "Pipeline 2030.csv", Buffer.from(OPPORTUNITIES_FILE));

  await waitForText(page, "Choose the column for Title");
  await assertAccessible(page, "import-columns");
  await selectOption(page, "Vorhaben", "Title");
  await pressButton(page, "Continue");

  await waitForText(page, "What does “01/02/2030” mean?");
  assert.equal(await findButton(page, "Preview").isDisabled(), true);
  await page.getByRole("radio", { name: "1 Feb 2030" }).click();
  await assertAccessible(page, "import-values");
  await selectOption(page, "Quote sent", "Proposal");
  await pressButton(page, "Preview");

  await waitForText(page, "Amount “ask Jo” is not a number");
  await assertAccessible(page, "import-preview");
  assert.deepEqual(await manager.getAllItems("/opportunities"), []);
  await pressButton(page, "Import");

  await waitForText(page, "Import finished");
  assert.deepEqual(
    await listFields(
      manager,
      "/opportunities",
      "amount",
      "stageName",
      "expectedClose",
      "ownerName",
    ),
    [
      ["12500.50", "Proposal", "2030-02-01", "Mia Manager"],
      ["800.00", "Won", "2024-04-03", "Olivia Owner"],
    ],
  );
  const [, refusedRow] = await readSheet(await downloadWithButton(page, "Download refused rows"));
  assert.deepEqual(refusedRow?.slice(0, 3), [4, "Amount “ask Jo” is not a number", "Roof tiles"]);
});

test("a file in another encoding says so, and is read once that is chosen", async (context) => {
  const { manager } = await server.createCompany();
  const page = await openPage(context, manager, "/settings/imports/new?kind=customers");
  await chooseFile(page, "clients.csv", Buffer.from("Name\nCafé Müller", "latin1"));
  await waitForText(page, /not UTF-8 text/);
  await selectOption(page, "Encoding", "Western European (Windows-1252)");
  await waitForText(page, "Café Müller");
});

test("a manager undoes a past import", async (context) => {
  const { manager } = await server.createCompany();
  await runImport(manager, "customers", "Name\nAcme\nBirch", {
    fileName: "Customer book of the northern sales region (final).csv",
  });
  const page = await openPage(context, manager, "/settings/imports");
  await waitForText(page, "Imported");
  await assertAccessible(page, "imports");
  await pressButton(page, /^Customer book/);
  await waitForText(page, "Import finished");
  await assertAccessible(page, "import-result");
  await pressButton(page, "Undo");
  await pressButton(page, "Undo import");
  await waitForText(page, "This import was undone");
  assert.deepEqual(await manager.getAllItems("/customers"), []);
});

test("a manager exports customers", async (context) => {
  const { manager } = await server.createCompany();
  await createCustomer(manager, { name: "Grün Straßenbau" });
  const page = await openPage(context, manager, "/settings/export");
  await waitForText(page, "Choose what to download");
  await assertAccessible(page, "export");
  await pressButton(page, /^Customers.+/);
  await page.getByRole("radio", { name: "CSV file" }).click();
  await assertAccessible(page, "export-sheet");
  assert.match(String(await downloadWithButton(page, "Download")), /\r\nGrün Straßenbau,/);
});
