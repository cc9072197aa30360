import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import {
  createLoggingScenario,
  getHoursAgo,
  getRelativeDate,
} from "../../apps/backend/testing/logging-scenario.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  findButton,
  pressButton,
  selectTab,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { waitForSync } from "./support/book.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";
import {
  addCustomerWithEvent,
  goOffline,
  goOnline,
  logVisit,
  saveWorkLog,
} from "./support/offline.ts";

const { server, openPage } = await startBrowserSuite();

test("acceptance check 11: a log written offline syncs, and Claim is disabled meanwhile", async (t) => {
  const { manager, owner } = await server.createCompany();
  const customer = await createCustomer(manager, { ownerId: null });
  const event = await createEvent(owner, { customerId: customer.id, startAt: getHoursAgo(2) });
  const page = await openPage(t, owner, `/events/${event.id}`);
  await waitForText(page, "No other visits yet.");

  await goOffline(page);
  await saveWorkLog(page, { Summary: "Measured both showrooms." });
  await waitForText(page, "Offline · 1 change waiting to send");
  await pressButton(page, /Acme Tiles/);
  await selectTab(page, "Visits");
  await waitForText(page, "Waiting to send");
  assert.equal(await findButton(page, "Claim Acme Tiles").isDisabled(), true);
  await assertAccessible(page, "offline-banner");

  await goOnline(page);
  await waitForNoText(page, "Waiting to send");
  assert.equal(await findButton(page, "Claim Acme Tiles").isDisabled(), false);
  const logs = await owner.getAllItems(`/events/${event.id}/work-logs`);
  assert.deepEqual(
    logs.map(({ summary }) => summary),
    ["Measured both showrooms."],
  );
});

test("a customer, its event, a log, two edits and a follow-up made offline arrive whole", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/customers");
  await waitForText(page, /No customers yet/);
  await goOffline(page);
  await addCustomerWithEvent(page);
  await saveWorkLog(page, {
    Summary: "First version",
    "Next step": "Bring samples",
    "Next-step date": getRelativeDate(7),
  });
  await saveWorkLog(page, { Summary: "Second version" });
  await saveWorkLog(page, { Outcome: "Interested" });
  await page.getByRole("link", { name: /6 changes waiting to send/ }).click();
  await waitForText(page, "New customer: Grün Straßenbau");
  await assertAccessible(page, "outbox-waiting");

  await goOnline(page);
  await waitForText(page, "Everything is sent");
  await assertAccessible(page, "outbox-empty");
  const [customer] = await owner.getAllItems("/customers");
  const visits = await owner.getAllItems(`/customers/${customer.id}/visits`);
  assert.deepEqual(
    visits.map(({ eventTitle, summary, outcome }) => [eventTitle, summary, outcome]),
    [["First call", "Second version", "Interested"]],
  );
  const [followUp] = await owner.getAllItems("/follow-ups");
  assert.deepEqual(
    [followUp.customerName, followUp.scheduledStartAt.slice(0, 10)],
    ["Grün Straßenbau", getRelativeDate(7)],
  );
});

test("a write that gets server errors is reported while online, and retries by itself", async (t) => {
  const { owner, customer, listVisits } = await createLoggingScenario(server);
  const page = await openPage(t, owner, `/customers/${customer.id}`);
  const json = { code: "internal", message: "Something went wrong on the server" };
  await page.route("**/visits", (route) => route.fulfill({ status: 500, json }));
  await logVisit(page, "Met the buyer");
  await page.getByRole("link", { name: "1 change waiting to send" }).click();
  await waitForText(page, json.message);
  await page.unroute("**/visits");
  await waitForText(page, "Everything is sent");
  assert.equal((await listVisits()).length, 1);
});

test("the Offline banner gives the time of the last sync", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/more");
  await waitForSync(page);
  await goOffline(page);
  await waitForText(page, /^Last sync: \w+, \d\d:\d\d$/);
});
