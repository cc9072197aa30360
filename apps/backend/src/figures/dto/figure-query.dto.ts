import { IntersectionType } from "@nestjs/swagger";
import { NAMED_PERIODS, type NamedPeriod } from "@roundbook/domain/figure-periods";
import {
  FIGURE_NAMES,
  FIGURE_SCOPES,
  type FigureName,
  type FigureScope,
} from "@roundbook/domain/figures";
import { PageQueryDto } from "../../common/dto/page.dto.ts";
import { DateType, EnumType, Field, IdType, TextType } from "../../common/fields/index.ts";

// Not trimmed: the Dashboard cuts a long reason, which can then end in a line break.
const ReasonType = { ...TextType({ label: "Reason", maxLength: 200 }), normalize: undefined };

export class DashboardQueryDto {
  @Field(EnumType(NAMED_PERIODS), {
    optional: true,
    description: "Default: month. Not with from and to",
  })
  period?: NamedPeriod;

  @Field(DateType, { optional: true }) from?: string;
  @Field(DateType, { optional: true, description: "Included in the period" }) to?: string;

  @Field(EnumType(FIGURE_SCOPES), { optional: true, description: "Default: mine" })
  scope?: FigureScope;
}

export class FigureQueryDto extends DashboardQueryDto {
  @Field(EnumType(FIGURE_NAMES)) figure!: FigureName;

  @Field(IdType, { optional: true, description: "One member of the caller's team" })
  userId?: string;

  @Field(IdType, { optional: true, description: "One stage, for figures about opportunities" })
  stageId?: string;

  @Field(ReasonType, {
    optional: true,
    description: "One reason of lostOpportunities; empty for those without a reason",
  })
  reason?: string;
}

export class FigureRowsQueryDto extends IntersectionType(FigureQueryDto, PageQueryDto) {}
