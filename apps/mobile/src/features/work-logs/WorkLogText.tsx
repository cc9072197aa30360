import type { WorkLogDto } from "@roundbook/backend/work-logs/dto/work-log.dto";
import { WORK_LOG_RULES } from "@roundbook/domain/work-logs";
import type { ReactNode } from "react";
import { Text } from "@/components/display/Text";
import { formatDate } from "@/lib/format/dates";
import { joinDetails } from "@/lib/format/text";

type WorkLogTextProps = {
  log: Pick<WorkLogDto, "summary" | "outcome" | "nextStep" | "nextStepAt">;
};

function LabelledText({ label, text }: { label: string; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Text>
      <Text variant="label" color="muted">{`${label}: `}</Text>
      {text}
    </Text>
  );
}

/** What was written in a work log or a visit, in full. */
export function WorkLogText({ log }: WorkLogTextProps): ReactNode {
  const { summary, outcome, nextStep, nextStepAt } = log;
  return (
    <>
      <Text>{summary}</Text>
      <LabelledText label={WORK_LOG_RULES.outcome.label} text={outcome} />
      <LabelledText
        label={WORK_LOG_RULES.nextStep.label}
        text={joinDetails([nextStep, nextStepAt && formatDate(nextStepAt)])}
      />
    </>
  );
}
