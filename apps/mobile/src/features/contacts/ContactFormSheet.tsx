import type { ContactDto } from "@roundbook/backend/contacts/dto/contact.dto";
import { CONTACT_RULES } from "@roundbook/domain/customers";
import { type ReactNode, useState } from "react";
import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { useAppForm } from "@/components/forms/use-app-form";
import { contactsApi } from "@/lib/api/resources/contacts";
import { generateId } from "@/lib/ids";
import { useSubmitWrite } from "@/lib/offline/use-outbox";
import type { Customer } from "../customers/customer-queries";
import { useUpdateContactMutation } from "./contact-queries";
import { buildCreateContactWrite, type ContactValues } from "./contact-writes";

type ContactFormSheetProps = {
  customer: Customer;
  /** The contact to edit. Without it, the sheet adds one. */
  contact?: ContactDto;
  onClose: () => void;
};

function toContactValues(contact?: ContactDto): ContactValues & { updatedAt: string } {
  return {
    name: contact?.name ?? "",
    title: contact?.title ?? "",
    phone: contact?.phone ?? "",
    email: contact?.email ?? "",
    updatedAt: contact?.updatedAt ?? "",
  };
}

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
      <TextField
        form={form}
        name="name"
        rule={CONTACT_RULES.name}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField form={form} name="title" rule={CONTACT_RULES.title} />
      <TextField form={form} name="phone" rule={CONTACT_RULES.phone} inputMode="tel" />
      <TextField
        form={form}
        name="email"
        rule={CONTACT_RULES.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
