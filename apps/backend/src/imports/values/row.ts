import { IMPORT_FIELD_LABELS, type ImportField } from "@roundbook/domain/import-fields";
import type { ValueFormat } from "@roundbook/domain/imports";
import { type TextRule, validateText } from "@roundbook/domain/text-rules";
import type { FormatChoiceDto } from "../dto/import-request.dto.ts";
import { normalizeSourceId } from "../mapping/sources.ts";
import { type Cell, shortenText, type SourceRow } from "../reading/cells.ts";
import { DATE_FORMATS, type ParsedDate, parseDate } from "./dates.ts";
import { NUMBER_FORMATS, parseQuantity, type Quantity } from "./quantities.ts";
import { refuseRow } from "./row-error.ts";
import { combineTexts, findCorruption, isEmptyCell } from "./texts.ts";

/** The column indexes of each mapped field. */
export type Layout = Partial<Record<ImportField, number[]>>;

const MAX_SOURCE_ID_LENGTH = 200;
const MAX_CHOICE_LENGTH = 200;
const REPLACEMENT_CHARACTER = "\ufffd";

/** A row's values by field. A getter returns undefined for an empty cell, and refuses a bad one. */
export class Row {
  /** Defaults that were applied, for the preview. */
  readonly notes = new Set<string>();

  constructor(
    readonly source: SourceRow,
    private readonly layout: Layout,
    private readonly formats: readonly FormatChoiceDto[] = [],
  ) {}

  getCell(field: ImportField): Cell | undefined {
    return this.listCells(field)[0];
  }

  /** The name of a stage, a user or another item of a list, as a mapping refers to it. */
  getChoice(field: ImportField): string | undefined {
    const cell = this.getCell(field);
    return cell === undefined ? undefined : shortenText(cell, MAX_CHOICE_LENGTH);
  }

  getText(field: ImportField, rule?: TextRule): string | undefined {
    const cells = this.listCells(field);
    if (cells.length === 0) return undefined;
    const text = combineTexts(field, cells.map(String));
    if (text.includes(REPLACEMENT_CHARACTER)) {
      const label = IMPORT_FIELD_LABELS[field];
      this.notes.add(`${label}: some characters were already lost in the file, and show as \ufffd`);
    }
    const problem = findCorruption(field, text) ?? (rule && validateText(rule, text));
    return problem ? refuseRow(problem) : text;
  }

  getSourceId(field: "id" | "customerId"): string | undefined {
    const id = this.getText(field, {
      label: IMPORT_FIELD_LABELS[field],
      maxLength: MAX_SOURCE_ID_LENGTH,
    });
    return id && normalizeSourceId(id);
  }

  getDate(field: ImportField): ParsedDate | undefined {
    return this.parseCell(field, DATE_FORMATS, parseDate, "a date");
  }

  getQuantity(field: ImportField): Quantity | undefined {
    return this.parseCell(field, NUMBER_FORMATS, parseQuantity, "a number");
  }

  private listCells(field: ImportField): Cell[] {
    return (this.layout[field] ?? [])
      .map((index) => this.source.cells[index] ?? "")
      .filter((cell) => !isEmptyCell(field, cell));
  }

  /** The field's format decides between two readings. A cell with one reading needs no format. */
  private parseCell<Value>(
    field: ImportField,
    formats: readonly ValueFormat[],
    parse: (cell: Cell, format: ValueFormat) => Value | undefined,
    expected: string,
  ): Value | undefined {
    const cell = this.getCell(field);
    if (cell === undefined) return undefined;
    const chosen = this.formats
      .filter((choice) => choice.field === field)
      .map(({ format }) => format);
    for (const format of [...chosen, ...formats]) {
      const value = parse(cell, format);
      if (value) return value;
    }
    return refuseRow(`${IMPORT_FIELD_LABELS[field]} “${shortenText(cell)}” is not ${expected}`);
  }
}
