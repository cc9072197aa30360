import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MAX_TAG_COUNT } from "../customers.ts";
import { combineCustomers } from "../duplicates.ts";

const word = fc.stringMatching(/^[a-z]{6}$/);
const customer = fc.record({
  name: word,
  groupName: fc.option(word),
  address: fc.option(word),
  phone: fc.option(word),
  taxId: fc.option(word),
  tags: fc.uniqueArray(word, { maxLength: MAX_TAG_COUNT, size: "max" }),
  keyNotes: fc.oneof(word, fc.constant("")),
});

test("a combined customer holds every text of both, within the tag limit", () => {
  const property = fc.property(customer, customer, (survivor, duplicate) => {
    const combined = combineCustomers(survivor, duplicate);
    const texts = [survivor, duplicate].flatMap(Object.values).flat().filter(Boolean);
    assert.deepEqual(
      texts.filter((text) => !JSON.stringify(combined).includes(text)),
      [],
    );
    assert.ok(combined.tags.length <= MAX_TAG_COUNT);
  });
  fc.assert(property, { seed: 1 });
});
