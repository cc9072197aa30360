import { type ArgumentMetadata, type ValidationError, ValidationPipe } from "@nestjs/common";
import type { FieldErrors } from "@roundbook/domain/errors";
import { ApiError, InvalidFieldsError } from "./api-error.ts";
import { assertValidStructure } from "./input-structure.ts";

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
    assertValidStructure(value, metadata.data ? [metadata.data] : []);
    return super.transform(value, metadata);
  }
}
