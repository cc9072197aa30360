import { foldText } from "@roundbook/domain/search";

const LOCALES = ["de", "fr", "es", "it", "pt", "nl", "pl", "ru", "uk", "en-GB", "en-US"];

let monthNumbersByName: Map<string, number> | undefined;

function buildMonthNumbers(): Map<string, number> {
  // German Excel abbreviates März differently from Intl.
  const monthNumbers = new Map([["mrz", 3]]);
  for (const locale of LOCALES) {
    for (const month of ["long", "short"] as const) {
      // With a day, the name has the grammatical case that dates use.
      const format = new Intl.DateTimeFormat(locale, { day: "numeric", month });
      for (let index = 0; index < 12; index++) {
        const part = format
          .formatToParts(new Date(2000, index, 15))
          .find(({ type }) => type === "month");
        if (part) monthNumbers.set(foldText(part.value).replace(".", ""), index + 1);
      }
    }
  }
  return monthNumbers;
}

/** `name` is folded. Returns 1 for January. */
export function findMonthNumber(name: string): number | undefined {
  monthNumbersByName ??= buildMonthNumbers();
  return monthNumbersByName.get(name);
}
