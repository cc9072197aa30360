import { SEARCH_RULE } from "@roundbook/domain/customers";
import { OPPORTUNITY_STATUSES, type OpportunityStatus } from "@roundbook/domain/opportunities";
import { PageQueryDto } from "../../common/dto/page.dto.ts";
import { EnumType, Field, IdType, TextType } from "../../common/fields/index.ts";

export class ListOpportunitiesDto extends PageQueryDto {
  @Field(IdType, { optional: true, description: "Without it, the list holds the caller's team's" })
  customerId?: string;

  @Field(EnumType(OPPORTUNITY_STATUSES), { optional: true })
  status?: OpportunityStatus;

  @Field(TextType(SEARCH_RULE), {
    optional: true,
    description: "Only those of the customers that this search finds in GET /customers",
  })
  q?: string;
}
