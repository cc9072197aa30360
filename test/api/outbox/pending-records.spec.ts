import assert from "node:assert/strict";
import { test } from "node:test";
import { buildWatchWrite } from "../../../apps/mobile/src/features/customers/customer-writes.ts";
import { buildCreateVisitWrite } from "../../../apps/mobile/src/features/visits/visit-writes.ts";
import { applyPendingWrites } from "../../../apps/mobile/src/lib/offline/pending-records.ts";

const CUSTOMER = { id: "customer", name: "Acme Tiles", watched: false, lastVisitAt: null };
const STAR = buildWatchWrite(CUSTOMER, true);
const VISIT = buildCreateVisitWrite(
  "visit",
  CUSTOMER,
  { visitedAt: "2027-01-05T09:00:00.000Z", summary: "Met the buyer" },
  { author: { id: "user", displayName: "Olivia" }, timeZone: "UTC", followUps: [] },
);

function applyToCustomer(...items) {
  return applyPendingWrites([CUSTOMER], items, { resource: "customer", fetchedAt: 1000 })[0];
}

test("a refused visit keeps its text in the list", () => {
  const options = { resource: "visit", fetchedAt: 0, includesNewRecord: () => true };
  const [{ summary, syncStatus }] = applyPendingWrites(
    [],
    [{ ...VISIT, status: "refused" }],
    options,
  );
  assert.deepEqual([summary, syncStatus], ["Met the buyer", "refused"]);
});

test("a waiting visit is the customer's last visit, without marking the customer", () => {
  const { lastVisitAt, syncStatus } = applyToCustomer({ ...VISIT, status: "waiting" });
  assert.deepEqual([lastVisitAt, syncStatus], [VISIT.body.visitedAt, undefined]);
});

test("a refused visit is not the customer's last visit", () => {
  assert.deepEqual(applyToCustomer({ ...VISIT, status: "refused" }), CUSTOMER);
});

test("a refused star marks the customer without starring it", () => {
  assert.deepEqual(applyToCustomer({ ...STAR, status: "refused" }), {
    ...CUSTOMER,
    syncStatus: "refused",
  });
});

test("a later write does not hide that an earlier one was refused", () => {
  const customer = applyToCustomer({ ...STAR, status: "refused" }, { ...STAR, status: "waiting" });
  assert.equal(customer.syncStatus, "refused");
});

test("a sent write shows until the next fetch", () => {
  assert.equal(applyToCustomer({ ...STAR, status: "sent", sentAt: 1001 }).watched, true);
  assert.equal(applyToCustomer({ ...STAR, status: "sent", sentAt: 999 }).watched, false);
});

test("a write sent before the clock was set back does not outrank a fetch", () => {
  const sentAt = Date.now() + 3_600_000;
  assert.equal(applyToCustomer({ ...STAR, status: "sent", sentAt }).watched, false);
});
