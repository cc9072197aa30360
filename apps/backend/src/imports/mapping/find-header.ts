import { HEADER_SEARCH_ROWS, MAX_IMPORT_COLUMNS } from "@roundbook/domain/imports";
import type { TransferKind } from "@roundbook/domain/transfer";
import { listFilledCells, type SourceRow } from "../reading/cells.ts";
import { proposeFields } from "./map-columns.ts";

/** `score` compares two readings of one file: recognized columns count most, then the width. */
export type HeaderMatch = { row: SourceRow; score: number };

/** Finds the header among a file's first non-empty rows, below any title or export details. */
export function findHeader(
  rows: readonly SourceRow[],
  kind: TransferKind,
): HeaderMatch | undefined {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const cells = row.cells.slice(0, MAX_IMPORT_COLUMNS);
    return {
      row,
      width: listFilledCells(cells).length,
      knownCount: proposeFields(cells, kind).size,
    };
  });
  const widths = candidates.map(({ width }) => width).sort((first, second) => first - second);
  const medianWidth = widths[Math.floor(widths.length / 2)] ?? 0;
  const maxKnownCount = Math.max(...candidates.map(({ knownCount }) => knownCount));

  // One known word is weak evidence, since a data cell or a title can read "Customer" too.
  const header =
    candidates.find(({ knownCount }) => knownCount > 1 && knownCount === maxKnownCount) ??
    candidates.find(({ knownCount }) => knownCount === 1 && medianWidth === 1) ??
    candidates.find(
      ({ width, knownCount }) =>
        width >= medianWidth || (knownCount === 1 && width >= medianWidth - 1),
    );
  return (
    header && {
      row: header.row,
      score: header.knownCount + header.width / (MAX_IMPORT_COLUMNS + 1),
    }
  );
}
