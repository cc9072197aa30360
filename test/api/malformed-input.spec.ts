import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import fc from "fast-check";
import { startTestServer } from "../../apps/backend/testing/test-server.ts";
import { rollBackSuccessfulRequests } from "./support/database-state.ts";
import { MALFORMED_BODIES } from "./support/extreme-values.ts";
import { applyMutation, createMutationArbitrary, listFields } from "./support/mutations.ts";
import { fetchOperations } from "./support/openapi.ts";
import { sendCheckedRequest } from "./support/route-request.ts";
import { buildValidRequest, listAllowedCallers } from "./support/route-table.ts";
import { createScenario } from "./support/scenario.ts";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 4);

const server = await startTestServer();
const operations = await fetchOperations(server);
const scenario = await createScenario(server);
const recordIds = [...Object.values(scenario.records), ...Object.values(scenario.privateRecords)]
  .flat()
  .map(({ id }) => id);
rollBackSuccessfulRequests(server);

const bodyMutation = fc
  .noBias(fc.constantFrom(...MALFORMED_BODIES))
  .map((text) => ({ keys: ["body"], value: new Blob([text], { type: "application/json" }) }));

// Wrong passwords in one test must not get the next test's requests refused early.
beforeEach(() => server.query({ id: randomUUID() }, "DELETE FROM sign_in_throttle"));

for (const [operationIndex, operation] of operations.entries()) {
  const { route } = operation;

  test(`${route} answers malformed input without a server error or a partial write`, async () => {
    const callerNames = listAllowedCallers(route);
    const validRequest = await buildValidRequest(scenario, route, callerNames[0]);
    const arbitraries = listFields(operation, validRequest).map((field) =>
      createMutationArbitrary(field, recordIds),
    );
    if (!route.startsWith("GET")) arbitraries.push(bodyMutation);

    const sendWithKey = (callerName, request) =>
      sendCheckedRequest(scenario, callerName, {
        ...request,
        headers: { "Idempotency-Key": randomUUID() },
      });

    const requestWithUnknownKeys = {
      ...validRequest,
      query: { ...validRequest.query, ["__proto__"]: "a", constructor: ["a", "b"] },
    };
    assert.equal(
      (await sendWithKey(callerNames[0], requestWithUnknownKeys)).status,
      operation.successStatus,
    );

    for (const [index, arbitrary] of arbitraries.entries()) {
      const property = fc.asyncProperty(
        fc.constantFrom(...callerNames),
        arbitrary,
        async (callerName, mutation) => {
          const { status, body } = await sendWithKey(
            callerName,
            applyMutation(validRequest, mutation),
          );
          assert.ok(
            status < 400 || (status < 500 && body.code && body.message),
            `${status} ${JSON.stringify(body)}`,
          );
        },
      );
      // Each field has its own seed, so that the fields together meet every value.
      const seed = SEED * 100_000 + operationIndex * 100 + index;
      await fc.assert(property, { seed, numRuns: RUNS_PER_FIELD, endOnFailure: true });
    }
  });
}

test("a misspelled filter of a bulk change is refused", async () => {
  const { manager, owner } = scenario.records;
  const request = { filters: { owner: owner.id }, ownerId: null };
  const { body } = await manager.send("POST", "/bulk/customers/assign", request);
  assert.deepEqual(body.fields, { filters: 'Filters: "owner" is not a known field' });
});

test("no request has polluted Object.prototype", () => {
  assert.equal({}.role, undefined);
});
