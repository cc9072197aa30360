import type { ErrorBody } from "@roundbook/domain/errors";
import { ApiError } from "../../common/api-error.ts";
import type { InspectionDto } from "../dto/inspection.dto.ts";
import { buildLayout, mapColumns } from "../mapping/map-columns.ts";
import { type RowSurvey, surveyRows } from "../mapping/survey-rows.ts";
import { detectSource } from "../mapping/sources.ts";
import type { Layout } from "../values/row.ts";
import { listFilledCells, shortenText } from "./cells.ts";
import { type FileTask, readTable } from "./read-table.ts";
import { type RowBatch, unpackRows } from "./row-batches.ts";

/** All that can be learned from a file without the database. */
export type ParsedFile = Omit<InspectionDto, "unknownStages" | "unknownOwners"> &
  Pick<RowSurvey, "formats" | "stages" | "owners"> & { layout: Layout; batches: RowBatch[] };

/** A thrown error would lose its class and fields on the way to the main thread. */
export type FileResult = { file: ParsedFile } | { refusal: ErrorBody };

async function parseFile(task: FileTask): Promise<ParsedFile> {
  const { header, topRows, ...table } = await readTable(task);
  const columns = mapColumns(header.cells, task.kind, task.mapping.columns);
  const layout = buildLayout(columns, task.kind);
  const { samplesByColumn, ...survey } = surveyRows(unpackRows(table.batches), layout);
  const sampledColumns = columns.map((column, index) => ({
    ...column,
    samples: samplesByColumn[index] ?? [],
  }));
  return {
    ...table,
    ...survey,
    layout,
    headerRow: header.number,
    topRows: topRows.map(({ number, cells }) => ({
      row: number,
      text: shortenText(listFilledCells(cells).join(", ")),
    })),
    columns: sampledColumns,
    source: task.mapping.source ?? detectSource(sampledColumns),
  };
}

export default async function runFileTask(task: FileTask): Promise<FileResult> {
  try {
    return { file: await parseFile(task) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message, fields: error.fields } };
  }
}
