import { and, between, desc, eq, getTableColumns } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { addToDate, toLocalDate } from '@/domain/dates';
import { assertValidAmount } from '@/domain/money';
import { assertOwner } from '@/domain/permissions';
import type { CatalogItem } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search-text';

import { sumOrZero } from '../aggregates';
import type { ReadContext, WriteContext } from '../context';
import { saveRecord } from '../save-record';
import { catalogItems, dailySaleTotals } from '../schema';
import { getShop } from './shop';

const QUICK_ITEM_COUNT = 12;
const QUICK_ITEM_WINDOW_DAYS = 7;

/** An item without an `id` is new. */
export type CatalogItemFields = Omit<CatalogItem, 'id' | 'updatedAt'> & { id?: string };

/** Returns the items whose name has every word of `search`, in the order of the shop's categories, then by name. */
export function listCatalogItems({ database }: ReadContext, search = ''): CatalogItem[] {
  const { saleCategories } = getShop(database).settings;
  const getCategoryIndex = ({ category }: CatalogItem): number => {
    const index = saleCategories.indexOf(category ?? '');
    return index === -1 ? saleCategories.length : index;
  };
  const words = normalizeSearchText(search).split(' ');
  const items = database
    .select()
    .from(catalogItems)
    .where(eq(catalogItems.archived, false))
    .all()
    .filter((item) => words.every((word) => item.name.toLowerCase().includes(word)));
  return sortBy(items, [getCategoryIndex, (item) => item.category ?? '', (item) => item.name.toLowerCase()]);
}

/** Returns the most frequently sold items. Today's sales do not count, so that the order holds all day. */
export function listQuickItems({ database, now }: ReadContext): CatalogItem[] {
  const today = toLocalDate(now);
  const isRecent = between(
    dailySaleTotals.date,
    addToDate(today, -QUICK_ITEM_WINDOW_DAYS),
    addToDate(today, -1),
  );
  const recentSales = database
    .select({
      subject: dailySaleTotals.subject,
      saleCount: sumOrZero(dailySaleTotals.saleCount).as('sale_count'),
    })
    .from(dailySaleTotals)
    .where(and(eq(dailySaleTotals.dimension, 'item'), isRecent))
    .groupBy(dailySaleTotals.subject)
    .as('recent_sales');
  return database
    .select(getTableColumns(catalogItems))
    .from(catalogItems)
    .leftJoin(recentSales, eq(recentSales.subject, catalogItems.name))
    .where(eq(catalogItems.archived, false))
    .orderBy(desc(recentSales.saleCount), catalogItems.name)
    .limit(QUICK_ITEM_COUNT)
    .all();
}

/** A `price` of 0 means that each sale asks for one. Saved sales keep their own copy of name and price. */
export function saveCatalogItem(context: WriteContext, fields: CatalogItemFields): CatalogItem {
  assertOwner(context.actor);
  assertValidAmount(fields.price, 0);
  return saveRecord(context, 'catalogItem', { ...fields, id: fields.id ?? context.createId() });
}
