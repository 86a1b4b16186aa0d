import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/platform/services';

import migrations from './migrations/migrations';

export type Database = ExpoSQLiteDatabase;

/**
 * Drizzle's Expo driver never finalizes the statements that it prepares, so it gets this client instead of
 * expo-sqlite's. The client has every method that the driver calls and leaves statements to `connection`.
 */
export function createDatabase(connection: SqlConnection): Database {
  const prepareSync = (sql: string) => ({
    executeSync: (parameters: SqlValue[]) => {
      const rows = connection.queryObjects(sql, parameters);
      return { getAllSync: () => rows, getFirstSync: () => rows[0] };
    },
    executeForRawResultSync: (parameters: SqlValue[]) => ({
      getAllSync: () => connection.queryArrays(sql, parameters),
    }),
  });
  return drizzle({ prepareSync } as unknown as SQLiteDatabase, { casing: 'snake_case' });
}

export function migrateDatabase(database: Database): Promise<void> {
  return migrate(database, migrations);
}
