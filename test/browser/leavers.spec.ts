import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { createOpportunity } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { createWorkLog } from "../../apps/backend/testing/visit-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { findButton, pressButton, selectOption, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const LONG_NAME = "Alexandra Wolfeschlegelsteinhausenbergerdorff-Montgomery de la Fuente 东方";

const { server, openPage } = await startBrowserSuite();

/** `manager` is the leaver, and holds every kind of work. */
async function createLeaver() {
  const company = await server.createCompany();
  const { manager } = company;
  for (const name of ["Acme Tiles", "Birch Floors"]) {
    const { id: customerId } = await createCustomer(manager, { name });
    await createOpportunity(manager, customerId);
    const event = await createEvent(manager, { customerId });
    await createWorkLog(manager, event, { nextStep: "Call", nextStepAt: "2099-01-01" });
  }
  return company;
}

test("one screen deactivates a leaver and shares out all their work", async (t) => {
  const { admin, manager, otherManager, addUser } = await createLeaver();
  const successor = await addUser(LONG_NAME, "sales");
  const page = await openPage(t, admin, `/settings/users/${manager.id}`);
  await pressButton(page, "Deactivate");
  await pressButton(page, "Give all to one person");
  await page.getByRole("radio", { name: "Noah North" }).click();
  await selectOption(page, "2 customers", LONG_NAME);
  await page.getByRole("checkbox", { name: "Keep work with its customer" }).click();
  await assertAccessible(page, "leaver");
  await pressButton(page, "Deactivate");
  await findButton(page, "Reactivate").waitFor();

  assert.deepEqual(
    Object.values(await admin.get(`/users/${manager.id}/held-work`)),
    [0, 0, 0, 0, 0],
  );
  for (const user of [successor, otherManager])
    assert.equal((await user.get("/home")).openOpportunities, 1);
});

test("keeping work with its customer asks who gets the rest", async (t) => {
  const { admin, manager } = await createLeaver();
  const page = await openPage(t, admin, `/settings/users/${manager.id}/deactivate`);
  await page.getByRole("checkbox", { name: "Keep work with its customer" }).click();
  await pressButton(page, "Deactivate");
  await waitForText(page, /^Choose a person in each field above/);
  assert.equal((await admin.get(`/users/${manager.id}`)).active, true);
});

test("a deactivated user's remaining work is shared out later", async (t) => {
  const { admin, manager } = await createLeaver();
  await admin.post(`/users/${manager.id}/deactivate`, {});
  const page = await openPage(t, admin, `/settings/users/${manager.id}`);
  await waitForText(page, "Still holds work");
  await assertAccessible(page, "held-work");
  await pressButton(page, "Share out");
  await selectOption(page, "2 customers", "No owner");
  await pressButton(page, "Share out");
  await waitForText(page, /^2 open opportunities · /);
  assert.equal((await admin.getAllItems("/customers?unowned=true")).length, 2);
});
