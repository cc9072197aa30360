import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import {
  createCompanyWithOpportunity,
  createOpportunity,
} from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { waitUntil } from "../../../testing/wait-until.ts";

const server = await startTestServer();

function buildChangeEvent(opportunityId: string) {
  return { event: "opportunity:changed", payload: { opportunityId } };
}

test("a create, an edit, a delete and a restore reach the manager and not a colleague", async (t) => {
  const { manager, owner, colleague, customer } = await createCompanyWithOpportunity(server);
  const colleagueSocket = await connectTestSocket(t, colleague);
  const managerSocket = await connectTestSocket(t, manager);
  const { id, updatedAt } = await createOpportunity(owner, customer.id);
  await owner.patch(`/opportunities/${id}`, { title: "Roof terrace", updatedAt });
  await owner.send("DELETE", `/opportunities/${id}`);
  await manager.post(`/opportunities/${id}/restore`);
  await waitUntil(() => managerSocket.received.length >= 4);
  assert.deepEqual(managerSocket.received, Array(4).fill(buildChangeEvent(id)));
  assert.deepEqual(colleagueSocket.received, []);
});

test("a move to another customer reaches that customer's owner", async (t) => {
  const { manager, colleague, opportunity, path } = await createCompanyWithOpportunity(server);
  const { id: customerId } = await createCustomer(colleague);
  const colleagueSocket = await connectTestSocket(t, colleague);
  await manager.patch(path, { customerId, updatedAt: opportunity.updatedAt });
  await waitUntil(() => colleagueSocket.received.length > 0);
  assert.deepEqual(colleagueSocket.received, [buildChangeEvent(opportunity.id)]);
});
