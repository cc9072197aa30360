import { AUDIT_CATEGORY_LABELS, type AuditCategory } from "@roundbook/domain/audit";
import type { IsoDate } from "@roundbook/domain/dates";
import { PageQueryDto, PageType } from "../../common/dto/page.dto.ts";
import {
  DateType,
  EnumType,
  Field,
  IdType,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";

const CategoryType = EnumType(Object.keys(AUDIT_CATEGORY_LABELS));
const DAY_OPTIONS = { optional: true, description: "Inclusive, in the company's time zone" };

export class AuditQueryDto extends PageQueryDto {
  @Field(CategoryType, { optional: true }) category?: AuditCategory;
  @Field(IdType, { optional: true }) actorId?: string;
  @Field(DateType, DAY_OPTIONS) from?: IsoDate;
  @Field(DateType, DAY_OPTIONS) to?: IsoDate;
}

export class AuditEntryDto {
  @Field(IdType) id!: string;
  @Field(CategoryType) category!: AuditCategory;
  @Field(StringType) description!: string;
  @Field(IdType, { nullable: true }) actorId!: string | null;
  @Field(StringType, { nullable: true }) actorName!: string | null;
  @Field(IdType, { nullable: true }) recordId!: string | null;
  @Field(TimestampType) createdAt!: string;
}

export class AuditEntryPageDto extends PageType(AuditEntryDto) {}
