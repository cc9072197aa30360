import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createEvent } from "../../../testing/event-fixtures.ts";
import {
  createLoggingScenario,
  getHoursAgo,
  getRelativeDate,
} from "../../../testing/logging-scenario.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit, createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

test("a log creates a visit at the event's start and sets lastVisitAt", async () => {
  const { owner, event, listVisits, getLastVisitAt } = await createLoggingScenario(server);
  const log = await createWorkLog(owner, event, { summary: "  Measured the floor  " });
  const visits = await listVisits();
  assert.deepEqual(
    visits.map((visit) => [visit.workLogId, visit.summary, visit.visitedAt, visit.authorName]),
    [[log.id, "Measured the floor", event.startAt, "Olivia Owner"]],
  );
  assert.equal(await getLastVisitAt(), event.startAt);
});

test("a log written before the event's start dates its visit by writtenAt", async () => {
  const { owner, event, getLastVisitAt } = await createLoggingScenario(server);
  const writtenAt = getHoursAgo(5);
  await createWorkLog(owner, event, { writtenAt });
  assert.equal(await getLastVisitAt(), writtenAt);
});

test("a fast device clock is clamped to the server's time", async () => {
  const { owner, customer, getLastVisitAt } = await createLoggingScenario(server);
  const futureEvent = await createEvent(owner, { customerId: customer.id });
  const log = await createWorkLog(owner, futureEvent, { writtenAt: getHoursAgo(-48) });
  assert.equal(await getLastVisitAt(), log.createdAt);
});

test("a log of an event without a customer creates no visit", async () => {
  const company = await server.createCompany();
  await createWorkLog(company.owner, await createEvent(company.owner));
  assert.deepEqual(await server.query(company, "SELECT id FROM visit"), []);
});

test("a log does not move the customer's or the event's updatedAt", async () => {
  const { owner, guest, event, customer } = await createLoggingScenario(server);
  await createWorkLog(guest, event);
  assert.equal((await owner.get(`/customers/${customer.id}`)).updatedAt, customer.updatedAt);
  assert.equal((await owner.get(`/events/${event.id}`)).updatedAt, event.updatedAt);
});

test("invalid fields are named in the refusal", async () => {
  const { owner, event } = await createLoggingScenario(server);
  const invalidLog = { summary: "  ", outcome: "x".repeat(2001), nextStepAt: "2027-02-30" };
  const { body } = await owner.send("POST", `/events/${event.id}/work-logs`, invalidLog);
  assert.deepEqual(Object.keys(body.fields).sort(), ["nextStepAt", "outcome", "summary"]);
});

test("simultaneous repeats of one create store one visit", async () => {
  const { owner, event, listVisits } = await createLoggingScenario(server);
  const id = randomUUID();
  await Promise.all(Array.from({ length: 8 }, () => createWorkLog(owner, event, { id })));
  assert.deepEqual(
    (await listVisits()).map((visit) => visit.id),
    [id],
  );
});

test("a second log with another id answers already_logged and keeps the first", async () => {
  const { owner, event } = await createLoggingScenario(server);
  const log = await createWorkLog(owner, event);
  const path = `/events/${event.id}/work-logs`;
  const { status, body } = await owner.send("POST", path, { id: randomUUID(), summary: "Again" });
  assert.deepEqual([status, body.code], [409, "already_logged"]);
  assert.deepEqual(await owner.getAllItems(path), [log]);
});

test("naming the id of another author's log or of a visit answers 404", async () => {
  const { owner, guest, event, customer } = await createLoggingScenario(server);
  for (const { id } of [await createWorkLog(owner, event), await createVisit(owner, customer)]) {
    const response = await guest.send("POST", `/events/${event.id}/work-logs`, {
      id,
      summary: "x",
    });
    assert.equal(response.status, 404);
  }
});

test("editing a log updates its visit and leaves unnamed fields alone", async () => {
  const { owner, event, listVisits } = await createLoggingScenario(server);
  const { id, updatedAt } = await createWorkLog(owner, event, { outcome: "Interested" });
  const editedLog = await owner.patch(`/work-logs/${id}`, { updatedAt, summary: "Corrected" });
  const [visit] = await listVisits();
  assert.deepEqual(
    [visit.summary, visit.outcome, visit.updatedAt],
    ["Corrected", "Interested", editedLog.updatedAt],
  );
});

test("an edit of an outdated version answers conflict", async () => {
  const { owner, event } = await createLoggingScenario(server);
  const { id, updatedAt } = await createWorkLog(owner, event);
  await owner.patch(`/work-logs/${id}`, { updatedAt, outcome: "First" });
  const { body } = await owner.send("PATCH", `/work-logs/${id}`, { updatedAt, outcome: "Second" });
  assert.equal(body.code, "conflict");
});

test("deleting a log removes its visit and follow-up, and recomputes lastVisitAt", async () => {
  const { owner, event, listVisits, getLastVisitAt } = await createLoggingScenario(server);
  const log = await createWorkLog(owner, event, { nextStepAt: getRelativeDate(3) });
  await owner.delete(`/work-logs/${log.id}`);
  assert.deepEqual(await listVisits(), []);
  assert.deepEqual(await owner.getAllItems("/follow-ups"), []);
  assert.equal(await getLastVisitAt(), null);
});

test("a repeated create does not revive a deleted log", async () => {
  const { owner, event, listVisits } = await createLoggingScenario(server);
  const { id } = await createWorkLog(owner, event);
  await owner.delete(`/work-logs/${id}`);
  await createWorkLog(owner, event, { id });
  assert.deepEqual(await listVisits(), []);
});

test("a new log can replace a deleted one", async () => {
  const { owner, event } = await createLoggingScenario(server);
  await owner.delete(`/work-logs/${(await createWorkLog(owner, event)).id}`);
  const log = await createWorkLog(owner, event);
  assert.deepEqual(await owner.getAllItems(`/events/${event.id}/work-logs`), [log]);
});
