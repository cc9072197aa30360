export type SearchableCustomer = { name: string; phone?: string | null; taxId?: string | null };

export type SearchableContact = { name: string; phone?: string | null };

// Letters that Unicode decomposition leaves whole.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  ł: "l",
  þ: "th",
  ı: "i",
  ħ: "h",
  ς: "σ",
  "’": "'",
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");
// Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;
const NUMBER_PUNCTUATION = /[().+/\u2010-\u2015-]/g;

/** Removes differences of letter case, accents and character width. */
export function foldText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize("NFC");
}

/** The words of a query. A customer matches when its search text contains every one. */
export function parseSearchTerms(query: string): string[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const terms = words.map((word) => word.replace(NUMBER_PUNCTUATION, "")).filter(Boolean);
  // A query of punctuation alone is matched literally, not treated as empty.
  return [...new Set(terms.length > 0 ? terms : words)];
}

/** The value of customer.search_text. The device builds the same text for offline search. */
export function buildSearchText(
  customer: SearchableCustomer,
  contacts: readonly SearchableContact[] = [],
): string {
  const names = [customer, ...contacts].map(({ name }) => foldText(name)).join(" ");
  const numbers = [customer.phone, customer.taxId, ...contacts.map(({ phone }) => phone)].map(
    (number) => foldText(number ?? "").replace(/\s/g, ""),
  );
  const words = [names, ...numbers].join(" ").replace(NUMBER_PUNCTUATION, "");
  const namePunctuation = [...new Set(names.match(NUMBER_PUNCTUATION))].join("");
  return `${words} ${namePunctuation}`.replace(/\s+/g, " ").trim();
}

export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
