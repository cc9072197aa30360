import assert from "node:assert/strict";
import { test } from "node:test";
import { insertOwnedCustomers } from "../../../apps/backend/testing/sync-fixtures.ts";
import { startTestServer } from "../../../apps/backend/testing/test-server.ts";
import { waitUntil } from "../../../apps/backend/testing/wait-until.ts";
import { MAX_BOOK_CHARACTERS } from "../../../apps/mobile/src/lib/offline/book/book-store.ts";
import { LimitedStorage, openBook, openSyncedBook } from "./support/open-book.ts";

const SMALL_BOOK_SIZE = 600;

const server = await startTestServer();

/** Two contacts and three visits for each customer. Hashes stand for text that compresses badly. */
async function createCompanyWithCustomers(count: number) {
  const company = await server.createCompany();
  await insertOwnedCustomers(server, company, count);
  await server.query(
    company,
    `UPDATE customer SET address = md5(name), phone = left(md5(id::text), 12), tax_id = right(md5(id::text), 11);
     UPDATE customer SET updated_at = now() - split_part(name, ' ', 2)::integer * interval '1 minute';
     INSERT INTO contact (customer_id, created_by, name, phone, email, updated_at)
       SELECT id, owner_id, left(md5(random()::text), 16), left(random()::text, 14),
         left(md5(random()::text), 10) || '@example.com', now() - random() * interval '1 year'
       FROM customer, generate_series(1, 2);
     INSERT INTO visit (customer_id, author_id, summary, visited_at, updated_at)
       SELECT id, owner_id, sha512(random()::text::bytea)::text,
         now() - random() * interval '1 year', now() - random() * interval '1 year'
       FROM customer, generate_series(1, 3)`,
  );
  return company;
}

const { owner } = await createCompanyWithCustomers(SMALL_BOOK_SIZE);
const [leastActiveCustomer] = (await owner.get(`/customers?q=${SMALL_BOOK_SIZE}`)).items;

function createSmallStorage() {
  return Object.assign(new LimitedStorage(), { maxSize: 500_000 });
}

test("2,000 customers fit the book's share of storage, in small entries", async (t) => {
  const company = await createCompanyWithCustomers(2000);
  const { storage } = await openSyncedBook(t, company.owner);
  const { getBook, listNames } = await openBook(t, company.owner, { storage });
  assert.deepEqual([listNames().length, getBook().isPartial], [2000, false]);
  t.diagnostic(`${storage.size} characters`);
  assert.ok(storage.size < MAX_BOOK_CHARACTERS);
  for (const value of storage.valuesByKey.values()) assert.ok(Buffer.byteLength(value) < 100_000);
});

test("on a full device, the least recently active customers go and the book is partial", async (t) => {
  const { storage } = await openSyncedBook(t, owner, { storage: createSmallStorage() });
  const { getBook, listNames } = await openBook(t, owner, { storage });
  const names = listNames();
  assert.equal(getBook().isPartial, true);
  assert.ok(names.length > 100 && names.length < SMALL_BOOK_SIZE, `${names.length} customers`);
  assert.deepEqual(new Set(names), new Set(names.map((_name, index) => `Customer ${index + 1}`)));
});

test("a partial book with no changes syncs in one request", async (t) => {
  const { store, requestPaths } = await openSyncedBook(t, owner, { storage: createSmallStorage() });
  requestPaths.length = 0;
  await store.syncBook();
  assert.equal(requestPaths.length, 1);
});

test("an evicted customer returns whole once it has been opened", async (t) => {
  const { store, getBook } = await openSyncedBook(t, owner, { storage: createSmallStorage() });
  assert.equal(getBook().listContacts(leastActiveCustomer.id), undefined);
  store.markCustomerOpened(leastActiveCustomer.id);
  await store.syncBook();
  assert.equal(getBook().listContacts(leastActiveCustomer.id).length, 2);
});

test("a partial book becomes whole at the next start with free space", async (t) => {
  const { storage } = await openSyncedBook(t, owner, { storage: createSmallStorage() });
  storage.maxSize = Infinity;
  const { listNames } = await openSyncedBook(t, owner, { storage });
  assert.equal(listNames().length, SMALL_BOOK_SIZE);
});

test("the book gives its storage to a write, then stores what fits beside it", async (t) => {
  const { store, storage } = await openSyncedBook(t, owner, { storage: createSmallStorage() });
  await store.freeStorage();
  await storage.setItem("queued write", "x".repeat(250_000));
  await waitUntil(() => storage.valuesByKey.has("roundbook:v1:scope:book-state:current"));
  assert.ok((await openBook(t, owner, { storage })).listNames().includes("Customer 1"));
});
