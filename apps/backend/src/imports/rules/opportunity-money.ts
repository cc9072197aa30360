import { roundAmount, validateAmount } from "@roundbook/domain/money";
import type { Lookups } from "../lookups/lookups.service.ts";
import { shortenText } from "../reading/cells.ts";
import type { OpportunityRecord } from "../records/records.ts";
import { findCurrencyCode } from "../values/currency-names.ts";
import { refuseRow } from "../values/row-error.ts";
import type { Row } from "../values/row.ts";

const RATE_PATTERN = /^(?=.*[1-9])\d{1,9}(\.\d{1,10})?$/;

export const DEFAULT_AMOUNT = "0";

/** A workbook's formula result has more decimals than the sheet shows, so it is rounded. */
export function findAmount(row: Row): string | undefined {
  const amount = row.getQuantity("amount")?.decimal;
  if (!amount || !Number.isFinite(row.getCell("amount"))) return amount;
  const rounded = roundAmount(amount);
  if (rounded !== amount) row.notes.add("Amounts are rounded to 2 decimals");
  return rounded;
}

export function readAmount(row: Row, stored: OpportunityRecord | undefined): string {
  const amount = findAmount(row) ?? stored?.amount;
  if (!amount) {
    row.notes.add(`No amount is given: set to ${DEFAULT_AMOUNT}`);
    return DEFAULT_AMOUNT;
  }
  const problem = validateAmount("Amount", amount);
  return problem ? refuseRow(problem) : amount;
}

/** From the currency column, else the sign beside the amount, else the amount column's header. */
export function readCurrency(
  row: Row,
  stored: OpportunityRecord | undefined,
  { caller, ratesByCurrency, amountHeaderUnit }: Lookups,
): string {
  const defaultCode = stored?.currency ?? caller.currency;
  const usualCodes = [defaultCode, ...ratesByCurrency.keys()];
  const name = row.getChoice("currency");
  const columnCode =
    name && (findCurrencyCode(name, usualCodes) ?? refuseRow(`“${name}” is not a currency`));

  const unit = row.getQuantity("amount")?.unit;
  const unitCode =
    unit &&
    (findCurrencyCode(unit, [columnCode ?? defaultCode, ...usualCodes]) ??
      refuseRow(`Amount “${shortenText(row.getCell("amount") ?? "")}” is not a number`));
  if (columnCode && unitCode && columnCode !== unitCode) {
    refuseRow(`The amount is in ${unitCode}, but the currency is ${columnCode}`);
  }

  const headerCode = amountHeaderUnit && findCurrencyCode(amountHeaderUnit, usualCodes);
  const currency = columnCode || unitCode || headerCode || defaultCode;
  if (!ratesByCurrency.has(currency)) {
    refuseRow(`There is no rate for ${currency}. An administrator can add one in Settings.`);
  }
  return currency;
}

/** The file's rate if it converts to this company's currency, else the stored one, else today's. */
export function readClosedRate(
  row: Row,
  currency: string,
  stored: OpportunityRecord | undefined,
  { caller, ratesByCurrency }: Lookups,
): string | null {
  if (currency === caller.currency) return "1";
  const rate = row.getQuantity("closedRate")?.decimal;
  if (rate && (row.getChoice("rateCurrency") ?? caller.currency) === caller.currency) {
    return RATE_PATTERN.test(rate)
      ? rate
      : refuseRow("Closing rate must be above 0, with at most 10 decimals");
  }
  if (stored?.closedRate && stored.currency === currency) return stored.closedRate;
  row.notes.add(`Closed opportunities in ${currency} are converted at today's rate`);
  return ratesByCurrency.get(currency) ?? null;
}
