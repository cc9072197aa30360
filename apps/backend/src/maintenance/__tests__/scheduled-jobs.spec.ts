import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../../testing/test-server.ts";
import { ScheduledJobsService } from "../scheduled-jobs.service.ts";

const server = await startTestServer({ environment: { LOG_LEVEL: "silent" } });
const jobs = server.app.get(ScheduledJobsService);
const activeIds = [(await server.createCompany()).id, (await server.createCompany()).id].sort();

async function runJob(jobName: string) {
  const companyIds: string[] = [];
  await jobs.runForEachCompany(jobName, async (tenant) => companyIds.push(tenant.companyId));
  return companyIds.sort();
}

test("simultaneous runs of a job process each company once", async () => {
  const runs = await Promise.all([1, 2, 3].map(() => runJob("simultaneous")));
  assert.deepEqual(runs.flat().sort(), activeIds);
});

test("a server whose schedule fires late does not repeat a finished run", async () => {
  await runJob("late");
  assert.deepEqual(await runJob("late"), []);
});

test("the next scheduled run processes every company again", async () => {
  await runJob("recurring");
  server.clock.setTime(new Date(Date.now() + 60_000));
  assert.deepEqual(await runJob("recurring"), activeIds);
});

test("a failure affects one company, which another server can still process", async () => {
  await jobs.runForEachCompany("failing", async ({ companyId }) => {
    if (companyId === activeIds[0]) throw new Error("Simulated failure");
  });
  assert.deepEqual(await runJob("failing"), [activeIds[0]]);
});

test("a job skips a suspended company", async () => {
  const suspended = await server.createCompany();
  await server.query(suspended, "UPDATE company SET subscription_status = 'suspended'");
  assert.deepEqual(await runJob("suspended"), activeIds);
});
