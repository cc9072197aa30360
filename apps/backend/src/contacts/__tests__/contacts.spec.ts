import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MAX_CONTACT_COUNT } from "@roundbook/domain/customers";
import { createContact, createCustomer } from "../../../testing/customer-fixtures.ts";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();
const company = await server.createCompany();
const { owner, colleague, guest, manager } = company;

function listContacts(user, customerId) {
  return user.getAllItems(`/customers/${customerId}/contacts?limit=2`);
}

test("contacts are listed by name across pages", async () => {
  const { id } = await createCustomer(owner);
  for (const name of ["Zed", "émile", "Ann"]) await createContact(owner, id, { name });
  assert.deepEqual(
    (await listContacts(owner, id)).map(({ name }) => name),
    ["Ann", "émile", "Zed"],
  );
});

test("a malformed email is refused beside its field", async () => {
  const { id } = await createCustomer(owner);
  const { body } = await owner.send("POST", `/customers/${id}/contacts`, {
    name: "A",
    email: "a@b",
  });
  assert.deepEqual(body.fields, { email: "Email must look like name@example.com" });
});

test("simultaneous creates with one client id store one contact", async () => {
  const customer = await createCustomer(owner);
  const id = randomUUID();
  const [contact] = await Promise.all(
    [1, 2, 3].map(() => createContact(owner, customer.id, { id })),
  );
  assert.deepEqual(await listContacts(owner, customer.id), [contact]);
});

test("a repeated create does not revive a deleted contact", async () => {
  const { id, customerId } = await createContact(owner, (await createCustomer(owner)).id);
  await owner.delete(`/contacts/${id}`);
  await createContact(owner, customerId, { id });
  assert.deepEqual(await listContacts(owner, customerId), []);
});

test("a contact for a merged-away customer lands on the survivor", async () => {
  const survivor = await createCustomer(owner);
  const merged = await createCustomer(owner);
  await server.query(
    company,
    "UPDATE customer SET merged_into_id = $1, deleted_at = now() WHERE id = $2",
    [survivor.id, merged.id],
  );
  assert.equal((await createContact(owner, merged.id)).customerId, survivor.id);
});

test("an edit of an outdated version is a conflict", async () => {
  const { id, updatedAt } = await createContact(owner, (await createCustomer(owner)).id);
  await manager.patch(`/contacts/${id}`, { updatedAt, title: "Buyer" });
  const { body } = await owner.send("PATCH", `/contacts/${id}`, { updatedAt, title: "Director" });
  assert.equal(body.code, "conflict");
});

test("a guest can read contacts but not change them", async () => {
  const contact = await createContact(owner, (await createCustomer(owner)).id);
  await createEvent(owner, { customerId: contact.customerId, inviteeIds: [guest.id] });
  assert.deepEqual(await listContacts(guest, contact.customerId), [contact]);
  assert.equal((await guest.send("DELETE", `/contacts/${contact.id}`)).status, 403);
  await assert.rejects(createContact(guest, contact.customerId), /403/);
});

test("a hidden customer's contact answers 404, also when named in a create", async () => {
  const { id } = await createContact(owner, (await createCustomer(owner)).id);
  assert.equal((await colleague.send("GET", `/contacts/${id}`)).status, 404);
  await assert.rejects(
    createContact(colleague, (await createCustomer(colleague)).id, { id }),
    /404/,
  );
});

test("a contact beyond the limit is refused", async () => {
  const { id } = await createCustomer(owner);
  await server.query(
    company,
    "INSERT INTO contact (customer_id, created_by, name) SELECT $1, $2, 'A' FROM generate_series(1, $3)",
    [id, owner.id, MAX_CONTACT_COUNT],
  );
  await assert.rejects(createContact(owner, id), /at most 200 contacts/);
});
