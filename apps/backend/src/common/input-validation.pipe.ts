import { type ArgumentMetadata, type ValidationError, ValidationPipe } from "@nestjs/common";
import type { FieldErrors } from "@roundbook/domain/errors";
import { MAX_BODY_DEPTH } from "@roundbook/domain/request-limits";
import { ApiError, InvalidFieldsError } from "./api-error.ts";

/** Refuses deep nesting, and text that PostgreSQL cannot store unchanged. */
function assertStorable(value: unknown, path: string[]): void {
  if (typeof value === "string" && (value.includes("\0") || !value.isWellFormed())) {
    throw new InvalidFieldsError({
      [path.join(".")]: "This text has a character that cannot be saved",
    });
  }
  if (typeof value !== "object" || value === null) return;
  if (path.length >= MAX_BODY_DEPTH) {
    throw new ApiError("invalid", `A request can be nested at most ${MAX_BODY_DEPTH} levels deep`);
  }
  for (const [key, child] of Object.entries(value)) {
    assertStorable(key, path);
    assertStorable(child, [...path, key]);
  }
}

function collectFieldErrors(errors: ValidationError[], prefix = ""): FieldErrors {
  const fields: FieldErrors = {};
  for (const { property, constraints = {}, children = [] } of errors) {
    const [message] = Object.values(constraints);
    if (message) fields[prefix + property] = message;
    else Object.assign(fields, collectFieldErrors(children, `${prefix}${property}.`));
  }
  return fields;
}

export class InputValidationPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      stopAtFirstError: true,
      exceptionFactory: (errors) => new InvalidFieldsError(collectFieldErrors(errors)),
    });
  }

  override transform(value: unknown, metadata: ArgumentMetadata): Promise<unknown> {
    if (metadata.type === "custom") return Promise.resolve(value);
    if (Array.isArray(value))
      throw new ApiError("invalid", "The request body must be a JSON object");
    assertStorable(value, metadata.data ? [metadata.data] : []);
    return super.transform(value, metadata);
  }
}
