export * from "./field-types.ts";
export * from "./field.ts";
export * from "./nested-fields.ts";
