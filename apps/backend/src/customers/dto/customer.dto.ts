import { PageType } from "../../common/dto/page.dto.ts";
import {
  BooleanType,
  DateType,
  Field,
  IdType,
  ListType,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";

export class CustomerDto {
  @Field(IdType) id!: string;
  @Field(IdType) companyId!: string;
  @Field(StringType) name!: string;
  @Field(IdType, { nullable: true }) groupId!: string | null;
  @Field(StringType, { nullable: true }) groupName!: string | null;
  @Field(IdType, { nullable: true }) ownerId!: string | null;
  @Field(StringType, { nullable: true }) ownerName!: string | null;
  @Field(StringType, { nullable: true }) phone!: string | null;
  @Field(StringType, { nullable: true }) address!: string | null;
  @Field(StringType, { nullable: true }) taxId!: string | null;
  @Field(ListType(StringType)) tags!: string[];
  @Field(StringType) keyNotes!: string;
  @Field(TimestampType, { nullable: true }) lastVisitAt!: string | null;

  @Field(DateType, { nullable: true, description: "The last day of the group's visit interval" })
  visitDueOn!: string | null;

  @Field(BooleanType, { description: "The caller watches this customer" }) watched!: boolean;
  @Field(BooleanType, { description: "The caller may edit and delete it" }) canEdit!: boolean;
  @Field(TimestampType) createdAt!: string;
  @Field(TimestampType) updatedAt!: string;
}

export class CustomerPageDto extends PageType(CustomerDto) {}
