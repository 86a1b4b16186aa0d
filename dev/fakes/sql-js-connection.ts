import type { Database, SqlJsStatic, Statement } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform/services';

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

  function runStatement<Row>(
    sql: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): Row[] {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(readRow(statement));
      if (!sql.startsWith('select')) onWrite?.();
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    queryObjects: (sql, parameters) => runStatement(sql, parameters, (statement) => statement.getAsObject()),
    queryArrays: (sql, parameters) => runStatement(sql, parameters, (statement) => statement.get()),
    exportBytes: () => database.export(),
    erase: async () => {
      database.close();
      database = new sqlJs.Database();
    },
  };
}
