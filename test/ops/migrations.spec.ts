import assert from "node:assert/strict";
import { test } from "node:test";
import { listMigrationNames } from "../../apps/backend/src/database/migration-files.ts";
import { applyMigrations } from "../../apps/backend/src/database/migrations.ts";
import { spawnEntryPoint } from "./support/deployment.ts";
import { PostgresCluster } from "./support/postgres-cluster.ts";

function spawnMigrate(databaseUrl: string) {
  return spawnEntryPoint("migrate", { DATABASE_URL: databaseUrl });
}

test("simultaneous runs apply each migration once", async () => {
  const { ownerUrl } = await PostgresCluster.create();
  const runs = await Promise.all([1, 2, 3].map(() => applyMigrations(ownerUrl)));
  assert.deepEqual(runs.flat(), listMigrationNames());
  assert.equal(await spawnMigrate(ownerUrl).readOutput(), "The database is up to date\n");
});

test("an owner without CREATEROLE migrates once it is granted the roles that the error names", async () => {
  const cluster = await PostgresCluster.create();
  await cluster.queryAsSuperuser("ALTER ROLE roundbook NOCREATEROLE");
  const { stderr } = await spawnMigrate(cluster.ownerUrl).result;
  assert.match(
    stderr,
    /^Role "roundbook" cannot create or join roundbook_app and roundbook_system.*\n$/,
  );

  await cluster.queryAsSuperuser(
    "CREATE ROLE roundbook_app ROLE roundbook; CREATE ROLE roundbook_system ROLE roundbook",
  );
  assert.match(await spawnMigrate(cluster.ownerUrl).readOutput(), /^Applied 0000_roles/);
});

test("a database that is not UTF8 is refused", async () => {
  const cluster = await PostgresCluster.create();
  await cluster.queryAsSuperuser(
    "CREATE DATABASE latin OWNER roundbook ENCODING 'LATIN1' TEMPLATE template0",
  );
  const { stderr } = await spawnMigrate(cluster.getUrl("roundbook", "latin")).result;
  assert.match(stderr, /needs .* a UTF8 database, got .* LATIN1/);
});
