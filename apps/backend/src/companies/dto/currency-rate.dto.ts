import { validateRate } from "@roundbook/domain/companies";
import { Field, type FieldType, MoneyType, TimestampType } from "../../common/fields/index.ts";

export const CurrencyType: FieldType = {
  schema: { type: "string", pattern: "^[A-Za-z]{3}$", example: "EUR" },
  normalize: (value) => (typeof value === "string" ? value.trim().toUpperCase() : value),
  validate: (label, value) =>
    typeof value === "string" && /^[A-Z]{3}$/.test(value)
      ? undefined
      : `${label} must be a three-letter code, such as USD or EUR`,
};

const RateType: FieldType = {
  ...MoneyType,
  schema: { ...MoneyType.schema, example: "1.1" },
  validate: validateRate,
};

const RATE_OPTIONS = { description: "The value of one unit in the company's currency" };

export class CurrencyParamsDto {
  @Field(CurrencyType) currency!: string;
}

export class CurrencyRateDto extends CurrencyParamsDto {
  @Field(RateType, RATE_OPTIONS) rate!: string;
  @Field(TimestampType) updatedAt!: string;
}

export class SetCurrencyRateDto {
  @Field(RateType, RATE_OPTIONS)
  rate!: string;

  @Field(TimestampType, { optional: true, description: "When given, a newer rate answers 409" })
  updatedAt?: string;
}
