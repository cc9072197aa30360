import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { escapeFormula, unescapeFormula } from "../../exports/files/formula-escape.ts";
import { normalizeSourceId } from "../mapping/sources.ts";
import { findCurrencyCode } from "../values/currency-names.ts";
import { convertToInstant, parseDate } from "../values/dates.ts";
import { parseQuantity } from "../values/quantities.ts";

test("reads the usual spellings of a date", () => {
  const spellings = [
    "2024-03-05",
    "2024/3/5",
    "20240305",
    "05.03.2024",
    "5/3/24",
    "5 Mar 2024",
    "05-MAR-24",
    "Tuesday, March 5th, 2024",
    "5. März 2024",
    "5 de marzo de 2024",
    "5 марта 2024 г.",
    "05. Mrz 24",
    "Dienstag, 5. März 2024",
    "2024年3月5日",
    "24年3月5日",
    "2024/3/5(火)",
    "令和6年3月5日",
    "R6.3.5",
    "45356",
    45356,
  ];
  for (const cell of spellings)
    assert.deepEqual([cell, parseDate(cell, "dayFirst")], [cell, { date: "2024-03-05" }]);
});

test("reads no date from an impossible or partial one", () => {
  for (const cell of [
    "2024-02-30",
    "31/31/2024",
    "March 2024",
    "Q3 2024",
    "2024-03-05 25:00",
    "12",
  ]) {
    assert.equal(parseDate(cell, "dayFirst"), undefined, cell);
  }
});

test("a time is in the company's zone unless it has an offset", () => {
  const expectedByCell = {
    "3/5/2024 2:30 PM": "2024-03-05T20:30:00.000Z",
    "3/5/2024 12:05 am": "2024-03-05T06:05:00.000Z",
    "2024-03-05 14:30 Uhr": "2024-03-05T20:30:00.000Z",
    "2024-03-05": "2024-03-05T18:00:00.000Z",
    "2024-03-05T09:09:33.120+0100": "2024-03-05T08:09:33.120Z",
    "2024-03-05T09:09:33Z": "2024-03-05T09:09:33.000Z",
  };
  for (const [cell, expected] of Object.entries(expectedByCell)) {
    assert.equal(
      convertToInstant(parseDate(cell, "monthFirst")!, "America/Chicago").toISOString(),
      expected,
    );
  }
});

test("reads the usual spellings of an amount", () => {
  const spellings = {
    decimalPoint: [
      "1234.50",
      "1,234.5",
      "$1,234.50",
      "USD 1 234.50",
      "1'234.50",
      "1.2345E+3",
      "１２３４.５",
      1234.5,
    ],
    decimalComma: ["1234,5", "1.234,50 €", "1 234,5", "kr. 1.234,50"],
  } as const;
  for (const format of ["decimalPoint", "decimalComma"] as const) {
    for (const cell of spellings[format])
      assert.equal(parseQuantity(cell, format)?.decimal, "1234.5", String(cell));
  }
});

test("a shared currency sign means the company's own currency first", () => {
  assert.equal(findCurrencyCode("$", ["CAD"]), "CAD");
  assert.equal(findCurrencyCode("$", ["EUR"]), "USD");
  assert.equal(findCurrencyCode("approx.", ["USD"]), undefined);
});

test("both lengths of a Salesforce ID are one ID", () => {
  assert.equal(normalizeSourceId("001A0000006Vm9rIAC"), "001A0000006Vm9r");
});

test("the formula escape is reversible", () => {
  const text = fc.string({ unit: fc.constantFrom("'", "=", "+", "-", "@", "a", "1") });
  fc.assert(
    fc.property(text, (value) => unescapeFormula(escapeFormula(value)) === value),
    { seed: 5 },
  );
});
