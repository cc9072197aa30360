import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createCompanyWithOpportunity } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findField,
  pressButton,
  selectOption,
  selectTab,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();
const VALUES = { Title: "Lobby refit", Amount: "64,000", "Expected close": "2099-02-28" };

async function editOpportunity(page, valuesByLabel) {
  await pressButton(page, "More actions");
  await pressButton(page, "Edit");
  await fillFields(page, valuesByLabel);
  await pressButton(page, "Save");
  await page.getByRole("heading", { name: valuesByLabel.Title }).waitFor();
}

test("an opportunity is added from the board", async (t) => {
  const { owner } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, "/pipeline");
  await pressButton(page, "New opportunity");
  await fillFields(page, VALUES);
  await pressButton(page, "Save");
  await waitForText(page, "Customer is required");
  await assertAccessible(page, "opportunity-form");
  await selectOption(page, "Customer", "Acme Tiles");
  await pressButton(page, "Save");
  await waitForText(page, "Created in Lead");
  await pressButton(page, "Back");
  await waitForText(page, "$74,000 · 2 opportunities");
});

test("an opportunity is added from its customer", async (t) => {
  const { owner, customer } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, `/customers/${customer.id}`);
  await selectTab(page, "Opportunities");
  await pressButton(page, "New opportunity");
  await fillFields(page, VALUES);
  await pressButton(page, "Save");
  await waitForText(page, "Created in Lead");
  await pressButton(page, "Back");
  await waitForText(page, "Showroom floors");
  await waitForText(page, "Lobby refit");
  await assertAccessible(page, "customer-opportunities");
});

test("in Los Angeles, an expected close of 1 March is still 1 March after two saves", async (t) => {
  const { owner, path } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, path, { timezoneId: "America/Los_Angeles" });
  await editOpportunity(page, { Title: "First save", "Expected close": "2027-03-01" });
  await editOpportunity(page, { Title: "Second save" });
  await waitForText(page, /^1 Mar( 2027)?$/);
  assert.equal((await owner.get(path)).expectedClose, "2027-03-01");
});

test("2.750,25 typed on a German device is 2750.25, also after a second save", async (t) => {
  const { owner, path } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, path, { locale: "de-DE" });
  await editOpportunity(page, { Title: "First save", Amount: "2.750,25" });
  await editOpportunity(page, { Title: "Second save" });
  await waitForText(page, /^2\.750,25\s\$$/);
  assert.equal((await owner.get(path)).amount, "2750.25");
});

test("an opportunity moves to another customer", async (t) => {
  const { owner, path } = await createCompanyWithOpportunity(server);
  const customer = await createCustomer(owner, { name: "Fjord Interiors" });
  const page = await openPage(t, owner, `${path}/edit`);
  await selectOption(page, "Customer", "Fjord Interiors");
  await pressButton(page, "Save");
  await findField(page, "Title").waitFor({ state: "hidden" });
  assert.equal((await owner.get(path)).customerId, customer.id);
});

test("Reload after a conflict keeps both people's changes", async (t) => {
  const { manager, owner, opportunity, path } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, `${path}/edit`);
  await fillFields(page, { Title: "My title" });
  await manager.patch(path, { updatedAt: opportunity.updatedAt, amount: "500" });
  await pressButton(page, "Save");
  await pressButton(page, "Reload");
  await page.locator('input[value="500"]').waitFor();
  await pressButton(page, "Save");
  await findField(page, "Title").waitFor({ state: "hidden" });
  const { title, amount } = await owner.get(path);
  assert.deepEqual([title, amount], ["My title", "500.00"]);
});

test("with no customers, the form offers to add one and keeps what was typed", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/opportunities/new");
  await fillFields(page, VALUES);
  await pressButton(page, "New customer");
  await fillFields(page, { Name: "Acme Tiles" });
  await pressButton(page, "Save");
  await selectOption(page, "Customer", "Acme Tiles");
  await pressButton(page, "Save");
  await page.getByRole("heading", { name: VALUES.Title }).waitFor();
});
