import { OPPORTUNITY_RULES } from "@roundbook/domain/opportunities";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import { DateType, Field, IdType, MoneyType, TextType } from "../../common/fields/index.ts";
import { CurrencyType } from "../../companies/dto/currency-rate.dto.ts";

class OpportunityValuesDto {
  @Field(IdType) customerId!: string;
  @Field(TextType(OPPORTUNITY_RULES.title)) title!: string;
  @Field(MoneyType) amount!: string;
  @Field(DateType) expectedClose!: string;

  @Field(CurrencyType, {
    optional: true,
    description: "The company's currency (the default), or one that has a rate",
  })
  currency?: string;
}

export class CreateOpportunityDto extends CreateType(OpportunityValuesDto) {}

export class UpdateOpportunityDto extends PatchType(OpportunityValuesDto) {}
