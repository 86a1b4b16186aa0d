import { readFileSync } from 'node:fs';

import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { SqlConnection } from '@/platform/services';
import { createRuntime } from '@/runtime/runtime';
import { readBalanceSheet } from '@dev/testing/balance-sheet';
import { createMemoryServices } from '@dev/testing/memory-services';
import { buildSaleDraft } from '@dev/testing/sale-factories';
import { createTestSession } from '@dev/testing/test-device';
import { STAFF } from '@dev/testing/test-shop';

import { createDatabase } from './database';
import migrations from './migrations/migrations';
import { listPendingEntries } from './repositories/outbox';
import { createSale } from './repositories/sales';

function readTables(connection: SqlConnection) {
  const names = connection.queryArrays("select name from sqlite_master where type = 'table'", []).flat();
  const dataTableNames = names.filter(
    (name) => name !== '__drizzle_migrations' && name !== 'sqlite_sequence',
  );
  return Object.fromEntries(
    dataTableNames.map((name) => [name, connection.queryObjects(`select * from ${name}`, [])]),
  );
}

/** Applies only the first migration, so that `createRuntime` runs every later one on the stored rows. */
async function createFirstReleaseStorage() {
  const services = createMemoryServices();
  const connection = await services.openDatabase();
  const journal = { entries: migrations.journal.entries.slice(0, 1) };
  await migrate(createDatabase(connection), { ...migrations, journal });
  const script = readFileSync(require.resolve('@dev/testing/database-1.0.0.sql'), 'utf8');
  for (const statement of script.trim().split(/;\r?\n/)) connection.queryArrays(statement, []);
  return { services, connection };
}

describe('a database of version 1.0.0, once migrated,', () => {
  test('has every stored value', async () => {
    const { services, connection } = await createFirstReleaseStorage();
    const storedTables = readTables(connection);

    await createRuntime(services);

    expect(readTables(connection)).toMatchObject(storedTables);
  });

  test('shows the same balances', async () => {
    const { services } = await createFirstReleaseStorage();

    const { cashOnHand, balanceByCustomerId, remainderByPayableId } = readBalanceSheet(
      await createRuntime(services),
    );

    expect(cashOnHand).toBe(1_640_00);
    expect(Object.values(balanceByCustomerId)).toEqual([140_00]);
    expect(Object.values(remainderByPayableId)).toEqual([700_00]);
  });

  test('keeps its pending sale, and reuses no sequence number, which the server would take for a replay', async () => {
    const runtime = await createRuntime((await createFirstReleaseStorage()).services);

    createTestSession(runtime, STAFF).write(createSale, buildSaleDraft({ plainAmount: 20_00 }));

    expect(listPendingEntries(runtime.database, 10)).toMatchObject([
      { payload: { entity: 'transaction', data: { amount: 500_00 } } },
      { sequence: 13 },
    ]);
  });
});
