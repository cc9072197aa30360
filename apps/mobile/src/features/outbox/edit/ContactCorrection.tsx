import type { ContactDto } from "@roundbook/backend/contacts/dto/contact.dto";
import type { ReactNode } from "react";
import { type ContactFormValues, toContactValues } from "../../contacts/contact-values";
import { buildCreateContactWrite } from "../../contacts/contact-writes";
import { ContactInputs } from "../../contacts/ContactInputs";
import { useCustomerQuery } from "../../customers/customer-queries";
import { CustomerField } from "../../customers/CustomerField";
import { CorrectionFrame } from "./CorrectionFrame";
import { type CorrectionProps, useCorrectionForm } from "./use-correction-form";

export function ContactCorrection({
  contact,
  ...props
}: CorrectionProps & { contact: ContactDto }): ReactNode {
  const { customer } = useCustomerQuery(contact.customerId);
  const form = useCorrectionForm<ContactFormValues>(props.change, {
    values: { ...toContactValues(contact), customerId: contact.customerId },
    buildCreation: (id, { customerId = "", ...values }) =>
      buildCreateContactWrite(id, customerId, values),
  });
  return (
    <CorrectionFrame {...props} form={form}>
      <CustomerField form={form} name="customerId" valueLabel={customer?.name} isRequired />
      <ContactInputs form={form} />
    </CorrectionFrame>
  );
}
