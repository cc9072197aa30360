import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { CurrentCaller, MinimumRole } from "../access/access.decorators.ts";
import type { Caller } from "../access/caller.ts";
import { AuditService } from "./audit.service.ts";
import { AuditEntryPageDto, AuditQueryDto } from "./dto/audit-entry.dto.ts";

@Controller("audit-entries")
@MinimumRole("admin")
export class AuditController {
  constructor(private readonly audit: AuditService) {}

  @Get()
  @ApiOkResponse({ type: AuditEntryPageDto })
  listEntries(
    @CurrentCaller() caller: Caller,
    @Query() query: AuditQueryDto,
  ): Promise<AuditEntryPageDto> {
    return this.audit.listEntries(caller, query);
  }
}
