import type { CustomerFieldName } from "@roundbook/domain/customers";
import type { CustomerDto } from "./dto/customer.dto.ts";

type TrackedFields = Pick<CustomerDto, Exclude<CustomerFieldName, "group"> | "groupName">;

export type FieldChange = {
  field: CustomerFieldName;
  oldValue: string | null;
  newValue: string | null;
};

/** The values as people read them, so that history outlives a renamed or removed group. */
function getDisplayValues(customer: TrackedFields): Record<CustomerFieldName, string | null> {
  return {
    name: customer.name,
    group: customer.groupName,
    address: customer.address,
    phone: customer.phone,
    taxId: customer.taxId,
    tags: customer.tags.join(", ") || null,
    keyNotes: customer.keyNotes || null,
  };
}

export function listFieldChanges(before: TrackedFields, after: TrackedFields): FieldChange[] {
  const oldValues = getDisplayValues(before);
  const newValues = getDisplayValues(after);
  return (Object.keys(oldValues) as CustomerFieldName[])
    .map((field) => ({ field, oldValue: oldValues[field], newValue: newValues[field] }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}
