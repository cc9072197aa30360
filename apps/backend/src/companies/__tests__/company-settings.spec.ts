import assert from "node:assert/strict";
import { test } from "node:test";
import { sendCompanyPatch } from "../../../testing/account-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

test("changed settings reach every user's next request", async () => {
  const { admin, owner, code } = await server.createCompany();
  await sendCompanyPatch(admin, { name: " 东方瓷砖 ", timeZone: "asia/kolkata", weekStart: 0 });
  assert.deepEqual((await owner.get("/auth/session")).company, {
    code,
    name: "东方瓷砖",
    timeZone: "Asia/Kolkata",
    weekStart: 0,
    currency: "USD",
  });
});

test("the company's currency cannot be changed", async () => {
  const { admin } = await server.createCompany();
  assert.equal((await sendCompanyPatch(admin, { currency: "EUR" })).body.currency, "USD");
});

for (const timeZone of [
  "Mars/Olympus",
  "CET",
  "+07:00",
  "UTC+7",
  "posix/Europe/Berlin",
  "Factory",
]) {
  test(`the time zone ${timeZone} is refused`, async () => {
    const { admin } = await server.createCompany();
    assert.match((await sendCompanyPatch(admin, { timeZone })).body.fields.timeZone, /known name/);
  });
}

test("every offered time zone works in PostgreSQL and in Intl", async () => {
  const company = await server.createCompany();
  const { timeZones } = await company.admin.get("/company/options");
  assert.ok(timeZones.includes("UTC") && timeZones.includes("Europe/Berlin"));
  await assert.doesNotReject(
    server.query(company, "SELECT now() AT TIME ZONE unnest($1::text[])", [timeZones]),
  );
  for (const timeZone of timeZones) {
    assert.doesNotThrow(() => new Intl.DateTimeFormat("en", { timeZone }));
  }
});

test("a new company needs a known currency and time zone", async () => {
  await assert.rejects(server.createCompany({ currency: "ABC" }), /Currency must be/);
  await assert.rejects(server.createCompany({ timeZone: "Nowhere" }), /Time zone must be/);
});

test("a stale edit answers 409", async () => {
  const { admin } = await server.createCompany();
  const { updatedAt } = await admin.get("/company");
  await sendCompanyPatch(admin, { weekStart: 6 });
  assert.equal((await sendCompanyPatch(admin, { updatedAt, name: "Late" })).status, 409);
});

test("a change touches no other company", async () => {
  const { admin } = await server.createCompany();
  const otherCompany = await server.createCompany();
  await sendCompanyPatch(admin, { name: "Renamed" });
  assert.equal((await otherCompany.owner.get("/company")).name, "Test Supply");
});

test("a manager cannot change settings or rates", async () => {
  const { manager } = await server.createCompany();
  assert.equal((await sendCompanyPatch(manager, { name: "Mine" })).status, 403);
  assert.equal((await manager.send("PUT", "/company/rates/EUR", { rate: "1" })).status, 403);
});
