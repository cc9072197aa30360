import { BOOK_LIMITS } from "@roundbook/domain/book";
import { Field, IdType, ListType } from "../../common/fields/index.ts";

export class RecordIdsDto {
  @Field(ListType(IdType, BOOK_LIMITS.idsPerVisibilityCheck), {
    description: "Of customers, opportunities and events",
  })
  ids!: string[];
}
