import { COMPANY_RULES } from "@roundbook/domain/companies";
import { PatchType } from "../../common/dto/write.dto.ts";
import {
  BooleanType,
  Field,
  IdType,
  IntegerType,
  NestedListField,
  StringType,
  TextType,
  TimestampType,
} from "../../common/fields/index.ts";
import { CurrencyRateDto } from "./currency-rate.dto.ts";

export class CompanySettingsDto {
  @Field(TextType(COMPANY_RULES.name)) name!: string;
  @Field(TextType(COMPANY_RULES.timeZone)) timeZone!: string;
  @Field(IntegerType(0, 6), { description: "0 is Sunday" }) weekStart!: number;
  @Field(BooleanType) requiresTwoStep!: boolean;
}

export class CompanyDto extends CompanySettingsDto {
  @Field(IdType) id!: string;
  @Field(StringType) code!: string;
  @Field(StringType, { description: "Fixed when the company is created" }) currency!: string;
  @NestedListField(CurrencyRateDto) rates!: CurrencyRateDto[];
  @Field(TimestampType) updatedAt!: string;
}

export class UpdateCompanyDto extends PatchType(CompanySettingsDto) {}
