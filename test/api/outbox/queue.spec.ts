import assert from "node:assert/strict";
import { test } from "node:test";
import { findDependentItems } from "../../../apps/mobile/src/lib/offline/outbox-order.ts";
import { MAX_BLOCKING_FAILURE_COUNT } from "../../../apps/mobile/src/lib/offline/outbox.ts";
import { waitUntil } from "../../../apps/backend/testing/wait-until.ts";
import { buildCreation, buildEdit, failPath, openOutbox } from "./support/open-outbox.ts";

const CHAIN_AND_INDEPENDENT_WRITE = [
  buildCreation("customer"),
  buildCreation("event", ["customer"]),
  buildEdit("event"),
  buildCreation("other"),
];

async function flushRepeatedly(outbox) {
  for (let count = 0; count < MAX_BLOCKING_FAILURE_COUNT; count += 1) await outbox.flushItems();
}

test("a refused item blocks only what depends on it", async (t) => {
  const { outbox, enqueueWrites, listStatuses } = await openOutbox(t, {
    respond: failPath("customer", 400),
  });
  await enqueueWrites(...CHAIN_AND_INDEPENDENT_WRITE);
  await outbox.flushItems();
  assert.deepEqual(listStatuses(), ["refused", "waiting", "waiting", "sent"]);
});

test("dependents are found through other items", async (t) => {
  const { outbox, enqueueWrites } = await openOutbox(t);
  const [id] = await enqueueWrites(...CHAIN_AND_INDEPENDENT_WRITE);
  const dependents = findDependentItems(outbox.items.getValue(), [id]);
  assert.deepEqual(
    dependents.map(({ path }) => path),
    ["event", "event/edit"],
  );
});

test("one server error keeps the order of the whole queue", async (t) => {
  const { outbox, enqueueWrites, listRequestPaths } = await openOutbox(t, {
    respond: failPath("customer", 500),
  });
  await enqueueWrites(...CHAIN_AND_INDEPENDENT_WRITE);
  await outbox.flushItems();
  assert.deepEqual(listRequestPaths(), ["customer"]);
});

test("an item that always gets a 500 is overtaken by independent items", async (t) => {
  const { outbox, enqueueWrites, listStatuses } = await openOutbox(t, {
    respond: failPath("customer", 500),
  });
  await enqueueWrites(...CHAIN_AND_INDEPENDENT_WRITE);
  await flushRepeatedly(outbox);
  assert.deepEqual(listStatuses(), ["waiting", "waiting", "waiting", "sent"]);
});

for (const status of [401, 429, 503]) {
  test(`a repeated ${status} neither refuses nor reorders`, async (t) => {
    const { outbox, enqueueWrites, listStatuses } = await openOutbox(t, {
      respond: failPath("first", status),
    });
    await enqueueWrites(buildCreation("first"), buildCreation("second"));
    await flushRepeatedly(outbox);
    assert.deepEqual(listStatuses(), ["waiting", "waiting"]);
  });
}

test("a failed item is retried without another flush, under the same key", async (t) => {
  const { outbox, requests } = await openOutbox(t, { respond: failPath("visit", 500) });
  const id = await outbox.enqueueWrite(buildCreation("visit"));
  await outbox.flushItems();
  assert.equal((await waitUntil(() => requests[1])).id, id);
});

test("each edit is sent at the version that the previous write produced", async (t) => {
  let version = 0;
  const { outbox, enqueueWrites, requests } = await openOutbox(t, {
    respond: () => ({ updatedAt: `v${(version += 1)}` }),
  });
  await enqueueWrites(buildCreation("log"), buildEdit("log"), buildEdit("log"));
  await outbox.flushItems();
  assert.deepEqual(
    requests.map(({ body }) => body.updatedAt),
    [undefined, "v1", "v2"],
  );
});

test("a write without a version check does not hide someone else's change", async (t) => {
  const { outbox, enqueueWrites, requests } = await openOutbox(t, {
    respond: () => ({ updatedAt: "theirs" }),
  });
  await enqueueWrites(
    { ...buildEdit("event"), body: { status: "accepted" } },
    buildEdit("event", "v1"),
  );
  await outbox.flushItems();
  assert.equal(requests[1].body.updatedAt, "v1");
});

test("a replaced item keeps its position before its dependents", async (t) => {
  const { outbox, enqueueWrites, listRequestPaths } = await openOutbox(t, {
    respond: failPath("event", 400),
  });
  const [id] = await enqueueWrites(buildCreation("event"), buildCreation("log", ["event"]));
  await outbox.flushItems();
  await outbox.replaceItem(outbox.items.findEntry(id), {
    ...buildCreation("event"),
    path: "corrected",
  });
  await outbox.flushItems();
  assert.deepEqual(listRequestPaths(), ["event", "corrected", "log"]);
});

test("a replaced item waits for a record that was queued after it", async (t) => {
  const { outbox, enqueueWrites, listRequestPaths } = await openOutbox(t);
  const [id] = await enqueueWrites(
    buildCreation("event"),
    buildEdit("event"),
    buildCreation("customer"),
  );
  await outbox.replaceItem(outbox.items.findEntry(id), buildCreation("event", ["customer"]));
  await outbox.flushItems();
  assert.deepEqual(listRequestPaths(), ["customer", "event", "event/edit"]);
});

test("dependents follow a replaced item to its new record", async (t) => {
  const { outbox, enqueueWrites, listRequestPaths } = await openOutbox(t);
  const tick = { ...buildCreation("tick", ["second-log"]), path: "second-log/done" };
  const [id] = await enqueueWrites(buildCreation("second-log"), tick);
  await outbox.replaceItem(outbox.items.findEntry(id), buildEdit("first-log", "v1"));
  await outbox.flushItems();
  assert.deepEqual(listRequestPaths(), ["first-log/edit", "first-log/done"]);
});

test("a clock that is set back across a restart does not reorder the queue", async (t) => {
  const { outbox, storage } = await openOutbox(t);
  await outbox.enqueueWrite(buildCreation("first"));
  t.mock.method(Date, "now", () => 1000);
  const restarted = await openOutbox(t, { storage });
  await restarted.outbox.enqueueWrite(buildCreation("second"));
  await restarted.outbox.flushItems();
  assert.deepEqual(restarted.listRequestPaths(), ["first", "second"]);
});

test("a long queue refreshes the screen once", async (t) => {
  const onSent = t.mock.fn();
  const { outbox, enqueueWrites } = await openOutbox(t, { onSent });
  await enqueueWrites(...CHAIN_AND_INDEPENDENT_WRITE);
  await outbox.flushItems();
  assert.equal(onSent.mock.callCount(), 1);
});
