import { VISIT_RULES } from "@roundbook/domain/work-logs";
import { isFuture } from "date-fns/isFuture";
import type { ReactNode } from "react";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { TextField } from "@/components/forms/TextField";
import type { AppForm } from "@/components/forms/use-app-form";
import type { Visit } from "./visit-queries";
import type { VisitValues } from "./visit-writes";

/** Only the Outbox's form has `customerId`, to move a refused visit to another customer. */
export type VisitFormValues = VisitValues & { updatedAt: string; customerId?: string };

type VisitInputsProps = { form: AppForm<VisitFormValues>; visit?: Visit; autoFocus?: boolean };

export function VisitInputs({ form, visit, autoFocus }: VisitInputsProps): ReactNode {
  const validateTime = (visitedAt: string): string | undefined =>
    visitedAt !== visit?.visitedAt && isFuture(visitedAt)
      ? "A visit cannot be in the future"
      : undefined;

  return (
    <>
      <TextField
        form={form}
        name="summary"
        rule={VISIT_RULES.summary}
        placeholder="Who did you meet, and what was said?"
        hint={visit?.workLogId ? "This is also the summary of your work log." : undefined}
        autoFocus={autoFocus}
        multiline
      />
      {!visit?.workLogId && (
        <DateTimeField
          form={form}
          name="visitedAt"
          label="Visited"
          isRequired
          validate={validateTime}
        />
      )}
    </>
  );
}
