import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { assertInTeam } from "../access/visibility.ts";
import { ApiError, requireFound } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { assertValidPeriod } from "../common/periods.ts";
import type { ListWorkLogsDto } from "./dto/list-work-logs.dto.ts";
import type { WorkLogDto, WorkLogPageDto } from "./dto/work-log.dto.ts";
import { WorkLogReadingRepository } from "./work-log-reading.repository.ts";

const SORT_KEY_TYPES = [TimestampType, IdType];

function getSortKey(log: WorkLogDto): string[] {
  return [log.occurredAt, log.id];
}

@Injectable()
export class WorkLogReadingService {
  constructor(private readonly repository: WorkLogReadingRepository) {}

  async listTeamLogs(caller: Caller, query: ListWorkLogsDto): Promise<WorkLogPageDto> {
    if (query.authorId) assertInTeam(caller, query.authorId);
    assertValidPeriod(query);
    const page = parsePageRequest(query, SORT_KEY_TYPES);
    return buildPage(await this.repository.listTeamLogs(caller, query, page), page, getSortKey);
  }

  /** An invitee who was removed from the event can still read their own log. */
  async listEventLogs(
    caller: Caller,
    eventId: string,
    query: PageQueryDto,
  ): Promise<WorkLogPageDto> {
    const page = parsePageRequest(query, SORT_KEY_TYPES);
    const logs = await this.repository.listEventLogs(caller, eventId, page);
    if (logs.length === 0 && !(await this.repository.isEventVisible(caller, eventId))) {
      throw new ApiError("not_found");
    }
    return buildPage(logs, page, getSortKey);
  }

  async getWorkLog(caller: Caller, id: string): Promise<WorkLogDto> {
    return requireFound(await this.repository.findVisibleLog(caller, id));
  }
}
