import { Param } from "@nestjs/common";
import { isUUID } from "class-validator";
import { ApiError } from "./api-error.ts";

/** A record id in the path. A malformed id names no record, so it answers 404. */
export function IdParam(name = "id"): ParameterDecorator {
  return Param(name, {
    transform(value: string): string {
      if (!isUUID(value, "loose")) throw new ApiError("not_found");
      return value.toLowerCase();
    },
  });
}
