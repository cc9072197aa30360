import {
  CountType,
  Field,
  IdType,
  IntegerType,
  MoneyType,
  NestedField,
  NestedListField,
  NumberType,
  StringType,
} from "../../common/fields/index.ts";
import { PeriodDto } from "./figure.dto.ts";

export class StageFigureDto {
  @Field(IdType) stageId!: string;
  @Field(StringType) name!: string;
}

export class StagePipelineDto extends StageFigureDto {
  @Field(IntegerType(0, 100)) percent!: number;
  @Field(CountType) count!: number;
  @Field(MoneyType) value!: string;
}

export class TrendPointDto extends PeriodDto {
  @Field(MoneyType) value!: string;
}

/** What was achieved in a period, beside its targets. A target that is not set is null. */
export class TargetProgressDto {
  @Field(MoneyType) wonValue!: string;
  @Field(MoneyType, { nullable: true }) wonTarget!: string | null;
  @Field(CountType) visits!: number;
  @Field(NumberType, { nullable: true }) visitTarget!: number | null;
}

export class HomeDto {
  @Field(CountType) openOpportunities!: number;
  @Field(MoneyType) weightedPipeline!: string;
  @Field(CountType) visitsThisWeek!: number;
  @Field(CountType) overdueFollowUps!: number;
  @NestedField(PeriodDto) week!: PeriodDto;
  @NestedListField(StagePipelineDto) pipelineByStage!: StagePipelineDto[];
  @NestedListField(TrendPointDto) wonByMonth!: TrendPointDto[];
  @NestedField(TargetProgressDto) thisMonth!: TargetProgressDto;
}
