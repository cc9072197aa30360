import { Injectable } from "@nestjs/common";
import type { TransferKind } from "@roundbook/domain/transfer";
import { ContactWriterRepository } from "./contact-writer.repository.ts";
import { CustomerWriterRepository } from "./customer-writer.repository.ts";
import { OpportunityWriterRepository } from "./opportunity-writer.repository.ts";
import type { ImportRecord, RecordWriter } from "./records.ts";
import { UserWriterService } from "./user-writer.service.ts";
import { VisitWriterService } from "./visit-writer.service.ts";

@Injectable()
export class RecordWriters {
  constructor(
    readonly users: UserWriterService,
    readonly customers: CustomerWriterRepository,
    readonly contacts: ContactWriterRepository,
    readonly opportunities: OpportunityWriterRepository,
    readonly visits: VisitWriterService,
  ) {}

  getWriter(kind: TransferKind): RecordWriter<ImportRecord> {
    return this[kind];
  }
}
