import { applyDecorators } from "@nestjs/common";
import { ApiProperty, type ApiPropertyOptions } from "@nestjs/swagger";
import { Transform } from "class-transformer";
import { ValidateBy, ValidateIf, type ValidationArguments } from "class-validator";

/** One kind of value: its OpenAPI schema, its normalization and its validation. */
export type FieldType = {
  schema: Record<string, unknown>;
  label?: string;
  normalize?: (value: unknown) => unknown;
  /** Returns the error message, or undefined when valid. */
  validate: (label: string, value: unknown) => string | undefined;
};

export type FieldOptions = {
  /** The property may be absent. */
  optional?: boolean;
  /** The value may be null. An empty string is stored as null. */
  nullable?: boolean;
  /** The name in error messages. The default derives from the property: customerId is "Customer". */
  label?: string;
  description?: string;
};

function deriveLabel(property: string): string {
  const words = property
    .replace(/Id(s?)$/, "$1")
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Declares a DTO property once for class-validator, class-transformer and OpenAPI. */
export function Field(type: FieldType, options: FieldOptions = {}): PropertyDecorator {
  const { optional = false, nullable = false, description } = options;

  const normalizeValue = (value: unknown): unknown => {
    const normalized = type.normalize ? type.normalize(value) : value;
    return nullable && normalized === "" ? null : normalized;
  };
  const findError = (args?: ValidationArguments): string | undefined => {
    const label = options.label ?? type.label ?? deriveLabel(args?.property ?? "");
    const value: unknown = args?.value;
    return value === undefined || value === null
      ? `${label} is required`
      : type.validate(label, value);
  };

  return applyDecorators(
    ApiProperty({
      ...type.schema,
      required: !optional,
      nullable,
      description,
    } as ApiPropertyOptions),
    Transform(({ value }) => normalizeValue(value)),
    ValidateIf(
      (_dto, value) => !(optional && value === undefined) && !(nullable && value === null),
    ),
    ValidateBy({
      name: "field",
      validator: {
        validate: (_value, args) => findError(args) === undefined,
        defaultMessage: (args) => findError(args) ?? "",
      },
    }),
  );
}
