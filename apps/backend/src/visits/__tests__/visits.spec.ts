import assert from "node:assert/strict";
import { test } from "node:test";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { createLoggingScenario, getHoursAgo } from "../../../testing/logging-scenario.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit, createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

test("visits page newest first, each once, also when times are equal", async () => {
  const { owner, customer } = await createLoggingScenario(server);
  const [newest, middle, oldest] = [1, 2, 3].map(getHoursAgo);
  for (const visitedAt of [middle, oldest, newest, middle])
    await createVisit(owner, customer, { visitedAt });
  const visits = await owner.getAllItems(`/customers/${customer.id}/visits?limit=2`);
  assert.deepEqual(
    visits.map(({ visitedAt }) => visitedAt),
    [newest, middle, middle, oldest],
  );
  assert.equal(new Set(visits.map(({ id }) => id)).size, 4);
});

test("a future time is clamped on create and on edit", async () => {
  const { owner, customer } = await createLoggingScenario(server);
  const visitedAt = getHoursAgo(-5);
  const visit = await createVisit(owner, customer, { visitedAt });
  const editedVisit = await owner.patch(`/visits/${visit.id}`, {
    visitedAt,
    updatedAt: visit.updatedAt,
  });
  assert.ok(Date.parse(visit.visitedAt) <= Date.now());
  assert.ok(Date.parse(editedVisit.visitedAt) <= Date.now());
});

test("moving the latest visit back recomputes lastVisitAt", async () => {
  const { owner, customer, getLastVisitAt } = await createLoggingScenario(server);
  const earlierVisit = await createVisit(owner, customer, { visitedAt: getHoursAgo(5) });
  const { id, updatedAt } = await createVisit(owner, customer);
  await owner.patch(`/visits/${id}`, { updatedAt, visitedAt: getHoursAgo(9) });
  assert.equal(await getLastVisitAt(), earlierVisit.visitedAt);
});

test("lastVisitAt is right after simultaneous creates and deletes", async () => {
  const { owner, guest, customer, getLastVisitAt } = await createLoggingScenario(server);
  const times = Array.from({ length: 12 }, (_, index) => getHoursAgo(index + 1));
  const deletedVisits = await Promise.all(times.map(() => createVisit(owner, customer)));
  await Promise.all(
    times.flatMap((visitedAt, index) => [
      createVisit(guest, customer, { visitedAt }),
      owner.delete(`/visits/${deletedVisits[index].id}`),
    ]),
  );
  assert.equal(await getLastVisitAt(), times[0]);
});

test("a repeated create does not revive a deleted visit", async () => {
  const { owner, customer, listVisits } = await createLoggingScenario(server);
  const { id } = await createVisit(owner, customer);
  await owner.delete(`/visits/${id}`);
  await createVisit(owner, customer, { id });
  assert.deepEqual(await listVisits(), []);
});

test("naming the id of another author's visit answers 404", async () => {
  const { owner, guest, customer } = await createLoggingScenario(server);
  const visit = await createVisit(owner, customer);
  assert.equal((await guest.send("POST", `/customers/${customer.id}/visits`, visit)).status, 404);
});

test("only the author edits or deletes a visit", async () => {
  const { owner, manager, colleague, customer } = await createLoggingScenario(server);
  const visit = await createVisit(owner, customer);
  const path = `/visits/${visit.id}`;
  const edit = { summary: "Changed", updatedAt: visit.updatedAt };
  const responses = await Promise.all(
    [manager, colleague].flatMap((user) => [
      user.send("PATCH", path, edit),
      user.send("DELETE", path),
    ]),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [403, 403, 404, 404],
  );
  assert.deepEqual(await owner.get(path), visit);
});

test("of two simultaneous edits of one version, one conflicts", async () => {
  const { owner, customer } = await createLoggingScenario(server);
  const { id, updatedAt } = await createVisit(owner, customer);
  const responses = await Promise.all(
    ["First", "Second"].map((summary) =>
      owner.send("PATCH", `/visits/${id}`, { summary, updatedAt }),
    ),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test("editing a log's visit edits the log", async () => {
  const { owner, event } = await createLoggingScenario(server);
  const { id, updatedAt } = await createWorkLog(owner, event);
  const visit = await owner.patch(`/visits/${id}`, { updatedAt, summary: "Corrected" });
  const log = await owner.get(`/work-logs/${id}`);
  assert.deepEqual([visit.summary, log.summary], ["Corrected", "Corrected"]);
});

test("a log's visit keeps the time of its event", async () => {
  const { owner, event } = await createLoggingScenario(server);
  const { id, updatedAt } = await createWorkLog(owner, event);
  const { body } = await owner.send("PATCH", `/visits/${id}`, {
    updatedAt,
    visitedAt: getHoursAgo(9),
  });
  assert.deepEqual(body.fields, { visitedAt: "This visit takes its time from its event" });
});

test("deleting a log's visit deletes the log", async () => {
  const { owner, event } = await createLoggingScenario(server);
  await owner.delete(`/visits/${(await createWorkLog(owner, event)).id}`);
  assert.deepEqual(await owner.getAllItems(`/events/${event.id}/work-logs`), []);
});

test("a visit omits an event that its reader may not see", async () => {
  const { owner, guest, customer } = await createLoggingScenario(server);
  await createWorkLog(owner, await createEvent(owner, { customerId: customer.id }));
  const [visit] = await guest.getAllItems(`/customers/${customer.id}/visits`);
  assert.deepEqual([visit.eventId, visit.eventTitle], [null, null]);
});
