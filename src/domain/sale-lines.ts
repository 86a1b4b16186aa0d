import { maxBy } from 'es-toolkit';

import { applyKey } from './keypad-expression';
import { computeLineAmount, parseQuantity, QUANTITY_SCALE } from './line-items';
import type { CatalogItem, LineItem } from './records';

/** A line of an unsaved sale. A line from the catalogue has its item's `id`. */
export interface SaleLine extends Omit<LineItem, 'amount'> {
  id: string;
  category: string | null;
}

export function toLineItem({ name, quantity, unit, unitPrice }: SaleLine): LineItem {
  return { name, quantity, unit, unitPrice, amount: computeLineAmount(quantity, unitPrice) };
}

/** Returns the line of `item` in `lines`, or a new one with a quantity of 0. */
export function getItemLine(lines: SaleLine[], { id, name, unit, price, category }: CatalogItem): SaleLine {
  return lines.find((line) => line.id === id) ?? { id, name, unit, category, unitPrice: price, quantity: 0 };
}

/** Replaces the line with the same id, or appends `line`. A quantity of 0 or less removes it. */
export function upsertLine(lines: SaleLine[], line: SaleLine): SaleLine[] {
  if (line.quantity <= 0) return lines.filter(({ id }) => id !== line.id);
  if (!lines.some(({ id }) => id === line.id)) return [...lines, line];
  return lines.map((existingLine) => (existingLine.id === line.id ? line : existingLine));
}

export function addUnits(line: SaleLine, unitCount: number): SaleLine {
  return { ...line, quantity: line.quantity + unitCount * QUANTITY_SCALE };
}

/** Splits "120+3×" into the expression "120+" and the quantity of the next item, which is 1 by default. */
export function splitTrailingQuantity(expression: string): { expression: string; quantity: number } {
  const [, earlierTerms = '', multiplier = ''] = /^(.*\+)?([\d.]+)×$/.exec(expression) ?? [];
  const quantity = parseQuantity(multiplier);
  if (quantity !== null) return { expression: earlierTerms, quantity };
  // The plus sign keeps digits that are typed after the item from extending the amount before it.
  return { expression: applyKey(expression, '+'), quantity: QUANTITY_SCALE };
}

/** Returns the category of the largest line that has one of `categories`. */
export function findMainCategory(lines: SaleLine[], categories: string[]): string | null {
  const categorizedLines = lines.filter(({ category }) => category !== null && categories.includes(category));
  return maxBy(categorizedLines, (line) => toLineItem(line).amount)?.category ?? null;
}
