import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import {
  createCompanyWithBook,
  insertOwnedCustomers,
} from "../../apps/backend/testing/sync-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  pressButton,
  selectTab,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { readStorageEntries, readStoredText, waitForSync } from "./support/book.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";
import { goOffline } from "./support/offline.ts";

const { server, openPage } = await startBrowserSuite();

async function waitForRemoval(page: Page, pattern: RegExp) {
  await waitUntil(async () => !pattern.test(await readStoredText(page)));
}

test("a handover removes the customer from the book and from cached results", async (t) => {
  const { owner, manager, colleague, customer } = await createCompanyWithBook(server);
  const customerTexts = /Acme Tiles|Ring twice|Dana Buyer|Showroom floors/;
  const page = await openPage(t, owner, "/customers");
  await pressButton(page, /^Acme Tiles/);
  await selectTab(page, "Opportunities");
  await waitForText(page, "Showroom floors");
  await page.goto("/app/settings");
  await waitForSync(page, Date.now());
  assert.match(await readStoredText(page), customerTexts);

  await manager.post(`/customers/${customer.id}/handover`, {
    toUserId: colleague.id,
    note: "Colin covers the north.",
  });
  await waitForRemoval(page, customerTexts);
});

test("a pool customer that a colleague claimed leaves the cached list at the next sync", async (t) => {
  const { owner, manager, colleague } = await server.createCompany();
  const { id } = await createCustomer(manager, { name: "Claimed Ltd", ownerId: null });
  await createCustomer(manager, { name: "Unclaimed Inc", ownerId: null });
  const page = await openPage(t, owner, "/customers");
  await waitForText(page, "Claimed Ltd");
  await waitForSync(page);
  await page.goto("/health");
  await colleague.post(`/customers/${id}/claim`);

  await page.goto("/app/settings");
  await waitForRemoval(page, /Claimed Ltd/);
  assert.match(await readStoredText(page), /Unclaimed Inc/);
});

test("a 401 wipes the book and the cached results", async (t) => {
  const { owner } = await createCompanyWithBook(server);
  const page = await openPage(t, owner, "/customers");
  await waitForText(page, "Acme Tiles");
  await waitForSync(page);
  await owner.post("/auth/logout");
  await page.reload();
  await page.getByLabel("Company code").waitFor();
  await waitUntil(async () =>
    (await readStorageEntries(page)).every(([key]) => !key.includes(owner.id)),
  );
});

test("search results are not stored", async (t) => {
  const { owner } = await createCompanyWithBook(server);
  const page = await openPage(t, owner, "/customers");
  await waitForText(page, "Acme Tiles");
  await fillFields(page, { "Search customers": "zebra" });
  await waitForText(page, "No matches");
  assert.doesNotMatch(await readStoredText(page), /zebra/);
});

test("a nearly full browser keeps the recent customers and says that the copy is partial", async (t) => {
  const company = await server.createCompany();
  const page = await openPage(t, company.owner, "/settings");
  await page.goto("/health");
  await page.evaluate(() => localStorage.setItem("other", "x".repeat(5 * 2 ** 20 - 130_000)));
  await insertOwnedCustomers(server, company, 1500);

  await page.goto("/app/customers");
  await waitForSync(page);
  await goOffline(page);
  await waitForText(page, /Partial copy/);
  await fillFields(page, { "Search customers": "1499" });
  await waitForText(page, "No matches");
  await fillFields(page, { "Search customers": "99" });
  await waitForNoText(page, "No matches");
  await waitForText(page, "Customer 99");
  await assertAccessible(page, "offline-partial-copy");
});
