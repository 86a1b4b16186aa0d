import { sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { defineBulkInsert } from '../bulk';
import type { Database } from '../database';
import { cashBalance } from '../schema';
import type { RecordDiff } from './record-diff';

const addToBalance = defineBulkInsert(cashBalance, {
  target: cashBalance.id,
  set: { amount: sql`amount + excluded.amount` },
});

export function updateCashBalance<Item>(
  database: Database,
  diff: RecordDiff<Item>,
  getEffect: (record: Item) => number,
): void {
  const amount = sumBy(diff.added, getEffect) - sumBy(diff.removed, getEffect);
  if (amount !== 0) addToBalance(database, [{ id: 1, amount }]);
}
