import {
  STAGE_FIELD_TYPES,
  STAGE_LIMITS,
  STAGE_RULES,
  type StageFieldType,
} from "@roundbook/domain/stages";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import {
  BooleanType,
  EnumType,
  Field,
  IdType,
  ListType,
  TextType,
} from "../../common/fields/index.ts";

class StageFieldValuesDto {
  @Field(TextType(STAGE_RULES.fieldLabel)) label!: string;
  @Field(EnumType(STAGE_FIELD_TYPES)) type!: StageFieldType;
  @Field(BooleanType, { optional: true }) required?: boolean;

  @Field(ListType(TextType(STAGE_RULES.option), STAGE_LIMITS.listItems), {
    optional: true,
    label: "Choices",
  })
  options?: string[];
}

export class CreateStageFieldDto extends CreateType(StageFieldValuesDto) {}

export class UpdateStageFieldDto extends PatchType(StageFieldValuesDto) {}

export class ReorderStageFieldsDto {
  @Field(ListType(IdType, STAGE_LIMITS.fields), { description: "Every field, in its new order" })
  fieldIds!: string[];
}
