import {
  BooleanType,
  Field,
  IdType,
  NestedListField,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";
import { FollowUpDto } from "../../follow-ups/dto/follow-up.dto.ts";
import { OpportunityDto } from "../../opportunities/dto/opportunity.dto.ts";
import { VisitDto } from "../../visits/dto/visit.dto.ts";
import { HandoverDto } from "./handover.dto.ts";

export class BriefingEventDto {
  @Field(IdType) id!: string;
  @Field(StringType) title!: string;
  @Field(TimestampType) startAt!: string;
  @Field(StringType) organizerName!: string;

  @Field(BooleanType, {
    description: "False for an event of the previous owner without the caller",
  })
  canOpen!: boolean;
}

export class BriefingDto {
  @NestedListField(HandoverDto, {
    description: "The caller's unread handovers, newest first. Without one, every list is empty.",
  })
  handovers!: HandoverDto[];

  @NestedListField(VisitDto) lastVisits!: VisitDto[];
  @NestedListField(FollowUpDto) openFollowUps!: FollowUpDto[];
  @NestedListField(OpportunityDto) openOpportunities!: OpportunityDto[];
  @NestedListField(BriefingEventDto) comingEvents!: BriefingEventDto[];
}
