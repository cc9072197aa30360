import { isIsoDate } from "@roundbook/domain/dates";
import { PageQueryDto } from "../../common/dto/page.dto.ts";
import {
  BooleanType,
  DateType,
  Field,
  type FieldType,
  IdType,
  TimestampType,
} from "../../common/fields/index.ts";

const DateOrTimestampType: FieldType = {
  schema: { oneOf: [DateType.schema, TimestampType.schema] },
  normalize: TimestampType.normalize,
  validate: (label, value) =>
    isIsoDate(value) || !TimestampType.validate(label, value)
      ? undefined
      : `${label} must be a date (YYYY-MM-DD), or a date and time with an offset`,
};

export class ListEventsDto extends PageQueryDto {
  @Field(DateOrTimestampType, {
    optional: true,
    description: "A timestamp, or a date in the company's time zone. Default: a year back",
  })
  from?: string;

  @Field(DateOrTimestampType, {
    optional: true,
    description: "An exclusive timestamp, or an inclusive date. Default: a year ahead",
  })
  to?: string;

  @Field(IdType, {
    optional: true,
    description: "A member of the caller's team. Default: the caller",
  })
  userId?: string;

  @Field(BooleanType, { optional: true })
  includeDeclined?: boolean;
}
