import type { ContactDto } from "@roundbook/backend/contacts/dto/contact.dto";
import type { UpdateContactDto } from "@roundbook/backend/contacts/dto/save-contact.dto";
import { api } from "../client";

export const contactsApi = {
  listContacts: (customerId: string): Promise<ContactDto[]> =>
    api.getAllPages(`/customers/${customerId}/contacts`),
  getContact: (id: string): Promise<ContactDto> => api.get(`/contacts/${id}`),
  updateContact: (id: string, body: UpdateContactDto): Promise<ContactDto> =>
    api.patch(`/contacts/${id}`, body),
  deleteContact: (id: string): Promise<void> => api.delete(`/contacts/${id}`),
};
