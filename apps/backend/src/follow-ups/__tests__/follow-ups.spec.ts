import assert from "node:assert/strict";
import { test } from "node:test";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { createLoggingScenario, getRelativeDate } from "../../../testing/logging-scenario.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

async function createFollowUpScenario() {
  const scenario = await createLoggingScenario(server);
  const log = await createWorkLog(scenario.owner, scenario.event, {
    nextStep: "Send samples",
    nextStepAt: getRelativeDate(3),
  });
  return { ...scenario, log };
}

async function listDueDates(user, query = "") {
  return (await user.getAllItems(`/follow-ups${query}`)).map(({ dueOn }) => dueOn);
}

test("a next step without a date is no follow-up", async () => {
  const { owner, event } = await createLoggingScenario(server);
  await createWorkLog(owner, event, { nextStep: "Send samples" });
  assert.deepEqual(await listDueDates(owner), []);
});

test("UTC+7 company at 2027-08-23T22:00Z: a next step on 23 August is overdue in the list", async (t) => {
  server.clock.setTime("2027-08-23T22:00:00Z");
  t.after(() => server.clock.resetTime());
  const { owner } = await server.createCompany({ timeZone: "Asia/Bangkok" });
  for (const nextStepAt of ["2027-08-25", "2027-08-23", "2027-08-24"]) {
    await createWorkLog(owner, await createEvent(owner), { nextStepAt });
  }
  assert.deepEqual(await listDueDates(owner, "?view=overdue"), ["2027-08-23"]);
  assert.deepEqual(await listDueDates(owner, "?view=today"), ["2027-08-24"]);
  assert.deepEqual(await listDueDates(owner, "?view=upcoming"), ["2027-08-25"]);
});

test("follow-ups page by date", async () => {
  const { owner } = await server.createCompany();
  for (const nextStepAt of [5, -2, 1].map(getRelativeDate)) {
    await createWorkLog(owner, await createEvent(owner), { nextStepAt });
  }
  assert.deepEqual(await listDueDates(owner, "?limit=1"), [-2, 1, 5].map(getRelativeDate));
});

test("a ticked follow-up leaves the list until it is reopened", async () => {
  const { owner, log } = await createFollowUpScenario();
  await owner.post(`/follow-ups/${log.id}/done`);
  assert.deepEqual(await listDueDates(owner), []);
  await owner.post(`/follow-ups/${log.id}/reopen`);
  assert.deepEqual(await listDueDates(owner), [log.nextStepAt]);
});

test("a postponement survives a later edit of the log, and does not conflict with it", async () => {
  const { owner, log } = await createFollowUpScenario();
  const dueOn = getRelativeDate(10);
  await owner.post(`/follow-ups/${log.id}/postpone`, { dueOn });
  await owner.patch(`/work-logs/${log.id}`, { ...log, summary: "Edited" });
  assert.deepEqual(await listDueDates(owner), [dueOn]);
});

test("a new date in the log reopens its follow-up", async () => {
  const { owner, log } = await createFollowUpScenario();
  const nextStepAt = getRelativeDate(10);
  await owner.post(`/follow-ups/${log.id}/done`);
  await owner.patch(`/work-logs/${log.id}`, { updatedAt: log.updatedAt, nextStepAt });
  assert.deepEqual(await listDueDates(owner), [nextStepAt]);
});

test("clearing the log's date removes its follow-up", async () => {
  const { owner, log } = await createFollowUpScenario();
  await owner.patch(`/work-logs/${log.id}`, { updatedAt: log.updatedAt, nextStepAt: null });
  assert.deepEqual(await listDueDates(owner), []);
});

test("a handover moves open follow-ups and leaves done ones", async () => {
  const { company, guest, colleague, event, handOver } = await createFollowUpScenario();
  const doneLog = await createWorkLog(guest, event, { nextStepAt: getRelativeDate(5) });
  await guest.post(`/follow-ups/${doneLog.id}/done`);
  await handOver(colleague.id);
  const owners = await server.query(company, "SELECT owner_id FROM follow_up ORDER BY due_on");
  assert.deepEqual(owners, [{ owner_id: colleague.id }, { owner_id: guest.id }]);
});

test("an assignment leaves the follow-up with its owner, without the customer's name", async () => {
  const { owner, manager, colleague, customer } = await createFollowUpScenario();
  await manager.post(`/customers/${customer.id}/assign`, { ownerId: colleague.id });
  const [followUp] = await owner.getAllItems("/follow-ups");
  assert.deepEqual([followUp.nextStep, followUp.customerName], ["Send samples", null]);
});

test("a deleted customer's follow-ups are hidden", async () => {
  const { owner, customer } = await createFollowUpScenario();
  await owner.delete(`/customers/${customer.id}`);
  assert.deepEqual(await listDueDates(owner), []);
});

test("only the owner and the owner's managers change a follow-up", async () => {
  const { manager, guest, colleague, otherManager, log } = await createFollowUpScenario();
  const responses = await Promise.all(
    [manager, guest, colleague, otherManager].map((user) =>
      user.send("POST", `/follow-ups/${log.id}/done`),
    ),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 404, 404, 404],
  );
});

test("a customer's follow-ups are readable by those who see the customer", async () => {
  const { guest, colleague, customer, log } = await createFollowUpScenario();
  const query = `?customerId=${customer.id}`;
  assert.deepEqual(await listDueDates(guest, query), [log.nextStepAt]);
  assert.equal((await colleague.send("GET", `/follow-ups${query}`)).status, 404);
});

test("another person's follow-ups are readable only by their managers", async () => {
  const { owner, manager, colleague, log } = await createFollowUpScenario();
  const query = `?ownerId=${owner.id}`;
  assert.deepEqual(await listDueDates(manager, query), [log.nextStepAt]);
  assert.equal((await colleague.send("GET", `/follow-ups${query}`)).status, 403);
});
