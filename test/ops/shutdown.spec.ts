import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { connectTestSocket } from "../../apps/backend/testing/test-socket.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "./support/deployment.ts";

const cluster = await createMigratedCluster();
const login = await createCompany(cluster, "acme");

test("SIGTERM refuses new connections and finishes the request in flight", async () => {
  const server = await ServerProcess.create(cluster.ownerUrl);
  const admin = await server.signIn(login);

  const { write, exit } = await cluster.runWhileLocked("customer", async () => {
    const write = admin.send("POST", "/customers", { name: "Acme Tiles" });
    await cluster.waitForBlockedStatement();
    const exit = server.process.stop("SIGTERM");
    await waitUntil(() =>
      server.anonymous.send("GET", "/health").then(
        () => false,
        () => true,
      ),
    );
    return { write, exit };
  });

  assert.equal((await write).status, 201);
  assert.equal((await exit).exitCode, 0);
  assert.deepEqual(await cluster.queryAsSuperuser("SELECT name FROM customer"), [
    { name: "Acme Tiles" },
  ]);
});

test("SIGTERM closes sockets in the way that makes a client reconnect", async (context) => {
  const server = await ServerProcess.create(cluster.ownerUrl);
  const { socket } = await connectTestSocket(context, await server.signIn(login));
  const [[reason], { exitCode }] = await Promise.all([
    once(socket, "disconnect"),
    server.process.stop("SIGTERM"),
  ]);
  assert.deepEqual({ reason, exitCode }, { reason: "transport close", exitCode: 0 });
});
