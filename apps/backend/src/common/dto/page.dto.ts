import type { Type } from "@nestjs/common";
import { MAX_PAGE_SIZE } from "@roundbook/domain/request-limits";
import { Field, IntegerType, NestedListField, StringType, TextType } from "../fields/index.ts";

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export class PageQueryDto {
  @Field(IntegerType(1, MAX_PAGE_SIZE), { optional: true })
  limit?: number;

  @Field(TextType({ label: "Cursor", maxLength: 2000 }), { optional: true })
  cursor?: string;
}

/** Usage: `class CustomerPageDto extends PageType(CustomerDto) {}`. */
export function PageType<Item>(itemDto: Type<Item>): Type<Page<Item>> {
  class PageDto {
    @NestedListField(itemDto)
    items!: Item[];

    @Field(StringType, { nullable: true })
    nextCursor!: string | null;
  }
  return PageDto;
}
