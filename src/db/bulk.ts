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
  const keys = Object.keys(getTableColumns(table));
  // Arrays are shorter than objects, and spare SQLite a search by key for each value.
  const json = JSON.stringify(rows.map((row) => keys.map((key) => row[key])));
  const values = keys.map((_, index) => `value ->> '$[${index}]'`);
  // Materialized, so that each row is parsed once rather than once a column.
  return sql`with parsed_rows as materialized (select jsonb(value) as value from json_each(${json}))
    select ${sql.raw(values.join(', '))} from parsed_rows where true`;
}
