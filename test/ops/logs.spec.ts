import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { connectTestSocket } from "../../apps/backend/testing/test-socket.ts";
import { createCompany, createMigratedCluster, ServerProcess } from "./support/deployment.ts";

// From the range reserved for documentation. It appears only in a header.
const FORWARDED_ADDRESS = "203.0.113.7";

const cluster = await createMigratedCluster();
const server = await ServerProcess.create(cluster.ownerUrl, { LOG_LEVEL: "debug" });
const login = await createCompany(cluster, "acme");
const admin = await server.signIn(login);

async function getLoggedAddress(target: ServerProcess) {
  const response = await target.anonymous.send("GET", "/health", undefined, {
    "x-forwarded-for": FORWARDED_ADDRESS,
  });
  return (await target.waitForRequestEntry(response)).address;
}

test("a request is logged under the id in its response", async () => {
  const { user } = await admin.get("/auth/session");
  const response = await admin.send("GET", `/customers/${randomUUID()}`);
  const { level, method, route, status, companyId, userId } =
    await server.waitForRequestEntry(response);
  assert.deepEqual(
    { level, method, route, status, companyId, userId },
    {
      level: "info",
      method: "GET",
      route: "/customers/:id",
      status: 404,
      companyId: user.companyId,
      userId: user.id,
    },
  );
});

test("an unexpected error is logged with its request id and stack", async (context) => {
  await cluster.queryAsSuperuser("REVOKE SELECT ON customer FROM roundbook_app");
  context.after(() => cluster.queryAsSuperuser("GRANT SELECT ON customer TO roundbook_app"));
  const { requestId } = await server.waitForRequestEntry(await admin.send("GET", "/customers"));
  const errorEntry = server
    .readLogEntries()
    .find((entry) => entry.requestId === requestId && entry.level === "error");
  assert.match(String(errorEntry?.stack), /permission denied/);
});

test("the log holds no password, token, calendar secret or search text", async (context) => {
  const [wrongPassword, searchText, calendarSecret] = [randomUUID(), randomUUID(), randomUUID()];
  await server.anonymous.send("POST", "/auth/login", { ...login, password: wrongPassword });
  await fetch(`${server.url}/auth/login`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: `{"password":${wrongPassword}`,
  });
  await connectTestSocket(context, admin);
  await server.anonymous.send("GET", `/calendar/feeds/${calendarSecret}/roundbook.ics`);
  await server.anonymous.send("GET", `/calendar/feeds/${calendarSecret}`);
  await server.anonymous.send("GET", `/app/customers?q=${searchText}`);
  await server.waitForRequestEntry(await admin.send("GET", `/customers?q=${searchText}`));

  const output = server.process.stdout + server.process.stderr;
  const secrets = [
    login.password,
    wrongPassword,
    cluster.ownerPassword,
    admin.token!,
    calendarSecret,
    searchText,
  ];
  assert.deepEqual(
    secrets.filter((secret) => output.includes(secret)),
    [],
  );
});

test("X-Forwarded-For is ignored by default", async () => {
  assert.equal(await getLoggedAddress(server), "127.0.0.1");
});

test("X-Forwarded-For is believed from an address in TRUSTED_PROXIES", async () => {
  const proxiedServer = await ServerProcess.create(cluster.ownerUrl, {
    TRUSTED_PROXIES: "127.0.0.0/8",
  });
  assert.equal(await getLoggedAddress(proxiedServer), FORWARDED_ADDRESS);
});
