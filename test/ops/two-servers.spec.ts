import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { FAILURE_LIMITS } from "../../apps/backend/src/throttle/throttle.service.ts";
import { connectTestSocket } from "../../apps/backend/testing/test-socket.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "./support/deployment.ts";

const cluster = await createMigratedCluster();
const [first, second] = await Promise.all([1, 2].map(() => ServerProcess.create(cluster.ownerUrl)));
const admin = await first.signIn(await createCompany(cluster, "acme"));

/** Created through the first server, and signed in through the second. */
async function createSalesperson() {
  const credentials = { account: randomUUID(), password: randomUUID() };
  const user = await admin.post("/users", {
    ...credentials,
    displayName: "Sam Sales",
    role: "sales",
  });
  const login = { companyCode: "acme", ...credentials };
  return { user, login, client: await second.signIn(login) };
}

async function claimNewCustomer() {
  const { id } = await admin.post("/customers", { name: "Acme Tiles", ownerId: null });
  await admin.post(`/customers/${id}/claim`);
  return id;
}

test("a token from one server works on the other", async () => {
  assert.deepEqual(
    await second.createClient(admin).get("/auth/session"),
    await admin.get("/auth/session"),
  );
});

test("an event on one server reaches a socket on the other", async (context) => {
  const { received } = await connectTestSocket(context, (await createSalesperson()).client);
  const customerId = await claimNewCustomer();
  await waitUntil(() => received.length > 0);
  assert.deepEqual(received[0], { event: "customer:claimed", payload: { customerId } });
});

test("deactivation on one server applies to requests and sockets on the other", async (context) => {
  const { user, client } = await createSalesperson();
  const { socket } = await connectTestSocket(context, client);
  await admin.patch(`/users/${user.id}`, { active: false, updatedAt: user.updatedAt });
  assert.equal((await client.send("GET", "/customers")).body.code, "account_disabled");
  await waitUntil(() => socket.disconnected);
});

test("sign-out on one server applies to requests and sockets on the other", async (context) => {
  const { client } = await createSalesperson();
  const { socket } = await connectTestSocket(context, client);
  await first.createClient(client).post("/auth/logout");
  assert.equal((await client.send("GET", "/customers")).body.code, "signed_out");
  await waitUntil(() => socket.disconnected);
});

test("failed sign-ins on both servers count towards one limit", async () => {
  const { login } = await createSalesperson();
  const statuses = [];
  for (let attempt = 0; attempt < FAILURE_LIMITS.accountAndAddress + 2; attempt++) {
    const { anonymous } = attempt % 2 === 0 ? first : second;
    statuses.push(
      (await anonymous.send("POST", "/auth/login", { ...login, password: "incorrect" })).status,
    );
  }
  assert.deepEqual(statuses, [...Array(FAILURE_LIMITS.accountAndAddress).fill(401), 429, 429]);
});

test("an open socket still gets events and its sign-out after database restarts", async (context) => {
  const { client } = await createSalesperson();
  const { socket, received } = await connectTestSocket(context, client);

  // A pool slot that leaks at each restart stops every event by the second one.
  for (let restartCount = 0; restartCount < 2; restartCount++) {
    await cluster.stop("immediate");
    await cluster.start();
    const customerIds = [];
    // Events are not replayed, so claims repeat until the second server is listening again.
    await waitUntil(async () => {
      customerIds.push(await claimNewCustomer());
      return received.some(({ payload }) => customerIds.includes(payload.customerId));
    });
  }
  await first.createClient(client).post("/auth/logout");
  await waitUntil(() => socket.disconnected);
});
