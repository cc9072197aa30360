import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { respondToEvent, updateEvent } from "../../../testing/event-fixtures.ts";
import {
  createLoggingScenario,
  getHoursAgo,
  getRelativeDate,
} from "../../../testing/logging-scenario.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit, createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

const VISIT = { summary: "Met the buyer", visitedAt: getHoursAgo(1) };

/** Stores the state that a merge leaves behind. */
function markAsMerged(company, customer, survivor) {
  return server.query(
    company,
    `WITH moved AS (UPDATE event SET customer_id = $2 WHERE customer_id = $1)
     UPDATE customer SET merged_into_id = $2, deleted_at = now() WHERE id = $1`,
    [customer.id, survivor.id],
  );
}

const ACCESS_LOSSES = [
  {
    cause: "the event was cancelled",
    role: "guest",
    revokeAccess: ({ owner, event }) => owner.delete(`/events/${event.id}`),
  },
  {
    cause: "the invitee was removed",
    role: "guest",
    revokeAccess: ({ owner, event }) => updateEvent(owner, event, { inviteeIds: [] }),
  },
  {
    cause: "the customer was handed over",
    role: "owner",
    revokeAccess: ({ handOver, colleague }) => handOver(colleague.id),
  },
  {
    cause: "the customer was deleted",
    role: "owner",
    revokeAccess: ({ manager, customer }) => manager.delete(`/customers/${customer.id}`),
  },
];

for (const { cause, role, revokeAccess } of ACCESS_LOSSES) {
  async function writeAfterLoss() {
    const scenario = await createLoggingScenario(server);
    const author = scenario[role];
    await revokeAccess(scenario);
    const log = await createWorkLog(author, scenario.event, { writtenAt: getHoursAgo(1) });
    return { ...scenario, author, log, visit: await createVisit(author, scenario.customer, VISIT) };
  }

  test(`a queued log, a visit and their edits arrive after ${cause}`, async () => {
    const { company, author, log, visit } = await writeAfterLoss();
    await author.patch(`/work-logs/${log.id}`, { updatedAt: log.updatedAt, summary: "Log" });
    await author.patch(`/visits/${visit.id}`, { updatedAt: visit.updatedAt, summary: "Visit" });
    const visits = await server.query(
      company,
      "SELECT summary FROM visit WHERE deleted_at IS NULL ORDER BY summary",
    );
    assert.deepEqual(visits, [{ summary: "Log" }, { summary: "Visit" }]);
  });

  test(`queued writes give no access back after ${cause}`, async () => {
    const { author, customer, log } = await writeAfterLoss();
    assert.equal(log.customerName, null);
    assert.equal((await author.send("GET", `/customers/${customer.id}`)).status, 404);
    assert.equal((await author.send("GET", `/customers/${customer.id}/visits`)).status, 404);
  });
}

test("a visit to an unowned customer arrives after someone else claimed it", async () => {
  const { manager, owner, colleague, listVisits } = await createLoggingScenario(server);
  const customer = await createCustomer(manager, { ownerId: null });
  await colleague.post(`/customers/${customer.id}/claim`);
  const visit = await createVisit(owner, customer);
  assert.deepEqual(await listVisits(customer), [visit]);
});

test("a visit is refused from someone who could never see the customer", async () => {
  const { colleague, manager, customer, handOver } = await createLoggingScenario(server);
  await handOver(manager.id);
  assert.equal(
    (await colleague.send("POST", `/customers/${customer.id}/visits`, VISIT)).status,
    404,
  );
});

test("a visit is refused when access ended more than 30 days before it", async () => {
  const { company, owner, colleague, customer, handOver } = await createLoggingScenario(server);
  await handOver(colleague.id);
  await server.query(company, "UPDATE owner_change SET created_at = now() - interval '31 days'");
  assert.equal((await owner.send("POST", `/customers/${customer.id}/visits`, VISIT)).status, 404);
});

test("a log written before its author declined is accepted", async () => {
  const { guest, event, listVisits } = await createLoggingScenario(server);
  await respondToEvent(guest, event, "declined");
  await createWorkLog(guest, event, { writtenAt: getHoursAgo(1) });
  assert.equal((await listVisits()).length, 1);
});

test("a log and a visit for a merged customer land on the survivor", async () => {
  const { company, owner, colleague, customer, event, listVisits } =
    await createLoggingScenario(server);
  const survivor = await createCustomer(colleague);
  await markAsMerged(company, customer, survivor);
  const log = await createWorkLog(owner, event);
  const visit = await createVisit(owner, customer);
  assert.deepEqual(
    (await listVisits(survivor)).map(({ id }) => id),
    [visit.id, log.id],
  );
});

test("the follow-up of a log that missed a handover goes to the new owner", async () => {
  const { owner, colleague, event, handOver } = await createLoggingScenario(server);
  await handOver(colleague.id);
  const log = await createWorkLog(owner, event, { nextStepAt: getRelativeDate(3) });
  assert.deepEqual(
    (await colleague.getAllItems("/follow-ups")).map(({ id }) => id),
    [log.id],
  );
});

test("a removed invitee reads only their own log, without the event's title", async () => {
  const { owner, guest, event } = await createLoggingScenario(server);
  await createWorkLog(owner, event);
  const { id } = await createWorkLog(guest, event);
  await updateEvent(owner, event, { inviteeIds: [] });
  const logs = await guest.getAllItems(`/events/${event.id}/work-logs`);
  assert.deepEqual(
    logs.map((log) => [log.id, log.eventTitle]),
    [[id, null]],
  );
});

test("a former guest keeps a follow-up that was written after a handover", async () => {
  const { owner, guest, colleague, event, handOver } = await createLoggingScenario(server);
  await handOver(colleague.id);
  await owner.delete(`/events/${event.id}`);
  const log = await createWorkLog(guest, event, { nextStepAt: getRelativeDate(3) });
  assert.deepEqual(
    (await guest.getAllItems("/follow-ups")).map(({ id }) => id),
    [log.id],
  );
});

test("repeats of a stored log and visit succeed after their author declined", async () => {
  const { guest, event, customer } = await createLoggingScenario(server);
  const log = await createWorkLog(guest, event);
  const visit = await createVisit(guest, customer);
  await respondToEvent(guest, event, "declined");
  assert.equal((await createWorkLog(guest, event, { id: log.id })).updatedAt, log.updatedAt);
  assert.deepEqual(await createVisit(guest, customer, { id: visit.id }), visit);
});
