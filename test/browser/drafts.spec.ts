import assert from "node:assert/strict";
import { test } from "node:test";
import { createLoggingScenario } from "../../apps/backend/testing/logging-scenario.ts";
import { createCompanyWithOpportunity } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { fillFields, findField, pressButton, selectTab, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

async function startWorkLog(t) {
  const { owner, event } = await createLoggingScenario(server);
  const page = await openPage(t, owner, `/events/${event.id}/work-log`);
  await fillFields(page, { Summary: "Half a sent" });
  return page;
}

async function openCustomerFromList(t) {
  const { owner } = await createLoggingScenario(server);
  const page = await openPage(t, owner, "/customers");
  await page.getByText("Acme Tiles").click();
  return page;
}

/** Unlike page.goBack, this does not wait for a navigation, which the page may cancel. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send("Page.getNavigationHistory");
  await session.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
}

test("a half-written work log opens from the Outbox after a restart", async (t) => {
  const page = await startWorkLog(t);
  await page.goto("/app/outbox");
  await pressButton(page, "Open");
  await waitForText(page, "Your unsaved draft was restored");
  assert.equal(await findField(page, "Summary").inputValue(), "Half a sent");
});

test("a draft is discarded from the Outbox after a question", async (t) => {
  const page = await startWorkLog(t);
  await page.goto("/app/outbox");
  await pressButton(page, "Discard");
  await pressButton(page.getByRole("dialog"), "Discard");
  await waitForText(page, "Everything is sent");
});

test("a form that is emptied again leaves no draft", async (t) => {
  const page = await startWorkLog(t);
  await fillFields(page, { Summary: "" });
  await page.goto("/app/outbox");
  await waitForText(page, "Everything is sent");
});

test("a restart during a slow save leaves the queued log and no draft of it", async (t) => {
  const page = await startWorkLog(t);
  await page.route("**/work-logs", () => undefined);
  const request = page.waitForRequest(
    (candidate) => candidate.method() === "POST" && candidate.url().endsWith("/work-logs"),
  );
  await pressButton(page, "Save");
  await request;
  await page.close();
  const newPage = await page.context().newPage();
  await newPage.goto("/app/outbox");
  await waitForText(newPage, "Everything is sent");
});

test("a half-written stage report opens from the Outbox", async (t) => {
  const { owner, opportunity } = await createCompanyWithOpportunity(server);
  const page = await openPage(t, owner, `/opportunities/${opportunity.id}`);
  await pressButton(page, "Mark Lost");
  await page.getByRole("textbox").fill("No budget");
  await page.goto("/app/outbox");
  await pressButton(page, "Open");
  await waitForText(page, "Your unsaved draft was restored");
  await pressButton(page, "Submit and move");
  await waitForText(page, "Everything is sent");
  assert.equal((await owner.get(`/opportunities/${opportunity.id}`)).lostReason, "No budget");
});

test("a visit draft can be finished after its customer is hidden", async (t) => {
  const { owner, colleague, customer, handOver, listVisits } = await createLoggingScenario(server);
  const page = await openPage(t, owner, `/customers/${customer.id}`);
  await pressButton(page, "Log visit");
  await fillFields(page, { Summary: "Met the new buyer, who" });
  await page.goto("/app/outbox");
  await handOver(colleague.id);
  await waitForText(page, "Met the new buyer, who");
  await assertAccessible(page, "outbox-draft");
  await pressButton(page, "Open");
  await waitForText(page, "Your unsaved draft was restored");
  await pressButton(page, "Save");
  await waitForText(page, "Everything is sent");
  assert.equal((await listVisits())[0].summary, "Met the new buyer, who");
});

test("a restored edit conflicts with an edit made since the draft", async (t) => {
  const { owner, event, listVisits } = await createLoggingScenario(server);
  const { id, updatedAt } = await createWorkLog(owner, event);
  const page = await openPage(t, owner, `/events/${event.id}/work-log`);
  await fillFields(page, { Summary: "From the draft" });
  await owner.patch(`/work-logs/${id}`, { summary: "From the laptop", updatedAt });
  await page.goto(`/app/events/${event.id}`);
  await waitForText(page, "From the laptop");
  await pressButton(page, "Edit work log");
  await waitForText(page, "Your unsaved draft was restored");
  await pressButton(page, "Save");
  await pressButton(page, "Reload");
  await waitForText(page, "Their version");
  await pressButton(page, "Save");
  await waitForText(page, "Work log saved");
  assert.equal((await listVisits())[0].summary, "From the draft");
});

test("closing the tab asks first when a changed form keeps no draft", async (t) => {
  const page = await openCustomerFromList(t);
  await pressButton(page, "Plan");
  await fillFields(page, { Title: "Price review" });
  const dialog = page.waitForEvent("dialog");
  await page.close({ runBeforeUnload: true });
  assert.equal((await dialog).type(), "beforeunload");
  await (await dialog).dismiss();
});

test("the browser's Back button asks before it leaves a changed form", async (t) => {
  const page = await openCustomerFromList(t);
  await pressButton(page, "Plan");
  await fillFields(page, { Title: "Price review" });
  await pressBrowserBack(page);
  await pressButton(page, "Keep editing");
  assert.equal(await findField(page, "Title").inputValue(), "Price review");
});

test("the browser's Back button asks before it leaves a changed sheet", async (t) => {
  const page = await openCustomerFromList(t);
  await selectTab(page, "Contacts");
  await pressButton(page, "Add contact");
  await fillFields(page, { Name: "Dana Buyer" });
  await pressBrowserBack(page);
  await pressButton(page, "Keep editing");
  assert.equal(await findField(page, "Name").inputValue(), "Dana Buyer");
});

test("the browser's Back button leaves a changed form once that is confirmed", async (t) => {
  const page = await openCustomerFromList(t);
  await pressButton(page, "Plan");
  await fillFields(page, { Title: "Price review" });
  await pressBrowserBack(page);
  await pressButton(page, "Discard");
  await waitForText(page, "Log visit");
});
