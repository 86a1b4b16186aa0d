import { partition, range } from 'es-toolkit';

import { addToDate } from '../dates';
import type { BankCredit } from './credits';
import {
  type BankPayment,
  type CreditPair,
  getLinkedCreditKey,
  indexByAmountAndDate,
  listUnlinkedCredits,
  listUnlinkedPayments,
  MAX_CREDIT_DELAY_DAYS,
  type Statement,
} from './pairs';
import { listReferencePairs } from './references';

/** The owner may also match an entry that was written down some days after the money came. */
const SUGGESTED_DELAYS = range(-MAX_CREDIT_DELAY_DAYS, MAX_CREDIT_DELAY_DAYS + 1);

export interface ConfirmedPayment<Payment> {
  payment: Payment;
  /** Null when the owner's tick or another statement confirmed it. */
  credit: BankCredit | null;
}

export interface MissingPayment<Payment> {
  payment: Payment;
  reason: 'differentAmount' | 'ambiguous' | 'recent' | 'absent';
  /** The amount of the credit that has this payment's reference. */
  bankAmount: number | null;
}

export interface UnrecordedCredit<Payment> {
  credit: BankCredit;
  /** The payments that it could be, for the owner to decide. */
  candidates: Payment[];
  /** A payment with this credit's reference and another amount, which needs correcting and no second entry. */
  differingPaymentId: string | null;
}

export interface Reconciliation<Payment> {
  confirmed: ConfirmedPayment<Payment>[];
  missing: MissingPayment<Payment>[];
  unrecorded: UnrecordedCredit<Payment>[];
}

function explainMissingPayments<Payment extends BankPayment>(
  { period }: Statement,
  payments: Payment[],
  unrecorded: UnrecordedCredit<Payment>[],
  differingPairs: CreditPair[],
): MissingPayment<Payment>[] {
  const candidates = new Set(unrecorded.flatMap((item) => item.candidates));
  const bankAmounts = new Map(differingPairs.map(({ credit, payment }) => [payment, credit.amount]));
  const lastSettledDate = addToDate(period.endDate, -MAX_CREDIT_DELAY_DAYS);

  function getReason(payment: Payment): MissingPayment<Payment>['reason'] {
    if (bankAmounts.has(payment)) return 'differentAmount';
    if (candidates.has(payment)) return 'ambiguous';
    return payment.date > lastSettledDate ? 'recent' : 'absent';
  }

  return payments.map((payment) => ({
    payment,
    reason: getReason(payment),
    bankAmount: bankAmounts.get(payment) ?? null,
  }));
}

/** Sorts a statement and the books into the three lists, by the confirmations that are stored. */
export function buildReconciliation<Payment extends BankPayment>(
  statement: Statement,
  payments: Payment[],
): Reconciliation<Payment> {
  const { period, credits } = statement;
  const creditsByKey = new Map<string | null, BankCredit>(credits.map((credit) => [credit.key, credit]));
  const covered = payments
    .map((payment) => ({ payment, credit: creditsByKey.get(getLinkedCreditKey(payment)) ?? null }))
    .filter(
      ({ payment: { date }, credit }) =>
        credit !== null || (date >= period.startDate && date <= period.endDate),
    );
  const [confirmed, unconfirmed] = partition(
    covered,
    ({ payment }) => payment.confirmation?.confirmed === true,
  );

  const unconfirmedPayments = unconfirmed.map((item) => item.payment);
  const differingPairs = listReferencePairs(credits, unconfirmedPayments).filter(
    ({ credit, payment }) => credit.amount !== payment.amount,
  );
  const differingPaymentIds = new Map(differingPairs.map(({ credit, payment }) => [credit, payment.id]));
  const findPayments = indexByAmountAndDate(listUnlinkedPayments(payments));
  const unrecorded = listUnlinkedCredits(credits, payments).map((credit) => ({
    credit,
    candidates: SUGGESTED_DELAYS.flatMap((delayDays) => findPayments(credit, delayDays)),
    differingPaymentId: differingPaymentIds.get(credit) ?? null,
  }));
  const missing = explainMissingPayments(statement, unconfirmedPayments, unrecorded, differingPairs);
  return { confirmed, missing, unrecorded };
}
