import assert from "node:assert/strict";
import { test } from "node:test";
import { parseTypedDecimal } from "../decimal-input.ts";

const CASES = [
  ["2.750,25", ",", "2750.25"],
  ["2750,25", ",", "2750.25"],
  ["1.250", ",", "1250"],
  ["1,250", ".", "1250"],
  ["12,5", ".", "12.5"],
  ["0.125", ",", "0.125"],
  ["$ 10,000.00", ".", "10000.00"],
  ["1 234,50 €", ",", "1234.50"],
  ["12,34,567", ".", "1234567"],
  ["1,2,3", ".", null],
  ["ten", ".", null],
  ["", ".", null],
] as const;

for (const [text, separator, expected] of CASES) {
  test(`"${text}" with device separator "${separator}" is ${expected}`, () => {
    assert.equal(parseTypedDecimal(text, separator), expected);
  });
}
