import { getTextAnswerRule, type Question, validateAnswer } from "@roundbook/domain/stage-answers";
import type { ReactNode } from "react";
import type { Option } from "@/components/controls/options";
import { CheckboxField } from "@/components/forms/CheckboxField";
import { DateField } from "@/components/forms/DateField";
import { DecimalField } from "@/components/forms/DecimalField";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import type { AppForm } from "@/components/forms/use-app-form";

/** Keyed by field id, as the server's error messages are. */
export type AnswerValues = Record<string, string | boolean>;

const NO_ANSWER: Option = { value: "", label: "No answer" };

export function buildEmptyAnswers(questions: readonly Question[]): AnswerValues {
  return Object.fromEntries(
    questions.map(({ id, type }) => [id, type === "checkbox" ? false : ""]),
  );
}

export function AnswerField({
  form,
  question,
}: {
  form: AppForm<AnswerValues>;
  question: Question;
}): ReactNode {
  const props = {
    form,
    name: question.id,
    label: question.label,
    isRequired: question.required,
    validate: (value: unknown) => validateAnswer(question, value),
  };
  switch (question.type) {
    case "text":
      return (
        <TextField form={form} name={question.id} rule={getTextAnswerRule(question)} multiline />
      );
    case "number":
      return <DecimalField {...props} allowsNegative />;
    case "date":
      return <DateField {...props} />;
    case "checkbox":
      return <CheckboxField {...props} />;
    case "choice": {
      const options = question.options.map((option) => ({ value: option, label: option }));
      return (
        <SelectField {...props} options={question.required ? options : [NO_ANSWER, ...options]} />
      );
    }
  }
}
