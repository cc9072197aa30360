import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { ReactNode } from "react";
import { type CustomerValues, toCustomerValues } from "../../customers/customer-values";
import { NewCustomerInputs } from "../../customers/NewCustomerInputs";
import { useBuildCustomerWrite } from "../../customers/use-build-customer-write";
import { CorrectionFrame } from "./CorrectionFrame";
import { type CorrectionProps, useCorrectionForm } from "./use-correction-form";

export function CustomerCorrection({
  customer,
  ...props
}: CorrectionProps & { customer: CustomerDto }): ReactNode {
  const form = useCorrectionForm<CustomerValues>(props.change, {
    values: { ...toCustomerValues(customer), ownerId: customer.ownerId ?? "" },
    buildCreation: useBuildCustomerWrite(),
  });
  return (
    <CorrectionFrame {...props} form={form}>
      <NewCustomerInputs form={form} />
    </CorrectionFrame>
  );
}
