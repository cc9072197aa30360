import { DEFAULT_PAGE_SIZE } from "@roundbook/domain/request-limits";
import { InvalidFieldsError } from "./api-error.ts";
import type { Page, PageQueryDto } from "./dto/page.dto.ts";
import type { FieldType } from "./fields/index.ts";

// PostgreSQL text cannot hold NUL, so no sort key contains the separator.
const KEY_SEPARATOR = "\0";

export type PageRequest = {
  limit: number;
  /** The SQL LIMIT. The extra row shows whether another page exists. */
  fetchCount: number;
  /** The sort key of the previous page's last row. */
  after?: string[];
};

/** `keyTypes` describes the sort key, for example `[StringType, IdType]`. */
export function parsePageRequest(query: PageQueryDto, keyTypes: FieldType[]): PageRequest {
  const limit = query.limit ?? DEFAULT_PAGE_SIZE;
  if (!query.cursor) return { limit, fetchCount: limit + 1 };

  const after = Buffer.from(query.cursor, "base64url").toString().split(KEY_SEPARATOR);
  const isValid =
    after.length === keyTypes.length &&
    keyTypes.every((type, index) => !type.validate("Cursor", after[index]));
  if (!isValid) throw new InvalidFieldsError({ cursor: "Cursor is not valid for this list" });
  return { limit, fetchCount: limit + 1, after };
}

export function encodeCursor(sortKey: string[]): string {
  return Buffer.from(sortKey.join(KEY_SEPARATOR)).toString("base64url");
}

export function buildPage<Row>(
  rows: Row[],
  { limit }: PageRequest,
  getSortKey: (row: Row) => string[],
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor(getSortKey(lastRow)) : null,
  };
}
