import type { IsoDate } from "./dates.ts";
import type { TextRule } from "./text-rules.ts";

export const WORK_LOG_RULES = {
  summary: { label: "Summary", required: true, maxLength: 10_000 },
  outcome: { label: "Outcome", maxLength: 2000 },
  nextStep: { label: "Next step", maxLength: 2000 },
} satisfies Record<string, TextRule>;

export const VISIT_RULES = { summary: WORK_LOG_RULES.summary };

export const FOLLOW_UP_VIEWS = ["overdue", "today", "upcoming"] as const;

export type FollowUpView = (typeof FOLLOW_UP_VIEWS)[number];

/** `today` is in the company's time zone. */
export function getFollowUpView(dueOn: IsoDate, today: IsoDate): FollowUpView {
  if (dueOn === today) return "today";
  return dueOn < today ? "overdue" : "upcoming";
}

export function getEarlierTimestamp(first: string, second: string): string {
  return Date.parse(first) <= Date.parse(second) ? first : second;
}
