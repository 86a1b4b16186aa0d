import { sumBy } from 'es-toolkit';

import { sumLineItems } from './line-items';
import { MONEY_METHODS, PAYMENT_METHODS, type PaymentMethod, type Transaction } from './records';

type PricedPart = Pick<Transaction, 'amount' | 'items' | 'discount'>;

/** An expense cannot move to or from credit, because its payable exists only for that method. */
export function listAllowedMethods({
  kind,
  method,
}: Pick<Transaction, 'kind' | 'method'>): readonly PaymentMethod[] {
  if (kind === 'sale' || kind === 'credit_sale') return PAYMENT_METHODS;
  return method === 'credit' ? ['credit'] : MONEY_METHODS;
}

/**
 * Returns what the `parts` of one payment charge beyond their items less the discount, and 0 without items.
 * A till can send such a sale. No edit may change this amount, so that items and total stay consistent.
 */
export function computeSurcharge(parts: PricedPart[]): number {
  if (parts.every((part) => part.items.length === 0)) return 0;
  return sumBy(parts, (part) => part.amount + part.discount - sumLineItems(part.items));
}
