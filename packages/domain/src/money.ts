import Big from "big.js";

/** An exact decimal string such as "10000.00". Money is never a JavaScript number. */
export type Money = string;

export const DECIMAL_PATTERN = /^-?\d{1,30}(\.\d{1,30})?$/;
const MAX_AMOUNT = "999999999999.99";

/** Returns the error message for a decimal string, or undefined when it is a valid amount. */
export function validateAmount(label: string, value: unknown): string | undefined {
  if (value === undefined || value === null || value === "") return `${label} is required`;
  if (typeof value !== "string" || !DECIMAL_PATTERN.test(value)) {
    return `${label} must be a number`;
  }
  const amount = new Big(value);
  if (amount.lt(0) || amount.gt(MAX_AMOUNT)) {
    return `${label} must be between 0 and 999,999,999,999.99`;
  }
  return amount.round(2).eq(amount) ? undefined : `${label} can have at most 2 decimals`;
}

/** Rounds half up to at most 2 decimals. */
export function roundAmount(amount: Money): Money {
  return new Big(amount).round(2).toFixed();
}

export function calculateWeightedValue(amount: Money, percent: number): Money {
  return new Big(amount).times(percent).div(100).toFixed(2);
}
