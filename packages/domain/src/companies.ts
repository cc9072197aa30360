import Big from "big.js";
import { LOGIN_RULES } from "./accounts.ts";
import { DECIMAL_PATTERN } from "./money.ts";
import type { TextRule } from "./text-rules.ts";

const RATE_UPPER_BOUND = 1e9;
const MAX_RATE_DECIMALS = 10;

export const COMPANY_RULES = {
  code: LOGIN_RULES.companyCode,
  name: { label: "Company name", required: true, maxLength: 200 },
  timeZone: { label: "Time zone", required: true, maxLength: 64 },
} satisfies Record<string, TextRule>;

/** Indexed by a company's weekStart. */
export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

/** Returns the error message for a decimal string, or undefined when it is a valid currency rate. */
export function validateRate(label: string, value: unknown): string | undefined {
  if (typeof value !== "string" || !DECIMAL_PATTERN.test(value)) {
    return `${label} must be a number`;
  }
  const rate = new Big(value);
  if (rate.lte(0) || rate.gte(RATE_UPPER_BOUND)) {
    return `${label} must be above 0 and below 1,000,000,000`;
  }
  return rate.round(MAX_RATE_DECIMALS).eq(rate)
    ? undefined
    : `${label} can have at most ${MAX_RATE_DECIMALS} decimals`;
}
