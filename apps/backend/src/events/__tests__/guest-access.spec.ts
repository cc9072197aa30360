import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  buildEventSpan,
  createEvent,
  respondToEvent,
  updateEvent,
} from "../../../testing/event-fixtures.ts";
import { createOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();
const { owner, colleague, guest, manager, admin } = await server.createCompany();

const canReadCustomer = async (user, { id }) =>
  (await user.send("GET", `/customers/${id}`)).status === 200;
const canReadOpportunity = async (user, { id }) =>
  (await user.send("GET", `/opportunities/${id}`)).status === 200;
const assignCustomer = ({ id }, user) =>
  admin.post(`/customers/${id}/assign`, { ownerId: user.id });
const inviteGuest = (organizer, customer, overrides = {}) =>
  createEvent(organizer, { customerId: customer.id, inviteeIds: [guest.id], ...overrides });

for (const [role, organizer] of Object.entries({ owner, manager, admin })) {
  test(`an invitation from the customer's ${role} gives access to it`, async () => {
    const customer = await createCustomer(owner);
    assert.equal(await canReadCustomer(guest, customer), false);
    await inviteGuest(organizer, customer);
    assert.equal(await canReadCustomer(guest, customer), true);
  });
}

test("a guest reads the event's own opportunity and no other", async () => {
  const customer = await createCustomer(owner);
  const shared = await createOpportunity(owner, customer.id);
  const other = await createOpportunity(owner, customer.id);
  await inviteGuest(owner, customer, { opportunityId: shared.id });
  assert.deepEqual(
    [await canReadOpportunity(guest, shared), await canReadOpportunity(guest, other)],
    [true, false],
  );
});

for (const [cause, endAccess] of Object.entries({
  "the guest declines": (event) => respondToEvent(guest, event, "declined"),
  "the guest is removed": (event) => updateEvent(owner, event, { inviteeIds: [] }),
  "the event is cancelled": (event) => owner.delete(`/events/${event.id}`),
  "the customer is taken off the event": (event) => updateEvent(owner, event, { customerId: null }),
})) {
  test(`access ends when ${cause}`, async () => {
    const customer = await createCustomer(owner);
    await endAccess(await inviteGuest(owner, customer));
    assert.equal(await canReadCustomer(guest, customer), false);
  });
}

test("declining one of two invitations keeps access", async () => {
  const customer = await createCustomer(owner);
  await inviteGuest(owner, customer);
  await respondToEvent(guest, await inviteGuest(owner, customer), "declined");
  assert.equal(await canReadCustomer(guest, customer), true);
});

test("accepting after a decline restores access", async () => {
  const customer = await createCustomer(owner);
  const event = await inviteGuest(owner, customer);
  await respondToEvent(guest, event, "declined");
  await respondToEvent(guest, event, "accepted");
  assert.equal(await canReadCustomer(guest, customer), true);
});

test("an acceptance racing a cancellation leaves no access", async () => {
  const customer = await createCustomer(owner);
  for (let round = 0; round < 20; round += 1) {
    const { id } = await inviteGuest(owner, customer);
    await Promise.all([
      guest.send("POST", `/events/${id}/respond`, { status: "accepted" }),
      owner.delete(`/events/${id}`),
    ]);
  }
  assert.equal(await canReadCustomer(guest, customer), false);
});

test("organizing gives no access", async () => {
  const customer = await createCustomer(owner);
  await inviteGuest(owner, customer, { inviteeIds: [owner.id, guest.id] });
  await assignCustomer(customer, colleague);
  assert.deepEqual(
    [await canReadCustomer(owner, customer), await canReadCustomer(guest, customer)],
    [false, true],
  );
});

test("an invitation made while the customer was unowned never gives access", async () => {
  const customer = await createCustomer(manager, { ownerId: null });
  const event = await inviteGuest(manager, customer);
  await assignCustomer(customer, owner);
  await respondToEvent(guest, event, "declined");
  await respondToEvent(guest, event, "accepted");
  await updateEvent(manager, event, {
    ...buildEventSpan(48),
    customerId: customer.id,
    inviteeIds: [guest.id],
  });
  assert.equal(await canReadCustomer(guest, customer), false);
});

test("a guest cannot pass access on", async () => {
  const customer = await createCustomer(owner);
  await inviteGuest(owner, customer);
  await createEvent(guest, { customerId: customer.id, inviteeIds: [colleague.id] });
  assert.equal(await canReadCustomer(colleague, customer), false);
});

test("a former owner's later invitation gives no access, and the earlier one keeps it", async () => {
  const customer = await createCustomer(owner);
  const event = await inviteGuest(owner, customer);
  await assignCustomer(customer, manager);
  await updateEvent(owner, event, { inviteeIds: [guest.id, colleague.id] });
  assert.deepEqual(
    [await canReadCustomer(guest, customer), await canReadCustomer(colleague, customer)],
    [true, false],
  );
});

test("a former owner cannot share another opportunity through an earlier invitation", async () => {
  const customer = await createCustomer(owner);
  const opportunity = await createOpportunity(owner, customer.id);
  const event = await inviteGuest(owner, customer);
  await assignCustomer(customer, colleague);
  await updateEvent(owner, event, { opportunityId: opportunity.id });
  assert.equal(await canReadOpportunity(guest, opportunity), false);
});

test("choosing another customer moves access to it", async () => {
  const [previous, next] = [await createCustomer(owner), await createCustomer(owner)];
  await updateEvent(owner, await inviteGuest(owner, previous), { customerId: next.id });
  assert.deepEqual(
    [await canReadCustomer(guest, previous), await canReadCustomer(guest, next)],
    [false, true],
  );
});

test("choosing a customer that the organizer sees only as a guest gives no access", async () => {
  const foreignCustomer = await createCustomer(colleague);
  await createEvent(colleague, { customerId: foreignCustomer.id, inviteeIds: [owner.id] });
  const event = await inviteGuest(owner, await createCustomer(owner));
  await updateEvent(owner, event, { customerId: foreignCustomer.id });
  assert.equal(await canReadCustomer(guest, foreignCustomer), false);
});

test("choosing another customer gives nothing to a guest who declined", async () => {
  const event = await inviteGuest(owner, await createCustomer(owner));
  await respondToEvent(guest, event, "declined");
  const next = await createCustomer(owner);
  await updateEvent(owner, event, { customerId: next.id });
  assert.equal(await canReadCustomer(guest, next), false);
});
