import type { FieldType } from "./fields/index.ts";

/** A numeric part of a sort key, which a cursor holds as text. */
export function createNumericKeyType(pattern: RegExp): FieldType {
  return {
    schema: { type: "string" },
    validate: (label, value) =>
      pattern.test(String(value)) ? undefined : `${label} must be a number`,
  };
}

export const IntegerKeyType = createNumericKeyType(/^\d{1,9}$/);
