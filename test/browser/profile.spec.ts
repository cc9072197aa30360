import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getAccessCode,
  sendLogin,
  sendUserPatch,
} from "../../apps/backend/testing/account-fixtures.ts";
import { ApiClient } from "../../apps/backend/testing/api-client.ts";
import { TEST_PASSWORD } from "../../apps/backend/testing/test-company.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  pressButton,
  signIn,
  waitForNoText,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

test("a user changes their password after mistyping the current one", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/settings/profile");
  await pressButton(page, "Change password");
  await fillFields(page, { "Current password": "a typo", "New password": "my new password" });
  await pressButton(page, "Save");
  await waitForText(page, "This is not your current password");
  await assertAccessible(page, "change-password");
  await fillFields(page, { "Current password": TEST_PASSWORD });
  await pressButton(page, "Save");
  await waitForText(page, "Password changed");
  assert.equal((await sendLogin(owner, { password: "my new password" })).status, 200);
});

test("a user signs out a lost phone", async (t) => {
  const { owner, code } = await server.createCompany();
  const login = { companyCode: code, account: "olivia.owner", password: TEST_PASSWORD };
  const { body } = await server.anonymous.send("POST", "/auth/login", login, {
    "User-Agent": "okhttp/4.12.0",
  });
  const page = await openPage(t, owner, "/settings/profile");
  await waitForText(page, "This device");
  await assertAccessible(page, "profile");
  await pressButton(page, "Sign out Roundbook app on Android");
  await pressButton(page.getByRole("dialog"), "Sign out");
  await waitForNoText(page, "Roundbook app on Android");
  assert.equal(await getAccessCode(new ApiClient(server.url, body.token)), "signed_out");
});

test("sign-out finishes while the server is not answering", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/settings/profile");
  await page.route("**/auth/logout", () => undefined);
  const pendingRequest = page.waitForRequest("**/auth/logout");
  await pressButton(page, "Sign out");
  await findButton(page, "Sign in").waitFor();
  await waitUntil(() => page.evaluate(() => localStorage.getItem("roundbook.token") === null));
  assert.equal((await pendingRequest).failure(), null);
});

test("work queued before a password reset is sent once the new password is chosen", async (t) => {
  const { admin, owner } = await server.createCompany();
  const page = await openPage(t, owner, "/customers");
  await pressButton(page, "New customer");
  await fillFields(page, { Name: "Acme Tiles" });
  await page.context().setOffline(true);
  await pressButton(page, "Save");
  await waitForText(page, /1 change waiting to send/);
  await sendUserPatch(admin, owner, { password: "temporary password" });
  await page.context().setOffline(false);

  await waitForText(page, "This device was signed out. Sign in again.");
  await signIn(page, owner, "temporary password");
  await waitForText(page, "Choose a new password");
  await page.goto("/app/customers");
  await fillFields(page, { "New password": "my own password" });
  await assertAccessible(page, "required-password");
  assert.deepEqual((await admin.get("/customers")).items, []);
  await pressButton(page, "Save password");
  await page.getByRole("tab", { name: "Home", selected: true }).waitFor();
  const customer = await waitUntil(async () => (await admin.get("/customers")).items[0]);
  assert.equal(customer.name, "Acme Tiles");
});
