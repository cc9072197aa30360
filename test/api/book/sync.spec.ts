import assert from "node:assert/strict";
import { test } from "node:test";
import { getBucketIndex } from "@roundbook/domain/book";
import { createCustomer } from "../../../apps/backend/testing/customer-fixtures.ts";
import {
  createCompanyWithBook,
  insertOwnedCustomers,
} from "../../../apps/backend/testing/sync-fixtures.ts";
import { startTestServer } from "../../../apps/backend/testing/test-server.ts";
import { LimitedStorage, openBook, openSyncedBook } from "./support/open-book.ts";

const server = await startTestServer();

const getStorageKey = ({ id }) => `roundbook:v1:scope:book:${getBucketIndex(id)}`;

test("after a restart, a sync with no changes is one request", async (t) => {
  const { owner } = await createCompanyWithBook(server);
  const { storage } = await openSyncedBook(t, owner);
  const { requestPaths, listNames } = await openSyncedBook(t, owner, { storage });
  assert.equal(requestPaths.length, 1);
  assert.deepEqual(listNames(), ["Acme Tiles"]);
});

test("a later sync fetches only the bucket that changed", async (t) => {
  const { owner } = await createCompanyWithBook(server);
  const { storage } = await openSyncedBook(t, owner);
  const { id } = await createCustomer(owner, { name: "Birch Hotel" });
  const { requestPaths, listNames } = await openSyncedBook(t, owner, { storage });
  assert.deepEqual(requestPaths.slice(1), [`/sync/buckets?indexes=${getBucketIndex(id)}`]);
  assert.deepEqual(listNames(), ["Acme Tiles", "Birch Hotel"]);
});

test("a deleted customer leaves the stored book", async (t) => {
  const { owner } = await server.createCompany();
  const { id } = await createCustomer(owner);
  const { store, storage } = await openSyncedBook(t, owner);
  await owner.delete(`/customers/${id}`);
  await store.syncBook();
  const newDevice = await openSyncedBook(t, owner);
  assert.deepEqual((await openBook(t, owner, { storage })).listNames(), []);
  assert.deepEqual(
    new Set(storage.valuesByKey.keys()),
    new Set(newDevice.storage.valuesByKey.keys()),
  );
});

test("an interrupted first sync shows no book, and resumes with the missing pages", async (t) => {
  const company = await server.createCompany();
  await insertOwnedCustomers(server, company, 200);
  const { store, requestPaths, getBook, listNames } = await openBook(t, company.owner, {
    beforeRequest: (requestCount) => requestCount === 3 && Promise.reject(new Error("No signal")),
  });
  await assert.rejects(store.syncBook(), /No signal/);
  assert.equal(getBook(), undefined);

  await store.syncBook();
  assert.equal(listNames().length, 200);
  assert.equal(requestPaths.lastIndexOf(requestPaths[1]), 1);
});

test("a bucket that a killed app did not update is readable, and repaired by the next sync", async (t) => {
  const { owner, customer } = await createCompanyWithBook(server);
  const { store, storage } = await openSyncedBook(t, owner);
  const earlierEntry = storage.valuesByKey.get(getStorageKey(customer));
  await owner.patch(`/customers/${customer.id}`, {
    updatedAt: customer.updatedAt,
    name: "Acme Stone",
  });
  await store.syncBook();
  storage.valuesByKey.set(getStorageKey(customer), earlierEntry);

  assert.deepEqual((await openBook(t, owner, { storage })).listNames(), ["Acme Tiles"]);
  await openSyncedBook(t, owner, { storage });
  assert.deepEqual((await openBook(t, owner, { storage })).listNames(), ["Acme Stone"]);
});

test("a stored book that lacks a bucket is not shown", async (t) => {
  const { owner, customer } = await createCompanyWithBook(server);
  const { storage } = await openSyncedBook(t, owner);
  storage.valuesByKey.delete(getStorageKey(customer));
  assert.equal((await openBook(t, owner, { storage })).getBook(), undefined);
});

test("two tabs that sync at once store a current book", async (t) => {
  const company = await server.createCompany();
  const storage = new LimitedStorage();
  const tabs = [
    await openSyncedBook(t, company.owner, { storage }),
    await openBook(t, company.owner, { storage }),
  ];
  await insertOwnedCustomers(server, company, 100);
  await Promise.all(tabs.map(({ store }) => store.syncBook()));
  const { requestPaths, listNames } = await openSyncedBook(t, company.owner, { storage });
  assert.equal(requestPaths.length, 1);
  assert.equal(listNames().length, 100);
});

test("a tab stores its whole book again after another tab emptied the storage", async (t) => {
  const { owner } = await createCompanyWithBook(server);
  const { store, storage } = await openSyncedBook(t, owner);
  storage.valuesByKey.clear();
  await store.syncBook();
  assert.deepEqual((await openBook(t, owner, { storage })).listNames(), ["Acme Tiles"]);
});

test("a sync that ends after sign-out stores nothing", async (t) => {
  const { owner } = await createCompanyWithBook(server);
  const { store, storage } = await openBook(t, owner, { beforeRequest: () => store.close() });
  await store.syncBook();
  assert.equal(storage.size, 0);
});
