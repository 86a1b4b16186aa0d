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

/** `debt` is the unpaid part of `creditSale`. A `groupId` means that another part was paid at the counter. */
export function getBillStatus(
  creditSale: Pick<Transaction, 'amount' | 'groupId'>,
  debt: Pick<OpenDebt, 'dueDate' | 'remainingAmount'> | undefined,
  today: LocalDate,
): BillStatus {
  if (debt === undefined) return { state: 'paid' };
  const { dueDate, remainingAmount } = debt;
  if (dueDate < today) return { state: 'overdue', dueDate, remainingAmount };
  const isPartPaid = remainingAmount < creditSale.amount || creditSale.groupId !== null;
  return { state: isPartPaid ? 'partPaid' : 'unpaid', dueDate, remainingAmount };
}
