import type { IsoDate } from "@roundbook/domain/dates";
import { PageType } from "../../common/dto/page.dto.ts";
import { DateType, Field, IdType, StringType, TimestampType } from "../../common/fields/index.ts";

export class FollowUpDto {
  @Field(IdType, { description: "The id of its work log" }) id!: string;
  @Field(IdType) ownerId!: string;
  @Field(StringType) ownerName!: string;

  @Field(IdType, { nullable: true, description: "Null when the caller may not see the customer" })
  customerId!: string | null;

  @Field(StringType, { nullable: true }) customerName!: string | null;

  @Field(IdType, { nullable: true, description: "The work log's event, if the caller may see it" })
  eventId!: string | null;

  @Field(StringType, { nullable: true }) eventTitle!: string | null;
  @Field(StringType, { nullable: true }) nextStep!: string | null;
  @Field(DateType) dueOn!: IsoDate;

  @Field(IdType, { nullable: true, description: "Its own follow-up event, unless cancelled" })
  scheduledEventId!: string | null;

  @Field(TimestampType, { nullable: true }) scheduledStartAt!: string | null;
  @Field(TimestampType, { nullable: true }) doneAt!: string | null;
  @Field(TimestampType) updatedAt!: string;
}

export class FollowUpPageDto extends PageType(FollowUpDto) {}
