import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { combineDigests, getBucketIndex } from "@roundbook/domain/book";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { createCompanyWithBook } from "../../../testing/sync-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { DatabaseService } from "../../database/database.service.ts";

const server = await startTestServer();

async function listChangedBuckets(user, change) {
  const before = (await user.get("/sync")).digests;
  await change();
  const after = (await user.get("/sync")).digests;
  return after.flatMap((digest, index) => (digest === before[index] ? [] : [index]));
}

test("a current digest gets an answer without bucket digests", async () => {
  const { owner, colleague } = await createCompanyWithBook(server);
  const manifest = await owner.get("/sync");
  await createCustomer(colleague);
  const answer = await owner.get(`/sync?digest=${combineDigests(manifest.digests)}`);
  assert.deepEqual(answer, { ...manifest, digests: null });
});

test("a downloaded bucket has the digest that the manifest lists", async () => {
  const { owner, customer, pastEvent } = await createCompanyWithBook(server);
  const { digests } = await owner.get("/sync");
  const indexes = [customer.id, pastEvent.id, owner.id].map(getBucketIndex);
  const { items } = await owner.get(`/sync/buckets?indexes=${indexes.join()}`);
  assert.deepEqual(
    items.map(({ digest }) => digest),
    indexes.map((index) => digests[index]),
  );
});

test("deleting a contact changes only its customer's bucket", async () => {
  const { owner, customer, contact } = await createCompanyWithBook(server);
  const indexes = await listChangedBuckets(owner, () => owner.delete(`/contacts/${contact.id}`));
  assert.deepEqual(indexes, [getBucketIndex(customer.id)]);
});

test("renaming a customer changes the buckets of the events that show its name", async () => {
  const { owner, customer, event } = await createCompanyWithBook(server);
  const changes = { updatedAt: customer.updatedAt, name: "Acme Stone" };
  const indexes = await listChangedBuckets(owner, () =>
    owner.patch(`/customers/${customer.id}`, changes),
  );
  assert.ok(indexes.includes(getBucketIndex(event.id)));
});

test("a write that commits after a later write was synced is not missed", async () => {
  const { company, owner, customer, contact } = await createCompanyWithBook(server);
  const heldDigests = await server.app
    .get(DatabaseService)
    .runAsTenant(company.id, async ({ db }) => {
      await db.client.query("UPDATE contact SET name = 'Late Commit' WHERE id = $1", [contact.id]);
      await createCustomer(owner, { name: "Early Commit" });
      return (await owner.get("/sync")).digests;
    });

  const index = getBucketIndex(customer.id);
  const { digests } = await owner.get(`/sync?digest=${combineDigests(heldDigests)}`);
  assert.notEqual(digests[index], heldDigests[index]);
  const [bucket] = (await owner.get(`/sync/buckets?indexes=${index}`)).items;
  assert.equal(bucket.contacts[0].name, "Late Commit");
});

test("a colleague's claim changes the access version", async () => {
  const { owner, manager, colleague } = await server.createCompany();
  const customer = await createCustomer(manager, { ownerId: null });
  const { accessVersion } = await owner.get("/sync");
  await colleague.post(`/customers/${customer.id}/claim`);
  assert.notEqual((await owner.get("/sync")).accessVersion, accessVersion);
});

test("the visibility check treats hidden, foreign and unknown ids alike", async () => {
  const { owner, colleague, customer, opportunity, event } = await createCompanyWithBook(server);
  const foreignAdmin = (await server.createCompany()).admin;
  const ids = [customer.id, opportunity.id, event.id];
  const body = { ids: [...ids, randomUUID()] };
  assert.deepEqual(await owner.post("/sync/visible-ids", body), { ids });
  assert.deepEqual(await colleague.post("/sync/visible-ids", body), { ids: [] });
  assert.deepEqual(await foreignAdmin.post("/sync/visible-ids", body), { ids: [] });
});
