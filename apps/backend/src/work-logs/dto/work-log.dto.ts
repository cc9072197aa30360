import type { IsoDate } from "@roundbook/domain/dates";
import { PageType } from "../../common/dto/page.dto.ts";
import { DateType, Field, IdType, StringType, TimestampType } from "../../common/fields/index.ts";

export class WorkLogDto {
  @Field(IdType) id!: string;
  @Field(IdType) eventId!: string;

  @Field(StringType, { nullable: true, description: "Null when the caller may not see the event" })
  eventTitle!: string | null;

  @Field(IdType, { nullable: true, description: "Null when the caller may not see the customer" })
  customerId!: string | null;

  @Field(StringType, { nullable: true }) customerName!: string | null;
  @Field(IdType) authorId!: string;
  @Field(StringType) authorName!: string;
  @Field(StringType) summary!: string;
  @Field(StringType, { nullable: true }) outcome!: string | null;
  @Field(StringType, { nullable: true }) nextStep!: string | null;
  @Field(DateType, { nullable: true }) nextStepAt!: IsoDate | null;
  @Field(TimestampType) writtenAt!: string;

  @Field(TimestampType, { description: "The event's start or writtenAt, whichever is earlier" })
  occurredAt!: string;

  @Field(TimestampType) createdAt!: string;
  @Field(TimestampType) updatedAt!: string;
}

export class WorkLogPageDto extends PageType(WorkLogDto) {}
