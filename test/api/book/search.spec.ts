import assert from "node:assert/strict";
import { test } from "node:test";
import { getZonedDate } from "@roundbook/domain/dates";
import fc from "fast-check";
import {
  createGeneratedBook,
  RARE_WORDS,
  SEED,
  TAGS,
} from "../../../apps/backend/src/customers/__tests__/generated-book.ts";
import { startTestServer } from "../../../apps/backend/testing/test-server.ts";
import { searchBook } from "../../../apps/mobile/src/features/customers/search-book.ts";
import { openSyncedBook } from "./support/open-book.ts";

const SEARCH_TEXTS = [
  ...RARE_WORDS,
  "zurich",
  "STRASSE",
  "砖",
  "lodz",
  "o'neil",
  "cafe acme",
  "555 10",
  "(202) 555-1",
  "&",
  ".",
  "%",
  "_",
  "xyz",
];

const server = await startTestServer();

test("offline search, filters and sorts give the server's rows in the server's order", async (t) => {
  const { company, customers, groups } = await createGeneratedBook(server);
  const { owner } = company;
  const contacts = customers.flatMap(({ id, contacts }) =>
    contacts.map((contact) => ({ id, ...contact })),
  );
  await server.query(
    company,
    `INSERT INTO contact (customer_id, name, phone, created_by)
     SELECT *, $2 FROM json_to_recordset($1) AS generated(id uuid, name text, phone text)`,
    [JSON.stringify(contacts), owner.id],
  );
  const book = (await openSyncedBook(t, owner)).getBook();

  const buildOptionalArbitrary = (...values) =>
    fc.oneof(
      { arbitrary: fc.constant(undefined), weight: 3 },
      { arbitrary: fc.constantFrom(...values), weight: 1 },
    );
  const randomQuery = fc.record({
    q: buildOptionalArbitrary(...SEARCH_TEXTS),
    sort: fc.constantFrom("name", "lastVisit"),
    groupId: buildOptionalArbitrary(...groups.map(({ id }) => id)),
    ownerId: buildOptionalArbitrary(owner.id),
    tag: buildOptionalArbitrary(...TAGS),
    unowned: buildOptionalArbitrary(true, false),
    watched: buildOptionalArbitrary(true, false),
    visitOverdue: buildOptionalArbitrary(true),
  });
  const queries = [
    ...SEARCH_TEXTS.map((q) => ({ q })),
    ...fc.sample(fc.noBias(randomQuery), { seed: SEED, numRuns: 30 }),
  ];
  const today = getZonedDate(new Date(), "UTC");
  let nonEmptyCount = 0;
  for (const query of queries) {
    const parameters = new URLSearchParams(
      Object.entries(query).filter(([, value]) => value !== undefined),
    );
    const expectedIds = (await owner.getAllItems(`/customers?limit=200&${parameters}`))
      .filter(({ ownerId, watched }) => ownerId === owner.id || watched)
      .map(({ id }) => id);
    assert.deepEqual(
      searchBook(book, query, today).map(({ id }) => id),
      expectedIds,
      String(parameters),
    );
    if (expectedIds.length > 0) nonEmptyCount += 1;
  }
  assert.ok(nonEmptyCount > queries.length / 2, `Only ${nonEmptyCount} queries had matches`);
});
