import type { Page } from "@roundbook/backend/common/dto/page.dto";
import type { InfiniteData } from "@tanstack/react-query";

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Data that is not a paged list is returned as it is. */
export function keepFirstPage(data: unknown): unknown {
  if (typeof data !== "object" || data === null || !("pageParams" in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}
