import assert from "node:assert/strict";
import { test } from "node:test";
import { createMigratedCluster, spawnEntryPoint } from "./support/deployment.ts";
import { findFreePort } from "./support/processes.ts";

const cluster = await createMigratedCluster();

async function assertRefusesToStart(environment: NodeJS.ProcessEnv, expectedMessage: RegExp) {
  const defaults = { DATABASE_URL: cluster.ownerUrl, LISTEN_ADDRESS: "127.0.0.1", PORT: "0" };
  const { exitCode, stdout, stderr } = await spawnEntryPoint("main", {
    ...defaults,
    ...environment,
  }).result;
  const output = stdout + stderr;
  assert.equal(exitCode, 1);
  assert.match(output, /^.+\n$/);
  assert.match(output, expectedMessage);
  assert.ok(!output.includes(cluster.ownerPassword));
}

for (const [name, value] of [
  ["DATABASE_URL", ""],
  ["DATABASE_URL", `postgres://roundbook:${cluster.ownerPassword}@127.0.0.1:port/roundbook`],
  ["PORT", "http"],
  ["LOG_LEVEL", "loud"],
  ["TRUSTED_PROXIES", "true"],
  ["CORS_ORIGINS", "*"],
] as const) {
  test(`${value ? "an invalid" : "a missing"} ${name} is refused in one line`, () =>
    assertRefusesToStart({ [name]: value }, new RegExp(name)));
}

test("an unreachable database is refused in one line", async () => {
  const DATABASE_URL = `postgres://roundbook:${cluster.ownerPassword}@127.0.0.1:${await findFreePort()}/roundbook`;
  await assertRefusesToStart({ DATABASE_URL }, /Cannot connect .* ECONNREFUSED/);
});

test("an unmigrated database is refused in one line", () =>
  assertRefusesToStart(
    { DATABASE_URL: cluster.getUrl("roundbook", "postgres") },
    /npm run migrate/,
  ));

test("a database that lacks one migration is refused in one line", async (context) => {
  const renameMigration = (from: string, to: string) =>
    cluster.queryAsSuperuser("UPDATE schema_migration SET name = $2 WHERE name = $1", [from, to]);
  await renameMigration("0015_operations", "renamed");
  context.after(() => renameMigration("renamed", "0015_operations"));
  await assertRefusesToStart({}, /lacks migration 0015_operations/);
});

test("a role outside roundbook_app is refused in one line", async () => {
  await cluster.queryAsSuperuser("CREATE ROLE outsider LOGIN");
  await assertRefusesToStart(
    { DATABASE_URL: cluster.getUrl("outsider") },
    /member of roundbook_app/,
  );
});

test("a role that bypasses row-level security is refused in one line", async (context) => {
  await cluster.queryAsSuperuser("ALTER ROLE roundbook_app BYPASSRLS");
  context.after(() => cluster.queryAsSuperuser("ALTER ROLE roundbook_app NOBYPASSRLS"));
  await assertRefusesToStart({}, /Row-level security/);
});

test("a role that can read every company is refused in one line", async (context) => {
  await cluster.queryAsSuperuser("GRANT roundbook_system TO roundbook_app");
  context.after(() => cluster.queryAsSuperuser("REVOKE roundbook_system FROM roundbook_app"));
  await assertRefusesToStart({}, /Row-level security/);
});

test("a table without row-level security is refused in one line", async (context) => {
  await cluster.queryAsSuperuser("ALTER TABLE visit DISABLE ROW LEVEL SECURITY");
  context.after(() => cluster.queryAsSuperuser("ALTER TABLE visit ENABLE ROW LEVEL SECURITY"));
  await assertRefusesToStart({}, /Row-level security .* visit/);
});
