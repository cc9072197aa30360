import { STAGE_MOVE_KINDS, type StageMoveKind } from "@roundbook/domain/opportunities";
import type { Answers } from "@roundbook/domain/stage-answers";
import { PageType } from "../../common/dto/page.dto.ts";
import {
  EnumType,
  Field,
  IdType,
  NestedField,
  NestedListField,
  RecordType,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";
import { QuestionDto } from "../../stages/dto/stage.dto.ts";

export class StageReportDto {
  @Field(IdType) id!: string;
  @Field(IdType) opportunityId!: string;
  @Field(IdType) stageId!: string;
  @Field(IdType) authorId!: string;
  @Field(TimestampType) createdAt!: string;
  @NestedListField(QuestionDto, { description: "The form as it was answered" })
  fields!: QuestionDto[];
  @Field(RecordType, { description: "Keyed by field id" }) answers!: Answers;
}

export class StageMoveDto {
  @Field(IdType) id!: string;
  @Field(EnumType(STAGE_MOVE_KINDS)) kind!: StageMoveKind;
  @Field(IdType, { nullable: true }) fromStageId!: string | null;
  @Field(StringType, { nullable: true }) fromStageName!: string | null;
  @Field(IdType) toStageId!: string;
  @Field(StringType) toStageName!: string;
  @Field(IdType) byUserId!: string;
  @Field(StringType) byUserName!: string;
  @Field(StringType, { nullable: true }) reason!: string | null;
  @Field(TimestampType) createdAt!: string;
  @NestedField(StageReportDto, { nullable: true }) report!: StageReportDto | null;
}

export class StageMovePageDto extends PageType(StageMoveDto) {}
