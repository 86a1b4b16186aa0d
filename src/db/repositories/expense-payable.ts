import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Payable, Transaction } from '@/domain/records';

import type { WriteContext } from '../context';
import type { Database } from '../database';
import { findRecord } from '../record-store';
import { saveRecord } from '../save-record';
import { payables, transactions } from '../schema';

export function isCreditExpense({ kind, method }: Pick<Transaction, 'kind' | 'method'>): boolean {
  return kind === 'expense' && method === 'credit';
}

/** Returns the payable that the transaction pays or opened. */
export function findLinkedPayable(database: Database, { id, payableId }: Transaction): Payable | null {
  if (payableId !== null) return findRecord(database, 'payable', payableId);
  return database.select().from(payables).where(eq(payables.expenseTransactionId, id)).get() ?? null;
}

/** Returns the non-voided payments of the payable that the expense opened. */
export function listSupplierPayments(database: Database, expenseId: string): Transaction[] {
  return database
    .select(getTableColumns(transactions))
    .from(payables)
    .innerJoin(transactions, eq(transactions.payableId, payables.id))
    .where(and(eq(payables.expenseTransactionId, expenseId), eq(transactions.voided, false)))
    .all();
}

/** Carries an edit or void of an expense on credit over to the payable that it opened. */
export function updateExpensePayable(context: WriteContext, expense: Transaction): void {
  if (!isCreditExpense(expense)) return;
  const payable = findLinkedPayable(context.database, expense);
  if (!payable || payable.cancelled) return;

  const { amount, category, voided, voidReason } = expense;
  saveRecord(context, 'payable', {
    ...payable,
    amount,
    category,
    cancelled: voided,
    cancelReason: voidReason,
  });
}
