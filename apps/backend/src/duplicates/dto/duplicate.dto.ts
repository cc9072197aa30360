import { CUSTOMER_RULES } from "@roundbook/domain/customers";
import { MATCH_FIELDS, type MatchField, MAX_MATCH_COUNT } from "@roundbook/domain/duplicates";
import { PageType } from "../../common/dto/page.dto.ts";
import {
  EnumType,
  Field,
  IdType,
  ListType,
  NestedField,
  NestedListField,
  TextType,
} from "../../common/fields/index.ts";
import { CustomerDto } from "../../customers/dto/customer.dto.ts";

const MatchFieldsType = ListType(EnumType(MATCH_FIELDS));

export class MatchQueryDto {
  @Field(TextType({ ...CUSTOMER_RULES.name, required: false }), { optional: true }) name?: string;
  @Field(TextType(CUSTOMER_RULES.phone), { optional: true }) phone?: string;
  @Field(TextType(CUSTOMER_RULES.taxId), { optional: true }) taxId?: string;

  @Field(IdType, { optional: true, description: "The customer that is being edited" })
  excludedId?: string;
}

export class CustomerMatchDto extends CustomerDto {
  @Field(MatchFieldsType) matchedFields!: MatchField[];
}

export class CustomerMatchesDto {
  @NestedListField(CustomerMatchDto, { maxItems: MAX_MATCH_COUNT }) matches!: CustomerMatchDto[];
}

export class DuplicatePairDto {
  @Field(IdType, { description: "The id of the newer customer" }) id!: string;
  @NestedField(CustomerDto) older!: CustomerDto;
  @NestedField(CustomerDto) newer!: CustomerDto;
  @Field(MatchFieldsType) matchedFields!: MatchField[];
}

export class DuplicatePairPageDto extends PageType(DuplicatePairDto) {}
