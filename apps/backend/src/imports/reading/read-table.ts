import {
  getMaxImportRows,
  HEADER_SEARCH_ROWS,
  MAX_IMPORT_COLUMNS,
} from "@roundbook/domain/imports";
import { MAX_WORKBOOK_ROWS, type TransferKind } from "@roundbook/domain/transfer";
import { ApiError, InvalidFieldsError } from "../../common/api-error.ts";
import type { ImportMappingDto } from "../dto/import-request.dto.ts";
import { findHeader } from "../mapping/find-header.ts";
import { isEmptyRow, type SourceRow } from "./cells.ts";
import { listDataRows } from "./data-rows.ts";
import { readCsv } from "./read-csv.ts";
import { packRows, type RowBatch, unpackRows } from "./row-batches.ts";

export type FileTask = { bytes: Uint8Array; kind: TransferKind; mapping: ImportMappingDto };

type SheetChoice = { sheetNames: string[]; sheet: string | null };
type Rows = AsyncIterable<SourceRow> | Iterable<SourceRow>;

export type Table = SheetChoice & {
  header: SourceRow;
  topRows: SourceRow[];
  rowCount: number;
  batches: RowBatch[];
};

const ZIP_SIGNATURE = "504b0304";
const COMPOUND_FILE_SIGNATURE = "d0cf11e0";

async function openSheet({
  bytes,
  kind,
  mapping,
}: FileTask): Promise<SheetChoice & { rows: Rows }> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString("hex");
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new InvalidFieldsError({
      file: "This is an old .xls workbook, or one with a password. Save it as .xlsx or CSV, without a password.",
    });
  }
  if (signature === ZIP_SIGNATURE) {
    const { readWorkbook } = await import("./read-workbook.ts");
    return readWorkbook(bytes, kind, mapping.sheet);
  }
  return { sheetNames: [], sheet: null, rows: readCsv(bytes, kind, mapping.encoding ?? "utf-8") };
}

function buildRowLimitError(maxRowCount: number): ApiError {
  return new ApiError(
    "too_large",
    `A file can have at most ${maxRowCount.toLocaleString("en-US")} rows. Split it into smaller files.`,
  );
}

export async function readTable(task: FileTask): Promise<Table> {
  const { rows, ...sheetChoice } = await openSheet(task);
  const maxRowCount = getMaxImportRows(task.kind);
  const topRows: SourceRow[] = [];
  let filledRowCount = 0;

  async function* listFilledRows(): AsyncGenerator<SourceRow> {
    for await (const row of rows) {
      if (filledRowCount > maxRowCount + HEADER_SEARCH_ROWS || row.number > MAX_WORKBOOK_ROWS) {
        throw buildRowLimitError(maxRowCount);
      }
      if (isEmptyRow(row.cells)) continue;
      if (++filledRowCount <= HEADER_SEARCH_ROWS) topRows.push(row);
      yield row;
    }
  }
  const allRows = await packRows(listFilledRows());
  if (filledRowCount === 0) throw new InvalidFieldsError({ file: "This file is empty" });

  const { headerRow } = task.mapping;
  const header = headerRow
    ? topRows.find(({ number }) => number === headerRow)
    : findHeader(topRows, task.kind)?.row;
  if (!header) throw new InvalidFieldsError({ headerRow: `Row ${headerRow} cannot be the header` });
  if (header.cells.length > MAX_IMPORT_COLUMNS) {
    throw new ApiError("too_large", `A file can have at most ${MAX_IMPORT_COLUMNS} columns`);
  }

  const rowCount = filledRowCount - topRows.indexOf(header) - 1;
  if (rowCount > maxRowCount) throw buildRowLimitError(maxRowCount);
  const batches = await packRows(listDataRows(unpackRows(allRows), header));
  return { ...sheetChoice, header, topRows, rowCount, batches };
}
