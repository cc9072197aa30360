import { BOOK_LISTS, type BookList } from "@roundbook/domain/book";
import {
  CountType,
  EnumType,
  Field,
  ListType,
  StringType,
  TimestampType,
} from "../../common/fields/index.ts";

export class ManifestQueryDto {
  @Field(CountType, { optional: true, description: "The XOR of the digests of the buckets held" })
  digest?: number;
}

export class ManifestDto {
  @Field(ListType(CountType), {
    nullable: true,
    description: "Each bucket's digest, 0 for an empty one. Null when `digest` is current",
  })
  digests!: number[] | null;

  @Field(TimestampType) eventsFrom!: string;
  @Field(TimestampType) eventsTo!: string;

  @Field(ListType(EnumType(BOOK_LISTS)), { description: "The lists that exceed their limit" })
  truncatedLists!: BookList[];

  @Field(StringType, { description: "Changes when the caller may have lost sight of any record" })
  accessVersion!: string;
}
