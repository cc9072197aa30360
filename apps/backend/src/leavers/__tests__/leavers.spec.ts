import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { buildEventSpan, createEvent, updateEvent } from "../../../testing/event-fixtures.ts";
import { listFields } from "../../../testing/import-fixtures.ts";
import {
  createCompanyWithOpportunity,
  createOpportunity,
  moveOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
const NO_WORK = {
  customerCount: 0,
  opportunityCount: 0,
  followUpCount: 0,
  eventCount: 0,
  reportCount: 0,
};
const ALL_WORK = {
  customerCount: 1,
  opportunityCount: 1,
  followUpCount: 1,
  eventCount: 1,
  reportCount: 0,
};

/** `owner` is the leaver, with one of each kind of work. */
async function createLeaver() {
  const company = await createCompanyWithOpportunity(server);
  const { admin, owner, guest, customer } = company;
  const pastEvent = await createEvent(owner, { customerId: customer.id, ...buildEventSpan(-5) });
  await createWorkLog(owner, pastEvent, { nextStep: "Call", nextStepAt: "2099-01-01" });
  const event = await createEvent(owner, { customerId: customer.id, inviteeIds: [guest.id] });
  const deactivateOwner = (body) => admin.post(`/users/${owner.id}/deactivate`, body);
  return { ...company, event, pastEvent, deactivateOwner };
}

test("each kind of work goes to its chosen person", async () => {
  const { admin, manager, colleague, guest, customer, path, event, deactivateOwner } =
    await createLeaver();
  const remainingWork = await deactivateOwner({
    customerOwnerIds: [colleague.id],
    opportunityOwnerId: manager.id,
    followUpOwnerId: guest.id,
    eventOrganizerId: admin.id,
  });
  assert.deepEqual(remainingWork, NO_WORK);
  assert.equal((await admin.get(`/customers/${customer.id}`)).ownerId, colleague.id);
  assert.equal((await admin.get(path)).ownerId, manager.id);
  assert.deepEqual(await listFields(guest, "/follow-ups", "nextStep"), [["Call"]]);
  assert.equal((await admin.get(`/events/${event.id}`)).organizerId, admin.id);
  assert.deepEqual(await listFields(admin, "/audit-entries?category=owner_change", "description"), [
    ["Assigned customer Acme Tiles to Colin Colleague"],
    ["Shared out the work of Olivia Owner (opportunities: 1, follow-ups: 1, events: 1)"],
  ]);
});

test("closed opportunities and past events stay with the leaver", async () => {
  const { admin, owner, opportunity, path, pastEvent, deactivateOwner } = await createLeaver();
  await moveOpportunity(owner, opportunity, "Won");
  await deactivateOwner({ opportunityOwnerId: admin.id, eventOrganizerId: admin.id });
  assert.equal((await admin.get(path)).ownerId, owner.id);
  assert.equal((await admin.get(`/events/${pastEvent.id}`)).organizerId, owner.id);
});

test("customers are spread evenly, and their opportunities can follow them", async () => {
  const { admin, owner, colleague, guest, deactivateOwner } = await createLeaver();
  for (const name of ["Birch", "Cedar", "Dune"]) {
    await createOpportunity(owner, (await createCustomer(owner, { name })).id);
  }
  await deactivateOwner({
    customerOwnerIds: [colleague.id, guest.id],
    opportunityOwnerId: admin.id,
    prefersCustomerOwner: true,
  });
  for (const user of [colleague, guest]) {
    const customerIds = await listFields(user, `/customers?ownerId=${user.id}`, "id");
    assert.equal(customerIds.length, 2);
    assert.deepEqual(await listFields(user, "/opportunities", "customerId"), customerIds);
  }
});

test("a refused recipient rolls back the deactivation and every transfer", async () => {
  const { admin, owner, colleague, deactivateOwner } = await createLeaver();
  await assert.rejects(
    deactivateOwner({ customerOwnerIds: [colleague.id], followUpOwnerId: owner.id }),
    /active colleague/,
  );
  assert.equal((await owner.get(`/users/${owner.id}`)).active, true);
  assert.deepEqual(await admin.get(`/users/${owner.id}/held-work`), ALL_WORK);
});

test("work that stayed with a deactivated user can go to the pool later", async () => {
  const { admin, owner, customer, deactivateOwner } = await createLeaver();
  assert.deepEqual(await deactivateOwner({}), ALL_WORK);
  assert.equal((await owner.send("GET", "/customers")).body.code, "account_disabled");
  await deactivateOwner({ customerOwnerIds: [] });
  assert.equal((await admin.get(`/customers/${customer.id}`)).ownerId, null);
});

test("a guest keeps access and is told, while the new organizer gains and grants none", async () => {
  const { colleague, guest, otherManager, customer, event, deactivateOwner } = await createLeaver();
  await deactivateOwner({ eventOrganizerId: colleague.id });
  await updateEvent(colleague, event, { inviteeIds: [guest.id, otherManager.id] });
  for (const [user, expectedStatus] of [
    [guest, 200],
    [colleague, 404],
    [otherManager, 404],
  ]) {
    assert.equal((await user.send("GET", `/customers/${customer.id}`)).status, expectedStatus);
  }
  assert.deepEqual(await listFields(guest, "/notices", "message"), [
    ["Ada Admin made Colin Colleague the organiser"],
  ]);
});

test("a guest who becomes the organizer is the only attendee, and no longer a guest", async () => {
  const { guest, customer, event, deactivateOwner } = await createLeaver();
  await deactivateOwner({ eventOrganizerId: guest.id });
  const { attendees } = await guest.get(`/events/${event.id}`);
  assert.deepEqual(
    attendees.map(({ userId, status }) => [userId, status]),
    [[guest.id, "accepted"]],
  );
  assert.equal((await guest.send("GET", `/customers/${customer.id}`)).status, 404);
});

test("the leaver's invitations to future events are declined", async () => {
  const { admin, owner, guest, event } = await createLeaver();
  await admin.post(`/users/${guest.id}/deactivate`, {});
  const { attendees } = await owner.get(`/events/${event.id}`);
  assert.equal(attendees.find(({ userId }) => userId === guest.id).status, "declined");
});

test("a report who succeeds the leaver moves up, and leads the other reports", async () => {
  const { admin, manager, addUser } = await server.createCompany();
  const leaver = await addUser("Lee Leaver", "manager", manager);
  const successor = await addUser("Sam Successor", "manager", leaver);
  const report = await addUser("Rita Report", "sales", leaver);
  await admin.post(`/users/${leaver.id}/deactivate`, { managerId: successor.id });
  assert.equal((await admin.get(`/users/${successor.id}`)).managerId, manager.id);
  assert.equal((await admin.get(`/users/${report.id}`)).managerId, successor.id);
});

test("a customer assigned during the deactivation does not stay with the leaver", async () => {
  const { admin, manager, addUser } = await server.createCompany();
  for (let round = 0; round < 8; round++) {
    const leaver = await addUser(`Leaver ${round}`, "sales", manager);
    const { id } = await createCustomer(manager);
    await Promise.all([
      manager.send("POST", `/customers/${id}/assign`, { ownerId: leaver.id }),
      admin.post(`/users/${leaver.id}/deactivate`, { customerOwnerIds: [] }),
    ]);
    assert.deepEqual(await admin.get(`/users/${leaver.id}/held-work`), NO_WORK);
  }
});

test("a manager cannot deactivate, and the last administrator cannot be deactivated", async () => {
  const { admin, manager, owner } = await server.createCompany();
  assert.equal((await manager.send("POST", `/users/${owner.id}/deactivate`, {})).status, 403);
  await assert.rejects(
    admin.post(`/users/${admin.id}/deactivate`, {}),
    /last active administrator/,
  );
});
