/** Corrections of a whole entry, which is several transactions when its payment was split. */
import { eq } from 'drizzle-orm';

import { type LocalDate, moveToDate, toLocalDate } from '@/domain/dates';
import { computeUnitemizedAmount, listAllowedMethods, OverpaymentError } from '@/domain/entry-correction';
import { assertOwner, PermissionError } from '@/domain/permissions';
import type { ReviewItem, Transaction } from '@/domain/records';

import type { WriteContext } from '../context';
import { getRecord } from '../record-store';
import { transactions } from '../schema';
import { getCustomerBalance } from './balances';
import { findEntry } from './entries';
import { findLinkedPayable, isCreditExpense } from './expense-payable';
import { findPayable } from './payable-lists';
import { createReviewItem } from './review-items';
import { editTransaction, type TransactionChanges, voidTransaction } from './transactions';

export interface EntryCorrection {
  id: string;
  /** Applies to the transaction `id`. */
  part?: Pick<TransactionChanges, 'method' | 'reference' | 'note' | 'dueDate'>;
  /** Applies to every part. */
  shared?: Pick<TransactionChanges, 'category' | 'customerId' | 'servedBy'>;
  /** Moves every part, and keeps the time of day unless that is in the future. */
  date?: LocalDate;
  /** Applies to the first part. */
  contents?: Pick<Transaction, 'items' | 'discount'>;
  amountsByPartId?: Record<string, number>;
}

interface ReasonedRequest {
  id: string;
  reason: string;
}

/** Returns the transaction `id`, then the other non-voided parts of its payment. */
function listChangeableParts({ database, actor }: WriteContext, id: string): Transaction[] {
  assertOwner(actor);
  const transaction = getRecord(database, 'transaction', id);
  if (transaction.groupId === null) return [transaction];
  const parts = database
    .select()
    .from(transactions)
    .where(eq(transactions.groupId, transaction.groupId))
    .all();
  return [transaction, ...parts.filter((part) => part.id !== id && !part.voided)];
}

function buildPartChanges(part: Transaction, correction: EntryCorrection, now: number): TransactionChanges {
  const { date } = correction;
  const isMoved = date !== undefined && date !== toLocalDate(part.occurredAt);
  return {
    ...correction.shared,
    ...(part.id === correction.id && correction.part),
    ...(part.id === (part.groupId ?? part.id) && correction.contents),
    amount: correction.amountsByPartId?.[part.id],
    occurredAt: isMoved ? Math.min(now, moveToDate(part.occurredAt, date)) : undefined,
  };
}

/** Returns what is still owed after an edit that lowered a debt, and 0 after any other edit. */
function getRemainingDebt(context: WriteContext, previous: Transaction, edited: Transaction): number {
  const { kind, amount, customerId } = edited;
  if (kind === 'write_off' && customerId !== null) {
    const lowersBalance = amount > previous.amount || customerId !== previous.customerId;
    return lowersBalance ? getCustomerBalance(context.database, customerId) : 0;
  }
  const lowersPayable = isCreditExpense(edited)
    ? amount < previous.amount
    : kind === 'supplier_payment' && amount > previous.amount;
  const payable = lowersPayable ? findLinkedPayable(context.database, edited) : null;
  return (payable && findPayable(context, payable.id))?.remainingAmount ?? 0;
}

function editPart(context: WriteContext, part: Transaction, changes: TransactionChanges): Transaction {
  if (changes.method !== undefined && !listAllowedMethods(part).includes(changes.method)) {
    throw new Error(
      `method cannot change from "${part.method}" to "${changes.method}" for kind "${part.kind}"`,
    );
  }
  const editedPart = editTransaction(context, part.id, changes);
  // The excess would be an advance that nobody paid, or spent money that no expense counts.
  const remainingDebt = getRemainingDebt(context, part, editedPart);
  if (remainingDebt < 0) throw new OverpaymentError(-remainingDebt);
  return editedPart;
}

/** Throws, which rolls the action back, if the parts' amounts would contradict the items. */
export function editEntry(context: WriteContext, correction: EntryCorrection): void {
  const parts = listChangeableParts(context, correction.id);
  const editedParts = parts.map((part) =>
    editPart(context, part, buildPartChanges(part, correction, context.now)),
  );
  const shortfall = -computeUnitemizedAmount(editedParts);
  if (shortfall > 0)
    throw new RangeError(`amounts must cover items less discount, got ${shortfall} too little`);
}

export function voidEntry(context: WriteContext, { id, reason }: ReasonedRequest): void {
  for (const part of listChangeableParts(context, id)) voidTransaction(context, part.id, reason);
}

export function reportMistake(context: WriteContext, { id, reason }: ReasonedRequest): ReviewItem {
  if (findEntry(context, id) === null)
    throw new PermissionError(`transaction ${id} is not visible to the actor`);
  return createReviewItem(context, { kind: 'mistake_report', targetId: id, note: reason, details: {} });
}
