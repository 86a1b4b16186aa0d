import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export const PAGE_SIZE = 40;

/** The sort value and id of the last row of the previous page. */
export interface PageCursor {
  sortValue: string | number;
  id: string;
}

export interface ResultPage<Item, Cursor = PageCursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** Returns the condition for the rows after `cursor`, in a list ordered by both columns in `direction`. */
export function isAfterCursor(
  [sortColumn, idColumn]: [SQLiteColumn, SQLiteColumn],
  cursor: PageCursor | null,
  direction: 'asc' | 'desc' = 'desc',
): SQL | undefined {
  if (cursor === null) return undefined;
  const operator = sql.raw(direction === 'desc' ? '<' : '>');
  return sql`(${sortColumn}, ${idColumn}) ${operator} (${cursor.sortValue}, ${cursor.id})`;
}

/** `items` is the result of a query with `limit(PAGE_SIZE)`. */
export function toResultPage<Item extends { id: string }>(
  items: Item[],
  getSortValue: (item: Item) => string | number,
): ResultPage<Item> {
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem ? { sortValue: getSortValue(lastItem), id: lastItem.id } : null };
}
