import type { TextRule } from "./text-rules.ts";

export const EVENT_TYPES = ["visit", "call", "meeting", "other"] as const;
export const REPLY_STATUSES = ["accepted", "declined"] as const;
export const ATTENDANCE_STATUSES = ["attended", "absent"] as const;
export const ATTENDEE_STATUSES = ["invited", ...REPLY_STATUSES, ...ATTENDANCE_STATUSES] as const;

export type EventType = (typeof EVENT_TYPES)[number];
export type ReplyStatus = (typeof REPLY_STATUSES)[number];
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];
export type AttendeeStatus = (typeof ATTENDEE_STATUSES)[number];

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  visit: "Visit",
  call: "Call",
  meeting: "Meeting",
  other: "Other",
};

/** Besides the organizer. */
export const MAX_INVITEES = 50;
/** Also a CHECK on the event table. Range queries rely on it for their lower index bound. */
export const MAX_EVENT_DAYS = 31;
export const MAX_EVENT_DURATION_MS = MAX_EVENT_DAYS * 86_400_000;
export const MAX_EVENT_RANGE_DAYS = 3660;

export const EVENT_RULES = {
  title: { label: "Title", required: true, maxLength: 200 },
  location: { label: "Location", maxLength: 500 },
} satisfies Record<string, TextRule>;

/** A half-open interval. Both timestamps are in toISOString() form, so they compare as strings. */
export type TimeSpan = { startAt: string; endAt: string };

/** Returns the error message for `endAt`, or undefined when the span is valid. */
export function validateEventSpan({ startAt, endAt }: TimeSpan): string | undefined {
  const durationMs = Date.parse(endAt) - Date.parse(startAt);
  if (durationMs <= 0) return "End must be later than start";
  if (durationMs > MAX_EVENT_DURATION_MS) return `An event can last at most ${MAX_EVENT_DAYS} days`;
  return undefined;
}

export function hasOverlap(a: TimeSpan, b: TimeSpan): boolean {
  return a.startAt < b.endAt && b.startAt < a.endAt;
}

export function isAttendanceStatus(status: AttendeeStatus | null | undefined): boolean {
  return status === "attended" || status === "absent";
}
