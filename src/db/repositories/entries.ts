/** Transactions as screens show them. The role filter for transactions is here and nowhere else. */
import { and, desc, eq, getTableColumns, gte, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { toLocalDate, toTimestamp } from '@/domain/dates';
import { getVisibleSince } from '@/domain/permissions';
import type { Receipt, Transaction } from '@/domain/records';

import type { ReadContext } from '../context';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { bankConfirmations, customers, receipts, transactions } from '../schema';
import { selectSyncState, type SyncState } from './outbox';

const NO_LIMIT = -1;

export interface Entry extends Transaction {
  customerName: string | null;
  receiptId: string | null;
  receiptStatus: Receipt['status'] | null;
  isBankConfirmed: boolean;
  syncState: SyncState;
}

export function isVisibleTransaction({ actor, now }: ReadContext): SQL | undefined {
  const visibleSince = getVisibleSince(actor, now);
  // A redundant lower bound could displace a selective one in SQLite's choice of index range.
  return visibleSince === 0 ? undefined : gte(transactions.occurredAt, visibleSince);
}

export const linkedReceiptId = sql`(
  select linked.id from ${receipts} as linked where linked.matched_transaction_id = ${transactions.id}
  order by linked.status = 'verified' desc, linked.created_at desc limit 1
)`;

interface EntryQuery {
  prepare(): { all(placeholderValues?: Record<string, unknown>): Entry[] };
}

function buildEntryQuery(
  database: Database,
  condition: SQL | undefined,
  limit: number | Placeholder,
): EntryQuery {
  return database
    .select({
      ...getTableColumns(transactions),
      customerName: customers.name,
      receiptId: receipts.id,
      receiptStatus: receipts.status,
      isBankConfirmed: sql`coalesce(${bankConfirmations.confirmed}, 0)`.mapWith(Boolean),
      syncState: selectSyncState(transactions.id),
    })
    .from(transactions)
    .leftJoin(customers, eq(customers.id, transactions.customerId))
    .leftJoin(receipts, eq(receipts.id, linkedReceiptId))
    .leftJoin(bankConfirmations, eq(bankConfirmations.id, transactions.id))
    .where(condition)
    .orderBy(desc(transactions.occurredAt), desc(transactions.id))
    .limit(limit);
}

const getEntriesSinceQuery = definePreparedQuery((database) =>
  buildEntryQuery(database, gte(transactions.occurredAt, sql.placeholder('start')), sql.placeholder('limit')),
);

/** Returns the entries that match `condition` and that the actor may see, newest first. */
export function listEntries(context: ReadContext, condition: SQL | undefined, limit = NO_LIMIT): Entry[] {
  return buildEntryQuery(context.database, and(condition, isVisibleTransaction(context)), limit)
    .prepare()
    .all();
}

export function findEntry(context: ReadContext, id: string): Entry | null {
  return listEntries(context, eq(transactions.id, id), 1)[0] ?? null;
}

/** Every role may see today's entries. */
export function listTodayEntries({ database, now }: ReadContext, limit: number): Entry[] {
  return getEntriesSinceQuery(database).all({ start: toTimestamp(toLocalDate(now)), limit });
}
