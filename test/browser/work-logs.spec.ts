import assert from "node:assert/strict";
import { test } from "node:test";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { createLoggingScenario, getHoursAgo } from "../../apps/backend/testing/logging-scenario.ts";
import { createVisit, createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  findField,
  findText,
  pressButton,
  selectTab,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const SUMMARY = "Measured both showrooms. They want samples in slate grey before the board meets.";

test("acceptance check 10: a work log puts a visit on top of the Visits tab and updates lastVisitAt", async (t) => {
  const { owner, guest, customer, event, getLastVisitAt } = await createLoggingScenario(server);
  await createVisit(owner, customer, {
    visitedAt: getHoursAgo(500),
    summary: "Met the new buyer.",
  });
  await createVisit(guest, customer, { visitedAt: getHoursAgo(900), summary: "Met the owner." });
  const page = await openPage(t, owner, `/events/${event.id}`);
  await pressButton(page, "Write work log");
  await fillFields(page, { Summary: SUMMARY, Outcome: "Budget confirmed for spring" });
  await assertAccessible(page, "work-log-form");
  await pressButton(page, "Save");
  await findButton(page, "Work log actions").waitFor();

  await page.goto(`/app/customers/${customer.id}`);
  await selectTab(page, "Visits");
  await waitForText(page, SUMMARY);
  assert.deepEqual(await findText(page, /^(Measured|Met) /).allInnerTexts(), [
    SUMMARY,
    "Met the new buyer.",
    "Met the owner.",
  ]);
  assert.equal(await getLastVisitAt(), event.startAt);
  await assertAccessible(page, "visits-tab");
});

test("from Home, a log takes one tap, typing and Save", async (t) => {
  const { owner } = await server.createCompany();
  const event = await createEvent(owner, { startAt: getHoursAgo(0) });
  const page = await openPage(t, owner);
  await pressButton(page, "Write log for Site survey");
  await findField(page, "Summary").waitFor();
  await page.keyboard.insertText(SUMMARY);
  await pressButton(page, "Save");
  await waitForText(page, "Work log saved");
  const [log] = await owner.getAllItems(`/events/${event.id}/work-logs`);
  assert.equal(log.summary, SUMMARY);
});

test("a log without a summary is refused beside the field, and keeps the rest", async (t) => {
  const { owner, event } = await createLoggingScenario(server);
  const page = await openPage(t, owner, `/events/${event.id}/work-log`);
  await fillFields(page, { Outcome: "Interested" });
  await pressButton(page, "Save");
  await waitForText(page, "Summary is required");
  assert.equal(await findField(page, "Outcome").inputValue(), "Interested");
});

test("a half-written log survives a restart", async (t) => {
  const { owner, event } = await createLoggingScenario(server);
  const page = await openPage(t, owner, `/events/${event.id}/work-log`);
  await fillFields(page, { Summary: SUMMARY });
  await page.reload();
  await waitForText(page, "Your unsaved draft was restored");
  assert.equal(await findField(page, "Summary").inputValue(), SUMMARY);
});

test("a draft is merged with the log that another device wrote meanwhile", async (t) => {
  const { owner, event } = await createLoggingScenario(server);
  const page = await openPage(t, owner, `/events/${event.id}/work-log`);
  await fillFields(page, { Summary: "From the phone" });
  const { id } = await createWorkLog(owner, event, { summary: "From the tablet" });
  await page.reload();
  await waitForText(page, "Your unsaved draft was restored");
  await pressButton(page, "Save");
  await pressButton(page, "Merge");
  await waitForText(page, "Work log saved");
  assert.equal((await owner.get(`/work-logs/${id}`)).summary, "From the tablet\n\nFrom the phone");
});

test("a conflicting edit keeps what was typed, and saves after Reload", async (t) => {
  const { owner, event } = await createLoggingScenario(server);
  const { id, updatedAt } = await createWorkLog(owner, event);
  const page = await openPage(t, owner, `/events/${event.id}/work-log`);
  await fillFields(page, { Summary: "From the phone" });
  await owner.patch(`/work-logs/${id}`, { updatedAt, outcome: "From the tablet" });
  await pressButton(page, "Save");
  await pressButton(page, "Reload");
  await waitForNoText(page, "Changed by someone else");
  await pressButton(page, "Save");
  await waitForText(page, "Work log saved");
  const { summary, outcome } = await owner.get(`/work-logs/${id}`);
  assert.deepEqual([summary, outcome], ["From the phone", "From the tablet"]);
});

test("the author deletes a log from its event", async (t) => {
  const { owner, event, listVisits } = await createLoggingScenario(server);
  await createWorkLog(owner, event, { summary: SUMMARY });
  const page = await openPage(t, owner, `/events/${event.id}`);
  await pressButton(page, "Work log actions");
  await pressButton(page, "Delete log");
  await pressButton(page, "Delete");
  await waitForNoText(page, SUMMARY);
  assert.deepEqual(await listVisits(), []);
});

test("Berlin visit on 2027-03-26 at 09:00: a follow-up on 29 March is offered at 09:00 local", async (t) => {
  const { owner, customer } = await createLoggingScenario(server);
  const event = await createEvent(owner, {
    customerId: customer.id,
    startAt: "2027-03-26T08:00:00.000Z",
  });
  const page = await openPage(t, owner, `/events/${event.id}/work-log`, {
    timezoneId: "Europe/Berlin",
  });
  await fillFields(page, {
    Summary: SUMMARY,
    "Next step": "Bring samples",
    "Next-step date": "2027-03-29",
  });
  await pressButton(page, "Save");
  assert.equal(await findField(page, "Start time").inputValue(), "09:00");
  await assertAccessible(page, "follow-up-offer");
  await pressButton(page, "Create event");
  await waitForText(page, "Work log saved and follow-up planned");
  const [followUpEvent] = await owner.getAllItems(
    "/events?from=2027-03-29T06:00:00Z&to=2027-03-29T09:00:00Z",
  );
  assert.deepEqual(
    [followUpEvent.title, followUpEvent.startAt, followUpEvent.customerId],
    ["Bring samples", "2027-03-29T07:00:00.000Z", customer.id],
  );
});
