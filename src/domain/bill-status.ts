import { sumBy } from 'es-toolkit';

import { countDaysBetween, type LocalDate } from './dates';
import type { OpenDebt } from './open-debts';
import type { Transaction } from './records';

export type BillStatus =
  | { state: 'paid' }
  | { state: 'unpaid' | 'partPaid' | 'overdue'; dueDate: LocalDate; remainingAmount: number };

/** Returns 0 until the day after `dueDate`, and when `dueDate` is null. */
export function countOverdueDays(dueDate: LocalDate | null, today: LocalDate): number {
  return dueDate === null ? 0 : Math.max(0, countDaysBetween(dueDate, today));
}

/** `debts` are the unpaid parts of `sale`. A `groupId` means that another part was paid at the counter. */
export function getBillStatus(
  sale: Pick<Transaction, 'amount' | 'groupId'>,
  debts: Pick<OpenDebt, 'dueDate' | 'remainingAmount'>[],
  today: LocalDate,
): BillStatus {
  const [dueDate] = debts.map((debt) => debt.dueDate).sort();
  if (dueDate === undefined) return { state: 'paid' };

  const remainingAmount = sumBy(debts, (debt) => debt.remainingAmount);
  if (dueDate < today) return { state: 'overdue', dueDate, remainingAmount };
  const isPartPaid = remainingAmount < sale.amount || sale.groupId !== null;
  return { state: isPartPaid ? 'partPaid' : 'unpaid', dueDate, remainingAmount };
}
