import { type DecimalSeparator, parseTypedDecimal } from "@roundbook/domain/decimal-input";
import type { Money } from "@roundbook/domain/money";
import { getLocales } from "expo-localization";

const [deviceLocale] = getLocales();
const decimalSeparator: DecimalSeparator = deviceLocale?.decimalSeparator === "," ? "," : ".";

const COMPACT_UNITS = [
  { size: 1e12, suffix: "T" },
  { size: 1e9, suffix: "B" },
  { size: 1e6, suffix: "M" },
  { size: 1e3, suffix: "K" },
];

// Constructing an Intl.NumberFormat is too slow to repeat for every row.
const formatsByOptions = new Map<string, Intl.NumberFormat>();

function formatWithOptions(value: number | string, options: Intl.NumberFormatOptions): string {
  const key = JSON.stringify(options);
  const format =
    formatsByOptions.get(key) ?? new Intl.NumberFormat(deviceLocale?.languageTag, options);
  formatsByOptions.set(key, format);
  return format.format(value as number);
}

export function formatNumber(value: number | string, maximumFractionDigits = 10): string {
  return formatWithOptions(value, { maximumFractionDigits });
}

/** "1 visit", "2,400 visits". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "$10,000" or "$2,750.25": cents show whenever there are any. */
export function formatMoney(amount: Money, currency: string): string {
  const digitCount = /\.\d*[1-9]/.test(amount) ? 2 : 0;
  return formatWithOptions(amount, {
    style: "currency",
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** "$179.8K". Hermes on iOS has no compact notation, so the suffix is added here. */
export function formatCompactMoney(amount: Money | number, currency: string): string {
  const unit = COMPACT_UNITS.find(({ size }) => Number(amount) >= size * 0.99995);
  const text = formatWithOptions(Number(amount) / (unit?.size ?? 1), {
    style: "currency",
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: unit ? 1 : 0,
  });
  return text.replace(/\d(?=\D*$)/, `$&${unit?.suffix ?? ""}`);
}

/** The exact amount, or the compact one when the exact one is longer than `maxLength`. */
export function formatMoneyToFit(amount: Money, currency: string, maxLength: number): string {
  const exactText = formatMoney(amount, currency);
  return exactText.length > maxLength ? formatCompactMoney(amount, currency) : exactText;
}

/** A decimal string as it appears in an input on this device. */
export function toDecimalInput(decimal: string): string {
  return decimal.replace(/\.0+$/, "").replace(".", decimalSeparator);
}

/** The decimal string for typed text, or null when the text is not a number. */
export function fromDecimalInput(text: string): string | null {
  return parseTypedDecimal(text, decimalSeparator);
}

/** The number in a DecimalField's value, or null when the field is empty. */
export function parseOptionalNumber(decimal: string): number | null {
  return decimal ? Number(decimal) : null;
}
