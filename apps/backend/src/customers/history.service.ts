import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import { IdType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { CustomerAccessService } from "./customer-access.service.ts";
import type { HistoryPageDto, HistoryQueryDto } from "./dto/history-entry.dto.ts";
import { HistoryRepository } from "./history.repository.ts";

@Injectable()
export class HistoryService {
  constructor(
    private readonly repository: HistoryRepository,
    private readonly access: CustomerAccessService,
  ) {}

  async listHistory(
    caller: Caller,
    customerId: string,
    query: HistoryQueryDto,
  ): Promise<HistoryPageDto> {
    const page = parsePageRequest(query, [TimestampType, IdType]);
    await this.access.requireVisible(caller, customerId, "none");
    const entries = await this.repository.listEntries(caller, [customerId], page, query.category);
    return buildPage(entries, page, ({ occurredAt, id }) => [occurredAt, id]);
  }
}
