import { STAGE_KINDS, type StageKind } from "@roundbook/domain/stages";
import { PageType } from "../../common/dto/page.dto.ts";
import {
  BooleanType,
  CountType,
  DateType,
  EnumType,
  Field,
  IdType,
  MoneyType,
  NestedListField,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";
import { PercentType } from "../../stages/dto/stage.dto.ts";

export class OpportunityCardDto {
  @Field(IdType) id!: string;
  @Field(IdType) customerId!: string;
  @Field(StringType) customerName!: string;
  @Field(IdType) ownerId!: string;
  @Field(StringType) ownerName!: string;
  @Field(StringType) title!: string;
  @Field(MoneyType) amount!: string;
  @Field(StringType) currency!: string;
  @Field(IdType) stageId!: string;
  @Field(DateType) expectedClose!: string;
  @Field(TimestampType, { nullable: true }) closedAt!: string | null;
  @Field(TimestampType) updatedAt!: string;

  @Field(CountType, {
    nullable: true,
    description: "Days since the last stage move or visit; null unless the opportunity is quiet",
  })
  quietDays!: number | null;
}

export class ChecklistTickDto {
  @Field(IdType) toolId!: string;
  @Field(StringType) item!: string;
  @Field(IdType) userId!: string;
  @Field(StringType) userName!: string;
  @Field(TimestampType) createdAt!: string;
}

export class OpportunityDto extends OpportunityCardDto {
  @Field(IdType) companyId!: string;
  @Field(StringType) stageName!: string;
  @Field(PercentType) stagePercent!: number;
  @Field(EnumType(STAGE_KINDS)) stageKind!: StageKind;
  @Field(StringType, { nullable: true }) lostReason!: string | null;
  @Field(TimestampType) createdAt!: string;
  @Field(BooleanType) canEdit!: boolean;
  @Field(BooleanType) canOpenCustomer!: boolean;
  @NestedListField(ChecklistTickDto) ticks!: ChecklistTickDto[];
}

export class OpportunityPageDto extends PageType(OpportunityDto) {}
