import { Injectable } from "@nestjs/common";
import type { Actor, Caller } from "../access/caller.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { assertValidPeriod } from "../common/periods.ts";
import { AuditRepository, type NewAuditEntry } from "./audit.repository.ts";
import type { AuditEntryPageDto, AuditQueryDto } from "./dto/audit-entry.dto.ts";

@Injectable()
export class AuditService {
  constructor(private readonly repository: AuditRepository) {}

  recordEntry(actor: Actor, entry: NewAuditEntry): Promise<void> {
    return this.repository.insertEntry(actor, entry);
  }

  /** Records a change to the user `userId`. */
  recordUserEntry(actor: Actor, userId: string, description: string): Promise<void> {
    return this.recordEntry(actor, { category: "user", description, recordId: userId });
  }

  async listEntries(caller: Caller, query: AuditQueryDto): Promise<AuditEntryPageDto> {
    assertValidPeriod(query);
    const page = parsePageRequest(query, [TimestampType, IdType]);
    const entries = await this.repository.listEntries(caller, query, page);
    return buildPage(entries, page, (entry) => [entry.createdAt, entry.id]);
  }
}
