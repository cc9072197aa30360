import { TZDate } from "@date-fns/tz";
import { isIsoDate, type IsoDate } from "@roundbook/domain/dates";
import type { ValueFormat } from "@roundbook/domain/imports";
import { foldText } from "@roundbook/domain/search";
import type { Cell } from "../reading/cells.ts";
import { findMonthNumber } from "./month-names.ts";

export const DATE_FORMATS: ValueFormat[] = ["dayFirst", "monthFirst"];

/** `time` is HH:mm:ss.SSS and `offset` is ±HH:mm. */
export type ParsedDate = { date: IsoDate; time?: string; offset?: string };

const MAX_TEXT_LENGTH = 60;
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const SECONDS_PER_DAY = 86_400;
const TIME =
  /(?:(?<=\d)t| )(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)? ?(?:([ap])\.?m\.?)? ?(?:uhr|(z|utc|gmt))?(?:([+-][01]\d):?([0-5]\d)?)?$/;
const FILLER_WORD =
  /^(st|nd|rd|th|of|at|de|г|р|[年년월일]|[月火水木金土日](曜日)?|(mon|tue|wed|thu|fri|sat|sun)[a-z]*|mo|di|mi|do|fr|sa|so|[a-z]+tag|mittwoch)$/;
// The Japanese eras Reiwa and Heisei, as in "令和6年3月5日" and "R6.3.5".
const ERA_YEAR = /^(?:(令和|r)|平成|h) ?(\d{1,2}|元)(?=[年./])/;
const [REIWA_OFFSET, HEISEI_OFFSET] = [2018, 1988];

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return `${Number(year) < 70 ? 20 : 19}${year}`;
}

/** Gives four digits to a leading year that is marked as one, so that it is not read as a day. */
function expandLeadingYear(text: string): string {
  return text
    .replace(ERA_YEAR, (_match, reiwa: string | undefined, year: string) =>
      String((reiwa ? REIWA_OFFSET : HEISEI_OFFSET) + (year === "元" ? 1 : Number(year))),
    )
    .replace(/^\d\d(?=[年년])/, expandYear);
}

/** Returns the year, month and day. */
function orderParts(numbers: string[], month: number | undefined, format: ValueFormat): string[] {
  const [first = "", second = "", third = ""] = numbers;
  if (month) {
    if (numbers.length !== 2) return [];
    return first.length === 4 ? [first, String(month), second] : [second, String(month), first];
  }
  if (numbers.length === 1) return /^(\d{4})(\d\d)(\d\d)$/.exec(first)?.slice(1) ?? [];
  if (numbers.length !== 3) return [];
  if (first.length === 4) return numbers;
  return format === "dayFirst" ? [third, second, first] : [third, first, second];
}

function parseCalendarDate(text: string, format: ValueFormat): IsoDate | undefined {
  const words = (text.match(/\p{L}+/gu) ?? []).filter((word) => !FILLER_WORD.test(word));
  const monthNumber = words.length > 0 ? findMonthNumber(words.join(" ")) : undefined;
  if (words.length > 0 && !monthNumber) return undefined;
  const [year = "", month = "", day = ""] = orderParts(
    text.match(/\d+/g) ?? [],
    monthNumber,
    format,
  );
  const date = `${expandYear(year)}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isIsoDate(date) ? date : undefined;
}

function convertSerialNumber(text: string): string {
  const seconds = Math.round(Number(text.replace(",", ".")) * SECONDS_PER_DAY);
  const timestamp = new Date(SERIAL_EPOCH + seconds * 1000).toISOString();
  return timestamp.slice(0, seconds % SECONDS_PER_DAY === 0 ? 10 : 19);
}

/** `format` decides only a date of three numbers with the year last. */
export function parseDate(cell: Cell, format: ValueFormat): ParsedDate | undefined {
  if (String(cell).length > MAX_TEXT_LENGTH) return undefined;
  const text = foldText(String(cell));
  if (SERIAL_NUMBER.test(text)) return parseDate(convertSerialNumber(text), format);

  const timeMatch = TIME.exec(text);
  const date = parseCalendarDate(expandLeadingYear(text.slice(0, timeMatch?.index)), format);
  if (!date) return undefined;
  if (!timeMatch) return { date };

  const [, hourText, minute, second = "00", fraction = "", half, utc, offsetHour, offsetMinute] =
    timeMatch;
  const hour = half ? (Number(hourText) % 12) + (half === "p" ? 12 : 0) : Number(hourText);
  if (Number(hourText) > 23) return undefined;
  return {
    date,
    time: `${String(hour).padStart(2, "0")}:${minute}:${second}.${fraction.padEnd(3, "0").slice(0, 3)}`,
    offset: offsetHour ? `${offsetHour}:${offsetMinute ?? "00"}` : utc && "+00:00",
  };
}

/** A date without a time means noon, which is the same day on a device in a nearby time zone. */
export function convertToInstant(
  { date, time = "12:00:00.000", offset }: ParsedDate,
  timeZone: string,
): Date {
  if (offset) return new Date(`${date}T${time}${offset}`);
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0, millisecond = 0] =
    `${date} ${time}`.split(/\D/).map(Number);
  return new Date(
    new TZDate(year, month - 1, day, hour, minute, second, millisecond, timeZone).getTime(),
  );
}
