import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import { type QueuedWrite, UNSENT_VERSION } from "../../lib/offline/outbox-item";
import type { CustomerFields } from "./customer-values";

export type NewCustomer = CustomerFields & Pick<CustomerDto, "id" | "ownerId">;

/** What the preview shows in place of the server's values. */
type PreviewContext = Pick<CustomerDto, "companyId" | "groupName" | "ownerName" | "createdAt">;

export function buildCreateCustomerWrite(
  customer: NewCustomer,
  context: PreviewContext,
): QueuedWrite {
  const { id, name, address, phone, taxId, tags, keyNotes } = customer;
  const preview: CustomerDto = {
    ...customer,
    ...context,
    lastVisitAt: null,
    visitDueOn: null,
    watched: false,
    canEdit: true,
    updatedAt: UNSENT_VERSION,
  };
  return {
    method: "POST",
    path: "/customers",
    body: customer,
    resource: "customer",
    recordId: id,
    title: `New customer: ${name}`,
    text: [name, address, phone, taxId, tags.join(", "), keyNotes].filter(Boolean).join("\n"),
    record: { resource: "customer", fields: preview },
    previews: [{ resource: "customer", recordId: id, fields: preview, isNew: true }],
  };
}

export function buildWatchWrite(
  { id, name }: Pick<CustomerDto, "id" | "name">,
  watched: boolean,
): QueuedWrite {
  return {
    method: watched ? "PUT" : "DELETE",
    path: `/customers/${id}/watch`,
    resource: "customer",
    recordId: id,
    title: `${watched ? "Watch" : "Unwatch"}: ${name}`,
    previews: [{ resource: "customer", recordId: id, fields: { watched } }],
  };
}
