import { sumBy } from 'es-toolkit';

import { formatAmount } from './money';
import type { LineItem } from './records';

/** Quantities are integer thousandths of a unit: 1.5 kg is 1500. */
export const QUANTITY_SCALE = 1000;
/** The most that the server accepts in one transaction. */
export const MAX_LINE_ITEM_COUNT = 200;

const QUANTITY_PATTERN = /^(\d{0,6})(?:\.(\d{0,3}))?$/;

/** Multiplies in integers and rounds half a chhertum up. */
export function computeLineAmount(quantity: number, unitPrice: number): number {
  const scale = BigInt(QUANTITY_SCALE);
  return Number((BigInt(quantity) * BigInt(unitPrice) + scale / 2n) / scale);
}

export function sumLineItems(items: LineItem[]): number {
  return sumBy(items, (item) => item.amount);
}

/** Parses "1.5" to 1500. Returns null unless `text` is a decimal from 0.001 to 999999.999. */
export function parseQuantity(text: string): number | null {
  const [, whole = '', fraction = ''] = QUANTITY_PATTERN.exec(text.trim()) ?? [];
  const quantity = Number(whole) * QUANTITY_SCALE + Number(fraction.padEnd(3, '0'));
  return quantity === 0 ? null : quantity;
}

/** Formats 1500 as "1.5", or as "1.5 kg" with a `unit`. */
export function formatQuantity(quantity: number, unit: string | null = null): string {
  const digits = String(quantity / QUANTITY_SCALE);
  return unit ? `${digits} ${unit}` : digits;
}

/** Formats as "1.5 kg × Nu 90.00". */
export function formatLineCalculation({ quantity, unit, unitPrice }: Omit<LineItem, 'amount'>): string {
  return `${formatQuantity(quantity, unit)} × ${formatAmount(unitPrice)}`;
}
