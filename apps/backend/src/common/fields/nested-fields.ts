import { applyDecorators, type Type as Class } from "@nestjs/common";
import { Type } from "class-transformer";
import { ValidateNested } from "class-validator";
import { ListType, RecordType } from "./field-types.ts";
import { Field, type FieldOptions } from "./field.ts";

export function NestedField(dto: Class, options?: FieldOptions): PropertyDecorator {
  const type = { ...RecordType, schema: { type: dto } };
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
