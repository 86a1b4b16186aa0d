/** Tracks, during a resync, the local records that the server has not sent back. */
import { and, eq, sql } from 'drizzle-orm';

import type { Entity, RecordByEntity } from '@/domain/records';

import { isAmong } from '../bulk';
import type { Database } from '../database';
import { findRecords, RECORD_TABLES } from '../record-store';
import { unconfirmedRecords } from '../schema';

export function markAllRecordsUnconfirmed(database: Database): void {
  confirmAllRecords(database);
  for (const [entity, table] of Object.entries(RECORD_TABLES))
    database
      .insert(unconfirmedRecords)
      .select(sql`select ${entity}, id from ${table}`)
      .run();
}

/** Without `ids`, returns every unconfirmed record of `entity`. */
export function listUnconfirmedRecords<E extends Entity>(
  database: Database,
  entity: E,
  ids?: string[],
): RecordByEntity[E][] {
  const rows = database
    .select()
    .from(unconfirmedRecords)
    .where(and(eq(unconfirmedRecords.entity, entity), ids && isAmong(unconfirmedRecords.recordId, ids)))
    .all();
  const unconfirmedIds = rows.map((row) => row.recordId);
  return findRecords(database, entity, unconfirmedIds);
}

export function confirmRecords(database: Database, entity: Entity, records: { id: string }[]): void {
  const ids = records.map((record) => record.id);
  database
    .delete(unconfirmedRecords)
    .where(and(eq(unconfirmedRecords.entity, entity), isAmong(unconfirmedRecords.recordId, ids)))
    .run();
}

export function confirmAllRecords(database: Database): void {
  database.delete(unconfirmedRecords).run();
}
