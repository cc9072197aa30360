import assert from "node:assert/strict";
import { test } from "node:test";
import { countDaysBetween } from "@roundbook/domain/dates";
import { matchesSearchTerms, parseSearchTerms } from "@roundbook/domain/search";
import fc from "fast-check";
import { createCustomer } from "../../../testing/customer-fixtures.ts";
import { startTestServer } from "../../../testing/test-server.ts";
import { createGeneratedBook, RARE_WORDS, SEED, TAGS } from "./generated-book.ts";

const server = await startTestServer();
const { company, customers, groups, viewers } = await createGeneratedBook(server);

const customersById = new Map(customers.map((customer) => [customer.id, customer]));
const getVisitKey = ({ lastVisitAt, id }) => `${lastVisitAt ?? "0"} ${id}`;
const sortedCustomers = {
  name: (await server.query(company, "SELECT id FROM customer ORDER BY name, id")).map(({ id }) =>
    customersById.get(id),
  ),
  lastVisit: customers.toSorted((a, b) => (getVisitKey(a) < getVisitKey(b) ? 1 : -1)),
};

function isVisitOverdue({ groupId, lastVisitAt, createdAt }) {
  const intervalDays = groups.find(({ id }) => id === groupId)?.visitIntervalDays ?? Infinity;
  const today = new Date().toISOString().slice(0, 10);
  return countDaysBetween((lastVisitAt ?? createdAt).slice(0, 10), today) > intervalDays;
}

function computeExpectedIds({ teamIds, sharedIds }, sort, filters) {
  const terms = parseSearchTerms(filters.q ?? "");
  return sortedCustomers[sort]
    .filter(({ deletedAt }) => !deletedAt)
    .filter(({ id, ownerId }) => !ownerId || teamIds.includes(ownerId) || sharedIds.includes(id))
    .filter(({ searchText }) => matchesSearchTerms(searchText, terms))
    .filter(({ groupId }) => !filters.groupId || groupId === filters.groupId)
    .filter(({ ownerId }) => !filters.ownerId || ownerId === filters.ownerId)
    .filter(({ ownerId }) => !filters.unowned || !ownerId)
    .filter(({ watched }) => !filters.watched || watched)
    .filter(({ tags }) => !filters.tag || tags.includes(filters.tag))
    .filter((customer) => !filters.visitOverdue || isVisitOverdue(customer))
    .map(({ id }) => id);
}

const nameFragment = fc
  .tuple(fc.nat(customers.length - 1), fc.nat(4), fc.integer({ min: 1, max: 9 }))
  .map(([index, start, length]) => customers[index].name.slice(start, start + length));
const searchFilter = fc.record(
  {
    q: fc.oneof(
      nameFragment,
      fc.constantFrom(...RARE_WORDS, "%", "_", "砖", "."),
      fc.nat(999).map((digits) => `555-${digits}`),
    ),
  },
  { requiredKeys: [] },
);
const otherFilter = fc.constantFrom(
  ...groups.map(({ id }) => ({ groupId: id })),
  ...[company.owner, company.guest].map(({ id }) => ({ ownerId: id })),
  ...TAGS.map((tag) => ({ tag })),
  { unowned: true },
  { watched: true },
  { watched: false },
  { visitOverdue: true },
);
const combinedFilters = fc
  .tuple(fc.option(searchFilter, { freq: 3 }), fc.array(otherFilter, { maxLength: 2 }))
  .map(([search, others]) => Object.assign({}, search, ...others));

for (const [viewerIndex, [viewerName, viewer]] of Object.entries(viewers).entries()) {
  for (const sort of ["name", "lastVisit"]) {
    test(`${viewerName}: the pages of any list sorted by ${sort} equal a plain recomputation`, async () => {
      const property = fc.asyncProperty(
        combinedFilters,
        fc.integer({ min: 1, max: 4 }),
        async (filters, pageCount) => {
          const expectedIds = computeExpectedIds(viewer, sort, filters);
          const limit = Math.min(200, Math.ceil(expectedIds.length / pageCount) || 1);
          const items = await viewer.user.getAllItems(
            `/customers?${new URLSearchParams({ ...filters, sort, limit })}`,
          );
          assert.deepEqual(
            items.map(({ id }) => id),
            expectedIds,
          );
        },
      );
      await fc.assert(property, { seed: SEED + viewerIndex, numRuns: 25, examples: [[{}, 1]] });
    });
  }
}

test("the search function returns no customer of another company", async () => {
  const otherCompany = await server.createCompany();
  const { id } = await createCustomer(otherCompany.owner, { name: "Acme" });
  const rows = await server.query(otherCompany, "SELECT id FROM search_customers('{acme}')");
  assert.deepEqual(rows, [{ id }]);
});

test("the tag list holds only the tags of visible customers", async () => {
  const { owner, colleague, manager } = await server.createCompany();
  await createCustomer(owner, { tags: ["north", "Key account"] });
  await createCustomer(colleague, { tags: ["hidden", "north"] });
  await createCustomer(manager, { tags: ["fair"], ownerId: null });
  await owner.delete(`/customers/${(await createCustomer(owner, { tags: ["deleted"] })).id}`);
  const tags = await owner.getAllItems("/tags?limit=2");
  assert.deepEqual(tags, [{ name: "fair" }, { name: "Key account" }, { name: "north" }]);
});

test("a cursor of the other sort is refused", async () => {
  const { nextCursor } = await company.admin.get("/customers?limit=1");
  const response = await company.admin.send(
    "GET",
    `/customers?sort=lastVisit&cursor=${nextCursor}`,
  );
  assert.equal(response.body.fields.cursor, "Cursor is not valid for this list");
});
