import { SUBSCRIPTION_STATUSES, type SubscriptionStatus } from "@roundbook/domain/accounts";
import { type Role, ROLES } from "@roundbook/domain/roles";
import {
  BooleanType,
  EnumType,
  Field,
  IdType,
  IntegerType,
  NestedField,
  StringType,
} from "../../common/fields/index.ts";

export class SessionUserDto {
  @Field(IdType) id!: string;
  @Field(IdType) companyId!: string;
  @Field(StringType) account!: string;
  @Field(StringType) displayName!: string;
  @Field(EnumType(ROLES)) role!: Role;
  @Field(BooleanType) mustChangePassword!: boolean;
  @Field(BooleanType) mustSetUpTwoStep!: boolean;
}

export class SessionCompanyDto {
  @Field(StringType) code!: string;
  @Field(StringType) name!: string;
  @Field(StringType) timeZone!: string;
  @Field(IntegerType(0, 6), { description: "0 is Sunday" }) weekStart!: number;
  @Field(StringType) currency!: string;
}

export class SessionDto {
  @NestedField(SessionUserDto) user!: SessionUserDto;
  @NestedField(SessionCompanyDto) company!: SessionCompanyDto;
  @Field(EnumType(SUBSCRIPTION_STATUSES)) subscriptionStatus!: SubscriptionStatus;
}

export class NewSessionDto extends SessionDto {
  @Field(StringType) token!: string;
}
