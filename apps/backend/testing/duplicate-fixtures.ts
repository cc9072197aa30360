import type { CustomerDto } from "../src/customers/dto/customer.dto.ts";
import type { ApiClient } from "./api-client.ts";

type Reference = { id: string };

/** Merges the current versions of the two customers. */
export async function mergeCustomers(
  manager: ApiClient,
  survivor: Reference,
  duplicate: Reference,
): Promise<CustomerDto> {
  return manager.post(`/customers/${survivor.id}/merge`, {
    updatedAt: (await manager.get(`/customers/${survivor.id}`)).updatedAt,
    duplicateId: duplicate.id,
    duplicateUpdatedAt: (await manager.get(`/customers/${duplicate.id}`)).updatedAt,
  });
}
