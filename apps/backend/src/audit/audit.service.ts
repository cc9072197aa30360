import { Injectable } from "@nestjs/common";
import type { Tenant } from "../access/caller.ts";
import { AuditRepository, type NewAuditEntry } from "./audit.repository.ts";

@Injectable()
export class AuditService {
  constructor(private readonly repository: AuditRepository) {}

  /** `actor` is a Caller, or a bare Tenant for the operator command and scheduled jobs. */
  recordEntry(actor: Tenant & { userId?: string }, entry: NewAuditEntry): Promise<void> {
    return this.repository.insertEntry(actor, actor.userId, entry);
  }
}
