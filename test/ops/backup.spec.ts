// Runs the backup and restore commands of docs/operations.md.
import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import {
  countCompanyRows,
  createSampleRecords,
} from "../../apps/backend/testing/operations-fixtures.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "./support/deployment.ts";
import { PostgresCluster, runPostgresTool } from "./support/postgres-cluster.ts";
import { createTemporaryDirectory, REPOSITORY_ROOT } from "./support/processes.ts";

const source = await createMigratedCluster();
const sourceServer = await ServerProcess.create(source.ownerUrl);
const login = await createCompany(source, "acme");
const admin = await sourceServer.signIn(login);
const otherAdmin = await sourceServer.signIn(await createCompany(source, "other"));
const customerId = await createSampleRecords(admin);
const otherCustomerId = await createSampleRecords(otherAdmin);

const dumpFile = join(createTemporaryDirectory(), "roundbook.dump");
await runPostgresTool("pg_dump", [
  "--role=roundbook_system",
  "--enable-row-security",
  "--format=custom",
  `--file=${dumpFile}`,
  source.ownerUrl,
]);

const target = await PostgresCluster.create();
const rolesFile = join(REPOSITORY_ROOT, "apps/backend/migrations/0000_roles.sql");
await runPostgresTool("psql", ["--set=ON_ERROR_STOP=1", `--file=${rolesFile}`, target.ownerUrl]);
await runPostgresTool("pg_restore", [
  "--single-transaction",
  `--dbname=${target.ownerUrl}`,
  dumpFile,
]);
const targetServer = await ServerProcess.create(target.ownerUrl);

test("the owner's plain pg_dump fails instead of writing an empty backup", () =>
  assert.rejects(runPostgresTool("pg_dump", [source.ownerUrl]), /row-level security/));

test("every company has the same row counts after a restore", async () => {
  for (const user of [admin, otherAdmin]) {
    const { companyId } = (await user.get("/auth/session")).user;
    const restoredCounts = await countCompanyRows(target.getUrl("postgres"), companyId);
    assert.deepEqual(restoredCounts, await countCompanyRows(source.getUrl("postgres"), companyId));
    assert.equal(restoredCounts.customer, 1);
  }
});

test("owners, privileges and policies are the same after a restore", async () => {
  const dumpSchema = async (cluster: PostgresCluster) => {
    const schema = await runPostgresTool("pg_dump", ["--schema-only", cluster.getUrl("postgres")]);
    return schema
      .split("\n")
      .filter((line) => /GRANT|REVOKE|OWNER TO|POLICY|ROW LEVEL/.test(line))
      .sort();
  };
  assert.deepEqual(await dumpSchema(target), await dumpSchema(source));
});

test("an existing token gets the same responses after a restore", async () => {
  const paths = [
    "/customers?q=瓷砖",
    `/customers/${customerId}/visits`,
    "/board",
    "/home",
    "/dashboard?period=month",
    "/users",
  ];
  for (const path of paths) {
    assert.deepEqual(await targetServer.createClient(admin).get(path), await admin.get(path), path);
  }
});

test("another company's record is still refused after a restore", async () => {
  const { status } = await targetServer
    .createClient(admin)
    .send("GET", `/customers/${otherCustomerId}`);
  assert.equal(status, 404);
});

test("a user signs in and writes after a restore", async () => {
  const restoredAdmin = await targetServer.signIn(login);
  await createSampleRecords(restoredAdmin);
  assert.equal((await restoredAdmin.get("/home")).openOpportunities, 2);
});
