import type { VisitDto } from "@roundbook/backend/visits/dto/visit.dto";
import { type ReactNode, useState } from "react";
import { UNSENT_VERSION } from "@/lib/offline/outbox-item";
import { CustomerField } from "../../customers/CustomerField";
import { useLoggingContext } from "../../visits/use-logging-context";
import {
  buildCreateVisitWrite,
  buildUpdateVisitWrite,
  type VisitedCustomer,
  type VisitValues,
} from "../../visits/visit-writes";
import { type VisitFormValues, VisitInputs } from "../../visits/VisitInputs";
import { CorrectionFrame } from "./CorrectionFrame";
import { type CorrectionProps, isSavedAsCreation, useCorrectionForm } from "./use-correction-form";

type VisitCorrectionProps = CorrectionProps & {
  values: VisitValues;
  initialCustomer: VisitedCustomer;
  /** Absent when a refused work log is saved as a visit. */
  visit?: VisitDto;
};

export function VisitCorrection({
  values: { visitedAt, summary },
  initialCustomer,
  visit,
  ...props
}: VisitCorrectionProps): ReactNode {
  const [customer, setCustomer] = useState(initialCustomer);
  const context = useLoggingContext(customer.id);
  const form = useCorrectionForm<VisitFormValues>(props.change, {
    values: { visitedAt, summary, customerId: initialCustomer.id, updatedAt: UNSENT_VERSION },
    buildCreation: (id, values) => buildCreateVisitWrite(id, customer, values, context),
    buildEdit:
      visit && ((_values, changes) => buildUpdateVisitWrite(visit, customer, changes, context)),
  });
  const isNewVisit = isSavedAsCreation(props.change);
  return (
    <CorrectionFrame
      {...props}
      form={form}
      hint={visit ? undefined : "You can keep the text as a visit to a customer."}
    >
      {isNewVisit && (
        <CustomerField
          form={form}
          name="customerId"
          valueLabel={initialCustomer.name}
          isRequired
          onSelect={({ value, label }) => setCustomer({ id: value, name: label })}
        />
      )}
      <VisitInputs form={form} visit={isNewVisit ? undefined : visit} />
    </CorrectionFrame>
  );
}
