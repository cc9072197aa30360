import { BOOK_LIMITS, BUCKET_COUNT } from "@roundbook/domain/book";
import { PageType } from "../../common/dto/page.dto.ts";
import {
  CountType,
  Field,
  type FieldType,
  IntegerType,
  ListType,
  NestedListField,
} from "../../common/fields/index.ts";
import { ContactDto } from "../../contacts/dto/contact.dto.ts";
import { CustomerDto } from "../../customers/dto/customer.dto.ts";
import { EventDto } from "../../events/dto/event.dto.ts";
import { FollowUpDto } from "../../follow-ups/dto/follow-up.dto.ts";
import { GroupDto } from "../../groups/dto/group.dto.ts";
import { OpportunityDto } from "../../opportunities/dto/opportunity.dto.ts";
import { StageDto } from "../../stages/dto/stage.dto.ts";
import { UserDto } from "../../users/dto/user.dto.ts";
import { VisitDto } from "../../visits/dto/visit.dto.ts";
import { WorkLogDto } from "../../work-logs/dto/work-log.dto.ts";

const IndexType = IntegerType(0, BUCKET_COUNT - 1);
const IndexListType = ListType(IndexType, BOOK_LIMITS.bucketsPerRequest);

const CommaSeparatedIndexesType: FieldType = {
  ...IndexListType,
  normalize: (value) =>
    IndexListType.normalize?.(typeof value === "string" ? value.split(",") : value),
};

export class BucketsQueryDto {
  @Field(CommaSeparatedIndexesType, { description: "Separated by commas" }) indexes!: number[];
}

/** A customer shares its bucket with all of its records, and an event with its work logs. */
export class BucketDto {
  @Field(IndexType) index!: number;
  @Field(CountType, { description: "The digest of exactly these records" }) digest!: number;
  @NestedListField(CustomerDto) customers!: CustomerDto[];
  @NestedListField(ContactDto) contacts!: ContactDto[];
  @NestedListField(VisitDto) visits!: VisitDto[];
  @NestedListField(OpportunityDto) opportunities!: OpportunityDto[];
  @NestedListField(FollowUpDto) followUps!: FollowUpDto[];
  @NestedListField(EventDto) events!: EventDto[];
  @NestedListField(WorkLogDto) workLogs!: WorkLogDto[];
  @NestedListField(StageDto) stages!: StageDto[];
  @NestedListField(GroupDto) groups!: GroupDto[];
  @NestedListField(UserDto) users!: UserDto[];
}

export type RecordKind = Exclude<keyof BucketDto, "index" | "digest">;

export class BucketPageDto extends PageType(BucketDto) {}
