import { PageType } from "../../common/dto/page.dto.ts";
import { Field, IdType, StringType, TimestampType } from "../../common/fields/index.ts";

export class ContactDto {
  @Field(IdType) id!: string;
  @Field(IdType) customerId!: string;
  @Field(StringType) name!: string;
  @Field(StringType, { nullable: true }) title!: string | null;
  @Field(StringType, { nullable: true }) phone!: string | null;
  @Field(StringType, { nullable: true }) email!: string | null;
  @Field(TimestampType) updatedAt!: string;
}

export class ContactPageDto extends PageType(ContactDto) {}
