import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer, createGroup } from "../../apps/backend/testing/customer-fixtures.ts";
import { buildEventSpan, createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import {
  createOpportunity,
  moveOpportunity,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { createVisit, createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { findButton, pressButton, waitForNoText, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const getPastTime = (dayCount: number) => buildEventSpan(-24 * dayCount).startAt;

async function createNeglectedCustomers() {
  const { manager, owner } = await server.createCompany();
  const group = await createGroup(manager, { visitIntervalDays: 60 });
  const customer = await createCustomer(owner, { groupId: group.id, address: "14 Kiln Road" });
  await createVisit(owner, customer, { visitedAt: getPastTime(97) });
  await createOpportunity(owner, customer.id, { amount: "31500" });
  const other = await createCustomer(owner, { name: "东方瓷砖公司" });
  await createOpportunity(owner, other.id, { expectedClose: getPastTime(3).slice(0, 10) });
  return owner;
}

const listComingEvents = (user) =>
  user.getAllItems(`/events?from=${getPastTime(0)}&to=${getPastTime(-14)}`);

test("acceptance check 7: 10,000 in a 50% stage shows as 5,000 of weighted pipeline", async (t) => {
  const { owner } = await server.createCompany();
  const opportunity = await createOpportunity(owner, (await createCustomer(owner)).id);
  await moveOpportunity(owner, opportunity, "Proposal");
  const page = await openPage(t, owner);
  await pressButton(page, "Weighted pipeline: $5,000");
  assert.match(await findButton(page, /Acme Tiles/).innerText(), /\$10,000\s+\$5,000/);
});

test("a new company's Home draws zeros and says what is missing", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner);
  await waitForText(page, /^Good \w+, Olivia$/);
  await waitForText(page, "Nothing in the pipeline yet.");
  await waitForText(page, "Nothing needs attention.");
  await assertAccessible(page, "home-empty");
});

for (const chart of ["Pipeline by stage", "Won value, last 6 months"]) {
  test(`tapping the chart "${chart}" opens the Dashboard`, async (t) => {
    const { owner } = await server.createCompany();
    const page = await openPage(t, owner);
    await pressButton(page, new RegExp(`^${chart}`));
    await page.waitForURL(/\/app\/dashboard\?scope=mine$/);
  });
}

test("the overdue KPI opens the overdue follow-ups", async (t) => {
  const { owner } = await server.createCompany();
  const event = await createEvent(owner, { startAt: getPastTime(5) });
  await createWorkLog(owner, event, {
    nextStep: "Send samples",
    nextStepAt: getPastTime(2).slice(0, 10),
  });
  const page = await openPage(t, owner);
  await pressButton(page, "Overdue follow-ups: 1");
  await waitForText(page, "Send samples");
  assert.match(page.url(), /follow-ups\?view=overdue$/);
});

test("Needs attention gives each reason in words, the highest priority first", async (t) => {
  const page = await openPage(t, await createNeglectedCustomers());
  await pressButton(page, "Show all");
  await page.waitForURL(/attention$/);
  await assertAccessible(page, "attention");
  assert.deepEqual(await findButton(page, / open$/).allInnerTexts(), [
    "Acme Tiles\nNo visit for 97 days · $31,500 open",
    "东方瓷砖公司 · Showroom floors\n3 days past expected close · $10,000 open",
  ]);
});

test("one tap plans a visit, and the customer drops out of Needs attention", async (t) => {
  const owner = await createNeglectedCustomers();
  const page = await openPage(t, owner);
  await pressButton(page, "Plan visit: Acme Tiles");
  await waitForText(page, /^Visit planned: .*09:00$/);
  await waitForNoText(page, /^No visit for/);
  const [{ type, customerName, location }] = await listComingEvents(owner);
  assert.deepEqual([type, customerName, location], ["visit", "Acme Tiles", "14 Kiln Road"]);
});

test("visits planned offline take consecutive hours and arrive on reconnect", async (t) => {
  const owner = await createNeglectedCustomers();
  const page = await openPage(t, owner);
  await waitForText(page, /^No visit for/);
  await page.context().setOffline(true);
  await pressButton(page, "Plan visit: Acme Tiles");
  await waitForNoText(page, /^No visit for/);
  await pressButton(page, /^Plan visit: 东方/);
  await waitForText(page, "Nothing needs attention.");
  await page.context().setOffline(false);
  await waitUntil(async () => (await listComingEvents(owner)).length === 2);
  assert.deepEqual(
    (await listComingEvents(owner)).map(({ startAt }) => startAt.slice(11, 16)),
    ["09:00", "10:00"],
  );
});
