import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer, createGroup } from "../../apps/backend/testing/customer-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  findText,
  pressButton,
  selectOption,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const LONG_NAME =
  "Coastal Kitchens and Bathrooms International Trading Company of the North 东方瓷砖";

const { server, openPage } = await startBrowserSuite();

async function createBook() {
  const company = await server.createCompany();
  for (const name of ["Acme Tiles", "Birch Tiles", LONG_NAME]) {
    await createCustomer(company.owner, { name, tags: ["north"], address: "14 Kiln Road" });
  }
  const listValues = async (field) =>
    (await company.admin.getAllItems("/customers")).map((item) => item[field]);
  return { ...company, listValues };
}

function toggleCheckbox(page, name) {
  return page.getByRole("checkbox", { name }).click();
}

test("a long press starts a selection, which a salesperson can tag but not assign", async (t) => {
  const { owner, listValues } = await createBook();
  const page = await openPage(t, owner, "/customers");
  await findText(page, "Acme Tiles").hover();
  await page.mouse.down();
  await waitForText(page, "1 selected");
  await page.mouse.up();
  await toggleCheckbox(page, "Birch Tiles");
  assert.equal(await findButton(page, "Assign").count(), 0);
  await pressButton(page, "Tags");
  await fillFields(page, { Tag: "fair" });
  await assertAccessible(page, "bulk-tag");
  await pressButton(page, "Add tag");
  await waitForText(page, "2 customers changed");
  assert.deepEqual(await listValues("tags"), [["north", "fair"], ["north", "fair"], ["north"]]);
});

test("a manager hands over everything that a search matches", async (t) => {
  const { manager, owner, colleague, listValues } = await createBook();
  const page = await openPage(t, manager, "/customers?q=tiles");
  await pressButton(page, "Select");
  await toggleCheckbox(page, "Select all (2)");
  await pressButton(page, "Handover");
  await selectOption(page, "New owner", "Colin Colleague");
  await fillFields(page, { "Handover note": "New territories from March" });
  await assertAccessible(page, "bulk-handover");
  await pressButton(page, "Hand over");
  await waitForText(page, "2 customers changed");
  assert.deepEqual(await listValues("ownerId"), [colleague.id, colleague.id, owner.id]);
});

test("a manager releases all customers but one to the pool", async (t) => {
  const { manager, owner, listValues } = await createBook();
  const page = await openPage(t, manager, "/customers");
  await pressButton(page, "Select");
  await toggleCheckbox(page, "Select all (3)");
  await toggleCheckbox(page, "Birch Tiles");
  await waitForText(page, "2 selected");
  await assertAccessible(page, "selection");
  await pressButton(page, "Assign");
  await selectOption(page, "New owner", "No owner");
  await assertAccessible(page, "bulk-assign");
  await pressButton(page, "Assign");
  await waitForText(page, "2 customers changed");
  assert.deepEqual(await listValues("ownerId"), [null, owner.id, null]);
});

test("a new search ends Select all, and keeps customers chosen one by one", async (t) => {
  const { manager, listValues } = await createBook();
  await createGroup(manager);
  const page = await openPage(t, manager, "/customers");
  await pressButton(page, "Select");
  await toggleCheckbox(page, "Select all (3)");
  await fillFields(page, { "Search customers": "acme" });
  await waitForText(page, "0 selected");
  await toggleCheckbox(page, "Acme Tiles");
  await fillFields(page, { "Search customers": "birch" });
  await waitForNoText(page, "Acme Tiles");
  await toggleCheckbox(page, "Birch Tiles");
  await pressButton(page, "Set group");
  await selectOption(page, "New group", "Trade");
  await assertAccessible(page, "bulk-group");
  await pressButton(page, "Save");
  await waitForText(page, "2 customers changed");
  assert.deepEqual(await listValues("groupName"), ["Trade", "Trade", null]);
});

test("two selected customers open the merge screen", async (t) => {
  const { manager } = await createBook();
  const page = await openPage(t, manager, "/customers");
  await pressButton(page, "Select");
  await toggleCheckbox(page, "Acme Tiles");
  await toggleCheckbox(page, "Birch Tiles");
  await pressButton(page, "Merge");
  await waitForText(page, "Merged from Birch Tiles");
});
