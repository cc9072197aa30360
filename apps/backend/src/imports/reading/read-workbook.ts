import { HEADER_SEARCH_ROWS, MAX_UNPACKED_BYTES } from "@roundbook/domain/imports";
import { foldText } from "@roundbook/domain/search";
import type { TransferKind } from "@roundbook/domain/transfer";
import { unzipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { ApiError, InvalidFieldsError } from "../../common/api-error.ts";
import { findHeader } from "../mapping/find-header.ts";
import { RECORD_NOUNS } from "../mapping/header-aliases.ts";
import { type Cell, cleanText, isEmptyRow, type SourceRow } from "./cells.ts";

type Sheet = { name: string; values: unknown[][]; topRows: SourceRow[] };

export type WorkbookSheet = {
  sheetNames: string[];
  sheet: string | null;
  rows: Iterable<SourceRow>;
};

const SHEET_NAME_BONUS = 100;

/** Reads only the archive's directory. fflate never unpacks an entry past its declared size. */
function assertUnpackedSize(bytes: Uint8Array): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw new ApiError(
      "too_large",
      "This workbook unpacks to more than 150 MB. Save the sheet as CSV, or split it.",
    );
  }
}

/** Whole numbers keep every digit. Others lose the binary noise past Excel's 15 digits. */
function parseNumber(text: string): Cell {
  return /^\d+$/.test(text) ? text : Number(Number(text).toPrecision(15));
}

function convertCell(value: unknown): Cell {
  if (value instanceof Date) {
    // A workbook's dates have no time zone, and the library returns them as UTC.
    const rounded = new Date(Math.round(value.getTime() / 1000) * 1000);
    return (rounded.toJSON() ?? "#NUM!").replace(/(T00:00:00)?\.000Z$/, "");
  }
  if (typeof value === "string") return cleanText(value);
  if (typeof value === "boolean") return String(value);
  return typeof value === "number" ? value : "";
}

/** The library pads every row to the sheet's width, which would hide cells beyond the header. */
function convertRow(values: unknown[]): Cell[] {
  return values.slice(0, values.findLastIndex((value) => value !== null) + 1).map(convertCell);
}

/** Converts a row at a time, so that no second copy of the sheet is in memory. */
function* convertRows(values: unknown[][]): Generator<SourceRow> {
  for (const [index, rowValues] of values.entries()) {
    yield { number: index + 1, cells: convertRow(rowValues) };
  }
}

function listTopRows(values: unknown[][]): SourceRow[] {
  const topRows: SourceRow[] = [];
  for (const row of convertRows(values)) {
    if (!isEmptyRow(row.cells)) topRows.push(row);
    if (topRows.length === HEADER_SEARCH_ROWS) break;
  }
  return topRows;
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertUnpackedSize(bytes);
    const sheets = await readXlsxFile(bytes, { parseNumber });
    return sheets.map(({ sheet, data }) => ({
      name: cleanText(sheet),
      values: data,
      topRows: listTopRows(data),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new InvalidFieldsError({
      file: "This file is not a readable Excel workbook. Save it again as .xlsx or CSV.",
    });
  }
}

function scoreSheet({ name, topRows }: Sheet, kind: TransferKind): number {
  const singularName = foldText(name).replace(/ies$/, "y").replace(/s$/, "");
  const bonus = RECORD_NOUNS[kind].includes(singularName) ? SHEET_NAME_BONUS : 0;
  return bonus + (findHeader(topRows, kind)?.score ?? 0);
}

/** Without `sheetName`, takes the sheet whose name and header fit `kind` best. */
export async function readWorkbook(
  bytes: Uint8Array,
  kind: TransferKind,
  sheetName: string | undefined,
): Promise<WorkbookSheet> {
  const sheets = (await readSheets(bytes)).filter(({ topRows }) => topRows.length > 0);
  const scores = sheets.map((sheet) => scoreSheet(sheet, kind));
  const sheet = sheetName
    ? sheets.find(({ name }) => name === sheetName)
    : sheets[scores.indexOf(Math.max(...scores))];
  if (sheetName && !sheet) {
    throw new InvalidFieldsError({ sheet: `This workbook has no sheet “${sheetName}” with rows` });
  }
  return {
    sheetNames: sheets.map(({ name }) => name),
    sheet: sheet?.name ?? null,
    rows: convertRows(sheet?.values ?? []),
  };
}
