import { Readable } from "node:stream";
import { type Encoding, ENCODING_LABELS, HEADER_SEARCH_ROWS } from "@roundbook/domain/imports";
import type { TransferKind } from "@roundbook/domain/transfer";
import { CsvError, type Options, parse } from "csv-parse";
import { parse as parseSync } from "csv-parse/sync";
import { InvalidFieldsError } from "../../common/api-error.ts";
import { unescapeFormula } from "../../exports/files/formula-escape.ts";
import { findHeader } from "../mapping/find-header.ts";
import { cleanText, isEmptyRow, type SourceRow } from "./cells.ts";

const DELIMITERS = [",", ";", "\t", "|"];
const CHUNK_BYTES = 64 * 1024;

const PARSE_OPTIONS = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1024 * 1024,
} satisfies Options;

function* decodeChunks(bytes: Uint8Array, encoding: Encoding): Generator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      yield decoder.decode(bytes.subarray(start, start + CHUNK_BYTES), { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ERR_ENCODING_INVALID_ENCODED_DATA") throw error;
    throw new InvalidFieldsError({
      encoding: `This file is not ${ENCODING_LABELS[encoding]} text. Choose the encoding it was saved in, or save it again as CSV UTF-8.`,
    });
  }
}

/** Exporters write ="00123" so that Excel keeps the leading zeros. */
function parseCellText(text: string): string {
  return cleanText(/^="([^"]*)"$/.exec(text)?.[1] ?? unescapeFormula(text));
}

function buildRow(record: string[], number: number): SourceRow {
  return { number, cells: record.map((text) => text && parseCellText(text)) };
}

/** The delimiter under which the top of the file has the header with the highest score. */
function chooseDelimiter(sample: string, kind: TransferKind): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    // The sample can end inside a quoted cell.
    const rows = parseSync(sample, {
      ...PARSE_OPTIONS,
      delimiter,
      skip_records_with_error: true,
      to: 2 * HEADER_SEARCH_ROWS,
    })
      .map(buildRow)
      .filter(({ cells }) => !isEmptyRow(cells));
    return findHeader(rows, kind)?.score ?? 0;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export async function* readCsv(
  bytes: Uint8Array,
  kind: TransferKind,
  encoding: Encoding,
): AsyncGenerator<SourceRow> {
  const [sample = ""] = decodeChunks(bytes, encoding);
  const parser = parse({ ...PARSE_OPTIONS, delimiter: chooseDelimiter(sample, kind) });
  Readable.from(decodeChunks(bytes, encoding))
    .on("error", (error) => parser.destroy(error))
    .pipe(parser);
  let rowNumber = 0;
  try {
    for await (const record of parser) yield buildRow(record as string[], ++rowNumber);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InvalidFieldsError({
      file: `Row ${parser.info.records + 1} has a quotation mark that is never closed, or is over 1 MB long`,
    });
  }
}
