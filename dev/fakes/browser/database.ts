import { debounce } from 'es-toolkit';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlConnection } from '@/platform/services';

import { openSqlJsConnection } from '../sql-js-connection';

const STORAGE_KEY = 'database';

/** Copies the database to IndexedDB after each batch of writes, so that it survives a reload. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  const [sqlJs, storedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  const persistDatabase = debounce(() => set(STORAGE_KEY, connection.exportBytes()), 0);
  const connection = openSqlJsConnection(sqlJs, storedBytes, () => persistDatabase());
  return connection;
}
