import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { getHoursAgo, getRelativeDate } from "../../apps/backend/testing/logging-scenario.ts";
import { createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findField,
  pressButton,
  selectTab,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const PROMISES = [
  { name: "Acme Tiles", nextStep: "Send samples", dayOffset: -3 },
  {
    name: "Общество с ограниченной ответственностью «Северо-Западная керамическая компания»",
    nextStep:
      "Confirm the revised delivery schedule for all four regional warehouses with the head of logistics",
    dayOffset: -41,
  },
  { name: "东方瓷砖公司", nextStep: "Call about the quote", dayOffset: 0 },
  { name: "Bergmann Bau", nextStep: "Review prices", dayOffset: 5 },
];

async function openFollowUps(t) {
  const { owner } = await server.createCompany();
  for (const { name, nextStep, dayOffset } of PROMISES) {
    const customer = await createCustomer(owner, { name });
    const event = await createEvent(owner, { customerId: customer.id, startAt: getHoursAgo(1200) });
    await createWorkLog(owner, event, { nextStep, nextStepAt: getRelativeDate(dayOffset) });
  }
  const page = await openPage(t, owner, "/follow-ups?view=overdue");
  await waitForText(page, "Send samples");
  const findStored = async (nextStep) =>
    (await owner.getAllItems("/follow-ups")).find((followUp) => followUp.nextStep === nextStep);
  return { page, findStored };
}

test("follow-ups are split into overdue, today and upcoming", async (t) => {
  const { page } = await openFollowUps(t);
  assert.deepEqual(await page.getByRole("tab").allInnerTexts(), [
    "Overdue · 2",
    "Today · 1",
    "Upcoming · 1",
  ]);
  await waitForText(page, "3 days overdue");
  await assertAccessible(page, "follow-ups");
});

test("Done removes a follow-up, and Undo brings it back", async (t) => {
  const { page, findStored } = await openFollowUps(t);
  await pressButton(page, "Done: Send samples");
  await waitForNoText(page, "Send samples");
  await Promise.all([page.waitForResponse(/reopen$/), pressButton(page, "Undo")]);
  await waitForText(page, "Send samples");
  assert.equal((await findStored("Send samples")).doneAt, null);
});

test("Postpone moves a follow-up to its new date", async (t) => {
  const { page, findStored } = await openFollowUps(t);
  await pressButton(page, "Postpone: Send samples");
  await page.getByRole("checkbox", { name: "Tomorrow" }).click();
  await assertAccessible(page, "postpone-sheet");
  await pressButton(page, "Postpone");
  await waitForText(page, /^Postponed to/);
  await waitForText(page, "Upcoming · 2");
  assert.equal((await findStored("Send samples")).dueOn, getRelativeDate(1));
});

test("Schedule plans the follow-up's event on its date", async (t) => {
  const { page, findStored } = await openFollowUps(t);
  await selectTab(page, "Upcoming · 1");
  await pressButton(page, "Schedule: Review prices");
  assert.equal(await findField(page, "Title").inputValue(), "Review prices");
  await pressButton(page, "Save");
  await waitUntil(async () => (await findStored("Review prices")).scheduledEventId);
  assert.equal(
    (await findStored("Review prices")).scheduledStartAt,
    `${getRelativeDate(5)}T09:00:00.000Z`,
  );
});

test("Done and Postpone work offline, and arrive on reconnect", async (t) => {
  const { page, findStored } = await openFollowUps(t);
  await page.context().setOffline(true);
  await pressButton(page, "Done: Send samples");
  await selectTab(page, "Today · 1");
  await pressButton(page, "Postpone: Call about the quote");
  await fillFields(page, { "New date": getRelativeDate(9) });
  await pressButton(page, "Postpone");
  await selectTab(page, "Upcoming · 2");
  await waitForText(page, "Waiting to send");

  await page.context().setOffline(false);
  await waitForNoText(page, "Waiting to send");
  assert.equal(await findStored("Send samples"), undefined);
  assert.equal((await findStored("Call about the quote")).dueOn, getRelativeDate(9));
});
