import type { Database } from './database';

/**
 * Returns a getter of the query, which is built once for each database and takes its values as placeholders.
 * Drizzle takes longer to build a short query than SQLite takes to run it, so this suits those that follow every save.
 */
export function definePreparedQuery<Query>(
  buildQuery: (database: Database) => { prepare(): Query },
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? buildQuery(database).prepare();
    queries.set(database, query);
    return query;
  };
}
