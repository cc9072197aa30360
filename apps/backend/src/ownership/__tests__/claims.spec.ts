import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { connectTestSocket } from "../../../testing/test-socket.ts";
import { waitUntil } from "../../../testing/wait-until.ts";

const server = await startTestServer();
const company = await server.createCompany();
const { owner, colleague, guest, manager } = company;

const createPoolCustomer = () => createCustomer(manager, { ownerId: null });
const listOwnerChanges = (id) =>
  server.query(company, "SELECT kind, to_user_id FROM owner_change WHERE customer_id = $1", [id]);

test("50 simultaneous claims give one owner", async () => {
  const claimants = [];
  for (let index = 0; index < 50; index++)
    claimants.push(await company.addUser(`Claimant ${index}`, "sales", manager));
  const { id } = await createPoolCustomer();

  const responses = await Promise.all(
    claimants.map((user) => user.send("POST", `/customers/${id}/claim`)),
  );

  const refusals = responses.filter(
    ({ status, body }) => status === 409 && body.code === "already_claimed",
  );
  const winner = claimants[responses.findIndex(({ status }) => status === 200)];
  assert.equal(refusals.length, 49);
  assert.equal((await manager.get(`/customers/${id}`)).ownerId, winner.id);
  assert.deepEqual(await listOwnerChanges(id), [{ kind: "claim", to_user_id: winner.id }]);
});

test("repeating one's own claim succeeds and changes nothing", async () => {
  const { id } = await createPoolCustomer();
  assert.deepEqual(
    await owner.post(`/customers/${id}/claim`),
    await owner.post(`/customers/${id}/claim`),
  );
  assert.equal((await listOwnerChanges(id)).length, 1);
});

test("claiming a customer that the caller never saw answers 404", async () => {
  const { id } = await createCustomer(owner);
  assert.equal((await colleague.send("POST", `/customers/${id}/claim`)).status, 404);
});

test("a deleted customer cannot be claimed", async () => {
  const { id } = await createPoolCustomer();
  await manager.delete(`/customers/${id}`);
  assert.equal((await owner.send("POST", `/customers/${id}/claim`)).status, 404);
});

test("a claim is announced to other teams too", async (t) => {
  const { received } = await connectTestSocket(t, guest);
  const { id } = await createPoolCustomer();
  await owner.post(`/customers/${id}/claim`);
  await waitUntil(() => received.length);
  assert.deepEqual(received, [{ event: "customer:claimed", payload: { customerId: id } }]);
});
