import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_PASSWORD } from "../../apps/backend/testing/test-company.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findField,
  pressButton,
  selectTab,
  signIn,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

test("acceptance check 1: a wrong company code stays on Sign-in with its message", async (t) => {
  const page = await openPage(t, undefined);
  await fillFields(page, {
    "Company code": "missing",
    Account: "olivia.owner",
    Password: TEST_PASSWORD,
  });
  await pressButton(page, "Sign in");
  await waitForText(page, "Company code not found");
  assert.equal(new URL(page.url()).pathname, "/app/sign-in");
  await assertAccessible(page, "sign-in");
});

test("a wrong password shows its message", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, undefined);
  await signIn(page, owner, "not the password");
  assert.equal(await page.getByRole("alert").innerText(), "Wrong account or password");
});

test("a disabled account shows its message", async (t) => {
  const company = await server.createCompany();
  await server.query(company, "UPDATE app_user SET active = false WHERE id = $1", [
    company.owner.id,
  ]);
  const page = await openPage(t, undefined);
  await signIn(page, company.owner);
  assert.equal(await page.getByRole("alert").innerText(), "Account disabled");
});

test("an inactive subscription shows its message", async (t) => {
  const company = await server.createCompany();
  await server.query(company, "UPDATE company SET subscription_status = 'expired'");
  const page = await openPage(t, undefined);
  await signIn(page, company.owner);
  assert.equal(await page.getByRole("alert").innerText(), "Subscription inactive");
});

test("after sign-out the company code and account are remembered, and the password is not", async (t) => {
  const company = await server.createCompany();
  const page = await openPage(t, undefined);
  await signIn(page, company.admin);
  await selectTab(page, "More");
  await assertAccessible(page, "more");
  await pressButton(page, "Settings");
  await assertAccessible(page, "settings");
  await pressButton(page, "Sign out");
  await page.locator(`input[value="${company.code}"]`).waitFor();
  assert.equal(await findField(page, "Account").inputValue(), "ada.admin");
  assert.ok(!(await page.evaluate(() => JSON.stringify(localStorage))).includes(TEST_PASSWORD));
});
