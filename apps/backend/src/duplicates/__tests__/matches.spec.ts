import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MAX_MATCH_COUNT } from "@roundbook/domain/duplicates";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";

const server = await startTestServer();
const { owner, colleague, manager } = await server.createCompany();

async function listMatches(user, fields) {
  const { matches } = await user.get(`/duplicates/matches?${new URLSearchParams(fields)}`);
  return matches.map(({ id, matchedFields }) => [id, matchedFields]);
}

const CASES = [
  ["name", "Acme Tiles Ltd.", "ACME  tiles", true],
  ["name", "Grün Straßenbau GmbH & Co. KG", "grun strassenbau", true],
  ["name", "Smith & Sons, Inc.", "The Smith and Sons Company", true],
  ["name", "ООО «Ромашка»", "РОМАШКА", true],
  ["name", "东方瓷砖有限公司", "东方瓷砖", true],
  ["name", "Łódź Ceramika sp. z o.o.", "Lodz Ceramika", true],
  ["name", "Harbour Tiles", "Harbour Tiles North", false],
  ["name", "Tesco", "Tes", false],
  ["name", "---", "???", false],
  ["phone", "(202) 555-0142", "+1 202 555 0142 ext. 7", true],
  ["phone", "030 123456", "+49 (0)30 123456", true],
  ["phone", "8 495 765-43-21", "+7 495 7654321", true],
  ["phone", "(202) 555-0199", "(312) 555-0199", false],
  ["phone", "999-999-9999", "9999999999", false],
  ["taxId", "DE 123.456.789", "123456789", true],
  ["taxId", "n/a", "N/A", false],
];

for (const [field, storedValue, typedValue, isMatch] of CASES) {
  test(`${field} "${typedValue}" ${isMatch ? "matches" : "does not match"} "${storedValue}"`, async () => {
    const { id } = await createCustomer(owner, { name: randomUUID(), [field]: storedValue });
    assert.deepEqual(
      await listMatches(owner, { [field]: typedValue }),
      isMatch ? [[id, [field]]] : [],
    );
  });
}

test("a salesperson is shown a match in the pool, and never a colleague's", async () => {
  await createCustomer(colleague, { name: "Birch Floors" });
  const unowned = await createCustomer(manager, { name: "Birch Floors", ownerId: null });
  assert.deepEqual(await listMatches(owner, { name: "Birch Floors" }), [[unowned.id, ["name"]]]);
});

test("the match on the most fields comes first", async () => {
  const fields = { name: "Cedar Homes", phone: "0161 496 0733", taxId: "GB998877665" };
  for (let count = 0; count < MAX_MATCH_COUNT; count++)
    await createCustomer(owner, { name: fields.name });
  const { id } = await createCustomer(owner, fields);
  const matches = await listMatches(owner, fields);
  assert.deepEqual(
    [matches.length, matches[0]],
    [MAX_MATCH_COUNT, [id, ["taxId", "phone", "name"]]],
  );
});

test("a customer that is being edited does not match itself", async () => {
  const { id, name } = await createCustomer(owner, { name: "Dune Kitchens" });
  assert.deepEqual(await listMatches(owner, { name, excludedId: id }), []);
});
