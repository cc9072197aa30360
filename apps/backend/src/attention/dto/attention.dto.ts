import { ATTENTION_REASONS, type AttentionReason } from "@roundbook/domain/attention";
import { PageType } from "../../common/dto/page.dto.ts";
import {
  BooleanType,
  CountType,
  EnumType,
  Field,
  IdType,
  MoneyType,
  NumberType,
  StringType,
} from "../../common/fields/index.ts";

export class AttentionItemDto {
  @Field(IdType, { description: "The opportunity's id, or else the customer's" }) id!: string;
  @Field(EnumType(ATTENTION_REASONS)) reason!: AttentionReason;
  @Field(IdType) customerId!: string;
  @Field(StringType) customerName!: string;
  @Field(BooleanType, { description: "False when only the name of the customer is visible" })
  canPlanVisit!: boolean;
  @Field(StringType, { nullable: true }) customerAddress!: string | null;
  @Field(IdType, { nullable: true }) opportunityId!: string | null;
  @Field(StringType, { nullable: true }) opportunityTitle!: string | null;

  @Field(CountType, {
    description: "Since the last visit, the expected close or the last activity",
  })
  days!: number;

  @Field(CountType, {
    description: "Beyond the visit interval, the expected close or the quiet days",
  })
  daysLate!: number;

  @Field(MoneyType, { description: "Open, in the company's currency" }) openValue!: string;
  @Field(NumberType, { description: "The list is in descending order of priority" })
  priority!: number;
}

export class AttentionPageDto extends PageType(AttentionItemDto) {}
