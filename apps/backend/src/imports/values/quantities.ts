import { parseDecimal } from "@roundbook/domain/decimal-input";
import type { ValueFormat } from "@roundbook/domain/imports";
import type { Cell } from "../reading/cells.ts";

export const NUMBER_FORMATS: ValueFormat[] = ["decimalPoint", "decimalComma"];

/** `unit` is the text around the number, such as a currency sign, or "". */
export type Quantity = { decimal: string; unit: string };

const MAX_TEXT_LENGTH = 60;
const QUANTITY =
  /^(-?)((?:\p{L}+\.|[^\d.,-]*) ?)(-?[\d.,\s'’]*\d)(e[+-]?\d{1,2})?(?:[.,]-{0,2})?([^\d-]*)$/iu;

/** The form of PostgreSQL's trim_scale, so that equal numbers are equal strings. */
function trimScale(decimal: string): string {
  return decimal
    .replace(/^0+(?=\d)/, "")
    .replace(/(\.\d*?)0+$/, "$1")
    .replace(/\.$/, "");
}

export function parseQuantity(cell: Cell, format: ValueFormat): Quantity | undefined {
  if (typeof cell === "number") return { decimal: String(cell), unit: "" };
  if (cell.length > MAX_TEXT_LENGTH) return undefined;
  const [, sign, prefix, digits, exponent, suffix] = QUANTITY.exec(cell.normalize("NFKC")) ?? [];
  const decimal = digits && parseDecimal(digits, format === "decimalComma" ? "," : ".");
  if (!decimal) return undefined;
  return {
    decimal: sign + trimScale(exponent ? String(Number(decimal + exponent)) : decimal),
    unit: `${prefix} ${suffix}`.trim(),
  };
}
