import assert from "node:assert/strict";
import { test } from "node:test";
import { createContact, createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import {
  buildEventSpan,
  createEvent,
  updateEvent,
} from "../../apps/backend/testing/event-fixtures.ts";
import { createOpportunity } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { createVisit } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { findButton, pressButton, waitForNoText, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

async function createSharedVisit(hourOffset) {
  const company = await server.createCompany();
  const { owner, guest } = company;
  const customer = await createCustomer(owner, {
    keyNotes: "Park behind the warehouse. No calls before 10:00.",
  });
  await createContact(owner, customer.id, { title: "Head buyer", phone: "(202) 555-0142" });
  await createVisit(owner, customer);
  const opportunity = await createOpportunity(owner, customer.id);
  const engineer = await company.addUser(
    "Олександра-Марія Костянтинівна Задорожна-Вишневецька",
    "sales",
  );
  const event = await createEvent(owner, {
    opportunityId: opportunity.id,
    location: "14 Kiln Road, Leeds",
    inviteeIds: [guest.id, engineer.id],
    ...buildEventSpan(hourOffset),
  });
  return { ...company, event, path: `/events/${event.id}` };
}

test("the organizer marks attendance once the event has started", async (t) => {
  const { owner, path } = await createSharedVisit(-1);
  const page = await openPage(t, owner, path);
  await pressButton(page, "Mark attendance");
  await page
    .getByRole("group", { name: "Gina Guest" })
    .getByRole("checkbox", { name: "Attended" })
    .click();
  await assertAccessible(page, "attendance-sheet");
  await pressButton(page, "Done");
  await waitForText(page, "Attended");
  assert.equal((await owner.get(path)).attendees[1].status, "attended");
});

test("a guest loses the customer by declining and regains it by accepting", async (t) => {
  const { guest, path } = await createSharedVisit(24);
  const page = await openPage(t, guest, path);
  await waitForText(page, "Dana Buyer");
  await assertAccessible(page, "event-detail");
  await pressButton(page, "Decline Site survey");
  await waitForNoText(page, "Acme Tiles");
  await pressButton(page, "Accept instead");
  await waitForText(page, "Dana Buyer");
});

test("a cancellation reaches an invitee's open screen", async (t) => {
  const { owner, guest, path } = await createSharedVisit(24);
  const guestPage = await openPage(t, guest, path);
  await findButton(guestPage, "Write work log").waitFor();
  const page = await openPage(t, owner, path);
  await pressButton(page, "More actions");
  await pressButton(page, "Cancel event");
  await waitForText(page, "Cancel this event?");
  await pressButton(page, "Cancel event");
  await waitForText(guestPage, "This event was cancelled");
  assert.equal(await findButton(guestPage, "Accept Site survey").count(), 0);
});

test("an event opened from a list closes to an invitee who is removed", async (t) => {
  const { owner, guest, event } = await createSharedVisit(24);
  const page = await openPage(t, guest, `/schedule?date=${event.startAt.slice(0, 10)}`);
  await pressButton(page, /^Site survey/);
  await waitForText(page, "Dana Buyer");
  await updateEvent(owner, event, { inviteeIds: [] });
  await waitForText(page, "This record does not exist, or you no longer have access to it");
});
