import type { Database, SqlJsStatic, Statement } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform/services';
import { createStatementCache } from '@/platform/statement-cache';

export interface SqlJsConnection extends SqlConnection {
  exportBytes(): Uint8Array;
}

/** Real SQLite, compiled to WebAssembly and held in memory. */
export function openSqlJsConnection(
  sqlJs: SqlJsStatic,
  bytes?: Uint8Array,
  onWrite?: () => void,
): SqlJsConnection {
  let database: Database = new sqlJs.Database(bytes);
  const { getStatement, finalizeAll } = createStatementCache(
    (sql) => database.prepare(sql),
    (statement) => statement.free(),
  );

  function runStatement<Row>(
    sql: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): Row[] {
    const statement = getStatement(sql);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(readRow(statement));
      if (!sql.startsWith('select')) onWrite?.();
      return rows;
    } finally {
      statement.reset();
    }
  }

  return {
    queryObjects: (sql, parameters) => runStatement(sql, parameters, (statement) => statement.getAsObject()),
    queryArrays: (sql, parameters) => runStatement(sql, parameters, (statement) => statement.get()),
    exportBytes: () => {
      // Exporting reopens the database, which ends every statement.
      finalizeAll();
      return database.export();
    },
    erase: async () => {
      finalizeAll();
      database.close();
      database = new sqlJs.Database();
    },
  };
}
