import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createLoggingScenario,
  getHoursAgo,
  getRelativeDate,
} from "../../apps/backend/testing/logging-scenario.ts";
import { createVisit } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  findField,
  findText,
  pressButton,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

async function openVisitsTab(t, user, customer) {
  return openPage(t, user, `/customers/${customer.id}?tab=visits`);
}

test("a visit is logged without an event", async (t) => {
  const { owner, customer, listVisits } = await createLoggingScenario(server);
  const page = await openVisitsTab(t, owner, customer);
  await waitForText(page, "No visits yet");
  await pressButton(page, "Log visit");
  await fillFields(page, { Summary: "Dropped off the catalogue." });
  await pressButton(page, "Save");
  await findButton(page, /Dropped off the catalogue/).waitFor();
  await waitForText(page, "Visit saved");
  assert.equal((await listVisits())[0].summary, "Dropped off the catalogue.");
});

test("a visit in the future is refused beside its field", async (t) => {
  const { owner, customer } = await createLoggingScenario(server);
  const page = await openVisitsTab(t, owner, customer);
  await pressButton(page, "Log visit");
  await fillFields(page, { Summary: "Too early", "Visited date": getRelativeDate(2) });
  await pressButton(page, "Save");
  assert.equal(await page.getByRole("alert").innerText(), "A visit cannot be in the future");
});

test("a half-written visit keeps its text and its date when restored two days later", async (t) => {
  const { owner, customer } = await createLoggingScenario(server);
  const page = await openVisitsTab(t, owner, customer);
  await pressButton(page, "Log visit");
  await fillFields(page, { Summary: "Half a sentence" });
  const visitDate = await findField(page, "Visited date").inputValue();
  await page.clock.setSystemTime(getHoursAgo(-48));
  await page.reload();
  await pressButton(page, "Log visit");
  await waitForText(page, "Your unsaved draft was restored");
  assert.equal(await findField(page, "Summary").inputValue(), "Half a sentence");
  assert.equal(await findField(page, "Visited date").inputValue(), visitDate);
});

test("the author edits a visit's text and time", async (t) => {
  const { owner, customer, listVisits } = await createLoggingScenario(server);
  await createVisit(owner, customer);
  const page = await openVisitsTab(t, owner, customer);
  await pressButton(page, /Met the new buyer/);
  await fillFields(page, {
    Summary: "Met both buyers.",
    "Visited date": "2020-05-04",
    "Visited time": "14:30",
  });
  await assertAccessible(page, "visit-sheet");
  await pressButton(page, "Save");
  await waitForText(page, "Visit saved");
  const [{ summary, visitedAt }] = await listVisits();
  assert.deepEqual([summary, visitedAt], ["Met both buyers.", "2020-05-04T14:30:00.000Z"]);
});

test("the author deletes a visit", async (t) => {
  const { owner, customer, getLastVisitAt } = await createLoggingScenario(server);
  await createVisit(owner, customer);
  const page = await openVisitsTab(t, owner, customer);
  await pressButton(page, /Met the new buyer/);
  await pressButton(page, "Delete visit");
  await pressButton(page, "Delete");
  await waitForText(page, "No visits yet");
  assert.equal(await getLastVisitAt(), null);
});

test("older visits load a page at a time", async (t) => {
  const { owner, manager, customer } = await createLoggingScenario(server);
  for (let index = 1; index <= 22; index++) {
    await createVisit(owner, customer, {
      summary: `Visit ${index}`,
      visitedAt: getHoursAgo(index),
    });
  }
  const page = await openVisitsTab(t, manager, customer);
  await pressButton(page, "Show more");
  await waitForText(page, "Visit 22");
  assert.equal(await findText(page, /^Visit \d+$/).count(), 22);
});
