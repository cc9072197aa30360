import { PageType } from "../../common/dto/page.dto.ts";
import {
  CountType,
  DateType,
  Field,
  IdType,
  MoneyType,
  NumberType,
  StringType,
} from "../../common/fields/index.ts";

export class PeriodDto {
  @Field(DateType) from!: string;
  @Field(DateType) to!: string;
}

export class FigureSummaryDto extends PeriodDto {
  @Field(StringType) definition!: string;
  @Field(StringType, { nullable: true, description: "Names the query's userId" }) personName!:
    string | null;
  @Field(StringType, { nullable: true, description: "Names the query's stageId" }) stageName!:
    string | null;
  @Field(CountType, { description: "The number of rows" }) count!: number;
  @Field(MoneyType, { description: "The sum of the rows' values, rounded once" }) total!: string;
  @Field(NumberType, { nullable: true, description: "The mean of the rows' values" }) mean!:
    number | null;
}

export class FigureRowDto {
  @Field(StringType, { description: "Unique in this list; not the id of a record" }) id!: string;
  @Field(StringType, { description: "The row's unrounded part of the figure, as a decimal" })
  value!: string;
  @Field(DateType, { description: "In the company's time zone" }) date!: string;
  @Field(StringType, { description: "The person for whom the row counts" }) personName!: string;

  @Field(StringType, {
    nullable: true,
    description: "An opportunity's title, a visit's summary or a next step. Null when hidden",
  })
  text!: string | null;

  @Field(IdType, { nullable: true }) opportunityId!: string | null;
  @Field(IdType, { nullable: true, description: "Set when the caller can open the customer" })
  customerId!: string | null;
  @Field(StringType, { nullable: true }) customerName!: string | null;
  @Field(StringType, { nullable: true, description: "The opportunity's current stage" })
  stageName!: string | null;
  @Field(MoneyType, { nullable: true, description: "In the opportunity's own currency" })
  amount!: string | null;
  @Field(StringType, { nullable: true }) currency!: string | null;
  @Field(StringType, { nullable: true }) lostReason!: string | null;
}

export class FigureRowPageDto extends PageType(FigureRowDto) {}
