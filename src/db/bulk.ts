/** Statements that take any number of rows as one JSON parameter, which costs a single native call. */
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

export function isAmong(column: SQLiteColumn, values: (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Returns a SELECT of `rows` for `insert(table).select()`; an omitted column is NULL, not its default.
 * SQLite needs the WHERE before an ON CONFLICT.
 */
export function selectRows<Table extends SQLiteTable>(table: Table, rows: Table['$inferInsert'][]): SQL {
  const values = Object.keys(getTableColumns(table)).map((key) => `value ->> '$.${key}'`);
  return sql`select ${sql.raw(values.join(', '))} from json_each(${JSON.stringify(rows)}) where true`;
}
