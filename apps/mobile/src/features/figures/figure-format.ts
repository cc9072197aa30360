import type {
  DashboardDto,
  PersonDto,
  StageConversionDto,
} from "@roundbook/backend/figures/dto/dashboard.dto";
import { type DateRange, getMonthRange } from "@roundbook/domain/dates";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { formatFullDate } from "@/lib/format/dates";
import { formatCount, formatNumber } from "@/lib/format/numbers";

export const NO_VALUE = "—";

/** "75%". Only none and all show as 0% and 100%. */
export function formatShare(share: number | null): string {
  if (share === null) return NO_VALUE;
  const percent = Math.round(share * 100);
  return `${share > 0 && share < 1 ? Math.min(99, Math.max(1, percent)) : percent}%`;
}

/** "3 of 4" */
export function formatConversionCounts({ converted, entered }: StageConversionDto): string {
  return entered === 0 ? NO_VALUE : `${formatNumber(converted)} of ${formatNumber(entered)}`;
}

/** "4.5 days" */
export function formatDays(days: number | null): string {
  return days === null ? NO_VALUE : formatCount(Math.round(days * 10) / 10, "day");
}

/** "January 2027", or "4 Jan 2027 – 10 Jan 2027" */
export function formatPeriod({ from, to }: DateRange): string {
  const month = getMonthRange(from);
  if (from === month.from && to === month.to) return format(parseISO(from), "MMMM yyyy");
  return from === to ? formatFullDate(from) : `${formatFullDate(from)} – ${formatFullDate(to)}`;
}

export function formatLostReason(reason: string | null): string {
  return reason || "No reason given";
}

export function formatPersonName({ displayName, active }: PersonDto): string {
  return active ? displayName : `${displayName} (deactivated)`;
}

/** The part of a target that is reached, which can exceed 1. Null without a target above zero. */
export function getTargetShare(
  value: string | number,
  target: string | number | null,
): number | null {
  return Number(target) > 0 ? Number(value) / Number(target) : null;
}

/** The losses whose reason is not among the most frequent ones. */
export function countOtherLosses({ lostCount, lostReasons }: DashboardDto): number {
  return lostReasons.reduce((remainder, { count }) => remainder - count, lostCount);
}
