import { Field, StringType, TimestampType } from "../../common/fields/index.ts";

export class CalendarAddressDto {
  @Field(TimestampType, { nullable: true, description: "Null while the caller has no address" })
  createdAt!: string | null;
}

export class NewCalendarAddressDto extends CalendarAddressDto {
  @Field(StringType, { description: "The feed's path. It holds the secret and is given only once" })
  path!: string;
}
