import { isIsoDate } from "./dates.ts";
import type { FieldErrors } from "./errors.ts";
import type { StageFieldType } from "./stages.ts";
import { type TextRule, validateText } from "./text-rules.ts";

export type Question = {
  id: string;
  label: string;
  type: StageFieldType;
  options: string[];
  required: boolean;
};

/** A number field's answer is a JSON number or a decimal string. */
export type Answer = string | number | boolean;

/** Keyed by field id. An unanswered field has no key. */
export type Answers = Record<string, Answer>;

const MAX_TEXT_ANSWER_LENGTH = 2000;
const NUMBER_PATTERN = /^-?\d{1,15}(\.\d{1,6})?$/;

function isBlank(value: unknown): boolean {
  return value === undefined || value === null || (typeof value === "string" && !value.trim());
}

export function getTextAnswerRule({ label, required }: Question): TextRule {
  return { label, required, maxLength: MAX_TEXT_ANSWER_LENGTH };
}

/** Returns the error message, or undefined when valid. */
export function validateAnswer(question: Question, value: unknown): string | undefined {
  const { label, type, options, required } = question;
  if (type === "checkbox" && required && value !== true) return `${label} must be ticked`;
  if (isBlank(value)) return required ? `${label} is required` : undefined;

  switch (type) {
    case "text":
      return validateText(getTextAnswerRule(question), value);
    case "number":
      return ["string", "number"].includes(typeof value) && NUMBER_PATTERN.test(String(value))
        ? undefined
        : `${label} must be a number with at most 15 digits and 6 decimals`;
    case "date":
      return isIsoDate(value) ? undefined : `${label} is not a valid date`;
    case "choice":
      return options.includes(value as string) ? undefined : `${label} must be one of its choices`;
    case "checkbox":
      return typeof value === "boolean" ? undefined : `${label} must be true or false`;
  }
}

/** Returns a message per field id. An answer to an unknown field is refused, not dropped. */
export function validateAnswers(
  questions: readonly Question[],
  values: Record<string, unknown>,
): FieldErrors {
  const errors: FieldErrors = {};
  for (const question of questions) {
    const message = validateAnswer(question, values[question.id]);
    if (message) errors[question.id] = message;
  }
  if (Object.keys(values).some((key) => !questions.some(({ id }) => id === key))) {
    errors.answers = "This stage's form has changed. Check your answers and submit again.";
  }
  return errors;
}

/** The non-blank answers to `questions` among valid `values`, with text trimmed. */
export function collectAnswers(
  questions: readonly Question[],
  values: Record<string, unknown>,
): Answers {
  const answers: Answers = {};
  for (const { id } of questions) {
    const value = values[id] as Answer;
    if (!isBlank(value)) answers[id] = typeof value === "string" ? value.trim() : value;
  }
  return answers;
}
