import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import {
  createOpportunity,
  moveOpportunity,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { findButton, findText, selectTab, waitForText } from "./support/actions.ts";
import { startBrowserSuite, WIDE_VIEWPORT } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();
const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const TITLE_LINE_HEIGHT = 32;

test("the browser's Back button retraces the tabs", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/customers");
  for (const name of ["Pipeline", "Schedule"]) {
    await selectTab(page, name);
    await page.waitForURL(`**/${name.toLowerCase()}`);
  }
  for (const name of ["Pipeline", "Customers"]) {
    await page.goBack();
    await page.getByRole("tab", { name, selected: true }).waitFor();
  }
});

test("on a small phone, header actions do not break the title", async (t) => {
  const { manager } = await server.createCompany();
  const page = await openPage(t, manager, "/customers", SMALL_PHONE);
  const titleBox = await page.getByRole("heading", { name: "Customers" }).boundingBox();
  assert.equal(titleBox?.height, TITLE_LINE_HEIGHT);
});

test("on a small phone, a customer's tab labels are not truncated", async (t) => {
  const { owner } = await server.createCompany();
  const { id } = await createCustomer(owner);
  const page = await openPage(t, owner, `/customers/${id}`, SMALL_PHONE);
  const hiddenWidth = await findText(page, "Opportunities").evaluate(
    (label) => label.scrollWidth - label.clientWidth,
  );
  assert.equal(hiddenWidth, 0);
});

test("the Dashboard abbreviates an amount that is too long for its card or cell", async (t) => {
  const { manager, owner } = await server.createCompany();
  const { id } = await createCustomer(owner);
  await moveOpportunity(
    owner,
    await createOpportunity(owner, id, { amount: "999999999999.99" }),
    "Won",
  );
  const page = await openPage(t, manager, "/dashboard", SMALL_PHONE);
  await waitForText(findButton(page, /^Won value: /), "$1T");
  await page.setViewportSize(WIDE_VIEWPORT);
  await waitForText(page, "Weighted, closing");
  await waitForText(findButton(page, /^Olivia Owner, Won: /), "$1T");
});
