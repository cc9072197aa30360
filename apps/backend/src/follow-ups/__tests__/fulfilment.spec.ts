import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { createLoggingScenario } from "../../../testing/logging-scenario.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit, createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

// The follow-up is due on 10 March in Bangkok, which is UTC+7.
const DUE_DAY_START = "2020-03-09T17:00:00.000Z";
const BEFORE_DUE_DAY = "2020-03-09T16:59:00.000Z";

async function createPromise(owner, customer, startAt = "2020-03-01T03:00:00.000Z") {
  const event = await createEvent(owner, { customerId: customer.id, startAt });
  return createWorkLog(owner, event, { nextStepAt: "2020-03-10" });
}

async function createPromiseScenario() {
  const scenario = await createLoggingScenario(server, { timeZone: "Asia/Bangkok" });
  return { ...scenario, log: await createPromise(scenario.owner, scenario.customer) };
}

async function countOpen(user) {
  return (await user.getAllItems("/follow-ups")).length;
}

test("its owner's visit on its date, in the company's time zone, completes it", async () => {
  const { owner, customer } = await createPromiseScenario();
  await createVisit(owner, customer, { visitedAt: DUE_DAY_START });
  assert.equal(await countOpen(owner), 0);
});

test("its owner's later work log at that customer completes it", async () => {
  const { owner, event } = await createPromiseScenario();
  await createWorkLog(owner, event);
  assert.equal(await countOpen(owner), 0);
});

test("a visit before its date leaves it open", async () => {
  const { owner, customer } = await createPromiseScenario();
  await createVisit(owner, customer, { visitedAt: BEFORE_DUE_DAY });
  assert.equal(await countOpen(owner), 1);
});

test("someone else's visit leaves it open", async () => {
  const { owner, guest, customer } = await createPromiseScenario();
  await createVisit(guest, customer);
  assert.equal(await countOpen(owner), 1);
});

test("a visit to another customer leaves it open", async () => {
  const { owner } = await createPromiseScenario();
  await createVisit(owner, await createCustomer(owner));
  assert.equal(await countOpen(owner), 1);
});

test("the log's own visit and an earlier one that day leave it open", async () => {
  const { owner, customer } = await createLoggingScenario(server);
  await createVisit(owner, customer, { visitedAt: "2020-03-10T09:00:00.000Z" });
  await createPromise(owner, customer, "2020-03-10T14:00:00.000Z");
  assert.equal(await countOpen(owner), 1);
});

test("a later visit completes it even when the log arrives second", async () => {
  const { owner, customer } = await createLoggingScenario(server);
  await createVisit(owner, customer);
  await createPromise(owner, customer);
  assert.equal(await countOpen(owner), 0);
});

test("logging its own event completes it, even before its date", async () => {
  const { owner, log } = await createPromiseScenario();
  const followUpEvent = await createEvent(owner, { followUpId: log.id, startAt: BEFORE_DUE_DAY });
  assert.equal(await countOpen(owner), 1);
  await createWorkLog(owner, followUpEvent);
  assert.equal(await countOpen(owner), 0);
});

test("deleting the log of its own event reopens it", async () => {
  const { owner, log } = await createPromiseScenario();
  const { id } = await createWorkLog(owner, await createEvent(owner, { followUpId: log.id }));
  await owner.delete(`/work-logs/${id}`);
  assert.equal(await countOpen(owner), 1);
});

test("cancelling its own event leaves it open and unscheduled", async () => {
  const { owner, log } = await createPromiseScenario();
  const { id } = await createEvent(owner, { followUpId: log.id });
  assert.equal((await owner.getAllItems("/follow-ups"))[0].scheduledEventId, id);
  await owner.delete(`/events/${id}`);
  assert.equal((await owner.getAllItems("/follow-ups"))[0].scheduledEventId, null);
});

test("an event that names someone else's follow-up does not complete it", async () => {
  const { owner, colleague, log } = await createPromiseScenario();
  await createWorkLog(colleague, await createEvent(colleague, { followUpId: log.id }));
  assert.equal(await countOpen(owner), 1);
});

test("moving the completing visit before its date reopens it", async () => {
  const { owner, customer } = await createPromiseScenario();
  const { id, updatedAt } = await createVisit(owner, customer);
  await owner.patch(`/visits/${id}`, { updatedAt, visitedAt: BEFORE_DUE_DAY });
  assert.equal(await countOpen(owner), 1);
});

test("deleting a visit does not undo a tick", async () => {
  const { owner, customer, log } = await createPromiseScenario();
  await owner.post(`/follow-ups/${log.id}/done`);
  await owner.delete(`/visits/${(await createVisit(owner, customer)).id}`);
  assert.equal(await countOpen(owner), 0);
});

test("after a handover, only the new owner's next visit completes it", async () => {
  const { guest, admin, customer, handOver } = await createPromiseScenario();
  await createVisit(guest, customer);
  await handOver(guest.id);
  await createVisit(admin, customer);
  assert.equal(await countOpen(guest), 1);
  await createVisit(guest, customer);
  assert.equal(await countOpen(guest), 0);
});
