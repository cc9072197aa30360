import { generateTotpCode } from "../../../apps/backend/testing/account-fixtures.ts";
import { TEST_PASSWORD } from "../../../apps/backend/testing/test-company.ts";
import {
  ADMINS,
  COMPANY_ADMINS,
  COMPANY_USERS,
  OWNER_AND_ADMINS,
  PUBLIC,
  SIGNED_IN,
} from "./access-policies.ts";
import type { RouteTable } from "./route-table.ts";

const CURRENT_PASSWORD = { currentPassword: TEST_PASSWORD };
const NEW_PASSWORD = `new-${TEST_PASSWORD}`;

export const ACCOUNT_ROUTES: RouteTable = {
  "GET /health": [PUBLIC],
  "POST /auth/login": [
    PUBLIC,
    ({ userWithoutTwoStep: { session } }) => ({
      body: {
        companyCode: session.company.code,
        account: session.user.account,
        password: TEST_PASSWORD,
      },
    }),
  ],
  "GET /auth/session": [SIGNED_IN],
  "POST /auth/logout": [SIGNED_IN],
  "POST /profile/password": [
    SIGNED_IN,
    () => ({ body: { ...CURRENT_PASSWORD, newPassword: NEW_PASSWORD } }),
  ],
  "POST /profile/two-step/start": [SIGNED_IN, () => ({ body: CURRENT_PASSWORD })],
  "POST /profile/two-step/confirm": [
    SIGNED_IN,
    ({ totpSecret }) => ({ body: { code: generateTotpCode(totpSecret) } }),
  ],
  "POST /profile/two-step/disable": [SIGNED_IN, () => ({ body: CURRENT_PASSWORD })],
  "POST /profile/two-step/recovery-codes": [SIGNED_IN, () => ({ body: CURRENT_PASSWORD })],
  "PUT /push-token": [SIGNED_IN, () => ({ body: { pushToken: "device-1" } })],

  "GET /users": [SIGNED_IN],
  "POST /users": [
    ADMINS,
    () => ({ body: { account: "sam", displayName: "Sam", role: "sales", password: NEW_PASSWORD } }),
  ],
  "GET /users/{id}": [COMPANY_USERS],
  "PATCH /users/{id}": [
    COMPANY_ADMINS,
    async ({ owner }) => ({
      body: { updatedAt: (await owner.get(`/users/${owner.id}`)).updatedAt, role: "admin" },
    }),
  ],
  "GET /users/{id}/security": [OWNER_AND_ADMINS],
  "GET /users/{id}/devices": [OWNER_AND_ADMINS],
  "DELETE /users/{id}/devices": [OWNER_AND_ADMINS],
  "DELETE /users/{id}/devices/{deviceId}": [OWNER_AND_ADMINS],
  "DELETE /users/{id}/two-step": [COMPANY_ADMINS],
  "GET /users/{id}/held-work": [COMPANY_ADMINS],
  "POST /users/{id}/deactivate": [
    COMPANY_ADMINS,
    ({ colleague: { id } }) => ({
      body: {
        customerOwnerIds: [id],
        opportunityOwnerId: id,
        followUpOwnerId: id,
        eventOrganizerId: id,
      },
    }),
  ],

  "GET /company": [SIGNED_IN],
  "PATCH /company": [
    ADMINS,
    ({ companyVersion }) => ({ body: { updatedAt: companyVersion, weekStart: 0 } }),
  ],
  "GET /company/options": [ADMINS],
  "PUT /company/rates/{currency}": [
    ADMINS,
    () => ({ path: { currency: "EUR" }, body: { rate: "1.2" } }),
  ],
  "DELETE /company/rates/{currency}": [COMPANY_ADMINS, () => ({ path: { currency: "EUR" } })],
  "GET /audit-entries": [ADMINS],
};
