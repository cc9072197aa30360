import { EVENT_RULES, EVENT_TYPES, type EventType, MAX_INVITEES } from "@roundbook/domain/events";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import {
  EnumType,
  Field,
  IdType,
  ListType,
  TextType,
  TimestampType,
} from "../../common/fields/index.ts";

export class EventFieldsDto {
  @Field(TextType(EVENT_RULES.title)) title!: string;
  @Field(EnumType(EVENT_TYPES)) type!: EventType;
  @Field(TimestampType, { label: "Start" }) startAt!: string;
  @Field(TimestampType, { label: "End" }) endAt!: string;

  @Field(IdType, { optional: true, nullable: true })
  customerId?: string | null;

  @Field(IdType, { optional: true, nullable: true, description: "Sets the customer too" })
  opportunityId?: string | null;

  @Field(TextType(EVENT_RULES.location), { optional: true, nullable: true })
  location?: string | null;

  @Field(ListType(IdType, MAX_INVITEES), { optional: true, description: "Replaces the whole list" })
  inviteeIds?: string[];
}

export class CreateEventDto extends CreateType(EventFieldsDto) {
  @Field(IdType, {
    optional: true,
    nullable: true,
    description: "The follow-up that this schedules",
  })
  followUpId?: string | null;
}

export class UpdateEventDto extends PatchType(EventFieldsDto) {}
