import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { getHoursAgo, getRelativeDate } from "../../apps/backend/testing/logging-scenario.ts";
import { createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findText,
  pressButton,
  selectOption,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const SUMMARIES = {
  today: "Measured both showrooms. They want samples in slate grey before the board meets.",
  yesterday: "Met the new buyer. 预算已确认，春季开工。",
  older: "Met the site manager about the late delivery.",
};
const ANY_SUMMARY = /^(Measured|Met) /;

async function openTeamLogs(t) {
  const { owner, manager, guest, addUser } = await server.createCompany();
  const colleague = await addUser(
    "Александра Константиновна Воскресенская-Преображенская",
    "sales",
    manager,
  );
  const logVisit = async (author, name, hourCount, log) => {
    const customer = await createCustomer(author, { name });
    await createWorkLog(
      author,
      await createEvent(author, { customerId: customer.id, startAt: getHoursAgo(hourCount) }),
      log,
    );
  };
  await logVisit(owner, "Acme Tiles", 0, {
    summary: SUMMARIES.today,
    nextStep: "Bring samples",
    nextStepAt: getRelativeDate(4),
  });
  await logVisit(colleague, "东方瓷砖公司", 24, { summary: SUMMARIES.yesterday });
  await logVisit(owner, "Bergmann Bau", 120, {
    summary: SUMMARIES.older,
    outcome: "Settled with a credit note",
  });
  await logVisit(guest, "Fjord Interiors", 0, { summary: "Met another team's customer." });
  const page = await openPage(t, manager, "/team-logs");
  await waitForText(page, SUMMARIES.older);
  return page;
}

test("a manager reads the team's logs, newest first", async (t) => {
  const page = await openTeamLogs(t);
  assert.deepEqual(await findText(page, ANY_SUMMARY).allInnerTexts(), Object.values(SUMMARIES));
  await assertAccessible(page, "team-logs");
});

test("the feed filters by person", async (t) => {
  const page = await openTeamLogs(t);
  await selectOption(page, "Person", "Olivia Owner");
  await waitForNoText(page, SUMMARIES.yesterday);
  await waitForText(page, SUMMARIES.older);
  assert.equal(await findText(page, ANY_SUMMARY).count(), 2);
});

test("the feed filters by day", async (t) => {
  const page = await openTeamLogs(t);
  await pressButton(page, "Other day");
  await fillFields(page, { Day: getRelativeDate(-5) });
  await assertAccessible(page, "team-logs-day");
  await pressButton(page, "Show logs");
  await waitForNoText(page, SUMMARIES.today);
  await waitForText(page, SUMMARIES.older);
  assert.equal(await findText(page, ANY_SUMMARY).count(), 1);
});
