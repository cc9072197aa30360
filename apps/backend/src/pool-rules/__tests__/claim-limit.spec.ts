import assert from "node:assert/strict";
import { test } from "node:test";
import { createCustomer, setPoolRules } from "../../../testing/customer-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();

async function createPool(customerCount, claimLimit) {
  const company = await server.createCompany();
  await setPoolRules(company.manager, { claimLimit });
  const customers = await Promise.all(
    Array.from({ length: customerCount }, () => createCustomer(company.manager, { ownerId: null })),
  );
  return { ...company, ids: customers.map(({ id }) => id) };
}

const sendClaim = async (user, id) => (await user.send("POST", `/customers/${id}/claim`)).status;

test("both rules are off until set", async () => {
  const { owner } = await server.createCompany();
  const { claimLimit, idleDays } = await owner.get("/pool-rules");
  assert.deepEqual([claimLimit, idleDays], [null, null]);
});

test("an edit of outdated rules is a conflict", async () => {
  const { manager, admin } = await server.createCompany();
  const { updatedAt } = await manager.get("/pool-rules");
  await setPoolRules(admin, { claimLimit: 5 });
  assert.equal(
    (await manager.send("PATCH", "/pool-rules", { updatedAt, idleDays: 30 })).status,
    409,
  );
});

test("simultaneous claims by one person never exceed the limit", async () => {
  const { owner, ids } = await createPool(20, 3);
  await Promise.all(ids.map((id) => sendClaim(owner, id)));
  assert.equal((await owner.getAllItems(`/customers?ownerId=${owner.id}`)).length, 3);
});

test("created and assigned customers do not count toward the limit", async () => {
  const { owner, manager, ids } = await createPool(2, 1);
  await createCustomer(owner);
  await manager.post(`/customers/${ids[0]}/assign`, { ownerId: owner.id });
  assert.equal(await sendClaim(owner, ids[1]), 200);
});

test("a released customer no longer counts toward the limit", async () => {
  const { owner, manager, ids } = await createPool(2, 1);
  await sendClaim(owner, ids[0]);
  assert.equal(await sendClaim(owner, ids[1]), 403);
  await manager.post(`/customers/${ids[0]}/assign`, { ownerId: null });
  assert.equal(await sendClaim(owner, ids[1]), 200);
});
