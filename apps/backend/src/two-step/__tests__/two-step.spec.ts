import assert from "node:assert/strict";
import { test } from "node:test";
import {
  countStatuses,
  generateAddress,
  generateTotpCode,
  getAccessCode,
  sendCompanyPatch,
  sendLogin,
  setUpTwoStep,
  signInAgain,
  TRUSTED_PROXY_ENVIRONMENT,
} from "../../../testing/account-fixtures.ts";
import { TEST_PASSWORD } from "../../../testing/test-company.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { findTotpCounter } from "../codes.ts";

const CURRENT_PASSWORD = { currentPassword: TEST_PASSWORD };

const server = await startTestServer({ environment: TRUSTED_PROXY_ENVIRONMENT });

async function createEnrolledCompany() {
  const company = await server.createCompany();
  return { ...company, ...(await setUpTwoStep(company.owner)) };
}

test("the RFC 6238 SHA-1 vector is accepted, also grouped and in full-width digits", () => {
  for (const code of ["287082", "287 082", "２８７０８２"]) {
    assert.equal(findTotpCounter("GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ", code, new Date(59_000)), 1);
  }
});

test("a session keeps its setup secret, which the otpauth link carries", async () => {
  const { owner } = await server.createCompany();
  const { secret } = await owner.post("/profile/two-step/start", CURRENT_PASSWORD);
  const { uri } = await owner.post("/profile/two-step/start", CURRENT_PASSWORD);
  assert.match(uri, /^otpauth:\/\/totp\/Roundbook:olivia\.owner/);
  assert.equal(new URL(uri).searchParams.get("secret"), secret);
});

test("a token alone cannot start, disable or renew two-step sign-in", async () => {
  const { owner } = await createEnrolledCompany();
  for (const action of ["start", "disable", "recovery-codes"]) {
    const { body } = await owner.send("POST", `/profile/two-step/${action}`);
    assert.deepEqual(body.fields, { currentPassword: "Current password is required" });
  }
});

test("a setup with a wrong code leaves sign-in unchanged", async () => {
  const { owner } = await server.createCompany();
  await owner.post("/profile/two-step/start", CURRENT_PASSWORD);
  assert.equal(
    (await owner.send("POST", "/profile/two-step/confirm", { code: "éééééé" })).status,
    400,
  );
  assert.equal((await sendLogin(owner)).status, 200);
});

test("setup ends the sessions that were opened with the password alone", async () => {
  const { owner } = await server.createCompany();
  const otherDevice = await signInAgain(owner);
  await setUpTwoStep(owner);
  assert.equal(await getAccessCode(otherDevice), "signed_out");
});

test("the code is asked for only after the right password", async () => {
  const { owner } = await createEnrolledCompany();
  assert.equal((await sendLogin(owner, { password: "wrong" })).body.code, "wrong_credentials");
  assert.equal((await sendLogin(owner)).body.code, "two_step_code_required");
});

test("an authenticator code works once, also when sent in parallel", async () => {
  const { owner, secret } = await createEnrolledCompany();
  const code = generateTotpCode(secret, 1);
  assert.deepEqual(await countStatuses(4, () => sendLogin(owner, { code })), { 200: 1, 401: 3 });
});

test("the code that confirmed the setup cannot sign in", async () => {
  const { owner } = await server.createCompany();
  const { secret } = await owner.post("/profile/two-step/start", CURRENT_PASSWORD);
  const code = generateTotpCode(secret);
  await owner.post("/profile/two-step/confirm", { code });
  assert.equal((await sendLogin(owner, { code })).body.code, "wrong_two_step_code");
});

test("a recovery code works once, in any letter case", async () => {
  const { owner, recoveryCodes } = await createEnrolledCompany();
  const code = recoveryCodes[3].toUpperCase();
  assert.deepEqual(await countStatuses(3, () => sendLogin(owner, { code })), { 200: 1, 401: 2 });
  assert.equal((await owner.get(`/users/${owner.id}/security`)).recoveryCodeCount, 9);
});

test("recovery codes are not stored in the clear", async () => {
  const company = await createEnrolledCompany();
  const [{ hashes }] = await server.query(
    company,
    "SELECT recovery_code_hashes AS hashes FROM authenticator",
  );
  assert.equal(hashes.filter((value) => /^[0-9a-f]{64}$/.test(value)).length, 10);
});

test("new recovery codes cancel the old ones", async () => {
  const { owner, recoveryCodes } = await createEnrolledCompany();
  await owner.post("/profile/two-step/recovery-codes", CURRENT_PASSWORD);
  assert.equal((await sendLogin(owner, { code: recoveryCodes[0] })).status, 401);
});

test("parallel code guesses from many addresses stop at 5", async () => {
  const { owner, secret } = await createEnrolledCompany();
  const statusCounts = await countStatuses(8, (index) =>
    sendLogin(owner, { code: generateTotpCode(secret, 10 + index) }, generateAddress()),
  );
  assert.deepEqual(statusCounts, { 401: 5, 429: 3 });
  assert.equal((await sendLogin(owner, { code: generateTotpCode(secret, 1) })).status, 429);
});

test("turning it off restores the plain sign-in", async () => {
  const { owner } = await createEnrolledCompany();
  await owner.post("/profile/two-step/disable", CURRENT_PASSWORD);
  assert.equal((await sendLogin(owner)).status, 200);
});

test("an administrator's reset removes the step and signs out the lost phone", async () => {
  const { admin, owner } = await createEnrolledCompany();
  await admin.delete(`/users/${owner.id}/two-step`);
  assert.equal(await getAccessCode(owner), "signed_out");
  assert.equal((await sendLogin(owner)).status, 200);
});

test("when required, requests are refused until it is set up", async () => {
  const { admin, owner } = await server.createCompany();
  await sendCompanyPatch(admin, { requiresTwoStep: true });
  assert.equal(await getAccessCode(owner), "two_step_setup_required");
  await setUpTwoStep(owner);
  assert.equal(await getAccessCode(owner), "ok");
});

test("when required, a socket is refused until it is set up", async (t) => {
  const { admin, owner } = await server.createCompany();
  await sendCompanyPatch(admin, { requiresTwoStep: true });
  await assert.rejects(connectTestSocket(t, owner), /two_step_setup_required/);
});

test("when required, it cannot be turned off", async () => {
  const { admin, owner } = await createEnrolledCompany();
  await sendCompanyPatch(admin, { requiresTwoStep: true });
  assert.equal(
    (await owner.send("POST", "/profile/two-step/disable", CURRENT_PASSWORD)).status,
    403,
  );
});
