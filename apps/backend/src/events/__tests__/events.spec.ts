import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  buildEventBody,
  buildEventSpan,
  createEvent,
  respondToEvent,
  updateEvent,
} from "../../../testing/event-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
const company = await server.createCompany();
const { owner, colleague, guest, manager } = company;

const sendCreate = (overrides) => owner.send("POST", "/events", buildEventBody(overrides));
const listStatuses = (event) =>
  event.attendees.map(({ displayName, status }) => [displayName, status]);

async function insertUsers(userCount) {
  const rows = await server.query(
    company,
    `INSERT INTO app_user (account, display_name, role, password_hash)
     SELECT gen_random_uuid(), 'Colleague ' || n, 'sales', '' FROM generate_series(1, $1) n RETURNING id`,
    [userCount],
  );
  return rows.map(({ id }) => id);
}

const deactivateUser = (id) =>
  server.query(company, "UPDATE app_user SET active = false WHERE id = $1", [id]);

test("the organizer is an accepted attendee, and each invitee is invited once", async () => {
  const event = await createEvent(owner, {
    inviteeIds: [guest.id, colleague.id, guest.id, owner.id],
  });
  assert.deepEqual(listStatuses(event), [
    ["Olivia Owner", "accepted"],
    ["Colin Colleague", "invited"],
    ["Gina Guest", "invited"],
  ]);
});

for (const [endAt, expected] of [
  ["2027-06-10T08:00:00Z", "End must be later than start"],
  ["2027-06-10T11:00:00+02:00", "End must be later than start"],
  ["2027-07-11T09:00:01Z", "An event can last at most 31 days"],
]) {
  test(`a start at 2027-06-10T09:00Z with an end at ${endAt} is refused`, async () => {
    const { body } = await sendCreate({ startAt: "2027-06-10T09:00:00Z", endAt });
    assert.deepEqual(body.fields, { endAt: expected });
  });
}

test("an edit cannot move the start past the stored end", async () => {
  const { id, endAt, updatedAt } = await createEvent(owner);
  const { body } = await owner.send("PATCH", `/events/${id}`, { startAt: endAt, updatedAt });
  assert.deepEqual(body.fields, { endAt: "End must be later than start" });
});

test("an event takes 50 invitees and no more", async () => {
  const userIds = await insertUsers(51);
  assert.equal((await createEvent(owner, { inviteeIds: userIds.slice(1) })).attendees.length, 51);
  const { body } = await sendCreate({ inviteeIds: userIds });
  assert.deepEqual(body.fields, { inviteeIds: "Invitees: at most 50 are allowed" });
});

test("a deactivated user and another company's user cannot be invited", async () => {
  const [leaverId] = await insertUsers(1);
  await deactivateUser(leaverId);
  for (const userId of [leaverId, (await server.createCompany()).owner.id]) {
    const { body } = await sendCreate({ inviteeIds: [userId] });
    assert.deepEqual(body.fields, { inviteeIds: "Choose an active colleague" });
  }
});

test("an invitee who was deactivated later does not block an edit", async () => {
  const [leaverId] = await insertUsers(1);
  const event = await createEvent(owner, { inviteeIds: [leaverId] });
  await deactivateUser(leaverId);
  const updated = await updateEvent(owner, event, { inviteeIds: [leaverId, guest.id] });
  assert.equal(updated.attendees.length, 3);
});

test("simultaneous creates with one id store one event", async () => {
  const body = buildEventBody({ id: randomUUID(), inviteeIds: [guest.id] });
  const events = await Promise.all(Array.from({ length: 5 }, () => owner.post("/events", body)));
  for (const event of events) assert.deepEqual(event, events[0]);
});

test("a repeated create does not revive a cancelled event", async () => {
  const { id } = await createEvent(owner);
  await owner.delete(`/events/${id}`);
  assert.notEqual((await createEvent(owner, { id })).cancelledAt, null);
});

test("a create naming someone else's event id reveals nothing", async () => {
  const { id } = await createEvent(guest);
  assert.equal((await sendCreate({ id })).status, 404);
});

test("an event for a merged customer lands on the survivor", async () => {
  const [merged, survivor] = [await createCustomer(owner), await createCustomer(owner)];
  await server.query(
    company,
    "UPDATE customer SET deleted_at = now(), merged_into_id = $2 WHERE id = $1",
    [merged.id, survivor.id],
  );
  assert.equal((await createEvent(owner, { customerId: merged.id })).customerId, survivor.id);
});

test("only the organizer can edit or cancel", async () => {
  const { id, updatedAt } = await createEvent(owner, { inviteeIds: [guest.id] });
  for (const [user, expected] of [
    [guest, 403],
    [manager, 403],
    [colleague, 404],
  ]) {
    assert.equal(
      (await user.send("PATCH", `/events/${id}`, { title: "Mine", updatedAt })).status,
      expected,
    );
    assert.equal((await user.send("DELETE", `/events/${id}`)).status, expected);
  }
});

test("an edit conflicts with an earlier change of the invitees", async () => {
  const event = await createEvent(owner);
  await updateEvent(owner, event, { inviteeIds: [guest.id] });
  const { body } = await owner.send("PATCH", `/events/${event.id}`, {
    inviteeIds: [colleague.id],
    updatedAt: event.updatedAt,
  });
  assert.equal(body.code, "conflict");
});

test("a reply causes no conflict", async () => {
  const event = await createEvent(owner, { inviteeIds: [guest.id] });
  assert.equal((await respondToEvent(guest, event, "accepted")).updatedAt, event.updatedAt);
});

test("a new start moves the visit of the event's work log", async () => {
  const customer = await createCustomer(owner);
  const event = await createEvent(owner, { customerId: customer.id, ...buildEventSpan(-5) });
  await createWorkLog(owner, event);
  const { startAt } = await updateEvent(owner, event, buildEventSpan(-30));
  assert.equal((await owner.get(`/customers/${customer.id}`)).lastVisitAt, startAt);
});

test("followUpId links the follow-up to the new event", async () => {
  const loggedEvent = await createEvent(colleague, buildEventSpan(-5));
  const log = await createWorkLog(colleague, loggedEvent, {
    nextStep: "Send samples",
    nextStepAt: "2099-01-01",
  });
  const event = await createEvent(colleague, { followUpId: log.id });
  const [followUp] = await colleague.getAllItems("/follow-ups");
  assert.equal(followUp.scheduledEventId, event.id);
});
