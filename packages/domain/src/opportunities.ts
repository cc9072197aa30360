import type { TextRule } from "./text-rules.ts";

export const OPPORTUNITY_STATUSES = ["open", "closed"] as const;
export const OPPORTUNITY_FLAGS = ["quiet", "pastClose"] as const;
export const STAGE_MOVE_KINDS = ["create", "forward", "backward", "stage_removed"] as const;

export type OpportunityStatus = (typeof OPPORTUNITY_STATUSES)[number];
export type OpportunityFlag = (typeof OPPORTUNITY_FLAGS)[number];
export type StageMoveKind = (typeof STAGE_MOVE_KINDS)[number];

export const OPPORTUNITY_RULES = {
  title: { label: "Title", required: true, maxLength: 200 },
  reason: { label: "Reason", required: true, maxLength: 500 },
  lostReason: { label: "Lost reason", required: true, maxLength: 500 },
} satisfies Record<string, TextRule>;
