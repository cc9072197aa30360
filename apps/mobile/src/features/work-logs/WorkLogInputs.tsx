import { WORK_LOG_RULES } from "@roundbook/domain/work-logs";
import type { ReactNode } from "react";
import { TextField } from "@/components/forms/TextField";
import type { AppForm } from "@/components/forms/use-app-form";
import { DueDateField } from "../follow-ups/DueDateField";
import type { WorkLogValues } from "./work-log-values";

type WorkLogInputsProps = { form: AppForm<WorkLogValues>; autoFocus?: boolean };

export function WorkLogInputs({ form, autoFocus }: WorkLogInputsProps): ReactNode {
  return (
    <>
      <TextField
        form={form}
        name="summary"
        rule={WORK_LOG_RULES.summary}
        placeholder="What happened?"
        autoFocus={autoFocus}
        multiline
      />
      <TextField
        form={form}
        name="outcome"
        rule={WORK_LOG_RULES.outcome}
        placeholder="What was agreed?"
      />
      <TextField
        form={form}
        name="nextStep"
        rule={WORK_LOG_RULES.nextStep}
        placeholder="What did you promise?"
      />
      <DueDateField
        form={form}
        name="nextStepAt"
        label="Next-step date"
        hint="With a date, the next step becomes a follow-up."
      />
    </>
  );
}
