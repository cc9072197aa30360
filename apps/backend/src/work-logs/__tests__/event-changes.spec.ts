import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { createEvent, updateEvent } from "../../../testing/event-fixtures.ts";
import {
  createLoggingScenario,
  getHoursAgo,
  getRelativeDate,
} from "../../../testing/logging-scenario.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

test("moving an event earlier moves its log's visit", async () => {
  const { owner, event, getLastVisitAt } = await createLoggingScenario(server);
  await createWorkLog(owner, event);
  const startAt = getHoursAgo(30);
  await updateEvent(owner, event, { startAt });
  assert.equal(await getLastVisitAt(), startAt);
});

test("moving an event into the future dates the visit by writtenAt", async () => {
  const { owner, event, getLastVisitAt } = await createLoggingScenario(server);
  const log = await createWorkLog(owner, event);
  await updateEvent(owner, event, { startAt: getHoursAgo(-24), endAt: getHoursAgo(-25) });
  assert.equal(await getLastVisitAt(), log.writtenAt);
});

test("changing an event's customer moves the visit and the follow-up", async () => {
  const { owner, event, getLastVisitAt } = await createLoggingScenario(server);
  await createWorkLog(owner, event, { nextStepAt: getRelativeDate(3) });
  const newCustomer = await createCustomer(owner, { name: "Bergmann Bau" });
  await updateEvent(owner, event, { customerId: newCustomer.id });
  assert.deepEqual(
    [await getLastVisitAt(), await getLastVisitAt(newCustomer)],
    [null, event.startAt],
  );
  assert.equal((await owner.getAllItems("/follow-ups"))[0].customerName, "Bergmann Bau");
});

test("a log has a visit exactly while its event has a customer", async () => {
  const { owner, event, customer, listVisits } = await createLoggingScenario(server);
  const { id } = await createWorkLog(owner, event);
  await updateEvent(owner, event, { customerId: null });
  assert.deepEqual(await listVisits(), []);
  await updateEvent(owner, event, { customerId: customer.id });
  assert.deepEqual(
    (await listVisits()).map((visit) => visit.id),
    [id],
  );
});

test("a change to the event does not make an edit of its log conflict", async () => {
  const { owner, guest, event } = await createLoggingScenario(server);
  const { id, updatedAt } = await createWorkLog(guest, event);
  await updateEvent(owner, event, { startAt: getHoursAgo(30) });
  const response = await guest.send("PATCH", `/work-logs/${id}`, { updatedAt, summary: "Edited" });
  assert.equal(response.status, 200);
});

test("a log that races a change of customer lands on the new customer", async () => {
  const { owner, customer, getLastVisitAt } = await createLoggingScenario(server);
  const newCustomer = await createCustomer(owner, { name: "Bergmann Bau" });
  for (let hourCount = 15; hourCount > 0; hourCount--) {
    const event = await createEvent(owner, {
      customerId: customer.id,
      startAt: getHoursAgo(hourCount),
    });
    await Promise.all([
      owner.patch(`/events/${event.id}`, {
        updatedAt: event.updatedAt,
        customerId: newCustomer.id,
      }),
      createWorkLog(owner, event),
    ]);
    assert.deepEqual(
      [await getLastVisitAt(), await getLastVisitAt(newCustomer)],
      [null, event.startAt],
    );
  }
});
