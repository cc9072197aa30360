import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { test } from "node:test";
import { ApiClient } from "../../../testing/api-client.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket, type TestSocket } from "../../../testing/test-socket.ts";
import { waitUntil } from "../../../testing/wait-until.ts";
import { DatabaseService } from "../../database/database.service.ts";
import { RealtimeGateway } from "../realtime.gateway.ts";
import { RealtimeService } from "../realtime.service.ts";
import type { Audience } from "../rooms.ts";

const DAY_MS = 86_400_000;

const server = await startTestServer();

async function emitEvent(companyId: string, audience: Audience) {
  const opportunityId = randomUUID();
  await server.app
    .get(DatabaseService)
    .runAsTenant(companyId, async (tenant) =>
      server.app
        .get(RealtimeService)
        .emitAfterCommit(tenant, "opportunity:moved", { opportunityId }, audience),
    );
  return opportunityId;
}

function hasReceived({ received }: TestSocket, opportunityId: string) {
  return JSON.stringify(received).includes(opportunityId);
}

test("a socket with an unknown token is refused", async (context) => {
  await assert.rejects(
    connectTestSocket(context, new ApiClient(server.url, "unknown")),
    /session_expired/,
  );
});

for (const [change, statement] of Object.entries({
  deactivation: "UPDATE app_user SET active = false WHERE role = 'sales'",
  "a new role": "UPDATE app_user SET role = 'manager' WHERE role = 'sales'",
  "a required password change": "UPDATE app_user SET must_change_password = true",
  "requiring two-step sign-in": "UPDATE company SET requires_two_step = true",
  "a new company time zone": "UPDATE company SET time_zone = 'Asia/Tokyo'",
  "a lapsed subscription": "UPDATE company SET subscription_status = 'expired'",
})) {
  test(`${change} closes an open socket`, { timeout: 30_000 }, async (context) => {
    const company = await server.createCompany();
    const { socket } = await connectTestSocket(context, company.owner);
    const [[reason]] = await Promise.all([
      once(socket, "disconnect"),
      server.query(company, statement),
    ]);
    assert.equal(reason, "io server disconnect");
  });
}

test("sign-out closes only that session's socket", async (context) => {
  const company = await server.createCompany();
  const ownerSocket = await connectTestSocket(context, company.owner);
  const colleagueSocket = await connectTestSocket(context, company.colleague);
  await company.owner.post("/auth/logout");
  await waitUntil(() => ownerSocket.socket.disconnected);

  const eventId = await emitEvent(company.id, { wholeCompany: true });
  await waitUntil(() => hasReceived(colleagueSocket, eventId));
  assert.deepEqual(ownerSocket.received, []);
});

test("a change of manager moves a salesperson's events to the new manager", async (context) => {
  const { id, owner, manager, otherManager } = await server.createCompany();
  const oldManagerSocket = await connectTestSocket(context, manager);
  const newManagerSocket = await connectTestSocket(context, otherManager);
  await server.query({ id }, "UPDATE app_user SET manager_id = $1 WHERE id = $2", [
    otherManager.id,
    owner.id,
  ]);
  await waitUntil(async () => {
    await emitEvent(id, { ownerIds: [owner.id] });
    return newManagerSocket.received.length > 0;
  });

  const teamEventId = await emitEvent(id, { ownerIds: [owner.id] });
  const laterEventId = await emitEvent(id, { wholeCompany: true });
  await waitUntil(() => hasReceived(oldManagerSocket, laterEventId));
  assert.equal(hasReceived(oldManagerSocket, teamEventId), false);
});

test("an open socket does not prolong its session, and closes when it expires", async (context) => {
  context.after(() => server.clock.resetTime());
  const company = await server.createCompany();
  const idleSocket = await connectTestSocket(context, company.owner);
  const otherSocket = await connectTestSocket(context, company.colleague);

  // The sign-out makes the server revalidate both sockets on day 20.
  server.clock.setTime(new Date(Date.now() + 20 * DAY_MS));
  await company.colleague.post("/auth/logout");
  await waitUntil(() => otherSocket.socket.disconnected);
  assert.equal(idleSocket.socket.connected, true);

  server.clock.setTime(new Date(Date.now() + 31 * DAY_MS));
  server.app.get(RealtimeGateway).revalidateAllSockets();
  await waitUntil(() => idleSocket.socket.disconnected);
});
