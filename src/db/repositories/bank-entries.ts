/** The books' side of a bank check. */
import { and, count, desc, eq, inArray, notInArray, type SQL, sql } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';

import { INCOMING_KINDS } from '@/domain/bank-payments';
import { addToDate, type DateRange, toLocalDate } from '@/domain/dates';
import { assertOwner } from '@/domain/permissions';
import type { BankPayment } from '@/domain/reconciliation/pairs';
import { MAX_REFERENCE_DISTANCE_DAYS } from '@/domain/reconciliation/references';
import type { Transaction } from '@/domain/records';

import { sumOrZero } from '../aggregates';
import { isWithinDates } from '../conditions';
import type { ReadContext } from '../context';
import { bankConfirmations, customers, receipts, transactions } from '../schema';
import { linkedReceiptId } from './entries';

export const UNCONFIRMED_WINDOW_DAYS = 30;

export interface BankEntry extends BankPayment, Pick<Transaction, 'kind' | 'occurredAt'> {
  payerName: string | null;
  /** The member who checked the receipt, or else made the entry. Null for a till sale without a receipt. */
  acceptedBy: string | null;
}

/** The SQL form of `isIncomingBankPayment`. */
export function isBankPaymentIn(range: DateRange): SQL | undefined {
  const { occurredAt, method, kind, voided } = transactions;
  return and(
    isWithinDates(occurredAt, range),
    eq(method, 'bank'),
    inArray(kind, INCOMING_KINDS),
    eq(voided, false),
  );
}

/** Returns the entries that a credit within `period` could belong to, newest first. */
export function listBankEntries({ database, actor }: ReadContext, period: DateRange): BankEntry[] {
  assertOwner(actor);
  const rows = database
    .select({
      id: transactions.id,
      kind: transactions.kind,
      amount: transactions.amount,
      occurredAt: transactions.occurredAt,
      paidAt: sql<number>`coalesce(iif(${receipts.status} = 'verified', ${receipts.extractedAt}, null), ${transactions.occurredAt})`,
      payerName: sql<string | null>`coalesce(${customers.name}, ${receipts.extractedSender})`,
      acceptedBy: sql<
        string | null
      >`coalesce(${receipts.checkedBy}, iif(${transactions.source} = 'till', null, ${transactions.createdBy}))`,
      entryReference: transactions.reference,
      receiptReference: receipts.extractedReference,
      secondaryReference: sql<string | null>`${receipts.extraction} ->> '$.fields.secondaryReference.value'`,
      confirmation: { confirmed: bankConfirmations.confirmed, creditKey: bankConfirmations.creditKey },
    })
    .from(transactions)
    .leftJoin(customers, eq(customers.id, transactions.customerId))
    .leftJoin(
      receipts,
      and(eq(receipts.id, linkedReceiptId), notInArray(receipts.status, ['duplicate', 'rejected'])),
    )
    .leftJoin(bankConfirmations, eq(bankConfirmations.id, transactions.id))
    .where(
      isBankPaymentIn({
        startDate: addToDate(period.startDate, -MAX_REFERENCE_DISTANCE_DAYS),
        endDate: addToDate(period.endDate, MAX_REFERENCE_DISTANCE_DAYS),
      }),
    )
    .orderBy(desc(transactions.occurredAt), desc(transactions.id))
    .all();
  return rows.map(({ paidAt, entryReference, receiptReference, secondaryReference, ...fields }) => ({
    ...fields,
    date: toLocalDate(paidAt),
    references: uniq(compact([receiptReference, entryReference, secondaryReference])),
  }));
}

/** Sums the bank payments of the last `UNCONFIRMED_WINDOW_DAYS` days that have no confirmation. */
export function sumUnconfirmedPayments({ database, actor, now }: ReadContext): {
  amount: number;
  entryCount: number;
} {
  assertOwner(actor);
  const endDate = toLocalDate(now);
  const range = { startDate: addToDate(endDate, 1 - UNCONFIRMED_WINDOW_DAYS), endDate };
  const total = database
    .select({ amount: sumOrZero(transactions.amount), entryCount: count() })
    .from(transactions)
    .leftJoin(bankConfirmations, eq(bankConfirmations.id, transactions.id))
    .where(and(isBankPaymentIn(range), sql`${bankConfirmations.confirmed} is not true`))
    .get();
  return total ?? { amount: 0, entryCount: 0 };
}
