import type { IsoDate } from "@roundbook/domain/dates";
import { DateType, Field } from "../../common/fields/index.ts";

export class PostponeFollowUpDto {
  @Field(DateType, {
    label: "New date",
    description: "May lie in the past, since a queued request can arrive days late",
  })
  dueOn!: IsoDate;
}
