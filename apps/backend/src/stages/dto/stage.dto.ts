import type { Question } from "@roundbook/domain/stage-answers";
import {
  STAGE_FIELD_TYPES,
  STAGE_KINDS,
  STAGE_TOOL_KINDS,
  type StageFieldType,
  type StageKind,
  type StageToolKind,
} from "@roundbook/domain/stages";
import { PageType } from "../../common/dto/page.dto.ts";
import {
  BooleanType,
  CountType,
  EnumType,
  Field,
  IdType,
  IntegerType,
  ListType,
  NestedListField,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";

export const PercentType = IntegerType(0, 100);

export class QuestionDto implements Question {
  @Field(IdType) id!: string;
  @Field(StringType) label!: string;
  @Field(EnumType(STAGE_FIELD_TYPES)) type!: StageFieldType;
  @Field(ListType(StringType)) options!: string[];
  @Field(BooleanType) required!: boolean;
}

export class StageFieldDto extends QuestionDto {
  @Field(IdType) stageId!: string;
  @Field(CountType) sortOrder!: number;
  @Field(TimestampType) updatedAt!: string;
}

export class StageToolDto {
  @Field(IdType) id!: string;
  @Field(IdType) stageId!: string;
  @Field(StringType) title!: string;
  @Field(EnumType(STAGE_TOOL_KINDS)) kind!: StageToolKind;
  @Field(StringType, { nullable: true }) url!: string | null;
  @Field(ListType(StringType)) checklistItems!: string[];
  @Field(TimestampType) updatedAt!: string;
}

export class StageDto {
  @Field(IdType) id!: string;
  @Field(IdType) companyId!: string;
  @Field(StringType) name!: string;
  @Field(PercentType) percent!: number;
  @Field(CountType) sortOrder!: number;
  @Field(EnumType(STAGE_KINDS)) kind!: StageKind;
  @Field(CountType, { nullable: true }) quietDays!: number | null;
  @Field(TimestampType) updatedAt!: string;
  @NestedListField(StageFieldDto) fields!: StageFieldDto[];
  @NestedListField(StageToolDto) tools!: StageToolDto[];
}

export class StagePageDto extends PageType(StageDto) {}
