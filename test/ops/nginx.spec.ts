import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { ERROR_MESSAGES } from "@roundbook/domain/errors";
import { io } from "socket.io-client";
import { buildImportForm } from "../../apps/backend/testing/import-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "./support/deployment.ts";
import { startNginx } from "./support/nginx.ts";

const MEGABYTE = 1024 * 1024;

const cluster = await createMigratedCluster();
const server = await ServerProcess.create(cluster.ownerUrl, { TRUSTED_PROXIES: "127.0.0.1" });
const admin = await server.signIn(await createCompany(cluster, "acme"));
const nginx = await startNginx(server.url);

/** Sent without a token: the server's 401 shows that the upload passed nginx. */
function uploadFile(byteCount: number) {
  const body = buildImportForm("customers", Buffer.alloc(byteCount, "a"));
  return nginx.sendRequest("/imports", { method: "POST", body });
}

test("the API is served over TLS with its security headers", async () => {
  const response = await nginx.sendRequest("/users", {
    headers: { authorization: `Bearer ${admin.token}` },
  });
  assert.deepEqual(await response.json(), await admin.get("/users"));
  assert.match(response.headers.get("strict-transport-security")!, /max-age=\d+/);
});

test("plain HTTP redirects to HTTPS", async () => {
  const response = await fetch(`${nginx.httpUrl}/app`, { redirect: "manual" });
  assert.equal(response.headers.get("location"), "https://roundbook.example/app");
});

test("a WebSocket receives events", { timeout: 30_000 }, async (context) => {
  const socket = io(nginx.httpsUrl, {
    auth: { token: admin.token },
    transports: ["websocket"],
    ca: nginx.certificate,
    reconnection: false,
  });
  context.after(() => socket.close());
  await once(socket, "connect");
  const { id } = await admin.post("/customers", { name: "Acme Tiles", ownerId: null });
  const [[payload]] = await Promise.all([
    once(socket, "customer:claimed"),
    admin.post(`/customers/${id}/claim`),
  ]);
  assert.deepEqual(payload, { customerId: id });
});

test("a client's own X-Forwarded-For does not reach the server", async () => {
  const response = await nginx.sendRequest("/health", {
    headers: { "x-forwarded-for": "203.0.113.7" },
  });
  assert.equal((await server.waitForRequestEntry(response)).address, "127.0.0.1");
});

test("a 50 MB import reaches the server", async () => {
  assert.equal((await uploadFile(50 * MEGABYTE)).status, 401);
});

test("a larger upload is refused in the API's error format", async () => {
  const response = await uploadFile(52 * MEGABYTE);
  assert.equal(response.status, 413);
  assert.deepEqual(await response.json(), { code: "too_large", message: ERROR_MESSAGES.too_large });
});

test("while the server is down", async (context) => {
  await server.process.stop();
  const secret = randomUUID();
  const response = await nginx.sendRequest(`/calendar/feeds/${secret}/roundbook.ics?q=${secret}`);

  await context.test("nginx answers 503 in the API's error format", async () => {
    assert.equal(response.status, 503);
    assert.deepEqual(await response.json(), {
      code: "unavailable",
      message: ERROR_MESSAGES.unavailable,
    });
  });

  await context.test("the failure is logged without its URL", async () => {
    await waitUntil(() => nginx.readLogs().includes('"status":"503"'));
    assert.ok(!nginx.readLogs().includes(secret));
  });
});
