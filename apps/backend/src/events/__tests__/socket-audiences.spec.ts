import assert from "node:assert/strict";
import { test } from "node:test";
import {
  buildEventSpan,
  createEvent,
  respondToEvent,
  updateEvent,
} from "../../../testing/event-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { waitUntil } from "../../../testing/wait-until.ts";
import { RealtimeGateway } from "../../realtime/realtime.gateway.ts";

const server = await startTestServer();
const { owner, colleague, guest, manager, otherManager, admin } = await server.createCompany();
const outsider = (await server.createCompany()).admin;
const USERS = { owner, colleague, guest, manager, otherManager, admin, outsider };

const END_MARKER = "test:end";
const EVENT_READERS = ["owner", "guest", "manager", "otherManager", "admin"];

/** Returns the names of the users who received each socket event that `action` caused. */
async function recordAudiences(context, action) {
  const sockets = await Promise.all(
    Object.entries(USERS).map(async ([name, user]) => ({
      name,
      ...(await connectTestSocket(context, user)),
    })),
  );
  await action();
  // Each socket receives in order, so nothing is still in flight once the marker has arrived.
  server.app.get(RealtimeGateway).server.emit(END_MARKER);
  await waitUntil(() =>
    sockets.every(({ received }) => received.some(({ event }) => event === END_MARKER)),
  );
  const audiences = {};
  for (const { name, received } of sockets) {
    for (const { event } of received)
      if (event !== END_MARKER) (audiences[event] ??= []).push(name);
  }
  return audiences;
}

const inviteGuest = (overrides) => createEvent(owner, { inviteeIds: [guest.id], ...overrides });

test("a new event reaches its readers, and its invitation only the invitee", async (t) => {
  assert.deepEqual(await recordAudiences(t, inviteGuest), {
    "event:changed": EVENT_READERS,
    "invitation:new": ["guest"],
  });
});

test("an event entered after its end sends no invitation", async (t) => {
  const audiences = await recordAudiences(t, () => inviteGuest(buildEventSpan(-2)));
  assert.deepEqual(audiences, { "event:changed": EVENT_READERS });
});

test("a reply reaches the event's readers", async (t) => {
  const event = await inviteGuest();
  const audiences = await recordAudiences(t, () => respondToEvent(guest, event, "accepted"));
  assert.deepEqual(audiences, { "attendee:updated": EVENT_READERS });
});

test("a new time invites the invitee again", async (t) => {
  const event = await inviteGuest();
  const audiences = await recordAudiences(t, () => updateEvent(owner, event, buildEventSpan(48)));
  assert.deepEqual(audiences, {
    "event:changed": EVENT_READERS,
    "invitation:new": ["guest"],
    "notice:new": ["guest"],
  });
});

test("a cancellation reaches the readers, and its notice only the invitee", async (t) => {
  const event = await inviteGuest();
  const audiences = await recordAudiences(t, () => owner.delete(`/events/${event.id}`));
  assert.deepEqual(audiences, { "event:changed": EVENT_READERS, "notice:new": ["guest"] });
});

test("a removed invitee receives nothing about later changes", async (t) => {
  const event = await updateEvent(owner, await inviteGuest(), { inviteeIds: [] });
  const audiences = await recordAudiences(t, () => updateEvent(owner, event, { title: "Private" }));
  assert.deepEqual(audiences, { "event:changed": ["owner", "manager", "admin"] });
});
