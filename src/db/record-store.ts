/** The only module that writes record tables, so that the projections see every change. */
import { eq } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Entity, RecordByEntity } from '@/domain/records';

import { isAmong, selectRows } from './bulk';
import type { Database } from './database';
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
  const table: RecordTable = RECORD_TABLES[entity];
  return toRecords<E>(database.select().from(table).where(eq(table.id, id)).all())[0] ?? null;
}

export function findRecords<E extends Entity>(
  database: Database,
  entity: E,
  ids: string[],
): RecordByEntity[E][] {
  const table: RecordTable = RECORD_TABLES[entity];
  return toRecords<E>(database.select().from(table).where(isAmong(table.id, ids)).all());
}

export function getRecord<E extends Entity>(database: Database, entity: E, id: string): RecordByEntity[E] {
  const record = findRecord(database, entity, id);
  if (record === null) throw new Error(`no ${entity} record has id ${id}`);
  return record;
}

export function listRecords<E extends Entity>(database: Database, entity: E): RecordByEntity[E][] {
  const table: RecordTable = RECORD_TABLES[entity];
  return toRecords<E>(database.select().from(table).all());
}

function deleteRows<E extends Entity>(database: Database, entity: E, ids: string[]): RecordByEntity[E][] {
  const table: RecordTable = RECORD_TABLES[entity];
  return toRecords<E>(database.delete(table).where(isAmong(table.id, ids)).returning().all());
}

/** Inserts or replaces `records`. Call it in a transaction that ends with `refreshProjections`. */
export function storeRecords<E extends Entity>(
  database: Database,
  entity: E,
  records: RecordByEntity[E][],
): void {
  if (records.length === 0) return;
  const table: SQLiteTable = RECORD_TABLES[entity];
  const removed = deleteRows(
    database,
    entity,
    records.map((record) => record.id),
  );
  database.insert(table).select(selectRows(table, records)).run();
  updateProjections(database, entity, { removed, added: records });
}

export function deleteRecords(database: Database, entity: Entity, ids: string[]): void {
  if (ids.length === 0) return;
  updateProjections(database, entity, { removed: deleteRows(database, entity, ids), added: [] });
}
