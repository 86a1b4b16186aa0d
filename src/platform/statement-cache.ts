import { attempt } from 'es-toolkit';

/** Several times the number of statements that a save and a dashboard use together. */
const MAX_STATEMENT_COUNT = 256;

interface StatementCache<Statement> {
  getStatement(sql: string): Statement;
  finalizeAll(): void;
}

/** Keeps compiled statements, because SQLite takes longer to compile most of ours than to run them. */
export function createStatementCache<Statement>(
  prepareStatement: (sql: string) => Statement,
  finalizeStatement: (statement: Statement) => void,
): StatementCache<Statement> {
  const statements = new Map<string, Statement>();

  function finalizeAll(): void {
    // Finalizing repeats the error of a statement's last run, which was already thrown then.
    for (const statement of statements.values()) attempt(() => finalizeStatement(statement));
    statements.clear();
  }

  function getStatement(sql: string): Statement {
    if (statements.size >= MAX_STATEMENT_COUNT) finalizeAll();
    const statement = statements.get(sql) ?? prepareStatement(sql);
    statements.set(sql, statement);
    return statement;
  }

  return { getStatement, finalizeAll };
}
