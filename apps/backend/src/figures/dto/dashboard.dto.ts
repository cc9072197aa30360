import { IntersectionType } from "@nestjs/swagger";
import {
  BooleanType,
  CountType,
  Field,
  IdType,
  MoneyType,
  NestedListField,
  NumberType,
  StringType,
} from "../../common/fields/index.ts";
import { PeriodDto } from "./figure.dto.ts";
import { StageFigureDto, StagePipelineDto, TargetProgressDto, TrendPointDto } from "./home.dto.ts";

export class PersonDto {
  @Field(IdType) userId!: string;
  @Field(StringType) displayName!: string;
  @Field(BooleanType) active!: boolean;
}

export class PersonVisitsDto extends PersonDto {
  @Field(CountType) visits!: number;
}

export class StageConversionDto extends StageFigureDto {
  @Field(CountType) entered!: number;
  @Field(CountType) converted!: number;
  @Field(NumberType, { nullable: true, description: "0 to 1" }) rate!: number | null;
}

export class StageDaysDto extends StageFigureDto {
  @Field(CountType, { description: "The number of stays that ended in the period" }) count!: number;
  @Field(NumberType, { nullable: true }) averageDays!: number | null;
}

export class LostReasonDto {
  @Field(StringType, { description: "Empty when no reason was given" }) reason!: string;
  @Field(CountType) count!: number;
}

export class DashboardDto extends IntersectionType(PeriodDto, TargetProgressDto) {
  @Field(NumberType, { nullable: true, description: "0 to 1" }) winRate!: number | null;
  @Field(CountType) wonCount!: number;
  @Field(CountType) lostCount!: number;
  @Field(MoneyType) pipeline!: string;
  @Field(MoneyType) weightedPipeline!: string;
  @NestedListField(StagePipelineDto) pipelineByStage!: StagePipelineDto[];

  @NestedListField(TrendPointDto, {
    description: "A custom period of several months in parts; otherwise the last six months",
  })
  wonTrend!: TrendPointDto[];

  @Field(CountType) monthsPerTrendPoint!: number;
  @NestedListField(PersonVisitsDto) visitsBySalesperson!: PersonVisitsDto[];
  @NestedListField(StageConversionDto) stageConversion!: StageConversionDto[];
  @NestedListField(StageDaysDto) stageDays!: StageDaysDto[];
  @NestedListField(LostReasonDto, { description: "The most frequent ones" })
  lostReasons!: LostReasonDto[];
}

export class TeamMemberDto extends IntersectionType(PersonDto, TargetProgressDto) {
  @Field(MoneyType) closingPipeline!: string;
  @Field(CountType) overdueFollowUps!: number;
}

export class TeamTableDto extends PeriodDto {
  @NestedListField(TeamMemberDto) members!: TeamMemberDto[];
}
