import { eq } from 'drizzle-orm';

import { applyListChange, type ListChange } from '@/domain/settings-lists';

import type { WriteContext } from '../context';
import { saveRecord } from '../save-record';
import { catalogItems } from '../schema';
import { getShop, updateSettings } from './shop';

/** Transactions keep their category. Catalog items follow the change, because they categorise future sales. */
export function changeSettingsList(context: WriteContext, change: ListChange): void {
  const { listName, previousValue, nextValue } = change;
  updateSettings(context, {
    [listName]: applyListChange(getShop(context.database).settings[listName], change),
  });
  if (listName !== 'saleCategories' || previousValue === null) return;
  const items = context.database
    .select()
    .from(catalogItems)
    .where(eq(catalogItems.category, previousValue))
    .all();
  for (const item of items) saveRecord(context, 'catalogItem', { ...item, category: nextValue });
}
