import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { createEvent } from "../../../testing/event-fixtures.ts";
import { createOpportunity, moveOpportunity } from "../../../testing/opportunity-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { createWorkLog } from "../../../testing/visit-fixtures.ts";
import { waitUntil } from "../../../testing/wait-until.ts";
import { DatabaseService } from "../../database/database.service.ts";
import { OwnerChangesService } from "../owner-changes.service.ts";

const server = await startTestServer();
const company = await server.createCompany();
const { admin, owner, colleague, guest, manager, otherManager } = company;
const HANDOVER = { toUserId: colleague.id, note: "Moving to the north region" };

const getOwnerId = async (path) => (await admin.get(path)).ownerId;
const sendHandover = (id, overrides, headers) =>
  manager.send("POST", `/customers/${id}/handover`, { ...HANDOVER, ...overrides }, headers);

test("assign moves only the customer, and counts the opportunities that stay behind", async () => {
  const { id } = await createCustomer(owner);
  const opportunity = await createOpportunity(owner, id);
  const assigned = await manager.post(`/customers/${id}/assign`, { ownerId: colleague.id });
  assert.deepEqual([assigned.ownerId, assigned.remainingOpportunityCount], [colleague.id, 1]);
  assert.equal(await getOwnerId(`/opportunities/${opportunity.id}`), owner.id);
});

test("assigning no owner releases the customer to the pool", async () => {
  const { id } = await createCustomer(owner);
  await manager.post(`/customers/${id}/assign`, { ownerId: null });
  assert.equal((await guest.get(`/customers/${id}`)).ownerId, null);
});

test("only the owner's managers can assign or hand over", async () => {
  const { id } = await createCustomer(owner);
  for (const action of ["assign", "handover"]) {
    const sendAs = (user) =>
      user.send("POST", `/customers/${id}/${action}`, { ...HANDOVER, ownerId: guest.id });
    assert.equal((await sendAs(owner)).status, 403);
    assert.equal((await sendAs(otherManager)).status, 404);
  }
});

test("a handover moves open opportunities and follow-ups, and leaves closed ones", async () => {
  const { id } = await createCustomer(owner);
  const open = await createOpportunity(owner, id);
  const won = await moveOpportunity(owner, await createOpportunity(owner, id), "Won");
  await createWorkLog(owner, await createEvent(owner, { customerId: id }), {
    nextStep: "Send a quote",
    nextStepAt: "2099-01-01",
  });
  await sendHandover(id);
  assert.equal(await getOwnerId(`/opportunities/${open.id}`), colleague.id);
  assert.equal(await getOwnerId(`/opportunities/${won.id}`), owner.id);
  assert.equal((await admin.get(`/follow-ups?customerId=${id}`)).items[0].ownerId, colleague.id);
});

test("a handover repeated with its Idempotency-Key writes one Handover record", async () => {
  const { id } = await createCustomer(owner);
  await sendHandover(id, {}, { "Idempotency-Key": "handover-1" });
  assert.equal((await sendHandover(id, {}, { "Idempotency-Key": "handover-1" })).status, 200);
  const handovers = await manager.getAllItems(`/customers/${id}/handovers`);
  assert.deepEqual(
    handovers.map(({ fromUserId, toUserId, byUserId, note }) => ({
      fromUserId,
      toUserId,
      byUserId,
      note,
    })),
    [{ ...HANDOVER, fromUserId: owner.id, byUserId: manager.id }],
  );
});

test("a handover note is counted after trimming", async () => {
  const { body } = await sendHandover((await createCustomer(owner)).id, {
    note: "   too short   ",
  });
  assert.deepEqual(body.fields, { note: "Handover note needs at least 10 characters" });
});

test("a handover to a deactivated user is refused", async () => {
  const leaver = await company.addUser("Lee Leaver", "sales", manager);
  await server.query(company, "UPDATE app_user SET active = false WHERE id = $1", [leaver.id]);
  const { id } = await createCustomer(owner);
  const { body } = await sendHandover(id, { toUserId: leaver.id });
  assert.deepEqual(body.fields, { toUserId: "Choose an active colleague" });
  assert.equal(await getOwnerId(`/customers/${id}`), owner.id);
});

test("a handover racing a new opportunity leaves nothing with the previous owner", async () => {
  for (let round = 0; round < 30; round++) {
    const { id } = await createCustomer(owner);
    const requests = [() => createOpportunity(manager, id), () => sendHandover(id)];
    if (round % 2) requests.reverse();
    await Promise.all(requests.map((sendRequest) => sendRequest()));
    const [opportunity] = await admin.getAllItems(`/opportunities?customerId=${id}`);
    assert.equal(opportunity.ownerId, colleague.id);
  }
});

test("an owner change is audited", async () => {
  const { id } = await createCustomer(owner);
  await sendHandover(id);
  assert.deepEqual(
    await server.query(
      company,
      "SELECT actor_id, description FROM audit_entry WHERE record_id = $1",
      [id],
    ),
    [{ actor_id: manager.id, description: "Handed over customer Acme Tiles to Colin Colleague" }],
  );
});

test("an owner change is announced only to those who see the customer before or after", async (t) => {
  const ownerSocket = await connectTestSocket(t, owner);
  const outsiderSocket = await connectTestSocket(t, guest);
  const handedOver = await createCustomer(owner);
  const released = await createCustomer(owner);
  await sendHandover(handedOver.id);
  await manager.post(`/customers/${released.id}/assign`, { ownerId: null });
  const listIds = ({ received }) => received.flatMap(({ payload }) => payload.customerIds);
  await waitUntil(() =>
    [ownerSocket, outsiderSocket].every((socket) => listIds(socket).includes(released.id)),
  );
  assert.deepEqual(listIds(ownerSocket), [handedOver.id, released.id]);
  assert.deepEqual(listIds(outsiderSocket), [released.id]);
});

test("a handover of many customers skips those that the caller may not edit", async () => {
  const ids = [];
  for (const user of [owner, manager, guest]) ids.push((await createCustomer(user)).id);
  const changedCount = await server.app
    .get(DatabaseService)
    .runAsUser({ companyId: company.id, userId: manager.id }, (caller) =>
      server.app.get(OwnerChangesService).handOverCustomers(caller, ids, HANDOVER),
    );
  assert.equal(changedCount, 2);
  assert.deepEqual(await Promise.all(ids.map((id) => getOwnerId(`/customers/${id}`))), [
    colleague.id,
    colleague.id,
    guest.id,
  ]);
});
