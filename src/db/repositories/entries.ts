/** Transactions as screens show them. The role filter for transactions is here and nowhere else. */
import { and, desc, eq, getTableColumns, gte, type SQL, sql } from 'drizzle-orm';

import { toLocalDate, toTimestamp } from '@/domain/dates';
import { getVisibleSince } from '@/domain/permissions';
import type { Receipt, Transaction } from '@/domain/records';

import type { ReadContext } from '../context';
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

function isVisibleTransaction({ actor, now }: ReadContext): SQL | undefined {
  const visibleSince = getVisibleSince(actor, now);
  // A redundant lower bound could displace a selective one in SQLite's choice of index range.
  return visibleSince === 0 ? undefined : gte(transactions.occurredAt, visibleSince);
}

export const linkedReceiptId = sql`(
  select linked.id from ${receipts} as linked where linked.matched_transaction_id = ${transactions.id}
  order by linked.status = 'verified' desc, linked.created_at desc limit 1
)`;

/** Returns the entries that match `condition` and that the actor may see, newest first. */
export function listEntries(context: ReadContext, condition: SQL | undefined, limit = NO_LIMIT): Entry[] {
  return context.database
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
    .where(and(condition, isVisibleTransaction(context)))
    .orderBy(desc(transactions.occurredAt), desc(transactions.id))
    .limit(limit)
    .all();
}

export function findEntry(context: ReadContext, id: string): Entry | null {
  return listEntries(context, eq(transactions.id, id), 1)[0] ?? null;
}

export function listTodayEntries(context: ReadContext, limit: number): Entry[] {
  return listEntries(context, gte(transactions.occurredAt, toTimestamp(toLocalDate(context.now))), limit);
}
