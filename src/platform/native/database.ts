import { attempt } from 'es-toolkit';
import { getRandomBytesAsync } from 'expo-crypto';
import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '../services';
import { createStatementCache } from '../statement-cache';
import { encodeHex } from './crypto';
import { secretStore } from './secrets';

const KEY_SECRET_NAME = 'database-key';
const KEY_BYTE_COUNT = 32;
const DATABASE_NAME = 'tsideb.db';

async function createKey(): Promise<string> {
  const key = encodeHex(await getRandomBytesAsync(KEY_BYTE_COUNT));
  await secretStore.setItem(KEY_SECRET_NAME, key);
  return key;
}

/** An iPhone that is restored from another one's backup has the file without its key, and could never open it. */
async function loadKey(): Promise<string> {
  const storedKey = await secretStore.getItem(KEY_SECRET_NAME);
  if (storedKey !== null) return storedKey;
  // Throws on a first start, when there is no file.
  attempt(() => deleteDatabaseSync(DATABASE_NAME));
  return createKey();
}

function openWithKey(key: string): SQLiteDatabase {
  const database = openDatabaseSync(DATABASE_NAME);
  // The x'…' form passes a raw key, which spares SQLCipher's slow key derivation at each start.
  database.execSync(`PRAGMA key = "x'${key}'"; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;`);
  return database;
}

export async function openEncryptedDatabase(): Promise<SqlConnection> {
  let database = openWithKey(await loadKey());
  const { getStatement, finalizeAll } = createStatementCache(
    (sql) => database.prepareSync(sql),
    (statement) => statement.finalizeSync(),
  );
  return {
    queryObjects: (sql, parameters) => getStatement(sql).executeSync(parameters).getAllSync(),
    queryArrays: (sql, parameters) => getStatement(sql).executeForRawResultSync(parameters).getAllSync(),
    erase: async () => {
      finalizeAll();
      database.closeSync();
      deleteDatabaseSync(DATABASE_NAME);
      database = openWithKey(await createKey());
    },
  };
}
