import type { Payable, Transaction } from '@/domain/records';

import type { WriteContext } from '../context';
import { isCreditExpense } from './expense-payable';
import { createPayable } from './payables';
import { createTransaction, type NewTransaction } from './transactions';

/** `supplierName` and `dueDate` apply only when `method` is `credit`. */
export type NewExpense = Omit<NewTransaction, 'kind'> & Pick<Payable, 'supplierName' | 'dueDate'>;

/** An expense on credit counts at once, and opens a payable for the money that has yet to move. */
export function createExpense(
  context: WriteContext,
  { supplierName, dueDate, ...fields }: NewExpense,
): Transaction {
  const expense = createTransaction(context, { ...fields, kind: 'expense' });
  const { id, amount, category, note } = expense;
  if (isCreditExpense(expense))
    createPayable(context, { supplierName, dueDate, amount, category, note, expenseTransactionId: id });
  return expense;
}
