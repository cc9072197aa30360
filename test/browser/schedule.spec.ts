import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import {
  buildEventSpan,
  createEvent,
  respondToEvent,
} from "../../apps/backend/testing/event-fixtures.ts";
import { createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  findButton,
  findField,
  pressButton,
  selectOption,
  selectTab,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const buildJuneSpan = (start, end) => ({
  startAt: `2027-06-${start}:00Z`,
  endAt: `2027-06-${end}:00Z`,
});

async function createBusyWeek() {
  const company = await server.createCompany();
  const { owner, manager, colleague } = company;
  const events = [];
  for (const [start, end, type, title, name] of [
    ["07T09:30", "07T11:00", "visit", "Lobby walk-through", "Eastgate Hotels"],
    ["08T14:00", "08T15:00", "call", "年度供货合同续签", "东方瓷砖公司"],
    ["10T09:00", "10T10:00", "visit", "Site survey", "Acme Tiles"],
    ["10T13:00", "10T14:00", "call", "Price review", "Bergmann Bau"],
    [
      "10T13:30",
      "10T15:00",
      "visit",
      "Sample drop-off and measurements for the east wing refurbishment",
      "Товариство з обмеженою відповідальністю «Київська керамічна мануфактура»",
    ],
    ["10T22:00", "11T02:00", "other", "Night stocktake", "Fjord Interiors"],
    ["22T10:00", "22T10:30", "call", "Delivery check", "Granite Bros"],
  ]) {
    const { id: customerId } = await createCustomer(owner, { name });
    events.push(
      await createEvent(owner, { title, type, customerId, ...buildJuneSpan(start, end) }),
    );
  }
  await createWorkLog(owner, events[2]);
  const meeting = { type: "meeting", inviteeIds: [owner.id, colleague.id] };
  await createEvent(manager, {
    ...meeting,
    title: "Team pipeline review",
    ...buildJuneSpan("10T11:00", "10T12:00"),
  });
  const training = await createEvent(manager, {
    ...meeting,
    title: "Product training",
    ...buildJuneSpan("11T10:00", "11T12:00"),
  });
  await respondToEvent(owner, training, "declined");
  return company;
}

const busyCompany = await createBusyWeek();

const waitForParams = (page, expected) =>
  page.waitForURL(({ searchParams }) =>
    Object.entries(expected).every(([name, value]) => searchParams.get(name) === value),
  );

test("each view of an empty schedule says so", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/schedule");
  for (const view of ["Month", "Week", "Day"]) {
    await selectTab(page, view);
    await waitForParams(page, { view: view.toLowerCase() });
    await waitForText(page, "Nothing scheduled.");
  }
  await assertAccessible(page, "schedule-empty");
});

test("a month opens a week, and a week opens a day", async (t) => {
  const page = await openPage(t, busyCompany.owner, "/schedule?view=month&date=2027-06-01");
  await waitForText(page, "Site survey");
  await assertAccessible(page, "schedule-month");
  await pressButton(page, /^Thursday, June 10,/);
  await waitForParams(page, { view: "week", date: "2027-06-10" });
  await assertAccessible(page, "schedule-week");
  await pressButton(page, "Thu 10 June, 5 events");
  await waitForParams(page, { view: "day", date: "2027-06-10" });
  await assertAccessible(page, "schedule-day");
});

test("overlapping events sit side by side", async (t) => {
  const page = await openPage(t, busyCompany.owner, "/schedule?date=2027-06-10");
  const left = await findButton(page, /^Price review/).boundingBox();
  const right = await findButton(page, /^Sample drop-off/).boundingBox();
  assert.ok(left.x + left.width <= right.x && right.y < left.y + left.height);
});

test("an overnight event shows on each of its days", async (t) => {
  const page = await openPage(t, busyCompany.owner, "/schedule?date=2027-06-10");
  await waitForText(page, "Night stocktake");
  await pressButton(page, "Next day");
  await waitForText(page, "Product training");
  assert.equal(await findButton(page, /^Night stocktake/).count(), 1);
});

test("the week starts on the company's first day", async (t) => {
  const company = await server.createCompany();
  await server.query(company, "UPDATE company SET week_start = 0");
  const page = await openPage(t, company.owner, "/schedule?view=week&date=2027-06-10");
  await findButton(page, /^Sun 6 June/).waitFor();
  assert.equal(await findButton(page, /^Sun 13 June/).count(), 0);
});

test("a manager views a team member's schedule", async (t) => {
  const page = await openPage(t, busyCompany.manager, "/schedule?date=2027-06-22");
  await waitForText(page, "Nothing scheduled.");
  await selectOption(page, "Person", "Olivia Owner");
  await waitForText(page, "Delivery check");
  await assertAccessible(page, "schedule-team-member");
});

test("on Home, the work log of today's event is one tap away", async (t) => {
  const { owner } = await server.createCompany();
  const { id: customerId } = await createCustomer(owner);
  await createEvent(owner, { customerId, location: "14 Kiln Road", ...buildEventSpan(-0.5) });
  await createEvent(owner, {
    customerId,
    title: "Price review",
    type: "call",
    ...buildEventSpan(1),
  });
  const page = await openPage(t, owner);
  await waitForText(page, "Site survey");
  await pressButton(page, "Write log for Site survey");
  await findField(page, "Summary").waitFor();
});
