import type { ContactDto } from "@roundbook/backend/contacts/dto/contact.dto";
import { type ReactNode, useState } from "react";
import { FormSheet } from "@/components/forms/FormSheet";
import { useAppForm } from "@/components/forms/use-app-form";
import { contactsApi } from "@/lib/api/resources/contacts";
import { generateId } from "@/lib/ids";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import type { Customer } from "../customers/customer-queries";
import { useUpdateContactMutation } from "./contact-queries";
import { toContactValues } from "./contact-values";
import { buildCreateContactWrite } from "./contact-writes";
import { ContactInputs } from "./ContactInputs";

type ContactFormSheetProps = {
  customer: Customer;
  /** The contact to edit. Without it, the sheet adds one. */
  contact?: ContactDto;
  onClose: () => void;
};

export function ContactFormSheet({ customer, contact, onClose }: ContactFormSheetProps): ReactNode {
  const [id] = useState(() => contact?.id ?? generateId());
  const submitWrite = useSubmitWrite();
  const { mutateAsync: updateContact } = useUpdateContactMutation(id);
  const form = useAppForm({
    values: toContactValues(contact),
    onSubmit: (values, changedValues) =>
      contact
        ? updateContact({ ...changedValues, updatedAt: values.updatedAt })
        : submitWrite(buildCreateContactWrite(id, customer.id, values)),
    fetchLatestValues: async () => toContactValues(await contactsApi.getContact(id)),
  });
  return (
    <FormSheet
      form={form}
      title={contact ? "Edit contact" : "New contact"}
      subtitle={customer.name}
      needsConnection={contact !== undefined}
      onClose={onClose}
    >
      <ContactInputs form={form} />
    </FormSheet>
  );
}
