import { Injectable } from "@nestjs/common";
import type { SearchableContact, SearchableCustomer } from "@roundbook/domain/search";
import type { Tenant } from "../access/caller.ts";
import { preparedSql } from "../database/sql.ts";

type SearchSource = SearchableCustomer & { contacts: SearchableContact[] };

@Injectable()
export class SearchTextRepository {
  getSearchSource(tenant: Tenant, customerId: string): Promise<SearchSource> {
    return tenant.db.queryRow(preparedSql`
      SELECT c.name, c.phone, c.tax_id, to_json(ARRAY(
        SELECT json_build_object('name', name, 'phone', phone) FROM contact
        WHERE customer_id = c.id AND deleted_at IS NULL ORDER BY id)) AS contacts
      FROM customer c WHERE c.id = ${customerId}`);
  }

  async updateSearchText(tenant: Tenant, customerId: string, searchText: string): Promise<void> {
    await tenant.db.execute(preparedSql`
      UPDATE customer SET search_text = ${searchText}
      WHERE id = ${customerId} AND search_text <> ${searchText}`);
  }
}
