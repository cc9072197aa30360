import type { TextRule } from "./text-rules.ts";

export const NOTICE_KINDS = [
  "event_changed",
  "event_cancelled",
  "invitation_withdrawn",
  "handover",
  "pool_warning",
  "pool_return",
] as const;

export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const PUSH_TOKEN_RULE: TextRule = { label: "Push token", required: true, maxLength: 4096 };
