import {
  GROUP_NAME_RULE,
  MAX_GROUP_COUNT,
  VISIT_INTERVAL_RANGE,
} from "@roundbook/domain/customers";
import { PageType } from "../../common/dto/page.dto.ts";
import { CreateType, PatchType } from "../../common/dto/write.dto.ts";
import {
  CountType,
  Field,
  IdType,
  IntegerType,
  ListType,
  StringType,
  TextType,
  TimestampType,
} from "../../common/fields/index.ts";

const VisitIntervalType = IntegerType(VISIT_INTERVAL_RANGE.minimum, VISIT_INTERVAL_RANGE.maximum);

export class GroupDto {
  @Field(IdType) id!: string;
  @Field(IdType) companyId!: string;
  @Field(StringType) name!: string;
  @Field(CountType) sortOrder!: number;
  @Field(VisitIntervalType, { nullable: true }) visitIntervalDays!: number | null;
  @Field(TimestampType) updatedAt!: string;
}

export class GroupPageDto extends PageType(GroupDto) {}

class GroupFieldsDto {
  @Field(TextType(GROUP_NAME_RULE)) name!: string;

  @Field(VisitIntervalType, { optional: true, nullable: true, label: "Visit interval" })
  visitIntervalDays?: number | null;
}

export class CreateGroupDto extends CreateType(GroupFieldsDto) {}

export class UpdateGroupDto extends PatchType(GroupFieldsDto) {}

export class ReorderGroupsDto {
  @Field(ListType(IdType, MAX_GROUP_COUNT), { description: "Every group, in the new order" })
  groupIds!: string[];
}
