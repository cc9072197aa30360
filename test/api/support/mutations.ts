import fc from "fast-check";
import { FORGED_CURSORS, listBoundaryValues, MALFORMED_VALUES } from "./extreme-values.ts";
import type { Operation, Schema } from "./openapi.ts";
import type { RouteRequest } from "./route-request.ts";

/** A value of a RouteRequest, such as ["body", "stages", "0", "percent"]. */
type Field = { keys: string[]; schema: Schema };
export type Mutation = { keys: string[]; value: unknown };

/** The declared and the present properties of `value`, at any depth. */
function listNestedFields(keys: string[], schema: Schema = {}, value?: unknown): Field[] {
  const presentValues = typeof value === "object" ? value : {};
  return Object.keys({ ...schema.properties, ...presentValues }).flatMap((name) => {
    const field = {
      keys: [...keys, name],
      schema: schema.items ?? schema.properties?.[name] ?? {},
    };
    return [field, ...listNestedFields(field.keys, field.schema, presentValues?.[name])];
  });
}

export function listFields({ parameters, bodySchema }: Operation, request: RouteRequest): Field[] {
  return [
    ...parameters.map((parameter) => ({
      keys: [parameter.in, parameter.name],
      schema: parameter.schema,
    })),
    ...listNestedFields(["body"], bodySchema, request.body),
  ];
}

function listFieldBoundaries({ keys: [location, name], schema }: Field, recordIds: string[]) {
  if (name === "cursor") return FORGED_CURSORS;
  if (location === "path" && /id$/i.test(name)) return recordIds;
  return listBoundaryValues(schema, recordIds, location !== "body");
}

export function createMutationArbitrary(field: Field, recordIds: string[]): fc.Arbitrary<Mutation> {
  return fc.record({
    keys: fc.constant(field.keys),
    value: fc.noBias(
      fc.oneof(
        fc.constantFrom(...MALFORMED_VALUES),
        fc.constantFrom(...listFieldBoundaries(field, recordIds)),
      ),
    ),
  });
}

export function applyMutation(request: RouteRequest, { keys, value }: Mutation): RouteRequest {
  const mutated = structuredClone(request);
  const parent = keys.slice(0, -1).reduce((object, key) => (object[key] ??= {}), mutated);
  parent[keys.at(-1)] = value;
  return mutated;
}
