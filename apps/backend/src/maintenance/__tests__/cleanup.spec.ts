import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "date-fns/addDays";
import { startTestServer } from "../../../testing/test-server.ts";
import { CleanupService } from "../cleanup.service.ts";

const server = await startTestServer();

function advanceDays(dayCount: number) {
  server.clock.setTime(addDays(server.clock.getTime(), dayCount));
}

async function countRowsAfterCleanup(company: { id: string }, tableName: string) {
  await server.app.get(CleanupService).deleteExpiredRecords();
  return (await server.query(company, `SELECT FROM ${tableName}`)).length;
}

test("expired sessions are deleted and one in use is kept", async () => {
  const company = await server.createCompany();
  advanceDays(2);
  await company.owner.get("/auth/session");
  advanceDays(29);
  assert.equal(await countRowsAfterCleanup(company, "session"), 1);
  await company.owner.get("/auth/session");
});

test("an idempotency record is kept for 90 days", async () => {
  const company = await server.createCompany();
  await company.owner.send(
    "POST",
    "/customers",
    { name: "Acme Tiles" },
    { "idempotency-key": "1" },
  );
  advanceDays(89);
  assert.equal(await countRowsAfterCleanup(company, "idempotent_request"), 1);
  advanceDays(2);
  assert.equal(await countRowsAfterCleanup(company, "idempotent_request"), 0);
});

test("a sign-in throttle is kept until it expires", async () => {
  const company = await server.createCompany();
  const login = { companyCode: company.code, account: "ada.admin", password: "incorrect" };
  await server.anonymous.send("POST", "/auth/login", login);
  assert.notEqual(await countRowsAfterCleanup(company, "sign_in_throttle"), 0);
  advanceDays(2);
  assert.equal(await countRowsAfterCleanup(company, "sign_in_throttle"), 0);
});
