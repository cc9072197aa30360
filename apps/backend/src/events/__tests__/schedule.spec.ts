import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  buildEventSpan,
  createEvent,
  respondToEvent,
  updateEvent,
} from "../../../testing/event-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

const listTitles = async (user, path) => (await user.getAllItems(path)).map(({ title }) => title);

async function countEventsByDay(user, dates) {
  const pages = await Promise.all(dates.map((date) => user.get(`/events?from=${date}&to=${date}`)));
  return pages.map(({ items }) => items.length);
}

test("dates are days of the company's time zone", async () => {
  const { owner } = await server.createCompany({ timeZone: "Europe/Vilnius" });
  await createEvent(owner, { startAt: "2027-06-10T00:30:00+03:00" });
  assert.deepEqual(await countEventsByDay(owner, ["2027-06-09", "2027-06-10"]), [0, 1]);
});

test("the longest event is listed on each of its days and no other", async () => {
  const { owner } = await server.createCompany();
  await createEvent(owner, { startAt: "2027-07-01T00:00:00Z", endAt: "2027-08-01T00:00:00Z" });
  const dates = ["2027-06-30", "2027-07-01", "2027-07-31", "2027-08-01"];
  assert.deepEqual(await countEventsByDay(owner, dates), [0, 1, 1, 0]);
});

test("timestamp bounds exclude events that only touch the range", async () => {
  const { owner } = await server.createCompany();
  for (const hour of ["09", "10", "11"])
    await createEvent(owner, { title: hour, startAt: `2027-06-10T${hour}:00:00Z` });
  const path = "/events?from=2027-06-10T12:00:00%2B02:00&to=2027-06-10T11:00:00Z";
  assert.deepEqual(await listTitles(owner, path), ["10"]);
});

test("a moved event is listed on its new day for an invitee", async () => {
  const { owner, guest } = await server.createCompany();
  const event = await createEvent(owner, {
    startAt: "2027-06-10T09:00:00Z",
    inviteeIds: [guest.id],
  });
  await updateEvent(owner, event, {
    startAt: "2027-09-01T09:00:00Z",
    endAt: "2027-09-01T10:00:00Z",
  });
  assert.deepEqual(await countEventsByDay(guest, ["2027-06-10", "2027-09-01"]), [0, 1]);
});

test("paging returns events with one start time exactly once", async () => {
  const { owner } = await server.createCompany();
  const span = buildEventSpan(2);
  for (const title of "ABCDE") await createEvent(owner, { title, ...span });
  assert.deepEqual((await listTitles(owner, "/events?limit=2")).sort(), [..."ABCDE"]);
});

for (const [query, expected] of [
  ["from=2027-06-10&to=2027-06-08", "The range must end after it starts"],
  ["from=2000-01-01&to=2027-01-01", "A range can cover at most 3660 days"],
  ["to=2027-02-30", "To must be a date (YYYY-MM-DD), or a date and time with an offset"],
]) {
  test(`the range ${query} is refused`, async () => {
    const { owner } = await server.createCompany();
    assert.deepEqual((await owner.send("GET", `/events?${query}`)).body.fields, { to: expected });
  });
}

test("a person's schedule is open to their managers only", async () => {
  const { owner, colleague, manager, otherManager, admin } = await server.createCompany();
  await createEvent(owner);
  const path = `/events?userId=${owner.id}`;
  for (const user of [manager, admin])
    assert.deepEqual(await listTitles(user, path), ["Site survey"]);
  for (const user of [colleague, otherManager])
    assert.equal((await user.send("GET", path)).status, 403);
});

async function createInvitedGuest() {
  const { owner, guest } = await server.createCompany();
  const inviteGuest = (title, hourOffset) =>
    createEvent(owner, { title, inviteeIds: [guest.id], ...buildEventSpan(hourOffset) });
  await inviteGuest("Ended", -2);
  await inviteGuest("Running", -0.5);
  await inviteGuest("Coming", 1);
  await respondToEvent(guest, await inviteGuest("Accepted", 2), "accepted");
  await respondToEvent(guest, await inviteGuest("Declined", 3), "declined");
  await owner.delete(`/events/${(await inviteGuest("Cancelled", 4)).id}`);
  return guest;
}

for (const [path, expected] of [
  ["/invitations", ["Running", "Coming"]],
  ["/events", ["Ended", "Running", "Coming", "Accepted"]],
  ["/events?includeDeclined=true", ["Ended", "Running", "Coming", "Accepted", "Declined"]],
]) {
  test(`${path} lists only these events: ${expected.join(", ")}`, async () => {
    assert.deepEqual(await listTitles(await createInvitedGuest(), path), expected);
  });
}

test("a customer's coming events are those that the caller may see", async () => {
  const { owner, colleague, manager } = await server.createCompany();
  const { id: customerId } = await createCustomer(manager, { ownerId: null });
  await createEvent(owner, { customerId, title: "Ended", ...buildEventSpan(-2) });
  await createEvent(owner, { customerId, title: "Olivia's", ...buildEventSpan(1) });
  await createEvent(colleague, { customerId, title: "Colin's", ...buildEventSpan(2) });
  const path = `/customers/${customerId}/events`;
  assert.deepEqual(await listTitles(owner, path), ["Olivia's"]);
  assert.deepEqual(await listTitles(manager, path), ["Olivia's", "Colin's"]);
});

test("a hidden customer's events answer 404 even to someone who can see one of them", async () => {
  const { owner, guest, otherManager } = await server.createCompany();
  const { id: customerId } = await createCustomer(owner);
  await createEvent(owner, { customerId, inviteeIds: [guest.id] });
  assert.equal((await otherManager.send("GET", `/customers/${customerId}/events`)).status, 404);
});
