import assert from "node:assert/strict";
import { test } from "node:test";
import ICAL from "ical.js";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { buildEventSpan, createEvent, respondToEvent } from "../../../testing/event-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();

const AWKWARD_TEXT = `<b>R&D</b>; "tiles", C:\\new\nEND:VEVENT\nBEGIN:VEVENT\n${"东方瓷砖🙂".repeat(12)}`;

function parseEntries(text) {
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents("vevent")
    .map((component) => new ICAL.Event(component));
}

async function fetchFeedEntries(user) {
  const { path } = await user.post("/calendar/address");
  return parseEntries(await server.anonymous.get(path));
}

const getFeedStatus = async ({ path }) => (await server.anonymous.send("GET", path)).status;

const getAlarmOffsetSeconds = ({ component }) =>
  component.getFirstSubcomponent("valarm").getFirstPropertyValue("trigger").toSeconds();

async function createFollowUp(user, nextStep) {
  const oldEvent = await createEvent(user, buildEventSpan(-24 * 60));
  return createWorkLog(user, oldEvent, { nextStep, nextStepAt: "2099-03-01" });
}

test("the feed holds an event with its times and an alarm 15 minutes before", async () => {
  const { owner } = await server.createCompany();
  const event = await createEvent(owner);
  const [entry] = await fetchFeedEntries(owner);
  assert.deepEqual(
    [entry.uid, String(entry.startDate), String(entry.endDate), getAlarmOffsetSeconds(entry)],
    [event.id, `${event.startAt.slice(0, 19)}Z`, `${event.endAt.slice(0, 19)}Z`, -900],
  );
});

test("a follow-up is an all-day entry on its date with an alarm at 09:00", async () => {
  const { owner } = await server.createCompany({ timeZone: "America/Los_Angeles" });
  await createFollowUp(owner, "Send samples");
  const [entry] = await fetchFeedEntries(owner);
  assert.deepEqual(
    [entry.summary, String(entry.startDate), String(entry.endDate), getAlarmOffsetSeconds(entry)],
    ["Follow up: Send samples", "2099-03-01", "2099-03-02", 9 * 3600],
  );
});

test("a scheduled follow-up appears only as its event", async () => {
  const { owner } = await server.createCompany();
  const followUp = await createFollowUp(owner, "Send samples");
  const event = await createEvent(owner, { followUpId: followUp.id });
  assert.deepEqual(
    (await fetchFeedEntries(owner)).map(({ uid }) => uid),
    [event.id],
  );
});

test("the feed leaves out declined and cancelled events, and marks an unanswered one", async () => {
  const { owner, guest } = await server.createCompany();
  const inviteGuest = (title) => createEvent(owner, { title, inviteeIds: [guest.id] });
  await inviteGuest("Unanswered");
  await respondToEvent(guest, await inviteGuest("Declined"), "declined");
  await owner.delete(`/events/${(await inviteGuest("Cancelled")).id}`);
  const entries = await fetchFeedEntries(guest);
  assert.deepEqual(
    entries.map(({ summary, component }) => [summary, component.getFirstPropertyValue("status")]),
    [["Unanswered", "TENTATIVE"]],
  );
});

test("the feed does not name a customer that its user may no longer see", async () => {
  const { owner, colleague, manager } = await server.createCompany();
  const customer = await createCustomer(owner);
  await createEvent(owner, { customerId: customer.id });
  await manager.post(`/customers/${customer.id}/assign`, { ownerId: colleague.id });
  const [entry] = await fetchFeedEntries(owner);
  assert.equal(entry.description, "Type: Visit\nOrganiser: Olivia Owner");
});

test("markup, separators and line breaks stay text in the feed", async () => {
  const { owner } = await server.createCompany();
  await createEvent(owner, { title: AWKWARD_TEXT, location: AWKWARD_TEXT });
  await createFollowUp(owner, AWKWARD_TEXT);
  assert.deepEqual(
    (await fetchFeedEntries(owner)).map(({ summary, location }) => [summary, location]),
    [
      [AWKWARD_TEXT, AWKWARD_TEXT],
      [`Follow up: ${AWKWARD_TEXT}`, null],
    ],
  );
});

test("markup, separators and line breaks stay text in an event's file", async () => {
  const { owner } = await server.createCompany();
  const { id } = await createEvent(owner, {
    title: AWKWARD_TEXT,
    location: "Gate\v2\r\nKiln Road",
  });
  const { body, headers } = await owner.send("GET", `/events/${id}/calendar-file`);
  assert.equal(headers.get("content-type"), "text/calendar; charset=utf-8");
  assert.deepEqual(
    parseEntries(body).map(({ summary, location }) => [summary, location]),
    [[AWKWARD_TEXT, "Gate 2\nKiln Road"]],
  );
});

test("an event's file is hidden from someone who may not see the event", async () => {
  const { owner, colleague } = await server.createCompany();
  const { id } = await createEvent(owner);
  assert.equal((await colleague.send("GET", `/events/${id}/calendar-file`)).body.code, "not_found");
});

test("the secret is neither stored nor given out again", async () => {
  const company = await server.createCompany();
  const { path, createdAt } = await company.owner.post("/calendar/address");
  const [storedFeed] = await server.query(company, "SELECT * FROM calendar_feed");
  assert.ok(!JSON.stringify(storedFeed).includes(path.split("/")[3]));
  assert.deepEqual(await company.owner.get("/calendar/address"), { createdAt });
});

test("a new address replaces the previous one", async () => {
  const { owner } = await server.createCompany();
  const previous = await owner.post("/calendar/address");
  const current = await owner.post("/calendar/address");
  assert.deepEqual([await getFeedStatus(previous), await getFeedStatus(current)], [404, 200]);
});

for (const [cause, endAccess] of Object.entries({
  "it is revoked": (company) => company.owner.delete("/calendar/address"),
  "the account is deactivated": (company) =>
    server.query(company, "UPDATE app_user SET active = false WHERE id = $1", [company.owner.id]),
  "the subscription lapses": (company) =>
    server.query(company, "UPDATE company SET subscription_status = 'expired'"),
})) {
  test(`the address stops when ${cause}`, async () => {
    const company = await server.createCompany();
    const address = await company.owner.post("/calendar/address");
    await endAccess(company);
    assert.equal(await getFeedStatus(address), 404);
  });
}

test("the feed holds every event of a schedule with more than 1,000", async () => {
  const company = await server.createCompany();
  await server.query(
    company,
    `WITH created AS (
       INSERT INTO event (organizer_id, title, type, start_at, end_at)
       SELECT $1, 'Call', 'call', now() + n * interval '1 hour', now() + (n + 1) * interval '1 hour'
       FROM generate_series(1, 1001) n RETURNING id, organizer_id)
     INSERT INTO attendee (event_id, user_id, status) SELECT *, 'accepted' FROM created`,
    [company.owner.id],
  );
  const { path } = await company.owner.post("/calendar/address");
  assert.equal((await server.anonymous.get(path)).match(/^BEGIN:VEVENT/gm).length, 1001);
});
