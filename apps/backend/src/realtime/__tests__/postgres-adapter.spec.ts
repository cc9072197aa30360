import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { ApiClient } from "../../../testing/api-client.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { waitUntil } from "../../../testing/wait-until.ts";
import { DatabaseService } from "../../database/database.service.ts";
import { createApp } from "../../http/create-app.ts";
import { Settings } from "../../settings.ts";
import { RealtimeService } from "../realtime.service.ts";

const server = await startTestServer();

test("an event too large for NOTIFY reaches a socket on another server", async (context) => {
  const otherApp = await createApp({ settings: server.app.get(Settings) });
  await otherApp.listen(0, "127.0.0.1");
  context.after(() => otherApp.close());
  const company = await server.createCompany();
  const { received } = await connectTestSocket(
    context,
    new ApiClient(await otherApp.getUrl(), company.owner.token),
  );

  const event = "customer:owner-changed";
  const payload = { customerIds: Array.from({ length: 500 }, () => randomUUID()) };
  await server.app
    .get(DatabaseService)
    .runAsTenant(company.id, async (tenant) =>
      server.app
        .get(RealtimeService)
        .emitAfterCommit(tenant, event, payload, { wholeCompany: true }),
    );
  await waitUntil(() => received.length > 0);
  assert.deepEqual(received, [{ event, payload }]);
});
