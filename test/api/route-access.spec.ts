import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../apps/backend/testing/test-server.ts";
import { CALLER_NAMES, OK } from "./support/access-policies.ts";
import { rollBackSuccessfulRequests } from "./support/database-state.ts";
import { fetchOperations, listSchemaMismatches } from "./support/openapi.ts";
import { sendCheckedRequest } from "./support/route-request.ts";
import { buildValidRequest, ROUTE_TABLE } from "./support/route-table.ts";
import { createScenario } from "./support/scenario.ts";

const server = await startTestServer();
const operations = await fetchOperations(server);
const scenario = await createScenario(server);
rollBackSuccessfulRequests(server);

const indexByCaller = (values) =>
  Object.fromEntries(CALLER_NAMES.map((name, index) => [name, values[index]]));

async function sendAsEveryCaller(route) {
  const responses = [];
  for (const name of CALLER_NAMES) {
    responses.push(
      await sendCheckedRequest(scenario, name, await buildValidRequest(scenario, route, name)),
    );
  }
  return responses;
}

test("the route table has exactly the routes of the OpenAPI document", () => {
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), operations.map(({ route }) => route).sort());
});

for (const { route, successStatus, responseSchema, errorSchema } of operations) {
  test(`${route} gives each caller the expected status and the documented body`, async () => {
    const [expectedStatuses] = ROUTE_TABLE[route];
    const responses = await sendAsEveryCaller(route);
    const statuses = responses.map(({ status }) => (status === successStatus ? OK : status));
    assert.deepEqual(indexByCaller(statuses), indexByCaller(expectedStatuses));
    for (const { status, body } of responses.filter(({ status }) => status !== 204)) {
      assert.deepEqual(listSchemaMismatches(status < 400 ? responseSchema : errorSchema, body), []);
    }
  });
}

for (const { route } of operations.filter(({ route }) => route.startsWith("POST /bulk/"))) {
  test(`${route} changes nothing for a caller who may not edit the customer`, async () => {
    const responses = await sendAsEveryCaller(route);
    const counts = indexByCaller(responses.map(({ body }) => body.changedCount ?? 0));
    const { manager, guest, colleague, otherManager, otherCompany } = counts;
    assert.deepEqual([manager, guest, colleague, otherManager, otherCompany], [1, 0, 0, 0, 0]);
  });
}

test("a guest cannot delete the customer that an invitation shares", async () => {
  const { guest, customer } = scenario.records;
  assert.equal((await guest.send("DELETE", `/customers/${customer.id}`)).status, 403);
});

test("the checksums detect a changed row", async () => {
  const checksums = await scenario.readChecksums();
  await server.query({ id: scenario.records.customer.companyId }, "UPDATE contact SET phone = '1'");
  assert.notDeepEqual(await scenario.readChecksums(), checksums);
});
