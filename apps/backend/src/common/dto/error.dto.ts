import {
  ERROR_MESSAGES,
  type ErrorBody,
  type ErrorCode,
  type FieldErrors,
} from "@roundbook/domain/errors";
import { EnumType, Field, RecordType, StringType } from "../fields/index.ts";

export class ErrorDto implements ErrorBody {
  @Field(EnumType(Object.keys(ERROR_MESSAGES))) code!: ErrorCode;
  @Field(StringType) message!: string;
  @Field(RecordType, { optional: true, description: "A message per field" }) fields?: FieldErrors;
}
