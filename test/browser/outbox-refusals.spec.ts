import assert from "node:assert/strict";
import { test } from "node:test";
import { sendUserPatch } from "../../apps/backend/testing/account-fixtures.ts";
import { createCustomer, createGroup } from "../../apps/backend/testing/customer-fixtures.ts";
import { createLoggingScenario } from "../../apps/backend/testing/logging-scenario.ts";
import { createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  pressButton,
  selectOption,
  selectTab,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";
import {
  addCustomerWithEvent,
  findCard,
  goOffline,
  openRefusals,
  saveWorkLog,
  waitForStoredText,
} from "./support/offline.ts";

const { server, openPage } = await startBrowserSuite();

async function saveCorrection(page) {
  await pressButton(page, "Save");
  await waitForText(page, "Everything is sent");
}

/** Queues an event with an invitee and its log. The invitee is deactivated before they are sent. */
async function queueRefusedEvent(t) {
  const scenario = await createLoggingScenario(server);
  const { admin, owner, colleague, customer } = scenario;
  const page = await openPage(t, owner, `/customers/${customer.id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await pressButton(page, "Plan");
  await fillFields(page, { Title: "Price review" });
  await pressButton(page, "Add invitees");
  await page.getByRole("checkbox", { name: "Colin Colleague" }).click();
  await pressButton(page, "Done");
  await goOffline(page);
  await pressButton(page, "Save");
  await pressButton(page, "Open");
  await saveWorkLog(page, { Summary: "They accept 4% off." });
  await sendUserPatch(admin, colleague, { active: false });
  await openRefusals(page);
  await waitForText(page, "Invitees: Choose an active colleague");
  return { ...scenario, page, eventCard: findCard(page, "Event: Price review") };
}

test("removing a deactivated invitee sends the event and its log", async (t) => {
  const { page, eventCard, listVisits } = await queueRefusedEvent(t);
  await assertAccessible(page, "outbox-refused");
  await pressButton(eventCard, "Edit");
  await assertAccessible(page, "outbox-edit");
  await pressButton(page, /^Remove Colin Colleague/);
  await saveCorrection(page);
  assert.equal((await listVisits())[0].eventTitle, "Price review");
});

test("Retry sends an item whose cause is gone", async (t) => {
  const { page, eventCard, admin, colleague, listVisits } = await queueRefusedEvent(t);
  await sendUserPatch(admin, colleague, { active: true });
  await pressButton(eventCard, "Retry");
  await waitForText(page, "Everything is sent");
  assert.equal((await listVisits()).length, 1);
});

test("Copy puts the typed text on the clipboard", async (t) => {
  const { page } = await queueRefusedEvent(t);
  await pressButton(findCard(page, "Work log: Price review"), "Copy");
  await waitForText(page, "Text copied");
  assert.equal(await page.evaluate(() => navigator.clipboard.readText()), "They accept 4% off.");
});

test("Discard names the dependent log, whose text can then be kept as a visit", async (t) => {
  const { page, eventCard, listVisits } = await queueRefusedEvent(t);
  await pressButton(eventCard, "Discard");
  await waitForText(page, /needed by 1 other change:\s+• Work log: Price review/);
  await assertAccessible(page, "outbox-discard");
  await pressButton(page, "Discard");
  await pressButton(findCard(page, "Work log: Price review"), "Edit");
  await saveCorrection(page);
  assert.deepEqual(
    (await listVisits()).map(({ summary, eventId }) => [summary, eventId]),
    [["They accept 4% off.", null]],
  );
});

test("replacing a deleted group sends the customer and its event", async (t) => {
  const { manager, owner } = await server.createCompany();
  const group = await createGroup(manager);
  const page = await openPage(t, owner, "/customers");
  await waitForStoredText(page, group.id);
  await goOffline(page);
  await addCustomerWithEvent(page, () => selectOption(page, "Group", "Trade"));
  await manager.delete(`/groups/${group.id}`);
  await openRefusals(page);
  await pressButton(page, "Edit");
  await selectOption(page, "Group", "No group");
  await saveCorrection(page);
  const [customer] = await owner.getAllItems("/customers");
  assert.equal(
    (await owner.getAllItems(`/customers/${customer.id}/events`))[0].title,
    "First call",
  );
});

test("a contact whose customer is no longer visible moves to another customer", async (t) => {
  const { owner, colleague, customer, handOver } = await createLoggingScenario(server);
  const otherCustomer = await createCustomer(owner, { name: "Bergmann Bau" });
  const page = await openPage(t, owner, `/customers/${customer.id}`);
  await selectTab(page, "Contacts");
  await pressButton(page, "Add contact");
  await fillFields(page, { Name: "Dana Buyer" });
  await goOffline(page);
  await pressButton(page, "Save");
  await handOver(colleague.id);
  await openRefusals(page);
  await pressButton(page, "Edit");
  await pressButton(page, /^Customer:/);
  await page.getByRole("radio", { name: "Bergmann Bau" }).click();
  await saveCorrection(page);
  assert.equal(
    (await owner.getAllItems(`/customers/${otherCustomer.id}/contacts`))[0].name,
    "Dana Buyer",
  );
});

test("an edit of a log that was deleted elsewhere is saved as a new log", async (t) => {
  const { owner, event, listVisits } = await createLoggingScenario(server);
  const log = await createWorkLog(owner, event);
  const page = await openPage(t, owner, `/events/${event.id}`);
  await waitForText(page, log.summary);
  await goOffline(page);
  await saveWorkLog(page, { Summary: "Worth keeping" });
  await owner.delete(`/work-logs/${log.id}`);
  await openRefusals(page);
  await pressButton(page, "Edit");
  await saveCorrection(page);
  assert.deepEqual(
    (await listVisits()).map(({ summary }) => summary),
    ["Worth keeping"],
  );
});
