import { groupBy, memoize } from 'es-toolkit';

import { countDaysBetween, type DateRange, type LocalDate } from '../dates';
import type { BankConfirmation } from '../records';
import type { BankCredit } from './credits';

/** A transfer from another bank that is sent on a Friday before a holiday arrives on Tuesday. */
export const MAX_CREDIT_DELAY_DAYS = 4;

/** An entry that the statement must show as a credit. */
export interface BankPayment {
  id: string;
  amount: number;
  date: LocalDate;
  /** Typed into the entry or read from its receipt. */
  references: string[];
  confirmation: Pick<BankConfirmation, 'confirmed' | 'creditKey'> | null;
}

export interface Statement {
  period: DateRange;
  credits: BankCredit[];
}

export interface CreditPair {
  credit: BankCredit;
  payment: BankPayment;
}

export function getDelayDays({ credit, payment }: CreditPair): number {
  return countDaysBetween(payment.date, credit.date);
}

/** Returns the key of the credit that confirmed `payment`, in this statement or any other. */
export function getLinkedCreditKey({ confirmation }: BankPayment): string | null {
  return confirmation?.confirmed ? confirmation.creditKey : null;
}

export function listUnlinkedCredits(credits: BankCredit[], payments: BankPayment[]): BankCredit[] {
  const linkedKeys = new Set(payments.map(getLinkedCreditKey));
  return credits.filter((credit) => !linkedKeys.has(credit.key));
}

/** Includes the payments that the owner ticked by hand, since each still has a credit to claim. */
export function listUnlinkedPayments<Payment extends BankPayment>(payments: Payment[]): Payment[] {
  return payments.filter((payment) => getLinkedCreditKey(payment) === null);
}

/** Returns a function that lists the payments with a credit's amount, dated `delayDays` before it. */
export function indexByAmountAndDate<Payment extends BankPayment>(
  payments: Payment[],
): (credit: BankCredit, delayDays: number) => Payment[] {
  const getDayNumber = memoize((date: LocalDate) => countDaysBetween('2000-01-01', date));
  const groups = groupBy(payments, ({ amount, date }) => `${amount}|${getDayNumber(date)}`);
  return ({ amount, date }, delayDays) => groups[`${amount}|${getDayNumber(date) - delayDays}`] ?? [];
}
