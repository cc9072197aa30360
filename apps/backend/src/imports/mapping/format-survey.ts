import type { ImportField } from "@roundbook/domain/import-fields";
import type { ValueFormat } from "@roundbook/domain/imports";
import type { FormatChoiceDto } from "../dto/import-request.dto.ts";
import type { FormatQuestionDto, ReadingDto } from "../dto/inspection.dto.ts";
import type { Cell } from "../reading/cells.ts";
import { DATE_FORMATS, parseDate } from "../values/dates.ts";
import { NUMBER_FORMATS, parseQuantity } from "../values/quantities.ts";
import type { Row } from "../values/row.ts";

type Parser = (cell: Cell, format: ValueFormat) => string | undefined;

/** Learns from a field's values which of two formats it uses. */
class FormatSurvey {
  private readonly provenFormats = new Set<ValueFormat>();
  private ambiguity: FormatQuestionDto | undefined;

  constructor(
    private readonly field: ImportField,
    private readonly formats: readonly ValueFormat[],
    private readonly parse: Parser,
  ) {}

  examineRow(row: Row): void {
    const cell = row.getCell(this.field);
    if (cell === undefined) return;
    const readings = this.formats.flatMap((format): ReadingDto[] => {
      const value = this.parse(cell, format);
      return value ? [{ format, value }] : [];
    });
    const [first, second] = readings;
    if (first && !second) this.provenFormats.add(first.format);
    if (first && second && first.value !== second.value) {
      this.ambiguity ??= {
        field: this.field,
        row: row.source.number,
        example: String(cell),
        readings,
      };
    }
  }

  getSettledFormat(): FormatChoiceDto | undefined {
    const [format, otherFormat] = this.provenFormats;
    return format && !otherFormat ? { field: this.field, format } : undefined;
  }

  getQuestion(): FormatQuestionDto | undefined {
    return this.getSettledFormat() ? undefined : this.ambiguity;
  }
}

export function createFormatSurveys(): FormatSurvey[] {
  const dateFields: ImportField[] = ["expectedClose", "closedAt", "visitedAt"];
  const numberFields: ImportField[] = ["amount", "closedRate"];
  return [
    ...dateFields.map(
      (field) =>
        new FormatSurvey(field, DATE_FORMATS, (cell, format) => parseDate(cell, format)?.date),
    ),
    ...numberFields.map(
      (field) =>
        new FormatSurvey(
          field,
          NUMBER_FORMATS,
          (cell, format) => parseQuantity(cell, format)?.decimal,
        ),
    ),
  ];
}
