import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { buildEventSpan, createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { createStageTool } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { createCompanyWithBook } from "../../apps/backend/testing/sync-fixtures.ts";
import { createVisit } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  findText,
  pressButton,
  selectOption,
  selectTab,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { waitForSync } from "./support/book.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";
import { goOffline, logVisit, OFFLINE_BANNER_TEXT } from "./support/offline.ts";

const { server, openPage } = await startBrowserSuite();

/** Syncs on a screen that reads no records, then restarts at `path` with the API unreachable. */
async function restartWithoutApi(t, user, path: string) {
  const page = await openPage(t, user, "/settings");
  await waitForSync(page);
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.goto(`/app${path}`);
  await waitForText(page, OFFLINE_BANNER_TEXT);
  return page;
}

test("a never-opened customer shows all four tabs and its opportunity", async (t) => {
  const { owner, manager, customer } = await createCompanyWithBook(server);
  await createStageTool(manager, "Lead");
  const page = await restartWithoutApi(t, owner, `/customers/${customer.id}`);
  await waitForText(page, "Ring twice at the back gate.");
  await assertAccessible(page, "offline-customer");
  await selectTab(page, "Contacts");
  await waitForText(page, "Dana Buyer");
  await selectTab(page, "Visits");
  await waitForText(page, "Measured both showrooms.");
  await selectTab(page, "Opportunities");
  await pressButton(page, /Showroom floors/);
  await waitForText(page, "Budget confirmed");
});

test("a queued visit shows above the book's latest visits", async (t) => {
  const { owner, customer } = await createCompanyWithBook(server);
  for (const summary of ["Second visit", "Third visit"])
    await createVisit(owner, customer, { summary });
  const page = await restartWithoutApi(t, owner, `/customers/${customer.id}`);
  await logVisit(page, "Written in the car park");
  for (const text of [
    "Written in the car park",
    "Waiting to send",
    "Third visit",
    /There may be more online/,
  ]) {
    await waitForText(page, text);
  }
});

test("the schedule of a later month opens a never-opened event with its brief", async (t) => {
  const { owner, customer } = await createCompanyWithBook(server);
  const event = await createEvent(owner, {
    title: "Spring review",
    customerId: customer.id,
    ...buildEventSpan(59 * 24),
  });
  const page = await restartWithoutApi(t, owner, `/schedule?date=${event.startAt.slice(0, 10)}`);
  await pressButton(page, /Spring review/);
  for (const text of [
    "Ring twice at the back gate.",
    "Dana Buyer",
    "Measured both showrooms.",
    "Send the quote",
    "Showroom floors",
  ]) {
    await waitForText(page, text);
  }
  assert.equal(await findText(page, "Not available offline").count(), 0);
});

test("never-opened invitations, follow-ups, work logs and the Watch list are readable", async (t) => {
  const { owner, colleague, customer, pastEvent } = await createCompanyWithBook(server);
  await createEvent(colleague, { title: "Team lunch", inviteeIds: [owner.id] });
  await owner.put(`/customers/${customer.id}/watch`);
  const page = await restartWithoutApi(t, owner, "/invitations");
  await waitForText(page, "Team lunch");
  for (const [path, text] of [
    ["/follow-ups?view=upcoming", /Send the quote/],
    [`/events/${pastEvent.id}`, /Measured both showrooms/],
    ["/watch-list", /Site survey/],
  ]) {
    await page.goto(`/app${path}`);
    await waitForText(page, text);
  }
});

test("the event form's pickers offer the book's customers and opportunities", async (t) => {
  const { owner } = await createCompanyWithBook(server);
  const page = await restartWithoutApi(t, owner, "/events/new");
  await selectOption(page, "Customer", "Acme Tiles");
  await selectOption(page, "Opportunity", "Showroom floors");
  await findButton(page, "Opportunity: Showroom floors").waitFor();
});

test("search finds a customer by a fragment of a contact's phone", async (t) => {
  const { owner } = await createCompanyWithBook(server);
  await createCustomer(owner, { name: "Grün Straßenbau" });
  const page = await restartWithoutApi(t, owner, "/customers");
  await waitForText(page, "Grün Straßenbau");
  await fillFields(page, { "Search customers": "555 01" });
  await waitForNoText(page, "Grün Straßenbau");
  await waitForText(page, "Acme Tiles");
});

test("a manager's offline search covers the team's customers that were on screen", async (t) => {
  const { owner, manager } = await createCompanyWithBook(server);
  await createCustomer(owner, { name: "Grün Straßenbau" });
  const page = await openPage(t, manager, "/customers");
  await waitForText(page, "Acme Tiles");
  await waitForSync(page);
  await goOffline(page);
  await fillFields(page, { "Search customers": "strasse" });
  await waitForNoText(page, "Acme Tiles");
  await waitForText(page, "Grün Straßenbau");
});

test("a newer book replaces the cached copy of a customer", async (t) => {
  const { owner, customer } = await createCompanyWithBook(server);
  const page = await openPage(t, owner, `/customers/${customer.id}`);
  await waitForText(page, "Ring twice at the back gate.");
  await owner.patch(`/customers/${customer.id}`, {
    updatedAt: customer.updatedAt,
    keyNotes: "Use the front door.",
  });
  const changeTime = Date.now();
  await page.goto("/app/customers");
  await waitForSync(page, changeTime);
  await goOffline(page);
  await pressButton(page, /^Acme Tiles/);
  await waitForText(page, "Use the front door.");
});
