import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "../audit/audit.service.ts";
import { assertUnchanged } from "../common/api-error.ts";
import type { PoolRulesDto, UpdatePoolRulesDto } from "./dto/pool-rules.dto.ts";
import { PoolReturnsService } from "./pool-returns.service.ts";
import { PoolRulesRepository } from "./pool-rules.repository.ts";

@Injectable()
export class PoolRulesService {
  constructor(
    private readonly repository: PoolRulesRepository,
    private readonly returns: PoolReturnsService,
    private readonly audit: AuditService,
  ) {}

  getRules(caller: Caller): Promise<PoolRulesDto> {
    return this.repository.getRules(caller);
  }

  async updateRules(caller: Caller, request: UpdatePoolRulesDto): Promise<PoolRulesDto> {
    const before = await this.repository.lockRules(caller);
    assertUnchanged(before, request);
    const rules = await this.repository.updateRules(caller, request);
    if (rules.idleDays !== before.idleDays) await this.returns.refreshWarnings(caller);
    await this.audit.recordEntry(caller, {
      category: "settings",
      description: `Changed the pool rules (claim limit: ${rules.claimLimit ?? "off"}, idle days: ${rules.idleDays ?? "off"})`,
    });
    return rules;
  }
}
