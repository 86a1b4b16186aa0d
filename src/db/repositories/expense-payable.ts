import { eq } from 'drizzle-orm';

import type { Transaction } from '@/domain/records';

import type { WriteContext } from '../context';
import { saveRecord } from '../save-record';
import { payables } from '../schema';

export function isCreditExpense({ kind, method }: Pick<Transaction, 'kind' | 'method'>): boolean {
  return kind === 'expense' && method === 'credit';
}

/** Carries an edit or void of an expense on credit over to the payable that it opened. */
export function updateExpensePayable(context: WriteContext, expense: Transaction): void {
  const payable = context.database
    .select()
    .from(payables)
    .where(eq(payables.expenseTransactionId, expense.id))
    .get();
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
