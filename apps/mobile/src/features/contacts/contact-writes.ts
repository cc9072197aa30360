import type { ContactDto } from "@roundbook/backend/contacts/dto/contact.dto";
import { type QueuedWrite, UNSENT_VERSION } from "../../lib/offline/outbox-item";

export type ContactValues = Record<"name" | "title" | "phone" | "email", string>;

export function buildCreateContactWrite(
  id: string,
  customerId: string,
  values: ContactValues,
): QueuedWrite {
  const fields = {
    name: values.name.trim(),
    title: values.title.trim() || null,
    phone: values.phone.trim() || null,
    email: values.email.trim() || null,
  };
  const preview: ContactDto = { ...fields, id, customerId, updatedAt: UNSENT_VERSION };
  return {
    method: "POST",
    path: `/customers/${customerId}/contacts`,
    body: { ...fields, id },
    resource: "contact",
    recordId: id,
    dependsOn: [customerId],
    title: `New contact: ${fields.name}`,
    text: Object.values(fields).filter(Boolean).join("\n"),
    record: { resource: "contact", fields: preview },
    previews: [{ resource: "contact", recordId: id, fields: preview, isNew: true }],
  };
}
