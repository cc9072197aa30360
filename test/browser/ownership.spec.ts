import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { buildEventSpan, createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { createOpportunity } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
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

const NOTE = "Ask for Dana first. They expect slate grey samples before the board meets.";

const { server, openPage } = await startBrowserSuite();

async function createCustomerWithOpportunities() {
  const company = await server.createCompany();
  const { id } = await createCustomer(company.owner);
  for (const title of ["Showroom floors", "Warehouse walls"])
    await createOpportunity(company.owner, id, { title });
  return { ...company, customerId: id };
}

test("acceptance check 3: of two salespeople who tap Claim, one owns the customer and the other is told", async (t) => {
  const { manager, owner, colleague } = await server.createCompany();
  const { id } = await createCustomer(manager, { ownerId: null });
  const pagesByUserId = new Map();
  // Both requests are held until both have tapped, or the first claim would remove the second button.
  const heldRoutes = [];
  for (const user of [owner, colleague]) {
    const page = await openPage(t, user, "/customers");
    await page.route("**/claim", (route) => heldRoutes.push(route));
    await waitForText(page, "Acme Tiles");
    pagesByUserId.set(user.id, page);
  }
  await Promise.all(
    [...pagesByUserId.values()].map((page) => pressButton(page, "Claim Acme Tiles")),
  );
  await waitUntil(() => heldRoutes.length === 2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  const winnerId = await waitUntil(async () => (await manager.get(`/customers/${id}`)).ownerId);
  const loserPage = pagesByUserId.get(winnerId === owner.id ? colleague.id : owner.id);
  await Promise.all([
    waitForText(pagesByUserId.get(winnerId), "You now own Acme Tiles"),
    waitForText(loserPage, "Already claimed by someone else"),
  ]);
  await waitForNoText(loserPage, "Acme Tiles");
});

test("acceptance check 4: a handover needs a note, then moves the customer and both opportunities", async (t) => {
  const { manager, colleague, customerId } = await createCustomerWithOpportunities();
  const page = await openPage(t, manager, `/customers/${customerId}`);
  await pressButton(page, "More actions");
  await pressButton(page, "Handover");
  await selectOption(page, "New owner", "Colin Colleague");
  await pressButton(page, "Hand over");
  await waitForText(page, "Handover note is required");
  assert.deepEqual(await manager.getAllItems(`/customers/${customerId}/handovers`), []);
  await assertAccessible(page, "handover");

  await fillFields(page, { "Handover note": NOTE });
  await pressButton(page, "Hand over");
  await waitForText(page, "Owner Colin Colleague");
  const opportunities = await manager.getAllItems(`/opportunities?customerId=${customerId}`);
  assert.deepEqual(
    opportunities.map(({ ownerId }) => ownerId),
    [colleague.id, colleague.id],
  );
  const [handover] = await manager.getAllItems(`/customers/${customerId}/handovers`);
  assert.deepEqual([handover.toUserId, handover.note], [colleague.id, NOTE]);
});

test("Assign says how many open opportunities stay behind, and offers Handover", async (t) => {
  const { manager, customerId } = await createCustomerWithOpportunities();
  const page = await openPage(t, manager, `/customers/${customerId}`);
  await pressButton(page, "More actions");
  await pressButton(page, "Assign");
  await selectOption(page, "Owner", "Colin Colleague");
  await waitForText(page, "2 open opportunities would stay behind");
  await assertAccessible(page, "assign");
  await pressButton(page, "Handover");
  await page.getByRole("button", { name: "New owner: Colin Colleague" }).waitFor();
});

test("assigning a customer to another team returns to the list", async (t) => {
  const { manager, guest, customerId } = await createCustomerWithOpportunities();
  const page = await openPage(t, manager, "/customers");
  await findText(page, "Acme Tiles").click();
  await pressButton(page, "More actions");
  await pressButton(page, "Assign");
  await selectOption(page, "Owner", "Gina Guest");
  await pressButton(page, "Assign");
  await waitForText(page, "No customers yet. Add your first customer.");
  assert.equal((await guest.get(`/customers/${customerId}`)).ownerId, guest.id);
});

test("a handover arrives in the inbox, and its briefing is pinned on Info until read", async (t) => {
  const { manager, owner, colleague, customerId } = await createCustomerWithOpportunities();
  const pastEvent = await createEvent(owner, { customerId, ...buildEventSpan(-50) });
  await createWorkLog(owner, pastEvent, {
    nextStep: "Send samples",
    nextStepAt: buildEventSpan(72).startAt.slice(0, 10),
  });
  await createEvent(owner, { customerId, title: "Price review" });
  await manager.post(`/customers/${customerId}/handover`, { toUserId: colleague.id, note: NOTE });

  const page = await openPage(t, colleague, "/invitations");
  await findText(page, /Ask for Dana first/).click();
  for (const text of [
    "Handover briefing",
    NOTE,
    "Measured both showrooms.",
    "Send samples",
    "Showroom floors",
    "Price review",
  ]) {
    await waitForText(page, text);
  }
  await assertAccessible(page, "briefing");
  await pressButton(page, "Mark as read");
  await waitForNoText(page, "Handover briefing");
  assert.deepEqual(await colleague.getAllItems("/notices"), []);
});
