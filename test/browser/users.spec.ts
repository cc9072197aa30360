import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getAccessCode,
  sendLogin,
  sendUserPatch,
  setUpTwoStep,
} from "../../apps/backend/testing/account-fixtures.ts";
import { assertAccessible } from "./support/accessibility.ts";
import {
  fillFields,
  findButton,
  pressButton,
  selectOption,
  waitForText,
} from "./support/actions.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const LONG_NAME = "Alexandra Wolfeschlegelsteinhausenbergerdorff-Montgomery de la Fuente 东方瓷砖";

const { server, openPage } = await startBrowserSuite();

test("an administrator finds one of 500 users, whatever the accents", async (t) => {
  const company = await server.createCompany();
  await company.addUser(LONG_NAME, "manager", company.manager);
  await company.addUser("Zoë Straße", "sales");
  await server.query(
    company,
    `INSERT INTO app_user (account, display_name, role, manager_id, active, password_hash)
     SELECT 'rep' || number, 'Rep ' || number, 'sales', $1, number % 100 > 0, ''
     FROM generate_series(1, 492) number`,
    [company.manager.id],
  );
  const page = await openPage(t, company.admin, "/settings/users");
  await waitForText(page, "500 people");
  await assertAccessible(page, "users");
  await fillFields(page, { "Search users": "zoe strasse" });
  await waitForText(page, "1 person");
  await waitForText(page, "Zoë Straße");
  await selectOption(page, "Status", "Deactivated");
  await waitForText(page, "No matches");
});

test("a new user gets a role, a manager and a temporary password", async (t) => {
  const { admin, manager } = await server.createCompany();
  const page = await openPage(t, admin, "/settings/users");
  await pressButton(page, "New user");
  await fillFields(page, {
    Name: LONG_NAME,
    Account: "Mia.Manager",
    "Temporary password": "first password",
  });
  await selectOption(page, "Role", "Manager");
  await selectOption(page, "Manager", "Mia Manager");
  await pressButton(page, "Save");
  await waitForText(page, "This account is already in use");
  await assertAccessible(page, "user-new");
  await fillFields(page, { Account: "alexandra" });
  await pressButton(page, "Save");
  await waitForText(page, "Temporary, until their next sign-in");
  await assertAccessible(page, "user");

  const { user } = (await sendLogin(admin, { account: "alexandra", password: "first password" }))
    .body;
  const { role, managerId } = await admin.get(`/users/${user.id}`);
  assert.deepEqual([role, managerId], ["manager", manager.id]);
});

test("an edit that meets someone else's keeps both changes after Reload", async (t) => {
  const { admin, owner } = await server.createCompany();
  const page = await openPage(t, admin, `/settings/users/${owner.id}`);
  await pressButton(page, "Edit");
  await selectOption(page, "Manager", "No manager");
  await sendUserPatch(admin, owner, { displayName: "Olivia Married" });
  await pressButton(page, "Save");
  await waitForText(page, "Changed by someone else");
  await assertAccessible(page, "user-edit");
  await pressButton(page, "Reload");
  await findButton(page, "Reload").waitFor({ state: "hidden" });
  await pressButton(page, "Save");
  await findButton(page, "Deactivate").waitFor();
  const { displayName, managerId } = await admin.get(`/users/${owner.id}`);
  assert.deepEqual([displayName, managerId], ["Olivia Married", null]);
});

test("a deactivated user's open app returns to Sign-in until they are reactivated", async (t) => {
  const { admin, owner } = await server.createCompany();
  const ownerPage = await openPage(t, owner, "/settings");
  const page = await openPage(t, admin, `/settings/users/${owner.id}`);
  await pressButton(page, "Deactivate");
  await waitForText(page, "There is no work to share out");
  await pressButton(page, "Deactivate");
  await waitForText(ownerPage, "Account disabled");
  await pressButton(page, "Reactivate");
  await findButton(page, "Deactivate").waitFor();
  assert.equal((await sendLogin(owner)).status, 200);
});

test("an administrator resets a password", async (t) => {
  const { admin, owner } = await server.createCompany();
  const page = await openPage(t, admin, `/settings/users/${owner.id}`);
  await pressButton(page, "Reset password");
  await fillFields(page, { "Temporary password": "temporary password" });
  await assertAccessible(page, "user-reset-password");
  await pressButton(page, "Reset password");
  await waitForText(page, "Not signed in on any device");
  assert.equal(await getAccessCode(owner), "signed_out");
});

test("an administrator resets two-step sign-in", async (t) => {
  const { admin, owner } = await server.createCompany();
  await setUpTwoStep(owner);
  const page = await openPage(t, admin, `/settings/users/${owner.id}`);
  await pressButton(page, "Reset two-step sign-in");
  await pressButton(page, "Reset");
  await waitForText(page, "Off");
  assert.equal((await sendLogin(owner)).status, 200);
});

test("a manager who opens an administrator's address is told that it is not theirs", async (t) => {
  const { manager } = await server.createCompany();
  const page = await openPage(t, manager, "/settings/users/new");
  await waitForText(page, "This screen needs the Administrator role");
  assert.equal(await findButton(page, "Save").count(), 0);
});
