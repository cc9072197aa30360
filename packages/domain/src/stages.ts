import type { TextRule } from "./text-rules.ts";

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

export const STAGE_LIMITS = {
  openStages: 20,
  fields: 30,
  tools: 20,
  listItems: 50,
  quietDays: 730,
};

function validateWebAddress(url: string): string | undefined {
  return /^https?:\/\/[^\s/?#\\]+([/?#]\S*)?$/i.test(url)
    ? undefined
    : "Web address must start with https:// or http:// and have no spaces";
}

export const STAGE_RULES = {
  name: { label: "Name", required: true, maxLength: 60 },
  fieldLabel: { label: "Question", required: true, maxLength: 120 },
  option: { label: "A choice", required: true, maxLength: 120 },
  toolTitle: { label: "Title", required: true, maxLength: 120 },
  url: { label: "Web address", required: true, maxLength: 2000, validate: validateWebAddress },
  checklistItem: { label: "An item", required: true, maxLength: 200 },
} satisfies Record<string, TextRule>;

/** Checks a field's choices or a checklist's items as a whole. Returns the error message. */
export function validateItemList(label: string, items: readonly string[]): string | undefined {
  if (items.length === 0) return `${label}: add at least one`;
  if (items.length > STAGE_LIMITS.listItems) {
    return `${label}: at most ${STAGE_LIMITS.listItems} are allowed`;
  }
  const duplicate = items.find((item, index) => items.indexOf(item) !== index);
  return duplicate && `${label}: "${duplicate}" is listed twice`;
}
