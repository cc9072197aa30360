import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_SENT_ITEM_COUNT } from "../../../apps/mobile/src/lib/offline/sent-items.ts";
import { MemoryStorage } from "./support/memory-storage.ts";
import {
  buildCreation,
  buildEdit,
  failPath,
  openOutbox,
  STORAGE_PREFIX,
} from "./support/open-outbox.ts";

test("a tab sees an item that another tab queued", async (t) => {
  const { outbox, storage } = await openOutbox(t);
  const otherTab = await openOutbox(t, { storage });
  const id = await outbox.enqueueWrite(buildCreation("visit"));
  await otherTab.outbox.handleStorageChange(STORAGE_PREFIX + id);
  assert.deepEqual(otherTab.listStatuses(), ["waiting"]);
});

test("a tab does not send an item that another tab discarded", async (t) => {
  const { outbox, storage, requests } = await openOutbox(t);
  const id = await outbox.enqueueWrite(buildCreation("visit"));
  const otherTab = await openOutbox(t, { storage });
  await otherTab.outbox.items.removeEntries([id]);
  await outbox.flushItems();
  assert.deepEqual(requests, []);
});

test("a late refusal does not overwrite another tab's correction", async (t) => {
  const { outbox, storage } = await openOutbox(t);
  const id = await outbox.enqueueWrite(buildCreation("visit"));
  const otherTab = await openOutbox(t, {
    storage,
    respond: async (request) => {
      await outbox.replaceItem(outbox.items.findEntry(id), {
        ...buildCreation("visit"),
        path: "corrected",
      });
      failPath("visit", 400)(request);
    },
  });
  await otherTab.outbox.flushItems();
  assert.deepEqual(otherTab.listRequestPaths(), ["visit", "corrected"]);
});

test("a write in flight at sign-out is sent again after sign-in, under the same key", async (t) => {
  const { outbox, storage } = await openOutbox(t, { respond: () => outbox.stop() });
  const id = await outbox.enqueueWrite(buildCreation("visit"));
  await outbox.flushItems();
  const nextSession = await openOutbox(t, { storage });
  await nextSession.outbox.flushItems();
  assert.equal(nextSession.requests[0].id, id);
});

test("sign-out keeps the version that an unsent edit needs", async (t) => {
  const { outbox, storage } = await openOutbox(t, { respond: () => ({ updatedAt: "v1" }) });
  await outbox.enqueueWrite(buildCreation("log"));
  await outbox.flushItems();
  await outbox.enqueueWrite(buildEdit("log"));
  await outbox.pruneSentItems([]);
  const nextSession = await openOutbox(t, { storage });
  await nextSession.outbox.flushItems();
  assert.equal(nextSession.requests[0].body.updatedAt, "v1");
});

test("sent items are limited in number", async (t) => {
  const { outbox, storage } = await openOutbox(t);
  for (let index = 0; index < MAX_SENT_ITEM_COUNT + 50; index += 1) {
    await outbox.enqueueWrite(buildCreation(`visit-${index}`));
  }
  await outbox.flushItems();
  assert.equal(storage.valuesByKey.size, MAX_SENT_ITEM_COUNT);
});

test("a full cache is emptied to store a write", async (t) => {
  const storage = Object.assign(new MemoryStorage(), { isFull: true });
  const { outbox } = await openOutbox(t, {
    storage,
    freeStorage: async () => (storage.isFull = false),
  });
  const id = await outbox.enqueueWrite(buildCreation("visit"));
  assert.ok(storage.valuesByKey.has(STORAGE_PREFIX + id));
});

test("a write that cannot be stored is rejected, not shown as queued", async (t) => {
  const { outbox, storage, listStatuses } = await openOutbox(t);
  storage.isFull = true;
  await assert.rejects(outbox.enqueueWrite(buildCreation("visit")), /full/);
  assert.deepEqual(listStatuses(), []);
});

test("a full device still sends its whole queue", async (t) => {
  const { outbox, storage, enqueueWrites, listStatuses } = await openOutbox(t);
  await enqueueWrites(buildCreation("log"), buildEdit("log"));
  storage.isFull = true;
  await outbox.flushItems();
  assert.deepEqual(listStatuses(), ["sent", "sent"]);
});

test("an answer that did not fit is stored before the next answer", async (t) => {
  const { outbox, storage } = await openOutbox(t);
  await outbox.enqueueWrite(buildCreation("log"));
  storage.isFull = true;
  await outbox.flushItems();
  storage.isFull = false;
  await outbox.enqueueWrite(buildEdit("log"));
  await outbox.flushItems();
  assert.deepEqual((await openOutbox(t, { storage })).listStatuses(), ["sent", "sent"]);
});

for (const json of ['{"text":"Met the buy', "null", "[]"]) {
  test(`the corrupt entry ${json} is shown verbatim and blocks nothing`, async (t) => {
    const storage = new MemoryStorage();
    await storage.setItem(`${STORAGE_PREFIX}corrupt`, json);
    const { outbox, listStatuses } = await openOutbox(t, { storage });
    await outbox.enqueueWrite(buildCreation("visit"));
    await outbox.flushItems();
    assert.deepEqual(listStatuses(), ["refused", "sent"]);
    assert.equal(outbox.items.findEntry("corrupt").text, json);
  });
}

test("an entry that storage cannot read does not hide the others", async (t) => {
  const { storage, enqueueWrites } = await openOutbox(t);
  const [id] = await enqueueWrites(buildCreation("unreadable"), buildCreation("readable"));
  storage.unreadableKeys.add(STORAGE_PREFIX + id);
  const restarted = await openOutbox(t, { storage });
  await restarted.outbox.flushItems();
  assert.deepEqual(restarted.listRequestPaths(), ["readable"]);
});
