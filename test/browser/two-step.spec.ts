import assert from "node:assert/strict";
import { test } from "node:test";
import {
  generateTotpCode,
  sendLogin,
  setUpTwoStep,
} from "../../apps/backend/testing/account-fixtures.ts";
import { TEST_PASSWORD } from "../../apps/backend/testing/test-company.ts";
import { assertAccessible } from "./support/accessibility.ts";
import { fillFields, findText, pressButton, signIn, waitForText } from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();

async function readSecret(page) {
  return (await findText(page, /^([A-Z2-7]{4} ?){8}$/).innerText()).replaceAll(" ", "");
}

async function readRecoveryCodes(page) {
  return (await findText(page, /([0-9a-f]{5}-){3}/).innerText()).split("\n");
}

async function confirmPassword(page, submitLabel) {
  await fillFields(page, { "Current password": TEST_PASSWORD });
  await pressButton(page, submitLabel);
}

const waitForHome = (page) => page.getByRole("tab", { name: "Home", selected: true }).waitFor();

test("a user sets up two-step sign-in in Profile", async (t) => {
  const { owner } = await server.createCompany();
  const page = await openPage(t, owner, "/settings/profile");
  await pressButton(page, "Set up two-step sign-in");
  await confirmPassword(page, "Continue");
  const secret = await readSecret(page);
  await assertAccessible(page, "two-step-setup");
  await fillFields(page, { Code: generateTotpCode(secret) });
  await pressButton(page, "Confirm code");
  const [code] = await readRecoveryCodes(page);
  await assertAccessible(page, "two-step-recovery-codes");
  await pressButton(page, "I have saved them");
  await waitForText(page, "10 left");
  assert.equal((await sendLogin(owner)).body.code, "two_step_code_required");
  assert.equal((await sendLogin(owner, { code })).status, 200);
});

test("sign-in asks for the code, and again after a wrong one", async (t) => {
  const { owner } = await server.createCompany();
  const { secret } = await setUpTwoStep(owner);
  const page = await openPage(t, undefined);
  await signIn(page, owner);
  await fillFields(page, { Code: generateTotpCode(secret, 20) });
  await pressButton(page, "Sign in");
  assert.equal(
    await page.getByRole("alert").innerText(),
    "This code is wrong or has already been used",
  );
  await assertAccessible(page, "two-step-code");
  await fillFields(page, { Code: generateTotpCode(secret, 1) });
  await pressButton(page, "Sign in");
  await waitForHome(page);
});

test("a recovery code signs in", async (t) => {
  const { owner } = await server.createCompany();
  const { recoveryCodes } = await setUpTwoStep(owner);
  const page = await openPage(t, undefined);
  await signIn(page, owner);
  await pressButton(page, "Use a recovery code");
  await fillFields(page, { "Recovery code": recoveryCodes[0] });
  await pressButton(page, "Sign in");
  await waitForHome(page);
  assert.equal((await owner.get(`/users/${owner.id}/security`)).recoveryCodeCount, 9);
});

test("renewed recovery codes can be copied", async (t) => {
  const { owner } = await server.createCompany();
  await setUpTwoStep(owner);
  const page = await openPage(t, owner, "/settings/profile", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await pressButton(page, "Renew recovery codes");
  await assertAccessible(page, "two-step-password");
  await confirmPassword(page, "Continue");
  await pressButton(page, "Copy codes");
  await waitForText(page, "Codes copied");
  const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
  assert.deepEqual(clipboardText.split("\n"), await readRecoveryCodes(page));
});

test("a user turns two-step sign-in off", async (t) => {
  const { owner } = await server.createCompany();
  await setUpTwoStep(owner);
  const page = await openPage(t, owner, "/settings/profile");
  await pressButton(page, "Turn off two-step sign-in");
  await confirmPassword(page, "Turn off");
  await waitForText(page, /^Off\./);
  assert.equal((await sendLogin(owner)).status, 200);
});

test("requiring two-step sign-in leads an open app through setup, and stores no secret", async (t) => {
  const { admin, owner } = await server.createCompany();
  const page = await openPage(t, owner, "/settings");
  const adminPage = await openPage(t, admin, "/settings/company");
  await pressButton(adminPage, "Require");
  await pressButton(adminPage.getByRole("dialog"), "Require");
  await waitForText(adminPage, "Set up two-step sign-in");

  const secret = await readSecret(page);
  await assertAccessible(page, "required-two-step");
  await page.reload();
  await fillFields(page, { Code: generateTotpCode(secret, 1) });
  await pressButton(page, "Confirm code");
  const [recoveryCode] = await readRecoveryCodes(page);
  await pressButton(page, "I have saved them");
  await waitForHome(page);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  assert.doesNotMatch(storedText, new RegExp(`${secret}|${recoveryCode}`));
});
