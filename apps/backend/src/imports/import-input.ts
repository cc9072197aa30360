import { getImportFieldLabel, validateMappedFields } from "@roundbook/domain/import-fields";
import type { TransferKind } from "@roundbook/domain/transfer";
import { isObject } from "class-validator";
import { InvalidFieldsError } from "../common/api-error.ts";
import { InputValidationPipe } from "../common/input-validation.pipe.ts";
import { ImportMappingDto } from "./dto/import-request.dto.ts";
import type { ParsedFile } from "./reading/file.worker.ts";

export type ImportInput = { kind: TransferKind; mapping: ImportMappingDto; file: ParsedFile };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A multipart field is text, so the mapping is validated here and not with the request's body. */
export async function parseMapping(text: string | undefined): Promise<ImportMappingDto> {
  const value = parseJson(text || "{}");
  if (!isObject(value)) throw new InvalidFieldsError({ mapping: "Mapping must be a JSON object" });
  const metadata = { type: "body", metatype: ImportMappingDto } as const;
  return (await new InputValidationPipe().transform(value, metadata)) as ImportMappingDto;
}

/** Refuses a file that cannot be imported without a guess. */
export function assertImportable({ kind, mapping, file }: ImportInput): void {
  const message = validateMappedFields(kind, file.columns);
  if (message) throw new InvalidFieldsError({ mapping: message });
  if (file.rowCount === 0)
    throw new InvalidFieldsError({ file: "This file has no rows below its header" });

  for (const { field, row, example, readings } of file.questions) {
    const answer = mapping.formats?.find((choice) => choice.field === field);
    if (readings.some(({ format }) => format === answer?.format)) continue;
    const options = readings.map(({ format, value }) => `${value} (${format})`).join(" or ");
    throw new InvalidFieldsError({
      mapping: `${getImportFieldLabel(kind, field)} “${example}” in row ${row} is ambiguous: it can mean ${options}. Choose the column's format.`,
    });
  }
}
