import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../../apps/backend/testing/test-server.ts";
import { fetchOperations } from "./support/openapi.ts";

const FIXED_LENGTH_FORMATS = ["uuid", "date", "date-time"];

const operations = await fetchOperations(await startTestServer());

const listRoutes = (predicate) => operations.filter(predicate).map(({ route }) => route);

function hasLimit(schema) {
  if (schema.oneOf) return schema.oneOf.every(hasLimit);
  if (schema.type === "array") return "maxItems" in schema;
  if (schema.type === "object") return "properties" in schema || "maxProperties" in schema;
  if (schema.type !== "string") return schema.type === "boolean" || "maximum" in schema;
  if (schema.pattern) return !/[*+]|,\}/.test(schema.pattern);
  return "enum" in schema || "maxLength" in schema || FIXED_LENGTH_FORMATS.includes(schema.format);
}

function listUnlimitedFields(schema, path) {
  // An uploaded file is not text: the import tests cover its size limit.
  if (schema.format === "binary") return [];
  const children = Object.entries(
    schema.items ? { item: schema.items } : (schema.properties ?? {}),
  );
  return [
    ...(hasLimit(schema) ? [] : [path]),
    ...children.flatMap(([name, child]) => listUnlimitedFields(child, `${path}.${name}`)),
  ];
}

test("every text, number and list of a query or body has a stated limit", () => {
  const unlimitedFields = operations.flatMap(({ route, parameters, bodySchema }) => [
    ...(bodySchema ? listUnlimitedFields(bodySchema, `${route} body`) : []),
    ...parameters
      .filter((parameter) => parameter.in === "query")
      .flatMap(({ name, schema }) => listUnlimitedFields(schema, `${route} ${name}`)),
  ]);
  assert.deepEqual(unlimitedFields, []);
});

test("every route declares each parameter of its path", () => {
  const countDeclared = (parameters) =>
    parameters.filter((parameter) => parameter.in === "path").length;
  assert.deepEqual(
    listRoutes(
      ({ route, parameters }) => countDeclared(parameters) !== route.split("{").length - 1,
    ),
    [],
  );
});

test("every route has a response schema, or answers 204", () => {
  assert.deepEqual(
    listRoutes(({ successStatus, responseSchema }) => successStatus !== 204 && !responseSchema),
    [],
  );
});

test("every DELETE answers 204", () => {
  assert.deepEqual(
    listRoutes(({ route, successStatus }) => route.startsWith("DELETE") && successStatus !== 204),
    [],
  );
});

test("every PATCH requires updatedAt and nothing else", () => {
  assert.deepEqual(
    listRoutes(
      ({ route, bodySchema }) =>
        route.startsWith("PATCH") && String(bodySchema.required) !== "updatedAt",
    ),
    [],
  );
});

test("every list but the buckets, which are asked for by index, takes a cursor", () => {
  const isUnpagedList = ({ route, parameters, responseSchema }) =>
    route.startsWith("GET") &&
    responseSchema.properties?.items &&
    !parameters.some(({ name }) => name === "cursor");
  assert.deepEqual(listRoutes(isUnpagedList), ["GET /sync/buckets"]);
});
