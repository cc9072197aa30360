import { MAX_BODY_DEPTH, MAX_OBJECT_KEYS } from "@roundbook/domain/request-limits";
import { ApiError, InvalidFieldsError } from "./api-error.ts";

/** Refuses deep nesting, objects with too many keys, and text that PostgreSQL cannot store unchanged. */
export function assertValidStructure(value: unknown, path: string[] = []): void {
  if (typeof value === "string" && (value.includes("\0") || !value.isWellFormed())) {
    throw new InvalidFieldsError({
      [path.join(".")]: "This text has a character that cannot be saved",
    });
  }
  if (typeof value !== "object" || value === null) return;
  if (path.length >= MAX_BODY_DEPTH) {
    throw new ApiError("invalid", `A request can be nested at most ${MAX_BODY_DEPTH} levels deep`);
  }
  const entries = Object.entries(value);
  // class-transformer takes quadratic time in the number of an object's keys.
  if (!Array.isArray(value) && entries.length > MAX_OBJECT_KEYS) {
    throw new ApiError("invalid", `An object can have at most ${MAX_OBJECT_KEYS} keys`);
  }
  for (const [key, child] of entries) {
    assertValidStructure(key, path);
    assertValidStructure(child, [...path, key]);
  }
}
