import { IMPORT_FIELD_LABELS, type ImportField } from "@roundbook/domain/import-fields";
import {
  type Encoding,
  ENCODING_LABELS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  MAX_MAPPED_VALUES,
  SOURCE_RULE,
  VALUE_FORMATS,
  type ValueFormat,
} from "@roundbook/domain/imports";
import { TRANSFER_KINDS, type TransferKind } from "@roundbook/domain/transfer";
import {
  BooleanType,
  EnumType,
  Field,
  IdType,
  IntegerType,
  NestedListField,
  TextType,
} from "../../common/fields/index.ts";

const FIELD_NAMES = Object.keys(IMPORT_FIELD_LABELS);
const OwnerType = TextType({ label: "Owner", required: true, maxLength: 36 });

export const ImportFieldType = EnumType(FIELD_NAMES);

export class ColumnChoiceDto {
  @Field(TextType({ label: "Header", required: true, maxLength: 300 })) header!: string;
  @Field(ImportFieldType, { nullable: true, description: "Null skips the column" })
  field!: ImportField | null;
}

export class FormatChoiceDto {
  @Field(ImportFieldType) field!: ImportField;
  @Field(EnumType(VALUE_FORMATS)) format!: ValueFormat;
}

export class ValueChoiceDto {
  @Field(TextType({ label: "Value", required: true, maxLength: 300 })) value!: string;
  @Field(OwnerType, { description: 'A stage id, a user id, or "pool"' }) id!: string;
}

/** Corrections to the proposed mapping. Whatever is absent stays as proposed. */
export class ImportMappingDto {
  @Field(EnumType(Object.keys(ENCODING_LABELS)), { optional: true }) encoding?: Encoding;
  @Field(TextType({ label: "Sheet", maxLength: 300 }), { optional: true }) sheet?: string;
  @Field(IntegerType(1, MAX_IMPORT_ROWS), { optional: true }) headerRow?: number;
  @Field(TextType(SOURCE_RULE), { optional: true }) source?: string;
  @Field(OwnerType, { optional: true }) defaultOwner?: string;
  @Field(BooleanType, { optional: true }) createsCustomers?: boolean;

  @NestedListField(ColumnChoiceDto, { optional: true, maxItems: MAX_IMPORT_COLUMNS })
  columns?: ColumnChoiceDto[];

  @NestedListField(FormatChoiceDto, { optional: true, maxItems: FIELD_NAMES.length })
  formats?: FormatChoiceDto[];

  @NestedListField(ValueChoiceDto, { optional: true, maxItems: MAX_MAPPED_VALUES })
  stages?: ValueChoiceDto[];

  @NestedListField(ValueChoiceDto, { optional: true, maxItems: MAX_MAPPED_VALUES })
  owners?: ValueChoiceDto[];
}

export class UploadRequestDto {
  @Field(
    {
      schema: { type: "string", format: "binary", maxLength: MAX_IMPORT_BYTES },
      validate: () => "Send the file as a multipart file",
    },
    { optional: true, description: "CSV or xlsx" },
  )
  file?: unknown;
}

export class ImportRequestDto extends UploadRequestDto {
  @Field(EnumType(TRANSFER_KINDS)) kind!: TransferKind;
  @Field(IdType, { optional: true, description: "In place of file" }) uploadId?: string;
  @Field(TextType({ label: "File name", maxLength: 300 }), { optional: true }) fileName?: string;
  @Field(BooleanType, { optional: true }) dryRun?: boolean;

  @Field(TextType({ label: "Mapping", maxLength: 400_000 }), {
    optional: true,
    description: "An ImportMappingDto as JSON text",
  })
  mapping?: string;
}
