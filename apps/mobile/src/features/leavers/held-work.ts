import type { HeldWorkDto } from "@roundbook/backend/leavers/dto/leaver.dto";
import { formatCount } from "@/lib/format/numbers";
import { joinDetails } from "@/lib/format/text";

export type WorkKind = keyof HeldWorkDto;

const WORK_NOUNS: Record<WorkKind, [singular: string, plural?: string]> = {
  customerCount: ["customer"],
  opportunityCount: ["open opportunity", "open opportunities"],
  followUpCount: ["follow-up"],
  eventCount: ["future event"],
  reportCount: ["direct report"],
};

/** "3 open opportunities" */
export function formatWorkCount(work: HeldWorkDto, kind: WorkKind): string {
  return formatCount(work[kind], ...WORK_NOUNS[kind]);
}

/** "12 customers · 1 follow-up", or "" when the user holds nothing. */
export function describeHeldWork(work: HeldWorkDto): string {
  const kinds = Object.keys(WORK_NOUNS) as WorkKind[];
  return joinDetails(kinds.map((kind) => work[kind] > 0 && formatWorkCount(work, kind)));
}
