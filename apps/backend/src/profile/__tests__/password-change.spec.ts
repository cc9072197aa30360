import assert from "node:assert/strict";
import { test } from "node:test";
import {
  countStatuses,
  getAccessCode,
  sendLogin,
  signInAgain,
} from "../../../testing/account-fixtures.ts";
import { TEST_PASSWORD } from "../../../testing/test-company.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

function changePassword(user, newPassword, overrides = {}) {
  return user.send("POST", "/profile/password", {
    currentPassword: TEST_PASSWORD,
    newPassword,
    ...overrides,
  });
}

test("the new password replaces the old one, spaces included", async () => {
  const { owner } = await server.createCompany();
  await changePassword(owner, " pässwörd 密码 ");
  const statuses = [];
  for (const password of [TEST_PASSWORD, "pässwörd 密码", " pässwörd 密码 "]) {
    statuses.push((await sendLogin(owner, { password })).status);
  }
  assert.deepEqual(statuses, [401, 401, 200]);
});

test("a change ends the user's other sessions only", async () => {
  const { owner, colleague } = await server.createCompany();
  const otherDevice = await signInAgain(owner);
  await changePassword(owner, "a new password");
  const codes = await Promise.all([owner, colleague, otherDevice].map(getAccessCode));
  assert.deepEqual(codes, ["ok", "ok", "signed_out"]);
});

for (const [description, password, expected] of [
  ["9 characters", "123456789", /at least 10 characters/],
  ["73 characters", "a".repeat(73), /at most 72/],
  ["25 three-byte characters", "密".repeat(25), /at most 72 bytes/],
  ["72 characters and a space", `${"a".repeat(72)} `, /at most 72 bytes/],
]) {
  test(`a password of ${description} is refused`, async () => {
    const { owner } = await server.createCompany();
    assert.match((await changePassword(owner, password)).body.fields.newPassword, expected);
  });
}

test("a 72-byte password does not match with a suffix", async () => {
  const { owner } = await server.createCompany();
  const password = "密".repeat(24);
  await changePassword(owner, password);
  assert.equal((await sendLogin(owner, { password })).status, 200);
  assert.equal((await sendLogin(owner, { password: `${password}x` })).status, 401);
});

test("a token alone cannot change the password", async () => {
  const { owner } = await server.createCompany();
  const { body } = await changePassword(owner, "a new password", { currentPassword: undefined });
  assert.deepEqual(body.fields, { currentPassword: "Current password is required" });
});

test("parallel guesses of the current password stop at 5", async () => {
  const { owner } = await server.createCompany();
  const statusCounts = await countStatuses(8, (index) =>
    changePassword(owner, "a new password", { currentPassword: `guess ${index}` }),
  );
  assert.deepEqual(statusCounts, { 400: 5, 429: 3 });
});
