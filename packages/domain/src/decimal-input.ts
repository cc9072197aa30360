export type DecimalSeparator = "." | ",";

const PATTERNS: Record<DecimalSeparator, RegExp> = {
  // Groups of two before the last group are the Indian style: 12,34,567.
  ".": /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ",": /^(-?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/** Reads `text` with exactly this decimal separator. Returns a plain decimal string, or null. */
export function parseDecimal(text: string, separator: DecimalSeparator): string | null {
  const match = PATTERNS[separator].exec(text.normalize("NFKC").replace(/[\s'’\p{Sc}]/gu, ""));
  if (!match) return null;
  const [, sign = "", integerPart = "", fraction = ""] = match;
  if (integerPart === "" && fraction === "") return null;
  return `${sign}${integerPart.replace(/[.,]/g, "") || "0"}${fraction && `.${fraction}`}`;
}

/**
 * Reads a typed number. The device's separator decides "1.250"; text that is valid only with the
 * other separator, such as "12,5" on an English device, has one possible meaning and is accepted.
 */
export function parseTypedDecimal(text: string, deviceSeparator: DecimalSeparator): string | null {
  return (
    parseDecimal(text, deviceSeparator) ?? parseDecimal(text, deviceSeparator === "." ? "," : ".")
  );
}
