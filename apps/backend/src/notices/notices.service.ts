import { Injectable } from "@nestjs/common";
import type { Caller, Tenant } from "../access/caller.ts";
import { ApiError } from "../common/api-error.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { RealtimeService } from "../realtime/realtime.service.ts";
import type { NoticePageDto } from "./dto/notice.dto.ts";
import { type NewNotice, NoticesRepository } from "./notices.repository.ts";

@Injectable()
export class NoticesService {
  constructor(
    private readonly repository: NoticesRepository,
    private readonly realtime: RealtimeService,
  ) {}

  async listNotices(caller: Caller, query: PageQueryDto): Promise<NoticePageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    const notices = await this.repository.listNotices(caller, page);
    return buildPage(notices, page, (notice) => [notice.createdAt, notice.id]);
  }

  /** A notice replaces its user's earlier one about the same record. Pass at most one per pair. */
  async createNotices(tenant: Tenant, notices: readonly NewNotice[]): Promise<void> {
    if (notices.length === 0) return;
    await this.repository.upsertNotices(tenant, notices);
    const userIds = [...new Set(notices.map((notice) => notice.userId))];
    this.realtime.emitAfterCommit(tenant, "notice:new", {}, { userIds });
  }

  async dismissNotice(caller: Caller, noticeId: string): Promise<void> {
    if (!(await this.repository.deleteNotice(caller, noticeId))) throw new ApiError("not_found");
  }

  dismissAllNotices(caller: Caller): Promise<void> {
    return this.repository.deleteAllNotices(caller);
  }

  dismissEventNotices(tenant: Tenant, eventId: string, userIds: readonly string[]): Promise<void> {
    return this.repository.deleteEventNotices(tenant, eventId, userIds);
  }
}
