import assert from "node:assert/strict";
import { test } from "node:test";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { createLoggingScenario } from "../../../testing/logging-scenario.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

async function listAuthorNames(user, query = "") {
  return (await user.getAllItems(`/work-logs${query}`)).map((log) => log.authorName).sort();
}

test("the feed holds the logs of the caller's team only", async () => {
  const { owner, guest, manager, admin, colleague, event } = await createLoggingScenario(server);
  await createWorkLog(owner, event);
  await createWorkLog(guest, event);
  assert.deepEqual(await listAuthorNames(manager), ["Olivia Owner"]);
  assert.deepEqual(await listAuthorNames(admin), ["Gina Guest", "Olivia Owner"]);
  assert.deepEqual(await listAuthorNames(colleague), []);
});

test("the feed filters by author", async () => {
  const { owner, guest, admin, event } = await createLoggingScenario(server);
  await createWorkLog(owner, event);
  await createWorkLog(guest, event);
  assert.deepEqual(await listAuthorNames(admin, `?authorId=${guest.id}`), ["Gina Guest"]);
});

test("an author outside the team answers 403", async () => {
  const { manager, guest } = await server.createCompany();
  assert.equal((await manager.send("GET", `/work-logs?authorId=${guest.id}`)).status, 403);
});

test("the feed omits a customer that the manager may not see", async () => {
  const { guest, otherManager, event } = await createLoggingScenario(server);
  await createWorkLog(guest, event);
  const [log] = await otherManager.getAllItems("/work-logs");
  assert.deepEqual([log.customerId, log.customerName], [null, null]);
});

test("a day runs in the company's time zone, and pages newest first", async () => {
  const { owner, manager } = await server.createCompany({ timeZone: "America/Chicago" });
  const startTimes = [
    "2020-03-31T04:59:00.000Z",
    "2020-03-31T05:00:00.000Z",
    "2020-04-01T04:59:00.000Z",
    "2020-04-01T05:00:00.000Z",
  ];
  for (const startAt of startTimes)
    await createWorkLog(owner, await createEvent(owner, { startAt }));
  const logs = await manager.getAllItems("/work-logs?from=2020-03-31&to=2020-03-31&limit=1");
  assert.deepEqual(
    logs.map((log) => log.occurredAt),
    [startTimes[2], startTimes[1]],
  );
});
