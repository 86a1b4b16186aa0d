/** The only module that writes record tables, so that the projections see every change. */
import { eq, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { mapValues } from 'es-toolkit';

import type { Entity, RecordByEntity } from '@/domain/records';

import { defineBulkInsert, isAmong } from './bulk';
import type { Database } from './database';
import { definePreparedQuery } from './prepared-query';
import { updateProjections } from './projections';
import * as schema from './schema';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

export const RECORD_TABLES: Record<Entity, RecordTable> = {
  business: schema.businesses,
  settings: schema.settings,
  staffMember: schema.staffMembers,
  device: schema.devices,
  customer: schema.customers,
  transaction: schema.transactions,
  receipt: schema.receipts,
  payable: schema.payables,
  catalogItem: schema.catalogItems,
  cashMovement: schema.cashMovements,
  bankConfirmation: schema.bankConfirmations,
  reviewItem: schema.reviewItems,
  auditEntry: schema.auditEntries,
  carryForward: schema.carryForwards,
} satisfies { [E in Entity]: { $inferSelect: RecordByEntity[E] } };

const QUERIES = mapValues(RECORD_TABLES, (table) => {
  const hasListedId = isAmong(table.id, sql.placeholder('ids'));
  return {
    getSelectOne: definePreparedQuery((database) =>
      database
        .select()
        .from(table)
        .where(eq(table.id, sql.placeholder('id'))),
    ),
    getSelectMany: definePreparedQuery((database) => database.select().from(table).where(hasListedId)),
    getSelectAll: definePreparedQuery((database) => database.select().from(table)),
    getDelete: definePreparedQuery((database) => database.delete(table).where(hasListedId).returning()),
    insertRows: defineBulkInsert<SQLiteTable>(table),
  };
});

/** The `satisfies` clause above proves this cast, which Drizzle cannot infer for a generic table. */
function toRecords<E extends Entity>(rows: unknown[]): RecordByEntity[E][] {
  return rows as RecordByEntity[E][];
}

/** Reads without the role filter. What screens show comes from the repositories. */
export function findRecord<E extends Entity>(
  database: Database,
  entity: E,
  id: string,
): RecordByEntity[E] | null {
  return toRecords<E>(QUERIES[entity].getSelectOne(database).all({ id }))[0] ?? null;
}

export function findRecords<E extends Entity>(
  database: Database,
  entity: E,
  ids: string[],
): RecordByEntity[E][] {
  return toRecords<E>(QUERIES[entity].getSelectMany(database).all({ ids: JSON.stringify(ids) }));
}

export function getRecord<E extends Entity>(database: Database, entity: E, id: string): RecordByEntity[E] {
  const record = findRecord(database, entity, id);
  if (record === null) throw new Error(`no ${entity} record has id ${id}`);
  return record;
}

export function listRecords<E extends Entity>(database: Database, entity: E): RecordByEntity[E][] {
  return toRecords<E>(QUERIES[entity].getSelectAll(database).all());
}

function deleteRows<E extends Entity>(database: Database, entity: E, ids: string[]): RecordByEntity[E][] {
  return toRecords<E>(QUERIES[entity].getDelete(database).all({ ids: JSON.stringify(ids) }));
}

/** Inserts or replaces `records`. Call it in a transaction that ends with `refreshProjections`. */
export function storeRecords<E extends Entity>(
  database: Database,
  entity: E,
  records: RecordByEntity[E][],
): void {
  if (records.length === 0) return;
  const removed = deleteRows(
    database,
    entity,
    records.map((record) => record.id),
  );
  QUERIES[entity].insertRows(database, records);
  updateProjections(database, entity, { removed, added: records });
}

export function deleteRecords(database: Database, entity: Entity, ids: string[]): void {
  if (ids.length === 0) return;
  updateProjections(database, entity, { removed: deleteRows(database, entity, ids), added: [] });
}
