import assert from "node:assert/strict";
import { test } from "node:test";
import type { Page } from "playwright-core";
import { createCustomer } from "../../apps/backend/testing/customer-fixtures.ts";
import { createEvent } from "../../apps/backend/testing/event-fixtures.ts";
import { createOpportunity } from "../../apps/backend/testing/opportunity-fixtures.ts";
import { waitUntil } from "../../apps/backend/testing/wait-until.ts";
import { startBrowserSuite } from "./support/browser-suite.ts";

const { server, openPage } = await startBrowserSuite();
const { admin } = await server.createCompany();
const customer = await createCustomer(admin);
const opportunity = await createOpportunity(admin, customer.id);
const event = await createEvent(admin);

const PATHS_BY_SCREEN = {
  Home: "/",
  Customers: "/customers",
  "a customer": `/customers/${customer.id}`,
  "a customer's visits": `/customers/${customer.id}?tab=visits`,
  "a customer's opportunities": `/customers/${customer.id}?tab=opportunities`,
  Pipeline: "/pipeline",
  "an opportunity": `/opportunities/${opportunity.id}`,
  Schedule: "/schedule",
  "an event": `/events/${event.id}`,
  Dashboard: "/dashboard",
  "a user": `/settings/users/${admin.session.user.id}`,
};

function isScreenRequest({ pathname }: URL) {
  return !/^\/(app|auth|health|me|sync)\b/.test(pathname);
}

/** Starts the app again with an empty cache and no book. The result fills as requests start. */
async function recordColdStart(page: Page) {
  const paths = new Set<string>();
  await page.route("**/sync/**", () => undefined);
  await page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => /:(query|book)/.test(key));
    for (const key of cacheKeys) localStorage.removeItem(key);
  });
  page.on("request", (request) => {
    const url = new URL(request.url());
    if (request.method() === "GET" && isScreenRequest(url)) paths.add(url.pathname);
  });
  await page.reload();
  return paths;
}

for (const [screen, path] of Object.entries(PATHS_BY_SCREEN)) {
  test(`${screen} starts all its requests before any is answered`, async (t) => {
    const page = await openPage(t, admin, path);
    const answeredPaths = await recordColdStart(page);
    await page.getByRole("heading").first().waitFor();
    await waitUntil(
      async () => (await page.getByLabel("Loading").filter({ visible: true }).count()) === 0,
    );

    const unansweredPage = await openPage(t, admin, path);
    await unansweredPage.route(isScreenRequest, () => undefined);
    const startedPaths = await recordColdStart(unansweredPage);
    const listWaitingPaths = () =>
      [...answeredPaths].filter((answered) => !startedPaths.has(answered));
    await waitUntil(() => listWaitingPaths().length === 0).catch(() => undefined);
    assert.notEqual(answeredPaths.size, 0);
    assert.deepEqual(listWaitingPaths(), []);
  });
}
