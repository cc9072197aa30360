export const ATTENTION_REASONS = ["visit_overdue", "past_close", "quiet"] as const;

export type AttentionReason = (typeof ATTENTION_REASONS)[number];

/** An item's weighted value counts once more for each such span of days that it is late. */
export const URGENCY_STEP_DAYS = 30;

/** Without a cap, a small opportunity that was abandoned years ago would outrank current work. */
export const MAX_URGENCY_DAYS = 90;

export const ATTENTION_DEFINITION =
  "Your customers past their visit interval and your opportunities that are quiet or past their expected close, by weighted value and urgency, unless an event is already scheduled.";
