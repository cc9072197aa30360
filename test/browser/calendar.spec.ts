import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import ICAL from "ical.js";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { findButton, findText, pressButton } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const TITLE = "<b>R&D</b>; 瓷砖, samples";

const parseSummary = (text) =>
  new ICAL.Component(ICAL.parse(text))
    .getFirstSubcomponent("vevent")
    .getFirstPropertyValue("summary");

async function createAddress(page) {
  await pressButton(page, "Create address");
  return findText(page, /roundbook\.ics$/).innerText();
}

test("the address shown in Settings serves the schedule until it is turned off", async (t) => {
  const { owner } = await server.createCompany();
  await createEvent(owner, { title: TITLE });
  const page = await openPage(t, owner, "/settings/calendar");
  const url = await createAddress(page);
  await assertAccessible(page, "calendar");
  assert.equal(parseSummary(await (await fetch(url)).text()), TITLE);

  await pressButton(page, "Turn off");
  await pressButton(page.getByRole("dialog"), "Turn off");
  await findButton(page, "Create address").waitFor();
  assert.equal((await fetch(url)).status, 404);
});

test("the address is not stored on the device", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/settings/calendar");
  const secret = (await createAddress(page)).split("/").at(-2);
  await page.reload();
  await findButton(page, "Replace address").waitFor();
  assert.ok(!(await page.evaluate(() => JSON.stringify(localStorage))).includes(secret));
});

test("an event is shared as a calendar file", async (t) => {
  const { owner } = await server.createCompany();
  const event = await createEvent(owner, { title: TITLE });
  const page = await openPage(t, owner, `/events/${event.id}`);
  await pressButton(page, "More actions");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Share as calendar file"),
  ]);
  assert.equal(parseSummary(await readFile(await download.path(), "utf8")), TITLE);
});
