import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { findButton, findText, pressButton, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();
const { owner } = await server.createCompany();
for (let number = 100; number < 180; number += 1)
  await createCustomer(owner, { name: `Shop ${number}` });

async function scrollUntil(page: Page, condition: () => Promise<boolean> | boolean) {
  await waitForText(page, "Shop 100");
  await page.mouse.move(200, 400);
  await waitUntil(async () => {
    await page.mouse.wheel(0, 600);
    return condition();
  });
}

test("the list is where it was after a customer is opened and closed", async (t) => {
  const page = await openPage(t, owner, "/customers");
  const lastRow = findButton(page, "Watch Shop 179");
  await scrollUntil(page, () => lastRow.isVisible());
  await findText(page, "Shop 179").hover();
  const expected = await lastRow.boundingBox();
  await findText(page, "Shop 179").click();
  await pressButton(page, "Back");
  assert.deepEqual(await lastRow.boundingBox(), expected);
});

test("a page that a refresh has cancelled is requested again", async (t) => {
  const page = await openPage(t, owner, "/customers");
  let isPageHeld = false;
  await page.route(/\/customers\?.*cursor=/, () => (isPageHeld = true), { times: 1 });
  await scrollUntil(page, async () => isPageHeld && findText(page, "Shop 149").isVisible());
  await pressButton(page, "Watch Shop 149");
  await waitForText(page, "Shop 150");
});
