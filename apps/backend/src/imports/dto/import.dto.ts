import { IMPORT_STATUSES, type ImportStatus } from "@roundbook/domain/imports";
import { TRANSFER_KINDS, type TransferKind } from "@roundbook/domain/transfer";
import { PageType } from "../../common/dto/page.dto.ts";
import {
  BooleanType,
  CountType,
  EnumType,
  Field,
  IdType,
  ListType,
  NestedListField,
  NumberType,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";

export class ImportProblemDto {
  @Field(CountType, { description: "As a spreadsheet numbers it" }) row!: number;
  @Field(StringType) message!: string;
}

export class ImportNoteDto {
  @Field(StringType) message!: string;
  @Field(CountType, { nullable: true, description: "Null for a note on the whole file" })
  rowCount!: number | null;
}

export class ImportSampleDto {
  @Field(CountType) row!: number;
  @Field(StringType) label!: string;
  @Field(ListType(StringType), { description: "Empty for a new record" }) changedFields!: string[];
}

export class ImportSummaryDto {
  @Field(IdType) id!: string;
  @Field(EnumType(TRANSFER_KINDS)) kind!: TransferKind;
  @Field(StringType) fileName!: string;
  @Field(BooleanType) dryRun!: boolean;
  @Field(StringType) authorName!: string;
  @Field(TimestampType) createdAt!: string;
  @Field(EnumType(IMPORT_STATUSES)) status!: ImportStatus;
  @Field(EnumType(IMPORT_STATUSES), { nullable: true }) undoStatus!: ImportStatus | null;
  @Field(StringType, { nullable: true }) failure!: string | null;
  @Field(NumberType, { description: "From 0 to 1, of the import or its undo" }) progress!: number;
  @Field(CountType) rowCount!: number;
  @Field(CountType) created!: number;
  @Field(CountType) updated!: number;
  @Field(CountType, { description: "unchanged + refused" }) skipped!: number;
  @Field(CountType) unchanged!: number;
  @Field(CountType) refused!: number;
  @Field(CountType, { description: "Missing customers that rows named" }) customersCreated!: number;
  @Field(CountType, { description: "Records that undo removed or restored" }) undone!: number;
  @Field(CountType, { description: "Records that undo left alone" }) kept!: number;
}

export class ImportDto extends ImportSummaryDto {
  @NestedListField(ImportProblemDto, { description: "The first 1,000 refused rows" })
  problems!: ImportProblemDto[];

  @NestedListField(ImportNoteDto) notes!: ImportNoteDto[];
  @NestedListField(ImportSampleDto) samples!: ImportSampleDto[];
}

export class ImportPageDto extends PageType(ImportSummaryDto) {}
