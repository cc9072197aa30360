import { OPPORTUNITY_RULES } from "@roundbook/domain/opportunities";
import {
  type Answers,
  collectAnswers,
  type Question,
  validateAnswers,
} from "@roundbook/domain/stage-answers";
import { getMoveDirection, type MoveDirection } from "@roundbook/domain/stage-order";
import { validateText } from "@roundbook/domain/text-rules";
import { InvalidFieldsError } from "../common/api-error.ts";
import type { StageDto } from "../stages/dto/stage.dto.ts";
import type { MoveOpportunityDto } from "./dto/move-opportunity.dto.ts";

export type MoveContent = {
  direction: MoveDirection;
  reason: string | null;
  lostReason: string | null;
  report: { fields: Question[]; answers: Answers } | null;
};

function copyQuestion({ id, label, type, options, required }: Question): Question {
  return { id, label, type, options, required };
}

/** Validates what the move from `from` to `to` requires, and returns what is stored of it. */
export function parseMoveContent(
  from: StageDto,
  to: StageDto,
  request: MoveOpportunityDto,
): MoveContent {
  const { answers = {}, reason = null, lostReason = null } = request;
  const direction = getMoveDirection(from, to);
  if (direction === "backward") {
    const reasonError = validateText(OPPORTUNITY_RULES.reason, reason);
    if (reasonError) throw new InvalidFieldsError({ reason: reasonError });
    return { direction, reason, lostReason: null, report: null };
  }

  const isLost = to.kind === "lost";
  const errors = validateAnswers(to.fields, answers);
  const lostReasonError = isLost && validateText(OPPORTUNITY_RULES.lostReason, lostReason);
  if (lostReasonError) errors.lostReason = lostReasonError;
  if (Object.keys(errors).length > 0) throw new InvalidFieldsError(errors);
  return {
    direction,
    reason,
    lostReason: isLost ? lostReason : null,
    report: { fields: to.fields.map(copyQuestion), answers: collectAnswers(to.fields, answers) },
  };
}
