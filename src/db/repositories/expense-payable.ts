import { and, eq, getTableColumns } from 'drizzle-orm';

import type { Payable, Transaction } from '@/domain/records';

import type { WriteContext } from '../context';
import type { Database } from '../database';
import { saveRecord } from '../save-record';
import { payables, transactions } from '../schema';

export function isCreditExpense({ kind, method }: Pick<Transaction, 'kind' | 'method'>): boolean {
  return kind === 'expense' && method === 'credit';
}

function findOpenedPayable(database: Database, expenseId: string): Payable | null {
  return database.select().from(payables).where(eq(payables.expenseTransactionId, expenseId)).get() ?? null;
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
  const payable = findOpenedPayable(context.database, expense.id);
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
