import { MAX_PAGE_SIZE } from "@roundbook/domain/request-limits";
import type { Page, PageQueryDto } from "./dto/page.dto.ts";

/** Follows nextCursor to the end of a list. */
export async function fetchAllItems<Item>(
  fetchPage: (query: PageQueryDto) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = "";
  while (cursor !== null) {
    const page: Page<Item> = await fetchPage({ limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
