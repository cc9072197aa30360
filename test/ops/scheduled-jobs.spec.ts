import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "date-fns/addDays";
import { createCompany, createMigratedCluster } from "./support/deployment.ts";
import { REPOSITORY_ROOT, TestProcess } from "./support/processes.ts";

const cluster = await createMigratedCluster();
await createCompany(cluster, "acme");

async function fireJobsOnTwoServers(time: Date) {
  const commandArguments = [
    "--import",
    "@swc-node/register/esm-register",
    "test/ops/support/fire-cron-jobs.ts",
    time.toISOString(),
  ];
  const options = { cwd: REPOSITORY_ROOT, env: { DATABASE_URL: cluster.ownerUrl } };
  const results = await Promise.all(
    [1, 2].map(() => new TestProcess(process.execPath, commandArguments, options).result),
  );
  for (const { exitCode, stderr } of results)
    assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: "" });
}

test("two servers run a scheduled job once each time it is due", async () => {
  // The cleanup is idempotent, so only a trigger can tell one run from two.
  await cluster.queryAsSuperuser(`
    CREATE TABLE cleanup_run ();
    CREATE FUNCTION record_cleanup_run() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER
      AS 'BEGIN INSERT INTO cleanup_run DEFAULT VALUES; RETURN NULL; END';
    CREATE TRIGGER record_cleanup_run AFTER DELETE ON idempotent_request EXECUTE FUNCTION record_cleanup_run()`);

  for (const expectedRunCount of [1, 2]) {
    await fireJobsOnTwoServers(addDays(new Date(), expectedRunCount));
    assert.equal((await cluster.queryAsSuperuser("TABLE cleanup_run")).length, expectedRunCount);
  }
});
