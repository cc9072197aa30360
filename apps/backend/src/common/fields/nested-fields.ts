import { applyDecorators, type Type as Class } from "@nestjs/common";
import { Type } from "class-transformer";
import { getMetadataStorage, ValidateNested } from "class-validator";
import { ListType, RecordType } from "./field-types.ts";
import { Field, type FieldOptions, type FieldType } from "./field.ts";

/** The pipe would drop an unknown key, and a misspelled filter would then select every record. */
function validateKnownKeys(dto: Class, label: string, value: object): string | undefined {
  const metadata = getMetadataStorage().getTargetValidationMetadatas(dto, "", true, false);
  const unknownKey = Object.keys(value).find(
    (key) => !metadata.some(({ propertyName }) => propertyName === key),
  );
  return unknownKey === undefined ? undefined : `${label}: "${unknownKey}" is not a known field`;
}

export function NestedField(dto: Class, options?: FieldOptions): PropertyDecorator {
  const type: FieldType = {
    schema: { type: dto },
    validate: (label, value) =>
      RecordType.validate(label, value) ?? validateKnownKeys(dto, label, value as object),
  };
  return applyDecorators(
    Field(type, options),
    Type(() => dto),
    ValidateNested(),
  );
}

export function NestedListField(
  dto: Class,
  options: FieldOptions & { maxItems?: number } = {},
): PropertyDecorator {
  const { maxItems } = options;
  const type = { ...ListType(RecordType, maxItems), schema: { type: [dto], maxItems } };
  return applyDecorators(
    Field(type, options),
    Type(() => dto),
    ValidateNested(),
  );
}
