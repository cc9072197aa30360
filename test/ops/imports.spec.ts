import assert from "node:assert/strict";
import { test } from "node:test";
import type { ApiClient } from "../../apps/backend/testing/api-client.ts";
import { sendImport, waitForImport } from "../../apps/backend/testing/import-fixtures.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "./support/deployment.ts";

const ROW_COUNT = 20;

const cluster = await createMigratedCluster();
const [first, second] = await Promise.all([1, 2].map(() => ServerProcess.create(cluster.ownerUrl)));
const firstClient = await first.signIn(await createCompany(cluster, "acme"));
const secondClient = second.createClient(firstClient);

function sendCustomers(client: ApiClient, namePrefix: string) {
  const names = Array.from({ length: ROW_COUNT }, (_, index) => `${namePrefix} ${index}`);
  return sendImport(client, "customers", ["Name", ...names].join("\n"));
}

/** Blocks an import on the first server at its audit entry, after its rows. Returns its id. */
function runDuringImport(namePrefix: string, work: (importId: string) => Promise<unknown>) {
  return cluster.runWhileLocked("audit_entry", async () => {
    const { body } = await sendCustomers(firstClient, namePrefix);
    await cluster.waitForBlockedStatement();
    await work(body.id);
    return body.id;
  });
}

async function waitForOutcome(importId: string, namePrefix: string) {
  const { status } = await waitForImport(secondClient, importId);
  const customers = await secondClient.getAllItems(`/customers?q=${namePrefix}`);
  return { status, customerCount: customers.length };
}

test("an import on one server is reported by the other as running, then done", async () => {
  const importId = await runDuringImport("Followed", async (id) =>
    assert.equal((await secondClient.get(`/imports/${id}`)).status, "running"),
  );
  assert.deepEqual(await waitForOutcome(importId, "Followed"), {
    status: "done",
    customerCount: ROW_COUNT,
  });
});

test("a second server refuses an import while the company has one running", async () => {
  const importId = await runDuringImport("Concurrent", async () =>
    assert.match(
      (await sendCustomers(secondClient, "Concurrent")).body.message,
      /Another import is running/,
    ),
  );
  assert.deepEqual(await waitForOutcome(importId, "Concurrent"), {
    status: "done",
    customerCount: ROW_COUNT,
  });
});

test("an import whose server is killed leaves no rows, and the other reports its failure", async () => {
  const importId = await runDuringImport("Killed", () => first.process.stop("SIGKILL"));
  assert.deepEqual(await waitForOutcome(importId, "Killed"), {
    status: "failed",
    customerCount: 0,
  });
});
