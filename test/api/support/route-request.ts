import assert from "node:assert/strict";
import type { ApiClient } from "../../../apps/backend/testing/api-client.ts";
import { waitForImport } from "../../../apps/backend/testing/import-fixtures.ts";
import type { CallerName } from "./access-policies.ts";
import type { Scenario } from "./scenario.ts";

export type RouteRequest = {
  route: string;
  path: Record<string, unknown>;
  /** An array repeats its key. */
  query: Record<string, unknown>;
  /** A Blob is sent unchanged, any other value as JSON. */
  body?: unknown;
  /** Makes the request multipart, with the properties of `body` as its other parts. */
  file?: string;
  headers?: Record<string, string>;
};

const formatValue = (value: unknown) =>
  typeof value === "string" ? value.toWellFormed() : (JSON.stringify(value) ?? "");

const listPairs = (values: unknown) =>
  Object.entries(values ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((item) => [name, formatValue(item)]),
  );

export function formatUrl({ route, path, query }: RouteRequest) {
  const pathname = route
    .split(" ")[1]
    .replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(formatValue(path[name])));
  return `${pathname}?${new URLSearchParams(listPairs(query))}`;
}

function buildForm({ body, file }: RouteRequest) {
  const form = new FormData();
  for (const [name, value] of listPairs(body)) form.append(name, value);
  form.append("file", new Blob([file]), "customers.csv");
  return form;
}

/** Also waits for the end of an import or undo that the request started. */
export async function sendRequest(client: ApiClient, request: RouteRequest) {
  const [method] = request.route.split(" ");
  const body = request.file === undefined ? request.body : buildForm(request);
  const response = await client.send(method, formatUrl(request), body, request.headers);
  const { id, status, undoStatus } = response.body;
  if ([status, undoStatus].includes("running")) await waitForImport(client, id);
  return response;
}

/** Sends the request, and fails when a refused write has changed any table of the scenario's company. */
export async function sendCheckedRequest(
  scenario: Scenario,
  callerName: CallerName,
  request: RouteRequest,
) {
  const checksums = !request.route.startsWith("GET") && (await scenario.readChecksums());
  const response = await sendRequest(scenario.clients[callerName], request);
  if (checksums && response.status >= 400)
    assert.deepEqual(await scenario.readChecksums(), checksums);
  return response;
}
