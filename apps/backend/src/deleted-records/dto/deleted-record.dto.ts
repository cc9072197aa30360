import { SEARCH_RULE } from "@roundbook/domain/customers";
import { PageQueryDto, PageType } from "../../common/dto/page.dto.ts";
import {
  Field,
  IdType,
  MoneyType,
  StringType,
  TextType,
  TimestampType,
} from "../../common/fields/index.ts";

export class DeletedRecordsQueryDto extends PageQueryDto {
  @Field(TextType(SEARCH_RULE), { optional: true }) q?: string;
}

export class DeletedCustomerDto {
  @Field(IdType) id!: string;
  @Field(StringType) name!: string;
  @Field(StringType, { nullable: true }) address!: string | null;
  @Field(StringType, { nullable: true }) ownerName!: string | null;
  @Field(TimestampType) deletedAt!: string;
}

export class DeletedOpportunityDto {
  @Field(IdType) id!: string;
  @Field(StringType) title!: string;
  @Field(StringType) customerName!: string;
  @Field(StringType) ownerName!: string;
  @Field(MoneyType) amount!: string;
  @Field(StringType) currency!: string;
  @Field(TimestampType) deletedAt!: string;
}

export class DeletedCustomerPageDto extends PageType(DeletedCustomerDto) {}

export class DeletedOpportunityPageDto extends PageType(DeletedOpportunityDto) {}
