import { Injectable } from "@nestjs/common";
import { buildSearchText } from "@roundbook/domain/search";
import type { Tenant } from "../access/caller.ts";
import { SearchTextRepository } from "./search-text.repository.ts";

@Injectable()
export class SearchTextService {
  constructor(private readonly repository: SearchTextRepository) {}

  /** Call after a change to the customer or its contacts, with the customer locked for update. */
  async refreshSearchText(tenant: Tenant, customerId: string): Promise<void> {
    const { contacts, ...customer } = await this.repository.getSearchSource(tenant, customerId);
    await this.repository.updateSearchText(tenant, customerId, buildSearchText(customer, contacts));
  }
}
