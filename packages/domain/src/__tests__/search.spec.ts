import assert from "node:assert/strict";
import { test } from "node:test";
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from "../search.ts";

const CASES = [
  [{ name: "A", phone: "(202) 555-0142" }, "5550142", true],
  [{ name: "A", phone: "(202) 555-0142" }, "555 01", true],
  [{ name: "A", phone: "2025550142" }, "(202) 555-0142", true],
  [{ name: "A", taxId: "DE 811.569/869" }, "de811569", true],
  [{ name: "Grün Straßenbau" }, "grun strasse", true],
  [{ name: "Łódź Çelik" }, "LODZ celik", true],
  [{ name: "东方瓷砖公司" }, "瓷砖", true],
  [{ name: "ＡＢＣ商事" }, "abc", true],
  [{ name: "Smith-Jones" }, "-", true],
  [{ name: "Smith Jones" }, "-", false],
  [{ name: "50% Off Ltd" }, "50%", true],
  [{ name: "500 Tiles" }, "50%", false],
  [{ name: "Acme Tiles" }, "acme stone", false],
  [{ name: "A", phone: "12", taxId: "34" }, "23", false],
] as const;

for (const [customer, query, expected] of CASES) {
  test(`"${query}" ${expected ? "matches" : "does not match"} ${JSON.stringify(customer)}`, () => {
    assert.equal(matchesSearchTerms(buildSearchText(customer), parseSearchTerms(query)), expected);
  });
}
