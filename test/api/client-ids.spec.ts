import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, describe, test } from "node:test";
import { startTestServer } from "../../apps/backend/testing/test-server.ts";
import { applyMutation } from "./support/mutations.ts";
import { fetchOperations } from "./support/openapi.ts";
import { sendRequest } from "./support/route-request.ts";
import { buildValidRequest, listAllowedCallers } from "./support/route-table.ts";
import { createScenario } from "./support/scenario.ts";

const server = await startTestServer();
const operations = await fetchOperations(server);
const scenario = await createScenario(server);

/** A stage's fields and tools keep their parent's path. Every other record has a top-level one. */
function getRecordPath(createRoute, { id, stageId }) {
  const collection = createRoute.split("/").at(-1);
  return `${createRoute.includes("/stages/{id}") ? `/stages/${stageId}` : ""}/${collection}/${id}`;
}

for (const { route } of operations.filter(({ bodySchema }) => bodySchema?.properties.id)) {
  describe(`${route} with a client id`, () => {
    const [authorName, otherName] = listAllowedCallers(route);
    const author = scenario.clients[authorName];
    let request;
    let record;

    before(async () => {
      const validRequest = await buildValidRequest(scenario, route, authorName);
      request = applyMutation(validRequest, { keys: ["body", "id"], value: randomUUID() });
      record = (await sendRequest(author, request)).body;
    });

    async function sendRepeat(client) {
      const checksums = await scenario.readChecksums();
      const response = await sendRequest(client, request);
      assert.deepEqual(await scenario.readChecksums(), checksums);
      return response;
    }

    test("its author's repeat answers with the stored record", async () => {
      assert.deepEqual((await sendRepeat(author)).body, { ...record, id: request.body.id });
    });

    // A user cannot be deleted, and the company has no second administrator.
    if (route === "POST /users") return;

    test("someone else's repeat answers 404", async () => {
      assert.equal((await sendRepeat(scenario.clients[otherName])).status, 404);
    });

    test("a repeat after deletion succeeds and revives nothing", async () => {
      await author.delete(getRecordPath(route, record));
      const { status, body } = await sendRepeat(author);
      assert.deepEqual([status, body.id], [201, record.id]);
    });
  });
}
