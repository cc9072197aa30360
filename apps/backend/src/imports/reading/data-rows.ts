import { listFilledCells, type SourceRow } from "./cells.ts";

const TOTALS_LABEL =
  /^(((grand|sub) ?)?(totals?|sum)|summe|gesamt(summe)?|[合総小]計):?( \(.*\))?$/i;
const MAX_FOOTER_ROWS = 10;
const MIN_REPORT_FOOTER_ROWS = 3;

function isTotalsRow({ cells }: SourceRow): boolean {
  const [label = "", ...figures] = listFilledCells(cells);
  return TOTALS_LABEL.test(label) && figures.every((text) => /^[\d.,\s\p{Sc}\\円]+$/u.test(text));
}

/** A report's footer is a block of one-cell lines at the end, after an empty row. */
function findFooterStart(lastRows: SourceRow[]): number {
  const start = lastRows.findLastIndex(({ cells }) => cells.length > 1) + 1;
  const [lastDataRow, firstFooterRow] = [lastRows[start - 1], lastRows[start]];
  const hasGap = lastDataRow && firstFooterRow && firstFooterRow.number > lastDataRow.number + 1;
  return hasGap && lastRows.length - start >= MIN_REPORT_FOOTER_ROWS ? start : lastRows.length;
}

function markFooter(lastRows: SourceRow[]): SourceRow[] {
  const footerStart = findFooterStart(lastRows);
  return lastRows.map((row, index) => {
    if (index >= footerStart) return { ...row, problem: "This looks like a report's footer" };
    if (index === footerStart - 1 && isTotalsRow(row))
      return { ...row, problem: "This looks like a totals row" };
    return row;
  });
}

function findShapeProblem({ cells }: SourceRow, header: SourceRow): string | undefined {
  if (cells.length > header.cells.length) {
    return `This row has ${cells.length} cells, but the header has ${header.cells.length}. Give each column a header, and put text that contains the separator in quotation marks.`;
  }
  const repeatsHeader = header.cells.every((cell, index) => cell === cells[index]);
  return repeatsHeader ? "This row repeats the header" : undefined;
}

/** The rows below `header`. One that is not a record has a `problem`. */
export function* listDataRows(rows: Iterable<SourceRow>, header: SourceRow): Generator<SourceRow> {
  const lastRows: SourceRow[] = [];
  for (const row of rows) {
    if (row.number <= header.number) continue;
    lastRows.push({ ...row, problem: findShapeProblem(row, header) });
    if (lastRows.length > MAX_FOOTER_ROWS) yield* lastRows.splice(0, 1);
  }
  yield* markFooter(lastRows);
}
