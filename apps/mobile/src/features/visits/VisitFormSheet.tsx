import { VISIT_RULES } from "@roundbook/domain/work-logs";
import { isFuture } from "date-fns/isFuture";
import { type ReactNode, useEffect, useState } from "react";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { showToast } from "@/components/overlays/feedback";
import { visitsApi } from "@/lib/api/resources/visits";
import { joinDetails } from "@/lib/format/text";
import { generateId } from "@/lib/ids";
import { UNSENT_VERSION } from "@/lib/offline/outbox-item";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import { DeleteVisitButton } from "./DeleteVisitButton";
import { useLoggingContext } from "./use-logging-context";
import type { Visit } from "./visit-queries";
import {
  buildCreateVisitWrite,
  buildUpdateVisitWrite,
  type VisitedCustomer,
  type VisitValues,
} from "./visit-writes";

type VisitFormValues = VisitValues & { updatedAt: string };

type VisitFormSheetProps = {
  customer: VisitedCustomer;
  /** The visit to edit. Without it, the sheet logs a new one. */
  visit?: Visit;
  onClose: () => void;
  /** Runs instead of `onClose` after a save. */
  onSaved?: () => void;
};

function toFormValues({ visitedAt, summary, updatedAt }: Visit): VisitFormValues {
  return { visitedAt, summary, updatedAt };
}

export function VisitFormSheet({
  customer,
  visit,
  onClose,
  onSaved,
}: VisitFormSheetProps): ReactNode {
  const context = useLoggingContext(customer.id);
  const submitWrite = useSubmitWrite();
  const [newId] = useState(generateId);
  const [openedAt] = useState(() => new Date().toISOString());

  const form = useAppForm<VisitFormValues>({
    values: visit
      ? toFormValues(visit)
      : { visitedAt: openedAt, summary: "", updatedAt: UNSENT_VERSION },
    fetchLatestValues: visit && (() => visitsApi.getVisit(visit.id).then(toFormValues)),
    onSubmit: async (values, changes) => {
      await submitWrite(
        visit
          ? buildUpdateVisitWrite(
              { ...visit, updatedAt: values.updatedAt },
              customer,
              changes,
              context,
            )
          : buildCreateVisitWrite(newId, customer, values, context),
      );
      showToast("Visit saved");
    },
  });

  // A draft holds only changed fields. Stamping the time when typing starts puts it in the draft,
  // so a visit that is restored the next day keeps its own date.
  const { fields, isDirty } = form;
  useEffect(() => {
    if (isDirty && fields.getValues("visitedAt") === openedAt) {
      fields.setValue("visitedAt", new Date().toISOString());
    }
  }, [fields, isDirty, openedAt]);

  const validateTime = (visitedAt: string): string | undefined =>
    visitedAt !== visit?.visitedAt && isFuture(visitedAt)
      ? "A visit cannot be in the future"
      : undefined;

  return (
    <FormSheet
      form={form}
      title={visit ? "Edit visit" : "Log visit"}
      subtitle={joinDetails([customer.name, visit?.eventTitle])}
      draftKey={`visit:${visit?.id ?? customer.id}`}
      onClose={onClose}
      onSaved={onSaved}
    >
      <TextField
        form={form}
        name="summary"
        rule={VISIT_RULES.summary}
        placeholder="Who did you meet, and what was said?"
        hint={visit?.workLogId ? "This is also the summary of your work log." : undefined}
        autoFocus={!visit}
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
      {visit && <DeleteVisitButton visit={visit} onDeleted={onClose} />}
    </FormSheet>
  );
}
