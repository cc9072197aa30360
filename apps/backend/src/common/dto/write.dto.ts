import type { Type } from "@nestjs/common";
import { IntersectionType, PartialType } from "@nestjs/swagger";
import { Field, IdType, TimestampType } from "../fields/index.ts";

export class ClientIdDto {
  @Field(IdType, { optional: true, description: "A client-made id makes a retry safe" })
  id?: string;
}

export class VersionDto {
  @Field(TimestampType, { description: "The updatedAt of the record as it was read" })
  updatedAt!: string;
}

/** The body of a create: the record's fields and an optional client-made id. */
export function CreateType<Fields>(fieldsDto: Type<Fields>): Type<Fields & ClientIdDto> {
  return IntersectionType(fieldsDto, ClientIdDto) as Type<Fields & ClientIdDto>;
}

/** The body of a PATCH: any of the record's fields, and the version that was read. */
export function PatchType<Fields>(fieldsDto: Type<Fields>): Type<Partial<Fields> & VersionDto> {
  const partialDto = PartialType(fieldsDto, { skipNullProperties: false });
  return IntersectionType(partialDto, VersionDto) as Type<Partial<Fields> & VersionDto>;
}
