import {
  COMPANY_MANAGERS,
  COMPANY_USERS,
  CUSTOMER_EDITORS,
  CUSTOMER_READERS,
  LIST_ORDER_EDITORS,
  MANAGERS,
  MANAGERS_OF_OWNER,
  SIGNED_IN,
  TARGET_EDITORS,
} from "./access-policies.ts";
import type { RouteTable } from "./route-table.ts";

export const PIPELINE_ROUTES: RouteTable = {
  "GET /stages": [SIGNED_IN],
  "POST /stages": [MANAGERS, () => ({ body: { name: "Site survey", percent: 35 } })],
  "PUT /stages/order": [
    LIST_ORDER_EDITORS,
    ({ stages }) => ({
      body: {
        stages: stages
          .slice(0, -2)
          .map(({ id, percent, updatedAt }) => ({ id, percent, updatedAt })),
      },
    }),
  ],
  "PATCH /stages/{id}": [
    COMPANY_MANAGERS,
    ({ stage }) => ({ body: { updatedAt: stage.updatedAt, name: "Renamed" } }),
  ],
  "DELETE /stages/{id}": [COMPANY_MANAGERS],
  "POST /stages/{id}/fields": [
    COMPANY_MANAGERS,
    () => ({ body: { label: "Budget", type: "choice", required: true, options: ["Yes", "No"] } }),
  ],
  "PUT /stages/{id}/fields/order": [
    COMPANY_MANAGERS,
    ({ field }) => ({ body: { fieldIds: [field.id] } }),
  ],
  "PATCH /stages/{id}/fields/{fieldId}": [
    COMPANY_MANAGERS,
    ({ field }) => ({ body: { updatedAt: field.updatedAt, label: "Renamed" } }),
  ],
  "DELETE /stages/{id}/fields/{fieldId}": [COMPANY_MANAGERS],
  "POST /stages/{id}/tools": [
    COMPANY_MANAGERS,
    () => ({ body: { title: "Quote", kind: "link", url: "https://example.com/quote" } }),
  ],
  "PATCH /stages/{id}/tools/{toolId}": [
    COMPANY_MANAGERS,
    ({ tool }) => ({ body: { updatedAt: tool.updatedAt, title: "Renamed" } }),
  ],
  "DELETE /stages/{id}/tools/{toolId}": [COMPANY_MANAGERS],

  "GET /opportunities": [SIGNED_IN],
  "POST /opportunities": [
    CUSTOMER_EDITORS,
    ({ customer }) => ({
      body: {
        customerId: customer.id,
        title: "Floors",
        amount: "10.00",
        expectedClose: "2099-03-01",
      },
    }),
  ],
  "GET /opportunities/{id}": [CUSTOMER_READERS],
  "PATCH /opportunities/{id}": [
    CUSTOMER_EDITORS,
    ({ opportunity }) => ({ body: { updatedAt: opportunity.updatedAt, title: "Renamed" } }),
  ],
  "DELETE /opportunities/{id}": [CUSTOMER_EDITORS],
  "POST /opportunities/{id}/move": [
    CUSTOMER_EDITORS,
    ({ opportunity, stage, field }) => ({
      body: {
        updatedAt: opportunity.updatedAt,
        stageId: stage.id,
        answers: { [field.id]: "Keen" },
      },
    }),
  ],
  "GET /opportunities/{id}/history": [CUSTOMER_READERS],
  "PUT /opportunities/{id}/ticks": [
    CUSTOMER_EDITORS,
    ({ tool }) => ({ body: { toolId: tool.id, item: tool.checklistItems[0], ticked: true } }),
  ],
  "GET /deleted/opportunities": [MANAGERS],
  "POST /opportunities/{id}/restore": [
    MANAGERS_OF_OWNER,
    ({ deletedOpportunity }) => ({ path: { id: deletedOpportunity.id } }),
  ],
  "GET /board": [SIGNED_IN],
  "GET /board/columns/{stageId}": [
    COMPANY_USERS,
    ({ opportunity }) => ({ path: { stageId: opportunity.stageId } }),
  ],

  "GET /home": [SIGNED_IN],
  "GET /attention": [SIGNED_IN],
  "GET /dashboard": [MANAGERS, () => ({ query: { scope: "team" } })],
  "GET /dashboard/team": [MANAGERS],
  "GET /figures/summary": [SIGNED_IN, () => ({ query: { figure: "pipeline" } })],
  "GET /figures/rows": [
    SIGNED_IN,
    () => ({ query: { figure: "visits", from: "2020-01-01", to: "2099-12-31" } }),
  ],
  "GET /targets": [MANAGERS, () => ({ query: { month: "2027-03" } })],
  "PUT /targets": [
    TARGET_EDITORS,
    ({ owner }) => ({
      body: { userId: owner.id, month: "2027-03", wonValue: "10.00", visits: 5, updatedAt: null },
    }),
  ],
  "POST /targets/copy": [MANAGERS, () => ({ body: { month: "2027-03" } })],
};
