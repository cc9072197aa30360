import { IMPORT_FIELDS, type ImportField } from "@roundbook/domain/import-fields";
import { foldText } from "@roundbook/domain/search";
import type { TransferKind } from "@roundbook/domain/transfer";
import { InvalidFieldsError } from "../../common/api-error.ts";
import type { ColumnChoiceDto } from "../dto/import-request.dto.ts";
import { type Cell, shortenText } from "../reading/cells.ts";
import type { Layout } from "../values/row.ts";
import { HEADER_ALIASES, RECORD_NOUNS } from "./header-aliases.ts";

const MAX_HEADER_LENGTH = 200;

function compactHeader(header: string): string {
  return foldText(header).replace(/__c$|[^\p{L}\p{N}]/gu, "");
}

/** A header is found as written, or else without its bracketed part: "Amount (EUR)". */
function indexHeaders(cells: readonly Cell[]): Map<string, number> {
  const headers = cells.map((cell) => shortenText(cell, MAX_HEADER_LENGTH));
  const bareHeaders = headers.map((header) => header.replace(/\(.*?\)|\[.*?\]/g, ""));
  const indexesByKey = new Map<string, number>();
  for (const [index, header] of [...headers.entries(), ...bareHeaders.entries()]) {
    const key = compactHeader(header);
    if (!indexesByKey.has(key)) indexesByKey.set(key, index);
  }
  return indexesByKey;
}

/** The field of each recognized column index. A field's columns are in the order of joining. */
export function proposeFields(
  cells: readonly Cell[],
  kind: TransferKind,
): Map<number, ImportField> {
  const indexesByKey = indexHeaders(cells);
  const prefixes = [...RECORD_NOUNS[kind], ""];
  const fieldsByIndex = new Map<number, ImportField>();
  for (const [field, parts] of Object.entries(HEADER_ALIASES[kind])) {
    for (const aliases of parts) {
      const index = aliases
        .replaceAll(" ", "")
        .split(",")
        .flatMap((alias) => prefixes.map((prefix) => indexesByKey.get(prefix + alias)))
        .find((candidate) => candidate !== undefined && !fieldsByIndex.has(candidate));
      if (index !== undefined) fieldsByIndex.set(index, field as ImportField);
    }
  }
  return fieldsByIndex;
}

/** Gives every column a distinct name, by which a mapping can refer to it. */
function buildColumnNames(cells: readonly Cell[]): string[] {
  const headers = cells.map((cell) => shortenText(cell, MAX_HEADER_LENGTH));
  return headers.map((header, index) => {
    if (!header) return `Column ${index + 1}`;
    return headers.indexOf(header) < index ? `${header} (column ${index + 1})` : header;
  });
}

/** The proposal with `choices` applied. A chosen field loses the columns that were proposed for it. */
export function mapColumns(
  cells: readonly Cell[],
  kind: TransferKind,
  choices: readonly ColumnChoiceDto[] = [],
): ColumnChoiceDto[] {
  const headers = buildColumnNames(cells);
  for (const { header, field } of choices) {
    if (!headers.includes(header))
      throw new InvalidFieldsError({ mapping: `This file has no column “${header}”` });
    if (field && !IMPORT_FIELDS[kind].includes(field)) {
      throw new InvalidFieldsError({ mapping: `A file of ${kind} has no field “${field}”` });
    }
  }

  const proposal = proposeFields(cells, kind);
  return headers.map((header, index) => {
    const field = proposal.get(index) ?? null;
    const isReplaced = choices.some((choice) => choice.field === field);
    return (
      choices.find((choice) => choice.header === header) ?? {
        header,
        field: isReplaced ? null : field,
      }
    );
  });
}

/** Recognized parts join in their natural order, such as first name first; others in file order. */
export function buildLayout(columns: readonly ColumnChoiceDto[], kind: TransferKind): Layout {
  const naturalOrder = [
    ...proposeFields(
      columns.map(({ header }) => header),
      kind,
    ).keys(),
  ];
  const layout: Layout = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const indexes = columns.flatMap((column, index) => (column.field === field ? [index] : []));
    const recognized = naturalOrder.filter((index) => indexes.includes(index));
    if (indexes.length > 0)
      layout[field] = recognized.length === indexes.length ? recognized : indexes;
  }
  return layout;
}
