import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createOpportunity } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  pressButton,
  selectOption,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

async function searchOption(page, label, query) {
  await pressButton(page, new RegExp(`^${label}:`));
  await fillFields(page, { [`Search ${label}`]: query });
  await page.getByRole("radio").first().click();
}

test("an administrator changes the name, time zone and first day of the week", async (t) => {
  const { admin } = await server.createCompany();
  const name = "Harbour Supply & Building Materials International 东方瓷砖有限公司";
  const page = await openPage(t, admin, "/settings/company");
  await pressButton(page, "Edit company");
  await fillFields(page, { "Company name": name });
  await searchOption(page, "Time zone", "new york");
  await selectOption(page, "Week starts on", "Sunday");
  await assertAccessible(page, "company-edit");
  await pressButton(page, "Save");
  await waitForText(page, name);
  const { timeZone, weekStart } = await admin.get("/company");
  assert.deepEqual([timeZone, weekStart], ["America/New_York", 0]);
});

test("a rate typed on a German device is stored exactly", async (t) => {
  const { admin } = await server.createCompany();
  const page = await openPage(t, admin, "/settings/company", { locale: "de-DE" });
  await pressButton(page, "Add currency");
  await searchOption(page, "Currency", "yen");
  await fillFields(page, { Rate: "0,0067" });
  await assertAccessible(page, "company-rate");
  await pressButton(page, "Save");
  await pressButton(page, /^1 JPY = 0,0067 USD/);
  await fillFields(page, { Rate: "0,00681" });
  await pressButton(page, "Save");
  await waitForText(page, "1 JPY = 0,00681 USD");
  assert.equal((await admin.get("/company")).rates[0].rate, "0.00681");
});

test("only a rate that no open opportunity uses can be removed", async (t) => {
  const { admin } = await server.createCompany();
  await admin.put("/company/rates/EUR", { rate: "1.0842" });
  await admin.put("/company/rates/GBP", { rate: "1.27" });
  await createOpportunity(admin, (await createCustomer(admin)).id, { currency: "EUR" });
  const page = await openPage(t, admin, "/settings/company");
  await waitForText(page, /^Euro/);
  await assertAccessible(page, "company");
  await pressButton(page, "Remove EUR");
  await pressButton(page, "Remove");
  await waitForText(page, "1 open opportunity is in EUR, so its rate cannot be removed");
  await pressButton(page, "Remove GBP");
  await pressButton(page, "Remove");
  await waitForNoText(page, "1 GBP = 1.27 USD");
  assert.deepEqual(
    (await admin.get("/company")).rates.map((rate) => rate.currency),
    ["EUR"],
  );
});
