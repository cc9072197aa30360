import { OWNER_CHANGE_KINDS } from "@roundbook/domain/ownership";
import { PageQueryDto, PageType } from "../../common/dto/page.dto.ts";
import { EnumType, Field, IdType, StringType, TimestampType } from "../../common/fields/index.ts";

const HISTORY_KINDS = [
  "created",
  "field_change",
  "merge",
  "visit",
  "stage_move",
  ...OWNER_CHANGE_KINDS,
] as const;
const HISTORY_CATEGORIES = ["visits", "stages", "owners", "fields"] as const;

export type HistoryKind = (typeof HISTORY_KINDS)[number];
export type HistoryCategory = (typeof HISTORY_CATEGORIES)[number];

export class HistoryEntryDto {
  @Field(IdType) id!: string;
  @Field(IdType) customerId!: string;
  @Field(EnumType(HISTORY_KINDS)) kind!: HistoryKind;
  @Field(TimestampType) occurredAt!: string;

  @Field(StringType, { nullable: true, description: "Null for an automatic return to the pool" })
  actorName!: string | null;

  @Field(StringType, {
    nullable: true,
    description: "The opportunity's title, or the field's name",
  })
  subject!: string | null;

  @Field(StringType, { nullable: true, description: "The previous stage, owner or field value" })
  oldValue!: string | null;

  @Field(StringType, { nullable: true }) newValue!: string | null;

  @Field(StringType, {
    nullable: true,
    description: "A visit's summary, a move's reason or a handover's note",
  })
  note!: string | null;

  @Field(IdType, { nullable: true }) opportunityId!: string | null;
}

export class HistoryPageDto extends PageType(HistoryEntryDto) {}

export class HistoryQueryDto extends PageQueryDto {
  @Field(EnumType(HISTORY_CATEGORIES), { optional: true }) category?: HistoryCategory;
}
