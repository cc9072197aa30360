import { isIsoDate } from "@roundbook/domain/dates";
import { DECIMAL_PATTERN, validateAmount } from "@roundbook/domain/money";
import { MAX_OBJECT_KEYS } from "@roundbook/domain/request-limits";
import { type TextRule, validateText } from "@roundbook/domain/text-rules";
import { isObject, isUUID } from "class-validator";
import type { FieldType } from "./field.ts";

const TIMESTAMP_PATTERN = /^.{10}T\d{2}:\d{2}(:\d{2}(\.\d{1,9})?)?(Z|[+-]\d{2}:\d{2})$/;

function isTimestamp(value: unknown): value is string {
  if (typeof value !== "string" || !TIMESTAMP_PATTERN.test(value)) return false;
  return isIsoDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));
}

export const IdType: FieldType = {
  schema: { type: "string", format: "uuid" },
  normalize: (value) => (typeof value === "string" ? value.toLowerCase() : value),
  validate: (label, value) => (isUUID(value, "loose") ? undefined : `${label} is not a valid id`),
};

export const BooleanType: FieldType = {
  schema: { type: "boolean" },
  // Query parameters arrive as strings.
  normalize: (value) => (value === "true" || value === "false" ? value === "true" : value),
  validate: (label, value) =>
    typeof value === "boolean" ? undefined : `${label} must be true or false`,
};

export const DateType: FieldType = {
  schema: { type: "string", format: "date" },
  validate: (label, value) =>
    isIsoDate(value) ? undefined : `${label} must be a date (YYYY-MM-DD) from 1900 to 2199`,
};

export const MonthType: FieldType = {
  schema: { type: "string", pattern: "^\\d{4}-\\d{2}$" },
  validate: (label, value) =>
    typeof value === "string" && isIsoDate(`${value}-01`)
      ? undefined
      : `${label} must be a month (YYYY-MM)`,
};

/** Normalized to UTC with milliseconds, so timestamps compare correctly as strings. */
export const TimestampType: FieldType = {
  schema: { type: "string", format: "date-time" },
  normalize: (value) => (isTimestamp(value) ? new Date(value).toISOString() : value),
  validate: (label, value) =>
    isTimestamp(value)
      ? undefined
      : `${label} must be a date and time with an offset, from 1900 to 2199`,
};

export const MoneyType: FieldType = {
  schema: {
    type: "string",
    format: "decimal",
    pattern: DECIMAL_PATTERN.source,
    example: "10000.00",
  },
  normalize: (value) => (typeof value === "number" ? String(value) : value),
  validate: validateAmount,
};

/** Unlimited text, for responses only. Requests use TextType. */
export const StringType: FieldType = {
  schema: { type: "string" },
  validate: (label, value) => (typeof value === "string" ? undefined : `${label} must be text`),
};

export const NumberType: FieldType = {
  schema: { type: "number" },
  validate: (label, value) => (Number.isFinite(value) ? undefined : `${label} must be a number`),
};

/** An object with free keys. The service validates its contents. */
export const RecordType: FieldType = {
  schema: { type: Object, additionalProperties: true, maxProperties: MAX_OBJECT_KEYS },
  validate: (label, value) => (isObject(value) ? undefined : `${label} must be an object`),
};

export function TextType(rule: TextRule): FieldType {
  return {
    schema: {
      type: "string",
      minLength: rule.minLength ?? (rule.required ? 1 : 0),
      maxLength: rule.maxLength,
    },
    label: rule.label,
    normalize: (value) => (typeof value === "string" ? value.trim() : value),
    validate: (_label, value) => validateText(rule, value),
  };
}

/** Text that is not trimmed. */
export function PasswordType(rule: TextRule): FieldType {
  const { schema, label, validate } = TextType(rule);
  return { schema: { ...schema, format: "password" }, label, validate };
}

export function IntegerType(minimum: number, maximum: number): FieldType {
  return {
    schema: { type: "integer", minimum, maximum },
    normalize: (value) =>
      typeof value === "string" && /^-?\d+$/.test(value) ? Number(value) : value,
    validate: (label, value) =>
      typeof value === "number" && Number.isInteger(value) && value >= minimum && value <= maximum
        ? undefined
        : `${label} must be a whole number from ${minimum} to ${maximum}`,
  };
}

export const CountType = IntegerType(0, Number.MAX_SAFE_INTEGER);

export function EnumType(values: readonly string[]): FieldType {
  return {
    schema: { type: "string", enum: [...values] },
    validate: (label, value) =>
      typeof value === "string" && values.includes(value)
        ? undefined
        : `${label} must be one of: ${values.join(", ")}`,
  };
}

/** Requests must give `maxItems`. */
export function ListType(item: FieldType, maxItems?: number): FieldType {
  return {
    schema: { type: "array", items: item.schema, maxItems },
    normalize: (value) =>
      Array.isArray(value) && item.normalize ? value.map(item.normalize) : value,
    validate: (label, value) => {
      if (!Array.isArray(value)) return `${label} must be a list`;
      if (maxItems && value.length > maxItems) return `${label}: at most ${maxItems} are allowed`;
      return value.map((element) => item.validate(label, element)).find(Boolean);
    },
  };
}
