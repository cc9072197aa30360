import assert from "node:assert/strict";
import { afterEach, test } from "node:test";
import { addDays } from "date-fns/addDays";
import { TEST_PASSWORD } from "../../../testing/test-company.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { PasswordsService } from "../../passwords/passwords.service.ts";

const server = await startTestServer();
afterEach(() => server.clock.resetTime());

function signIn(company, overrides = {}) {
  const login = { companyCode: company.code, account: "olivia.owner", password: TEST_PASSWORD };
  return server.anonymous.send("POST", "/auth/login", { ...login, ...overrides });
}

test("company code and account are trimmed and case-insensitive", async () => {
  const company = await server.createCompany();
  const { body } = await signIn(company, {
    companyCode: ` ${company.code.toUpperCase()} `,
    account: " Olivia.Owner",
  });
  assert.equal(body.user.id, company.owner.id);
});

test("an unknown company code answers company_not_found", async () => {
  const { body } = await signIn({ code: "missing" });
  assert.deepEqual(body, { code: "company_not_found", message: "Company code not found" });
});

test("an unknown account answers wrong_credentials", async () => {
  const { body } = await signIn(await server.createCompany(), { account: "nobody" });
  assert.equal(body.code, "wrong_credentials");
});

test("the password is hashed for an unknown account too", async (t) => {
  const verifyPassword = t.mock.method(server.app.get(PasswordsService), "verifyPassword");
  await signIn(await server.createCompany(), { account: "nobody" });
  assert.equal(verifyPassword.mock.callCount(), 1);
});

test("a lapsed subscription applies from the next request", async () => {
  const company = await server.createCompany();
  await server.query(company, "UPDATE company SET subscription_status = 'expired'");
  assert.equal((await company.owner.send("GET", "/users")).body.code, "subscription_inactive");
});

test("a disabled account is revealed only after the right password", async () => {
  const company = await server.createCompany();
  await server.query(company, "UPDATE app_user SET active = false WHERE id = $1", [
    company.owner.id,
  ]);
  assert.equal((await signIn(company, { password: "wrong" })).body.code, "wrong_credentials");
  assert.equal((await signIn(company)).body.code, "account_disabled");
});

test("an inactive subscription is revealed only after the right password", async () => {
  const company = await server.createCompany();
  await server.query(company, "UPDATE company SET subscription_status = 'suspended'");
  assert.equal((await signIn(company, { password: "wrong" })).body.code, "wrong_credentials");
  assert.equal((await signIn(company)).body.code, "subscription_inactive");
});

test("a missing field gets its own message", async () => {
  const { body } = await signIn({ code: "  " }, { account: 5 });
  assert.deepEqual(body.fields, {
    companyCode: "Company code is required",
    account: "Account must be text",
  });
});

test("a token lasts 30 days from its last use", async () => {
  const { owner } = await server.createCompany();
  const statuses = [];
  for (const dayCount of [29, 58, 89]) {
    server.clock.setTime(addDays(new Date(), dayCount));
    statuses.push((await owner.send("GET", "/auth/session")).status);
  }
  assert.deepEqual(statuses, [200, 200, 401]);
});

test("a token stops working at sign-out", async () => {
  const { owner } = await server.createCompany();
  await owner.post("/auth/logout");
  assert.equal((await owner.send("GET", "/users")).body.code, "signed_out");
});
