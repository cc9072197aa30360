import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../apps/backend/testing/test-server.ts";
import { applyMutation } from "./support/mutations.ts";
import { fetchOperations } from "./support/openapi.ts";
import { formatUrl, sendRequest } from "./support/route-request.ts";
import { buildValidRequest } from "./support/route-table.ts";
import { createScenario, MARKERS } from "./support/scenario.ts";

const server = await startTestServer();
const scenario = await createScenario(server);
const readOperations = (await fetchOperations(server)).filter(
  ({ route }) => route.startsWith("GET") || route === "POST /sync/visible-ids",
);

const listIds = (records) => Object.values(records).map(({ id }) => id);

const { event, comingEvent, handover, lostOpportunity, overdueOpportunity, ...guestRecords } =
  scenario.sharedRecords;
const PRIVATE_VALUES = [
  MARKERS.private,
  ...listIds([handover, lostOpportunity, overdueOpportunity]),
  ...listIds(scenario.privateRecords),
  ...listIds(scenario.otherRecords),
];
const { deletedCustomer, deletedOpportunity, importJob } = scenario.otherRecords;
const MANAGER_VALUES = listIds([deletedCustomer, deletedOpportunity, importJob]);
const SHARED_VALUES = [MARKERS.shared, ...listIds(guestRecords)];
const EVENT_VALUES = [MARKERS.event, event.id, comingEvent.id];
const ALL_VALUES = [...PRIVATE_VALUES, ...SHARED_VALUES, ...EVENT_VALUES];

/** The values of a parameter that could select `records`. */
function listSelectingValues({ name, schema }, { owner, guest, customer, group }) {
  // A workbook is compressed, so its text cannot be searched. The CSV file has the same rows.
  if (schema.enum) return schema.enum.filter((value) => value !== "xlsx");
  if (schema.type === "boolean") return [true];
  if (["ownerId", "authorId", "actorId"].includes(name)) return [owner.id];
  if (["q", "tag", "name", "reason"].includes(name)) return [customer.name];
  return (
    { userId: [owner.id, guest.id], customerId: [customer.id], groupId: [group.id] }[name] ?? []
  );
}

/** Each value of a required parameter, alone and with each value of one optional parameter. */
function listVariants(validRequest, parameters, records) {
  const varyRequest = (request, isRequired) => [
    request,
    ...parameters
      .filter(({ required }) => required === isRequired)
      .flatMap((parameter) =>
        listSelectingValues(parameter, records).map((value) =>
          applyMutation(request, { keys: [parameter.in, parameter.name], value }),
        ),
      ),
  ];
  return varyRequest(validRequest, true).flatMap((request) => varyRequest(request, false));
}

async function listReadRequests(callerName) {
  const requestsByJson = new Map();
  for (const records of [scenario.records, { ...scenario.records, ...scenario.privateRecords }]) {
    for (const { route, parameters } of readOperations) {
      const validRequest = await buildValidRequest({ ...scenario, records }, route, callerName);
      for (const request of listVariants(validRequest, parameters, records))
        requestsByJson.set(JSON.stringify(request), request);
    }
  }
  return [...requestsByJson.values()];
}

/** Maps each marker or id that any read gives the caller to a URL whose answer holds it. */
async function findReadableValues(callerName) {
  const urlsByValue = new Map();
  for (const request of await listReadRequests(callerName)) {
    const answer = JSON.stringify((await sendRequest(scenario.clients[callerName], request)).body);
    for (const value of ALL_VALUES) {
      if (answer.includes(value)) urlsByValue.set(value, formatUrl(request));
    }
  }
  return urlsByValue;
}

for (const [callerName, expectedValues] of Object.entries({
  owner: ALL_VALUES.filter((value) => !MANAGER_VALUES.includes(value)),
  guest: [...SHARED_VALUES, ...EVENT_VALUES],
  otherManager: EVENT_VALUES,
  colleague: [],
  otherCompany: [],
})) {
  test(`all reads together give ${callerName} exactly the permitted markers and ids`, async () => {
    const urlsByValue = await findReadableValues(callerName);
    const leaks = [...urlsByValue].filter(([value]) => !expectedValues.includes(value));
    assert.deepEqual(leaks, []);
    assert.deepEqual(new Set(urlsByValue.keys()), new Set(expectedValues));
  });
}
