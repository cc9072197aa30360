import { IntersectionType, PickType } from "@nestjs/swagger";
import { OPPORTUNITY_FLAGS, type OpportunityFlag } from "@roundbook/domain/opportunities";
import { STAGE_KINDS, type StageKind } from "@roundbook/domain/stages";
import { PageQueryDto, PageType } from "../../common/dto/page.dto.ts";
import {
  CountType,
  EnumType,
  Field,
  IdType,
  MoneyType,
  MonthType,
  NestedListField,
  StringType,
} from "../../common/fields/index.ts";
import { PercentType } from "../../stages/dto/stage.dto.ts";
import { OpportunityCardDto } from "./opportunity.dto.ts";

export class BoardFiltersDto {
  @Field(IdType, { optional: true, description: "Without it, the caller's whole team" })
  ownerId?: string;

  @Field(MonthType, {
    optional: true,
    description:
      "Open columns go by expectedClose. Won and Lost go by closedAt, and default to this month.",
  })
  closeMonth?: string;

  @Field(EnumType(OPPORTUNITY_FLAGS), { optional: true })
  flag?: OpportunityFlag;
}

export class BoardQueryDto extends IntersectionType(
  BoardFiltersDto,
  PickType(PageQueryDto, ["limit"]),
) {}

export class BoardColumnQueryDto extends IntersectionType(BoardFiltersDto, PageQueryDto) {}

export class OpportunityCardPageDto extends PageType(OpportunityCardDto) {}

export class BoardColumnDto extends OpportunityCardPageDto {
  @Field(IdType) stageId!: string;
  @Field(StringType) name!: string;
  @Field(PercentType) percent!: number;
  @Field(EnumType(STAGE_KINDS)) kind!: StageKind;
  @Field(CountType, { description: "Of every match, not only this page" }) count!: number;
  @Field(MoneyType, { description: "Of every match, in the company's currency" }) total!: string;
}

export class BoardDto {
  @NestedListField(BoardColumnDto) columns!: BoardColumnDto[];
}
