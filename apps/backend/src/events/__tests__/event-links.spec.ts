import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  buildEventBody,
  createEvent,
  respondToEvent,
  updateEvent,
} from "../../../testing/event-fixtures.ts";
import { createOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
const { owner, colleague, guest, manager, otherManager } = await server.createCompany();
const customer = await createCustomer(owner);
const opportunity = await createOpportunity(owner, customer.id);

const HIDDEN_LINKS = [null, null, null, null];

const sendCreate = (user, overrides) => user.send("POST", "/events", buildEventBody(overrides));
const getLinks = (event) => [
  event.customerId,
  event.customerName,
  event.opportunityId,
  event.opportunityTitle,
];

test("A creating an event that names the id of B's customer is refused and gains nothing", async () => {
  const { status } = await sendCreate(colleague, {
    customerId: customer.id,
    inviteeIds: [colleague.id],
  });
  assert.equal(status, 404);
  assert.equal((await colleague.send("GET", `/customers/${customer.id}`)).status, 404);
  assert.deepEqual(await colleague.getAllItems("/events"), []);
});

for (const [field, hiddenId] of Object.entries({
  customerId: customer.id,
  opportunityId: opportunity.id,
})) {
  test(`a hidden ${field} gets the same answer as a missing one`, async () => {
    const hidden = await sendCreate(colleague, { [field]: hiddenId });
    const missing = await sendCreate(colleague, { [field]: randomUUID() });
    assert.deepEqual([hidden.status, hidden.body], [404, missing.body]);
  });

  test(`an edit cannot name a hidden ${field}`, async () => {
    const { id, updatedAt } = await createEvent(colleague);
    const { status } = await colleague.send("PATCH", `/events/${id}`, {
      [field]: hiddenId,
      updatedAt,
    });
    assert.equal(status, 404);
  });
}

test("choosing an opportunity sets its customer", async () => {
  const event = await createEvent(owner, { opportunityId: opportunity.id });
  assert.deepEqual(getLinks(event), [customer.id, "Acme Tiles", opportunity.id, "Showroom floors"]);
});

test("an opportunity of a different customer is refused", async () => {
  const { id: customerId } = await createCustomer(owner);
  const { body } = await sendCreate(owner, { customerId, opportunityId: opportunity.id });
  assert.deepEqual(body.fields, { opportunityId: "This opportunity belongs to another customer" });
});

test("choosing another customer drops the previous customer's opportunity", async () => {
  const event = await createEvent(owner, { opportunityId: opportunity.id });
  const { id: customerId } = await createCustomer(owner);
  assert.equal((await updateEvent(owner, event, { customerId })).opportunityId, null);
});

test("a guest's manager reads the event without its customer and opportunity", async () => {
  const { id } = await createEvent(owner, {
    opportunityId: opportunity.id,
    inviteeIds: [guest.id],
  });
  const listedEvents = await otherManager.getAllItems(`/events?userId=${guest.id}`);
  assert.deepEqual(getLinks(listedEvents.find((event) => event.id === id)), HIDDEN_LINKS);
  assert.deepEqual(getLinks(await otherManager.get(`/events/${id}`)), HIDDEN_LINKS);
});

test("a guest who declines no longer reads the event's customer and opportunity", async () => {
  const { id: opportunityId } = await createOpportunity(owner, (await createCustomer(owner)).id);
  const event = await createEvent(owner, { opportunityId, inviteeIds: [guest.id] });
  assert.deepEqual(getLinks(await respondToEvent(guest, event, "declined")), HIDDEN_LINKS);
});

test("an organizer who has lost the customer edits the event without detaching it", async () => {
  const { id: customerId } = await createCustomer(owner);
  const event = await createEvent(owner, { customerId });
  await manager.post(`/customers/${customerId}/assign`, { ownerId: colleague.id });
  assert.equal((await updateEvent(owner, event, { title: "Last visit" })).customerId, null);
  assert.equal((await manager.get(`/events/${event.id}`)).customerId, customerId);
});

test("an opportunity's owner who cannot see its customer can send the event back unchanged", async () => {
  const { id: customerId } = await createCustomer(owner);
  const { id: opportunityId } = await createOpportunity(owner, customerId);
  await manager.post(`/customers/${customerId}/assign`, { ownerId: colleague.id });
  const event = await createEvent(owner, { opportunityId });
  assert.deepEqual(await owner.patch(`/events/${event.id}`, event), event);
});

test("an event sent back as it was read keeps its hidden customer's visit", async () => {
  const { id: customerId } = await createCustomer(owner);
  const { id } = await createEvent(owner, { customerId });
  await createWorkLog(owner, { id });
  await manager.post(`/customers/${customerId}/assign`, { ownerId: colleague.id });
  await owner.patch(`/events/${id}`, { ...(await owner.get(`/events/${id}`)), title: "Renamed" });
  assert.equal((await colleague.getAllItems(`/customers/${customerId}/visits`)).length, 1);
});
