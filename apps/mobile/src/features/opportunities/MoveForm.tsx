import type { OpportunityCardDto } from "@roundbook/backend/opportunities/dto/opportunity.dto";
import type { StageDto } from "@roundbook/backend/stages/dto/stage.dto";
import { OPPORTUNITY_RULES } from "@roundbook/domain/opportunities";
import { collectAnswers } from "@roundbook/domain/stage-answers";
import { getMoveDirection } from "@roundbook/domain/stage-order";
import type { ReactNode } from "react";
import { Notice } from "@/components/display/Notice";
import { Text } from "@/components/display/Text";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { showToast } from "@/components/overlays/feedback";
import { ApiError } from "@/lib/api/api-error";
import { opportunitiesApi } from "@/lib/api/resources/opportunities";
import { AnswerField, type AnswerValues, buildEmptyAnswers } from "../stages/AnswerField";
import { useMoveOpportunityMutation } from "./opportunity-queries";

type MoveFormProps = {
  opportunity: OpportunityCardDto;
  /** Undefined when that stage has been removed, which the server answers with a conflict. */
  source: StageDto | undefined;
  target: StageDto;
  subtitle: string;
  onReload: (opportunity: OpportunityCardDto) => void;
  onClose: () => void;
};

/** The target's report form for a forward move, or the reason for a backward one. */
export function MoveForm({
  opportunity,
  source,
  target,
  subtitle,
  onReload,
  onClose,
}: MoveFormProps): ReactNode {
  const { mutateAsync: moveOpportunity, error } = useMoveOpportunityMutation(opportunity.id);
  const isInTarget = opportunity.stageId === target.id;
  const isBackward = !isInTarget && source && getMoveDirection(source, target) === "backward";
  const isLost = target.kind === "lost";
  const questions = isBackward ? [] : target.fields;
  const emptyValues: AnswerValues = {
    reason: "",
    lostReason: "",
    ...buildEmptyAnswers(target.fields),
  };
  const form = useAppForm({
    values: emptyValues,
    onSubmit: (values) =>
      moveOpportunity({
        stageId: target.id,
        updatedAt: opportunity.updatedAt,
        answers: collectAnswers(questions, values),
        reason: String(values.reason),
        lostReason: String(values.lostReason),
      }),
    fetchLatestValues: async () => {
      onReload(await opportunitiesApi.getOpportunity(opportunity.id));
      return emptyValues;
    },
  });
  const backwardVerb = opportunity.closedAt ? "Reopen in" : "Move back to";

  return (
    <FormSheet
      form={form}
      title={`${isBackward ? backwardVerb : "Move to"} ${target.name} · ${target.percent}%`}
      subtitle={subtitle}
      submitLabel={error instanceof ApiError && !error.isRefusal ? "Retry" : "Submit and move"}
      draftKey={`stage-report:${opportunity.id}:${target.id}`}
      draftSheet={{ name: "stageReport", opportunityId: opportunity.id, stageId: target.id }}
      needsConnection
      onClose={onClose}
      onSaved={() => {
        onClose();
        showToast(`Moved to ${target.name}`);
      }}
    >
      {isInTarget && <Notice tone="warning" message={`It is already in ${target.name}`} />}
      {isBackward && (
        <TextField form={form} name="reason" rule={OPPORTUNITY_RULES.reason} multiline />
      )}
      {isLost && (
        <TextField
          form={form}
          name="lostReason"
          rule={OPPORTUNITY_RULES.lostReason}
          hint="A few words, such as Price or No budget. The Dashboard groups by it."
        />
      )}
      {questions.map((question) => (
        <AnswerField key={question.id} form={form} question={question} />
      ))}
      {!isBackward && !isLost && questions.length === 0 && (
        <Text color="muted">This stage has no questions to answer.</Text>
      )}
    </FormSheet>
  );
}
