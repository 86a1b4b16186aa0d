import { omit } from 'es-toolkit';

import { addToDate, toLocalDate } from '@/domain/dates';
import { RETENTION_MONTH_COUNT } from '@/domain/limits';
import { assertValidAmount } from '@/domain/money';
import { deriveSettlementId, isPayableOpen, type PayableSummary } from '@/domain/payables';
import { assertOwner } from '@/domain/permissions';
import type { MoneyMethod, Payable, Transaction } from '@/domain/records';
import { assertNotBlank } from '@/domain/validation';

import type { WriteContext } from '../context';
import { findRecord, getRecord } from '../record-store';
import { saveRecord } from '../save-record';
import { addAuditEntry } from './audit-entries';
import { findPayable } from './payable-lists';
import { createTransaction, editTransaction, voidTransaction } from './transactions';

export type PayableFields = Pick<Payable, 'supplierName' | 'amount' | 'dueDate' | 'note'>;

export interface PayablePayment {
  payableId: string;
  amount: number;
  method: MoneyMethod;
  category: string;
}

function assertValidFields({ supplierName, amount }: PayableFields): void {
  assertNotBlank('supplierName', supplierName);
  assertValidAmount(amount);
}

/** Staff may open only the payable of an expense on credit. */
export function createPayable(
  context: WriteContext,
  fields: PayableFields & Partial<Pick<Payable, 'category' | 'expenseTransactionId' | 'receiptId'>>,
): Payable {
  if (!fields.expenseTransactionId) assertOwner(context.actor);
  assertValidFields(fields);
  const defaults = {
    category: null,
    expenseTransactionId: null,
    receiptId: null,
    cancelled: false,
    cancelReason: null,
  };
  return saveRecord(context, 'payable', {
    ...defaults,
    ...fields,
    id: context.createId(),
    createdAt: context.now,
  });
}

function getOpenPayable(context: WriteContext, id: string): PayableSummary {
  const payable = findPayable(context, id);
  if (!payable || !isPayableOpen(payable)) throw new Error(`no open payable has id ${id}`);
  return payable;
}

/** Returns null when the payable has no expense, or retention has deleted it. */
function findExpense({ database }: WriteContext, { expenseTransactionId }: Payable): Transaction | null {
  const expense =
    expenseTransactionId === null ? null : findRecord(database, 'transaction', expenseTransactionId);
  return expense?.voided ? null : expense;
}

export function editPayable(context: WriteContext, id: string, fields: PayableFields): Payable {
  const payable = getOpenPayable(context, id);
  const paidAmount = payable.amount - payable.remainingAmount;
  assertValidFields(fields);
  if (fields.amount < paidAmount)
    throw new RangeError(`amount must be at least the paid ${paidAmount}, got ${fields.amount}`);

  const expense = findExpense(context, payable);
  if (expense) editTransaction(context, expense.id, { amount: fields.amount });
  addAuditEntry(context, 'payable.edited', id, { after: fields });
  return saveRecord(context, 'payable', { ...getRecord(context.database, 'payable', id), ...fields });
}

/** What is no longer owed is no longer a cost: an expense on credit is voided, and its payments stay as expenses. */
export function cancelPayable(context: WriteContext, id: string, reason: string): void {
  assertNotBlank('reason', reason);
  const payable = omit(getOpenPayable(context, id), ['remainingAmount']);
  saveRecord(context, 'payable', { ...payable, cancelled: true, cancelReason: reason });
  addAuditEntry(context, 'payable.cancelled', id, { reason });

  const expense = findExpense(context, payable);
  if (expense) voidTransaction(context, expense.id, reason);
}

function findNextSettlementId(
  { database, now, createId }: WriteContext,
  { id: payableId, createdAt }: Payable,
): string {
  // Retention may have deleted a voided settlement, whose id the server would refuse.
  if (toLocalDate(createdAt) <= addToDate(toLocalDate(now), -RETENTION_MONTH_COUNT, 'month'))
    return createId();
  let reopenCount = 0;
  while (findRecord(database, 'transaction', deriveSettlementId(payableId, reopenCount))) reopenCount += 1;
  return deriveSettlementId(payableId, reopenCount);
}

/** Posts an expense, or a supplier payment when an expense on credit has already counted the cost. */
export function payPayable(
  context: WriteContext,
  { payableId, amount, method, category }: PayablePayment,
): Transaction {
  const payable = getOpenPayable(context, payableId);
  const { remainingAmount, expenseTransactionId, supplierName } = payable;
  if (amount > remainingAmount)
    throw new RangeError(`amount must not exceed the remaining ${remainingAmount}, got ${amount}`);
  const isAlreadyCounted = expenseTransactionId !== null;
  return createTransaction(context, {
    id: amount === remainingAmount ? findNextSettlementId(context, payable) : context.createId(),
    kind: isAlreadyCounted ? 'supplier_payment' : 'expense',
    category: isAlreadyCounted ? '' : category,
    note: supplierName,
    amount,
    method,
    payableId,
  });
}
