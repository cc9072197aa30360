import { stringify } from "csv-stringify/sync";
import { escapeFormula } from "./formula-escape.ts";
import type { OutputBatches, OutputCell } from "./output-cells.ts";

// Without it, Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";

function formatCell(cell: OutputCell): string {
  if (cell === null) return "";
  if (typeof cell === "string") return escapeFormula(cell);
  return "date" in cell ? cell.date : cell.decimal;
}

export async function* writeRows(batches: OutputBatches): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for await (const rows of batches) {
    // Excel splits at semicolons in many locales, where an unquoted ";=" would start a formula.
    yield stringify(
      rows.map((row) => row.map(formatCell)),
      { record_delimiter: "windows", quoted_match: /[;\t\r\n]/ },
    );
  }
}
