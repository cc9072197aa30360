import { VISIT_RULES } from "@roundbook/domain/work-logs";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import { Field, TextType, TimestampType } from "../../common/fields/index.ts";

export class VisitFieldsDto {
  @Field(TimestampType, {
    label: "Visit time",
    description: "A later time than the server's is clamped",
  })
  visitedAt!: string;

  @Field(TextType(VISIT_RULES.summary))
  summary!: string;
}

export class CreateVisitDto extends CreateType(VisitFieldsDto) {}

export class UpdateVisitDto extends PatchType(VisitFieldsDto) {}
