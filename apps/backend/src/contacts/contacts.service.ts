import { randomUUID } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { MAX_CONTACT_COUNT } from "@roundbook/domain/customers";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import {
  ApiError,
  assertRepeatedByAuthor,
  assertUnchanged,
  requireFound,
} from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, StringType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { CustomerAccessService } from "../customers/customer-access.service.ts";
import { SearchTextService } from "../customers/search-text.service.ts";
import { ContactsRepository, type NewContact, type StoredContact } from "./contacts.repository.ts";
import type { ContactDto, ContactPageDto } from "./dto/contact.dto.ts";
import type { CreateContactDto, UpdateContactDto } from "./dto/save-contact.dto.ts";

/** Every write locks the customer first, which also serializes the writes to its contacts. */
@Injectable()
export class ContactsService {
  constructor(
    private readonly repository: ContactsRepository,
    private readonly access: CustomerAccessService,
    private readonly searchText: SearchTextService,
    private readonly audit: AuditService,
  ) {}

  async listContacts(
    caller: Caller,
    customerId: string,
    query: PageQueryDto,
  ): Promise<ContactPageDto> {
    const page = parsePageRequest(query, [StringType, IdType]);
    await this.access.requireVisible(caller, customerId, "none");
    const contacts = await this.repository.listContacts(caller, customerId, page);
    return buildPage(contacts, page, ({ name, id }) => [name, id]);
  }

  async createContact(
    caller: Caller,
    customerId: string,
    request: CreateContactDto,
  ): Promise<ContactDto> {
    const survivor = requireFound(await this.access.findSurvivor(caller, customerId, "update"));
    const { id = randomUUID(), name, title = null, phone = null, email = null } = request;
    const contact = { id, customerId: survivor.id, name, title, phone, email };
    const existing = request.id && (await this.repository.findContact(caller, id));
    if (existing) return this.answerRepeatedCreate(caller, contact, existing);

    await this.access.requireEditable(caller, survivor.id, "none");
    if ((await this.repository.countContacts(caller, survivor.id)) >= MAX_CONTACT_COUNT) {
      throw new ApiError("invalid", `A customer can have at most ${MAX_CONTACT_COUNT} contacts`);
    }
    const created = requireFound(await this.repository.insertContact(caller, contact));
    await this.searchText.refreshSearchText(caller, survivor.id);
    return created;
  }

  async getContact(caller: Caller, id: string): Promise<ContactDto> {
    const contact = await this.requireContact(caller, id);
    await this.access.requireVisible(caller, contact.customerId, "none");
    return contact;
  }

  async updateContact(caller: Caller, id: string, request: UpdateContactDto): Promise<ContactDto> {
    assertUnchanged(await this.lockEditableContact(caller, id), request);
    const contact = await this.repository.updateContact(caller, id, request);
    await this.searchText.refreshSearchText(caller, contact.customerId);
    return contact;
  }

  async deleteContact(caller: Caller, id: string): Promise<void> {
    const { name, customerId } = await this.lockEditableContact(caller, id);
    await this.repository.markDeleted(caller, id);
    await this.searchText.refreshSearchText(caller, customerId);
    await this.audit.recordEntry(caller, {
      category: "deletion",
      description: `Deleted contact ${name}`,
      recordId: id,
    });
  }

  private async requireContact(caller: Caller, id: string): Promise<ContactDto> {
    const { createdBy, createdAt, deletedAt, ...contact } = requireFound(
      await this.repository.findContact(caller, id),
    );
    if (deletedAt) throw new ApiError("not_found");
    return contact;
  }

  private async lockEditableContact(caller: Caller, id: string): Promise<ContactDto> {
    const { customerId } = await this.requireContact(caller, id);
    await this.access.requireEditable(caller, customerId, "update");
    // The contact may have changed during the wait for the lock.
    return this.requireContact(caller, id);
  }

  /** A contact that has since been deleted or hidden is described by the request's own values. */
  private async answerRepeatedCreate(
    caller: Caller,
    requested: NewContact,
    { createdBy, createdAt, deletedAt, ...stored }: StoredContact,
  ): Promise<ContactDto> {
    assertRepeatedByAuthor(caller, createdBy);
    const customer = await this.access.findSurvivor(caller, stored.customerId, "none");
    return customer?.isVisible && !deletedAt ? stored : { ...requested, updatedAt: createdAt };
  }
}
