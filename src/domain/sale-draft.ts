import { sumBy } from 'es-toolkit';

import type { LocalDate } from './dates';
import { MAX_LINE_ITEM_COUNT, sumLineItems } from './line-items';
import { MAX_AMOUNT } from './money';
import { MONEY_METHODS, type MoneyMethod, PAYMENT_METHODS, type PaymentMethod } from './records';
import { type SaleLine, toLineItem } from './sale-lines';

const BILL_SEQUENCE_LENGTH = 4;

/** An unsaved sale, the same in every business type. */
export interface SaleDraft {
  lines: SaleLine[];
  /** Charged in addition to `lines`, and enough without any. */
  plainAmount: number;
  discount: number;
  /** Pays what `partPayments` and the advance leave. */
  method: PaymentMethod;
  partPayments: Partial<Record<MoneyMethod, number>>;
  usesAdvance: boolean;
  category: string;
  customerId: string | null;
  servedBy: string | null;
  dueDate: LocalDate | null;
  reference: string;
  note: string;
  /** Null stands for the moment of saving. */
  date: LocalDate | null;
}

export interface Payment {
  method: PaymentMethod;
  amount: number;
}

type SaleErrorCode =
  | 'amountRequired'
  | 'amountTooLarge'
  | 'tooManyLines'
  | 'discountTooLarge'
  | 'paymentsExceedTotal'
  | 'customerRequired';

export const EMPTY_SALE_DRAFT: SaleDraft = {
  lines: [],
  plainAmount: 0,
  discount: 0,
  method: 'cash',
  partPayments: {},
  usesAdvance: false,
  category: '',
  customerId: null,
  servedBy: null,
  dueDate: null,
  reference: '',
  note: '',
  date: null,
};

export function computeSubtotal({ lines, plainAmount }: SaleDraft): number {
  return sumLineItems(lines.map(toLineItem)) + plainAmount;
}

export function computeTotal(draft: SaleDraft): number {
  return Math.max(0, computeSubtotal(draft) - draft.discount);
}

export function sumPartPayments({ partPayments }: SaleDraft): number {
  return sumBy(MONEY_METHODS, (method) => partPayments[method] ?? 0);
}

/** Negative when the part payments exceed the total. */
export function computeRemainder(draft: SaleDraft): number {
  return computeTotal(draft) - sumPartPayments(draft);
}

/** Returns how much of `amount` the advance covers; an advance is a negative `balance`. */
export function computeAdvanceUsed(amount: number, balance: number): number {
  return Math.max(0, Math.min(amount, -balance));
}

/** A credit sale always uses an advance; a sale by another method does so only with `usesAdvance`. */
export function computeDraftAdvance(draft: SaleDraft, balance: number): number {
  return draft.usesAdvance || draft.method === 'credit'
    ? computeAdvanceUsed(computeRemainder(draft), balance)
    : 0;
}

/** Divides the total by method. What an advance pays is credit, which raises `balance` towards 0. */
export function allocatePayments(draft: SaleDraft, balance: number): Payment[] {
  const remainder = computeRemainder(draft);
  const advanceUsed = computeDraftAdvance(draft, balance);
  const amounts = { cash: 0, bank: 0, card: 0, ...draft.partPayments, credit: advanceUsed };
  amounts[draft.method] += remainder - advanceUsed;
  return PAYMENT_METHODS.map((method) => ({ method, amount: amounts[method] })).filter(
    ({ amount }) => amount > 0,
  );
}

export function sumByMethod(payments: Payment[], method: PaymentMethod): number {
  return sumBy(payments, (payment) => (payment.method === method ? payment.amount : 0));
}

export function findSaleError(draft: SaleDraft): SaleErrorCode | null {
  const subtotal = computeSubtotal(draft);
  const remainder = computeRemainder(draft);
  if (subtotal <= 0) return 'amountRequired';
  if (subtotal > MAX_AMOUNT) return 'amountTooLarge';
  if (draft.lines.length > MAX_LINE_ITEM_COUNT) return 'tooManyLines';
  if (draft.discount >= subtotal) return 'discountTooLarge';
  if (remainder < 0) return 'paymentsExceedTotal';
  return draft.method === 'credit' && remainder > 0 && draft.customerId === null ? 'customerRequired' : null;
}

export function formatBillNumber(series: string, sequence: number): string {
  return `${series}-${String(sequence).padStart(BILL_SEQUENCE_LENGTH, '0')}`;
}
