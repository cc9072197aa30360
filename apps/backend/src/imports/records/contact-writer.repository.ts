import { Injectable } from "@nestjs/common";
import type { Caller } from "../../access/caller.ts";
import { CustomerWriterRepository } from "./customer-writer.repository.ts";
import { RecordsRepository } from "./records.repository.ts";
import {
  type ContactRecord,
  listCustomerIds,
  listUpdatedRecords,
  type RecordUpdate,
  type RecordWriter,
} from "./records.ts";

@Injectable()
export class ContactWriterRepository implements RecordWriter<ContactRecord> {
  constructor(
    private readonly records: RecordsRepository,
    private readonly customers: CustomerWriterRepository,
  ) {}

  async insertRecords(caller: Caller, contacts: ContactRecord[]): Promise<void> {
    await this.records.insertRecords(caller, "contacts", contacts, {
      createdBy: caller.userId,
      createdAt: caller.now,
    });
    await this.customers.refreshSearchTexts(caller, listCustomerIds(contacts));
  }

  async updateRecords(caller: Caller, updates: RecordUpdate<ContactRecord>[]): Promise<void> {
    const contacts = listUpdatedRecords(updates);
    await this.records.updateRecords(caller, "contacts", contacts);
    await this.customers.refreshSearchTexts(caller, listCustomerIds(contacts));
  }

  async deleteUnusedRecords(caller: Caller, contacts: ContactRecord[]): Promise<string[]> {
    const deletedIds = await this.records.markUnusedDeleted(caller, "contacts", contacts);
    await this.customers.refreshSearchTexts(caller, listCustomerIds(contacts));
    return deletedIds;
  }
}
