import assert from "node:assert/strict";
import { test } from "node:test";
import { sendCompanyPatch, sendLogin, sendUserPatch } from "../../../testing/account-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

async function listDescriptions(admin, query) {
  const entries = await admin.getAllItems(`/audit-entries?${query}`);
  return entries.map(({ actorName, description }) => `${actorName}: ${description}`);
}

test("sign-ins and failures are listed newest first, without the typed text", async () => {
  const { admin, owner } = await server.createCompany();
  await sendLogin(owner, { account: "a password in the wrong field" });
  await sendLogin(owner, { password: "a near miss" });
  await sendLogin(owner);
  await sendUserPatch(admin, owner, { active: false });
  await sendLogin(owner);
  assert.deepEqual(await listDescriptions(admin, "category=sign_in"), [
    "Olivia Owner: Failed sign-in (account disabled) from 127.0.0.1",
    "Olivia Owner: Signed in from 127.0.0.1",
    "Olivia Owner: Failed sign-in (wrong password) from 127.0.0.1",
    "null: Failed sign-in (unknown account) from 127.0.0.1",
  ]);
});

test("a role change names both roles", async () => {
  const { admin, owner } = await server.createCompany();
  await sendUserPatch(admin, owner, { role: "manager" });
  assert.deepEqual(await listDescriptions(admin, "category=user"), [
    "Ada Admin: Changed the role of Olivia Owner from Salesperson to Manager",
  ]);
});

test("a settings change names only what changed", async () => {
  const { admin } = await server.createCompany();
  await sendCompanyPatch(admin, { timeZone: "Europe/Berlin", weekStart: 1 });
  assert.deepEqual(await listDescriptions(admin, "category=settings"), [
    "Ada Admin: Changed the time zone from UTC to Europe/Berlin",
  ]);
});

test("a refused change leaves no entry", async () => {
  const { admin } = await server.createCompany();
  await sendUserPatch(admin, admin, { displayName: "Renamed", active: false });
  assert.deepEqual(await listDescriptions(admin, "category=user"), []);
});

test("the person filter keeps only that person's entries", async () => {
  const { admin, owner, guest } = await server.createCompany();
  await owner.post("/auth/logout");
  await guest.post("/auth/logout");
  assert.deepEqual(await listDescriptions(admin, `actorId=${guest.id}`), [
    "Gina Guest: Signed out",
  ]);
});

test("dates include both end days in the company's time zone", async () => {
  const company = await server.createCompany({ timeZone: "America/Chicago" });
  const times = [
    "2026-03-01T05:59Z",
    "2026-03-01T06:00Z",
    "2026-04-01T04:59Z",
    "2026-04-01T05:00Z",
  ];
  await server.query(
    company,
    `INSERT INTO audit_entry (category, description, created_at)
     SELECT 'export', time, time::timestamptz FROM unnest($1::text[]) time`,
    [times],
  );
  const { items } = await company.admin.get("/audit-entries?from=2026-03-01&to=2026-03-31");
  assert.deepEqual(
    items.map((entry) => entry.description),
    [times[2], times[1]],
  );
});

test("paging reaches entries with one timestamp exactly once", async () => {
  const company = await server.createCompany();
  await server.query(
    company,
    `INSERT INTO audit_entry (category, description, created_at)
     SELECT 'import', number, now() FROM generate_series(1, 25) number`,
  );
  const descriptions = await listDescriptions(company.admin, "category=import&limit=4");
  assert.deepEqual([descriptions.length, new Set(descriptions).size], [25, 25]);
});

test("a manager cannot read the trail", async () => {
  const { manager } = await server.createCompany();
  assert.equal((await manager.send("GET", "/audit-entries")).status, 403);
});

for (const statement of [
  "UPDATE audit_entry SET description = ''",
  "DELETE FROM audit_entry",
  "TRUNCATE audit_entry",
]) {
  test(`PostgreSQL refuses the server's role: ${statement}`, async () => {
    await assert.rejects(
      server.query(await server.createCompany(), statement),
      /permission denied/,
    );
  });
}
