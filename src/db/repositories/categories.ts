import { and, desc, gte, inArray } from 'drizzle-orm';

import { DAY_MS } from '@/domain/dates';
import type { TransactionKind } from '@/domain/records';
import { requiresCategory } from '@/domain/validation';

import type { ReadContext } from '../context';
import { transactions } from '../schema';
import { getShop } from './shop';

const RECENT_WINDOW_MS = 7 * DAY_MS;

/** Returns the one of `categories` that a recent entry of `kinds` used last, or else the first. */
export function getDefaultCategory(
  { database, now }: ReadContext,
  kinds: TransactionKind[],
  categories: string[],
): string {
  const { category, kind, occurredAt } = transactions;
  const lastEntry = database
    .select({ category })
    .from(transactions)
    .where(and(gte(occurredAt, now - RECENT_WINDOW_MS), inArray(kind, kinds), inArray(category, categories)))
    .orderBy(desc(occurredAt))
    .limit(1)
    .get();
  return lastEntry?.category ?? categories[0] ?? '';
}

/** Returns the default among the shop's categories for `kind`, or '' when that kind has none. */
export function getCategoryForKind(context: ReadContext, kind: TransactionKind): string {
  if (!requiresCategory(kind)) return '';
  const { saleCategories, expenseCategories } = getShop(context.database).settings;
  return kind === 'expense'
    ? getDefaultCategory(context, ['expense'], expenseCategories)
    : getDefaultCategory(context, ['sale', 'credit_sale'], saleCategories);
}
