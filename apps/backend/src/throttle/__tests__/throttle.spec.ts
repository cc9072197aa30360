import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { addMinutes } from "date-fns/addMinutes";
import {
  countStatuses,
  generateAddress,
  getAccessCode,
  sendLogin,
  sendUserPatch,
  TRUSTED_PROXY_ENVIRONMENT,
} from "../../../testing/account-fixtures.ts";
import { TestUser } from "../../../testing/test-company.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createApp } from "../../http/create-app.ts";
import { PasswordsService } from "../../passwords/passwords.service.ts";
import { Settings } from "../../settings.ts";

const WRONG_PASSWORD = { password: "not the password" };

const server = await startTestServer({ environment: TRUSTED_PROXY_ENVIRONMENT });
afterEach(() => server.clock.resetTime());

const failSignIns = (user, count, address) =>
  countStatuses(count, () => sendLogin(user, WRONG_PASSWORD, address ?? generateAddress()));

const exhaustAddress = (user, address) =>
  countStatuses(110, (index) => sendLogin(user, { companyCode: `missing-${index}` }, address));

test("only 10 of 40 parallel guesses get an answer", async () => {
  const { owner } = await server.createCompany();
  assert.deepEqual(await failSignIns(owner, 40, generateAddress()), { 401: 10, 429: 30 });
});

test("a right guess that was still being hashed at the limit is refused", async (t) => {
  const { owner } = await server.createCompany();
  const address = generateAddress();
  const verifyPassword = t.mock.method(server.app.get(PasswordsService), "verifyPassword");
  verifyPassword.mock.mockImplementationOnce(async () => {
    await failSignIns(owner, 10, address);
    return true;
  });
  assert.equal((await sendLogin(owner, {}, address)).status, 429);
});

test("a block ends 15 minutes after the last failure", async () => {
  const { owner } = await server.createCompany();
  const address = generateAddress();
  await failSignIns(owner, 10, address);
  const statuses = [];
  for (const minuteCount of [13, 16]) {
    server.clock.setTime(addMinutes(new Date(), minuteCount));
    statuses.push((await sendLogin(owner, {}, address)).status);
  }
  assert.deepEqual(statuses, [429, 200]);
});

test("an unknown account is throttled like a real one, whatever its letter case", async () => {
  const { owner } = await server.createCompany();
  const address = generateAddress();
  const statusCounts = await countStatuses(12, (index) =>
    sendLogin(owner, { account: index % 2 ? "nobody" : " NOBODY" }, address),
  );
  assert.deepEqual(statusCounts, { 401: 10, 429: 2 });
});

test("guesses from many addresses stop at 30 for one account", async () => {
  const { owner } = await server.createCompany();
  assert.deepEqual(await failSignIns(owner, 40, undefined), { 401: 30, 429: 10 });
});

test("the addresses of one IPv6 /64 count as one", async () => {
  const { owner } = await server.createCompany();
  const statusCounts = await countStatuses(12, (index) =>
    sendLogin(owner, WRONG_PASSWORD, `2001:db8::${index + 1}`),
  );
  assert.deepEqual(statusCounts, { 401: 10, 429: 2 });
});

test("failures from one address stop at 100 across accounts", async () => {
  const { owner } = await server.createCompany();
  const address = generateAddress();
  assert.deepEqual(await exhaustAddress(owner, address), { 401: 100, 429: 10 });
  assert.equal((await sendLogin(owner, {}, address)).status, 429);
});

test("a stranger's guesses leave a signed-in user signed in", async () => {
  const { owner } = await server.createCompany();
  await failSignIns(owner, 30, undefined);
  assert.equal(await getAccessCode(owner), "ok");
});

test("other people's failures do not block a user at their usual address", async () => {
  const { owner } = await server.createCompany();
  const address = "192.0.2.7";
  await sendLogin(owner, {}, address);
  await failSignIns(owner, 30, undefined);
  await exhaustAddress(owner, address);
  assert.equal((await sendLogin(owner, {}, address)).status, 200);
});

test("50 simultaneous right sign-ins from one address all pass", async () => {
  const { owner, colleague } = await server.createCompany();
  const address = generateAddress();
  const statusCounts = await countStatuses(50, (index) =>
    sendLogin(index % 2 ? owner : colleague, {}, address),
  );
  assert.deepEqual(statusCounts, { 200: 50 });
});

test("an office's mistyped passwords are forgotten at each right one", async () => {
  const company = await server.createCompany();
  const address = generateAddress();
  for (let index = 0; index < 13; index += 1) {
    const user = await company.addUser(`Person ${index}`, "sales");
    await failSignIns(user, 9, address);
    assert.equal((await sendLogin(user, {}, address)).status, 200);
  }
});

test("a password reset lifts the account's block", async () => {
  const { admin, owner } = await server.createCompany();
  const address = generateAddress();
  const temporaryPassword = { password: "temporary password" };
  await failSignIns(owner, 10, address);
  await sendUserPatch(admin, owner, temporaryPassword);
  assert.equal((await sendLogin(owner, temporaryPassword, address)).status, 200);
});

test("two servers share one limit", async (t) => {
  const secondApp = await createApp({ settings: server.app.get(Settings) });
  await secondApp.listen(0, "127.0.0.1");
  t.after(() => {
    secondApp.getHttpServer().closeAllConnections();
    return secondApp.close();
  });
  const { owner } = await server.createCompany();
  const clients = [owner, new TestUser(await secondApp.getUrl(), owner.session)];
  const address = generateAddress();
  const statusCounts = await countStatuses(20, (index) =>
    sendLogin(clients[index % 2], WRONG_PASSWORD, address),
  );
  assert.deepEqual(statusCounts, { 401: 10, 429: 10 });
});
