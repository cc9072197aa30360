import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { IdType } from "../common/fields/index.ts";
import { createNumericKeyType, IntegerKeyType } from "../common/numeric-keys.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { AttentionRepository } from "./attention.repository.ts";
import type { AttentionPageDto } from "./dto/attention.dto.ts";

// The priority as a float, the days late as an integer, and the id.
const SORT_KEY_TYPES = [
  createNumericKeyType(/^\d{1,22}(\.\d{1,22})?(e[+-]\d{1,2})?$/),
  IntegerKeyType,
  IdType,
];

@Injectable()
export class AttentionService {
  constructor(private readonly repository: AttentionRepository) {}

  async listItems(caller: Caller, query: PageQueryDto): Promise<AttentionPageDto> {
    const page = parsePageRequest(query, SORT_KEY_TYPES);
    const items = await this.repository.listItems(caller, page);
    return buildPage(items, page, (item) => [
      String(item.priority),
      String(item.daysLate),
      item.id,
    ]);
  }
}
