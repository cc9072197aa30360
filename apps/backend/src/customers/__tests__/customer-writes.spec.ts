import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createContact, createCustomer, createGroup } from "../../../testing/customer-fixtures.ts";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { createOpportunity, moveOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createVisit } from "../../../testing/visit-fixtures.ts";

const server = await startTestServer();
const company = await server.createCompany();
const { owner, colleague, guest, manager } = company;

function sendEdit(user, { id, updatedAt }, changes = { name: "Renamed" }) {
  return user.send("PATCH", `/customers/${id}`, { updatedAt, ...changes });
}

async function countByName(name) {
  return (await server.query(company, "SELECT FROM customer WHERE name = $1", [name])).length;
}

test("the creator owns a new customer, and the answer is the stored record", async () => {
  const customer = await createCustomer(owner, {
    name: " Acme ",
    phone: "",
    tags: ["North", " north"],
  });
  assert.deepEqual(
    [customer.name, customer.ownerName, customer.phone, customer.tags],
    ["Acme", "Olivia Owner", null, ["North"]],
  );
  assert.deepEqual(await owner.get(`/customers/${customer.id}`), customer);
});

test("a manager can choose another owner or none", async () => {
  assert.equal((await createCustomer(manager, { ownerId: owner.id })).ownerId, owner.id);
  assert.equal((await createCustomer(manager, { ownerId: null })).ownerId, null);
});

test("a salesperson cannot choose the owner", async () => {
  for (const ownerId of [colleague.id, null]) {
    assert.equal((await owner.send("POST", "/customers", { name: "A", ownerId })).status, 403);
  }
});

test("an unknown group is refused beside its field", async () => {
  const { body } = await owner.send("POST", "/customers", { name: "A", groupId: randomUUID() });
  assert.deepEqual(body.fields, { groupId: "This group no longer exists" });
});

test("simultaneous creates with one client id store one customer", async () => {
  const fields = { id: randomUUID(), name: "Client id" };
  await Promise.all([1, 2, 3, 4].map(() => createCustomer(owner, fields)));
  assert.equal(await countByName("Client id"), 1);
});

test("a repeat with the same Idempotency-Key stores one customer", async () => {
  const sendCreate = () =>
    owner.send("POST", "/customers", { name: "Keyed" }, { "Idempotency-Key": "create-1" });
  assert.deepEqual((await sendCreate()).body, (await sendCreate()).body);
  assert.equal(await countByName("Keyed"), 1);
});

test("a repeated create succeeds after its group was removed", async () => {
  const group = await createGroup(manager);
  const { id } = await createCustomer(owner, { groupId: group.id });
  await manager.delete(`/groups/${group.id}`);
  assert.equal((await createCustomer(owner, { id, groupId: group.id })).groupId, null);
});

test("a repeated create does not revive a deleted customer", async () => {
  const { id } = await createCustomer(owner);
  await owner.delete(`/customers/${id}`);
  await createCustomer(owner, { id });
  assert.equal((await owner.send("GET", `/customers/${id}`)).status, 404);
});

test("a repeated create reveals nothing of a customer that is now hidden", async () => {
  const { id } = await createCustomer(owner);
  const assigned = await manager.post(`/customers/${id}/assign`, { ownerId: colleague.id });
  await sendEdit(colleague, assigned, { keyNotes: "Confidential" });
  const repeated = await createCustomer(owner, { id });
  assert.deepEqual([repeated.keyNotes, repeated.ownerName], ["", null]);
});

test("naming someone else's customer id in a create answers 404", async () => {
  const { id } = await createCustomer(owner);
  assert.equal((await colleague.send("POST", "/customers", { id, name: "A" })).status, 404);
});

test("an edit changes only the fields that it names", async () => {
  const customer = await createCustomer(owner, {
    phone: "555",
    keyNotes: "Pays late",
    tags: ["a"],
  });
  const { body } = await sendEdit(owner, customer, { keyNotes: "" });
  assert.deepEqual(body, { ...customer, keyNotes: "", updatedAt: body.updatedAt });
});

test("an edit of an outdated version is a conflict", async () => {
  const customer = await createCustomer(owner);
  await sendEdit(manager, customer);
  const { status, body } = await sendEdit(owner, customer);
  assert.deepEqual([status, body.message], [409, "Changed by someone else"]);
});

test("a visit, a star and a contact cause no conflict", async () => {
  const customer = await createCustomer(owner);
  await createVisit(manager, customer);
  await manager.put(`/customers/${customer.id}/watch`);
  await createContact(manager, customer.id);
  assert.equal((await sendEdit(owner, customer)).status, 200);
});

test("a salesperson must claim an unowned customer before editing it", async () => {
  const { status, body } = await sendEdit(owner, await createCustomer(manager, { ownerId: null }));
  assert.deepEqual([status, body.message], [403, "Claim this customer first"]);
});

test("a guest can read a customer but neither edit nor delete it", async () => {
  const customer = await createCustomer(owner);
  await createEvent(owner, { customerId: customer.id, inviteeIds: [guest.id] });
  assert.equal((await guest.get(`/customers/${customer.id}`)).canEdit, false);
  assert.equal((await sendEdit(guest, customer)).status, 403);
  assert.equal((await guest.send("DELETE", `/customers/${customer.id}`)).status, 403);
});

test("a customer can be deleted only after its open opportunities are closed", async () => {
  const { id } = await createCustomer(owner);
  const opportunity = await createOpportunity(owner, id);
  assert.match((await owner.send("DELETE", `/customers/${id}`)).body.message, /open opportunities/);
  await moveOpportunity(owner, opportunity, "Won");
  assert.equal((await owner.send("DELETE", `/customers/${id}`)).status, 204);
});

test("of a delete and a new opportunity that race, exactly one succeeds", async () => {
  for (let round = 0; round < 30; round++) {
    const { id } = await createCustomer(owner);
    const requests = [() => createOpportunity(owner, id), () => manager.delete(`/customers/${id}`)];
    if (round % 2) requests.reverse();
    const results = await Promise.allSettled(requests.map((sendRequest) => sendRequest()));
    assert.deepEqual(results.map(({ status }) => status).sort(), ["fulfilled", "rejected"]);
  }
});
