import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../../apps/backend/testing/test-server.ts";
import { isUnsent } from "../../../apps/mobile/src/lib/offline/outbox-item.ts";
import {
  findDependentItems,
  findNextItem,
} from "../../../apps/mobile/src/lib/offline/outbox-order.ts";
import { SeededRandom } from "../../../dev/seeded-random.ts";
import { FAULTS_PER_CYCLE, startFaultyDevice } from "./support/faulty-device.ts";
import { createWorkload } from "./support/workload.ts";

const WRITE_COUNT = Number(process.env.FAULT_RUN_WRITE_COUNT ?? 400);
const SEED = Number(process.env.FAULT_RUN_SEED ?? 1);

const server = await startTestServer();

async function listStoredMarkers(company) {
  const rows = await server.query(
    company,
    `SELECT name AS text FROM customer UNION ALL SELECT name FROM contact
     UNION ALL SELECT title FROM event UNION ALL SELECT summary FROM work_log
     UNION ALL SELECT summary FROM visit WHERE work_log_id IS NULL`,
  );
  return rows.flatMap(({ text }) => text.match(/#\d+#/g) ?? []);
}

async function readStoredSettings(company) {
  const rows = await server.query(
    company,
    `SELECT 'star:' || id AS key, (id IN (SELECT customer_id FROM watch))::text AS value FROM customer
     UNION ALL SELECT 'reply:' || event_id, status::text FROM attendee WHERE user_id = $1
     UNION ALL SELECT 'due:' || id, due_on::text FROM follow_up`,
    [company.owner.id],
  );
  return new Map(rows.map(({ key, value }) => [key, value]));
}

async function drainOutbox(device) {
  const hasNextItem = () => findNextItem(device.outbox.items.getValue(), new Set());
  // The last restart proves that the result is on the device, not only in memory.
  do {
    while (hasNextItem()) await device.flushOnce();
    await device.restartApp();
  } while (hasNextItem());
}

test(`a fault run of ${WRITE_COUNT} writes with seed ${SEED}`, async (t) => {
  const random = new SeededRandom(SEED);
  const company = await server.createCompany();
  const device = await startFaultyDevice(t, server, company.owner, random);
  const buildOperation = await createWorkload(company, device, random);

  const operations = [];
  while (operations.length < WRITE_COUNT) {
    const marker = `#${operations.length}#`;
    const operation = await buildOperation(marker);
    if (!operation) continue;
    operations.push({
      ...operation,
      marker,
      id: await device.outbox.enqueueWrite(operation.write),
    });
    if (random.generateBoolean(0.4)) await device.flushOnce();
  }
  await drainOutbox(device);

  const unsentItems = device.outbox.items.getValue().filter(isUnsent);
  const unsentItemsById = new Map(unsentItems.map((item) => [item.id, item]));
  const refusedIds = unsentItems.filter(({ status }) => status === "refused").map(({ id }) => id);
  const sentOperations = operations.filter(({ id }) => !unsentItemsById.has(id));
  const counts = {
    stored: sentOperations.length,
    refused: refusedIds.length,
    conflicts: unsentItems.filter(({ error }) => error?.code === "conflict").length,
    blocked: unsentItems.length - refusedIds.length,
  };
  t.diagnostic(JSON.stringify({ ...counts, requests: device.faultCounts }));

  await t.test("every kind of fault occurred", () => {
    assert.deepEqual(
      Object.keys(FAULTS_PER_CYCLE).filter((fault) => !device.faultCounts[fault]),
      [],
    );
  });

  await t.test("the server holds each sent text exactly once, and no other", async () => {
    const expectedMarkers = sentOperations
      .filter(({ setting }) => !setting)
      .map(({ marker }) => marker);
    assert.deepEqual((await listStoredMarkers(company)).sort(), expectedMarkers.sort());
  });

  await t.test("each star, reply and due date has the value that was written last", async () => {
    const storedSettings = await readStoredSettings(company);
    const expectedSettings = new Map(
      sentOperations.flatMap(({ setting }) => (setting ? [setting] : [])),
    );
    assert.deepEqual(
      [...expectedSettings].filter(([key, value]) => storedSettings.get(key) !== value),
      [],
    );
  });

  await t.test("every other text is in the outbox", () => {
    const unsentOperations = operations.filter(
      ({ id, setting }) => unsentItemsById.has(id) && !setting,
    );
    assert.deepEqual(
      unsentOperations.filter(({ id, marker }) => !unsentItemsById.get(id).text.includes(marker)),
      [],
    );
  });

  await t.test("only the invalid and conflicting writes were refused", () => {
    assert.deepEqual(
      refusedIds,
      operations.filter(({ expectsRefusal }) => expectsRefusal).map(({ id }) => id),
    );
  });

  await t.test("every write that still waits depends on a refused one", () => {
    assert.equal(findDependentItems(unsentItems, refusedIds).length, counts.blocked);
  });
});
