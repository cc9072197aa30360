// A spreadsheet runs a CSV cell that starts with one of these signs, unless an apostrophe precedes
// it. Text that already starts with such an apostrophe gets another, so the escape is reversible.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
