import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createQueryClient } from "../../../apps/mobile/src/lib/api/query-client.ts";
import { mergeRows } from "../../../apps/mobile/src/lib/offline/book/merge-rows.ts";
import { CUSTOMER_ORDERS } from "../../../apps/mobile/src/lib/offline/book/ordering.ts";
import { JsonStorage } from "../../../apps/mobile/src/lib/offline/json-storage.ts";
import { QueryPersister } from "../../../apps/mobile/src/lib/offline/query-persister.ts";
import { MemoryStorage } from "../outbox/support/memory-storage.ts";

const hiddenCustomer = { id: randomUUID(), name: "Hidden Ltd", taxId: null };
const visibleCustomer = { id: randomUUID(), name: "Visible Ltd", taxId: null };

async function openCache(storage: MemoryStorage) {
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient, new JsonStorage(storage, "query"));
  await persister.start();
  return { queryClient, persister };
}

/** One tab caches `data`, another tab syncs, and a third one reads what is left. */
async function readAfterSync(queryKey: unknown[], data: unknown) {
  const storage = new MemoryStorage();
  const { persister } = await openCache(storage);
  (await openCache(storage)).queryClient.setQueryData(queryKey, data);
  await persister.removeHiddenRecords(
    async (ids) => new Set(ids.filter((id) => id === hiddenCustomer.id)),
  );
  return (await openCache(storage)).queryClient.getQueryData(queryKey);
}

test("a cached list loses only the hidden customer's row", async () => {
  const buildList = (items) => ({ pages: [{ items, nextCursor: null }], pageParams: [""] });
  assert.deepEqual(
    await readAfterSync(["customers"], buildList([hiddenCustomer, visibleCustomer])),
    buildList([visibleCustomer]),
  );
});

test("a cached result whose key names a hidden customer is removed", async () => {
  const queryKey = ["briefing", { customerId: hiddenCustomer.id }];
  assert.equal(await readAfterSync(queryKey, { note: "Pays late" }), undefined);
});

test("a visible opportunity of a hidden customer stays cached", async () => {
  const card = {
    id: randomUUID(),
    customerId: hiddenCustomer.id,
    stageId: randomUUID(),
    expectedClose: "2099-01-01",
  };
  assert.deepEqual(await readAfterSync(["board"], [card]), [card]);
});

test("a cached result outlasts a month without a fetch", (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const queryClient = createQueryClient();
  queryClient.setQueryData(["home"], "figures");
  t.mock.timers.tick(31 * 24 * 3_600_000);
  assert.equal(queryClient.getQueryData(["home"]), "figures");
});

function mergeNames(isNewerThanBook: boolean) {
  const bookRows = [{ id: "1", name: "Own (book)" }];
  const data = [
    { id: "1", name: "Own (cached)" },
    { id: "2", name: "Own, then removed" },
    { id: "3", name: "Pool" },
  ];
  const rules = { isCovered: ({ name }) => name.startsWith("Own"), order: CUSTOMER_ORDERS.name };
  return mergeRows(bookRows, { data, isNewerThanBook }, rules).map(({ name }) => name);
}

test("a newer book replaces the cached rows that it covers", () => {
  assert.deepEqual(mergeNames(false), ["Own (book)", "Pool"]);
});

test("a newer cached result replaces the book's rows", () => {
  assert.deepEqual(mergeNames(true), ["Own (cached)", "Own, then removed", "Pool"]);
});
