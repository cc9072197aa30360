import type { ImportField } from "@roundbook/domain/import-fields";
import { VALUE_FORMATS, type ValueFormat } from "@roundbook/domain/imports";
import {
  CountType,
  EnumType,
  Field,
  IdType,
  ListType,
  NestedListField,
  StringType,
} from "../../common/fields/index.ts";
import { ColumnChoiceDto, ImportFieldType } from "./import-request.dto.ts";

export class UploadDto {
  @Field(IdType) id!: string;
}

export class InspectedColumnDto extends ColumnChoiceDto {
  @Field(ListType(StringType)) samples!: string[];
}

export class TopRowDto {
  @Field(CountType) row!: number;
  @Field(StringType) text!: string;
}

export class ReadingDto {
  @Field(EnumType(VALUE_FORMATS)) format!: ValueFormat;
  @Field(StringType, { description: "The example as a date or a decimal" }) value!: string;
}

/** A column whose values can be read in two ways. */
export class FormatQuestionDto {
  @Field(ImportFieldType) field!: ImportField;
  @Field(CountType) row!: number;
  @Field(StringType) example!: string;
  @NestedListField(ReadingDto) readings!: ReadingDto[];
}

export class ValueCountDto {
  @Field(StringType) value!: string;
  @Field(CountType) rowCount!: number;
}

export class InspectionDto {
  @Field(ListType(StringType), { description: "Empty for a CSV file" }) sheetNames!: string[];
  @Field(StringType, { nullable: true }) sheet!: string | null;
  @Field(CountType) headerRow!: number;
  @NestedListField(TopRowDto, { description: "Candidates for headerRow" }) topRows!: TopRowDto[];
  @Field(CountType) rowCount!: number;
  @Field(StringType) source!: string;
  @NestedListField(InspectedColumnDto) columns!: InspectedColumnDto[];
  @NestedListField(FormatQuestionDto) questions!: FormatQuestionDto[];
  @NestedListField(ValueCountDto) unknownStages!: ValueCountDto[];
  @NestedListField(ValueCountDto) unknownOwners!: ValueCountDto[];
}
