import { Injectable } from "@nestjs/common";
import type { Caller } from "../access/caller.ts";
import type { PageQueryDto } from "../common/dto/page.dto.ts";
import { type FieldType, IdType, StringType, TimestampType } from "../common/fields/index.ts";
import { buildPage, parsePageRequest } from "../common/paging.ts";
import { CustomerListRepository } from "./customer-list.repository.ts";
import type { CustomerListQueryDto } from "./dto/customer-filters.dto.ts";
import type { CustomerPageDto } from "./dto/customer.dto.ts";
import type { TagPageDto } from "./dto/tag.dto.ts";

/** customer.visit_key of a customer without visits. */
const NEVER_VISITED_KEY = "-infinity";

const VisitKeyType: FieldType = {
  ...TimestampType,
  validate: (label, value) =>
    value === NEVER_VISITED_KEY ? undefined : TimestampType.validate(label, value),
};

@Injectable()
export class CustomerListService {
  constructor(private readonly repository: CustomerListRepository) {}

  async listCustomers(caller: Caller, query: CustomerListQueryDto): Promise<CustomerPageDto> {
    const { sort = "name" } = query;
    const page = parsePageRequest(query, [sort === "name" ? StringType : VisitKeyType, IdType]);
    const customers = await this.repository.listCustomers(caller, { filters: query, sort, page });
    return buildPage(customers, page, ({ id, name, lastVisitAt }) => [
      sort === "name" ? name : (lastVisitAt ?? NEVER_VISITED_KEY),
      id,
    ]);
  }

  async listTags(caller: Caller, query: PageQueryDto): Promise<TagPageDto> {
    const page = parsePageRequest(query, [StringType]);
    return buildPage(await this.repository.listTags(caller, page), page, ({ name }) => [name]);
  }
}
