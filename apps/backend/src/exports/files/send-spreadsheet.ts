import { pipeline } from "node:stream/promises";
import { applyDecorators } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { SPREADSHEET_MIME_TYPES, type SpreadsheetFormat } from "@roundbook/domain/transfer";
import type { Response } from "express";
import { OwnTransactions } from "../../access/access.decorators.ts";
import type { OutputBatches } from "./output-cells.ts";

/** `name` is the file's name without its extension. */
export type Spreadsheet = { name: string; format?: SpreadsheetFormat; batches: OutputBatches };

// Below the idle-in-transaction timeout, so a stalled client frees its database connection.
const STALL_TIMEOUT_MS = 45_000;

/** The route writes its own response with sendSpreadsheet. */
export function SendsSpreadsheet(): MethodDecorator {
  const media = { schema: { type: "string", format: "binary" } } as const;
  const content = { [SPREADSHEET_MIME_TYPES.csv]: media, [SPREADSHEET_MIME_TYPES.xlsx]: media };
  return applyDecorators(OwnTransactions(), ApiOkResponse({ content }));
}

export async function sendSpreadsheet(
  response: Response,
  { name, format = "csv", batches }: Spreadsheet,
): Promise<void> {
  const { writeRows } = await (format === "csv"
    ? import("./write-csv.ts")
    : import("./write-workbook.ts"));
  response.attachment(`${name}.${format}`).setTimeout(STALL_TIMEOUT_MS, () => response.destroy());
  try {
    await pipeline(writeRows(batches), response);
  } catch (error) {
    // The client cancelled the download.
    if ((error as NodeJS.ErrnoException).code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
}
