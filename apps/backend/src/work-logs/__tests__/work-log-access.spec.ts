import assert from "node:assert/strict";
import { test } from "node:test";
import { respondToEvent } from "../../../testing/event-fixtures.ts";
import { createLoggingScenario } from "../../../testing/logging-scenario.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

const LOG = { summary: "Measured the floor" };

test("the organizer and an invitee may write a log, a manager and a colleague may not", async () => {
  const { owner, guest, manager, colleague, event } = await createLoggingScenario(server);
  const responses = await Promise.all(
    [owner, guest, manager, colleague].map((user) =>
      user.send("POST", `/events/${event.id}/work-logs`, LOG),
    ),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [201, 201, 403, 404],
  );
});

test("an invitee who declined may not write a log", async () => {
  const { guest, event } = await createLoggingScenario(server);
  await respondToEvent(guest, event, "declined");
  assert.equal((await guest.send("POST", `/events/${event.id}/work-logs`, LOG)).status, 403);
});

test("only the author edits or deletes a log", async () => {
  const { owner, admin, colleague, event } = await createLoggingScenario(server);
  const log = await createWorkLog(owner, event);
  const path = `/work-logs/${log.id}`;
  const edit = { ...LOG, updatedAt: log.updatedAt };
  const responses = await Promise.all(
    [admin, colleague].flatMap((user) => [
      user.send("PATCH", path, edit),
      user.send("DELETE", path),
    ]),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [403, 403, 404, 404],
  );
  assert.deepEqual(await owner.get(path), log);
});

test("an invitee reads the event's other logs only until declining", async () => {
  const { owner, guest, event } = await createLoggingScenario(server);
  const log = await createWorkLog(owner, event);
  assert.deepEqual(await guest.getAllItems(`/events/${event.id}/work-logs`), [log]);
  await respondToEvent(guest, event, "declined");
  assert.deepEqual(await guest.getAllItems(`/events/${event.id}/work-logs`), []);
});

test("the logs of a hidden event answer 404", async () => {
  const { owner, colleague, event } = await createLoggingScenario(server);
  await createWorkLog(owner, event);
  assert.equal((await colleague.send("GET", `/events/${event.id}/work-logs`)).status, 404);
});
