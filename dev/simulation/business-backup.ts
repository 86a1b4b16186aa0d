import { Client, escapeIdentifier, escapeLiteral } from 'pg';

async function listBusinessTables(client: Client): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    "SELECT table_name AS name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'business_id'",
  );
  return rows.map(({ name }) => escapeIdentifier(name));
}

/** Backs up one business, calls `run`, then restores that business as `pg_restore` and `reset-sync` would. */
export async function runThenRestoreBackup(
  databaseUrl: string,
  businessId: string,
  run: () => Promise<void>,
): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    const id = escapeLiteral(businessId);
    const tables = await listBusinessTables(client);
    // The statements of one query are one transaction, and the API's writers take the same lock.
    const runLocked = (statements: string[]) =>
      client.query([`SELECT FROM businesses WHERE id = ${id} FOR NO KEY UPDATE`, ...statements].join(';'));

    await runLocked([
      `CREATE TEMP TABLE revisions AS SELECT last_revision_by_entity FROM businesses WHERE id = ${id}`,
      ...tables.map(
        (table) => `CREATE TEMP TABLE ${table} AS SELECT * FROM public.${table} WHERE business_id = ${id}`,
      ),
    ]);
    await run();
    await runLocked([
      ...tables.map((table) => `DELETE FROM public.${table} WHERE business_id = ${id}`),
      ...tables.map((table) => `INSERT INTO public.${table} TABLE pg_temp.${table}`),
      `UPDATE businesses SET sync_epoch = gen_random_uuid(), last_revision_by_entity = (TABLE revisions) WHERE id = ${id}`,
    ]);
  } finally {
    await client.end();
  }
}
