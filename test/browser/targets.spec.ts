import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import {
  createOpportunity,
  moveOpportunity,
} from "../../apps/backend/testing/opportunity-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { fillFields, findButton, findField, pressButton, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

const buildTarget = (user) => ({
  userId: user.id,
  month: "2027-04",
  wonValue: "3000",
  visits: 30,
  updatedAt: null,
});

test("a target that a manager sets shows as progress on Home and on the Dashboard", async (t) => {
  const { manager, owner } = await server.createCompany();
  await moveOpportunity(
    owner,
    await createOpportunity(owner, (await createCustomer(owner)).id),
    "Won",
  );
  const page = await openPage(t, manager, "/dashboard");
  await pressButton(page, "Set targets");
  await pressButton(page, /^Olivia Owner\s*No target/);
  await fillFields(page, { "Won value": "40,000", Visits: "20" });
  await assertAccessible(page, "target-sheet");
  await pressButton(page, "Save");
  await waitForText(page, "$40,000 won · 20 visits");
  await assertAccessible(page, "targets");
  await pressButton(page, "Back");

  for (const screen of [page, await openPage(t, owner)]) {
    await findButton(screen, "Won value target: $10,000 of $40,000, 25%").waitFor();
    await findButton(screen, "Visits target: 0 of 20, 0%").waitFor();
  }
});

test("the previous month's targets are copied in one tap", async (t) => {
  const { manager, owner } = await server.createCompany();
  await manager.put("/targets", buildTarget(owner));
  const page = await openPage(t, manager, "/settings/targets?month=2027-04");
  await pressButton(page, "Next month");
  await waitForText(page, "May 2027");
  await pressButton(page, "Copy previous month");
  await waitForText(page, "Copied the targets of 1 person");
  await waitForText(page, "$3,000 won · 30 visits");
});

test("a target changed by someone else offers Reload and keeps what was typed", async (t) => {
  const { admin, manager, owner } = await server.createCompany();
  const page = await openPage(t, manager, "/settings/targets?month=2027-04");
  await pressButton(page, /^Olivia Owner/);
  await fillFields(page, { "Won value": "5000" });
  await admin.put("/targets", buildTarget(owner));
  await pressButton(page, "Save");
  await waitForText(page, "Changed by someone else");
  await pressButton(page, "Reload");
  await page.locator('input[value="30"]').waitFor();
  assert.equal(await findField(page, "Won value").inputValue(), "5000");
  await pressButton(page, "Save");
  await waitForText(page, "$5,000 won · 30 visits");
});
