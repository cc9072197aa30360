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
import { DatabaseService } from "../../database/database.service.ts";
import { NoticesService } from "../notices.service.ts";

const server = await startTestServer();

const listMessages = async (user) =>
  (await user.getAllItems("/notices?limit=1")).map(({ message }) => message);

async function createInvitation() {
  const company = await server.createCompany();
  return {
    ...company,
    event: await createEvent(company.owner, { inviteeIds: [company.guest.id] }),
  };
}

async function createHandover() {
  const company = await server.createCompany();
  const customer = await createCustomer(company.owner);
  await company.manager.post(`/customers/${customer.id}/handover`, {
    toUserId: company.colleague.id,
    note: "Call before visiting.",
  });
  return { ...company, customer };
}

for (const [changes, expected] of [
  [buildEventSpan(48), "Olivia Owner changed the time"],
  [{ location: "Gate 2" }, "Olivia Owner changed the details"],
  [{ inviteeIds: [] }, "Olivia Owner withdrew your invitation"],
]) {
  test(`an edit tells the invitee: ${expected}`, async () => {
    const { owner, guest, event } = await createInvitation();
    await updateEvent(owner, event, changes);
    assert.deepEqual([await listMessages(guest), await listMessages(owner)], [[expected], []]);
  });
}

test("an edit that changes nothing sends no notice", async () => {
  const { owner, guest, event } = await createInvitation();
  await updateEvent(owner, event, { title: event.title, inviteeIds: [guest.id] });
  assert.deepEqual(await listMessages(guest), []);
});

test("a cancellation replaces the earlier notice about the event", async () => {
  const { owner, guest, event } = await createInvitation();
  await updateEvent(owner, event, { location: "Gate 2" });
  await owner.delete(`/events/${event.id}`);
  assert.deepEqual(await listMessages(guest), ["Olivia Owner cancelled this event"]);
});

test("someone who declined is not told of a cancellation", async () => {
  const { owner, guest, event } = await createInvitation();
  await respondToEvent(guest, event, "declined");
  await owner.delete(`/events/${event.id}`);
  assert.deepEqual(await listMessages(guest), []);
});

test("inviting someone again removes the notice of the withdrawal", async () => {
  const { owner, guest, event } = await createInvitation();
  await updateEvent(owner, event, { inviteeIds: [] });
  await updateEvent(owner, event, { inviteeIds: [guest.id] });
  assert.deepEqual(await listMessages(guest), []);
});

test("only its recipient can dismiss a notice", async () => {
  const { owner, guest, admin, event } = await createInvitation();
  await owner.delete(`/events/${event.id}`);
  const [{ id }] = await guest.getAllItems("/notices");
  await admin.delete("/notices");
  assert.equal((await admin.send("DELETE", `/notices/${id}`)).status, 404);
  await guest.delete(`/notices/${id}`);
  assert.deepEqual(await listMessages(guest), []);
});

test("a handover stays in the new owner's inbox until its briefing is read", async () => {
  const company = await createHandover();
  await company.colleague.delete("/notices");
  assert.deepEqual(await listMessages(company.colleague), ["Call before visiting."]);
  await server.query(company, "UPDATE owner_change SET read_at = now()");
  assert.deepEqual(await listMessages(company.colleague), []);
});

test("a handover leaves the inbox when the customer moves on", async () => {
  const { manager, owner, colleague, customer } = await createHandover();
  await manager.post(`/customers/${customer.id}/assign`, { ownerId: owner.id });
  assert.deepEqual(await listMessages(colleague), []);
});

test("a notice about a customer is listed only while the customer is visible", async () => {
  const { id: companyId, manager, owner, colleague } = await server.createCompany();
  const { id: customerId, name } = await createCustomer(owner);
  const notice = {
    userId: owner.id,
    kind: "pool_warning",
    title: name,
    message: "Idle",
    customerId,
  };
  await server.app
    .get(DatabaseService)
    .runAsTenant(companyId, (tenant) =>
      server.app.get(NoticesService).createNotices(tenant, [notice]),
    );
  assert.deepEqual(await listMessages(owner), ["Idle"]);
  await manager.post(`/customers/${customerId}/assign`, { ownerId: colleague.id });
  assert.deepEqual(await listMessages(owner), []);
});

test("a push token is stored until sign-out", async () => {
  const company = await server.createCompany();
  const listTokens = () =>
    server.query(company, "SELECT id, push_token FROM app_user WHERE push_token IS NOT NULL");
  await company.owner.put("/push-token", { pushToken: "device-1" });
  assert.deepEqual(await listTokens(), [{ id: company.owner.id, push_token: "device-1" }]);
  await company.owner.post("/auth/logout");
  assert.deepEqual(await listTokens(), []);
});

test("a removed invitee does not learn the title and time set by the same edit", async () => {
  const { owner, guest, event } = await createInvitation();
  await updateEvent(owner, event, { ...buildEventSpan(72), title: "Confidential", inviteeIds: [] });
  const [notice] = await guest.getAllItems("/notices");
  assert.deepEqual([notice.title, notice.eventStartAt], [event.title, event.startAt]);
});
