import { STAGE_RULES } from "@roundbook/domain/stages";
import { BooleanType, Field, IdType, TextType } from "../../common/fields/index.ts";

export class SetTickDto {
  @Field(IdType) toolId!: string;
  @Field(TextType(STAGE_RULES.checklistItem)) item!: string;
  @Field(BooleanType) ticked!: boolean;
}
