import assert from "node:assert/strict";
import { test } from "node:test";
import { getAccessCode, sendLogin, signInAgain } from "../../../testing/account-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { DatabaseService } from "../../database/database.service.ts";
import { UsersService } from "../../users/users.service.ts";

const server = await startTestServer();

async function getCurrentDevice(user) {
  const devices = await user.getAllItems(`/users/${user.id}/devices?limit=1`);
  return devices.find((device) => device.isCurrent);
}

test("a user signs out one device and keeps the other", async () => {
  const { owner } = await server.createCompany();
  const lostPhone = await signInAgain(owner);
  await owner.delete(`/users/${owner.id}/devices/${(await getCurrentDevice(lostPhone)).id}`);
  assert.deepEqual(
    [await getAccessCode(owner), await getAccessCode(lostPhone)],
    ["ok", "signed_out"],
  );
});

test("signing out all devices keeps the one that asked", async () => {
  const { owner } = await server.createCompany();
  await signInAgain(owner);
  await owner.delete(`/users/${owner.id}/devices`);
  const { items } = await owner.get(`/users/${owner.id}/devices`);
  assert.deepEqual(
    items.map((device) => device.isCurrent),
    [true],
  );
});

test("an administrator signs out anyone's device", async () => {
  const { admin, owner } = await server.createCompany();
  await admin.delete(`/users/${owner.id}/devices/${(await getCurrentDevice(owner)).id}`);
  assert.equal(await getAccessCode(owner), "signed_out");
});

test("a manager and another company's administrator get 404", async () => {
  const { manager, owner } = await server.createCompany();
  for (const user of [manager, (await server.createCompany()).admin]) {
    assert.equal((await user.send("GET", `/users/${owner.id}/devices`)).status, 404);
    assert.equal((await user.send("GET", `/users/${owner.id}/security`)).status, 404);
    assert.equal((await user.send("DELETE", `/users/${owner.id}/devices`)).status, 404);
  }
});

test("a colleague's device id under one's own user answers 404", async () => {
  const { colleague, owner } = await server.createCompany();
  const path = `/users/${colleague.id}/devices/${(await getCurrentDevice(owner)).id}`;
  assert.equal((await colleague.send("DELETE", path)).status, 404);
});

test("an expired session is not listed", async () => {
  const company = await server.createCompany();
  await server.query(
    company,
    "UPDATE session SET last_used_at = now() - interval '31 days' WHERE user_id = $1",
    [company.owner.id],
  );
  assert.deepEqual((await company.admin.get(`/users/${company.owner.id}/devices`)).items, []);
});

test("signing out a device clears the push token", async () => {
  const company = await server.createCompany();
  const userIds = [company.owner.id];
  await server.query(company, "UPDATE app_user SET push_token = 'token' WHERE id = $1", userIds);
  await company.admin.delete(`/users/${company.owner.id}/devices`);
  const rows = await server.query(
    company,
    "SELECT push_token FROM app_user WHERE id = $1",
    userIds,
  );
  assert.deepEqual(rows, [{ push_token: null }]);
});

test("a push token belongs only to the last user who registered it", async () => {
  const company = await server.createCompany();
  for (const { token } of [company.owner, company.guest]) {
    await server.app
      .get(DatabaseService)
      .runAsSession(token, (caller) => server.app.get(UsersService).setPushToken(caller, "token"));
  }
  const rows = await server.query(company, "SELECT id FROM app_user WHERE push_token IS NOT NULL");
  assert.deepEqual(rows, [{ id: company.guest.id }]);
});

test("a forwarded address is ignored without a trusted proxy", async () => {
  const { owner } = await server.createCompany();
  await sendLogin(owner, {}, "192.0.2.1");
  const { items } = await owner.get(`/users/${owner.id}/devices`);
  assert.equal(items[0].address, "127.0.0.1");
});
