/** Statements that take any number of rows as one JSON parameter, which costs a single native call. */
import { getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable, SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { definePreparedQuery } from './prepared-query';

type Value = string | number;

/** The value of a placeholder must be a JSON array. */
export function isAmong(column: SQLiteColumn | SQL, values: Value[] | Placeholder): SQL {
  const json = Array.isArray(values) ? JSON.stringify(values) : values;
  return sql`${column} in (select value from json_each(${json}))`;
}

/** Arrays are shorter than objects, and spare SQLite a search by key for each value. */
function encodeRows(table: SQLiteTable, rows: Record<string, unknown>[]): string {
  const keys = Object.keys(getTableColumns(table));
  return JSON.stringify(rows.map((row) => keys.map((key) => row[key])));
}

function selectEncodedRows(table: SQLiteTable, json: string | Placeholder): SQL {
  const values = Object.keys(getTableColumns(table)).map((_, index) => `value ->> '$[${index}]'`);
  // Materialized, so that each row is parsed once rather than once a column.
  // SQLite needs the WHERE before an ON CONFLICT.
  return sql`with parsed_rows as materialized (select jsonb(value) as value from json_each(${json}))
    select ${sql.raw(values.join(', '))} from parsed_rows where true`;
}

/** Returns a SELECT of `rows` for `insert(table).select()`; an omitted column is NULL, not its default. */
export function selectRows<Table extends SQLiteTable>(table: Table, rows: Table['$inferInsert'][]): SQL {
  return selectEncodedRows(table, encodeRows(table, rows));
}

/** Returns a function that inserts rows with a prepared query; an omitted column is NULL, not its default. */
export function defineBulkInsert<Table extends SQLiteTable>(
  table: Table,
  onConflict?: { target: SQLiteColumn | SQLiteColumn[]; set: SQLiteUpdateSetSource<Table> },
): (database: Database, rows: Table['$inferInsert'][]) => void {
  const getQuery = definePreparedQuery((database) => {
    const insert = database.insert(table).select(selectEncodedRows(table, sql.placeholder('rows')));
    return onConflict ? insert.onConflictDoUpdate(onConflict) : insert;
  });
  return (database, rows) => {
    if (rows.length > 0) getQuery(database).run({ rows: encodeRows(table, rows) });
  };
}

/** Returns a function that deletes the rows whose `column` has one of its `values`, with a prepared query. */
export function defineBulkDelete(column: SQLiteColumn): (database: Database, values: Value[]) => void {
  const getQuery = definePreparedQuery((database) =>
    database.delete(column.table).where(isAmong(column, sql.placeholder('values'))),
  );
  return (database, values) => {
    if (values.length > 0) getQuery(database).run({ values: JSON.stringify(values) });
  };
}
