import assert from "node:assert/strict";
import { test } from "node:test";
import { createContact, createCustomer } from "../../../testing/customer-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { INITIAL_PROBE_ROW_COUNT } from "../customer-list.repository.ts";

const server = await startTestServer();
const smallCompany = await server.createCompany();
const largeCompany = await server.createCompany();
// These sort first and fill the probe, so every search of this company reaches the index.
await server.query(
  largeCompany,
  `INSERT INTO customer (name, search_text, owner_id, created_by)
   SELECT '!', '!', $1, $1 FROM generate_series(1, $2)`,
  [largeCompany.owner.id, INITIAL_PROBE_ROW_COUNT],
);

const CUSTOMERS = [
  { name: "Capitol Floors", phone: "(202) 555-0142", taxId: "DE 811.907-980" },
  { name: "Grün Straßenbau" },
  { name: "东方瓷砖公司" },
  { name: "50% Off Ltd" },
  { name: "500 Tiles" },
  { name: "A_B \\ Sons" },
  { name: "AxB Керамика" },
];
const CASES = [
  ["5550142", ["Capitol Floors"]],
  ["555 01", ["Capitol Floors"]],
  ["de811907980", ["Capitol Floors"]],
  ["grun", ["Grün Straßenbau"]],
  ["strasse", ["Grün Straßenbau"]],
  ["STRASSE grün", ["Grün Straßenbau"]],
  ["grun tiles", []],
  ["瓷砖", ["东方瓷砖公司"]],
  ["瓷", ["东方瓷砖公司"]],
  ["КЕРАМ", ["AxB Керамика"]],
  ["50%", ["50% Off Ltd"]],
  ["a_b", ["A_B \\ Sons"]],
  ["\\", ["A_B \\ Sons"]],
];
for (const { owner } of [smallCompany, largeCompany]) {
  for (const fields of CUSTOMERS) await createCustomer(owner, fields);
}

for (const [path, { owner }] of Object.entries({ probe: smallCompany, index: largeCompany })) {
  const listNames = async (filters) =>
    (await owner.get(`/customers?${new URLSearchParams(filters)}`)).items.map(({ name }) => name);

  for (const [q, expectedNames] of CASES) {
    test(`${path}: searching ${q} finds ${expectedNames[0] ?? "nothing"}`, async () => {
      assert.deepEqual(await listNames({ q }), expectedNames);
    });
  }

  test(`${path}: search follows a contact's creation, edit and deletion`, async () => {
    const customer = await createCustomer(owner, { name: "Fjord" });
    const contact = await createContact(owner, customer.id, { name: "Zoë", phone: "77-88-99" });
    assert.deepEqual(await listNames({ q: "zoe 778899" }), ["Fjord"]);
    await owner.patch(`/contacts/${contact.id}`, { name: "Yusuf", updatedAt: contact.updatedAt });
    assert.deepEqual(await listNames({ q: "zoe" }), []);
    assert.deepEqual(await listNames({ q: "yusuf" }), ["Fjord"]);
    await owner.delete(`/contacts/${contact.id}`);
    assert.deepEqual(await listNames({ q: "yusuf" }), []);
  });

  test(`${path}: search and tags follow a customer's edit and deletion`, async () => {
    const { id, updatedAt } = await createCustomer(owner, { name: "Quartz", tags: ["old"] });
    await owner.patch(`/customers/${id}`, { name: "Jasper", tags: ["new"], updatedAt });
    assert.deepEqual(await listNames({ q: "quartz" }), []);
    assert.deepEqual(await listNames({ tag: "old" }), []);
    assert.deepEqual(await listNames({ q: "jasper", tag: "new" }), ["Jasper"]);
    await owner.delete(`/customers/${id}`);
    assert.deepEqual(await listNames({ q: "jasper" }), []);
  });
}
