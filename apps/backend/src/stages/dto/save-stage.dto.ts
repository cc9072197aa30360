import { STAGE_LIMITS, STAGE_RULES } from "@roundbook/domain/stages";
import { CreateType, PatchType, VersionDto } from "../../common/dto/write.dto.ts";
import {
  Field,
  IdType,
  IntegerType,
  NestedListField,
  TextType,
} from "../../common/fields/index.ts";
import { PercentType } from "./stage.dto.ts";

class StageValuesDto {
  @Field(TextType(STAGE_RULES.name)) name!: string;
  @Field(PercentType, { label: "Percentage" }) percent!: number;

  @Field(IntegerType(1, STAGE_LIMITS.quietDays), {
    optional: true,
    nullable: true,
    description: "An opportunity is quiet after this many days with no stage move and no visit",
  })
  quietDays?: number | null;
}

export class CreateStageDto extends CreateType(StageValuesDto) {}

export class UpdateStageDto extends PatchType(StageValuesDto) {}

class StagePositionDto extends VersionDto {
  @Field(IdType) id!: string;
  @Field(PercentType, { label: "Percentage" }) percent!: number;
}

export class ReorderStagesDto {
  @NestedListField(StagePositionDto, {
    maxItems: STAGE_LIMITS.openStages,
    description: "Every open stage in its new order, with its percentage in that order",
  })
  stages!: StagePositionDto[];
}

export class RemoveStageQueryDto {
  @Field(IdType, { optional: true, description: "The open stage that receives its opportunities" })
  targetStageId?: string;
}
