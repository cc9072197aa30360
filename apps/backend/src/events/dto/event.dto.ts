import {
  ATTENDEE_STATUSES,
  type AttendeeStatus,
  EVENT_TYPES,
  type EventType,
} from "@roundbook/domain/events";
import { PageType } from "../../common/dto/page.dto.ts";
import {
  EnumType,
  Field,
  IdType,
  NestedListField,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";

const HIDEABLE = {
  nullable: true,
  description: "Also null when the caller may not see the record",
};

export class AttendeeDto {
  @Field(IdType) userId!: string;
  @Field(StringType) displayName!: string;
  @Field(EnumType(ATTENDEE_STATUSES)) status!: AttendeeStatus;
  @Field(TimestampType, { nullable: true }) respondedAt!: string | null;
}

export class EventDto {
  @Field(IdType) id!: string;
  @Field(IdType) companyId!: string;
  @Field(IdType) organizerId!: string;
  @Field(StringType) organizerName!: string;
  @Field(StringType) title!: string;
  @Field(EnumType(EVENT_TYPES)) type!: EventType;
  @Field(TimestampType) startAt!: string;
  @Field(TimestampType) endAt!: string;
  @Field(IdType, HIDEABLE) customerId!: string | null;
  @Field(StringType, HIDEABLE) customerName!: string | null;
  @Field(IdType, HIDEABLE) opportunityId!: string | null;
  @Field(StringType, HIDEABLE) opportunityTitle!: string | null;
  @Field(StringType, { nullable: true }) location!: string | null;
  @Field(TimestampType, { nullable: true }) cancelledAt!: string | null;
  @Field(TimestampType) updatedAt!: string;

  @NestedListField(AttendeeDto, { description: "The organizer, then the invitees by name" })
  attendees!: AttendeeDto[];

  @Field(IdType, { nullable: true, description: "The caller's own work log" })
  workLogId!: string | null;
}

export class EventPageDto extends PageType(EventDto) {}
