import {
  STAGE_LIMITS,
  STAGE_RULES,
  STAGE_TOOL_KINDS,
  type StageToolKind,
} from "@roundbook/domain/stages";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import { EnumType, Field, ListType, TextType } from "../../common/fields/index.ts";

class StageToolValuesDto {
  @Field(TextType(STAGE_RULES.toolTitle)) title!: string;
  @Field(EnumType(STAGE_TOOL_KINDS)) kind!: StageToolKind;
  @Field(TextType(STAGE_RULES.url), { optional: true, nullable: true }) url?: string | null;

  @Field(ListType(TextType(STAGE_RULES.checklistItem), STAGE_LIMITS.listItems), {
    optional: true,
    label: "Items",
  })
  checklistItems?: string[];
}

export class CreateStageToolDto extends CreateType(StageToolValuesDto) {}

export class UpdateStageToolDto extends PatchType(StageToolValuesDto) {}
