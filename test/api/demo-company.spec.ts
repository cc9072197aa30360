import assert from "node:assert/strict";
import { test } from "node:test";
import { ApiClient } from "../../apps/backend/testing/api-client.ts";
import { startTestServer } from "../../apps/backend/testing/test-server.ts";
import { loadDemoCompanies } from "../../dev/demo/load-demo.ts";
import {
  ADMIN,
  DEMO_COMPANY,
  DEMO_PASSWORD,
  LEAVER_ACCOUNT,
  SUSPENDED_COMPANY,
} from "../../dev/demo/test-logins.ts";

const server = await startTestServer();
await loadDemoCompanies(server.databaseUrl);

async function signIn(companyCode: string, account: string) {
  const login = { companyCode, account, password: DEMO_PASSWORD };
  return (await server.anonymous.send("POST", "/auth/login", login)).body;
}

for (const path of [
  "/attention",
  "/watch-list",
  "/invitations",
  "/notices",
  "/follow-ups?view=overdue",
  "/follow-ups?view=today",
  "/follow-ups?view=upcoming",
  "/opportunities",
]) {
  test(`the demo salesperson has items at ${path}`, async () => {
    const { token } = await signIn(DEMO_COMPANY.code, "m.okafor");
    assert.notDeepEqual((await new ApiClient(server.url, token).get(path)).items, []);
  });
}

test("the demo salesperson has a handover, a pool return and a pool warning", async () => {
  const { token } = await signIn(DEMO_COMPANY.code, "m.okafor");
  const { items } = await new ApiClient(server.url, token).get("/notices");
  assert.deepEqual(
    new Set(items.map(({ kind }) => kind)),
    new Set(["handover", "pool_return", "pool_warning"]),
  );
});

test("the demo salesperson has a win and a loss this month", async () => {
  const { token } = await signIn(DEMO_COMPANY.code, "m.okafor");
  const { winRate } = await new ApiClient(server.url, token).get("/dashboard?period=month");
  assert.ok(winRate > 0 && winRate < 1, `winRate is ${winRate}`);
});

test("the demo leaver is disabled", async () => {
  assert.equal((await signIn(DEMO_COMPANY.code, LEAVER_ACCOUNT)).code, "account_disabled");
});

test("the suspended demo company is refused", async () => {
  assert.equal((await signIn(SUSPENDED_COMPANY.code, ADMIN.account)).code, "subscription_inactive");
});
