/** The entries that a receipt can be linked to, or that it creates. */
import { and, between, count, eq, gte, inArray, notExists, or, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { INCOMING_KINDS } from '@/domain/bank-payments';
import { DAY_MS } from '@/domain/dates';
import { MAX_LENGTH } from '@/domain/limits';
import { getVisibleSince } from '@/domain/permissions';
import { canCreateEntry, isCompatibleEntry, sortByTimeDistance } from '@/domain/receipts/matching';
import { estimatePaymentTime, MATCH_WINDOW_MS } from '@/domain/receipts/payment-time';
import type { Receipt, Transaction } from '@/domain/records';

import { isAmong } from '../bulk';
import type { ReadContext, WriteContext } from '../context';
import type { Database } from '../database';
import { isAfterCursor, PAGE_SIZE, type PageCursor, type ResultPage, toResultPage } from '../paging';
import { receipts, transactions } from '../schema';
import { type Entry, isVisibleTransaction, listEntries } from './entries';
import { getChangeableReceipt, linkReceipt } from './receipts';
import { createTransaction } from './transactions';

export const MISSING_RECEIPT_DAY_COUNT = 30;

/** An entry takes its receipt's time up to this age. An older date is more likely a misreading or a fraud. */
const MAX_BACKDATE_MS = { screenshot: MATCH_WINDOW_MS, paper: 90 * DAY_MS };
const MAX_LINKABLE_ENTRY_COUNT = 30;

export type EntryFromReceipt = { kind: 'sale' | 'repayment' | 'expense' } & Partial<
  Pick<Transaction, 'method' | 'category' | 'customerId'>
>;

function lacksVerifiedReceipt(database: Database): SQL | undefined {
  const verifiedReceipts = database
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(eq(receipts.matchedTransactionId, transactions.id), eq(receipts.status, 'verified')));
  return and(eq(transactions.voided, false), notExists(verifiedReceipts));
}

function isBankEntryWithoutReceipt({ database, actor, now }: ReadContext): SQL | undefined {
  return and(
    gte(
      transactions.occurredAt,
      Math.max(now - MISSING_RECEIPT_DAY_COUNT * DAY_MS, getVisibleSince(actor, now)),
    ),
    eq(transactions.method, 'bank'),
    inArray(transactions.kind, INCOMING_KINDS),
    lacksVerifiedReceipt(database),
  );
}

export function listEntriesWithoutReceipt(
  context: ReadContext,
  cursor: PageCursor | null,
): ResultPage<Entry> {
  const condition = and(
    isAfterCursor([transactions.occurredAt, transactions.id], cursor),
    isBankEntryWithoutReceipt(context),
  );
  return toResultPage(listEntries(context, condition, PAGE_SIZE), (entry) => entry.occurredAt);
}

export function countEntriesWithoutReceipt(context: ReadContext): number {
  const query = context.database.select({ rowCount: count() }).from(transactions);
  return query.where(isBankEntryWithoutReceipt(context)).get()?.rowCount ?? 0;
}

/** Returns the entries around the payment or the scan: those with the receipt's amount first, then by time. */
export function listLinkableEntries(context: ReadContext, receipt: Receipt): Entry[] {
  const { id, kind, method, amount, occurredAt } = transactions;
  const isNear = (time: number): SQL => between(occurredAt, time - MATCH_WINDOW_MS, time + MATCH_WINDOW_MS);
  const nearbyEntries = context.database
    .select({ id, kind, method, amount, occurredAt })
    .from(transactions)
    .where(
      and(
        or(isNear(estimatePaymentTime(receipt)), isNear(receipt.createdAt)),
        lacksVerifiedReceipt(context.database),
        isVisibleTransaction(context),
      ),
    )
    .all()
    .filter((entry) => isCompatibleEntry(receipt, entry) && entry.id !== receipt.matchedTransactionId);
  const ids = sortBy(sortByTimeDistance(receipt, nearbyEntries), [
    (entry) => (entry.amount === receipt.extractedAmount ? 0 : 1),
  ])
    .slice(0, MAX_LINKABLE_ENTRY_COUNT)
    .map((entry) => entry.id);
  return sortBy(listEntries(context, isAmong(id, ids), ids.length), [(entry) => ids.indexOf(entry.id)]);
}

export function getEntryTime({ actor, now }: ReadContext, receipt: Receipt): number {
  const paymentTime = estimatePaymentTime(receipt);
  const earliestTime = Math.max(
    receipt.createdAt - MAX_BACKDATE_MS[receipt.kind],
    getVisibleSince(actor, now),
  );
  return paymentTime >= earliestTime && paymentTime <= now ? paymentTime : receipt.createdAt;
}

/** Records an entry with the receipt's amount, time and reference, and links the receipt to it. */
export function createEntryFromReceipt(context: WriteContext, id: string, fields: EntryFromReceipt): Receipt {
  const receipt = getChangeableReceipt(context, id);
  if (!canCreateEntry(receipt))
    throw new Error(
      `receipt ${id} cannot create an entry: status is "${receipt.status}" (${receipt.reasons})`,
    );
  const entry = createTransaction(context, {
    amount: receipt.extractedAmount,
    method: receipt.kind === 'screenshot' ? 'bank' : 'cash',
    reference: receipt.extractedReference?.slice(0, MAX_LENGTH.reference),
    occurredAt: getEntryTime(context, receipt),
    ...fields,
  });
  return linkReceipt(context, id, entry.id);
}
