import { InvalidFieldsError } from "../common/api-error.ts";
import type { CurrencyDto } from "./dto/company-options.dto.ts";

const CURRENCY_CODES = Intl.supportedValuesOf("currency");

export function listCurrencies(): CurrencyDto[] {
  const names = new Intl.DisplayNames("en", { type: "currency" });
  return CURRENCY_CODES.map((code) => ({ code, name: names.of(code) ?? code }));
}

/** Returns the ISO 4217 code in upper case. */
export function requireCurrency(currency: string): string {
  const code = currency.trim().toUpperCase();
  if (!CURRENCY_CODES.includes(code)) {
    throw new InvalidFieldsError({ currency: "Currency must be a known code, such as USD or EUR" });
  }
  return code;
}
