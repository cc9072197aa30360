import { type ReactNode, useEffect, useState } from "react";
import { FormSheet } from "@/components/forms/FormSheet";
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
import { buildCreateVisitWrite, buildUpdateVisitWrite, type VisitedCustomer } from "./visit-writes";
import { type VisitFormValues, VisitInputs } from "./VisitInputs";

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
  const draftKey = `visit:${visit?.id ?? customer.id}`;
  const submitWrite = useSubmitWrite(draftKey);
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

  return (
    <FormSheet
      form={form}
      title={visit ? "Edit visit" : "Log visit"}
      subtitle={joinDetails([customer.name, visit?.eventTitle])}
      draftKey={draftKey}
      draftSheet={{
        name: "visit",
        customer: { id: customer.id, name: customer.name },
        visitId: visit?.id,
      }}
      onClose={onClose}
      onSaved={onSaved}
    >
      <VisitInputs form={form} visit={visit} autoFocus={!visit} />
      {visit && <DeleteVisitButton visit={visit} onDeleted={onClose} />}
    </FormSheet>
  );
}
