import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import { WORK_LOG_RULES } from "@roundbook/domain/work-logs";
import { UNSENT_VERSION } from "../../lib/offline/outbox-item";

export type WorkLogFields = Pick<WorkLogDto, "summary" | "outcome" | "nextStep" | "nextStepAt">;

/** The work log form's values. "" means none. */
export type WorkLogValues = Record<keyof WorkLogFields | "updatedAt", string>;

export function toWorkLogValues(
  log: Partial<WorkLogFields & { updatedAt: string }> = {},
): WorkLogValues {
  return {
    summary: log.summary ?? "",
    outcome: log.outcome ?? "",
    nextStep: log.nextStep ?? "",
    nextStepAt: log.nextStepAt ?? "",
    updatedAt: log.updatedAt ?? UNSENT_VERSION,
  };
}

/** The given values as the server stores them: trimmed, with null for none. */
export function toWorkLogFields({
  updatedAt,
  ...values
}: Partial<WorkLogValues>): Partial<WorkLogFields> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, value.trim() || null]),
  );
}

export function formatWorkLogText({
  summary,
  outcome,
  nextStep,
  nextStepAt,
}: WorkLogValues): string {
  const lines = [
    summary,
    outcome && `${WORK_LOG_RULES.outcome.label}: ${outcome}`,
    nextStep && `${WORK_LOG_RULES.nextStep.label}: ${nextStep}`,
    nextStepAt && `Next-step date: ${nextStepAt}`,
  ];
  return lines.filter(Boolean).join("\n");
}

function mergeText(storedText: string, addedText: string, separator: string): string {
  const text = addedText.trim();
  if (text === "") return storedText;
  // A draft can continue the text that was already saved from it.
  return text.startsWith(storedText) ? text : storedText + separator + text;
}

/** Both texts of every field, the stored one first, at the stored log's version. */
export function mergeWorkLogValues(storedLog: WorkLogDto, added: WorkLogValues): WorkLogValues {
  const stored = toWorkLogValues(storedLog);
  return {
    summary: mergeText(stored.summary, added.summary, "\n\n"),
    outcome: mergeText(stored.outcome, added.outcome, "; "),
    nextStep: mergeText(stored.nextStep, added.nextStep, "; "),
    // The earlier date keeps both promises.
    nextStepAt: [stored.nextStepAt, added.nextStepAt].filter(Boolean).sort()[0] ?? "",
    updatedAt: stored.updatedAt,
  };
}
