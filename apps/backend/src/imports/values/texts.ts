import { IMPORT_FIELD_LABELS, type ImportField } from "@roundbook/domain/import-fields";
import { foldText } from "@roundbook/domain/search";
import { type Cell, NUL_SYMBOL } from "../reading/cells.ts";

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|ERROR!)$/;
const EXPONENT_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;
const DIGIT_FIELDS: ImportField[] = ["id", "customerId", "phone", "taxId", "customerTaxId"];
const LIST_ITEM = /\s*"((?:[^"]|"")*)"\s*(?=[,;|\n]|$)|[^,;|\n]+/g;

const PLACEHOLDER = /^(\p{Sc}? *[-–—]+ *\p{Sc}?|\?+|n\/a|tb[acd]|none|unknown|offen|未定|なし)$/iu;
// These fields cannot store a placeholder. In a free-text field, "n/a" is the user's own text.
const FORMATTED_FIELDS: ImportField[] = [
  "amount",
  "currency",
  "expectedClose",
  "closedAt",
  "email",
];
const HUBSPOT_EMPTY_CELL = "(No value)";

export function isEmptyCell(field: ImportField, cell: Cell): boolean {
  if (cell === "" || cell === HUBSPOT_EMPTY_CELL) return true;
  return FORMATTED_FIELDS.includes(field) && PLACEHOLDER.test(String(cell));
}

/** One of `parts` may already be the whole name. */
function joinNameParts(parts: string[]): string {
  const wholeName = parts.find(
    (name) => name.includes(" ") && parts.every((part) => ` ${name} `.includes(` ${part} `)),
  );
  return wholeName ?? parts.join(" ");
}

/** One text from the filled cells of a field's columns. Most fields take the first. */
export function combineTexts(field: ImportField, [first = "", ...others]: string[]): string {
  switch (field) {
    case "name":
    case "customerName":
    case "title":
      return joinNameParts([first, ...others]).replace(/[\t\n]+/g, " ");
    case "address":
      return [first, ...others.filter((part) => !`${first},`.includes(`, ${part},`))].join(", ");
    case "tags":
    case "keyNotes":
    case "summary":
      return [first, ...others].join("\n");
    default:
      return first;
  }
}

/** Returns the error message for a value that another program has already corrupted. */
export function findCorruption(field: ImportField, text: string): string | undefined {
  const label = IMPORT_FIELD_LABELS[field];
  if (text.includes(NUL_SYMBOL)) return `${label} has an unreadable character. Check the encoding.`;
  if (SPREADSHEET_ERROR.test(text)) return `${label} holds the spreadsheet error ${text}`;
  if (EXPONENT_NOTATION.test(text) && DIGIT_FIELDS.includes(field)) {
    return `${label} “${text}” was rounded by a spreadsheet. Format its column as text and save again.`;
  }
  return undefined;
}

/** The form in which a stage, a status or a role is compared. */
export function foldKeyword(text: string): string {
  return foldText(text).replace(/\.$/, "");
}

/** Splits at commas, semicolons, bars and line breaks, except inside quotation marks. */
export function splitList(text: string): string[] {
  return [...text.matchAll(LIST_ITEM)]
    .map(([item, quoted]) => (quoted?.replaceAll('""', '"') ?? item).trim())
    .filter(Boolean);
}
