import assert from "node:assert/strict";
import { test } from "node:test";
import { createContact, createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { getHoursAgo, getRelativeDate } from "../../apps/backend/testing/logging-scenario.ts";
import {
  createOpportunity,
  createStageTool,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  findButton,
  findText,
  pressButton,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const KEY_NOTES = "Ask for Dana at the side entrance. Invoices go to head office.";
const BRIEF_TEXTS = [
  KEY_NOTES,
  "Dana Buyer",
  "Measured both showrooms.",
  "Bring slate grey samples",
  "Showroom floors",
  "Budget confirmed",
];

async function createBriefedEvent() {
  const { owner, manager, guest } = await server.createCompany();
  const { id: customerId } = await createCustomer(owner, { keyNotes: KEY_NOTES });
  await createContact(owner, customerId, { title: "Head buyer", phone: "(202) 555-0142" });
  await createStageTool(manager, "Lead");
  await createOpportunity(owner, customerId);
  const earlierEvent = await createEvent(owner, { customerId, startAt: getHoursAgo(200) });
  await createWorkLog(owner, earlierEvent, {
    nextStep: "Bring slate grey samples",
    nextStepAt: getRelativeDate(1),
  });
  const event = await createEvent(owner, {
    customerId,
    title: "Sample review",
    inviteeIds: [guest.id],
  });
  await createWorkLog(guest, event, {
    summary: "Checked the stock beforehand.",
    outcome: "40 boxes ready",
  });
  return { owner, guest, event };
}

test("an event's brief holds notes, contacts, the last visit, promises and stage tools", async (t) => {
  const { owner, event } = await createBriefedEvent();
  const page = await openPage(t, owner, `/events/${event.id}`);
  for (const text of BRIEF_TEXTS) await waitForText(page, text);
  assert.equal(await findButton(page, "Call Dana Buyer").count(), 1);
  await findText(page, "Last visit").evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
  await assertAccessible(page, "event-brief");
});

test("the brief is readable offline", async (t) => {
  const { owner, event } = await createBriefedEvent();
  const page = await openPage(t, owner, `/schedule?view=day&date=${event.startAt.slice(0, 10)}`);
  await pressButton(page, /Sample review/);
  for (const text of BRIEF_TEXTS) await waitForText(page, text);
  await pressButton(page, "Back");
  await page.context().setOffline(true);
  await pressButton(page, /Sample review/);
  for (const text of BRIEF_TEXTS) await waitForText(page, text);
  assert.equal(await findText(page, "Not available offline").count(), 0);
});

test("a guest's brief omits opportunities that the event does not name", async (t) => {
  const { guest, event } = await createBriefedEvent();
  const page = await openPage(t, guest, `/events/${event.id}`);
  await waitForText(page, "Dana Buyer");
  await waitForNoText(page, "Open opportunities");
  assert.equal(await findText(page, "Showroom floors").count(), 0);
});
