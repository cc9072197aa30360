import type { CustomerDto } from "@roundbook/backend/customers/dto/customer.dto";
import type { CustomerFieldsDto } from "@roundbook/backend/customers/dto/save-customer.dto";
import { deduplicateTags } from "@roundbook/domain/customers";

export type CustomerFields = Pick<CustomerDto, keyof CustomerFieldsDto>;

export const EMPTY_CUSTOMER_VALUES = {
  name: "",
  groupId: "",
  address: "",
  phone: "",
  taxId: "",
  tags: [] as string[],
  /** Text in the tag input that is not a chip yet. It is saved too. */
  newTag: "",
  keyNotes: "",
};

/** Only a new customer has `ownerId`, and only an edit has `updatedAt`. */
export type CustomerValues = typeof EMPTY_CUSTOMER_VALUES & {
  ownerId?: string;
  updatedAt?: string;
};

export const TAG_SEPARATOR = /[,，、]/;

export function parseTags(text: string): string[] {
  return text
    .split(TAG_SEPARATOR)
    .map((tag) => tag.trim())
    .filter(Boolean);
}

export function toCustomerValues(customer: CustomerDto): CustomerValues {
  return {
    name: customer.name,
    groupId: customer.groupId ?? "",
    address: customer.address ?? "",
    phone: customer.phone ?? "",
    taxId: customer.taxId ?? "",
    tags: customer.tags,
    newTag: "",
    keyNotes: customer.keyNotes,
    updatedAt: customer.updatedAt,
  };
}

export function toCustomerFields(values: CustomerValues): CustomerFields {
  return {
    name: values.name.trim(),
    groupId: values.groupId || null,
    address: values.address.trim() || null,
    phone: values.phone.trim() || null,
    taxId: values.taxId.trim() || null,
    tags: deduplicateTags([...values.tags, ...parseTags(values.newTag)]),
    keyNotes: values.keyNotes.trim(),
  };
}
