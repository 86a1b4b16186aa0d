/** Every path that creates or changes a transaction goes through this module, and so through its rules. */
import { pick, pickBy } from 'es-toolkit';

import { CreditLimitError, findCreditLimitExcess } from '@/domain/credit-limit';
import { type LocalDate, moveToDate } from '@/domain/dates';
import { getBalanceEffect } from '@/domain/effects';
import { diffFields } from '@/domain/field-diff';
import { assertOwner, getVisibleSince } from '@/domain/permissions';
import type { PaymentMethod, Transaction, TransactionKind } from '@/domain/records';
import { assertNotBlank, assertValidTransaction } from '@/domain/validation';

import type { WriteContext } from '../context';
import { getRecord } from '../record-store';
import { saveRecord } from '../save-record';
import { addAuditEntry } from './audit-entries';
import { getCustomerBalance } from './balances';
import { invalidateConfirmation } from './bank-confirmations';
import { getCategoryForKind } from './categories';
import { isCreditExpense, listSupplierPayments, updateExpensePayable } from './expense-payable';

type Draft = Omit<Transaction, 'updatedAt'>;

export type TransactionChanges = Partial<
  Pick<
    Transaction,
    | 'kind'
    | 'amount'
    | 'method'
    | 'category'
    | 'customerId'
    | 'reference'
    | 'note'
    | 'occurredAt'
    | 'items'
    | 'discount'
    | 'dueDate'
    | 'servedBy'
  >
>;

export type NewTransaction = Pick<Transaction, 'kind' | 'amount' | 'method'> &
  TransactionChanges &
  Partial<Pick<Transaction, 'id' | 'billNumber' | 'payableId' | 'groupId'>> & {
    /** Puts the entry on this date at the current time of day, unless `occurredAt` is given. */
    date?: LocalDate | null;
  };

const DEFAULT_FIELDS = {
  category: '',
  customerId: null,
  reference: null,
  note: null,
  source: 'app',
  voided: false,
  voidReason: null,
  items: [],
  discount: 0,
  billNumber: null,
  dueDate: null,
  servedBy: null,
  payableId: null,
  groupId: null,
  limitApprovedBy: null,
  tillSaleId: null,
} satisfies Partial<Transaction>;

function omitUndefined<Fields extends object>(fields: Fields): Partial<Fields> {
  return pickBy(fields, (value) => value !== undefined);
}

function resolveKind(kind: TransactionKind, method: PaymentMethod): TransactionKind {
  if (kind !== 'sale' && kind !== 'credit_sale') return kind;
  return method === 'credit' ? 'credit_sale' : 'sale';
}

/** Returns the approving owner's id if `draft` passes the credit limit; throws if nobody has approved. */
function enforceCreditLimit(
  context: WriteContext,
  draft: Draft,
  previous: Transaction | null,
): string | null {
  if (draft.kind !== 'credit_sale' || draft.customerId === null) return null;
  const customer = getRecord(context.database, 'customer', draft.customerId);
  const increase = draft.amount - (previous?.customerId === customer.id ? getBalanceEffect(previous) : 0);
  const excess = findCreditLimitExcess(
    customer.creditLimit,
    getCustomerBalance(context.database, customer.id),
    increase,
  );
  if (excess === null) return null;
  if (context.limitApprovedBy === null) throw new CreditLimitError(customer.name, excess);
  addAuditEntry(context, 'transaction.limit_overridden', draft.id, {
    ...excess,
    approvedBy: context.limitApprovedBy,
  });
  return context.limitApprovedBy;
}

function saveTransaction(context: WriteContext, fields: Draft, previous: Transaction | null): Transaction {
  const draft = { ...fields, kind: resolveKind(fields.kind, fields.method) };
  assertValidTransaction(draft);
  const limitApprovedBy = enforceCreditLimit(context, draft, previous) ?? draft.limitApprovedBy;
  return saveRecord(context, 'transaction', { ...draft, limitApprovedBy });
}

/**
 * A sale with method `credit` is saved as a `credit_sale`, and an omitted `category` is the one used last.
 * Throws `CreditLimitError` over the limit.
 */
export function createTransaction(context: WriteContext, { date, ...fields }: NewTransaction): Transaction {
  const { actor, now, deviceId } = context;
  const draft: Draft = {
    ...DEFAULT_FIELDS,
    id: context.createId(),
    occurredAt: date ? moveToDate(now, date) : now,
    category: fields.category ?? getCategoryForKind(context, fields.kind),
    createdBy: actor.id,
    deviceId,
    ...omitUndefined(fields),
    ...pick(fields, ['kind', 'amount', 'method']),
  };
  const isBackdated = draft.occurredAt < getVisibleSince(actor, now);
  if (isBackdated || draft.kind === 'write_off' || draft.payableId !== null) assertOwner(actor);
  if (isBackdated)
    addAuditEntry(context, 'transaction.backdated', draft.id, { occurredAt: draft.occurredAt });
  return saveTransaction(context, draft, null);
}

function getChangeableTransaction(context: WriteContext, id: string): Transaction {
  assertOwner(context.actor);
  const transaction = getRecord(context.database, 'transaction', id);
  if (transaction.voided) throw new Error(`transaction ${id} is voided, and a void is final`);
  return transaction;
}

/** The audit entry's details hold the changed fields as `before` and `after`. */
export function editTransaction(context: WriteContext, id: string, changes: TransactionChanges): Transaction {
  const previous = getChangeableTransaction(context, id);
  const { fields, before, after } = diffFields(previous, changes);
  if (fields.length === 0) return previous;
  const draft = { ...previous, ...after };
  if (isCreditExpense(draft) !== isCreditExpense(previous)) {
    throw new Error('the method of an expense cannot change to or from "credit"');
  }
  const transaction = saveTransaction(context, draft, previous);
  updateExpensePayable(context, transaction);
  addAuditEntry(context, 'transaction.edited', id, { before, after });
  invalidateConfirmation(context, previous, transaction);
  return transaction;
}

/** Money paid for a voided expense on credit is still spent, so each of its payments becomes an expense. */
export function voidTransaction(context: WriteContext, id: string, reason: string): Transaction {
  assertNotBlank('reason', reason);
  const transaction = saveRecord(context, 'transaction', {
    ...getChangeableTransaction(context, id),
    voided: true,
    voidReason: reason,
  });
  updateExpensePayable(context, transaction);
  addAuditEntry(context, 'transaction.voided', id, { reason });
  for (const payment of listSupplierPayments(context.database, id))
    editTransaction(context, payment.id, { kind: 'expense', category: transaction.category });
  return transaction;
}
