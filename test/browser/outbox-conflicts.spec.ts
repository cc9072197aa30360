import assert from "node:assert/strict";
import { test } from "node:test";
import { WORK_LOG_RULES } from "@roundbook/domain/work-logs";
import { updateEvent } from "../../apps/backend/testing/event-fixtures.ts";
import {
  createLoggingScenario,
  getRelativeDate,
} from "../../apps/backend/testing/logging-scenario.ts";
import { createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { fillFields, pressButton, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";
import { findCard, goOffline, openRefusals, saveWorkLog } from "./support/offline.ts";

const LONG_TITLE =
  "Annual framework review with 东方瓷砖有限公司 and Grün Straßenbau Süddeutschland";

const { server, openPage } = await startBrowserSuite();

async function waitForSentVisit({ page, listVisits }) {
  await waitForText(page, "Everything is sent");
  const visits = await listVisits();
  assert.equal(visits.length, 1);
  return visits[0];
}

async function queueConflictingEdits(t) {
  const scenario = await createLoggingScenario(server);
  const { owner, event } = scenario;
  await updateEvent(owner, event, { title: LONG_TITLE });
  const { id, summary, updatedAt } = await createWorkLog(owner, event);
  const page = await openPage(t, owner, `/events/${event.id}`);
  await waitForText(page, summary);
  await goOffline(page);
  await saveWorkLog(page, { Summary: "They want slate" });
  await saveWorkLog(page, { Summary: "They want slate grey" });
  await owner.patch(`/work-logs/${id}`, { summary: "They want sand", outcome: "Won", updatedAt });
  await openRefusals(page);
  await waitForText(findCard(page, "Theirs"), "Summary: They want sand");
  return { ...scenario, page };
}

async function queueSecondLog(t, earlierSummary) {
  const scenario = await createLoggingScenario(server);
  const page = await openPage(t, scenario.owner, `/events/${scenario.event.id}`);
  await waitForText(page, "No other visits yet.");
  await goOffline(page);
  await saveWorkLog(page, { Summary: "From the", "Next-step date": getRelativeDate(7) });
  await saveWorkLog(page, { Summary: "From the phone" });
  await createWorkLog(scenario.owner, scenario.event, { summary: earlierSummary });
  await openRefusals(page);
  await findCard(page, "Earlier log").waitFor();
  return { ...scenario, page };
}

test("a conflict shows mine beside theirs, and Keep mine overwrites only my fields", async (t) => {
  const scenario = await queueConflictingEdits(t);
  const { page } = scenario;
  await waitForText(page, "Changed by someone else");
  await waitForText(findCard(page, "Mine"), "Summary: They want slate grey");
  await assertAccessible(page, "outbox-conflict");
  await pressButton(page, "Keep mine");
  const { summary, outcome } = await waitForSentVisit(scenario);
  assert.deepEqual([summary, outcome], ["They want slate grey", "Won"]);
});

test("Keep theirs discards all my edits after a question", async (t) => {
  const scenario = await queueConflictingEdits(t);
  await pressButton(scenario.page, "Keep theirs");
  await pressButton(scenario.page, "Discard");
  assert.equal((await waitForSentVisit(scenario)).summary, "They want sand");
});

test("Edit resolves a conflict with a third text", async (t) => {
  const scenario = await queueConflictingEdits(t);
  await pressButton(scenario.page, "Edit");
  await fillFields(scenario.page, { Summary: "Slate grey or sand" });
  await pressButton(scenario.page, "Save");
  const { summary, outcome } = await waitForSentVisit(scenario);
  assert.deepEqual([summary, outcome], ["Slate grey or sand", "Won"]);
});

test("a second log merges with the first, and takes its edit and follow-up event along", async (t) => {
  const scenario = await queueSecondLog(t, "From the laptop");
  await assertAccessible(scenario.page, "outbox-merge");
  await pressButton(scenario.page, "Merge");
  assert.equal((await waitForSentVisit(scenario)).summary, "From the laptop\n\nFrom the phone");
  const [followUp] = await scenario.owner.getAllItems("/follow-ups");
  assert.equal(followUp.scheduledStartAt.slice(0, 10), getRelativeDate(7));
});

test("a merged text that is too long can be shortened", async (t) => {
  const scenario = await queueSecondLog(t, "x".repeat(WORK_LOG_RULES.summary.maxLength));
  await pressButton(scenario.page, "Merge");
  await pressButton(scenario.page, "Edit");
  await fillFields(scenario.page, { Summary: "Shortened" });
  await pressButton(scenario.page, "Save");
  const { summary, nextStepAt } = await waitForSentVisit(scenario);
  assert.deepEqual([summary, nextStepAt], ["Shortened", getRelativeDate(7)]);
});

test("an event edit that conflicts keeps my title and their location", async (t) => {
  const { owner, event } = await createLoggingScenario(server);
  const page = await openPage(t, owner, `/events/${event.id}`);
  await pressButton(page, "More actions");
  await pressButton(page, "Edit event");
  await fillFields(page, { Title: "My title" });
  await goOffline(page);
  await pressButton(page, "Save");
  await updateEvent(owner, event, { title: "Their title", location: "Kiln Road" });
  await openRefusals(page);
  await waitForText(findCard(page, "Theirs"), "Title: Their title");
  await pressButton(page, "Keep mine");
  await waitForText(page, "Everything is sent");
  const { title, location } = await owner.get(`/events/${event.id}`);
  assert.deepEqual([title, location], ["My title", "Kiln Road"]);
});
