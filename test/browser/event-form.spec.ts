import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createEvent, updateEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { createOpportunity } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  pressButton,
  selectOption,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const FORM_PATH = "/events/new?startAt=2027-06-10&title=Price+review";

const listEvents = (user) => user.getAllItems("/events?from=2027-01-01&to=2027-12-31");

async function saveEvent(page, user) {
  await pressButton(page, "Save");
  await waitForText(page, /^Planned: /);
  return (await listEvents(user))[0];
}

test("acceptance check 8: an event that ends before it starts is not saved", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/schedule?date=2027-06-10");
  await pressButton(page, "New event");
  await fillFields(page, { Title: "Site survey", "Start time": "14:00", "End time": "13:00" });
  await pressButton(page, "Save");
  await waitForText(page, "End must be later than start");
  assert.deepEqual(await listEvents(owner), []);
});

test("an event at 00:30 on 10 June in Vilnius is stored in UTC and listed on 10 June", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/schedule?date=2027-06-09", {
    timezoneId: "Europe/Vilnius",
  });
  await pressButton(page, "New event");
  await fillFields(page, {
    Title: "Night delivery",
    "Start date": "2027-06-10",
    "Start time": "00:30",
  });
  assert.equal((await saveEvent(page, owner)).startAt, "2027-06-09T21:30:00.000Z");
  await pressButton(page, "Thu 10 June, 1 event");
  await findButton(page, /^Night delivery.*00:30 – 01:30/).waitFor();
  await findButton(page, "Wed 9 June, 0 events").waitFor();
});

test("an overlap warns and still saves", async (t) => {
  const { owner } = await server.createCompany();
  await createEvent(owner, { startAt: "2027-06-10T09:30:00Z" });
  const page = await openPage(t, owner, FORM_PATH);
  await waitForText(page, "Overlaps 1 other event");
  await assertAccessible(page, "event-form");
  await saveEvent(page, owner);
  assert.equal((await listEvents(owner)).length, 2);
});

test("choosing an opportunity sets its customer and offers its address", async (t) => {
  const { owner } = await server.createCompany();
  const customer = await createCustomer(owner, { address: "14 Kiln Road\nLeeds" });
  const opportunity = await createOpportunity(owner, customer.id);
  const page = await openPage(t, owner, FORM_PATH);
  await selectOption(page, "Opportunity", "Showroom floors");
  await findButton(page, "Customer: Acme Tiles").waitFor();
  await pressButton(page, "Use the customer's address");
  const event = await saveEvent(page, owner);
  assert.deepEqual(
    [event.customerId, event.opportunityId, event.location],
    [customer.id, opportunity.id, "14 Kiln Road, Leeds"],
  );
});

test("the form is prefilled from its address", async (t) => {
  const { owner } = await server.createCompany();
  const customer = await createCustomer(owner);
  const params = {
    customerId: customer.id,
    customerName: customer.name,
    type: "call",
    title: "R&D call",
    startAt: "2027-06-10T15:30:00.000Z",
  };
  const page = await openPage(t, owner, `/events/new?${new URLSearchParams(params)}`);
  const event = await saveEvent(page, owner);
  assert.deepEqual(event, { ...event, ...params });
});

test("an invitee is found among 500 colleagues", async (t) => {
  const company = await server.createCompany();
  await server.query(
    company,
    `INSERT INTO app_user (account, display_name, role, password_hash)
     SELECT 'rep' || n, 'Representative ' || n, 'sales', '' FROM generate_series(1, 500) n`,
  );
  const invitee = await company.addUser("Žydrūnas Šimkus", "sales");
  const page = await openPage(t, company.owner, FORM_PATH);
  await pressButton(page, "Add invitees");
  await waitForText(page, "Search to find 446 more");
  await assertAccessible(page, "invitee-picker");
  await fillFields(page, { "Search colleagues": "zydrunas" });
  await page.getByRole("checkbox", { name: "Žydrūnas Šimkus" }).click();
  await pressButton(page, "Done");
  assert.equal((await saveEvent(page, company.owner)).attendees[1].userId, invitee.id);
});

test("an event created and edited offline shows at once and arrives whole", async (t) => {
  const { owner, guest } = await server.createCompany();
  const page = await openPage(t, owner, "/schedule?date=2027-06-10");
  await waitForText(page, "Nothing scheduled.");
  await waitUntil(() => page.evaluate(() => JSON.stringify(localStorage).includes("Gina Guest")));
  await page.context().setOffline(true);
  await pressButton(page, "New event");
  await fillFields(page, { Title: "Site survey" });
  await pressButton(page, "Add invitees");
  await page.getByRole("checkbox", { name: "Gina Guest" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Save");
  await pressButton(page, /^Site survey.*Waiting to send/);
  await pressButton(page, "More actions");
  await pressButton(page, "Edit event");
  await fillFields(page, { "Start time": "15:00" });
  await pressButton(page, "Save");
  await waitForText(page, "15:00 – 16:00");

  await page.context().setOffline(false);
  await waitForNoText(page, "Waiting to send");
  assert.deepEqual(
    (await listEvents(guest)).map(({ startAt }) => startAt),
    ["2027-06-10T15:00:00.000Z"],
  );
});

test("a conflicting edit offers Reload and keeps what was typed", async (t) => {
  const { owner } = await server.createCompany();
  const event = await createEvent(owner);
  const page = await openPage(t, owner, `/events/${event.id}/edit`);
  await fillFields(page, { Title: "Second survey" });
  await updateEvent(owner, event, { location: "Gate 2" });
  await pressButton(page, "Save");
  await waitForText(page, "Changed by someone else");
  await pressButton(page, "Reload");
  await waitForNoText(page, "Changed by someone else");
  await pressButton(page, "Save");
  await waitUntil(async () => (await owner.get(`/events/${event.id}`)).title === "Second survey");
  assert.equal((await owner.get(`/events/${event.id}`)).location, "Gate 2");
});
