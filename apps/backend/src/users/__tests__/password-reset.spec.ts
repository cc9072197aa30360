import assert from "node:assert/strict";
import { test } from "node:test";
import {
  getAccessCode,
  sendLogin,
  sendUserPatch,
  setUpTwoStep,
  signInAgain,
} from "../../../testing/account-fixtures.ts";
import { queryDatabase } from "../../../testing/postgres-server.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { waitUntil } from "../../../testing/wait-until.ts";
import { RecoveryService } from "../../auth/recovery.service.ts";
import { PasswordsService } from "../../passwords/passwords.service.ts";
import { TwoStepService } from "../../two-step/two-step.service.ts";

const TEMPORARY = { password: "temporary password" };

const server = await startTestServer();

async function signInAfterReset() {
  const { admin, owner } = await server.createCompany();
  await sendUserPatch(admin, owner, TEMPORARY);
  return signInAgain(owner, TEMPORARY);
}

async function hasBlockedStatement() {
  const rows = await queryDatabase(
    server.databaseUrl,
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

test("a reset ends the user's sessions", async () => {
  const { admin, owner } = await server.createCompany();
  await sendUserPatch(admin, owner, TEMPORARY);
  assert.equal(await getAccessCode(owner), "signed_out");
});

test("requests are refused until the temporary password is changed", async () => {
  const user = await signInAfterReset();
  assert.equal(await getAccessCode(user), "password_change_required");
  await user.post("/profile/password", { newPassword: "my own password" });
  assert.equal(await getAccessCode(user), "ok");
});

test("a socket is refused while the password is temporary", async (t) => {
  await assert.rejects(connectTestSocket(t, await signInAfterReset()), /password_change_required/);
});

test("the temporary password cannot be kept", async () => {
  const user = await signInAfterReset();
  const { body } = await user.send("POST", "/profile/password", {
    newPassword: TEMPORARY.password,
  });
  assert.deepEqual(body.fields, { newPassword: "Choose a password other than the current one" });
});

test("an administrator cannot reset their own password", async () => {
  const { admin } = await server.createCompany();
  const { body } = await sendUserPatch(admin, admin, TEMPORARY);
  assert.deepEqual(body.fields, { password: "Change your own password in Profile" });
});

test("a sign-in fails when a reset commits while its password is being hashed", async (t) => {
  const { admin, owner } = await server.createCompany();
  t.mock.method(server.app.get(PasswordsService), "verifyPassword", async () => {
    await sendUserPatch(admin, owner, TEMPORARY);
    return true;
  });
  assert.equal((await sendLogin(owner)).body.code, "wrong_credentials");
});

test("a reset ends a session that was about to be stored", async (t) => {
  const { admin, owner } = await server.createCompany();
  let pendingReset;
  t.mock.method(server.app.get(TwoStepService), "checkCode", async () => {
    pendingReset = sendUserPatch(admin, owner, TEMPORARY);
    await waitUntil(hasBlockedStatement);
    return "not_needed";
  });
  const racingSession = await signInAgain(owner);
  await pendingReset;
  assert.equal(await getAccessCode(racingSession), "signed_out");
});

test("recovery lets in an administrator who lost both password and authenticator", async () => {
  const { admin, code } = await server.createCompany();
  await setUpTwoStep(admin);
  await server.app
    .get(RecoveryService)
    .recoverAdministrator({ companyCode: code, account: "Ada.Admin", ...TEMPORARY });
  assert.equal(
    await getAccessCode(await signInAgain(admin, TEMPORARY)),
    "password_change_required",
  );
});
