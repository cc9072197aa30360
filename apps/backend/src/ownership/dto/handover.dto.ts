import { PageType } from "../../common/dto/page.dto.ts";
import { Field, IdType, StringType, TimestampType } from "../../common/fields/index.ts";

export class HandoverDto {
  @Field(IdType) id!: string;
  @Field(IdType) customerId!: string;
  @Field(IdType, { nullable: true }) fromUserId!: string | null;
  @Field(StringType, { nullable: true }) fromUserName!: string | null;
  @Field(IdType) toUserId!: string;
  @Field(StringType) toUserName!: string;
  @Field(IdType) byUserId!: string;
  @Field(StringType) byUserName!: string;
  @Field(StringType) note!: string;
  @Field(TimestampType) createdAt!: string;

  @Field(TimestampType, { nullable: true, description: "When the new owner read the briefing" })
  readAt!: string | null;
}

export class HandoverPageDto extends PageType(HandoverDto) {}
