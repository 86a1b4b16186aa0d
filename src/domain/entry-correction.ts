import { sumBy } from 'es-toolkit';

import { isRevenueKind } from './effects';
import { sumLineItems } from './line-items';
import { MONEY_METHODS, PAYMENT_METHODS, type PaymentMethod, type Transaction } from './records';

/** An edit would settle more of a payable, or write off more of a balance, than is owed. */
export class OverpaymentError extends RangeError {
  constructor(readonly excessAmount: number) {
    super(`the settled amount must not exceed the owed amount, got ${excessAmount} too much`);
  }
}

/** Only a sale can move to or from credit; an expense's payable exists for that method alone. */
export function listAllowedMethods({ kind, method }: Transaction): readonly PaymentMethod[] {
  if (isRevenueKind(kind)) return PAYMENT_METHODS;
  return method === 'credit' ? ['credit'] : MONEY_METHODS;
}

export function requiresCustomer({ kind, method }: Transaction): boolean {
  return isRevenueKind(kind) ? method === 'credit' : kind === 'repayment' || kind === 'write_off';
}

/** Returns what the `parts` of one payment charge in addition to their items. It must never be negative. */
export function computeUnitemizedAmount(parts: Transaction[]): number {
  return sumBy(parts, (part) => part.amount + part.discount - sumLineItems(part.items));
}
