import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildEventSpan,
  createEvent,
  respondToEvent,
  updateEvent,
} from "../../../testing/event-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();
const { owner, colleague, guest, manager, admin } = await server.createCompany();

const createMeeting = (hourOffset) =>
  createEvent(owner, { inviteeIds: [colleague.id, guest.id], ...buildEventSpan(hourOffset) });
const listStatuses = (event) => event.attendees.map(({ status }) => status);
const sendMark = (user, event, attendee, status = "attended") =>
  user.send("POST", `/events/${event.id}/attendance`, { userId: attendee.id, status });
const sendReply = (user, event, status) =>
  user.send("POST", `/events/${event.id}/respond`, { status });

async function createAnsweredMeeting() {
  const event = await createMeeting(24);
  await respondToEvent(colleague, event, "accepted");
  return respondToEvent(guest, event, "declined");
}

test("the organizer reads each invitee's reply", async () => {
  const { id } = await createAnsweredMeeting();
  assert.deepEqual(listStatuses(await owner.get(`/events/${id}`)), [
    "accepted",
    "accepted",
    "declined",
  ]);
});

test("only an invitee can reply", async () => {
  const event = await createMeeting(24);
  for (const user of [owner, manager, admin])
    assert.equal((await sendReply(user, event, "declined")).status, 403);
});

test("an invitee cannot mark their own attendance by replying", async () => {
  assert.equal((await sendReply(guest, await createMeeting(-1), "attended")).status, 400);
});

test("a cancelled event takes no reply", async () => {
  const event = await createMeeting(24);
  await owner.delete(`/events/${event.id}`);
  assert.equal(
    (await sendReply(guest, event, "accepted")).body.message,
    "This event was cancelled",
  );
});

test("a new time resets the replies", async () => {
  const event = await updateEvent(owner, await createAnsweredMeeting(), buildEventSpan(48));
  assert.deepEqual(listStatuses(event), ["accepted", "invited", "invited"]);
});

test("an edit that repeats the stored time keeps the replies", async () => {
  const { id, startAt, endAt } = await createAnsweredMeeting();
  const event = await updateEvent(owner, { id }, { title: "Renamed", startAt, endAt });
  assert.deepEqual(listStatuses(event), ["accepted", "accepted", "declined"]);
});

test("the organizer marks attendance after the start", async () => {
  const event = await createMeeting(-0.5);
  await sendMark(owner, event, colleague, "attended");
  const { body } = await sendMark(owner, event, guest, "absent");
  assert.deepEqual(listStatuses(body), ["accepted", "attended", "absent"]);
});

test("attendance cannot be marked before the start", async () => {
  assert.equal((await sendMark(owner, await createMeeting(1), guest)).status, 400);
});

test("only the organizer marks attendance", async () => {
  const event = await createMeeting(-1);
  for (const user of [guest, manager, admin])
    assert.equal((await sendMark(user, event, guest)).status, 403);
});

test("attendance cannot be marked for someone who declined or was not invited", async () => {
  const event = await createMeeting(-1);
  await respondToEvent(guest, event, "declined");
  for (const user of [guest, manager])
    assert.equal((await sendMark(owner, event, user)).status, 400);
});

test("an acceptance that arrives after the mark leaves the mark", async () => {
  const event = await createMeeting(-1);
  await sendMark(owner, event, guest);
  assert.equal(listStatuses(await respondToEvent(guest, event, "accepted"))[2], "attended");
});

for (const [period, hourOffset, expected] of [
  ["past", -3, "attended"],
  ["future", 3, "invited"],
]) {
  test(`moving a marked event to a ${period} time leaves the guest ${expected}`, async () => {
    const event = await createMeeting(-1);
    await sendMark(owner, event, guest);
    assert.equal(
      listStatuses(await updateEvent(owner, event, buildEventSpan(hourOffset)))[2],
      expected,
    );
  });
}
