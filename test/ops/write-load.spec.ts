import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "./support/deployment.ts";

const WRITER_COUNT = 8;
const ROUND_COUNT = 3;
const WRITES_BETWEEN_FAULTS = 40;
const MAX_WRITE_COUNT = 50_000;
const MAX_ATTEMPT_COUNT = 1200;
const RETRY_DELAY_MS = 50;
const WRITE_INTERVAL_MS = 20;

const cluster = await createMigratedCluster();
const servers = await Promise.all([1, 2].map(() => ServerProcess.create(cluster.ownerUrl)));
const admin = await servers[0].signIn(await createCompany(cluster, "acme"));
const clients = servers.map((server) => server.createClient(admin));

const acknowledgedIdsByName = new Map<string, string>();
const countsByOutcome: Record<string, number> = {};

/** Sends no client-made id, so that only Idempotency-Key prevents a duplicate. */
async function writeUntilAcknowledged(name: string) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const client = clients[(name.charCodeAt(0) + attempt) % clients.length];
    const response = await client
      .send("POST", "/customers", { name }, { "idempotency-key": name })
      .catch(() => undefined);
    const outcome = response?.status ?? "no response";
    countsByOutcome[outcome] = (countsByOutcome[outcome] ?? 0) + 1;
    if (response?.status === 201) {
      acknowledgedIdsByName.set(name, response.body.id);
      return;
    }
    await sleep(RETRY_DELAY_MS);
  }
  assert.fail(`A write was never acknowledged: ${JSON.stringify(countsByOutcome)}`);
}

async function runWriter(signal: AbortSignal) {
  while (!signal.aborted && acknowledgedIdsByName.size < MAX_WRITE_COUNT) {
    await writeUntilAcknowledged(randomUUID());
    await sleep(WRITE_INTERVAL_MS);
  }
}

async function waitForMoreWrites() {
  const expectedCount = acknowledgedIdsByName.size + WRITES_BETWEEN_FAULTS;
  await waitUntil(() => acknowledgedIdsByName.size >= expectedCount);
}

async function injectFaults() {
  for (let round = 0; round < ROUND_COUNT; round++) {
    for (const mode of ["immediate", "fast"] as const) {
      await waitForMoreWrites();
      await cluster.stop(mode);
      await cluster.start();
    }
    const server = servers[round % servers.length];
    await waitForMoreWrites();
    server.process.assertRunning();
    await server.process.stop("SIGKILL");
    await server.start();
  }
}

test("every acknowledged write is stored once, through server kills and database restarts", async (context) => {
  const load = new AbortController();
  await Promise.all([
    injectFaults().finally(() => load.abort()),
    ...Array.from({ length: WRITER_COUNT }, () => runWriter(load.signal)),
  ]);
  context.diagnostic(`Outcomes: ${JSON.stringify(countsByOutcome)}`);

  const storedRows = await cluster.queryAsSuperuser("SELECT name, id FROM customer");
  assert.deepEqual(
    storedRows.map(({ name, id }) => [name, id]).sort(),
    [...acknowledgedIdsByName].sort(),
  );
  assert.deepEqual(Object.keys(countsByOutcome), ["201", "503", "no response"]);
  for (const server of servers) await server.anonymous.get("/health");
});
