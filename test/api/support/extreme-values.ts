import type { Schema } from "./openapi.ts";

const UNKNOWN_ID = "00000000-0000-0000-0000-000000000000";
// Node refuses a longer request line before the application sees it.
const MAX_TEXT_LENGTH_IN_URL = 1000;

/** Values that are wrong for nearly every field. */
export const MALFORMED_VALUES: unknown[] = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 2 ** 63, 1e308, 5e-324],
  ...["", " ", "\0", "a\0b", "\ud800", "\udc00a", "NaN", "Infinity", "null", "9".repeat(400)],
  ...["__proto__", "constructor", "toString", "2027-02-30", "2027-13", "2027-01-01T25:61:00Z"],
  ...[[], [null], [[]], ["a", "b"], [{}], {}, { length: 1e9 }, { toString: 1, valueOf: 1 }],
  { constructor: null },
  { constructor: { name: "Array", prototype: { role: "admin" } } },
  JSON.parse('{"__proto__":{"role":"admin"}}'),
  JSON.parse(`${"[".repeat(40)}${"]".repeat(40)}`),
];

/** Whole bodies, as JSON text. */
export const MALFORMED_BODIES = [
  ...["", "{}", "{", "[]", "[{}]", "null", '"text"', "1e999", '{"":1e999,"\\u0000":1}'],
  '{"__proto__":{"role":"admin"},"constructor":{"prototype":{"role":"admin"}}}',
  `{"name":${"[".repeat(50_000)}${"]".repeat(50_000)}}`,
  `${'{"a":'.repeat(20_000)}1${"}".repeat(20_000)}`,
  JSON.stringify({ ...Array(5000).fill(0) }),
];

const DATES = ["1900-01-01", "2199-12-31", "2028-02-29", "2027-02-29", "0000-01-01", "9999-12-31"];
const TIMESTAMPS = [
  "1900-01-01T00:00:00Z",
  "1900-01-01T00:00:00+23:59",
  "2199-12-31T23:59:59.999999999Z",
  "2199-12-31T23:59-23:59",
  "2027-01-01T24:00:00Z",
  "2027-06-30T23:59:60Z",
  "2027-03-28T02:30:00",
  "infinity",
];
const VALUES_BY_FORMAT = {
  date: DATES,
  "date-time": TIMESTAMPS,
  decimal: [
    "0",
    "-0",
    "0.001",
    "0.0000000001",
    "999999999.99",
    "999999999999.99",
    "1e5",
    "١٢",
    1e21,
  ],
};
const PATTERN_VALUES = ["1900-01", "2199-12", "0000-00", "EUR", "usd", "XXX"];
const SPECIAL_TEXTS = [
  "%",
  "_\\",
  "'\"; --",
  "{a,b}",
  "$1 $value",
  "\u0301",
  "\u202e\ufeff",
  "a\r\nb",
  "-",
  "=1+1",
];
// "ﷺ" expands to 18 characters when normalized, and "İ" to two in lower case.
const REPEATED_CHARACTERS = ["a", "🙂", "ﷺ", "İ"];

/** Cursors that decode, with the usual shapes of a sort key. */
export const FORGED_CURSORS = [
  ...[
    "",
    "x",
    "-1",
    "9".repeat(30),
    "-infinity",
    ...DATES.slice(0, 2),
    ...TIMESTAMPS.slice(0, 5),
  ].map((key) => [key, UNKNOWN_ID]),
  [UNKNOWN_ID],
  ["9e+99", "999999999", UNKNOWN_ID],
  ["", "", ""],
].map((keys) => Buffer.from(keys.join("\0")).toString("base64url"));

/** Values at and just past the limits of `schema`. Most pass validation and reach the service. */
export function listBoundaryValues(
  schema: Schema,
  recordIds: string[],
  isInUrl: boolean,
): unknown[] {
  const listValues = (child: Schema) => listBoundaryValues(child, recordIds, isInUrl);
  if (schema.oneOf) return schema.oneOf.flatMap(listValues);
  if (schema.enum) return schema.enum;
  if (schema.format === "uuid") return [UNKNOWN_ID, ...recordIds, recordIds[0].toUpperCase()];
  if (schema.format in VALUES_BY_FORMAT) return VALUES_BY_FORMAT[schema.format];
  if (schema.pattern) return PATTERN_VALUES;
  if (schema.type === "boolean") return [true, false];
  if (schema.type === "integer")
    return [schema.minimum - 1, schema.minimum, schema.maximum, schema.maximum + 1];
  if (schema.type === "array") {
    return listValues(schema.items).flatMap((item) =>
      [1, schema.maxItems, schema.maxItems + 1].map((length) => Array(length).fill(item)),
    );
  }
  const maxLength = Math.min(schema.maxLength ?? 2000, isInUrl ? MAX_TEXT_LENGTH_IN_URL : Infinity);
  return [
    ...SPECIAL_TEXTS,
    ...REPEATED_CHARACTERS.map((character) => character.repeat(maxLength)),
    "a".repeat(maxLength + 1),
  ];
}
