import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { assertInTeam } from "../access/visibility.ts";
import { AuditService } from "../audit/audit.service.ts";
import { ApiError, requireFound } from "../common/api-error.ts";
import { IdType, StringType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { UsersService } from "../users/users.service.ts";
import type {
  CopiedTargetsDto,
  SetTargetDto,
  TargetDto,
  TargetPageDto,
  TargetsQueryDto,
} from "./dto/target.dto.ts";
import { TargetsRepository } from "./targets.repository.ts";

@Injectable()
export class TargetsService {
  constructor(
    private readonly repository: TargetsRepository,
    private readonly users: UsersService,
    private readonly audit: AuditService,
  ) {}

  async listTargets(caller: Caller, query: TargetsQueryDto): Promise<TargetPageDto> {
    const page = parsePageRequest(query, [StringType, IdType]);
    const targets = await this.repository.listTargets(caller, query.month, page);
    return buildPage(targets, page, (target) => [target.displayName, target.userId]);
  }

  async setTarget(caller: Caller, request: SetTargetDto): Promise<TargetDto> {
    const { userId, month, wonValue, visits } = request;
    const { displayName } = requireFound(await this.repository.findTarget(caller, userId, month));
    assertInTeam(caller, userId);
    // A leaver's target can be cleared, but not set.
    if (wonValue !== null || visits !== null) {
      await this.users.requireActiveUsers(caller, [userId], "userId");
    }
    if (!(await this.repository.upsertTarget(caller, request))) throw new ApiError("conflict");
    await this.audit.recordEntry(caller, {
      category: "settings",
      description: `Set the ${month} targets of ${displayName}: won value ${wonValue ?? "none"}, visits ${visits ?? "none"}`,
      recordId: userId,
    });
    return requireFound(await this.repository.findTarget(caller, userId, month));
  }

  async copyPreviousMonth(caller: Caller, month: string): Promise<CopiedTargetsDto> {
    const copiedCount = await this.repository.copyPreviousMonth(caller, month);
    if (copiedCount > 0) {
      await this.audit.recordEntry(caller, {
        category: "settings",
        description: `Copied ${copiedCount} of the previous month's targets to ${month}`,
      });
    }
    return { copiedCount };
  }
}
