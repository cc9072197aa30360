import { type Role, ROLES } from "@roundbook/domain/roles";
import { PageType } from "../../common/dto/page.dto.ts";
import {
  BooleanType,
  EnumType,
  Field,
  IdType,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";

export class UserDto {
  @Field(IdType) id!: string;
  @Field(IdType) companyId!: string;
  @Field(StringType) account!: string;
  @Field(StringType) displayName!: string;
  @Field(EnumType(ROLES)) role!: Role;
  @Field(IdType, { nullable: true }) managerId!: string | null;
  @Field(BooleanType) active!: boolean;
  @Field(BooleanType, { description: "The caller, or someone the caller leads" }) inTeam!: boolean;
  @Field(TimestampType) updatedAt!: string;
}

export class UserPageDto extends PageType(UserDto) {}
