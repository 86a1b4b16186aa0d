import { sumBy } from 'es-toolkit';

import type { LineItem } from './records';

/** Quantities are integer thousandths of a unit: 1.5 kg is 1500. */
export const QUANTITY_SCALE = 1000;

/** Multiplies in integers and rounds half a chhertum up. */
export function computeLineAmount(quantity: number, unitPrice: number): number {
  const scale = BigInt(QUANTITY_SCALE);
  return Number((BigInt(quantity) * BigInt(unitPrice) + scale / 2n) / scale);
}

export function sumLineItems(items: LineItem[]): number {
  return sumBy(items, (item) => item.amount);
}

export function formatQuantity(quantity: number): string {
  return String(quantity / QUANTITY_SCALE);
}
