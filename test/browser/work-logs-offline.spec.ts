import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createLoggingScenario,
  getRelativeDate,
} from "../../apps/backend/testing/logging-scenario.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  findText,
  pressButton,
  selectTab,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite, WIDE_VIEWPORT } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

async function writeLogOffline(t, { owner, event }, options) {
  const page = await openPage(t, owner, `/events/${event.id}`, options);
  await waitForText(page, "No other visits yet.");
  await page.context().setOffline(true);
  await pressButton(page, "Write work log");
  await fillFields(page, { Summary: "First version", "Next step": "Bring samples" });
  await page.getByRole("checkbox", { name: "In a week" }).click();
  await pressButton(page, "Save");
  await pressButton(page, "Create event");
  await findButton(page, "Edit work log").waitFor();
  return page;
}

test("a queued log shows at once on its event, the Visits tab and the follow-ups", async (t) => {
  const page = await writeLogOffline(t, await createLoggingScenario(server), {
    viewport: WIDE_VIEWPORT,
  });
  await waitForText(page, "First version");

  await pressButton(page, /Acme Tiles/);
  await selectTab(page, "Visits");
  assert.match(await findButton(page, /First version/).innerText(), /Waiting to send/);

  await findText(page, "Follow-ups").click();
  assert.match(await findButton(page, /^Bring samples/).innerText(), /Planned: .*Waiting to send/s);
});

test("a log, its follow-up event and three edits made offline arrive without conflict", async (t) => {
  const scenario = await createLoggingScenario(server);
  const page = await writeLogOffline(t, scenario);
  for (const changes of [{ Summary: "Second version" }, { Outcome: "Interested" }]) {
    await pressButton(page, "Edit work log");
    await fillFields(page, changes);
    await pressButton(page, "Save");
  }
  await pressButton(page, /Acme Tiles/);
  await selectTab(page, "Visits");
  await pressButton(page, /Second version/);
  await fillFields(page, { Summary: "Final version" });
  await pressButton(page, "Save");
  await waitForNoText(page, "Edit visit");
  await assertAccessible(page, "visits-tab-offline");

  await page.context().setOffline(false);
  await waitForNoText(page, "Waiting to send");
  const visits = await scenario.listVisits();
  assert.deepEqual(
    visits.map(({ summary, outcome }) => [summary, outcome]),
    [["Final version", "Interested"]],
  );
  const [followUp] = await scenario.owner.getAllItems("/follow-ups");
  assert.equal(followUp.scheduledStartAt.slice(0, 10), getRelativeDate(7));
});
