import { DAY_MS, type LocalDate, toLocalDate } from './dates';
import type { Customer, Transaction } from './records';

export const DEFAULT_PAYMENT_TERM_DAYS = 30;

/** The unpaid part of a credit sale. `transactionId` is null for an opening or carried-forward balance. */
export interface OpenDebt {
  transactionId: string | null;
  remainingAmount: number;
  occurredAt: number;
  dueDate: LocalDate;
}

type DebtCustomer = Pick<Customer, 'paymentTermDays' | 'createdAt'>;
type CreditSale = Pick<Transaction, 'id' | 'amount' | 'occurredAt' | 'dueDate'>;

export function getDefaultDueDate(
  customer: Pick<Customer, 'paymentTermDays'>,
  occurredAt: number,
): LocalDate {
  return toLocalDate(occurredAt + (customer.paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS) * DAY_MS);
}

/**
 * Repayments settle the oldest entries first, so `balance` consists of the newest credit sales.
 * `creditSales` holds the customer's non-voided credit sales, newest first, and the result keeps that order.
 */
export function allocateOpenDebts(
  customer: DebtCustomer,
  balance: number,
  creditSales: CreditSale[],
): OpenDebt[] {
  const debts: OpenDebt[] = [];
  let unallocatedAmount = balance;
  for (const { id, amount, occurredAt, dueDate } of creditSales) {
    if (unallocatedAmount <= 0) break;
    debts.push({
      transactionId: id,
      remainingAmount: Math.min(amount, unallocatedAmount),
      occurredAt,
      dueDate: dueDate ?? getDefaultDueDate(customer, occurredAt),
    });
    unallocatedAmount -= amount;
  }
  if (unallocatedAmount > 0) {
    const occurredAt = Math.min(customer.createdAt, debts.at(-1)?.occurredAt ?? Infinity);
    const dueDate = getDefaultDueDate(customer, occurredAt);
    debts.push({ transactionId: null, remainingAmount: unallocatedAmount, occurredAt, dueDate });
  }
  return debts;
}
