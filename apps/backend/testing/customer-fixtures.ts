import type { ContactDto } from "../src/contacts/dto/contact.dto.ts";
import type { CreateContactDto } from "../src/contacts/dto/save-contact.dto.ts";
import type { CustomerDto } from "../src/customers/dto/customer.dto.ts";
import type { CreateCustomerDto } from "../src/customers/dto/save-customer.dto.ts";
import type { CreateGroupDto, GroupDto } from "../src/groups/dto/group.dto.ts";
import type { PoolRulesDto } from "../src/pool-rules/dto/pool-rules.dto.ts";
import type { ApiClient } from "./api-client.ts";

export function createCustomer(
  user: ApiClient,
  overrides: Partial<CreateCustomerDto> = {},
): Promise<CustomerDto> {
  return user.post("/customers", { name: "Acme Tiles", ...overrides });
}

export function createContact(
  user: ApiClient,
  customerId: string,
  overrides: Partial<CreateContactDto> = {},
): Promise<ContactDto> {
  return user.post(`/customers/${customerId}/contacts`, { name: "Dana Buyer", ...overrides });
}

export function createGroup(
  manager: ApiClient,
  overrides: Partial<CreateGroupDto> = {},
): Promise<GroupDto> {
  return manager.post("/groups", { name: "Trade", ...overrides });
}

export async function setPoolRules(
  manager: ApiClient,
  rules: Partial<PoolRulesDto>,
): Promise<PoolRulesDto> {
  const { updatedAt } = await manager.get("/pool-rules");
  return manager.patch("/pool-rules", { updatedAt, ...rules });
}
