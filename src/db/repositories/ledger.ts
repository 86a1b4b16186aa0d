import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { BillStatus } from '@/domain/bill-status';
import { getBalanceEffect } from '@/domain/effects';
import { isOwner } from '@/domain/permissions';

import type { ReadContext } from '../context';
import { isAfterCursor, PAGE_SIZE, type PageCursor, type ResultPage, toResultPage } from '../paging';
import { findRecord } from '../record-store';
import { transactions } from '../schema';
import { getCustomerBalance } from './balances';
import { mapBillStatuses } from './bill-statuses';
import { type Entry, listEntries } from './entries';

export interface LedgerEntry extends Entry {
  /** The customer's balance after this entry. */
  balance: number;
  /** Null unless the entry is a non-voided credit sale. */
  billStatus: BillStatus | null;
}

/** The last row of a ledger. `earlier` includes entries that retention deleted or that staff cannot see. */
export interface InitialBalance {
  id: 'opening' | 'earlier';
  balance: number;
}

export type LedgerRow = LedgerEntry | InitialBalance;

/** Carries the running balance, so that no page sums the entries of the pages before it. */
export interface LedgerCursor extends PageCursor {
  balance: number;
}

export function isInLedgerOf(customerId: string): SQL | undefined {
  return and(
    eq(transactions.customerId, customerId),
    inArray(transactions.kind, ['credit_sale', 'repayment', 'write_off']),
  );
}

/** `entries` are consecutive and newest first, and `closingBalance` is the balance after the newest. */
export function computeRunningBalances(
  context: ReadContext,
  customerId: string,
  entries: Entry[],
  closingBalance: number,
): { ledgerEntries: LedgerEntry[]; initialBalance: number } {
  const billStatuses = mapBillStatuses(context, customerId, entries);
  const ledgerEntries: LedgerEntry[] = [];
  let balance = closingBalance;
  for (const entry of entries) {
    ledgerEntries.push({ ...entry, balance, billStatus: billStatuses.get(entry.id) ?? null });
    balance -= getBalanceEffect(entry);
  }
  return { ledgerEntries, initialBalance: balance };
}

function buildInitialBalance(
  { database, actor }: ReadContext,
  customerId: string,
  balance: number,
): InitialBalance {
  const isOpening =
    isOwner(actor) && balance === findRecord(database, 'customer', customerId)?.openingBalance;
  return { id: isOpening ? 'opening' : 'earlier', balance };
}

/** Newest first. The last page ends with the balance before its oldest entry, unless that is zero. */
export function listLedgerRows(
  context: ReadContext,
  customerId: string,
  cursor: LedgerCursor | null,
): ResultPage<LedgerRow, LedgerCursor> {
  const isOnPage = and(
    isInLedgerOf(customerId),
    isAfterCursor([transactions.occurredAt, transactions.id], cursor),
  );
  const { items, nextCursor } = toResultPage(
    listEntries(context, isOnPage, PAGE_SIZE),
    (entry) => entry.occurredAt,
  );
  const closingBalance = cursor?.balance ?? getCustomerBalance(context.database, customerId);
  const { ledgerEntries, initialBalance } = computeRunningBalances(
    context,
    customerId,
    items,
    closingBalance,
  );

  if (nextCursor !== null)
    return { items: ledgerEntries, nextCursor: { ...nextCursor, balance: initialBalance } };
  const finalRows = initialBalance === 0 ? [] : [buildInitialBalance(context, customerId, initialBalance)];
  return { items: [...ledgerEntries, ...finalRows], nextCursor };
}
