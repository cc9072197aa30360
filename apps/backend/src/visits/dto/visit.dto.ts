import type { IsoDate } from "@roundbook/domain/dates";
import { PageType } from "../../common/dto/page.dto.ts";
import { DateType, Field, IdType, StringType, TimestampType } from "../../common/fields/index.ts";

export class VisitDto {
  @Field(IdType) id!: string;
  @Field(IdType) customerId!: string;
  @Field(IdType, { nullable: true }) workLogId!: string | null;

  @Field(IdType, { nullable: true, description: "The work log's event, if the caller may see it" })
  eventId!: string | null;

  @Field(StringType, { nullable: true }) eventTitle!: string | null;
  @Field(IdType) authorId!: string;
  @Field(StringType) authorName!: string;
  @Field(TimestampType) visitedAt!: string;
  @Field(StringType) summary!: string;
  @Field(StringType, { nullable: true }) outcome!: string | null;
  @Field(StringType, { nullable: true }) nextStep!: string | null;
  @Field(DateType, { nullable: true }) nextStepAt!: IsoDate | null;

  @Field(TimestampType, { description: "A work log and its visit share one version" })
  updatedAt!: string;
}

export class VisitPageDto extends PageType(VisitDto) {}
