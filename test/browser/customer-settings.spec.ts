import assert from "node:assert/strict";
import { test } from "node:test";
import { PoolReturnsService } from "../../apps/backend/src/pool-rules/pool-returns.service.ts";
import { createCustomer, createGroup } from "../../apps/backend/testing/customer-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { fillFields, pressButton, waitForNoText, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const DAY_MS = 86_400_000;

const { server, openPage } = await startBrowserSuite();

async function savePoolRules(page, valuesByLabel) {
  await fillFields(page, valuesByLabel);
  await pressButton(page, "Save");
  await waitForText(page, "Pool rules saved");
}

test("a manager adds, edits, reorders and removes groups", async (t) => {
  const { manager } = await server.createCompany();
  await createGroup(manager, {
    name: "Architects and interior design studios",
    visitIntervalDays: 90,
  });
  const page = await openPage(t, manager, "/settings/groups");
  await pressButton(page, "New group");
  await fillFields(page, { Name: "Trade", "Visit interval (days)": "1.5" });
  await pressButton(page, "Save");
  await waitForText(page, "Visit interval must be a whole number from 1 to 3650");
  await assertAccessible(page, "group-form");
  await fillFields(page, { "Visit interval (days)": "30" });
  await pressButton(page, "Save");
  await pressButton(page, /^Trade.*Visit every 30 days/);
  await fillFields(page, { "Visit interval (days)": "" });
  await pressButton(page, "Save");
  await waitForText(page, "No visit interval");
  await pressButton(page, "Move Trade up");
  await waitUntil(async () => (await manager.getAllItems("/groups"))[0].name === "Trade");
  await assertAccessible(page, "groups");
  await pressButton(page, "Actions for Trade");
  await pressButton(page, "Remove");
  await waitForText(page, "Remove Trade?");
  await pressButton(page, "Remove");
  await waitForNoText(page, "No visit interval");
});

test("a claim beyond the claim limit is refused with its reason", async (t) => {
  const { manager, owner } = await server.createCompany();
  const { id } = await createCustomer(manager, { ownerId: null });
  await createCustomer(manager, { name: "Delta Flooring", ownerId: null });
  const managerPage = await openPage(t, manager, "/settings/pool-rules");
  await waitForText(managerPage, "Claim limit");
  await assertAccessible(managerPage, "pool-rules");
  await savePoolRules(managerPage, { "Claim limit": "1" });

  const page = await openPage(t, owner, "/customers");
  await pressButton(page, "Claim Delta Flooring");
  await waitForText(page, "You now own Delta Flooring");
  await pressButton(page, "Claim Acme Tiles");
  await waitForText(page, /You have reached the claim limit of 1/);
  assert.equal((await owner.get(`/customers/${id}`)).ownerId, null);
});

test("an idle customer's owner is warned, and its return to the pool shows in the history", async (t) => {
  t.after(() => server.clock.resetTime());
  server.clock.setTime(new Date(Date.now() - 20 * DAY_MS));
  const { manager, owner } = await server.createCompany();
  const { id } = await createCustomer(owner);
  server.clock.resetTime();
  await savePoolRules(await openPage(t, manager, "/settings/pool-rules"), { "Idle days": "14" });

  const page = await openPage(t, owner, `/customers/${id}`);
  await waitForText(page, /^Returns to the pool on/);
  server.clock.setTime(new Date(Date.now() + 7 * DAY_MS));
  await server.app.get(PoolReturnsService).runScheduledJob();
  await waitForText(page, "Returned to the pool");
  await waitForText(page, "This customer is in the pool");
  await assertAccessible(page, "customer-unowned");
});
