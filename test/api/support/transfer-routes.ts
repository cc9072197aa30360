import { getBucketIndex } from "@roundbook/domain/book";
import { runImport } from "../../../apps/backend/testing/import-fixtures.ts";
import { MANAGERS, MANAGERS_OF_OWNER, SIGNED_IN } from "./access-policies.ts";
import type { RouteTable } from "./route-table.ts";

const FILE = "Name,Phone\nBirch Floors,555 0142";
const KIND = { kind: "customers" };

export const TRANSFER_ROUTES: RouteTable = {
  "GET /imports": [MANAGERS],
  "POST /imports": [
    MANAGERS,
    () => ({
      file: FILE,
      body: {
        ...KIND,
        dryRun: true,
        mapping: { columns: [{ header: "Phone", field: "phone" }], headerRow: 1 },
      },
    }),
  ],
  "POST /imports/uploads": [MANAGERS, () => ({ file: FILE })],
  "POST /imports/inspection": [MANAGERS, () => ({ file: FILE, body: KIND })],
  "GET /imports/templates/{kind}": [MANAGERS, () => ({ path: KIND })],
  "GET /imports/{id}": [MANAGERS_OF_OWNER],
  "GET /imports/{id}/refused-rows": [MANAGERS_OF_OWNER],
  // An undo commits, so each request gets an import of its own.
  "POST /imports/{id}/undo": [
    MANAGERS_OF_OWNER,
    async ({ manager }) => ({ path: { id: (await runImport(manager, "customers", FILE)).id } }),
  ],
  "GET /exports/{kind}": [MANAGERS, () => ({ path: KIND })],

  "GET /sync": [SIGNED_IN],
  "GET /sync/buckets": [
    SIGNED_IN,
    ({ customer, event }) => ({
      query: { indexes: [customer.id, event.id].map(getBucketIndex).join() },
    }),
  ],
  "POST /sync/visible-ids": [
    SIGNED_IN,
    ({ customer, opportunity, event }) => ({
      body: { ids: [customer.id, opportunity.id, event.id] },
    }),
  ],
};
