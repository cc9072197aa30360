import {
  COMPANY_MANAGERS,
  CUSTOMER_EDITORS,
  CUSTOMER_READERS,
  LIST_ORDER_EDITORS,
  MANAGERS,
  MANAGERS_OF_OWNER,
  OK,
  OWNER_AND_MANAGERS,
  OWNER_ONLY,
  SIGNED_IN,
} from "./access-policies.ts";
import type { RouteTable } from "./route-table.ts";

const HANDOVER_NOTE = "Call before visiting.";

export const CUSTOMER_ROUTES: RouteTable = {
  "GET /customers": [SIGNED_IN],
  "POST /customers": [SIGNED_IN, () => ({ body: { name: "Acme Tiles" } })],
  "GET /customers/{id}": [CUSTOMER_READERS],
  "PATCH /customers/{id}": [
    CUSTOMER_EDITORS,
    ({ customer }) => ({ body: { updatedAt: customer.updatedAt, name: "Renamed" } }),
  ],
  "DELETE /customers/{id}": [
    OWNER_AND_MANAGERS,
    ({ duplicate }) => ({ path: { id: duplicate.id } }),
  ],
  "GET /customers/{id}/history": [CUSTOMER_READERS],
  "PUT /customers/{id}/watch": [CUSTOMER_READERS],
  "DELETE /customers/{id}/watch": [CUSTOMER_READERS],
  "GET /watch-list": [SIGNED_IN],
  "GET /tags": [SIGNED_IN],

  "GET /customers/{id}/contacts": [CUSTOMER_READERS],
  "POST /customers/{id}/contacts": [CUSTOMER_EDITORS, () => ({ body: { name: "Dana" } })],
  "GET /contacts/{id}": [CUSTOMER_READERS],
  "PATCH /contacts/{id}": [
    CUSTOMER_EDITORS,
    ({ contact }) => ({ body: { updatedAt: contact.updatedAt, name: "Renamed" } }),
  ],
  "DELETE /contacts/{id}": [CUSTOMER_EDITORS],

  "GET /groups": [SIGNED_IN],
  "POST /groups": [MANAGERS, () => ({ body: { name: "Retail" } })],
  "PUT /groups/order": [LIST_ORDER_EDITORS, ({ group }) => ({ body: { groupIds: [group.id] } })],
  "PATCH /groups/{id}": [
    COMPANY_MANAGERS,
    ({ group }) => ({ body: { updatedAt: group.updatedAt, name: "Renamed" } }),
  ],
  "DELETE /groups/{id}": [COMPANY_MANAGERS],

  // Repeating one's own claim succeeds. Others who see the customer learn that it has an owner.
  "POST /customers/{id}/claim": [[OK, 409, 404, 409, 404, 409, 404, 401]],
  "POST /customers/{id}/assign": [
    MANAGERS_OF_OWNER,
    ({ colleague }) => ({ body: { ownerId: colleague.id } }),
  ],
  "POST /customers/{id}/handover": [
    MANAGERS_OF_OWNER,
    ({ colleague }) => ({ body: { toUserId: colleague.id, note: HANDOVER_NOTE } }),
  ],
  "GET /customers/{id}/handovers": [CUSTOMER_READERS],
  "GET /customers/{id}/briefing": [CUSTOMER_READERS],
  "POST /handovers/{id}/read": [OWNER_ONLY],
  "GET /pool-rules": [SIGNED_IN],
  "PATCH /pool-rules": [
    MANAGERS,
    ({ poolRulesVersion }) => ({ body: { updatedAt: poolRulesVersion, idleDays: 30 } }),
  ],
  "GET /customers/{id}/pool-return": [CUSTOMER_READERS],

  "GET /duplicates": [MANAGERS],
  "GET /duplicates/matches": [SIGNED_IN],
  "PUT /customers/{id}/distinct-from/{otherId}": [MANAGERS_OF_OWNER],
  "DELETE /customers/{id}/distinct-from/{otherId}": [MANAGERS_OF_OWNER],
  "POST /customers/{id}/merge": [
    MANAGERS_OF_OWNER,
    ({ customer, duplicate }) => ({
      body: {
        updatedAt: customer.updatedAt,
        duplicateId: duplicate.id,
        duplicateUpdatedAt: duplicate.updatedAt,
      },
    }),
  ],
  "GET /deleted/customers": [MANAGERS],
  "POST /customers/{id}/restore": [
    MANAGERS_OF_OWNER,
    ({ deletedCustomer }) => ({ path: { id: deletedCustomer.id } }),
  ],

  // A bulk change skips the customers that its caller may not edit.
  "GET /bulk/customers/count": [SIGNED_IN],
  "POST /bulk/customers/assign": [
    MANAGERS,
    ({ customer }) => ({ body: { customerIds: [customer.id], ownerId: null } }),
  ],
  "POST /bulk/customers/handover": [
    MANAGERS,
    ({ customer, user }) => ({
      body: { customerIds: [customer.id], toUserId: user.id, note: HANDOVER_NOTE },
    }),
  ],
  "POST /bulk/customers/group": [
    SIGNED_IN,
    ({ customer }) => ({ body: { customerIds: [customer.id], groupId: null } }),
  ],
  "POST /bulk/customers/tag": [
    SIGNED_IN,
    async ({ customer, user }) => ({
      body: {
        filters: { q: customer.name },
        expectedCount: (await user.get(`/bulk/customers/count?q=${customer.name}`)).count,
        operation: "add",
        tag: "key",
      },
    }),
  ],
};
