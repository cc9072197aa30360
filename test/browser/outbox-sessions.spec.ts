import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createLoggingScenario,
  getRelativeDate,
} from "../../apps/backend/testing/logging-scenario.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { findButton, findText, pressButton, signIn, waitForText } from "./support/actions.ts";
import { startBrowserSuite, WIDE_VIEWPORT } from "./support/browser-suite.ts";
import { findCard, goOffline, goOnline, logVisit } from "./support/offline.ts";

const { server, openPage } = await startBrowserSuite();

const openDestination = (page, name) =>
  page.getByRole("navigation").getByRole("link", { name }).click();

async function openCustomer(t) {
  const scenario = await createLoggingScenario(server);
  const page = await openPage(t, scenario.owner, `/customers/${scenario.customer.id}`, {
    viewport: WIDE_VIEWPORT,
  });
  await findButton(page, "Log visit").waitFor();
  const waitForVisit = () => waitUntil(async () => (await scenario.listVisits())[0]);
  return { ...scenario, page, waitForVisit };
}

async function openSecondTab(page) {
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await findButton(secondTab, "Log visit").waitFor();
  return secondTab;
}

async function signOutWithQueuedVisit(page) {
  await goOffline(page);
  await logVisit(page, "Met the buyer");
  await openDestination(page, "Settings");
  await pressButton(page, "Sign out");
  await waitForText(page, "1 change not sent yet");
  await pressButton(page, "Sign out");
  await findButton(page, "Sign in").waitFor();
  await page.context().setOffline(false);
}

test("another user neither sees nor sends the queue, and its author still does", async (t) => {
  const { page, owner, manager, listVisits, waitForVisit } = await openCustomer(t);
  await signOutWithQueuedVisit(page);
  await signIn(page, manager);
  await openDestination(page, "Outbox");
  await waitForText(page, "Everything is sent");
  await openDestination(page, "Settings");
  await pressButton(page, "Sign out");
  assert.deepEqual(await listVisits(), []);

  await signIn(page, owner);
  assert.equal((await waitForVisit()).authorId, owner.id);
});

test("a full device signs in and sends its queue", async (t) => {
  const { page, owner, waitForVisit } = await openCustomer(t);
  await signOutWithQueuedVisit(page);
  await page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem("filler", (localStorage.getItem("filler") ?? "") + "x".repeat(length));
      } catch {
        // The next round tries half the length.
      }
    }
  });
  await signIn(page, owner);
  assert.equal((await waitForVisit()).summary, "Met the buyer");
});

test("two tabs see, discard and send each other's items", async (t) => {
  const { page, listVisits } = await openCustomer(t);
  const secondTab = await openSecondTab(page);
  await goOffline(page);
  await logVisit(page, "From the first tab");
  await logVisit(secondTab, "From the second tab");
  await logVisit(secondTab, "A mistake");
  await openDestination(page, "Outbox");
  await pressButton(
    findCard(page, "Visit: Acme Tiles").filter({ hasText: "A mistake" }),
    "Discard",
  );
  await pressButton(page.getByRole("dialog"), "Discard");
  await waitForText(secondTab, "Offline · 2 changes waiting to send");

  await goOnline(page);
  await waitForText(page, "Everything is sent");
  assert.deepEqual(
    (await listVisits()).map(({ summary }) => summary),
    ["From the second tab", "From the first tab"],
  );
});

test("a tab follows a switch of user in another tab", async (t) => {
  const { page, manager, listVisits } = await openCustomer(t);
  const secondTab = await openSecondTab(page);
  await signOutWithQueuedVisit(secondTab);
  await findButton(page, "Sign in").waitFor();
  await signIn(secondTab, manager);
  await findText(page.getByRole("navigation"), "Mia Manager").waitFor();
  assert.deepEqual(await listVisits(), []);
});

test("an expired session keeps its queue for the next sign-in", async (t) => {
  const { page, owner, company } = await openCustomer(t);
  await goOffline(page);
  await logVisit(page, "Met the buyer");
  server.clock.setTime(getRelativeDate(32));
  t.after(() => server.clock.resetTime());
  await page.context().setOffline(false);
  await waitForText(page, "Your session has expired. Sign in again.");
  await page.reload();
  await signIn(page, owner);
  const visit = await waitUntil(
    async () => (await server.query(company, "SELECT summary FROM visit"))[0],
  );
  assert.equal(visit.summary, "Met the buyer");
});
