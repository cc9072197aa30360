import { OPPORTUNITY_RULES } from "@roundbook/domain/opportunities";
import { VersionDto } from "../../common/dto/write.dto.ts";
import { Field, IdType, RecordType, TextType } from "../../common/fields/index.ts";

export class MoveOpportunityDto extends VersionDto {
  @Field(IdType) stageId!: string;

  @Field(RecordType, { optional: true, description: "A forward move's report, keyed by field id" })
  answers?: Record<string, unknown>;

  @Field(TextType(OPPORTUNITY_RULES.reason), {
    optional: true,
    nullable: true,
    description: "Required for a backward move",
  })
  reason?: string | null;

  @Field(TextType(OPPORTUNITY_RULES.lostReason), {
    optional: true,
    nullable: true,
    description: "Required for a move to the lost stage",
  })
  lostReason?: string | null;
}
