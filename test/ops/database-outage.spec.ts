import assert from "node:assert/strict";
import { test } from "node:test";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "./support/deployment.ts";

const cluster = await createMigratedCluster();
const server = await ServerProcess.create(cluster.ownerUrl);
const login = await createCompany(cluster, "acme");
const admin = await server.signIn(login);

async function assertUnavailable() {
  const responses = await Promise.all([
    server.anonymous.send("GET", "/health"),
    server.anonymous.send("POST", "/auth/login", login),
    admin.send("POST", "/customers", { name: "Acme Tiles" }),
    // More than the pool holds, so that some wait for a connection.
    ...Array.from({ length: 15 }, () => admin.send("GET", "/customers")),
  ]);
  for (const { status, body } of responses)
    assert.deepEqual([status, body.code], [503, "unavailable"]);
}

async function assertRecovers() {
  await waitUntil(async () => (await server.anonymous.send("GET", "/health")).status === 200);
  assert.deepEqual((await admin.get("/customers")).items, []);
}

test("requests answer 503 while the database is stopped", { timeout: 60_000 }, async () => {
  await cluster.stop("fast");
  await assertUnavailable();
  await cluster.start();
  await assertRecovers();
});

test("requests answer 503 while the database hangs", { timeout: 60_000 }, async () => {
  await cluster.runWhileSuspended(async () => {
    await assertUnavailable(); // sent before the server has noticed
    await assertUnavailable();
  });
  await assertRecovers();
});

test("a statement that never gets its lock times out with 503", { timeout: 60_000 }, async () => {
  const { status } = await cluster.runWhileLocked("customer", () =>
    admin.send("POST", "/customers", { name: "Acme Tiles" }),
  );
  assert.equal(status, 503);
  await assertRecovers();
});
