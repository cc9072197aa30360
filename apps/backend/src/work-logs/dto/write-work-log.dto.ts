import type { IsoDate } from "@roundbook/domain/dates";
import { WORK_LOG_RULES } from "@roundbook/domain/work-logs";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import { DateType, Field, TextType, TimestampType } from "../../common/fields/index.ts";

export class WorkLogFieldsDto {
  @Field(TextType(WORK_LOG_RULES.summary))
  summary!: string;

  @Field(TextType(WORK_LOG_RULES.outcome), { optional: true, nullable: true })
  outcome?: string | null;

  @Field(TextType(WORK_LOG_RULES.nextStep), { optional: true, nullable: true })
  nextStep?: string | null;

  @Field(DateType, { optional: true, nullable: true, label: "Next-step date" })
  nextStepAt?: IsoDate | null;
}

export class CreateWorkLogDto extends CreateType(WorkLogFieldsDto) {
  @Field(TimestampType, {
    optional: true,
    description: "When it was written on the device. A later time than the server's is clamped.",
  })
  writtenAt?: string;
}

export class UpdateWorkLogDto extends PatchType(WorkLogFieldsDto) {}
