import type { Payable, Transaction } from '@/domain/records';

import type { WriteContext } from '../context';
import { saveRecord } from '../save-record';
import { createTransaction, type NewTransaction } from './transactions';

/** `supplierName` and `dueDate` apply only when `method` is `credit`. */
export type NewExpense = Omit<NewTransaction, 'kind'> & Pick<Payable, 'supplierName' | 'dueDate'>;

/** An expense on credit counts at once, and opens a payable for the money that has yet to move. */
export function createExpense(
  context: WriteContext,
  { supplierName, dueDate, ...fields }: NewExpense,
): Transaction {
  const expense = createTransaction(context, { ...fields, kind: 'expense' });
  if (expense.method === 'credit') {
    saveRecord(context, 'payable', {
      id: context.createId(),
      supplierName,
      dueDate,
      amount: expense.amount,
      category: expense.category,
      note: expense.note,
      expenseTransactionId: expense.id,
      receiptId: null,
      cancelled: false,
      cancelReason: null,
      createdAt: context.now,
    });
  }
  return expense;
}
