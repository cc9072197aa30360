import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createCompanyWithOpportunity } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { pressButton, selectTab, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const LONG_NAME =
  "Coastal Kitchens and Bathrooms International Trading Company of the North 东方瓷砖";

const { server, openPage } = await startBrowserSuite();

test("a manager restores an opportunity after its deleted customer", async (t) => {
  const { manager, owner, customer, path } = await createCompanyWithOpportunity(server);
  const otherCustomer = await createCustomer(owner, { name: LONG_NAME, address: "14 Kiln Road" });
  await owner.delete(path);
  for (const { id } of [customer, otherCustomer]) await owner.delete(`/customers/${id}`);
  const page = await openPage(t, manager, "/settings");
  await pressButton(page, /^Deleted records/);
  await waitForText(page, LONG_NAME);
  await assertAccessible(page, "deleted-customers");

  await selectTab(page, "Opportunities");
  await waitForText(page, "Showroom floors");
  await assertAccessible(page, "deleted-opportunities");
  await pressButton(page, "Restore Showroom floors");
  await waitForText(page, "Acme Tiles is deleted. Restore the customer first.");
  await selectTab(page, "Customers");
  await pressButton(page, "Restore Acme Tiles");
  await waitForText(page, "Restored Acme Tiles");
  await selectTab(page, "Opportunities");
  await pressButton(page, "Restore Showroom floors");
  await waitForText(page, "No deleted opportunities");
  assert.equal((await owner.get(path)).title, "Showroom floors");
});
