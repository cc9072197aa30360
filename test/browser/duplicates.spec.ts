import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { listFields } from "../../apps/backend/testing/import-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  pressButton,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const LONG_NAME =
  "Grün Straßenbau und Internationale Fliesenhandelsgesellschaft Nordrhein-Westfalen 东方瓷砖";
const WARNING = "This customer may already exist";

const { server, openPage } = await startBrowserSuite();

async function createDuplicates() {
  const company = await server.createCompany();
  const { owner, colleague, manager } = company;
  await createCustomer(owner, {
    name: LONG_NAME,
    taxId: "DE123456789",
    address: "Hafenstraße 12, Köln",
  });
  await createCustomer(colleague, { name: "东方瓷砖有限公司", taxId: "123 456 789" });
  await createCustomer(manager, {
    ownerId: null,
    phone: "(202) 555-0142",
    address: "14 Kiln Road",
    tags: ["north"],
  });
  const duplicate = await createCustomer(colleague, {
    name: "ACME Tiles Ltd",
    phone: "(202) 555-0177",
    keyNotes: "Closed on Mondays.",
  });
  return { ...company, duplicate };
}

test("the form warns of visible matches, and offers to claim or open them", async (t) => {
  const { owner } = await createDuplicates();
  const page = await openPage(t, owner, "/customers/new");
  await fillFields(page, { Name: "acme tiles inc.", "Tax ID": "123456789" });
  await findButton(page, `Open ${LONG_NAME}`).waitFor();
  await findButton(page, "Claim Acme Tiles").waitFor();
  assert.equal(await findButton(page, /^Open /).count(), 2);
  await assertAccessible(page, "match-warning");
  await pressButton(page, "Claim Acme Tiles");
  await waitForText(page, "You now own Acme Tiles");
  await pressButton(page, "Open Acme Tiles");
  await waitForText(page, "(202) 555-0142");
});

test("the warning goes when the text no longer matches", async (t) => {
  const { owner } = await createDuplicates();
  const page = await openPage(t, owner, "/customers/new");
  await fillFields(page, { Phone: "+1 202 555 0142" });
  await waitForText(page, WARNING);
  await fillFields(page, { Phone: "" });
  await waitForNoText(page, WARNING);
});

test("a manager chooses the survivor, previews the result and merges", async (t) => {
  const { manager, duplicate } = await createDuplicates();
  const page = await openPage(t, manager, "/settings");
  await pressButton(page, /^Duplicates/);
  await waitForText(page, "Same tax ID");
  await assertAccessible(page, "duplicates");
  await pressButton(page, "Merge ACME Tiles Ltd");
  await page.getByRole("radio", { name: /^ACME Tiles Ltd/ }).click();
  await waitForText(page, /Merged from Acme Tiles/);
  await assertAccessible(page, "merge");
  await pressButton(page, "Merge");
  await pressButton(page.getByRole("dialog"), "Merge");
  await waitForText(page, "Customers merged");
  await waitForText(page, "Same tax ID");
  await waitForNoText(page, "Same name");
  assert.deepEqual(await listFields(manager, "/customers?q=acme", "id", "address"), [
    [duplicate.id, "14 Kiln Road"],
  ]);
});

test("Not a duplicate removes a pair, and Undo returns it", async (t) => {
  const { manager } = await createDuplicates();
  const page = await openPage(t, manager, "/settings/duplicates");
  await pressButton(page, "Not a duplicate: ACME Tiles Ltd");
  await waitForNoText(page, "Same name");
  await pressButton(page, "Undo");
  await waitForText(page, "Same name");
});
