import type { TestServer } from "../../../apps/backend/testing/test-server.ts";

export type Schema = {
  $ref?: string;
  allOf?: Schema[];
  oneOf?: Schema[];
  type?: string;
  format?: string;
  pattern?: string;
  enum?: string[];
  nullable?: boolean;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  maxProperties?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
};
type Payload = { content?: Record<string, { schema?: Schema }> };
export type Parameter = { name: string; in: string; required: boolean; schema: Schema };
type RawOperation = {
  parameters: Parameter[];
  requestBody?: Payload;
  responses: Record<string, Payload>;
};

export type Operation = {
  /** For example "GET /customers/{id}". */
  route: string;
  /** Of the path and the query. */
  parameters: Parameter[];
  bodySchema?: Schema;
  successStatus: number;
  responseSchema?: Schema;
  errorSchema: Schema;
};

/** Every operation of /openapi.json, with its references inlined. */
export async function fetchOperations(server: TestServer): Promise<Operation[]> {
  const { paths, components } = await server.anonymous.get("/openapi.json");
  const inlineReferences = (_key: string, value?: Schema) => {
    const reference = value?.$ref ?? value?.allOf?.[0].$ref;
    return reference
      ? { ...components.schemas[reference.split("/").at(-1)], nullable: value.nullable }
      : value;
  };
  const inlinedPaths: Record<string, Record<string, RawOperation>> = JSON.parse(
    JSON.stringify(paths, inlineReferences),
  );
  const getSchema = (payload?: Payload) => Object.values(payload?.content ?? {})[0]?.schema;

  return Object.entries(inlinedPaths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters, requestBody, responses }]) => {
      const successStatus = Number(Object.keys(responses).find((status) => status.startsWith("2")));
      return {
        route: `${method.toUpperCase()} ${path}`,
        parameters: parameters.filter((parameter) => parameter.in !== "header"),
        bodySchema: getSchema(requestBody),
        successStatus,
        responseSchema: getSchema(responses[successStatus]),
        errorSchema: getSchema(responses.default),
      };
    }),
  );
}

/** Lists where `value` has another type than `schema`, lacks a property, or has an undeclared one. */
export function listSchemaMismatches(schema: Schema, value: unknown, path = "body"): string[] {
  if (value === null) return schema.nullable ? [] : [`${path} is null`];
  const type = Array.isArray(value) ? "array" : typeof value;
  if (type !== schema.type?.replace("integer", "number")) return [`${path} is ${type}`];
  if (Array.isArray(value))
    return value.flatMap((item) => listSchemaMismatches(schema.items, item, `${path}[]`));
  if (!schema.properties) return [];
  return [...new Set([...(schema.required ?? []), ...Object.keys(value)])].flatMap((name) =>
    schema.properties[name]
      ? listSchemaMismatches(schema.properties[name], value[name], `${path}.${name}`)
      : `${path}.${name} is not declared`,
  );
}
