import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { countStatuses, setUpTwoStep } from "../../../testing/account-fixtures.ts";
import { TEST_PASSWORD } from "../../../testing/test-company.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const KEY_HEADER = { "Idempotency-Key": "key-1" };

const server = await startTestServer();

test("each distinct user, key and body is applied once, in sequence or in parallel", async () => {
  const company = await server.createCompany();
  const request = fc.record({
    userName: fc.constantFrom("owner", "colleague"),
    key: fc.constantFrom("key-1", "key-2"),
    name: fc.constantFrom("Acme", "Birch"),
  });
  const batches = fc.array(fc.array(request, { minLength: 1, maxLength: 6 }), {
    minLength: 1,
    maxLength: 3,
  });

  const property = fc.asyncProperty(batches, async (requestBatches) => {
    const runId = randomUUID();
    const firstBodies = new Map();
    const sendAndCompare = async ({ userName, key, name }) => {
      const { status, body } = await company[userName].send(
        "POST",
        "/customers",
        { name, address: runId },
        { "Idempotency-Key": key },
      );
      const identity = [userName, key, name].join();
      if (!firstBodies.has(identity)) firstBodies.set(identity, body);
      assert.deepEqual({ status, body }, { status: 201, body: firstBodies.get(identity) });
      assert.deepEqual([body.name, body.ownerId], [name, company[userName].id]);
    };
    for (const batch of requestBatches) await Promise.all(batch.map(sendAndCompare));

    const rows = await server.query(company, "SELECT id FROM customer WHERE address = $1", [runId]);
    assert.equal(rows.length, firstBodies.size);
  });
  await fc.assert(property, { seed: 20_270_108, numRuns: 25 });
});

test("a repeated PATCH succeeds although its updatedAt is now stale", async () => {
  const { admin } = await server.createCompany();
  const body = { name: "Renamed", updatedAt: (await admin.get("/company")).updatedAt };
  assert.deepEqual(
    await countStatuses(6, () => admin.send("PATCH", "/company", body, KEY_HEADER)),
    { 200: 6 },
  );
});

test("a late repeat does not undo a newer write", async () => {
  const { admin } = await server.createCompany();
  await admin.send("PUT", "/company/rates/EUR", { rate: "1.1" }, KEY_HEADER);
  await admin.put("/company/rates/EUR", { rate: "1.2" });
  await admin.send("PUT", "/company/rates/EUR", { rate: "1.1" }, KEY_HEADER);
  assert.equal((await admin.get("/company")).rates[0].rate, "1.2");
});

test("the same key and body on another route is a new request", async () => {
  const { admin } = await server.createCompany();
  await admin.send("PUT", "/company/rates/EUR", { rate: "1.1" }, KEY_HEADER);
  await admin.send("PUT", "/company/rates/CHF", { rate: "1.1" }, KEY_HEADER);
  assert.equal((await admin.get("/company")).rates.length, 2);
});

test("a refusal is not replayed", async () => {
  const { admin } = await server.createCompany();
  const removeRate = () => admin.send("DELETE", "/company/rates/EUR", undefined, KEY_HEADER);
  assert.equal((await removeRate()).status, 404);
  await admin.put("/company/rates/EUR", { rate: "1.1" });
  assert.equal((await removeRate()).status, 204);
});

for (const [description, currentPassword, status] of [
  ["right", TEST_PASSWORD, 204],
  ["wrong", "a guess", 400],
]) {
  test(`a repeated password change with the ${description} password answers ${status} again`, async () => {
    const { owner } = await server.createCompany();
    const body = { currentPassword, newPassword: "a new password" };
    assert.deepEqual(
      await countStatuses(2, () => owner.send("POST", "/profile/password", body, KEY_HEADER)),
      { [status]: 2 },
    );
  });
}

test("a stored response does not reveal its secrets", async () => {
  const company = await server.createCompany();
  await setUpTwoStep(company.owner);
  const { body } = await company.owner.send(
    "POST",
    "/profile/two-step/recovery-codes",
    { currentPassword: TEST_PASSWORD },
    KEY_HEADER,
  );
  const [row] = await server.query(company, "SELECT encrypted_response FROM idempotent_request");
  assert.equal(row.encrypted_response.includes(body.recoveryCodes[0]), false);
});

test("a deeply nested body with a key answers 400", async () => {
  const { owner } = await server.createCompany();
  const body = new Blob([`{"name":${"[".repeat(50_000)}${"]".repeat(50_000)}}`], {
    type: "application/json",
  });
  assert.equal((await owner.send("POST", "/customers", body, KEY_HEADER)).status, 400);
});
