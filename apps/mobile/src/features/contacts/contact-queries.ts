import type { ContactDto } from "@roundbook/backend/contacts/dto/contact.dto";
import type { UpdateContactDto } from "@roundbook/backend/contacts/dto/save-contact.dto";
import type { UseQueryResult } from "@tanstack/react-query";
import { contactsApi } from "@/lib/api/resources/contacts";
import { type ApiMutation, useApiMutation } from "@/lib/api/use-api-mutation";
import { useApiQuery } from "@/lib/api/use-api-query";
import type { WithSyncStatus } from "@/lib/offline/pending-records";
import { usePendingList } from "@/lib/offline/use-outbox";
import { useIsCustomerUnsent } from "../customers/customer-queries";

export type Contact = WithSyncStatus<ContactDto>;

/** An empty `customerId` fetches nothing. */
export function useContactsQuery(customerId: string): {
  query: UseQueryResult<ContactDto[]>;
  contacts: Contact[] | undefined;
} {
  const isCustomerUnsent = useIsCustomerUnsent(customerId);
  const query = useApiQuery({
    queryKey: ["contacts", customerId],
    queryFn: () => contactsApi.listContacts(customerId),
    enabled: customerId !== "" && !isCustomerUnsent,
    readFromBook: (book) => book.listContacts(customerId),
  });
  const contacts = usePendingList("contact", query, (contact) => contact.customerId === customerId);
  return { query, contacts: contacts ?? (isCustomerUnsent ? [] : undefined) };
}

export function useUpdateContactMutation(id: string): ApiMutation<ContactDto, UpdateContactDto> {
  return useApiMutation((body) => contactsApi.updateContact(id, body));
}

export function useDeleteContactMutation(): ApiMutation<void, string> {
  return useApiMutation(contactsApi.deleteContact);
}
