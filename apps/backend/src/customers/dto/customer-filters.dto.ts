import { IntersectionType } from "@nestjs/swagger";
import {
  CUSTOMER_SORT_LABELS,
  type CustomerSort,
  SEARCH_RULE,
  TAG_RULE,
} from "@roundbook/domain/customers";
import { PageQueryDto } from "../../common/dto/page.dto.ts";
import { BooleanType, EnumType, Field, IdType, TextType } from "../../common/fields/index.ts";

/** Filters combine. A false flag or an empty text filters nothing. */
export class CustomerFiltersDto {
  @Field(TextType(SEARCH_RULE), { optional: true, description: "Name, contact, phone or tax ID" })
  q?: string;

  @Field(IdType, { optional: true }) groupId?: string;
  @Field(IdType, { optional: true }) ownerId?: string;
  @Field(BooleanType, { optional: true }) unowned?: boolean;
  @Field(BooleanType, { optional: true }) watched?: boolean;
  @Field(TextType({ ...TAG_RULE, required: false }), { optional: true }) tag?: string;

  @Field(BooleanType, { optional: true, description: "Past the group's visit interval" })
  visitOverdue?: boolean;
}

export class CustomerListQueryDto extends IntersectionType(CustomerFiltersDto, PageQueryDto) {
  @Field(EnumType(Object.keys(CUSTOMER_SORT_LABELS)), { optional: true }) sort?: CustomerSort;
}
