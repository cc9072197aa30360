import type { ImportField } from "@roundbook/domain/import-fields";
import { MAX_MAPPED_VALUES } from "@roundbook/domain/imports";
import type { FormatChoiceDto } from "../dto/import-request.dto.ts";
import type { FormatQuestionDto, ValueCountDto } from "../dto/inspection.dto.ts";
import { shortenText, type SourceRow } from "../reading/cells.ts";
import { type Layout, Row } from "../values/row.ts";
import { createFormatSurveys } from "./format-survey.ts";

const SAMPLE_COUNT = 3;

export type RowSurvey = {
  samplesByColumn: string[][];
  /** The formats that the columns' own values settle. */
  formats: FormatChoiceDto[];
  questions: FormatQuestionDto[];
  stages: ValueCountDto[];
  owners: ValueCountDto[];
};

function countValue(counts: Map<string, number>, row: Row, field: ImportField): void {
  const value = row.getChoice(field);
  if (value && (counts.has(value) || counts.size < MAX_MAPPED_VALUES)) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
}

function sortCounts(counts: Map<string, number>): ValueCountDto[] {
  return [...counts]
    .map(([value, rowCount]) => ({ value, rowCount }))
    .sort((first, second) => second.rowCount - first.rowCount);
}

function collectSamples(samplesByColumn: string[][], { cells }: SourceRow): void {
  cells.forEach((cell, index) => {
    const samples = (samplesByColumn[index] ??= []);
    if (cell !== "" && samples.length < SAMPLE_COUNT) samples.push(shortenText(cell));
  });
}

export function surveyRows(rows: Iterable<SourceRow>, layout: Layout): RowSurvey {
  const samplesByColumn: string[][] = [];
  const formatSurveys = createFormatSurveys();
  const stageCounts = new Map<string, number>();
  const ownerCounts = new Map<string, number>();

  for (const sourceRow of rows) {
    if (sourceRow.problem) continue;
    const row = new Row(sourceRow, layout);
    collectSamples(samplesByColumn, sourceRow);
    countValue(stageCounts, row, "stage");
    countValue(ownerCounts, row, "owner");
    for (const survey of formatSurveys) survey.examineRow(row);
  }
  return {
    samplesByColumn: samplesByColumn.map((samples) => [...new Set(samples)]),
    formats: formatSurveys.flatMap((survey) => survey.getSettledFormat() ?? []),
    questions: formatSurveys.flatMap((survey) => survey.getQuestion() ?? []),
    stages: sortCounts(stageCounts),
    owners: sortCounts(ownerCounts),
  };
}
