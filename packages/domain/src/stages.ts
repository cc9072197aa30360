export const STAGE_KINDS = ["open", "won", "lost"] as const;
export const STAGE_FIELD_TYPES = ["text", "number", "date", "choice", "checkbox"] as const;
export const STAGE_TOOL_KINDS = ["document", "checklist", "link"] as const;

export type StageKind = (typeof STAGE_KINDS)[number];
export type StageFieldType = (typeof STAGE_FIELD_TYPES)[number];
export type StageToolKind = (typeof STAGE_TOOL_KINDS)[number];

export const DEFAULT_STAGES: { name: string; percent: number; kind: StageKind }[] = [
  { name: "Lead", percent: 10, kind: "open" },
  { name: "Qualified", percent: 20, kind: "open" },
  { name: "Proposal", percent: 50, kind: "open" },
  { name: "Negotiation", percent: 80, kind: "open" },
  { name: "Won", percent: 100, kind: "won" },
  { name: "Lost", percent: 0, kind: "lost" },
];
