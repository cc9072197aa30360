import { foldText } from "@roundbook/domain/search";

// The usual meaning of a sign that several currencies share.
const MAJOR_CURRENCIES = ["USD", "EUR", "GBP", "JPY"];

// Shift JIS and EUC-KR store the currency sign in the byte that is decoded as a backslash.
const LOCAL_SIGNS = { 円: ["JPY"], 元: ["CNY", "TWD"], 원: ["KRW"], "\\": ["JPY", "KRW"] };

let codesByName: Map<string, string[]> | undefined;

function normalizeName(name: string): string {
  return foldText(name).replace(/[\s.]/g, "");
}

function getSign(currency: string, currencyDisplay: "symbol" | "narrowSymbol"): string {
  const parts = new Intl.NumberFormat("en-001", {
    style: "currency",
    currency,
    currencyDisplay,
  }).formatToParts(0);
  return parts.find(({ type }) => type === "currency")?.value ?? currency;
}

function buildCodesByName(): Map<string, string[]> {
  const displayNames = new Intl.DisplayNames("en", { type: "currency" });
  const codes = new Map(Object.entries(LOCAL_SIGNS));
  for (const code of Intl.supportedValuesOf("currency")) {
    const sign = getSign(code, "narrowSymbol");
    for (const name of [
      code,
      sign,
      sign + code,
      code + sign,
      getSign(code, "symbol"),
      displayNames.of(code) ?? code,
    ]) {
      const key = normalizeName(name);
      codes.set(key, [...(codes.get(key) ?? []), code]);
    }
  }
  // Beside an amount, this means thousands far more often than kyats.
  codes.delete("k");
  return codes;
}

/** Reads "EUR", "€", "Euro" or "EUR - Euro". A shared sign means the first of `preferredCodes` that has it. */
export function findCurrencyCode(
  name: string,
  preferredCodes: readonly string[],
): string | undefined {
  codesByName ??= buildCodesByName();
  const codes = codesByName.get(normalizeName(name.replace(/ - .*/, ""))) ?? [];
  return [...preferredCodes, ...MAJOR_CURRENCIES].find((code) => codes.includes(code)) ?? codes[0];
}
