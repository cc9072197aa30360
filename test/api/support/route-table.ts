import { CALLER_NAMES, type CallerName, OK } from "./access-policies.ts";
import { ACCOUNT_ROUTES } from "./account-routes.ts";
import { CUSTOMER_ROUTES } from "./customer-routes.ts";
import { PIPELINE_ROUTES } from "./pipeline-routes.ts";
import type { RouteRequest } from "./route-request.ts";
import type { OwnValues, Scenario } from "./scenario.ts";
import { SCHEDULE_ROUTES } from "./schedule-routes.ts";
import { TRANSFER_ROUTES } from "./transfer-routes.ts";

type RequestBuilder = (
  values: Scenario["records"] & OwnValues,
) => Partial<RouteRequest> | Promise<Partial<RouteRequest>>;

/** For each route, the status that each caller must get, and what a valid request needs. */
export type RouteTable = Record<
  string,
  [expectedStatuses: (number | string)[], buildRequest?: RequestBuilder]
>;

export const ROUTE_TABLE: RouteTable = {
  ...ACCOUNT_ROUTES,
  ...CUSTOMER_ROUTES,
  ...PIPELINE_ROUTES,
  ...SCHEDULE_ROUTES,
  ...TRANSFER_ROUTES,
};

/** The record whose id follows each path segment, unless the route's builder names another. */
const RECORD_NAMES_BY_SEGMENT = {
  users: "owner",
  devices: "device",
  customers: "customer",
  "distinct-from": "duplicate",
  contacts: "contact",
  groups: "group",
  handovers: "handover",
  stages: "stage",
  fields: "field",
  tools: "tool",
  opportunities: "opportunity",
  events: "event",
  notices: "notice",
  "work-logs": "workLog",
  "follow-ups": "workLog",
  visits: "visit",
  imports: "importJob",
};

export async function buildValidRequest(
  { records, ownValues }: Scenario,
  route: string,
  callerName: CallerName,
): Promise<RouteRequest> {
  const [, buildRequest] = ROUTE_TABLE[route];
  const request = await buildRequest?.({
    ...records,
    ...(ownValues[callerName] ?? ownValues.owner),
  });
  const path = { ...request?.path };
  for (const [, segment, name] of route.matchAll(/([\w-]+)\/\{(\w+)\}/g)) {
    path[name] ??= records[RECORD_NAMES_BY_SEGMENT[segment]].id;
  }
  return { query: {}, ...request, route, path };
}

export function listAllowedCallers(route: string): CallerName[] {
  const [expectedStatuses] = ROUTE_TABLE[route];
  return CALLER_NAMES.filter((_name, index) => expectedStatuses[index] === OK);
}
