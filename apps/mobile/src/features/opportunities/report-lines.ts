import type { StageMoveDto } from "@roundbook/backend/opportunities/dto/stage-move.dto";
import type { Answer } from "@roundbook/domain/stage-answers";
import type { StageFieldType } from "@roundbook/domain/stages";
import { formatFullDate } from "@/lib/format/dates";
import { formatNumber } from "@/lib/format/numbers";

/** `text` is undefined for an unanswered question. */
type ReportLine = { key: string; label: string; text: string | undefined };

function formatAnswer(type: StageFieldType, answer: Answer | undefined): string | undefined {
  if (type === "checkbox") return answer ? "Yes" : "No";
  if (answer === undefined) return undefined;
  if (type === "number") return formatNumber(String(answer));
  return type === "date" ? formatFullDate(String(answer)) : String(answer);
}

export function describeMove({ fromStageName, toStageName }: StageMoveDto): string {
  return fromStageName ? `${fromStageName} → ${toStageName}` : `Created in ${toStageName}`;
}

/** The move's reason, then its report's questions as they were asked. */
export function listReportLines({ reason, report }: StageMoveDto): ReportLine[] {
  const answerLines =
    report?.fields.map(({ id, label, type }) => ({
      key: id,
      label,
      text: formatAnswer(type, report.answers[id]),
    })) ?? [];
  return reason ? [{ key: "reason", label: "Reason", text: reason }, ...answerLines] : answerLines;
}
