import assert from "node:assert/strict";
import { test } from "node:test";
import { sendLogin, sendUserPatch } from "../../apps/backend/testing/account-fixtures.ts";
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

const { server, openPage } = await startBrowserSuite();

/** "Export 1" is on 1 January 2026, and each later one a day after. */
async function createCompanyWithExports() {
  const company = await server.createCompany();
  await server.query(
    company,
    `INSERT INTO audit_entry (category, description, created_at)
     SELECT 'export', 'Export ' || number, date '2025-12-31' + number FROM generate_series(1, 120) number`,
  );
  return company;
}

test("the category and person filters combine, and survive a reload", async (t) => {
  const { admin, owner, guest, colleague } = await createCompanyWithExports();
  await sendLogin(owner, { password: "wrong" });
  await sendLogin(guest);
  await admin.put("/company/rates/EUR", { rate: "1.1" });
  await sendUserPatch(admin, colleague, {
    displayName: "Константин Константинопольский",
    role: "manager",
  });
  const page = await openPage(t, admin, "/settings/audit");
  await waitForText(page, "Set the EUR rate to 1.1");
  await assertAccessible(page, "audit");
  await selectOption(page, "Category", "Sign-ins");
  await selectOption(page, "Person", "Olivia Owner");
  await page.waitForURL(/actorId=/);
  await page.reload();
  await waitForText(page, /^Failed sign-in \(wrong password\)/);
  assert.equal(await findText(page, /^(Signed in|Set the EUR)/).count(), 0);
});

test("the dates filter includes both end days", async (t) => {
  const { admin } = await createCompanyWithExports();
  const page = await openPage(t, admin, "/settings/audit");
  await pressButton(page, "Dates");
  await fillFields(page, { "First day": "2026-01-02", "Last day": "2026-01-03" });
  await assertAccessible(page, "audit-dates");
  await pressButton(page, "Apply");
  await waitForText(page, "Export 2");
  await waitForNoText(page, "Export 120");
  assert.deepEqual((await findText(page, /^Export \d+$/).allInnerTexts()).sort(), [
    "Export 2",
    "Export 3",
  ]);
});

test("scrolling loads every page", async (t) => {
  const { admin } = await createCompanyWithExports();
  const page = await openPage(t, admin, "/settings/audit");
  await findText(page, "Export 118").hover();
  await waitUntil(async () => {
    await page.mouse.wheel(0, 2000);
    return findText(page, "Export 1").isVisible();
  });
  assert.equal(await findText(page, "Export 2").count(), 1);
});
