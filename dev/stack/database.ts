import { Client, escapeIdentifier, type QueryResult } from 'pg';

import { getDatabaseUrl } from './config';

async function runMaintenanceQuery(sql: string, values: string[] = []): Promise<QueryResult> {
  const client = new Client({ connectionString: getDatabaseUrl('postgres') });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    throw new Error(`PostgreSQL needs a role that can create databases; set DATABASE_URL (${error}).`);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    // A cluster initialised in the C locale defaults to SQL_ASCII.
    await runMaintenanceQuery(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
