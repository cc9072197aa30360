import type { ContactDto } from "@roundbook/backend/contacts/dto/contact.dto";
import type { ContactValues } from "./contact-writes";

/** Only the Outbox's form has `customerId`, to move a refused contact to another customer. */
export type ContactFormValues = ContactValues & { updatedAt: string; customerId?: string };

export function toContactValues(contact?: ContactDto): ContactFormValues {
  return {
    name: contact?.name ?? "",
    title: contact?.title ?? "",
    phone: contact?.phone ?? "",
    email: contact?.email ?? "",
    updatedAt: contact?.updatedAt ?? "",
  };
}
